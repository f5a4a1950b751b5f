import { ConfirmSheet } from '@components/ui';
import { signOut } from '../signOut';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps) {
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out of this phone?"
      message="You won't get order alerts here until you sign in again. Any live listings stay on sale."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
