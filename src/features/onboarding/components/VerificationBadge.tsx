import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps } from 'react';

import type { Vendor } from '@api/endpoints/vendor';
import { Badge } from '@components/ui';

type VerificationStatus = Vendor['verificationStatus'];

const BADGES: Record<VerificationStatus, ComponentProps<typeof Badge>> = {
  unsubmitted: { label: 'Not verified yet', tone: 'neutral' },
  pending: { label: 'Pending', tone: 'warning', icon: Clock },
  approved: { label: 'Verified', tone: 'brand', icon: CircleCheck },
  rejected: { label: 'Needs changes', tone: 'danger', icon: CircleAlert },
};

interface VerificationBadgeProps {
  status: VerificationStatus;
}

export function VerificationBadge({ status }: VerificationBadgeProps) {
  return <Badge {...BADGES[status]} />;
}
