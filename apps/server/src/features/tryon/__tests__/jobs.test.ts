import { randomUUID } from 'node:crypto';
import { TryOnFailure } from '@ar-clothing/tryon';
import { beforeAll, describe, expect, test } from 'vitest';
import { plainPicture, publish, upload } from '../../../__tests__/support/catalog.ts';
import { form, ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { findTraces, storedFiles } from '../../../__tests__/support/traces.ts';
import {
  publishWearable,
  reusePhoto,
  sendPhoto,
  untilEnded,
  untilStatus,
} from '../../../__tests__/support/tryon.ts';
import { gate, useFakeEngineShop } from '../../garments/__tests__/fake-engine.ts';

const { shop, engine } = useFakeEngineShop({ restarts: true });
const DAY = 24 * 3600;
const EVENTUALLY = { timeout: 60_000 };
let product, other;

beforeAll(async () => {
  const retailer = await shop.as('retailer');
  [product, other] = [await publishWearable(retailer), await publishWearable(retailer)];
  await shop.idle();
  engine.reset();
});

const tryOn = async (customer, send = sendPhoto(customer, product)) =>
  untilEnded(customer, await ok(send));
const answer = ({ status, body }) => `${status} ${body.code}`;
const statusOf = async (client, key) => (await client.get(`/media/${key}`)).status;
const listed = async (customer) => (await ok(customer.get('/tryon'))).items;
const allowance = (customer) => ok(customer.get('/tryon/allowance'));

describe('a job', () => {
  test('waits, is processed and ends with a result', async () => {
    const held = gate();
    engine.onRender = held.render;
    const customer = await shop.as('customer');
    const { status, body: first } = await sendPhoto(customer, product);
    expect([status, first]).toMatchObject([
      201,
      { status: 'queued', productId: product.id, resultKey: null, error: null },
    ]);
    await untilStatus(customer, first, 'processing');
    const second = await ok(reusePhoto(customer, other, first));
    expect((await ok(customer.get(`/tryon/${second.id}`))).status).toBe('queued');

    held.release();
    const done = await untilEnded(customer, second);
    expect(done).toMatchObject({ status: 'done', inputPhotoKey: first.inputPhotoKey });
    expect(await statusOf(customer, done.resultKey)).toBe(200);
    expect((await listed(customer)).map(({ id }) => id)).toEqual([second.id, first.id]);
    expect(held.calls.map(({ input }) => input.photoId)).toEqual([
      first.inputPhotoKey,
      first.inputPhotoKey,
    ]);
  });

  test.each(['no_person', 'body_not_visible', 'garment_unusable'])(
    'ends in %s, and the product keeps its try-on',
    async (code) => {
      engine.onRender = () => Promise.reject(new TryOnFailure(code, 'Refused'));
      const customer = await shop.as('customer');
      expect(await tryOn(customer)).toMatchObject({
        status: 'failed',
        error: code,
        resultKey: null,
      });
      expect((await ok(customer.get(`/products/${product.id}`))).tryOn.status).toBe('ready');
    },
  );

  test('fails when the engine crashes, and a retry needs no upload', async () => {
    engine.onRender = () => Promise.reject(new Error('The engine was killed'));
    const customer = await shop.as('customer');
    const failed = await tryOn(customer);
    expect(failed.error).toBe('service_failed');
    await shop.idle();
    expect(shop.errors.splice(0)).toHaveLength(1);
    engine.reset();
    const retried = await tryOn(customer, reusePhoto(customer, product, failed));
    expect(retried.status).toBe('done');

    // The retry stands in the failed job's place, and takes it along when it is deleted.
    expect(await listed(customer)).toEqual([retried]);
    expect((await untilEnded(customer, failed)).status).toBe('failed');
    await ok(customer.delete(`/tryon/${retried.id}`));
    expect(await listed(customer)).toEqual([]);
    expect(await statusOf(customer, failed.inputPhotoKey)).toBe(404);
  });

  test('times out 90 seconds after it was made, queue time included, and late output is thrown away', async () => {
    const held = gate();
    engine.onRender = held.render;
    const customer = await shop.as('customer');
    const running = await ok(sendPhoto(customer, product));
    const waiting = await ok(reusePhoto(customer, other, running));
    await expect.poll(() => held.calls, EVENTUALLY).toHaveLength(1);
    const before = await storedFiles(shop);

    await shop.advanceClock(30);
    expect((await listed(customer)).map(({ status }) => status)).toEqual(['queued', 'processing']);
    await shop.advanceClock(60);
    held.release();
    await shop.idle();
    await shop.advanceClock(0);
    for (const job of [running, waiting]) {
      expect(await untilEnded(customer, job)).toMatchObject({
        status: 'failed',
        error: 'timeout',
        resultKey: null,
      });
    }
    expect(held.calls).toHaveLength(1);
    expect(await storedFiles(shop)).toEqual(before);
  });

  test('stops a hung engine once it has timed out, and the next job is done', async () => {
    const held = gate();
    engine.onRender = held.render;
    const customer = await shop.as('customer');
    const hung = await ok(sendPhoto(customer, product));
    await expect.poll(() => held.calls, EVENTUALLY).toHaveLength(1);
    await shop.advanceClock(90);
    engine.reset();
    expect((await tryOn(customer, reusePhoto(customer, product, hung))).status).toBe('done');
    expect(held.calls[0].signal.aborted).toBe(true);
  });

  test('is handed back at a shutdown and done after the restart', async () => {
    const held = gate();
    engine.onRender = held.render;
    const customer = await shop.as('customer');
    const job = await ok(sendPhoto(customer, product));
    await expect.poll(() => held.calls, EVENTUALLY).toHaveLength(1);
    engine.reset();
    await shop.restart();
    expect((await untilEnded(customer, job)).status).toBe('done');
  });
});

describe('the door', () => {
  test('refuses what cannot be tried on, and keeps nothing', async () => {
    const [customer, retailer] = [await shop.as('customer'), await shop.as('retailer')];
    const plain = await publish(retailer);
    const draft = await publishWearable(retailer, undefined, { status: 'draft' });
    await shop.idle();
    const before = await storedFiles(shop);
    const answers = [
      await sendPhoto(customer, plain),
      await sendPhoto(customer, draft),
      await sendPhoto(customer, { id: randomUUID() }),
      await sendPhoto(customer, { id: 'tee' }),
      await customer.post('/tryon', form({ productId: product.id })),
      await customer.post('/tryon', { productId: product.id }),
      await sendPhoto(customer, product, undefined, { 'idempotency-key': 'k'.repeat(201) }),
    ];
    expect(answers.map(answer)).toEqual([
      '422 garment_unusable',
      '404 not_found',
      '404 not_found',
      ...Array(4).fill('400 invalid_request'),
    ]);
    expect(await listed(customer)).toEqual([]);
    expect(await storedFiles(shop)).toEqual(before);
  });

  test('reuses only a try-on photo of the caller’s own', async () => {
    const [customer, stranger] = [await shop.as('customer'), await shop.as('customer')];
    const theirs = await tryOn(stranger);
    const own = await tryOn(customer);
    for (const inputPhotoKey of [
      theirs.inputPhotoKey,
      own.resultKey,
      await upload(customer, 'avatar'),
      product.coverKey,
    ]) {
      const { status, body } = await reusePhoto(customer, product, { inputPhotoKey });
      expect([status, Object.keys(body.fields)]).toEqual([404, ['inputPhotoKey']]);
    }
  });

  test('makes one job and keeps one photo for sendings with one key, even simultaneous ones', async () => {
    const customer = await shop.as('customer');
    const key = { 'idempotency-key': randomUUID() };
    const before = await storedFiles(shop);
    const jobs = await Promise.all(
      Array.from({ length: 8 }, () => ok(sendPhoto(customer, product, undefined, key))),
    );
    const done = await untilEnded(customer, jobs[0]);
    jobs.push(await ok(sendPhoto(customer, product, undefined, key)));

    expect(new Set(jobs.map(({ id }) => id))).toEqual(new Set([done.id]));
    const added = (await storedFiles(shop)).filter(
      (name) => !before.includes(name) && !name.endsWith('.thumb'),
    );
    expect(added.sort()).toEqual([done.inputPhotoKey, done.resultKey].sort());
    expect((await allowance(customer)).triesLeft).toBe(19);
    expect(answer(await sendPhoto(customer, other, undefined, key))).toBe('409 conflict');
    expect((await ok(sendPhoto(await shop.as('customer'), product, undefined, key))).id).not.toBe(
      done.id,
    );
  });
});

describe('privacy', () => {
  test('only the owner reads a photo or a result, and nothing may cache them', async () => {
    const customer = await shop.as('customer');
    const { inputPhotoKey, resultKey } = await tryOn(customer);
    const office = await shop.office();
    for (const path of [inputPhotoKey, resultKey, `${resultKey}?size=thumb`]) {
      expect((await customer.get(`/media/${path}`)).headers.get('cache-control')).toBe(
        'private, no-store',
      );
      for (const client of [shop.nobody, await shop.as('customer'), await shop.as('retailer')]) {
        expect(await statusOf(client, path)).toBe(404);
      }
      expect((await shop.nobody.get(`/media/${path}`, office.headers)).status).toBe(404);
    }
  });

  test('deleting removes the result, and the photo with its last job, from the engine too', async () => {
    const customer = await shop.as('customer');
    const first = await tryOn(customer);
    const second = await tryOn(customer, reusePhoto(customer, other, first));

    expect((await customer.delete(`/tryon/${first.id}`)).status).toBe(204);
    await shop.advanceClock(0);
    expect((await customer.get(`/tryon/${first.id}`)).status).toBe(404);
    expect((await storedFiles(shop)).join()).not.toContain(first.resultKey);
    expect(await statusOf(customer, first.inputPhotoKey)).toBe(200);
    expect(engine.forgotten).not.toContain(first.inputPhotoKey);

    await ok(customer.delete(`/tryon/${second.id}`));
    expect((await storedFiles(shop)).join()).not.toContain(first.inputPhotoKey);
    await shop.advanceClock(0);
    expect(engine.forgotten).toContain(first.inputPhotoKey);
    expect(await allowance(customer)).toMatchObject({ triesLeft: 18, lastPhotoKey: null });
  });

  test('a photo is never lost to a job that reuses it while its last job is being deleted', async () => {
    for (let round = 0; round < 6; round++) {
      const customer = await shop.as('customer');
      const first = await tryOn(customer);
      const [reuse] = await Promise.all([
        reusePhoto(customer, other, first),
        customer.delete(`/tryon/${first.id}`),
      ]);
      const outcome =
        reuse.status === 201 ? (await untilEnded(customer, reuse.body)).status : reuse.status;
      expect([
        ['done', 200],
        [404, 404],
      ]).toContainEqual([outcome, await statusOf(customer, first.inputPhotoKey)]);
    }
  });

  test('cancelling skips a waiting job, stops a running one, and leaves no file', async () => {
    const held = gate();
    engine.onRender = held.render;
    const before = await storedFiles(shop);
    const customer = await shop.as('customer');
    const jobs = [await ok(sendPhoto(customer, product)), await ok(sendPhoto(customer, product))];
    await expect.poll(() => held.calls, EVENTUALLY).toHaveLength(1);
    for (const { id } of jobs) await ok(customer.delete(`/tryon/${id}`));
    await shop.idle();
    expect(held.calls.map(({ signal }) => signal.aborted)).toEqual([true]);
    expect(await storedFiles(shop)).toEqual(before);
    expect((await allowance(customer)).triesLeft).toBe(20);
  });

  test.each(['before', 'with', 'after'])(
    'cancelling by key %s the sending leaves no job, no file and no try used',
    async (when) => {
      const held = gate();
      engine.onRender = held.render;
      const before = await storedFiles(shop);
      const customer = await shop.as('customer');
      const key = { 'idempotency-key': randomUUID() };
      const cancel = () => ok(customer.delete('/tryon/sending', undefined, key));
      if (when === 'before') await cancel();
      await Promise.all([
        sendPhoto(customer, product, undefined, key),
        when === 'with' && cancel(),
      ]);
      if (when === 'after') await cancel();
      held.release();
      await shop.idle();
      await shop.advanceClock(0);

      const { status, body } = await sendPhoto(customer, product, undefined, key);
      expect([status, body.fields]).toEqual([404, undefined]);
      expect(await listed(customer)).toEqual([]);
      expect(await storedFiles(shop)).toEqual(before);
      expect((await allowance(customer)).triesLeft).toBe(20);
    },
  );

  test('a key cancels nobody else’s job', async () => {
    const [customer, stranger] = [await shop.as('customer'), await shop.as('customer')];
    const key = { 'idempotency-key': randomUUID() };
    await tryOn(customer, sendPhoto(customer, product, undefined, key));
    await ok(stranger.delete('/tryon/sending', undefined, key));
    expect(await listed(customer)).toHaveLength(1);
    expect(answer(await customer.delete('/tryon/sending'))).toBe('400 invalid_request');
  });

  test('the last photo is the newest one that showed a person from the front', async () => {
    const customer = await shop.as('customer');
    const good = await tryOn(customer);
    engine.onRender = () => Promise.reject(new TryOnFailure('no_person', 'Nobody'));
    await tryOn(customer, sendPhoto(customer, product, await plainPicture('#eee')));
    engine.onRender = () =>
      Promise.reject(new TryOnFailure('body_not_visible', 'A back', 'back_view'));
    await tryOn(customer);
    expect((await allowance(customer)).lastPhotoKey).toBe(good.inputPhotoKey);
  });

  test('a deletion request removes every try-on at once', async () => {
    const customer = await shop.signUp('customer');
    const { id, inputPhotoKey, resultKey } = await tryOn(customer);
    await ok(customer.post('/auth/delete-request', { password: PASSWORD }));
    expect(await findTraces(shop, [inputPhotoKey, resultKey])).toEqual([]);
    expect((await findTraces(shop, [id])).filter((trace) => !trace.includes('pgboss'))).toEqual([]);
    await shop.advanceClock(0);
    expect(engine.forgotten).toContain(inputPhotoKey);
  });

  test('a photo and all its results go 30 days after the upload, however lately it was used', async () => {
    const account = await shop.signUp('customer');
    const first = await tryOn(account);
    await shop.advanceClock(29 * DAY);
    const customer = shop.withSession(
      await ok(shop.nobody.post('/auth/login', { email: account.user.email, password: PASSWORD })),
    );
    const late = await tryOn(customer, reusePhoto(customer, other, first));
    expect(late.expiresAt).toBe(first.expiresAt);

    await shop.advanceClock(DAY);
    expect(await listed(customer)).toEqual([]);
    expect((await reusePhoto(customer, product, first)).status).toBe(404);
    const keys = [first.inputPhotoKey, first.resultKey, late.resultKey];
    expect(
      (await storedFiles(shop)).filter((name) => keys.some((key) => name.includes(key))),
    ).toEqual([]);
    expect(engine.forgotten).toContain(first.inputPhotoKey);
    await shop.advanceClock(DAY + 1);
    expect(await findTraces(shop, keys)).toEqual([]);
  });
});
