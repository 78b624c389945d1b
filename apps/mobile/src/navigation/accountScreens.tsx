import { InboxScreen } from '@/screens/notifications/InboxScreen';
import { AddressEditorScreen } from '@/screens/profile/AddressEditorScreen';
import { AddressesScreen } from '@/screens/profile/AddressesScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { Stack } from './navigators';

/** The stack screens that every role has. */
export const accountScreens = (
  <>
    <Stack.Screen name="EditProfile" component={EditProfileScreen} />
    <Stack.Screen name="Addresses" component={AddressesScreen} />
    <Stack.Screen name="AddressEditor" component={AddressEditorScreen} />
    <Stack.Screen name="Inbox" component={InboxScreen} />
  </>
);
