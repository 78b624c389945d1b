import { randomUUID } from 'node:crypto';
import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import { expect, test } from 'vitest';
import { publish } from './support/catalog.ts';
import { ok } from './support/client.ts';
import { onPostgres } from './support/database.ts';
import { liveSite } from './support/live.ts';
import { putInCart, shopper, stockOf } from './support/orders.ts';
import { sendPhoto, untilChecked, untilEnded } from './support/tryon.ts';

const BUYERS = 12;
const ROUNDS = 4;
const STOCK = 40;
const TRY_ONS = 4;
const TOTAL_MINOR = 1700;
const PATIENTLY = { timeout: 80_000, interval: 20 };

test.runIf(onPostgres)(
  'with an API process and a worker killed under load, nothing is lost or doubled',
  { timeout: 400_000 },
  async () => {
    const site = await liveSite();
    const doomedApi = await site.serve('--no-worker');
    const api = await site.serve('--no-worker');
    const workers = [await site.worker(), await site.worker()];

    const retailer = await api.signUpRetailer();
    const garment = await drawGarment({
      kind: 'top',
      sleeve: 'short',
      length: 'hip',
      colour: '#c33',
    });
    const product = await publish(retailer, { garment, variants: [{ size: 'M', stock: STOCK }] });
    await untilChecked(retailer, product.tryOn);
    const { image: photo } = await drawFigure();
    const customers = [];
    for (let n = 0; n < BUYERS; n++)
      customers.push(await shopper(api, await api.signUp('customer')));

    /** As a phone behind a balancer: a call whose connection dies is sent again, to the other. */
    let cutOff = 0;
    const viaEither = (n, session, call) =>
      call([doomedApi, api][n % 2].withSession(session)).catch((error) => {
        if (!(error instanceof TypeError)) throw error;
        cutOff++;
        return call(api.withSession(session));
      });

    const jobs = await Promise.all(
      customers.slice(0, TRY_ONS).map((customer, n) => {
        const key = { 'idempotency-key': randomUUID() };
        return viaEither(n, customer, (client) => ok(sendPhoto(client, product, photo, key)));
      }),
    );
    const statuses = () =>
      Promise.all(
        jobs.map(async ({ id }, n) => (await ok(customers[n].get(`/tryon/${id}`))).status),
      );
    // Each worker holds one job, so the killed one dies with a job in hand.
    await expect
      .poll(async () => (await statuses()).filter((s) => s === 'processing').length, PATIENTLY)
      .toBe(2);
    await workers[0].stop('SIGKILL');

    const charged = new Set();
    async function buy(customer, n) {
      await viaEither(n, customer, (client) => putInCart(client, product));
      const body = { addressId: customer.addressId, expectedTotalMinor: TOTAL_MINOR };
      const key = { 'idempotency-key': randomUUID() };
      const answer = await viaEither(n, customer, (client) => client.post('/checkout', body, key));
      if (answer.status === 409) return;
      const event = site.safePay.attempt((await ok(answer)).paymentRef, 'approve');
      charged.add(answer.body.paymentRef);
      if (charged.size === BUYERS / 2) void doomedApi.stop('SIGKILL');
      const deliveries = [site.safePay.deliver(event), site.safePay.deliver(event)];
      expect(await Promise.all(deliveries)).toEqual([200, 200]);
    }
    await Promise.all(
      customers.map(async (customer, n) => {
        for (let round = 0; round < ROUNDS; round++) await buy(customer, n);
      }),
    );
    expect(cutOff).toBeGreaterThan(0);

    const listed = (path) => Promise.all(customers.map(async (c) => (await ok(c.get(path))).items));
    const orders = (await listed('/orders')).flat();
    expect(orders.map(({ status }) => status)).toEqual(Array(STOCK).fill('paid'));
    expect(new Set(orders.map(({ paymentRef }) => paymentRef))).toEqual(charged);
    expect(await stockOf(retailer, product)).toBe(0);

    for (const [n, job] of jobs.entries()) {
      const ended = await untilEnded(customers[n], job);
      expect(ended.status).toBe('done');
      expect((await customers[n].get(`/media/${ended.resultKey}`)).status).toBe(200);
    }
    expect((await listed('/tryon')).flat()).toHaveLength(TRY_ONS);
  },
);
