import { KeepAwake } from '@/components/ui';
import { useLocationSharing } from '@/hooks/deliveries/use-availability';
import { usePush } from '@/hooks/notifications/use-notifications';
import { DeliveriesScreen } from '@/screens/deliveries/DeliveriesScreen';
import { HistoryScreen } from '@/screens/deliveries/HistoryScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions, BottomTab } from './navigators';
import { RoleTabs } from './RoleTabs';
import { useOpenNotification } from './use-open-notification';

function PartnerTabs() {
  return (
    <RoleTabs>
      <BottomTab.Screen name="Deliveries" component={DeliveriesScreen} />
      <BottomTab.Screen name="History" component={HistoryScreen} />
      <BottomTab.Screen name="Profile" component={ProfileScreen} />
    </RoleTabs>
  );
}

export function PartnerNavigator() {
  usePush(useOpenNotification());
  const isOnDuty = useLocationSharing();
  return (
    <>
      {/* Offers and position reports stop when the screen sleeps. */}
      {isOnDuty && <KeepAwake />}
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Tabs" component={PartnerTabs} />
        {accountScreens}
      </Stack.Navigator>
    </>
  );
}
