import { selectIsLead } from '@chalkbell/client/classroom/selectors';

import { Button, ConfirmDialog } from '../../components';
import { colors } from '../../theme';
import { useClassroom, useIsConnected, useSession } from './ClassroomContext';
import { useAction } from './useAction';

const LEAD_MESSAGE =
  'If you leave, the class stays open and you can rejoin. Finishing the lesson dismisses everyone.';
const STUDENT_MESSAGE = 'You can rejoin with the same code while the class is live.';

export default function LeaveDialog({ isVisible, onCancel }) {
  const session = useSession();
  const isLead = useClassroom(selectIsLead);
  const isConnected = useIsConnected();
  const [finishLesson, isFinishing] = useAction(session.finishLesson);

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="log-out"
      tint={colors.accentBroadcastTint}
      title="Leave this class?"
      message={isLead ? LEAD_MESSAGE : STUDENT_MESSAGE}
      cancelLabel="Stay"
      confirmLabel="Leave"
      accent={colors.accentBroadcast}
      onConfirm={session.leave}
      onCancel={onCancel}
    >
      {isLead && (
        <Button
          variant="secondary"
          label="Finish lesson"
          icon="flag"
          isDisabled={!isConnected}
          isLoading={isFinishing}
          onPress={() => finishLesson()}
        />
      )}
    </ConfirmDialog>
  );
}
