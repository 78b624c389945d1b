import { mkdir, rm, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { eq, inArray, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { deletionRequests } from '../features/accounts/tables.ts';
import { media } from '../features/media/tables.ts';
import { upload } from './support/catalog.ts';
import { ok, PASSWORD } from './support/client.ts';
import { listedFor, newTown, parcelIn, partnerIn } from './support/deliveries.ts';
import { stockOf, unpaidOrder } from './support/orders.ts';
import { useShop } from './support/shop.ts';

const shop = useShop();
const OVER_A_WEEK = 8 * 24 * 3600;

/** Sweeps once more after a fault is mended, and takes the fault's reports out of the log. */
async function recover() {
  await shop.advanceClock(0);
  expect(new Set(shop.errors.splice(0).map(({ msg }) => msg))).toEqual(new Set(['sweep failed']));
}

/** Runs `check` while the database refuses every change to one row. */
async function whileBroken(table, column, value, check) {
  const run = (change) => shop.db.execute(sql.raw(`alter table ${table} ${change}`));
  await run(`add constraint broken check (${column} <> '${value}') not valid`);
  await check();
  await run('drop constraint broken');
  await recover();
}

describe('one bad row keeps no other waiting, and is settled once it can be', () => {
  test('among accounts to erase', async () => {
    const leavers = [await shop.signUp('customer'), await shop.signUp('customer')];
    for (const leaver of leavers) {
      await ok(leaver.post('/auth/delete-request', { password: PASSWORD }));
    }
    const statusOf = async ({ user }) => {
      const isTheirs = eq(deletionRequests.userId, user.id);
      return (await shop.db.select().from(deletionRequests).where(isTheirs))[0].status;
    };

    await whileBroken('users', 'id', leavers[0].user.id, async () => {
      await shop.advanceClock(OVER_A_WEEK);
      expect(await Promise.all(leavers.map(statusOf))).toEqual(['open', 'done']);
    });
    expect(await statusOf(leavers[0])).toBe('done');
  });

  test('among payments to expire', async () => {
    const unpaid = [await unpaidOrder(shop), await unpaidOrder(shop)];
    const stocks = () =>
      Promise.all(unpaid.map(({ retailer, product }) => stockOf(retailer, product)));

    await whileBroken('payments', 'ref', unpaid[0].order.paymentRef, async () => {
      await shop.advanceClock(16 * 60);
      expect(await stocks()).toEqual([3, 5]);
    });
    expect(await stocks()).toEqual([5, 5]);
  });

  test('among parcels to offer', async () => {
    const town = newTown();
    const [first, second] = [await parcelIn(shop, town), await parcelIn(shop, town)];
    const partner = await shop.as('partner');

    await whileBroken('deliveries', 'id', first.id, async () => {
      await partnerIn(shop, town, 1, partner);
      expect(await listedFor(partner)).toEqual([second.id]);
    });
    expect(await listedFor(partner)).toEqual([first.id, second.id]);
  });

  test('among files to remove', async () => {
    const retailer = await shop.as('retailer');
    const keys = [await upload(retailer, 'product'), await upload(retailer, 'product')];
    const left = () =>
      shop.db.select({ key: media.key }).from(media).where(inArray(media.key, keys));
    const unremovable = join(shop.sandbox.mediaDir, keys[0].slice(0, 2), keys[0]);
    await rm(unremovable);
    await mkdir(unremovable);

    await shop.advanceClock(OVER_A_WEEK);
    expect(await left()).toEqual([{ key: keys[0] }]);

    await rmdir(unremovable);
    await recover();
    expect(await left()).toEqual([]);
  });
});
