import { colors } from '../theme';
import { openSettings } from '../utils/openSettings';
import Banner from './Banner';
import Button from './Button';

/** `icon` names the device, such as `mic`, and is drawn in its off state. */
export default function PermissionHint({ icon, title, message, style }) {
  return (
    <Banner
      icon={icon}
      title={title}
      message={message}
      messageColor={colors.textSecondary}
      style={style}
    >
      <Button variant="secondary" size="small" label="Settings" onPress={openSettings} />
    </Banner>
  );
}
