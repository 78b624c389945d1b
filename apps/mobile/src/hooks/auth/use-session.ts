import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '@/hooks/device/use-online';
import { accountService } from '@/services/accountService';
import { settleEndedSessions, signOut } from '@/services/endedSessions';
import { refreshStoredUser, useSessionStore } from '@/stores/session';

const APPROVAL_POLL_MS = 10_000;
const SETTLE_EVERY_MS = 60_000;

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
      if (!signal.aborted) refreshStoredUser(fresh);
      return fresh;
    },
    enabled: user !== null,
    refetchInterval: user?.approval === 'pending' && APPROVAL_POLL_MS,
  });
}

export function useEndedSessions() {
  const online = useOnline();
  const hasExpired = useSessionStore(({ token, user }) => !token && user !== null);
  useEffect(() => {
    if (!online) return;
    void settleEndedSessions();
    const timer = setInterval(settleEndedSessions, SETTLE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online, hasExpired]);
}

export const useSignOut = () => () => void signOut();
