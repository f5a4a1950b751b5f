import Check from 'lucide-react-native/icons/check';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Landmark from 'lucide-react-native/icons/landmark';

import type { Vendor } from '@api/endpoints/vendor';
import { ListCard, ListRow } from '@components/ui';
import { formatDate } from '@utils/time';

const REVIEW_STATUSES: Record<Vendor['verificationStatus'], string> = {
  unsubmitted: 'Usually takes one working day',
  pending: 'Pending review',
  rejected: 'Not approved yet',
  approved: 'Approved',
};

const COMPLETED_STEP = { icon: Check, tone: 'solid' } as const;

function appendDate(text: string, date: string | null): string {
  return date ? `${text} on ${formatDate(date)}` : text;
}

interface SetupChecklistProps {
  vendor: Vendor;
}

/** The three steps that precede a vendor's first listing. */
export function SetupChecklist({ vendor }: SetupChecklistProps) {
  const { verificationStatus, payoutStatus, submittedAt, reviewedAt } = vendor;
  const reviewStatus = REVIEW_STATUSES[verificationStatus];
  const isSubmitted = verificationStatus !== 'unsubmitted';
  const isApproved = verificationStatus === 'approved';

  return (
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
  );
}
