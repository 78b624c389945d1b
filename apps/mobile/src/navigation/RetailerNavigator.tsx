import { usePush } from '@/hooks/notifications/use-notifications';
import { ProductEditorScreen } from '@/screens/catalog/ProductEditorScreen';
import { ProductsScreen } from '@/screens/catalog/ProductsScreen';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ShopDetailsScreen } from '@/screens/profile/ShopDetailsScreen';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions, BottomTab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { useOpenNotification } from './use-open-notification';

function RetailerTabs() {
  return (
    <RoleTabs>
      <BottomTab.Screen name="Dashboard" component={DashboardScreen} />
      <BottomTab.Screen name="Products" component={ProductsScreen} />
      <BottomTab.Screen name="Orders" component={OrdersScreen} />
      <BottomTab.Screen name="Profile" component={ProfileScreen} />
    </RoleTabs>
  );
}

export function RetailerNavigator() {
  usePush(useOpenNotification());
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={RetailerTabs} />
      <Stack.Screen name="ProductEditor" component={ProductEditorScreen} />
      <Stack.Screen name="ShopDetails" component={ShopDetailsScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
