import { StyleSheet, View } from 'react-native';

import { AppText, Button, IconButton } from '../../components';
import { colors, spacing, useLayout } from '../../theme';
import RaisedHandBadge from '../roster/RaisedHandBadge';
import InspectionSwitch from './InspectionSwitch';
import { useRoundCountdown } from './useRoundCountdown';

const BACK_LABEL = 'Back to class';

export default function GalleryHeader({ entries, photoCount, onClose }) {
  const { breakpoint, isPhone } = useLayout();
  const isStacked = breakpoint === 'compact';

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {isPhone ? (
          <IconButton icon="arrow-left" label={BACK_LABEL} onPress={onClose} />
        ) : (
          <Button
            variant="secondary"
            size="small"
            icon="arrow-left"
            label={BACK_LABEL}
            onPress={onClose}
          />
        )}
        <View style={styles.titles}>
          <AppText variant={isPhone ? 'heading' : 'title'} role="heading" numberOfLines={1}>
            Photo inspection
          </AppText>
          {entries && <Summary studentCount={entries.length} photoCount={photoCount} />}
        </View>
        <RaisedHandBadge />
        {!isStacked && <InspectionSwitch style={styles.switch} />}
      </View>
      {isStacked && <InspectionSwitch />}
    </View>
  );
}

function Summary({ studentCount, photoCount }) {
  const { remainingText, phase } = useRoundCountdown();
  const students = `${studentCount} ${studentCount === 1 ? 'student' : 'students'}`;

  return (
    <AppText variant="caption" color={colors.textSecondary} isTabular>
      {studentCount === 0 || phase === 'pending'
        ? students
        : `${photoCount} of ${students} · next photos in ${remainingText}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  switch: { minWidth: 256 },
});
