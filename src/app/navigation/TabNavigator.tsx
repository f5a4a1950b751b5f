import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Tag from 'lucide-react-native/icons/tag';
import { ListingsScreen } from '@features/listings/screens/ListingsScreen';
import { LiveModeButton } from '@features/liveMode/components/LiveModeButton';
import { useNewOrderCount } from '@features/orders/hooks/useNewOrderCount';
import { OrdersScreen } from '@features/orders/screens/OrdersScreen';
import { SalesScreen } from '@features/sales/screens/SalesScreen';
import { MoreScreen } from '@features/settings/screens/MoreScreen';
import { PayoutsRow } from '@features/statements/components/PayoutsRow';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

// Composed here, because liveMode imports listings and statements imports sales.
function ListingsTab() {
  return <ListingsScreen headerAction={<LiveModeButton />} />;
}

function SalesTab() {
  return <SalesScreen payoutsRow={<PayoutsRow />} />;
}

export function TabNavigator() {
  const newOrderCount = useNewOrderCount();

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={props => (
        <TabBar
          {...props}
          onNewListingPress={() => props.navigation.navigate('NewListing')}
        />
      )}
    >
      <Tab.Screen
        name="Orders"
        component={OrdersScreen}
        options={{
          tabBarBadge: newOrderCount,
          tabBarIcon: ({ color, size }) => (
            <ReceiptText color={color} size={size} />
          ),
        }}
      />
      <Tab.Screen
        name="Listings"
        component={ListingsTab}
        options={{
          tabBarIcon: ({ color, size }) => <Tag color={color} size={size} />,
        }}
      />
      <Tab.Screen
        name="Sales"
        component={SalesTab}
        options={{
          tabBarIcon: ({ color, size }) => (
            <ChartColumn color={color} size={size} />
          ),
        }}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={{
          tabBarIcon: ({ color, size }) => <Store color={color} size={size} />,
        }}
      />
    </Tab.Navigator>
  );
}
