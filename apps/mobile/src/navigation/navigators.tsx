import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { colors, fonts } from '@/constants/theme';
import type { StackRoutes, TabRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();
export const BottomTab = createBottomTabNavigator<TabRoutes>();

/** Each screen draws its own header. */
export const stackOptions = { headerShown: false };

const TAB_ICONS = {
  Shop: 'storefront',
  Wishlist: 'heart',
  Cart: 'bag-handle',
  Orders: 'receipt',
  Dashboard: 'stats-chart',
  Products: 'shirt',
  Deliveries: 'bicycle',
  History: 'time',
  Profile: 'person',
} as const;

const TAB_BAR_HEIGHT = 58;

export function useTabOptions() {
  const { bottom } = useSafeAreaInsets();
  return ({ route }: { route: { name: keyof TabRoutes } }): BottomTabNavigationOptions => ({
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
    tabBarBadgeStyle: { backgroundColor: colors.accent, fontFamily: fonts.semibold, fontSize: 12 },
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, borderTopColor: colors.border },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
        size={24}
        color={focused ? 'accent' : 'muted'}
      />
    ),
  });
}
