import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import type { Vendor } from '@api/endpoints/vendor';
import { Button, EmptyState, ScrollScreen } from '@components/ui';
import { SetupChecklist } from '@features/onboarding/components/SetupChecklist';

interface MissingStep
  extends Pick<
    ComponentProps<typeof EmptyState>,
    'art' | 'tone' | 'title' | 'message'
  > {
  buttonLabel: string;
  routeName: 'Onboarding' | 'VerificationStatus' | 'PayoutSetup';
}

const MISSING_STEPS: Record<Vendor['verificationStatus'], MissingStep> = {
  unsubmitted: {
    art: 'pan',
    title: 'Tell us about your kitchen',
    message:
      'We check every kitchen before it can post. It takes a few minutes.',
    buttonLabel: 'Add business details',
    routeName: 'Onboarding',
  },
  pending: {
    art: 'hourglass',
    tone: 'warning',
    title: 'Your kitchen is in review',
    message: "You can post once it's approved, usually within one working day.",
    buttonLabel: 'See your application',
    routeName: 'VerificationStatus',
  },
  rejected: {
    art: 'chat',
    tone: 'danger',
    title: 'Your details need a change',
    message:
      "We couldn't approve your kitchen yet. See why, then send it again.",
    buttonLabel: 'See what to change',
    routeName: 'VerificationStatus',
  },
  approved: {
    art: 'banknotes',
    tone: 'info',
    title: 'One step to go',
    message:
      'Finish payout setup so we can pay you every week. Then you can post.',
    buttonLabel: 'Finish payout setup',
    routeName: 'PayoutSetup',
  },
};

interface ListingBlockerProps {
  header: ReactNode;
  vendor: Vendor;
}

/** A whole screen that names the step that the vendor must finish before posting. */
export function ListingBlocker({ header, vendor }: ListingBlockerProps) {
  const navigation = useNavigation();
  const { buttonLabel, routeName, ...summary } =
    MISSING_STEPS[vendor.verificationStatus];

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={buttonLabel}
          onPress={() => navigation.navigate(routeName)}
        />
      }
    >
      <EmptyState {...summary}>
        <SetupChecklist vendor={vendor} />
      </EmptyState>
    </ScrollScreen>
  );
}
