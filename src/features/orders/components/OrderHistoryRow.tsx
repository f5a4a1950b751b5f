import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { ListRow } from '@components/ui';

export function OrderHistoryRow() {
  const navigation = useNavigation();

  return (
    <ListRow
      title="Earlier orders"
      icon={History}
      onPress={() => navigation.navigate('OrderHistory')}
    />
  );
}
