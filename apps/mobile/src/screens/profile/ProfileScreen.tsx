import { useState } from 'react';
import { DeleteAccountSheet } from '@/components/profile/DeleteAccountSheet';
import { NotificationToggles } from '@/components/profile/NotificationToggles';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { MenuRow, RowGroup, Screen } from '@/components/ui';
import { useSignOut, useUser } from '@/hooks/auth/use-session';
import { useAppNavigation } from '@/navigation/routes';

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const user = useUser();
  const signOut = useSignOut();
  const [deleting, setDeleting] = useState(false);
  if (!user) return null;

  return (
    <Screen title="Profile">
      <ProfileCard user={user} />
      <RowGroup title="Account">
        <MenuRow
          icon="person-outline"
          label="Name and phone"
          onPress={() => navigation.navigate('EditProfile')}
        />
        {user.role === 'retailer' && (
          <MenuRow
            icon="storefront-outline"
            label="Shop details"
            onPress={() => navigation.navigate('ShopDetails')}
          />
        )}
        <MenuRow
          icon="location-outline"
          label="Addresses"
          onPress={() => navigation.navigate('Addresses')}
        />
        {user.role === 'customer' && (
          <MenuRow
            icon="sparkles-outline"
            label="My try-ons"
            onPress={() => navigation.navigate('MyTryOns')}
          />
        )}
      </RowGroup>
      <NotificationToggles user={user} />
      <RowGroup>
        <MenuRow icon="log-out-outline" label="Sign out" onPress={signOut} />
        <MenuRow
          danger
          icon="trash-outline"
          label="Delete my account and data"
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && <DeleteAccountSheet user={user} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
