import { useLocationSharing } from '@/hooks/deliveries/use-availability';
import { usePush } from '@/hooks/notifications/use-notifications';
import { DeliveriesScreen } from '@/screens/deliveries/DeliveriesScreen';
import { HistoryScreen } from '@/screens/deliveries/HistoryScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions, Tab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { useOpenNotification } from './use-open-notification';

function PartnerTabs() {
  return (
    <RoleTabs>
      <Tab.Screen name="Deliveries" component={DeliveriesScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </RoleTabs>
  );
}

export function PartnerNavigator() {
  usePush(useOpenNotification());
  useLocationSharing();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={PartnerTabs} />
      {accountScreens}
    </Stack.Navigator>
  );
}
