import { expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import {
  publishWearable,
  sendPhoto,
  setTryOnMode,
  untilEnded,
  untilStatus,
} from '../../../__tests__/support/tryon.ts';
import { useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

const { shop, engine } = useFakeEngineShop();

async function send(mode) {
  if (mode) await setTryOnMode(shop, mode);
  const customer = await shop.as('customer');
  return {
    customer,
    ...(await sendPhoto(customer, await publishWearable(await shop.as('retailer')))),
  };
}

test('is off until it is switched on', async () => {
  const { customer, body } = await send();
  await untilEnded(customer, body);
  expect(engine.calls).toContain('render');
});

test('fixed is done after 3 seconds, with no engine', async () => {
  const { customer, body } = await send('fixed');
  const { resultKey } = await untilEnded(customer, body);
  expect(Date.now() - Date.parse(body.createdAt)).toBeGreaterThanOrEqual(2990);
  expect((await customer.get(`/media/${resultKey}`)).headers.get('content-type')).toBe(
    'image/jpeg',
  );
  expect(engine.calls).toEqual([]);
});

test.each([
  ['failed', 'service_failed'],
  ['no_person', 'no_person'],
])('%s ends in %s', async (mode, error) => {
  const { customer, body } = await send(mode);
  expect(await untilEnded(customer, body)).toMatchObject({ status: 'failed', error });
});

test('limit answers 429 with the reset time', async () => {
  expect(await send('limit')).toMatchObject({
    status: 429,
    body: { code: 'daily_limit', resetsAt: expect.any(String) },
  });
});

test('hang leaves a job to its timeout, and holds up none after the switch back', async () => {
  const hung = await send('hang');
  await untilStatus(hung.customer, hung.body, 'processing');
  const next = await send('real');
  expect((await untilEnded(next.customer, next.body)).status).toBe('done');
  expect((await ok(hung.customer.get(`/tryon/${hung.body.id}`))).status).toBe('processing');
  await shop.advanceClock(90);
  expect((await untilEnded(hung.customer, hung.body)).error).toBe('timeout');
});
