import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'drizzle-orm';
import { drizzle as drizzlePostgres } from 'drizzle-orm/node-postgres';
import { migrate as migratePostgres } from 'drizzle-orm/node-postgres/migrator';
import { drizzle as drizzlePglite } from 'drizzle-orm/pglite';
import { migrate as migratePglite } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, PASSWORD } from './support/client.ts';
import { createDatabase, onPostgres } from './support/database.ts';
import { firstMigrations } from './support/migrations.ts';
import { pay, reread, stockOf } from './support/orders.ts';
import { useShop } from './support/shop.ts';
import { untilChecked } from './support/tryon.ts';

const RELEASED_MIGRATIONS = 3;
const TIME = /\d{4}-\d\d-\d\d[T ]\d\d:\d\d:[\d.]+(Z|\+00)/g;

const dataDir = await mkdtemp(join(tmpdir(), 'ar-test-'));
await cp(new URL('release-0.1.0', import.meta.url), dataDir, { recursive: true });
const read = (name) => readFile(join(dataDir, name), 'utf8');

// Every time moves forward, as if the release had stopped a moment ago.
const ageMs = Date.now() - Date.parse(JSON.parse(await read('answers.json')).savedAt);
const asOfNow = (text) =>
  text.replace(TIME, (time) => new Date(Date.parse(time) + ageMs).toISOString());
const { answers } = JSON.parse(asOfNow(await read('answers.json')));
const postgres = onPostgres ? await createDatabase() : undefined;

const rowsOf = async (db, table) =>
  (await db.execute(sql.raw(`select to_jsonb(t) as row from ${table} t`))).rows.map(
    ({ row }) => row,
  );
const stored = {};
const people = {};

beforeAll(async () => {
  const migrations = await firstMigrations(dataDir, RELEASED_MIGRATIONS);
  const db = postgres
    ? drizzlePostgres(postgres.url)
    : drizzlePglite(await PGlite.create(join(dataDir, 'database')));
  await (postgres ? migratePostgres : migratePglite)(db, migrations);
  for (const statement of asOfNow(await read('rows.sql'))
    .trim()
    .split(/;\n/))
    await db.execute(sql.raw(statement));
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of rows) stored[tablename] = await rowsOf(db, tablename);
  // The changelog's step for a sandbox on PostgreSQL.
  if (postgres) await db.execute(sql`create table shop_mode as select 'sandbox' as mode`);
  await (postgres ? db.$client.end() : db.$client.close());
});
afterAll(async () => {
  await postgres?.drop();
  await rm(dataDir, { recursive: true });
});
const shop = useShop({ dataDir, ...postgres?.storage });

beforeAll(async () => {
  for (const role of Object.keys(answers)) {
    const signIn = { email: `${role}@example.com`, password: PASSWORD };
    people[role] = shop.withSession(await ok(shop.nobody.post('/auth/login', signIn)));
  }
});

/** What a running shop rewrites by itself. */
const RENEWED = ['admins', 'admin_sessions', 'garments', 'media', 'rate_counters', 'tryon_workers'];

test('every table had rows, and still has each with its values', async () => {
  for (const [table, rows] of Object.entries(stored)) {
    expect(rows, table).not.toEqual([]);
    if (RENEWED.includes(table)) continue;
    const kept = rows.map(({ search_terms, ...row }) => expect.objectContaining(row));
    expect(await rowsOf(shop.db, table), table).toEqual(expect.arrayContaining(kept));
  }
});

test('the try-on image is read again, and still offered', async () => {
  const { tryOn } = answers.customer['/products'].items.find((product) => product.tryOn);
  expect(await untilChecked(people.retailer, tryOn)).toMatchObject({ status: 'ready' });
});

/** A garment's reading belongs to the engine that made it. */
const withoutReading = (answer) =>
  JSON.parse(
    JSON.stringify(answer, (key, value) =>
      ['cutoutKey', 'collar'].includes(key) ? undefined : value,
    ),
  );

test('the API gives the answers that the release gave, and every picture in them', async () => {
  for (const [role, calls] of Object.entries(answers)) {
    for (const [path, answer] of Object.entries(calls)) {
      const now = await ok(people[role].get(path));
      expect(now, `${role} ${path}`).toMatchObject(withoutReading(answer));
      for (const key of new Set(JSON.stringify(now).match(/[\w-]{36}\.(jpg|png)/g))) {
        expect((await people[role].get(`/media/${key}`)).status, `${path} ${key}`).toBe(200);
      }
    }
  }
  expect((await ok(people.customer.get('/products?q=tops'))).items).toHaveLength(2);
});

test('the orders that were under way can be finished', async () => {
  const { customer, partner } = people;
  const [unpaid, onItsWay, paid] = answers.customer['/orders'].items;
  const product = answers.customer['/products'].items[0];
  const stock = await stockOf(customer, product);
  expect(await rowsOf(shop.db, 'stock_holds')).toMatchObject([
    { payment_ref: unpaid.paymentRef, qty: 2 },
  ]);

  await pay(shop, unpaid);
  await ok(
    partner.post(`/deliveries/${onItsWay.deliveryId}/deliver`, { code: onItsWay.deliveryCode }),
  );
  await ok(customer.post(`/orders/${paid.id}/cancel`));
  await shop.advanceClock(0);
  expect(
    await Promise.all([unpaid, onItsWay, paid].map((order) => reread(customer, order))),
  ).toMatchObject([
    { status: 'paid' },
    { status: 'delivered' },
    { status: 'cancelled', refund: { status: 'refunded' } },
  ]);
  expect(await stockOf(customer, product)).toBe(stock + 2);
});
