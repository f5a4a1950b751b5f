import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useVendor } from '@features/auth/hooks/useVendor';
import { ChatScreen } from '@features/chat/screens/ChatScreen';
import { DishesScreen } from '@features/dishes/screens/DishesScreen';
import { DishFormScreen } from '@features/dishes/screens/DishFormScreen';
import { NewListingScreen } from '@features/listings/screens/NewListingScreen';
import { PastListingsScreen } from '@features/listings/screens/PastListingsScreen';
import { SameAsYesterdayScreen } from '@features/listings/screens/SameAsYesterdayScreen';
import { LiveModeScreen } from '@features/liveMode/screens/LiveModeScreen';
import { OnboardingScreen } from '@features/onboarding/screens/OnboardingScreen';
import { VerificationStatusScreen } from '@features/onboarding/screens/VerificationStatusScreen';
import { OrderDetailScreen } from '@features/orders/screens/OrderDetailScreen';
import { OrderHistoryScreen } from '@features/orders/screens/OrderHistoryScreen';
import { PayoutSetupScreen } from '@features/payoutSetup/screens/PayoutSetupScreen';
import { PastWeekScreen } from '@features/sales/screens/PastWeekScreen';
import { PastWeeksScreen } from '@features/sales/screens/PastWeeksScreen';
import { AboutScreen } from '@features/settings/screens/AboutScreen';
import { AccountScreen } from '@features/settings/screens/AccountScreen';
import { BusinessProfileScreen } from '@features/settings/screens/BusinessProfileScreen';
import { ChangePasswordScreen } from '@features/settings/screens/ChangePasswordScreen';
import { DeleteAccountScreen } from '@features/settings/screens/DeleteAccountScreen';
import { EditProfileScreen } from '@features/settings/screens/EditProfileScreen';
import { NotificationSettingsScreen } from '@features/settings/screens/NotificationSettingsScreen';
import { PayoutsScreen } from '@features/statements/screens/PayoutsScreen';
import { StatementScreen } from '@features/statements/screens/StatementScreen';
import type { PrivateRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<PrivateRoutes>();

const INITIAL_ROUTE_NAMES = {
  unsubmitted: 'Onboarding',
  pending: 'VerificationStatus',
  rejected: 'VerificationStatus',
  approved: 'Tabs',
} as const;

export function PrivateNavigator() {
  const { verificationStatus } = useVendor();

  return (
    <Stack.Navigator
      initialRouteName={INITIAL_ROUTE_NAMES[verificationStatus]}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="OrderHistory" component={OrderHistoryScreen} />
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="NewListing" component={NewListingScreen} />
        <Stack.Screen
          name="SameAsYesterday"
          component={SameAsYesterdayScreen}
        />
      </Stack.Group>
      <Stack.Screen name="PastListings" component={PastListingsScreen} />
      <Stack.Screen name="LiveMode" component={LiveModeScreen} />
      <Stack.Screen name="Dishes" component={DishesScreen} />
      <Stack.Screen name="DishForm" component={DishFormScreen} />
      <Stack.Screen name="PastWeeks" component={PastWeeksScreen} />
      <Stack.Screen name="PastWeek" component={PastWeekScreen} />
      <Stack.Screen name="Payouts" component={PayoutsScreen} />
      <Stack.Screen name="Statement" component={StatementScreen} />
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen
        name="VerificationStatus"
        component={VerificationStatusScreen}
      />
      <Stack.Screen name="PayoutSetup" component={PayoutSetupScreen} />
      <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen
        name="NotificationSettings"
        component={NotificationSettingsScreen}
      />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
