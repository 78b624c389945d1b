import { orderLabel } from '@ar-clothing/contract';
import { expect, test } from 'vitest';
import {
  jobAfter,
  listedFor,
  newTown,
  parcelIn,
  partnerIn,
  wrongCodeFor,
} from '../../../__tests__/support/deliveries.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop({ restarts: true });

test('offers, locks and alerts survive a restart, and their deadlines still fall due', async () => {
  const job = await jobAfter(shop, ['accept', 'pickup']);
  const deliver = (code) => job.partner.post(`${job.path}/deliver`, { code });
  for (let i = 0; i < 4; i++) await deliver(wrongCodeFor(job.code));
  const town = newTown();
  const [near, far] = [await partnerIn(shop, town, 1), await partnerIn(shop, town, 2)];
  const parcel = await parcelIn(shop, town);

  await shop.restart();
  expect(await listedFor(near)).toEqual([parcel.id]);
  expect((await deliver(wrongCodeFor(job.code))).status).toBe(423);

  await shop.restart();
  expect((await deliver(job.code)).status).toBe(423);
  await shop.advanceClock(30);
  expect(await listedFor(far)).toEqual([parcel.id]);
  await shop.advanceClock(20 * 60);
  expect((await deliver(job.code)).status).toBe(200);

  await shop.restart();
  expect(await (await shop.office()).read('deliveries')).toContain(orderLabel(parcel.order.id));
});
