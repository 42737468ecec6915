import { Button, EmptyState } from '../../components';
import { useLayout } from '../../theme';
import { openSettings } from '../../utils/openSettings';

// Below this window height, the large icon would push the actions out of view.
const MIN_HEIGHT_FOR_LARGE_ICON = 700;

/** Explains a refused permission when `isDenied`, and otherwise a camera that failed to start. */
export default function CameraUnavailable({ isDenied, onRetry }) {
  const size = useLayout().height < MIN_HEIGHT_FOR_LARGE_ICON ? 'regular' : 'large';
  const stateProps = { icon: 'camera-off', size, isOnStage: true };
  const buttonProps = { variant: 'secondary', size: 'small' };

  return isDenied ? (
    <EmptyState
      {...stateProps}
      title="Camera access is off"
      message="Chalkbell needs the camera to scan your classroom code. Allow it in Settings, or type the code."
    >
      <Button {...buttonProps} icon="settings" label="Open Settings" onPress={openSettings} />
    </EmptyState>
  ) : (
    <EmptyState
      {...stateProps}
      title="The camera didn’t start"
      message="Another app may be using it. Try again, or type the code."
    >
      <Button {...buttonProps} icon="refresh-cw" label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
