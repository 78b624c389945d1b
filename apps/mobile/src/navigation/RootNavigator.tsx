import type { Role } from '@ar-clothing/contract';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { colors } from '@/constants/theme';
import { useAccountRefresh, useEndedSessions, useUser } from '@/hooks/auth/use-session';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { AuthNavigator, PendingNavigator } from './AuthNavigator';
import { browserHistory } from './browserHistory';
import { CustomerNavigator } from './CustomerNavigator';
import { PartnerNavigator } from './PartnerNavigator';
import { RetailerNavigator } from './RetailerNavigator';

const NAVIGATORS: Record<Role | 'signedOut' | 'unapproved', ComponentType> = {
  signedOut: AuthNavigator,
  unapproved: PendingNavigator,
  customer: CustomerNavigator,
  retailer: RetailerNavigator,
  partner: PartnerNavigator,
};

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.accent, background: colors.page },
};

export function RootNavigator() {
  const user = useUser();
  useAccountRefresh();
  useEndedSessions();
  useShopConfig();

  const area = !user ? 'signedOut' : user.approval === 'approved' ? user.role : 'unapproved';
  const Navigator = NAVIGATORS[area];
  return (
    <NavigationContainer
      key={area}
      theme={theme}
      linking={browserHistory}
      documentTitle={{ enabled: false }}
    >
      <Navigator />
    </NavigationContainer>
  );
}
