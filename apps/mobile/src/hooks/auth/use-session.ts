import { useQuery } from '@tanstack/react-query';
import { accountService } from '@/services/accountService';
import { endSession, updateUser, useSessionStore } from '@/stores/session';

const APPROVAL_POLL_MS = 10_000;

export const ACCOUNT_KEY = ['account'];

/** Null when nobody is signed in. */
export const useUser = () => useSessionStore(({ token, user }) => (token ? user : null));

/** Keeps the stored user in step with the server, and watches for a pending account's approval. */
export function useAccountRefresh() {
  const user = useUser();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({ signal }) => {
      const fresh = await accountService.me();
      if (!signal.aborted) updateUser(fresh);
      return fresh;
    },
    enabled: user !== null,
    refetchInterval: user?.approval === 'pending' && APPROVAL_POLL_MS,
  });
}

function signOut() {
  // The phone forgets the session at once, whether or not the server can be told.
  accountService.signOut().catch(() => undefined);
  void endSession();
}

export const useSignOut = () => signOut;
