import { GarmentRefusal, TryOnFailure } from '@ar-clothing/tryon';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { categoryNamed, publish, upload } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { storedFiles } from '../../../__tests__/support/traces.ts';
import { publishWearable, sendPhoto, untilEnded } from '../../../__tests__/support/tryon.ts';
import { gate, reading, useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';
import { queueAllChecks } from '../../garments/check.ts';
import { garments } from '../../garments/tables.ts';

const { shop, engine } = useFakeEngineShop();
const DOUBT = { remedy: 'cutout', message: 'A hanger may be left in.' };
const KURTA = { kind: 'top', sleeve: 'long', length: 'calf' };
const CORRECTIONS = {
  turn: 90,
  edits: [{ tool: 'tap', keep: false, at: { x: 0.5, y: 0.1 } }],
  points: { hemLeft: { x: 0.2, y: 0.9 } },
};
let retailer;

beforeEach(async () => {
  retailer = await shop.as('retailer');
});

const withDoubt = async (input) => ({ ...(await reading(input)), doubt: DOUBT });
const save = ({ id }, patch) => ok(retailer.patch(`/products/${id}`, patch));
const inbox = async () => (await ok(retailer.get('/notifications'))).items;

async function settled(path) {
  await shop.idle();
  return ok(retailer.get(path));
}
const toEdit = ({ id }) => settled(`/shop/products/${id}`);
const review = async (query) =>
  settled(`/garments/${(await ok(retailer.post('/garments', query))).id}`);

async function isOffered(product) {
  const { tryOnImageUrl } = await toEdit(product);
  const { items } = await ok(shop.nobody.get('/products?tryOn=true'));
  const { status } = await sendPhoto(await shop.as('customer'), product);
  const signs = [tryOnImageUrl !== null, items.some(({ id }) => id === product.id), status < 300];
  expect(new Set(signs).size).toBe(1);
  return signs[0];
}

async function readByNewEngine({ tryOn }) {
  await shop.idle();
  await shop.db
    .update(garments)
    .set({ engineVersion: 0 })
    .where(eq(garments.imageKey, tryOn.imageKey));
  await queueAllChecks(shop.sandbox.platform);
  await shop.idle();
}

describe('what shoppers are offered', () => {
  test('a confident reading goes live unasked', async () => {
    expect(await isOffered(await publishWearable(retailer))).toBe(true);
    expect(await inbox()).toEqual([]);
  });

  test('a doubtful one waits, even for a job already sent, until its retailer confirms it', async () => {
    const held = gate();
    engine.onRead = (input, signal) => held.read(input, signal).then(() => withDoubt(input));
    const product = await publishWearable(retailer);
    const customer = await shop.as('customer');
    const early = await ok(sendPhoto(customer, product));
    held.release();
    expect((await untilEnded(customer, early)).error).toBe('garment_unusable');
    expect(await isOffered(product)).toBe(false);
    expect((await toEdit(product)).tryOn).toMatchObject({
      status: 'doubtful',
      problem: DOUBT.message,
      remedy: 'cutout',
      previewKey: expect.any(String),
    });
    expect(await inbox()).toMatchObject([
      { title: 'Check the cut-out of Plain tee', data: { productId: product.id } },
    ]);

    const { imageKey } = product.tryOn;
    await save(product, { tryOn: { imageKey, confirmed: true } });
    expect(await isOffered(product)).toBe(true);
    await save(product, { tryOn: { imageKey, corrections: CORRECTIONS } });
    expect(await isOffered(product)).toBe(false);
  });

  test('one that fails its preview is off, confirmed or not, and nobody’s photo is blamed', async () => {
    engine.onPreview = () => Promise.reject(new TryOnFailure('garment_unusable', 'Your photo…'));
    const tryOn = { imageKey: await upload(retailer, 'garment'), confirmed: true };
    const product = await publish(retailer, { tryOn });
    expect(await isOffered(product)).toBe(false);
    const [{ title, body }] = await inbox();
    expect(title).toBe('Try-on is off for Plain tee');
    expect(body).toMatch(/^This cut-out could not be fitted/);
  });

  test('a refusal names its remedy, and still shows the cut-out to mend', async () => {
    const concern = { remedy: 'kind', message: 'This looks like a top.' };
    engine.onRead = async (input) => {
      throw new GarmentRefusal(concern, (await reading(input)).tracing);
    };
    const answer = await review({ imageKey: await upload(retailer, 'garment'), kind: 'skirt' });
    expect(answer).toMatchObject({ status: 'unusable', remedy: 'kind', tracing: { width: 6 } });
    const { channels } = await sharp(await ok(retailer.get(`/media/${answer.maskKey}`))).stats();
    expect(channels.at(-1).max).toBe(0);
  });
});

describe('choices and corrections', () => {
  test('what is left out is suggested, and saving what was seen reads nothing again', async () => {
    engine.onRead = (input) => reading(input, KURTA);
    const imageKey = await upload(retailer, 'garment');
    expect(await review({ imageKey, corrections: CORRECTIONS })).toMatchObject(KURTA);
    const tryOn = { imageKey, ...KURTA, corrections: CORRECTIONS, confirmed: true };
    expect((await publish(retailer, { tryOn })).tryOn).toMatchObject({ ...KURTA, status: 'ready' });
    await shop.idle();
    expect(engine.calls).toEqual(['read', 'preview']);
  });

  test('a kurta keeps the length of its category, whatever the picture suggests', async () => {
    const { id: categoryId } = await categoryNamed(retailer, 'Kurtas');
    const product = await publish(retailer, {
      categoryId,
      tryOn: { imageKey: await upload(retailer, 'garment') },
    });
    await shop.idle();
    expect((await toEdit(product)).tryOn).toMatchObject({ kind: 'top', length: 'knee' });
  });

  test('a save of the image key alone keeps them, and a new category changes the kind', async () => {
    engine.onRead = withDoubt;
    const imageKey = await upload(retailer, 'garment');
    const tryOn = { imageKey, ...KURTA, corrections: CORRECTIONS, confirmed: true };
    const product = await publish(retailer, { tryOn });
    await save(product, { tryOn: { imageKey } });
    expect((await toEdit(product)).tryOn).toMatchObject({ ...tryOn, status: 'ready' });

    const { id: categoryId } = await categoryNamed(retailer, 'Skirts');
    await save(product, { categoryId, tryOn: { imageKey } });
    expect((await toEdit(product)).tryOn).toMatchObject({
      kind: 'skirt',
      corrections: CORRECTIONS,
    });
  });

  test('a new engine gets them too, and only its refusal ends a try-on', async () => {
    engine.onRead = (input) => reading(input, KURTA);
    const tryOn = { imageKey: await upload(retailer, 'garment'), corrections: CORRECTIONS };
    const product = await publish(retailer, { tryOn });
    await shop.idle();
    const requests = [];
    engine.onRead = (input) => requests.push(input) && withDoubt(input);
    await readByNewEngine(product);
    expect(requests).toMatchObject([{ cut: KURTA, corrections: CORRECTIONS }]);
    expect(await isOffered(product)).toBe(true);
    expect(await inbox()).toEqual([]);

    engine.onRead = () => Promise.reject(new GarmentRefusal(DOUBT));
    await readByNewEngine(product);
    expect(await isOffered(product)).toBe(false);
    expect(await inbox()).toMatchObject([{ kind: 'listing', body: DOUBT.message }]);
  });

  test('the files of corrections that were not saved go after a day', async () => {
    const product = await publishWearable(retailer);
    await shop.idle();
    await shop.advanceClock(8 * 86_400);
    const before = await storedFiles(shop);
    await review({ imageKey: product.tryOn.imageKey, corrections: CORRECTIONS });
    expect((await storedFiles(shop)).length).toBeGreaterThan(before.length);
    await shop.advanceClock(86_400);
    expect(await storedFiles(shop)).toEqual(before);
  });

  test('corrections past the limits are refused', async () => {
    const imageKey = await upload(retailer, 'garment');
    for (const corrections of [
      { edits: Array(61).fill(CORRECTIONS.edits[0]) },
      { points: { hemLeft: { x: 2, y: 0 } } },
    ]) {
      expect((await retailer.post('/garments', { imageKey, corrections })).status).toBe(400);
    }
  });
});

test('a product photo, the retailer’s own, becomes a try-on image', async () => {
  const photoKey = await upload(retailer, 'product');
  const { key } = await ok(retailer.post('/garment-images', { photoKey }));
  expect(await isOffered(await publish(retailer, { tryOn: { imageKey: key } }))).toBe(true);
  const rival = await shop.as('retailer');
  expect((await rival.post('/garment-images', { photoKey })).status).toBe(400);
});
