import { ConfirmDialog } from '../../components';
import { useAccount } from '../../context';
import { colors } from '../../theme';

export default function SignOutDialog({ isVisible, onClose }) {
  const { signOut } = useAccount();

  function confirmSignOut() {
    onClose();
    signOut();
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      icon="log-out"
      tint={colors.accentBroadcastTint}
      accent={colors.accentBroadcast}
      title="Sign out?"
      message="This clears the recent classes on this device. You can sign in again when you join a class."
      confirmLabel="Sign out"
      onConfirm={confirmSignOut}
      onCancel={onClose}
    />
  );
}
