import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { products, productSaves } from '../features/catalog/tables.ts';
import { openTrackers } from '../sandbox/safepay/trackers.ts';
import { ok } from './support/client.ts';
import { firstMigrations } from './support/migrations.ts';
import { trackerOf } from './support/safepay.ts';
import { useShop } from './support/shop.ts';

const dataDir = await mkdtemp(join(tmpdir(), 'ar-test-'));
const [customer, retailer, erased, category, product] = Array.from({ length: 5 }, () =>
  randomUUID(),
);

const FIRST_RELEASE_ROWS = `
  insert into users (id, email, name, role, approval, created_at) values
    ('${customer}', 'customer@example.com', 'Customer', 'customer', 'approved', now()),
    ('${retailer}', 'retailer@example.com', 'Retailer', 'retailer', 'approved', now()),
    ('${erased}', 'erased@deleted.invalid', 'Deleted account', 'retailer', 'approved', now());
  insert into categories (id, name, sort, default_cut) values
    ('${category}', 'Tops', 0, '{"kind": "top", "sleeve": "short", "length": "hip"}');
  insert into products (id, retailer_id, category_id, name, price_minor, currency, status, search_terms, created_at, first_published_at)
    values ('${product}', '${retailer}', '${category}', 'Red tee', 1500, 'PKR', 'active', 'red ed d tee ee e', now(), now()),
      (default, '${erased}', '${category}', 'Left behind', 1500, 'PKR', 'archived', '', now(), null);
  insert into deletion_requests (user_id, requested_at, status)
    values ('${erased}', now() - interval '40 days', 'done');
  insert into product_saves values ('digest', '${product}');
  insert into payments (ref, customer_id, page_token, amount_minor, currency, status, basket, expires_at)
    values ('track_late', '${customer}', '', 1700, 'PKR', 'cancelled', '', now() - interval '3 days');
  insert into orders (customer_id, retailer_id, items_minor, delivery_fee_minor, total_minor, currency,
      status, payment_ref, delivery_code, created_at, updated_at)
    values ('${customer}', '${retailer}', 1500, 200, 1700, 'PKR', 'cancelled', 'track_late', '0000', now(), now());`;

beforeAll(async () => {
  const database = await PGlite.create(join(dataDir, 'database'));
  await migrate(drizzle(database), await firstMigrations(dataDir, 1));
  await database.exec(FIRST_RELEASE_ROWS);
  await database.close();
  const charge = { token: 'track_late', amount: 1700, currency: 'PKR', charged: true, refunded: 0 };
  openTrackers(join(dataDir, 'safepay.jsonl')).save(charge);
});
afterAll(() => rm(dataDir, { recursive: true }));
const shop = useShop({ dataDir });

test("the first schema's products are found, and their save keys kept", async () => {
  await shop.advanceClock(0);
  expect((await ok(shop.nobody.get('/products?q=re+tee'))).items).toMatchObject([{ id: product }]);
  expect((await ok(shop.nobody.get('/products?q=tops'))).items).toMatchObject([{ id: product }]);
  expect(await shop.db.$count(productSaves)).toBe(1);
});

test("an erased retailer's listings go, and the rest count a price cut from their price", async () => {
  await shop.advanceClock(0);
  expect(await shop.db.select().from(products)).toMatchObject([
    { id: product, listedPriceMinor: 1500 },
  ]);
});

test('a late charge that was given up on under the first schema is refunded', async () => {
  await shop.advanceClock(0);
  expect(trackerOf(shop, { paymentRef: 'track_late' }).refunded).toBe(1700);
});
