import { ToolbarButton } from '../../components';
import { useClassroom, useIsConnected } from '../classroom/ClassroomContext';
import { ACTIVITY_THEMES } from './activityThemes';
import { useActivityViews } from './ActivityViews';

/** The lead's toolbar button: it shows the open activity of `kind`, or else the composer. */
export default function ActivityButton({ kind, style }) {
  const { title, icon, accent } = ACTIVITY_THEMES[kind];
  const isOpen = useClassroom(state => state[kind]?.phase === 'open');
  const isConnected = useIsConnected();
  const { switchToView } = useActivityViews();

  return (
    <ToolbarButton
      icon={icon}
      label={title}
      accent={accent}
      isDisabled={!isConnected}
      onPress={() => switchToView(isOpen ? kind : `${kind}Composer`)}
      style={style}
    />
  );
}
