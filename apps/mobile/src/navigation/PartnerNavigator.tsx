import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { accountScreens } from './accountScreens';
import { Stack, stackOptions, Tab, useTabOptions } from './navigators';

function PartnerTabs() {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export function PartnerNavigator() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={PartnerTabs} />
      {accountScreens}
    </Stack.Navigator>
  );
}
