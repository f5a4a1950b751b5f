import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { ListRow } from '@components/ui';
import { useLiveSession } from '../hooks/useLiveSession';

export function LiveModeRow() {
  const navigation = useNavigation();
  const { data: session } = useLiveSession();

  return (
    <ListRow
      title="Live mode"
      icon={Radio}
      tone="live"
      value={session ? 'On' : undefined}
      onPress={() => navigation.navigate('LiveMode')}
    />
  );
}
