import { usePush } from '@/hooks/use-notifications';
import { ProductDetailScreen } from '@/screens/catalog/ProductDetailScreen';
import { ShopScreen } from '@/screens/catalog/ShopScreen';
import { WishlistScreen } from '@/screens/catalog/WishlistScreen';
import { LiveTryOnScreen } from '@/screens/live/LiveTryOnScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions, Tab, useTabOptions } from './navigators';
import { useOpenNotification } from './use-open-notification';

function CustomerTabs() {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Shop" component={ShopScreen} />
      <Tab.Screen name="Wishlist" component={WishlistScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function CustomerNavigator() {
  usePush(useOpenNotification());
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      <Stack.Screen name="LiveTryOn" component={LiveTryOnScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
