import { AppText, Sheet } from '../../components';
import { colors } from '../../theme';
import ViewPhotosRow from '../inspection/ViewPhotosRow';
import ClassSwitches from './ClassSwitches';
import { SwitchCameraButton } from './DeviceButtons';

/** The lead's controls that do not fit the toolbar below the expanded breakpoint. */
export default function MoreSheet({ isVisible, onClose }) {
  return (
    <Sheet isVisible={isVisible} title="More" onClose={onClose}>
      <SwitchCameraButton isRow />
      <ViewPhotosRow onLeave={onClose} />
      <AppText variant="overline" role="heading" color={colors.textSecondary}>
        Class switches
      </AppText>
      <ClassSwitches />
    </Sheet>
  );
}
