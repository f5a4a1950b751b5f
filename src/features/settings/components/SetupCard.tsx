import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import type { Vendor } from '@api/endpoints/vendor';
import { ListCard, ListRow } from '@components/ui';

const NEXT_STEPS: Record<Vendor['verificationStatus'], string> = {
  unsubmitted: 'Add your business details to start',
  pending: "We're reviewing your kitchen",
  rejected: 'See what to change and resubmit',
  approved: 'Approved. Now set up payouts',
};

interface SetupCardProps {
  vendor: Vendor;
}

/** Links to the verification status for as long as the vendor cannot post. */
export function SetupCard({ vendor }: SetupCardProps) {
  const navigation = useNavigation();
  if (vendor.listingBlocker === null) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        icon={ClipboardList}
        tone="accent"
        title="Your application"
        subtitle={NEXT_STEPS[vendor.verificationStatus]}
        onPress={() => navigation.navigate('VerificationStatus')}
      />
    </ListCard>
  );
}
