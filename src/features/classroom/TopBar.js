import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon } from '../../components';
import { colors, sizes, spacing, useLayout } from '../../theme';
import ConnectionQuality from '../connection/ConnectionQuality';
import ClassroomIndicator from '../inspection/ClassroomIndicator';
import ViewPhotosButton from '../inspection/ViewPhotosButton';
import { useClassroom } from './ClassroomContext';
import ElapsedTime from './ElapsedTime';
import LeaveButton from './LeaveButton';

const ROLE_LABELS = { lead: 'Lead teacher', observer: 'Observing teacher', student: 'Student' };

export default function TopBar({ isFullScreen, onLeave }) {
  const title = useClassroom(state => state.classroom.title);
  const classRole = useClassroom(state => state.self.classRole);
  const isCompact = useLayout().breakpoint === 'compact';

  if (isCompact) {
    return (
      <View style={styles.bar}>
        <View style={styles.phoneTitles}>
          <AppText variant="heading" role="heading" numberOfLines={1}>
            {title}
          </AppText>
          <View style={styles.phoneStatus}>
            <ElapsedTime variant="caption" color={colors.textSecondary} />
            <ConnectionQuality isSmall />
          </View>
        </View>
        <LeaveButton onPress={onLeave} />
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        <Badge label={ROLE_LABELS[classRole]} />
      </View>
      {!isFullScreen && <ClassroomIndicator />}
      <ViewPhotosButton />
      <View style={styles.clock}>
        <Icon name="clock" size={sizes.iconSmall} />
        <ElapsedTime variant="bodyStrong" />
      </View>
      <ConnectionQuality />
      <LeaveButton onPress={onLeave} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  clock: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  phoneTitles: { flex: 1, paddingLeft: spacing.xxs },
  phoneStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
