import { ORDER } from '@ar-clothing/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { checkOut, putInCart, shopper, stockOf } from '../../../__tests__/support/orders.ts';
import { chargeSilently, loseRefundAnswer, trackerOf } from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
const STOCK = 6;
const SHELVES = [
  { retailer: 0, priceMinor: 1500 },
  { retailer: 0, priceMinor: 1 },
  { retailer: 1, priceMinor: 99_999 },
];

const sum = (items, of) => items.reduce((total, item) => total + of(item), 0);
const isLive = ({ status }) => !['cancelled', 'rejected'].includes(status);
/** Counts from the newest, which is the likeliest to be still open. */
const pick = (items, index) => items.at(-1 - (index % items.length));

async function openMarket() {
  const retailers = [await shop.as('retailer'), await shop.as('retailer')];
  const products = [];
  for (const { retailer, priceMinor } of SHELVES) {
    const variants = [{ size: 'M', stock: STOCK }];
    products.push(await publish(retailers[retailer], { priceMinor, variants }));
  }
  const customers = [await shopper(shop), await shopper(shop), await shopper(shop)];
  return { retailers, products, customers, orders: [], events: [] };
}

const expectAnswered = ({ status }) => expect([200, 201, 404, 409]).toContain(status);
const deliver = async (event) => expect(await shop.sandbox.safePay.deliver(event)).toBe(200);

const onOrder = (act) => (market, step) =>
  market.orders.length > 0 && act(pick(market.orders, step.index), market, step);

const byRetailer = (action) =>
  onOrder(async (order, { retailers }) => {
    const retailer = retailers.find(({ user }) => user.id === order.retailerId);
    expectAnswered(await retailer.post(`/orders/${order.id}/${action}`, { reason: 'Torn' }));
  });

const STEPS = {
  async checkout({ customers, products, orders }, { index, quantities }) {
    const customer = pick(customers, index);
    for (const [i, qty] of quantities.entries()) await putInCart(customer, products[i], qty);
    const answer = await checkOut(customer);
    expectAnswered(answer);
    orders.push(...(answer.body.orders ?? []));
  },
  pay: onOrder((order, { events }) => {
    events.push(chargeSilently(shop, order));
    return deliver(events.at(-1));
  }),
  payWithoutWebhook: onOrder((order, { events }) => events.push(chargeSilently(shop, order))),
  repeatWebhook: ({ events }, { index }) => events.length > 0 && deliver(pick(events, index)),
  refuse: onOrder(({ paymentRef }) => shop.sandbox.safePay.pay(paymentRef, 'refuse')),
  cancel: onOrder(async (order, { customers }) => {
    const customer = customers.find(({ user }) => user.id === order.customerId);
    expectAnswered(await customer.post(`/orders/${order.id}/cancel`));
  }),
  accept: byRetailer('accept'),
  reject: byRetailer('reject'),
  loseAnswer: () => loseRefundAnswer(shop),
  wait: (_market, { index }) => shop.advanceClock((index + 1) * 8 * 60),
};

const step = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS), 'checkout', 'checkout', 'pay', 'pay'),
  index: fc.nat(2),
  quantities: fc.array(fc.nat(3), { minLength: SHELVES.length, maxLength: SHELVES.length }),
});
/** The steps of one inner list run at the same time. */
const story = fc.array(fc.array(step, { minLength: 1, maxLength: 3 }), {
  minLength: 8,
  maxLength: 14,
});

async function ordersOf(customer, cursor = '') {
  const { items, nextCursor } = await ok(customer.get(`/orders?cursor=${cursor}`));
  return nextCursor ? [...items, ...(await ordersOf(customer, nextCursor))] : items;
}

async function expectUnitsConserved({ products, customers }, orders) {
  const lines = orders.filter(isLive).flatMap((order) => order.lines);
  for (const product of products) {
    const sold = sum(lines, ({ variantId, qty }) =>
      variantId === product.variants[0].id ? qty : 0,
    );
    expect(sold + (await stockOf(customers[0], product))).toBe(STOCK);
  }
}

/** `unheard` holds the payments that SafePay has charged without the shop knowing yet. */
function expectMoneyAccounted(orders, unheard = new Set()) {
  for (const paymentRef of new Set(orders.map((order) => order.paymentRef))) {
    const own = orders.filter((order) => order.paymentRef === paymentRef);
    const { charged, amount, refunded } = trackerOf(shop, { paymentRef });
    const kept = sum(own, (order) => (isLive(order) && !order.openPayment ? order.totalMinor : 0));
    const madeOrOwed = sum(own, ({ refund }) => refund?.amountMinor ?? 0);
    if (kept + madeOrOwed > 0 || !unheard.has(paymentRef)) {
      expect(kept + madeOrOwed).toBe(charged ? amount : 0);
    }
    // The stand-in acts on every refund that reaches it, also when its answer is lost.
    expect(refunded).toBe(madeOrOwed);
  }
}

test('whatever happens in whatever order, units are conserved and money is accounted for', async () => {
  const seen = new Set();
  async function audit(market, unheard) {
    // Settles all that is due, so that no sweep changes the books while they are being read.
    await shop.advanceClock(0);
    const orders = (await Promise.all(market.customers.map((each) => ordersOf(each)))).flat();
    await expectUnitsConserved(market, orders);
    expectMoneyAccounted(orders, unheard);
    for (const { status, refund } of orders) seen.add(status).add(refund?.status);
  }

  await fc.assert(
    fc.asyncProperty(story, async (moments) => {
      const market = await openMarket();
      const unheard = new Set();
      for (const steps of moments) {
        await Promise.all(steps.map((each) => STEPS[each.kind](market, each)));
        if (steps.some(({ kind }) => kind === 'payWithoutWebhook')) {
          for (const { data } of market.events) unheard.add(data.tracker);
        }
        await audit(market, unheard);
      }
      await shop.advanceClock(ORDER.paymentWindowMs / 1000 + 3600);
      await audit(market);
    }),
    { seed: 20_270_106, numRuns: 12, endOnFailure: true },
  );
  expect([...seen]).toEqual(
    expect.arrayContaining(['paid', 'accepted', 'rejected', 'cancelled', 'refunded', 'in_review']),
  );
}, 300_000);
