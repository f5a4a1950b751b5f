import { ConfirmSheet } from '@components/ui';
import type { LeaveGuard } from './useLeaveGuard';

interface DiscardChangesSheetProps {
  guard: LeaveGuard;
}

export function DiscardChangesSheet({ guard }: DiscardChangesSheetProps) {
  return (
    <ConfirmSheet
      isVisible={guard.isConfirming}
      title="Discard your changes?"
      message="What you've entered won't be saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={guard.confirmLeave}
      onClose={guard.cancelLeave}
    />
  );
}
