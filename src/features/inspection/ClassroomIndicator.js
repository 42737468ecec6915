import { selectIsIndicatorVisible } from '@chalkbell/client/classroom/inspection/selectors';

import { useHasOpenOverlay } from '../../components';
import { useClassroom } from '../classroom/ClassroomContext';
import InspectionIndicator from './InspectionIndicator';

/** The indicator in the top bar or on the stage. An open dialog or sheet shows it instead. */
export default function ClassroomIndicator({ style }) {
  const isVisible = useClassroom(selectIsIndicatorVisible);
  const hasOpenOverlay = useHasOpenOverlay();
  return isVisible && !hasOpenOverlay ? <InspectionIndicator style={style} /> : null;
}
