import { describe, expect, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { onPostgres } from '../../../__tests__/support/database.ts';
import {
  checkOut,
  paidOrder,
  pay,
  putInCart,
  reread,
  shopper,
  stockOf,
  unpaidOrder,
} from '../../../__tests__/support/orders.ts';
import { chargeSilently, trackerOf } from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const ROUNDS = 8;
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, i) => make(i)));
const statuses = (answers) => answers.map(({ status }) => status).sort();
const ordersOf = async (client) => (await ok(client.get('/orders'))).items;
const withStock = (stock) => ({ variants: [{ size: 'M', stock }] });

describe.runIf(onPostgres)('on PostgreSQL', () => {
  const shop = useShop();
  const deliver = (event) => shop.sandbox.safePay.deliver(event);

  async function buyerOf(...products) {
    const customer = await shopper(shop);
    for (const product of products) await putInCart(customer, product);
    return customer;
  }

  /** Either the order stands and keeps its money and units, or both have gone back. */
  async function expectSettled({ customer, product, order }) {
    await shop.idle();
    const stands = !['cancelled', 'rejected'].includes((await reread(customer, order)).status);
    expect(trackerOf(shop, order).refunded).toBe(stands ? 0 : 3200);
    expect(await stockOf(customer, product)).toBe(stands ? 3 : 5);
  }

  test('of 50 buyers for the last unit, one gets it and the others get no order', async () => {
    const product = await publish(await shop.as('retailer'), withStock(1));
    const buyers = await times(50, () => buyerOf(product));
    const answers = await Promise.all(buyers.map((buyer) => checkOut(buyer)));

    expect(statuses(answers)).toEqual([201, ...Array(49).fill(409)]);
    for (const { body } of answers.filter(({ status }) => status === 409)) {
      expect(body.lines).toEqual([{ variantId: product.variants[0].id, available: 0 }]);
    }
    expect((await Promise.all(buyers.map(ordersOf))).flat()).toHaveLength(1);
    expect(await stockOf(buyers[0], product)).toBe(0);
  });

  test('carts with the same items in opposite orders neither deadlock nor oversell', async () => {
    const products = await times(3, async (i) =>
      publish(await shop.as('retailer'), withStock(7 + i)),
    );
    const buyers = await times(20, (i) => buyerOf(...(i % 2 ? products : products.toReversed())));
    const answers = await Promise.all(buyers.map((buyer) => checkOut(buyer)));
    expect(statuses(answers)).toEqual([...Array(7).fill(201), ...Array(13).fill(409)]);
    expect(await times(3, (i) => stockOf(buyers[0], products[i]))).toEqual([0, 1, 2]);
  });

  test.each([undefined, { 'idempotency-key': 'one' }])(
    'ten taps on Pay at once, with the headers %o, start one payment',
    async (headers) => {
      const product = await publish(await shop.as('retailer'), withStock(1));
      const customer = await buyerOf(product);
      const answers = await times(10, () => ok(checkOut(customer, headers)));
      expect(new Set(answers.map(({ paymentUrl }) => paymentUrl)).size).toBe(1);
      expect(await ordersOf(customer)).toHaveLength(1);
    },
  );

  test('ten copies of a webhook at once settle the order once', async () => {
    const { customer, retailer, product, order } = await unpaidOrder(shop);
    await putInCart(customer, product, 5);
    const event = chargeSilently(shop, order);
    expect(await times(10, () => deliver(event))).toEqual(Array(10).fill(200));
    expect((await ok(retailer.get('/notifications'))).items).toHaveLength(1);
    expect((await ok(customer.get('/cart'))).lines).toMatchObject([{ qty: 3 }]);
    expect(await reread(customer, order)).toMatchObject({ status: 'paid', refund: null });
  });

  test('a slow buyer whose unit has been sold again is refunded once', async () => {
    const product = await publish(await shop.as('retailer'), withStock(2));
    const slow = await unpaidOrder(shop, { product });
    await shop.advanceClock(15 * 60);
    const quick = await paidOrder(shop, { product });
    const event = chargeSilently(shop, slow.order);
    const [answers] = await Promise.all([times(10, () => deliver(event)), shop.advanceClock(3600)]);
    await shop.idle();
    expect(answers).toEqual(Array(10).fill(200));
    expect([slow, quick].map(({ order }) => trackerOf(shop, order).refunded)).toEqual([3200, 0]);
    expect(await stockOf(slow.customer, product)).toBe(0);
  });

  test('a webhook that races the expiry ends paid or refunded', async () => {
    const made = await times(ROUNDS, () => unpaidOrder(shop));
    await Promise.all([shop.advanceClock(15 * 60), ...made.map(({ order }) => pay(shop, order))]);
    for (const each of made) await expectSettled(each);
  });

  test("a webhook that races the customer's cancel ends refunded", async () => {
    await times(ROUNDS, async () => {
      const made = await unpaidOrder(shop);
      const { customer, order } = made;
      await Promise.all([ok(customer.post(`/orders/${order.id}/cancel`)), pay(shop, order)]);
      expect((await reread(customer, order)).status).toBe('cancelled');
      await expectSettled(made);
    });
  });

  test('a webhook that races a second tap on Pay leaves one paid order', async () => {
    await times(ROUNDS, async () => {
      const { customer, order } = await unpaidOrder(shop);
      const again = { addressId: customer.addressId, expectedTotalMinor: 3200 };
      await Promise.all([pay(shop, order), times(3, () => customer.post('/checkout', again))]);
      expect(await ordersOf(customer)).toMatchObject([{ id: order.id, status: 'paid' }]);
    });
  });

  test('a webhook that races a changed checkout loses neither money nor units', async () => {
    await times(ROUNDS, async () => {
      const { customer, product, order } = await unpaidOrder(shop);
      await putInCart(customer, product, 3);
      await Promise.all([checkOut(customer), pay(shop, order)]);
      await shop.idle();
      const all = await ordersOf(customer);
      const held = all
        .filter(({ status }) => status !== 'cancelled')
        .map(({ lines }) => lines[0].qty);
      expect(await stockOf(customer, product)).toBe(held.reduce((left, qty) => left - qty, 5));
      expect(trackerOf(shop, order).refunded).toBe(all.at(-1).status === 'paid' ? 0 : 3200);
    });
  });

  test('of cancel, reject and the back office at once, one refunds and restocks', async () => {
    const office = await shop.office();
    await times(ROUNDS, async () => {
      const made = await paidOrder(shop);
      const { customer, retailer, order } = made;
      const answers = await times(2, () =>
        Promise.all([
          customer.post(`/orders/${order.id}/cancel`),
          retailer.post(`/orders/${order.id}/reject`, { reason: 'Torn' }),
          office.act('orders', 'cancel', order.id, { reason: 'Asked for' }),
        ]),
      );
      expect(statuses(answers.flat()).slice(1)).toEqual(Array(5).fill(409));
      await expectSettled(made);
    });
  });

  test('of cancel and accept at once, one wins', async () => {
    await times(ROUNDS, async () => {
      const made = await paidOrder(shop);
      const path = `/orders/${made.order.id}`;
      const answers = [made.customer.post(`${path}/cancel`), made.retailer.post(`${path}/accept`)];
      expect(statuses(await Promise.all(answers))).toEqual([200, 409]);
      await expectSettled(made);
    });
  });

  test('a restock in the editor and sales at once all count', async () => {
    const retailer = await shop.as('retailer');
    const product = await publish(retailer, withStock(10));
    const buyers = await times(10, () => buyerOf(product));
    const variants = [{ ...product.variants[0], stock: 15, stockSeen: 10 }];
    await Promise.all([
      ...buyers.map((buyer) => ok(checkOut(buyer))),
      ok(retailer.patch(`/products/${product.id}`, { variants })),
    ]);
    expect(await stockOf(retailer, product)).toBe(5);
  });

  test("checkouts that race their retailer's deletion leave no live order or kept money", async () => {
    const retailer = await shop.signUp('retailer');
    await (await shop.office()).act('approvals', 'approve', retailer.user.id);
    const closing = await publish(retailer, withStock(999));
    const other = await publish(await shop.as('retailer'), withStock(999));
    const buyers = await times(ROUNDS, () => shopper(shop));
    let deletion;

    async function buyUntilRefused(buyer) {
      for (;;) {
        for (const { variants } of [other, closing]) {
          await buyer.put(`/cart/lines/${variants[0].id}`, { qty: 1 });
        }
        const checkout = await buyer.post('/checkout', {
          addressId: buyer.addressId,
          expectedTotalMinor: 3400,
        });
        if (checkout.status !== 201) return expect(checkout.status).toBe(409);
        await pay(shop, checkout.body);
        deletion ??= ok(retailer.post('/auth/delete-request', { password: PASSWORD }));
      }
    }
    await Promise.all(buyers.map(buyUntilRefused));
    await deletion;
    await shop.idle();

    const all = (await Promise.all(buyers.map(ordersOf))).flat();
    for (const order of all.filter(({ retailerId }) => retailerId === retailer.user.id)) {
      expect(order).toMatchObject({ status: 'cancelled', refund: { status: 'refunded' } });
    }
    const standing = all.filter(({ status }) => status === 'paid');
    expect(await stockOf(buyers[0], other)).toBe(999 - standing.length);
  });
});
