import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DishesScreen } from '@features/dishes/screens/DishesScreen';
import { DishFormScreen } from '@features/dishes/screens/DishFormScreen';
import { NewListingScreen } from '@features/listings/screens/NewListingScreen';
import { PastListingsScreen } from '@features/listings/screens/PastListingsScreen';
import { SameAsYesterdayScreen } from '@features/listings/screens/SameAsYesterdayScreen';
import { LiveModeScreen } from '@features/liveMode/screens/LiveModeScreen';
import { OrderDetailScreen } from '@features/orders/screens/OrderDetailScreen';
import { OrderHistoryScreen } from '@features/orders/screens/OrderHistoryScreen';
import type { PrivateRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<PrivateRoutes>();

export function PrivateNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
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
    </Stack.Navigator>
  );
}
