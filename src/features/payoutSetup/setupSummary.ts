import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ComponentProps } from 'react';

import type { Vendor } from '@api/endpoints/vendor';
import type { EmptyState } from '@components/ui';

import type { SetupOutcome } from './hooks/usePayoutSetup';

interface SetupSummary extends ComponentProps<typeof EmptyState> {
  /** The label of the button that opens the hosted page. Null when setup is done. */
  actionLabel: string | null;
}

const INTRODUCTIONS: Record<Vendor['payoutStatus'], SetupSummary> = {
  none: {
    art: 'banknotes',
    tone: 'info',
    title: 'Where shall we pay you?',
    message:
      'You keep 90% of every sale. Adding your bank account takes about two minutes.',
    actionLabel: 'Add bank details',
  },
  incomplete: {
    art: 'banknotes',
    tone: 'warning',
    title: "Setup isn't finished",
    message:
      'Our payout partner still needs some details before we can pay you.',
    actionLabel: 'Continue setup',
  },
  active: {
    art: 'banknotes',
    title: 'Change where we pay you',
    message: 'Moved bank, or had a payout returned? Update your details here.',
    actionLabel: 'Change bank details',
  },
};

const FAILURES: Partial<Record<SetupOutcome, SetupSummary>> = {
  expired: {
    icon: TimerOff,
    tone: 'warning',
    title: 'That page timed out',
    message:
      'For your security it only stays open for a short while. Open a new one to carry on.',
    actionLabel: 'Open a new page',
  },
  pageFailed: {
    icon: CloudAlert,
    tone: 'warning',
    title: "That page didn't load",
    message:
      'It may have timed out, or the connection may have dropped. Open a new one to carry on.',
    actionLabel: 'Open a new page',
  },
  providerUnavailable: {
    icon: CloudAlert,
    tone: 'warning',
    title: "Our payout partner isn't responding",
    message:
      "It's not you or your connection. Please try again in a few minutes.",
    actionLabel: 'Try again',
  },
};

const AWAITING_CONFIRMATION: SetupSummary = {
  art: 'hourglass',
  tone: 'warning',
  title: 'Nearly there',
  message:
    "Our payout partner hasn't confirmed your account yet. This screen will update when they do.",
  actionLabel: 'Check my details',
};

export const CHECKING_SUMMARY: SetupSummary = {
  art: 'hourglass',
  tone: 'info',
  title: 'One moment',
  message: "We're checking with our payout partner.",
  actionLabel: null,
};

const SUCCESS = { art: 'celebration', actionLabel: null } as const;

export function getSetupSummary(
  { payoutStatus, listingBlocker }: Vendor,
  outcome: SetupOutcome | null,
  wasActive: boolean,
): SetupSummary {
  const isActive = payoutStatus === 'active';
  if (isActive && !wasActive) {
    return {
      ...SUCCESS,
      title: 'Payouts are set up',
      message: listingBlocker
        ? 'You can post as soon as your kitchen is approved.'
        : "We'll pay you every week, and you're ready to list your first meal.",
    };
  }
  if (outcome === 'completed') {
    return isActive
      ? {
          ...SUCCESS,
          title: 'Bank details updated',
          message:
            "Payouts now go to this account, and we'll resend any that were returned.",
        }
      : AWAITING_CONFIRMATION;
  }
  return (outcome && FAILURES[outcome]) ?? INTRODUCTIONS[payoutStatus];
}
