import { expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import { publishWearable, sendPhoto, untilEnded } from '../../../__tests__/support/tryon.ts';
import { createPatience } from '../patience.ts';
import { gate, useFakeEngineShop } from './fake-engine.ts';

const { shop, engine } = useFakeEngineShop({ leastPatienceMs: 1 });

test('a hung engine is stopped early: its job fails at no cost, and those behind it are done', async () => {
  const product = await publishWearable(await shop.as('retailer'));
  await shop.idle();
  const [answer, hang] = [engine.onRender, gate().render];
  engine.onRender = (...call) => {
    engine.onRender = answer;
    return hang(...call);
  };
  const customer = await shop.as('customer');
  const jobs = [];
  for (let sent = 0; sent < 3; sent++) jobs.push(await ok(sendPhoto(customer, product)));

  const ended = await Promise.all(jobs.map((job) => untilEnded(customer, job)));
  expect(ended.map(({ status, error }) => error ?? status)).toEqual([
    'service_failed',
    'done',
    'done',
  ]);
  expect((await ok(customer.get('/tryon/allowance'))).triesLeft).toBe(18);
  expect(shop.errors.splice(0)).toHaveLength(1);
});

test('a quick engine gets 20 seconds, a slow one longer, and a starting one all 90', () => {
  const patience = createPatience();
  const afterRenders = (count, tookMs) => {
    for (let call = 0; call < count; call++) patience.record('render', tookMs);
    return patience.limitMs('render');
  };
  expect(afterRenders(1, 2500)).toBe(20_000);
  expect(patience.limitMs('read')).toBe(90_000);
  expect(afterRenders(1, 15_000)).toBe(60_000);
  expect(afterRenders(1, 400)).toBe(54_000);
  expect(afterRenders(20, 400)).toBe(20_000);
  patience.reset();
  expect(patience.limitMs('render')).toBe(90_000);
});
