import { selectIsLead } from '@chalkbell/client/classroom/selectors';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { useClassroom } from '../classroom/ClassroomContext';
import ParticipantStatus from './ParticipantStatus';
import StageActions from './StageActions';

/** The rows of the hand queue share one tinted block, which its first and last rows round off. */
function RosterRow({ participant, isHandQueue, isFirstHand, isLastHand }) {
  const isSelf = useClassroom(state => state.accountId === participant.id);
  const canModerate = useClassroom(selectIsLead) && !isSelf;

  return (
    <View
      testID={`roster-row-${participant.id}`}
      style={[
        styles.row,
        isHandQueue && styles.handRow,
        isFirstHand && styles.firstHandRow,
        isLastHand && styles.lastHandRow,
      ]}
    >
      <Avatar
        accountId={participant.id}
        name={participant.displayName}
        isLead={participant.classRole === 'lead'}
      />
      <View style={styles.texts}>
        <AppText variant="buttonSmall" numberOfLines={1}>
          {isSelf ? `${participant.displayName} (you)` : participant.displayName}
        </AppText>
        <ParticipantStatus participant={participant} showsDeviceAccess={canModerate} />
      </View>
      {/* The list recycles rows. The key keeps one participant's pending action off another's row. */}
      {canModerate && <StageActions key={participant.id} participant={participant} />}
    </View>
  );
}

export default memo(RosterRow);

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 5,
    paddingLeft: spacing.xs,
    paddingRight: 6,
  },
  handRow: { backgroundColor: colors.accentBrandTint },
  firstHandRow: { borderTopLeftRadius: radii.video, borderTopRightRadius: radii.video },
  lastHandRow: { borderBottomLeftRadius: radii.video, borderBottomRightRadius: radii.video },
  texts: { flex: 1 },
});
