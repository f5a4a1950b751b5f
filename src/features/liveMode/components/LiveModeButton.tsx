import { useNavigation } from '@react-navigation/native';
import Radio from 'lucide-react-native/icons/radio';
import { useIsCompactLayout } from '@app/theme';
import { Button, IconButton } from '@components/ui';
import { useLiveSession } from '../hooks/useLiveSession';

export function LiveModeButton() {
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isOn = Boolean(useLiveSession().data);
  const buttonProps = {
    label: isOn ? 'Live mode on' : 'Live mode',
    icon: Radio,
    variant: isOn ? 'secondary' : 'outline',
    onPress: () => navigation.navigate('LiveMode'),
  } as const;

  return isCompact ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} size="small" />
  );
}
