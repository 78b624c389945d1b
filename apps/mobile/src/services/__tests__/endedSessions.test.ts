import { fakeApi, NO_CONNECTION } from '@/__tests__/support/fakeApi';
import { sampleUser } from '@/__tests__/support/samples';
import { expireSession, startSession, useSessionStore } from '@/stores/session';
import { settleEndedSessions, signOut } from '../endedSessions';
import { queryClient } from '../queryClient';

const user = sampleUser();

test('sign-outs made offline reach the server later, once each, and spare the next session', async () => {
  fakeApi({ 'POST /auth/logout': NO_CONNECTION });
  for (const token of ['first', 'second']) {
    await startSession({ token, user });
    await signOut();
  }
  await startSession({ token: 'third', user });
  await settleEndedSessions();

  const api = fakeApi({ 'POST /auth/logout': {} });
  await settleEndedSessions();
  await settleEndedSessions();
  const revoked = api.sent('POST /auth/logout').map(({ headers }) => headers.Authorization);
  expect(revoked).toEqual(['Bearer first', 'Bearer second']);
  expect(useSessionStore.getState().token).toBe('third');
});

test.each([
  ['kept while the account stands', { deleted: false }, ['Home']],
  ['kept while the server cannot be asked', NO_CONNECTION, ['Home']],
  ['forgotten once the account is deleted', { deleted: true }, undefined],
])("an ended session's data is %s", async (_name, answer, addresses) => {
  fakeApi({ [`GET /auth/deleted/${user.id}`]: answer });
  await startSession({ token: 'first', user });
  queryClient.setQueryData(['addresses'], ['Home']);
  await expireSession();
  await settleEndedSessions();
  expect(queryClient.getQueryData(['addresses'])).toEqual(addresses);
});
