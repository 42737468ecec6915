import { ToolbarButton } from '../../components';
import { colors } from '../../theme';
import { useIsConnected } from '../classroom/ClassroomContext';

/** The lead's toolbar button that opens the picker. */
export default function CoursewareButton({ onPress, style }) {
  return (
    <ToolbarButton
      icon="book-open"
      label="Courseware"
      accent={colors.accentCourseware}
      isDisabled={!useIsConnected()}
      onPress={onPress}
      style={style}
    />
  );
}
