import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { PrivateRoutes } from '@app/navigation/routes';

/** Goes back, or opens the tabs when the app started on the current screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation<NativeStackNavigationProp<PrivateRoutes>>();
  return () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs');
}
