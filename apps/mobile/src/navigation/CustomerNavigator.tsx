import { useCartCount } from '@/hooks/cart/use-cart';
import { usePush } from '@/hooks/notifications/use-notifications';
import { CartScreen } from '@/screens/cart/CartScreen';
import { CheckoutScreen } from '@/screens/cart/CheckoutScreen';
import { PaymentScreen } from '@/screens/cart/PaymentScreen';
import { useResumeTryOn } from '@/hooks/tryOn/use-try-on-visit';
import { ProductDetailScreen } from '@/screens/catalog/ProductDetailScreen';
import { ShopScreen } from '@/screens/catalog/ShopScreen';
import { WishlistScreen } from '@/screens/catalog/WishlistScreen';
import { LiveTryOnScreen } from '@/screens/live/LiveTryOnScreen';
import { OrderDetailScreen } from '@/screens/orders/OrderDetailScreen';
import { OrdersScreen } from '@/screens/orders/OrdersScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { MyTryOnsScreen } from '@/screens/tryOn/MyTryOnsScreen';
import { PhotoTryOnScreen } from '@/screens/tryOn/PhotoTryOnScreen';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions, BottomTab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { useOpenNotification } from './use-open-notification';
import { useAppNavigation } from './routes';

function CustomerTabs() {
  const inCart = useCartCount() || undefined;
  const navigation = useAppNavigation();
  useResumeTryOn((productId, picture) => {
    navigation.navigate('ProductDetail', { productId });
    navigation.navigate('PhotoTryOn', { productId, picture });
  });
  return (
    <RoleTabs>
      <BottomTab.Screen name="Shop" component={ShopScreen} />
      <BottomTab.Screen name="Wishlist" component={WishlistScreen} />
      <BottomTab.Screen name="Cart" component={CartScreen} options={{ tabBarBadge: inCart }} />
      <BottomTab.Screen name="Orders" component={OrdersScreen} />
      <BottomTab.Screen name="Profile" component={ProfileScreen} />
    </RoleTabs>
  );
}

export function CustomerNavigator() {
  usePush(useOpenNotification());
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={CustomerTabs} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
      {/* Swiping back would take the drags meant for the crop, the slider and the fit. */}
      <Stack.Screen
        name="PhotoTryOn"
        component={PhotoTryOnScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen
        name="LiveTryOn"
        component={LiveTryOnScreen}
        options={{ gestureEnabled: false }}
      />
      <Stack.Screen name="MyTryOns" component={MyTryOnsScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Payment" component={PaymentScreen} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
      {accountScreens}
    </Stack.Navigator>
  );
}
