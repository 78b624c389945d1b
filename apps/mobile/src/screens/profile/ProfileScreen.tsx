import { useState } from 'react';
import { NotificationToggles } from '@/components/profile/NotificationToggles';
import { ProfileCard } from '@/components/profile/ProfileCard';
import { ShopLinks } from '@/components/profile/ShopLinks';
import { ConfirmSheet, MenuRow, RowGroup, Screen } from '@/components/ui';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { useSignOut, useUser } from '@/hooks/auth/use-session';
import { useUnsentCartNotice } from '@/hooks/cart/use-cart';
import { useChangeAvatar, useNotificationToggles } from '@/hooks/profile/use-profile';
import { useAppNavigation } from '@/navigation/routes';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function ProfileScreen() {
  const navigation = useAppNavigation();
  const user = useUser();
  const signOut = useSignOut();
  const config = useShopConfig();
  const avatar = useChangeAvatar();
  const toggles = useNotificationToggles();
  const unsentCart = useUnsentCartNotice();
  const [leaving, setLeaving] = useState(false);
  const [deleting, setDeleting] = useState(false);
  if (!user) return null;

  return (
    <Screen title="Profile">
      <ProfileCard user={user} avatarBusy={avatar.isPending} onChangeAvatar={avatar.mutate} />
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
      <NotificationToggles
        role={user.role}
        toggles={{ ...user.notifications, ...toggles.unsaved }}
        onChange={toggles.change}
      />
      <RowGroup>
        <MenuRow
          icon="log-out-outline"
          label="Sign out"
          onPress={unsentCart ? () => setLeaving(true) : signOut}
        />
        <MenuRow
          danger
          icon="trash-outline"
          label="Delete my account and data"
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      <ShopLinks config={config} />
      <ConfirmSheet
        visible={leaving}
        title="Sign out?"
        message={unsentCart}
        confirmLabel="Sign out"
        cancelLabel="Stay"
        onConfirm={signOut}
        onClose={() => setLeaving(false)}
      />
      {deleting && <DeleteAccountSheet user={user} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
