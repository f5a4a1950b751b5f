import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { SignInScreen } from '@features/auth/screens/SignInScreen';
import { WelcomeScreen } from '@features/auth/screens/WelcomeScreen';
import type { PublicRoutes } from './routes';

const Stack = createNativeStackNavigator<PublicRoutes>();

export function PublicNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
