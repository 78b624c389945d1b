import { useState } from 'react';
import { DeleteAccountSheet } from '@/components/profile/DeleteAccountSheet';
import { Button, EmptyState, Screen } from '@/components/ui';
import { ROLE_LABELS } from '@/constants/roles';
import { useAccountRefresh, useSignOut, useUser } from '@/hooks/auth/use-session';
import { toast } from '@/utils/toast';

export function PendingScreen() {
  const user = useUser();
  const { refetch } = useAccountRefresh();
  const signOut = useSignOut();
  const [checking, setChecking] = useState(false);
  const [deleting, setDeleting] = useState(false);
  if (!user) return null;

  async function check() {
    setChecking(true);
    const { data, error } = await refetch();
    setChecking(false);
    if (error) toast.error(error);
    else if (data?.approval !== 'approved') toast.info('No change yet');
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
        <EmptyState
          icon="close-circle-outline"
          title="Application rejected"
          message={`The ${account} was not approved. You can sign out, or delete the account and its data.`}
        />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title="Pending approval"
          message={`We are reviewing the ${account}. The app opens here as soon as it is approved.`}
        />
      )}
      {deleting && <DeleteAccountSheet user={user} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
