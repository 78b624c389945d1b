import './deviceMocks';
import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { NO_CONNECTION, page, refusal } from '@/__tests__/support/fakeApi';
import { press, setOnline } from '@/__tests__/support/render';
import {
  DONE,
  job,
  layOut,
  openTryOn,
  pass,
  POLL,
  product,
  shows,
  SUBMIT,
  submitNewPhoto,
} from './tryOnPhone';

const keysOf = (requests) => requests.map(({ headers }) => headers['Idempotency-Key']);
const setInFront = (isInFront) => act(async () => focusManager.setFocused(isInFront));

/** A request that is answered by hand, or fails when it is aborted. */
function heldRequest() {
  const held = {
    answer: ({ config }) =>
      new Promise((resolve) => {
        held.progress = (progress) => act(async () => config.onUploadProgress({ progress }));
        held.finish = (body) => act(async () => resolve(body));
        config.signal.addEventListener('abort', () => resolve(NO_CONNECTION));
      }),
  };
  return held;
}

afterEach(() => focusManager.setFocused(undefined));

async function startWaiting(routes) {
  const opened = openTryOn(routes);
  await press('Use last photo');
  return { ...opened, polls: () => opened.sent(POLL).length };
}

test('asks for a held answer at once, then every 2 seconds, through a failed poll, until the job ends', async () => {
  const { routes, polls, sent } = await startWaiting();
  expect(sent(SUBMIT)[0].body).toEqual({
    productId: product.id,
    bare: false,
    inputPhotoKey: 'photo-1.jpg',
  });
  const counts = [];
  for (const ms of [0, 1999, 1]) {
    await pass(ms);
    counts.push(polls());
  }
  expect(counts).toEqual([1, 1, 2]);
  expect(sent(POLL)[0].params).toEqual({ wait: 2 });

  await layOut();
  routes[POLL] = NO_CONNECTION;
  await pass(2000);
  shows(/Reconnecting/);
  routes[POLL] = DONE;
  await pass(10_000);
  expect(polls()).toBe(4);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('does not poll behind another screen', async () => {
  const { navigation, polls } = await startWaiting();
  await act(async () => navigation.navigate('Other'));
  const before = polls();
  await pass(10_000);
  expect(polls()).toBe(before);
  await act(async () => navigation.goBack());
  await pass(0);
  expect(polls()).toBe(before + 1);
});

test('does not poll in the background, and looks once before it speaks of a timeout', async () => {
  const { routes, polls } = await startWaiting();
  await setInFront(false);
  const before = polls();
  routes[POLL] = DONE;
  await pass(120_000);
  expect(polls()).toBe(before);
  await setInFront(true);
  await pass(0);
  expect(screen.queryByText('That took too long')).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('after a timeout, Retry makes a new job only once the old one is known to have failed', async () => {
  const { routes, sent } = await startWaiting();
  await pass(89_999);
  expect(screen.queryByText('That took too long')).toBeNull();
  await pass(1);
  shows('That took too long');

  await press('Retry');
  await pass(0);
  expect(sent(SUBMIT)).toHaveLength(1);

  routes[POLL] = NO_CONNECTION;
  await setOnline(false);
  await pass(90_000);
  shows('No connection');
  routes[POLL] = job({ status: 'failed', error: 'timeout' });
  await press('Retry');
  await pass(0);
  expect(new Set(keysOf(sent(SUBMIT))).size).toBe(2);
});

test('a slow upload may take any time, but one that stops for 20 seconds has stalled', async () => {
  const upload = heldRequest();
  const { routes, sent } = openTryOn({ [SUBMIT]: upload.answer });
  await submitNewPhoto();
  await layOut();
  for (const fraction of [0.1, 0.25, 0.4]) {
    await pass(15_000);
    await upload.progress(fraction);
  }
  shows('40%');
  await pass(20_000);
  shows('The upload stalled');

  routes[SUBMIT] = job();
  await press('Retry');
  const [first, second] = keysOf(sent(SUBMIT));
  expect(second).toBe(first);
});

test('Cancel stops an upload and withdraws its key, however much of it had left', async () => {
  const upload = heldRequest();
  const { sent } = openTryOn({ [SUBMIT]: upload.answer, 'DELETE /tryon/sending': {} });
  await submitNewPhoto();
  await layOut();
  await upload.progress(0.4);
  await press('Cancel');
  expect(sent(SUBMIT)[0].config.signal.aborted).toBe(true);
  expect(keysOf(sent('DELETE /tryon/sending'))).toEqual(keysOf(sent(SUBMIT)));
  shows('Frame your photo');
});

test('a photo that never left is sent again by itself once the shop is back', async () => {
  const { routes, sent } = await startWaiting({
    [SUBMIT]: NO_CONNECTION,
    'GET /tryon': NO_CONNECTION,
    [POLL]: DONE,
  });
  await pass(10_000);
  shows('No connection');
  Object.assign(routes, { [SUBMIT]: job(), 'GET /tryon': page([]) });
  await pass(2000);
  await pass(0);
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  const [first, ...later] = keysOf(sent(SUBMIT));
  expect(later).toEqual([first]);
});

test('a back view is named as the reason', async () => {
  await startWaiting({
    [POLL]: job({ status: 'failed', error: 'body_not_visible', reason: 'back_view' }),
  });
  await pass(0);
  shows('This photo shows your back');
});

test('a photo that was deleted elsewhere asks for another', async () => {
  await startWaiting({
    [SUBMIT]: refusal('not_found', 'Gone', { fields: { inputPhotoKey: 'Gone' } }),
  });
  shows('This photo was deleted');
  await press('Another photo');
  shows('See it on you');
});

test('each state is spoken', async () => {
  const { routes } = await startWaiting({ [POLL]: job() });
  await pass(0);
  await layOut();
  routes[POLL] = job({ status: 'processing' });
  await pass(2000);
  routes[POLL] = job({ status: 'failed', error: 'no_person' });
  await pass(2000);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Queued for fitting',
    'Fitting the garment',
    expect.stringContaining('No person detected'),
  ]);
});
