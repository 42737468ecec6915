import { selectIsStudentOnStage } from '@chalkbell/client/classroom/selectors';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '../../utils/haptics';
import { useClassroom } from './ClassroomContext';

/** A raised hand goes on stage without a notice, so `revealToolbar` must bring Mute into view. */
export function useStageEntry(revealToolbar) {
  const isOnStage = useClassroom(selectIsStudentOnStage);
  const handleEntry = useEffectEvent(() => {
    playSuccessHaptic();
    Keyboard.dismiss();
    revealToolbar();
  });

  useEffect(() => {
    if (isOnStage) handleEntry();
  }, [isOnStage]);
}
