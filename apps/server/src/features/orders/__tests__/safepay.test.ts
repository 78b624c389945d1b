import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { SAFEPAY_ADDRESSES, safePayClient } from '../safepay.ts';

const KEYS = { apiKey: 'sec_public', secretKey: 'private', webhookSecret: 'hook' };
const MONEY = { amount: 3200, currency: 'PKR' };
let client, answer;
const calls = [];

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  calls.push({ method, url, secret: headers['x-sfpy-merchant-secret'], body: await text(request) });
  const [status, body] = answer(url);
  response.writeHead(status, { location: '/elsewhere' });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const { pageUrl } = SAFEPAY_ADDRESSES.production;
  client = safePayClient({ ...KEYS, environment: 'production', apiUrl, pageUrl });
});
afterAll(() => void server.close());

test('a payment starts with a session and a page token, which make the address', async () => {
  answer = (url) => [
    201,
    { data: url.includes('passport') ? 'a+b=' : { tracker: { token: 'track_1' } } },
  ];
  const session = await client.startPayment(MONEY);
  const [token, tracker] = calls.splice(0).sort((a, b) => a.url.localeCompare(b.url));
  expect(token).toEqual({
    method: 'POST',
    url: '/client/passport/v1/token',
    secret: 'private',
    body: '{}',
  });
  expect(tracker).toMatchObject({ method: 'POST', url: '/order/payments/v3/', secret: 'private' });
  expect(JSON.parse(tracker.body)).toEqual({
    merchant_api_key: 'sec_public',
    intent: 'CYBERSOURCE',
    mode: 'payment',
    ...MONEY,
  });
  expect(client.pageUrl(session, 'https://shop.example.com')).toBe(
    'https://getsafepay.com/embedded/?environment=production&tracker=track_1&tbt=a%2Bb%3D&source=mobile',
  );
});

test('a tracker is read from either place in the answer', async () => {
  const tracker = { state: 'TRACKER_ENDED', purchase_totals: { quote_amount: MONEY } };
  for (const data of [tracker, { tracker }]) {
    answer = () => [200, { data }];
    expect(await client.readTracker('track_1')).toEqual(tracker);
  }
  expect(calls.at(-1)).toMatchObject({ method: 'GET', url: '/reporter/api/v2/payments/track_1' });
});

test('a tracker that v2 does not find is asked of v1', async () => {
  answer = (url) =>
    url.includes('/v2/') ? [404, {}] : [200, { data: { state: 'TRACKER_ENDED' } }];
  expect(await client.readTracker('track_1')).toEqual({ state: 'TRACKER_ENDED' });
});

const REFUNDED = { tracker: { state: 'TRACKER_REFUNDED' } };

test.each([
  [400, { status: { errors: ['too much'] } }, 'refused', 'too much'],
  [401, { error: 'bad secret' }, 'refused', 'bad secret'],
  [404, { status: 404, message: 'no tracker' }, 'refused', 'no tracker'],
  [500, { status: { errors: ['oops'] } }, 'unknown', 'oops'],
  [502, '<html>Bad gateway</html>', 'unknown', '502'],
  [307, '', 'unknown', '307'],
  [200, { data: REFUNDED, status: { errors: ['declined'] } }, 'unknown', 'declined'],
  [200, { data: { tracker: { state: 'TRACKER_ENDED' } } }, 'unknown', '200'],
])('a refund answered %i %j is %s', async (status, body, outcome, said) => {
  answer = () => [status, body];
  calls.length = 0;
  await expect(client.refund('track_1', MONEY)).rejects.toMatchObject({
    outcome,
    message: expect.stringContaining(said),
  });
  expect(calls).toMatchObject([
    { url: '/order/payments/v3/track_1/refund', body: JSON.stringify(MONEY) },
  ]);
});
