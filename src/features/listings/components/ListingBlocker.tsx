import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ComponentProps, ReactNode } from 'react';
import type { Vendor } from '@api/endpoints/vendor';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  ScrollScreen,
} from '@components/ui';
import { formatDate } from '@utils/time';

interface MissingStep
  extends Pick<
    ComponentProps<typeof EmptyState>,
    'art' | 'tone' | 'title' | 'message'
  > {
  reviewStatus: string;
  buttonLabel: string;
  routeName: 'Onboarding' | 'VerificationStatus' | 'PayoutSetup';
}

const MISSING_STEPS: Record<Vendor['verificationStatus'], MissingStep> = {
  unsubmitted: {
    art: 'pan',
    title: 'Tell us about your kitchen',
    message:
      'We check every kitchen before it can post. It takes a few minutes.',
    reviewStatus: 'Usually takes one working day',
    buttonLabel: 'Add business details',
    routeName: 'Onboarding',
  },
  pending: {
    art: 'hourglass',
    tone: 'warning',
    title: "We're checking your kitchen",
    message: "You can post once it's approved, usually within one working day.",
    reviewStatus: 'Pending review',
    buttonLabel: 'See your application',
    routeName: 'VerificationStatus',
  },
  rejected: {
    art: 'camera',
    tone: 'danger',
    title: 'Your details need a change',
    message:
      "We couldn't approve your kitchen yet. See why, then send it again.",
    reviewStatus: 'Not approved yet',
    buttonLabel: 'See what to change',
    routeName: 'VerificationStatus',
  },
  approved: {
    art: 'banknotes',
    tone: 'info',
    title: 'One step to go',
    message:
      'Finish payout setup so we can pay you every week. Then you can post.',
    reviewStatus: 'Approved',
    buttonLabel: 'Finish payout setup',
    routeName: 'PayoutSetup',
  },
};

const COMPLETED_STEP = { icon: Check, tone: 'solid' } as const;

function appendDate(text: string, date: string | null): string {
  return date ? `${text} on ${formatDate(date)}` : text;
}

interface ListingBlockerProps {
  header: ReactNode;
  vendor: Vendor;
}

/** A whole screen that names the step that the vendor must finish before posting. */
export function ListingBlocker({ header, vendor }: ListingBlockerProps) {
  const navigation = useNavigation();
  const { verificationStatus, payoutStatus, submittedAt, reviewedAt } = vendor;
  const { reviewStatus, buttonLabel, routeName, ...summary } =
    MISSING_STEPS[verificationStatus];
  const isSubmitted = verificationStatus !== 'unsubmitted';
  const isApproved = verificationStatus === 'approved';

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label={buttonLabel}
          onPress={() => navigation.navigate(routeName as never)}
        />
      }
    >
      <EmptyState {...summary}>
        <ListCard>
          <ListRow
            title="Business details"
            subtitle="Your address, hygiene rating and photos"
            icon={ClipboardList}
            tone="accent"
            {...(isSubmitted && {
              ...COMPLETED_STEP,
              subtitle: appendDate('Sent', submittedAt),
            })}
          />
          <ListRow
            title="Kitchen review"
            subtitle={reviewStatus}
            icon={ChefHat}
            tone={isSubmitted ? 'accent' : 'neutral'}
            {...(isApproved && {
              ...COMPLETED_STEP,
              subtitle: appendDate(reviewStatus, reviewedAt),
            })}
          />
          <ListRow
            title="Payout setup"
            subtitle="Add your UK bank account"
            icon={Landmark}
            tone={isApproved ? 'accent' : 'neutral'}
            {...(payoutStatus === 'active' && {
              ...COMPLETED_STEP,
              subtitle: 'Bank account added',
            })}
          />
        </ListCard>
      </EmptyState>
    </ScrollScreen>
  );
}
