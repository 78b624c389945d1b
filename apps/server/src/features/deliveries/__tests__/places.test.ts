import { expect, test } from 'vitest';
import { SHOP } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import {
  inboxOf,
  jobAfter,
  kmNorthOf,
  listedFor,
  newTown,
  partnerIn,
} from '../../../__tests__/support/deliveries.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

const correct = ({ retailer }, position) =>
  ok(retailer.put('/shop', { ...SHOP, line1: '9 Right Road', ...position }));

test('a corrected pickup point moves a waiting parcel to the partners near it', async () => {
  const job = await jobAfter(shop, []);
  const rightTown = newTown();
  const nearby = await partnerIn(shop, rightTown, 2);
  await correct(job, rightTown);

  expect(await listedFor(job.partner)).toEqual([]);
  expect((await job.partner.post(`${job.path}/accept`)).status).toBe(404);
  expect(await ok(nearby.get(job.path))).toMatchObject({
    pickup: { line1: '9 Right Road', ...rightTown },
    pickupDistanceKm: 2,
  });
});

test('a partner on the way to the old pickup point is told of the new one, once', async () => {
  const job = await jobAfter(shop, ['accept']);
  await correct(job, kmNorthOf(job.town, 1));
  await correct(job, kmNorthOf(job.town, 1));

  expect(await ok(job.partner.get(job.path))).toMatchObject({
    status: 'assigned',
    pickup: { line1: '9 Right Road' },
    distanceKm: 4,
  });
  const titles = (await inboxOf(job.partner)).map(({ title }) => title);
  expect(titles).toEqual(['Pickup point changed', 'New delivery offer']);
});

test('a parcel that has left the shop keeps the point it left from', async () => {
  const job = await jobAfter(shop, ['accept', 'pickup']);
  await correct(job, newTown());
  expect(await ok(job.partner.get(job.path))).toMatchObject({
    pickup: { line1: SHOP.line1 },
    distanceKm: 3,
  });
});

test('an address without a position is delivered to, with no distance', async () => {
  const job = await jobAfter(shop, ['accept', 'pickup'], { address: { lat: null, lng: null } });
  expect(await ok(job.partner.get(job.path))).toMatchObject({
    dropoff: { line1: expect.any(String), lat: null, lng: null },
    distanceKm: null,
  });
  const delivered = await ok(job.partner.post(`${job.path}/deliver`, { code: job.code }));
  expect(delivered).toMatchObject({ status: 'delivered', distanceKm: null });
});

test.each([
  [['accept'], 0],
  [['accept', 'pickup'], 1],
])(
  'after %j, giving up tells the shop %i times that the parcel is coming back',
  async (steps, times) => {
    const job = await jobAfter(shop, steps);
    await ok(job.partner.post(`${job.path}/fail`, { reason: 'Nobody home' }));
    const told = (await inboxOf(job.retailer)).filter(
      ({ title }) => title === 'Parcel coming back',
    );
    expect(told).toHaveLength(times);
  },
);
