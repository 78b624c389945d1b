import { endSession, useSessionStore } from '@/stores/session';
import { toast } from '@/utils/toast';
import { accountService } from './accountService';
import { secureStorage } from './device/secureStorage';

const KEY = 'unrevoked-tokens';
// The keychain takes values of about 2 KB.
const MAX_KEPT = 30;

let lastEdit: Promise<unknown> = Promise.resolve();

/** Edits the list of signed-out tokens that the server still accepts, one edit at a time. */
function editUnrevoked(edit: (tokens: string[]) => string[]): Promise<string[]> {
  const edited = lastEdit.then(async () => {
    const tokens = edit((await secureStorage.get(KEY))?.split(' ') ?? []).slice(-MAX_KEPT);
    await (tokens.length > 0
      ? secureStorage.set(KEY, tokens.join(' '))
      : secureStorage.remove(KEY));
    return tokens;
  });
  lastEdit = edited.catch(() => undefined);
  return edited;
}

async function revoke(token: string) {
  await accountService.revoke(token);
  await editUnrevoked((tokens) => tokens.filter((other) => other !== token));
}

/** The phone forgets the session at once, and the server is told as soon as it can be. */
export async function signOut() {
  const { token } = useSessionStore.getState();
  if (!token) return;
  await Promise.allSettled([editUnrevoked((tokens) => [...tokens, token]), endSession()]);
  await revoke(token).catch(() => undefined);
}

/** A user's data outlasts their session, but not their account. */
async function forgetDeletedUser() {
  const { token, user } = useSessionStore.getState();
  if (token || !user || !(await accountService.isDeleted(user.id))) return;
  await endSession();
  toast.info('This account has been deleted.');
}

async function revokeAll() {
  for (const token of await editUnrevoked((tokens) => tokens)) await revoke(token);
}

/** Does what ended sessions have left to do. Whatever fails is left for the next call. */
export const settleEndedSessions = () => Promise.allSettled([revokeAll(), forgetDeletedUser()]);
