import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CodeEntryScreen } from '@features/auth/screens/CodeEntryScreen';
import { CreateAccountScreen } from '@features/auth/screens/CreateAccountScreen';
import { EmailEntryScreen } from '@features/auth/screens/EmailEntryScreen';
import { ResetPasswordScreen } from '@features/auth/screens/ResetPasswordScreen';
import { SignInScreen } from '@features/auth/screens/SignInScreen';
import { WelcomeScreen } from '@features/auth/screens/WelcomeScreen';
import type { PublicRoutes } from './routes';

const Stack = createNativeStackNavigator<PublicRoutes>();

export function PublicNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="EmailEntry" component={EmailEntryScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    </Stack.Navigator>
  );
}
