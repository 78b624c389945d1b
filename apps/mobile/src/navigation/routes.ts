import type { Address, Checkout, ProductStatus } from '@ar-clothing/contract';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { PickedPicture } from '@/hooks/device/use-picture-picker';

export type TabRoutes = {
  Shop: undefined;
  Wishlist: undefined;
  Cart: undefined;
  Orders: undefined;
  Dashboard: undefined;
  Products: { status: ProductStatus } | undefined;
  Deliveries: undefined;
  History: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  Pending: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  EditProfile: undefined;
  Addresses: undefined;
  AddressEditor: { address?: Address } | undefined;
  ShopDetails: undefined;
  Inbox: undefined;

  ProductDetail: { productId: string };
  ProductEditor: { productId?: string } | undefined;
  /** `picture` was picked before the app restarted. */
  PhotoTryOn: { productId: string; picture?: PickedPicture };
  MyTryOns: undefined;
  LiveTryOn: { productId: string };

  Checkout: undefined;
  Payment: { checkout: Checkout };
  OrderDetail: { orderId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** Reaches any stack route, from a tab too. A tab is `popTo('Tabs', { screen: 'Cart' })`. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
