import { REQUEST_TIMEOUT_MS } from '@ar-clothing/contract';
import { onlineManager } from '@tanstack/react-query';
import { CanceledError } from 'axios';
import { fakeApi, NO_CONNECTION, refusal } from '@/__tests__/support/fakeApi';
import { sampleUser } from '@/__tests__/support/samples';
import { startSession, useSessionStore } from '@/stores/session';
import { api } from '../client';
import { deliveryService } from '../deliveryService';

const session = () => useSessionStore.getState();

beforeEach(() => startSession({ token: 'first', user: sampleUser() }));
afterEach(() => jest.useRealTimers());

test('a call carries the token, and its success ends the offline state', async () => {
  const server = fakeApi({ 'GET /me': { id: 1 } });
  onlineManager.setOnline(false);
  expect(await api.get('/me')).toEqual({ id: 1 });
  expect(server.sent('GET /me')[0].headers.Authorization).toBe('Bearer first');
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['unauthenticated', refusal('unauthenticated'), null, 'approved'],
  ['approval_required', refusal('approval_required'), 'first', 'pending'],
  ['forbidden', refusal('forbidden'), 'first', 'approved'],
  ['invalid_credentials', refusal('invalid_credentials'), 'first', 'approved'],
  ['network', NO_CONNECTION, 'first', 'approved'],
])('what %s does to the session', async (code, answer, token, approval) => {
  fakeApi({ 'GET /me': answer });
  await expect(api.get('/me')).rejects.toMatchObject({ code });
  expect(session()).toMatchObject({ token, user: { approval } });
});

test('a late 401 for an earlier session leaves the new one alone', async () => {
  fakeApi({
    'GET /me': async () => {
      await startSession({ token: 'second', user: sampleUser() });
      return refusal('unauthenticated');
    },
  });
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(session().token).toBe('second');
});

const signInAnother = () => startSession({ token: 'second', user: sampleUser({ id: 'another' }) });

test.each([
  ['answer', { name: 'First shop' }],
  ['refusal', refusal('conflict')],
])("a late %s never reaches the next user's screens", async (_name, answer) => {
  fakeApi({ 'GET /shop': () => signInAnother().then(() => answer) });
  await expect(api.get('/shop')).rejects.toMatchObject({ code: 'aborted' });
});

test("a partner's waiting position is not sent for the next user", async () => {
  const server = fakeApi({ 'PUT /partner/status': signInAnother });
  const slow = deliveryService.setStatus({ available: false });
  void deliveryService.setStatus({ available: true, lat: 31.5, lng: 74.3 });
  await expect(slow).rejects.toMatchObject({ code: 'aborted' });
  await deliveryService.setStatus({ available: false });
  const sent = server.sent('PUT /partner/status');
  expect(sent.map(({ body }) => body)).toEqual([{ available: false }, { available: false }]);
});

describe('an upload', () => {
  const picture = { uri: 'file:///photo.jpg', type: 'image/jpeg' };
  const hang = ({ config }) =>
    new Promise((_, reject) =>
      config.signal.addEventListener('abort', () => reject(new CanceledError())),
    );

  test('names a file for the phone to stream', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    const server = fakeApi({ 'POST /media': { key: 'k' } });
    await api.upload('/media', 'file', picture, { fields: { purpose: 'avatar' } });
    expect(append.mock.calls).toEqual([
      ['purpose', 'avatar'],
      ['file', { ...picture, name: 'image.jpeg' }],
    ]);
    expect(server.sent('POST /media')[0].headers['Content-Type']).toBe('multipart/form-data');
  });

  test('runs on while it makes progress, and times out once it stalls', async () => {
    jest.useFakeTimers();
    const server = fakeApi({ 'POST /media': hang });
    const failed = jest.fn();
    api.upload('/media', 'file', picture).catch(failed);
    for (const progress of [0.3, 0.6, 0.9]) {
      await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
      server.sent('POST /media')[0].config.onUploadProgress({ progress });
    }
    expect(failed).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(failed.mock.calls[0][0].code).toBe('timed_out');
  });

  test('can be cancelled', async () => {
    const controller = new AbortController();
    fakeApi({ 'POST /media': (request) => Promise.all([hang(request), controller.abort()]) });
    const upload = api.upload('/media', 'file', picture, { signal: controller.signal });
    await expect(upload).rejects.toMatchObject({ code: 'aborted' });
  });
});
