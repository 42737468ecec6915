import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from '../../theme';
import ClassroomLabel from '../joining/ClassroomLabel';
import JoinHeading from '../joining/JoinHeading';

export default function RoleChoiceIntro({ summary }) {
  return (
    <>
      <JoinHeading title="How are you joining today?" style={styles.heading} />
      <View accessible style={styles.classroom}>
        <ClassroomLabel
          roomId={summary.roomId}
          title={summary.title}
          detail={`Interactive class · ${formatRoomCode(summary.roomId)}`}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { maxWidth: 280 },
  classroom: {
    flexDirection: 'row',
    padding: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: borderWidths.thin,
    borderColor: colors.divider,
    borderRadius: radii.medium,
  },
});
