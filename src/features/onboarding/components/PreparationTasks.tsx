import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Landmark from 'lucide-react-native/icons/landmark';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Vendor } from '@api/endpoints/vendor';
import { ListCard, ListRow, SectionHeader } from '@components/ui';

interface PreparationTasksProps {
  vendor: Vendor;
}

/** The tasks that a vendor can finish before approval. */
export function PreparationTasks({ vendor }: PreparationTasksProps) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title="While you wait" />
      <ListCard>
        <ListRow
          icon={Utensils}
          title="Add your dishes"
          subtitle="Then listing takes a few taps"
          onPress={() => navigation.navigate('Dishes')}
        />
        {vendor.payoutStatus === 'active' ? (
          <ListRow
            icon={Check}
            tone="solid"
            title="Payouts are set up"
            subtitle="Bank account added"
          />
        ) : (
          <ListRow
            icon={Landmark}
            title={
              vendor.payoutStatus === 'incomplete'
                ? 'Finish payout setup'
                : 'Set up payouts'
            }
            subtitle="Add your UK bank account"
            onPress={() => navigation.navigate('PayoutSetup')}
          />
        )}
      </ListCard>
    </>
  );
}
