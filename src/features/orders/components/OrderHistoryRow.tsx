import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { ListRow } from '@components/ui';

export function OrderHistoryRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      title="Order history"
      icon={History}
      onPress={() => navigation.navigate('OrderHistory')}
    />
  );
}
