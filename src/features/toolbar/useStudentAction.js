import { selectCanRaiseHand } from '@chalkbell/client/classroom/selectors';

import { colors } from '../../theme';
import { playSelectionHaptic } from '../../utils/haptics';
import { useClassroom, useIsConnected, useSession } from '../classroom/ClassroomContext';
import { showErrorToast } from '../classroom/showErrorToast';

/** The student toolbar's main button: raise the hand, lower it, or leave the stage. */
export function useStudentAction() {
  const session = useSession();
  const isConnected = useIsConnected();
  const isOnStage = useClassroom(state => state.self.stage !== 'none');
  const isHandRaised = useClassroom(state => state.self.handRaised);
  const canRaiseHand = useClassroom(selectCanRaiseHand);

  const createPressHandler = action => () => {
    playSelectionHaptic();
    action().catch(showErrorToast);
  };

  if (isOnStage) {
    return {
      label: 'Leave stage',
      icon: 'arrow-down-circle',
      accent: colors.accentStage,
      onPress: createPressHandler(() => session.lowerOwnStage('none')),
    };
  }
  if (isHandRaised) {
    return {
      label: 'Lower hand',
      icon: 'arrow-down',
      accent: colors.accentBrand,
      onPress: createPressHandler(session.lowerHand),
    };
  }
  return {
    label: 'Raise hand',
    icon: 'hand',
    accent: colors.accentBrand,
    isDisabled: !canRaiseHand || !isConnected,
    onPress: createPressHandler(session.raiseHand),
  };
}
