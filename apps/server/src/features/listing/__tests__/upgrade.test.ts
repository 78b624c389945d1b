import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { GarmentRefusal } from '@ar-clothing/tryon';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../../../__tests__/support/client.ts';
import { firstMigrations } from '../../../__tests__/support/migrations.ts';
import { folderStore } from '../../../platform/files.ts';
import { notifications } from '../../notifications/tables.ts';
import { reading, useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

const dataDir = await mkdtemp(join(tmpdir(), 'ar-test-'));
const [retailer, category] = [randomUUID(), randomUUID()];
const RELEASED_MIGRATIONS = 3;
const CONCERN = { remedy: 'cutout', message: 'A hanger may be left in.' };

/** Each product's name, which is also its image's bytes, with its status in release 0.1.0. */
const STORED = {
  'read, now doubtful': 'ready',
  'unread, now doubtful': 'unchecked',
  'refused, now doubtful': 'unusable',
  'read, now refused': 'ready',
};

beforeAll(async () => {
  let rows = `
    insert into users (id, email, name, role, approval, created_at)
      values ('${retailer}', 'retailer@example.com', 'Retailer', 'retailer', 'approved', now());
    insert into categories values ('${category}', 'Tops', 0, '{"kind": "top", "sleeve": "short", "length": "hip"}');`;
  for (const [name, status] of Object.entries(STORED)) {
    const id = randomUUID();
    await folderStore(join(dataDir, 'media')).write(`${id}.jpg`, Buffer.from(name));
    rows += `
      insert into media values ('${id}.jpg', '${retailer}', 'garment');
      insert into garments (id, image_key, kind, sleeve, length, status, engine_version)
        values ('${id}', '${id}.jpg', 'top', 'long', 'thigh', '${status}', ${status === 'unchecked' ? null : 0});
      insert into products (retailer_id, category_id, name, price_minor, currency, status, garment_id, search_terms, created_at)
        values ('${retailer}', '${category}', '${name}', 1500, 'PKR', 'active', '${id}', '', now());`;
  }
  const database = await PGlite.create(join(dataDir, 'database'));
  await migrate(drizzle(database), await firstMigrations(dataDir, RELEASED_MIGRATIONS));
  await database.exec(rows);
  await database.close();
  engine.onRead = async (input) => {
    if (String(input.image).endsWith('refused')) throw new GarmentRefusal(CONCERN);
    return { ...(await reading(input)), doubt: CONCERN };
  };
});
afterAll(() => rm(dataDir, { recursive: true }));
const { shop, engine } = useFakeEngineShop({ dataDir });

test('products of release 0.1.0 keep their try-on and cut, unless the new reading fails', async () => {
  await shop.idle();
  const { items } = await ok(shop.nobody.get('/products?tryOn=true'));
  const tryOn = { status: 'ready', sleeve: 'long', length: 'thigh' };
  expect(items).toMatchObject([
    { name: 'unread, now doubtful', tryOn },
    { name: 'read, now doubtful', tryOn },
  ]);
  expect(await shop.db.select().from(notifications)).toMatchObject([
    { userId: retailer, title: 'Try-on is off for read, now refused', body: CONCERN.message },
  ]);
});
