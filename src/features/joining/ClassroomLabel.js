import { StyleSheet, View } from 'react-native';

import { AppText, IconTile } from '../../components';
import { colors, spacing } from '../../theme';
import { selectByKey } from '../../utils/selectByKey';

const TILE_FILLS = [
  colors.accentCoursewareTint,
  colors.accentQuizTint,
  colors.accentStageTint,
  colors.accentInspectionTint,
];

export default function ClassroomLabel({ roomId, title, detail }) {
  return (
    <View style={styles.label}>
      <IconTile icon="users" fill={selectByKey(TILE_FILLS, roomId)} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
