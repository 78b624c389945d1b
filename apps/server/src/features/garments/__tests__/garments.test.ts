import { GarmentRefusal } from '@ar-clothing/tryon';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { plainPicture, upload } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { storedFiles } from '../../../__tests__/support/traces.ts';
import {
  publishWearable,
  sendPhoto,
  untilChecked,
  untilEnded,
  untilStatus,
} from '../../../__tests__/support/tryon.ts';
import { garments } from '../tables.ts';
import { COLLAR, gate, useFakeEngineShop } from './fake-engine.ts';

const { shop, engine } = useFakeEngineShop({ restarts: true });
const TEE = { kind: 'top', sleeve: 'short', length: 'hip' };
const EVENTUALLY = { timeout: 60_000 };
const WEEK = 7 * 24 * 3600;

const reload = (product) => ok(shop.nobody.get(`/products/${product.id}`));
const isServed = async (key, to = shop.nobody) => (await to.get(`/media/${key}`)).status === 200;
const thisGarment = ({ tryOn }) => eq(garments.imageKey, tryOn.imageKey);

async function tryOn(product) {
  const customer = await shop.as('customer');
  return untilEnded(customer, await ok(sendPhoto(customer, product)));
}

test('a garment is read once, however often it is saved and tried on', async () => {
  const retailer = await shop.as('retailer');
  const product = await publishWearable(retailer);
  await Promise.all([tryOn(product), tryOn(product)]);
  await ok(
    retailer.patch(`/products/${product.id}`, { tryOn: { imageKey: product.tryOn.imageKey } }),
  );
  await shop.idle();
  expect(engine.calls.sort()).toEqual(['preview', 'read', 'render', 'render']);

  const { tryOn: garment } = await reload(product);
  expect(garment).toMatchObject({ status: 'ready', collar: COLLAR, problem: null });
  expect(await isServed(garment.cutoutKey)).toBe(true);
  const [{ readingKey }] = await shop.db.select().from(garments).where(thisGarment(product));
  expect((await retailer.get(`/media/${readingKey}`)).status).toBe(404);
});

test('a preview comes before the product is saved, and lasts only if it then is', async () => {
  const retailer = await shop.as('retailer');
  const before = await storedFiles(shop);
  const dropped = await untilChecked(retailer, {
    ...TEE,
    imageKey: await upload(retailer, 'garment'),
  });
  const droppedFiles = (await storedFiles(shop)).filter((name) => !before.includes(name));
  expect(await isServed(dropped.previewKey, retailer)).toBe(true);

  const kept = await untilChecked(retailer, {
    ...TEE,
    imageKey: await upload(retailer, 'garment'),
  });
  const product = await publishWearable(retailer, undefined, {
    tryOn: { ...TEE, imageKey: kept.imageKey },
  });
  expect(product.tryOn.status).toBe('ready');
  await shop.advanceClock(WEEK + 1);

  expect((await storedFiles(shop)).filter((name) => droppedFiles.includes(name))).toEqual([]);
  expect([await isServed(kept.previewKey, retailer), await isServed(kept.cutoutKey)]).toEqual([
    true,
    true,
  ]);
  expect((await tryOn(product)).status).toBe('done');
  expect(engine.calls.filter((call) => call === 'read')).toHaveLength(2);
});

test('a preview needs the retailer’s own try-on upload and a length that fits the kind', async () => {
  const retailer = await shop.as('retailer');
  const bodies = [
    { ...TEE, imageKey: await upload(await shop.as('retailer'), 'garment') },
    { ...TEE, imageKey: await upload(retailer, 'avatar') },
    { ...TEE, imageKey: await upload(retailer, 'garment'), length: 'ankle' },
  ];
  for (const body of bodies) expect((await retailer.post('/garments', body)).status).toBe(400);
});

test('an unusable image is reported with its reason, and its product offers no try-on', async () => {
  const held = gate();
  engine.onRead = (...call) =>
    held
      .read(...call)
      .then(() =>
        Promise.reject(new GarmentRefusal({ remedy: 'picture', message: 'Lay it flat.' })),
      );
  const [retailer, customer] = [await shop.as('retailer'), await shop.as('customer')];
  const product = await publishWearable(retailer);
  const early = await ok(sendPhoto(customer, product));
  held.release();

  expect((await untilEnded(customer, early)).error).toBe('garment_unusable');
  expect(await untilChecked(retailer, product.tryOn)).toMatchObject({
    status: 'unusable',
    problem: 'Lay it flat.',
  });
  expect((await reload(product)).tryOnImageUrl).toBeNull();
  expect((await sendPhoto(customer, product)).body.code).toBe('garment_unusable');
});

test('a crashed reading blames nobody, and the first try-on redoes it', async () => {
  engine.onRead = () => Promise.reject(new Error('The engine was killed'));
  const product = await publishWearable(await shop.as('retailer'));
  await expect.poll(() => shop.errors, EVENTUALLY).not.toEqual([]);
  expect(await reload(product)).toMatchObject({
    tryOnImageUrl: expect.any(String),
    tryOn: { status: 'unchecked', problem: null },
  });

  engine.reset();
  expect((await tryOn(product)).status).toBe('done');
  await expect.poll(() => engine.calls, EVENTUALLY).toContain('preview');
  expect((await reload(product)).tryOn.status).toBe('ready');
  shop.errors.length = 0;
});

test('a reading that never reports back is not left as reading', async () => {
  const held = gate();
  engine.onRead = held.read;
  const product = await publishWearable(await shop.as('retailer'));
  await shop.advanceClock(601);
  expect((await reload(product)).tryOn.status).toBe('unchecked');
  held.release();
  await shop.idle();
  expect((await reload(product)).tryOn.status).toBe('ready');
});

test('a shopper’s job goes ahead of a pile of garments', async () => {
  const [retailer, customer] = [await shop.as('retailer'), await shop.as('customer')];
  const product = await publishWearable(retailer);
  await shop.idle();
  const [reading, rendering] = [gate(), gate()];
  Object.assign(engine.reset(), { onRead: reading.read, onRender: rendering.render });
  for (let added = 0; added < 4; added++) await publishWearable(retailer);
  await expect.poll(() => reading.calls, EVENTUALLY).toHaveLength(1);

  const job = await ok(sendPhoto(customer, product));
  await untilStatus(customer, job, 'processing');
  reading.release();
  await expect.poll(() => rendering.calls, EVENTUALLY).toHaveLength(1);
  const ready = async () =>
    (await ok(retailer.get('/shop/products'))).items.filter(
      ({ tryOn }) => tryOn.status === 'ready',
    );
  await expect.poll(ready, EVENTUALLY).toHaveLength(2);
  expect(engine.calls).toEqual(['read', 'render']);

  rendering.release();
  expect((await untilEnded(customer, job)).status).toBe('done');
  await expect.poll(ready, EVENTUALLY).toHaveLength(5);
});

test('a start warms the engine up, without waiting for it', async () => {
  await publishWearable(await shop.as('retailer'));
  await shop.idle();
  const held = gate();
  engine.onPreview = held.render;
  await shop.restart();
  await expect.poll(() => held.calls, EVENTUALLY).not.toEqual([]);
  held.release();
});

test('what an older engine read is read again, by a job or at a start, and its files go', async () => {
  const product = await publishWearable(await shop.as('retailer'));
  await shop.idle();
  for (const readAgain of [() => tryOn(product), () => shop.restart()]) {
    const { cutoutKey } = (await reload(product)).tryOn;
    await shop.db.update(garments).set({ engineVersion: 0 }).where(thisGarment(product));
    await readAgain();
    await shop.idle();
    await shop.advanceClock(0);
    expect(await isServed((await reload(product)).tryOn.cutoutKey)).toBe(true);
    expect(await storedFiles(shop)).not.toContain(cutoutKey);
  }
});

test('a new image is read before the rest of a catalogue that is being read again', async () => {
  const retailer = await shop.as('retailer');
  const old = [await publishWearable(retailer), await publishWearable(retailer)];
  await shop.idle();
  for (const product of old) {
    await shop.db.update(garments).set({ engineVersion: 0 }).where(thisGarment(product));
  }
  const held = gate();
  engine.onRead = held.read;
  await shop.restart();
  await expect.poll(() => held.calls, EVENTUALLY).toHaveLength(1);
  await publishWearable(retailer, { image: await plainPicture(), cut: { kind: 'skirt' } });
  held.release();
  await shop.idle();
  expect(held.calls.map(({ input }) => input.cut.kind)).toEqual(['top', 'skirt', 'top']);
});

test('retailers’ images are read in turn, and an editor’s before its own shop’s pile', async () => {
  const [big, small] = [await shop.as('retailer'), await shop.as('retailer')];
  const held = gate();
  engine.onRead = held.read;
  const add = async (retailer, kind) =>
    publishWearable(retailer, { image: await plainPicture(), cut: { kind } });
  await add(big, 'top');
  await expect.poll(() => held.calls, EVENTUALLY).toHaveLength(1);
  for (let added = 0; added < 3; added++) await add(big, 'top');
  await add(small, 'skirt');
  await add(small, 'skirt');
  await ok(big.post('/garments', { imageKey: await upload(big, 'garment'), kind: 'dress' }));
  held.release();
  await shop.idle();
  expect(held.calls.map(({ input }) => input.cut.kind).join(' ')).toBe(
    'top skirt dress top skirt top top',
  );
});
