import { useNavigation } from '@react-navigation/native';
import Utensils from 'lucide-react-native/icons/utensils';
import { ListRow } from '@components/ui';
import { useDishes } from '../hooks/useDishes';

export function DishesRow() {
  const navigation = useNavigation();
  const { data: dishes } = useDishes();

  return (
    <ListRow
      title="Dishes"
      icon={Utensils}
      value={dishes && String(dishes.length)}
      onPress={() => navigation.navigate('Dishes')}
    />
  );
}
