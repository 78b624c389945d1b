import { useState } from 'react';
import { ShopLinks } from '@/components/profile/ShopLinks';
import { Button, BlankState, Screen } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/roles';
import { useShopConfig } from '@/hooks/app/use-shop-config';
import { useAccountRefresh, useSignOut, useUser } from '@/hooks/auth/use-session';
import { DeleteAccountSheet } from '@/screens/profile/DeleteAccountSheet';
import { toast } from '@/utils/toast';

export function PendingScreen() {
  const user = useUser();
  const { refetch } = useAccountRefresh();
  const config = useShopConfig();
  const signOut = useSignOut();
  const [checking, setChecking] = useState(false);
  const [deleting, setDeleting] = useState(false);
  if (!user) return null;

  async function check() {
    setChecking(true);
    const { data, error } = await refetch();
    setChecking(false);
    if (error) toast.error(error);
    else if (data?.approval === 'pending') toast.info('No change yet');
  }

  const account = `${ROLE_LABELS[user.role].toLowerCase()} account for ${user.email}`;
  return (
    <Screen
      footer={
        <>
          <Button label="Check again" busy={checking} onPress={check} />
          <Button variant="outline" label="Sign out" onPress={signOut} />
          <Button
            variant="text"
            label="Delete my account and data"
            onPress={() => setDeleting(true)}
          />
        </>
      }
    >
      {user.approval === 'rejected' ? (
        <BlankState
          icon="close-circle-outline"
          title="Application rejected"
          message={`The ${account} was not approved. You can sign out, or delete the account and its data.`}
        />
      ) : (
        <BlankState
          icon="hourglass-outline"
          title="Pending approval"
          message={`We are reviewing the ${account}. The app opens here as soon as it is approved.`}
        />
      )}
      <ShopLinks config={config} />
      {deleting && <DeleteAccountSheet user={user} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
