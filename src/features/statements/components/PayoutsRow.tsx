import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { ListRow } from '@components/ui';
import { useBalance } from '../hooks/useStatements';

export function PayoutsRow() {
  const navigation = useNavigation();
  const hasFailedPayout = Boolean(useBalance().data?.failedPence);

  return (
    <ListRow
      title="Payouts & statements"
      subtitle={hasFailedPayout ? 'A payout failed' : undefined}
      icon={Landmark}
      tone={hasFailedPayout ? 'danger' : undefined}
      onPress={() => navigation.navigate('Payouts')}
    />
  );
}
