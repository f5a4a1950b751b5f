import { Banner, ConfirmSheet } from '@components/ui';
import { formatActionCount } from '@features/actionQueue/actionText';
import { usePendingActions } from '@features/actionQueue/hooks/useActionQueue';
import { signOut } from '../signOut';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function SignOutSheet({ isVisible, onClose }: SignOutSheetProps) {
  const pendingCount = formatActionCount(usePendingActions());

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out of this phone?"
      message="You won't get order alerts here until you sign in again. Any live listings stay on sale."
      confirmLabel={pendingCount ? 'Sign out anyway' : 'Sign out'}
      cancelLabel="Stay signed in"
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    >
      {pendingCount !== '' && (
        <Banner
          title={`${pendingCount} still to send.`}
          message="Nothing will send until you sign in on this phone again, and that can affect what you're paid."
        />
      )}
    </ConfirmSheet>
  );
}
