import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import { publishWearable, sendPhoto, untilStatus } from '../../../__tests__/support/tryon.ts';
import { gate, useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

// No poll ends by its timer here, so one that is not woken fails its test.
vi.mock('@ar-clothing/contract', async (original) => {
  const contract = await original();
  return { ...contract, TRYON: { ...contract.TRYON, maxWaitSeconds: 3600 } };
});

const { shop, engine } = useFakeEngineShop({ restarts: true });
let product, customer, job, held;

beforeAll(async () => {
  product = await publishWearable(await shop.as('retailer'));
  await shop.idle();
});

beforeEach(async () => {
  held = gate();
  engine.onRender = held.render;
  customer = await shop.as('customer');
  job = await untilStatus(customer, await ok(sendPhoto(customer, product)), 'processing');
});

/** A later poll that waits a little comes back only after these have arrived. */
async function holdPolls(count) {
  const answers = Array.from({ length: count }, () => customer.get(`/tryon/${job.id}?wait=3600`));
  expect((await ok(customer.get(`/tryon/${job.id}?wait=0.5`))).status).toBe('processing');
  return answers;
}

test('more polls than there are database connections are held, and answered as the job ends', async () => {
  const answers = await holdPolls(25);
  await ok(customer.get('/products'));
  held.release();
  for (const answer of answers) expect((await ok(answer)).status).toBe('done');
  expect((await ok(customer.get(`/tryon/${job.id}?wait=3600`))).status).toBe('done');
});

test('a timeout answers a held poll', async () => {
  const [answer] = await holdPolls(1);
  await shop.advanceClock(90);
  expect((await ok(answer)).error).toBe('timeout');
  held.release();
});

test('cancelling on another device answers a held poll', async () => {
  const [answer] = await holdPolls(1);
  await ok(customer.delete(`/tryon/${job.id}`));
  expect((await answer).status).toBe(404);
  held.release();
});

test('a shutdown answers a held poll, and is not kept waiting by it', async () => {
  const [answer] = await holdPolls(1);
  engine.reset();
  await shop.restart();
  expect((await ok(answer)).status).toBe('processing');
});

test('a stranger, or a wait that is no number, is refused and not held', async () => {
  const stranger = await shop.as('customer');
  expect((await stranger.get(`/tryon/${job.id}?wait=3600`)).status).toBe(404);
  expect((await customer.get(`/tryon/${job.id}?wait=soon`)).status).toBe(400);
  held.release();
});
