import { randomUUID } from 'node:crypto';
import { USUAL_CUT } from '@ar-clothing/contract';
import { TryOnFailure } from '@ar-clothing/tryon';
import { beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { plainPicture, upload } from '../../../__tests__/support/catalog.ts';
import { form, ok } from '../../../__tests__/support/client.ts';
import {
  publishWearable,
  sendLook,
  sendPhoto,
  setTryOnMode,
  untilEnded,
} from '../../../__tests__/support/tryon.ts';
import { gate, useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

const { shop, engine } = useFakeEngineShop();
let retailer, top, trousers, dress, customer, first;

const publishKind = async (kind) =>
  publishWearable(retailer, { image: await plainPicture(), cut: USUAL_CUT[kind] }, { name: kind });
const triesLeft = async () => (await ok(customer.get('/tryon/allowance'))).triesLeft;
const see = async (look) => untilEnded(customer, await ok(sendLook(customer, look, first)));
const sendForm = async (look) =>
  customer.post('/tryon', form({ ...look, photo: await plainPicture() }));

beforeAll(async () => {
  retailer = await shop.as('retailer');
  const { onRead } = engine;
  engine.onRead = async (call) => ({ ...(await onRead(call)), stored: Buffer.from(call.cut.kind) });
  [top, trousers, dress] = await Promise.all(['top', 'trousers', 'dress'].map(publishKind));
  await shop.idle();
});

beforeEach(async () => {
  customer = await shop.as('customer');
  first = await untilEnded(customer, await ok(sendPhoto(customer, top)));
});

describe('an outfit and the wish for bare limbs', () => {
  test('reach the engine from JSON and from a form', async () => {
    const open = gate();
    open.release();
    engine.onRender = open.render;
    const look = { productId: trousers.id, withProductId: top.id, bare: true };
    expect(first).toMatchObject({ withProductId: null, bare: false, advice: [], reason: null });
    for (const send of [() => sendLook(customer, look, first), () => sendForm(look)]) {
      const job = await untilEnded(customer, await ok(send()));
      expect(job).toMatchObject({ ...look, withProductName: 'top', status: 'done' });
    }
    await untilEnded(customer, await ok(sendForm({ productId: top.id, bare: 'false' })));
    expect(
      open.calls.map(({ input }) => `${input.garment} ${input.withGarment} ${input.bare}`),
    ).toEqual(['trousers top true', 'trousers top true', 'top undefined false']);
  });

  test('are refused by the name of the field at fault', async () => {
    const answers = [
      await sendForm({ productId: top.id, withProductId: dress.id }),
      await sendForm({ productId: top.id, withProductId: top.id }),
      await sendForm({ productId: top.id, withProductId: 'jeans' }),
      await sendForm({ productId: top.id, withProductId: randomUUID() }),
      await sendForm({ productId: randomUUID(), withProductId: top.id }),
      await sendForm({ productId: top.id, bare: 'perhaps' }),
      await sendLook(customer, { productId: top.id, bare: 'false' }, first),
    ];
    expect(answers.map(({ status, body }) => `${status} ${Object.keys(body.fields)}`)).toEqual([
      ...Array(3).fill('400 withProductId'),
      '404 withProductId',
      '404 productId',
      ...Array(2).fill('400 bare'),
    ]);
    expect(await triesLeft()).toBe(19);
  });

  test('are part of what an idempotency key stands for', async () => {
    const key = { 'idempotency-key': randomUUID() };
    const job = await ok(sendLook(customer, { productId: trousers.id }, first, key));
    expect(job.idempotencyKey).toBe(key['idempotency-key']);
    for (const change of [{ bare: true }, { withProductId: top.id }]) {
      const look = { productId: trousers.id, ...change };
      expect((await sendLook(customer, look, first, key)).status).toBe(409);
    }
  });
});

describe('what the engine says', () => {
  test('of a picture is on its job', async () => {
    const findings = { advice: ['side_on', 'covered_arms'], unfitKinds: ['trousers', 'skirt'] };
    vi.spyOn(engine, 'render').mockResolvedValueOnce({
      picture: await plainPicture(),
      ...findings,
    });
    expect(await see({ productId: dress.id })).toMatchObject(findings);
  });

  test.each([
    ['no_hips', ['trousers', 'skirt']],
    ['no_shoulders', ['top', 'dress']],
    ['back_view', ['top', 'dress', 'trousers', 'skirt']],
  ])('of a refusal (%s) is on its job', async (reason, unfitKinds) => {
    engine.onRender = () => Promise.reject(new TryOnFailure('body_not_visible', 'No', reason));
    expect(await see({ productId: trousers.id })).toMatchObject({ reason, unfitKinds });
  });
});

describe('a picture that is still stored', () => {
  test('is given again for free, whichever half of an outfit is named first', async () => {
    const outfit = await see({ productId: top.id, withProductId: trousers.id });
    expect(await see({ productId: top.id })).toEqual(first);
    expect(await see({ productId: trousers.id, withProductId: top.id })).toEqual(outfit);
    expect(await triesLeft()).toBe(18);

    expect((await see({ productId: top.id, bare: true })).id).not.toBe(first.id);
    expect(await triesLeft()).toBe(17);
  });

  test('is given with no tries left', async () => {
    await setTryOnMode(shop, 'limit');
    const answers = [
      await sendLook(customer, { productId: top.id }, first),
      await sendLook(customer, { productId: dress.id }, first),
    ];
    await setTryOnMode(shop, 'real');
    expect(answers.map(({ status }) => status)).toEqual([201, 429]);
  });

  test('is drawn once for two devices that ask together', async () => {
    const look = { productId: dress.id };
    const [one, two] = await Promise.all([see(look), see(look)]);
    expect([one.id, await triesLeft()]).toEqual([two.id, 18]);
  });

  test('is drawn afresh once it is deleted, or the try-on image has changed', async () => {
    const skirt = await publishKind('skirt');
    const look = { productId: skirt.id };
    const deleted = await see(look);
    await ok(customer.delete(`/tryon/${deleted.id}`));
    const outdated = await see(look);
    const tryOn = { imageKey: await upload(retailer, 'garment'), ...USUAL_CUT.skirt };
    await ok(retailer.patch(`/products/${skirt.id}`, { tryOn }));
    expect(new Set([deleted.id, outdated.id, (await see(look)).id]).size).toBe(3);
  });

  test('is listed with the others on its photo', async () => {
    const second = await see({ productId: dress.id });
    await ok(sendPhoto(customer, top));
    const { items } = await ok(customer.get(`/tryon?inputPhotoKey=${first.inputPhotoKey}`));
    expect(items).toEqual([second, first]);
  });
});
