import { randomUUID } from 'node:crypto';
import { TryOnFailure } from '@ar-clothing/tryon';
import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import { storedFiles } from '../../../__tests__/support/traces.ts';
import {
  publishWearable,
  reusePhoto,
  sendPhoto,
  untilEnded,
} from '../../../__tests__/support/tryon.ts';
import { tryOnJobs, tryOnWorkers } from '../tables.ts';
import { gate, useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

const times = (count, make) =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));
const count = (answers, status) => answers.filter((answer) => answer.status === status).length;

function useWearable(shop) {
  const product = {};
  beforeAll(async () => {
    Object.assign(product, await publishWearable(await shop.as('retailer')));
    await shop.idle();
  });
  return product;
}

describe('the daily limit', () => {
  const { shop, engine } = useFakeEngineShop();
  const product = useWearable(shop);
  const allowance = (customer) => ok(customer.get('/tryon/allowance'));

  async function advanceTo(time, extraSeconds) {
    const { now } = await shop.advanceClock(0);
    await shop.advanceClock((Date.parse(time) - Date.parse(now)) / 1000 + extraSeconds);
  }
  // So that the queue has room for all of a day's tries, even before any has been rendered.
  beforeAll(async () => {
    const pace = { newPhotoMs: 1, reusedPhotoMs: 1, seenAt: sql`now() + interval '1 day'` };
    await shop.db.insert(tryOnWorkers).values({ id: randomUUID(), ...pace });
  });
  // So that no test runs across the shop's midnight.
  beforeEach(async () => advanceTo((await allowance(await shop.as('customer'))).resetsAt, 3600));

  test('lets exactly 20 of 26 simultaneous jobs through, until midnight in the shop', async () => {
    const customer = await shop.as('customer');
    const before = await storedFiles(shop);
    const keys = await times(26, () => ({ 'idempotency-key': randomUUID() }));
    const answers = await times(26, (index) =>
      sendPhoto(customer, product, undefined, keys[index]),
    );
    expect([count(answers, 201), count(answers, 429)]).toEqual([20, 6]);
    await shop.idle();
    // A photo and a result for each job, each with its thumbnail.
    expect((await storedFiles(shop)).length - before.length).toBe(80);

    const { code, resetsAt } = answers.find(({ status }) => status === 429).body;
    expect([code, resetsAt.slice(10)]).toEqual(['daily_limit', 'T19:00:00.000Z']);
    const accepted = answers.findIndex(({ status }) => status === 201);
    const { id } = answers[accepted].body;
    expect((await ok(sendPhoto(customer, product, undefined, keys[accepted]))).id).toBe(id);

    await ok(customer.delete(`/tryon/${id}`));
    await advanceTo(resetsAt, -600);
    expect((await sendPhoto(customer, product)).status).toBe(429);
    await advanceTo(resetsAt, 1);
    expect((await allowance(customer)).triesLeft).toBe(20);
    expect((await sendPhoto(customer, product)).status).toBe(201);
  });

  test.each([
    ['no_person', 19],
    ['body_not_visible', 19],
    ['garment_unusable', 20],
    ['service_failed', 20],
  ])('after %s there are %i tries left', async (code, left) => {
    const error = code === 'service_failed' ? new Error('Crashed') : new TryOnFailure(code, code);
    engine.onRender = () => Promise.reject(error);
    const customer = await shop.as('customer');
    await untilEnded(customer, await ok(sendPhoto(customer, product)));
    await shop.idle();
    expect(shop.errors.splice(0)).toHaveLength(code === 'service_failed' ? 1 : 0);
    expect((await allowance(customer)).triesLeft).toBe(left);
  });

  test('a timeout and a refused upload cost nothing', async () => {
    const held = gate();
    engine.onRender = held.render;
    const customer = await shop.as('customer');
    await ok(sendPhoto(customer, product));
    expect((await sendPhoto(customer, product, Buffer.from('no picture'))).status).toBe(415);
    await shop.advanceClock(90);
    held.release();
    expect((await allowance(customer)).triesLeft).toBe(20);
  });
});

describe('a long queue', () => {
  const { shop, engine } = useFakeEngineShop();
  const [product, other] = [useWearable(shop), useWearable(shop)];
  const sendNew = async () => sendPhoto(await shop.as('customer'), product);

  test('takes what the running workers can finish, refuses the rest at once, and loses none', async () => {
    const held = gate();
    engine.onRender = held.render;
    const customers = await times(58, () => shop.as('customer'));
    const answers = await times(58, (index) => sendPhoto(customers[index], product));
    // The 65 seconds that are planned, at the 1.2 seconds a job that a new worker assumes.
    expect([count(answers, 201), count(answers, 503)]).toEqual([54, 4]);
    expect(answers.find(({ status }) => status === 503).body.code).toBe('busy');

    // The first in the queue, whose photo the engine will have forgotten by the end of it.
    const [first] = await shop.db.select().from(tryOnJobs).orderBy(tryOnJobs.seq).limit(1);
    const early = answers.findIndex(({ body }) => body.id === first.id);
    expect((await reusePhoto(customers[early], other, answers[early].body)).status).toBe(503);

    const second = { id: randomUUID(), newPhotoMs: 1200, reusedPhotoMs: 300 };
    await shop.db
      .insert(tryOnWorkers)
      .values({ ...second, seenAt: sql`now() - interval '1 minute'` });
    expect((await sendNew()).status).toBe(503);
    await shop.db.update(tryOnWorkers).set({ seenAt: sql`now()` });
    expect((await sendNew()).status).toBe(201);

    held.release();
    for (const [index, { status, body }] of answers.entries()) {
      if (status === 201) expect((await untilEnded(customers[index], body)).status).toBe('done');
    }
  });

  test('a worker reports how fast it has really been', async () => {
    const customer = await shop.as('customer');
    await untilEnded(
      customer,
      await ok(reusePhoto(customer, other, await ok(sendPhoto(customer, product)))),
    );
    const fastest = async (pace) =>
      Math.min(...(await shop.db.select().from(tryOnWorkers)).map((row) => row[pace]));
    await expect.poll(() => fastest('newPhotoMs'), { timeout: 60_000 }).toBeLessThan(1200);
    await expect.poll(() => fastest('reusedPhotoMs'), { timeout: 60_000 }).toBeLessThan(300);
  });
});

describe('shoppers are served in turn', () => {
  const { shop, engine } = useFakeEngineShop();
  const product = useWearable(shop);

  test('behind three accounts that have filled the queue, the next eight wait one round', async () => {
    const held = gate();
    engine.onRender = held.render;
    const greedy = await times(3, () => shop.as('customer'));
    const flood = await times(57, (index) => sendPhoto(greedy[index % 3], product));
    expect(count(flood, 201)).toBeGreaterThanOrEqual(54);
    const others = await times(8, async () => ok(sendPhoto(await shop.as('customer'), product)));

    held.release();
    await shop.idle();
    const served = held.calls.map(({ input }) => input.photoId);
    const places = others.map(({ inputPhotoKey }) => served.indexOf(inputPhotoKey));
    // The job in hand, and one more for each of the three.
    expect(places.sort((a, b) => a - b)).toEqual([4, 5, 6, 7, 8, 9, 10, 11]);
    expect(served).toHaveLength(count(flood, 201) + 8);
  });
});
