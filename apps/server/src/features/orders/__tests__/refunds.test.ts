import { orderLabel } from '@ar-clothing/contract';
import { eq, sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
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
import {
  loseRefundAnswer,
  trackerOf,
  whileLookUpsFail,
  whileSafePayIsDown,
} from '../../../__tests__/support/safepay.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { refunds } from '../tables.ts';

const shop = useShop({ restarts: true });

async function cancel(customer, order) {
  await ok(customer.post(`/orders/${order.id}/cancel`));
  await shop.idle();
}
const refundStatus = async (customer, order) => (await reread(customer, order)).refund.status;

/** One payment of 1700 for each of two retailers, so that SafePay would allow a double refund. */
async function twoPaidOrders() {
  const customer = await shopper(shop);
  const retailers = [await shop.as('retailer'), await shop.as('retailer')];
  for (const retailer of retailers) await putInCart(customer, await publish(retailer));
  const checkout = await ok(checkOut(customer));
  await pay(shop, checkout);
  return { customer, retailers, orders: checkout.orders };
}

test('each order of a checkout is refunded on its own, fee included', async () => {
  const { customer, retailers, orders } = await twoPaidOrders();
  await ok(retailers[0].post(`/orders/${orders[0].id}/reject`, { reason: 'Torn' }));
  await shop.idle();
  expect(trackerOf(shop, orders[0])).toMatchObject({ amount: 3400, refunded: 1700 });
  expect(await reread(customer, orders[1])).toMatchObject({ status: 'paid', refund: null });
  await cancel(customer, orders[1]);
  expect(trackerOf(shop, orders[0]).refunded).toBe(3400);
});

test('a refund that never reached SafePay is sent when it is back', async () => {
  const { customer, order } = await paidOrder(shop);
  await whileSafePayIsDown(shop, () => cancel(customer, order));
  expect(await refundStatus(customer, order)).toBe('owed');
  await shop.advanceClock(120);
  expect(await refundStatus(customer, order)).toBe('refunded');
  expect(trackerOf(shop, order).refunded).toBe(3200);
});

test('a refund whose answer was lost is never sent again, but goes to the back office', async () => {
  const { customer, orders } = await twoPaidOrders();
  const [order] = orders;
  loseRefundAnswer(shop);
  await cancel(customer, order);
  await shop.advanceClock(3600);
  expect(await refundStatus(customer, order)).toBe('in_review');

  const office = await shop.office();
  const page = await office.read('refunds');
  expect(page).toContain(order.paymentRef);
  expect(page).toContain('It may have been made');
  expect((await office.act('refunds', 'done', order.id)).status).toBe(303);
  expect((await office.act('refunds', 'send', order.id)).status).toBe(409);
  expect(await office.read('decisions')).toContain(
    `Marked the refund of order ${orderLabel(order.id)}`,
  );
  await shop.idle();
  expect(await refundStatus(customer, order)).toBe('refunded');
  expect(trackerOf(shop, order).refunded).toBe(1700);
});

test('after a long outage a person can send the refund again, once', async () => {
  const { customer, orders } = await twoPaidOrders();
  const [order] = orders;
  await whileSafePayIsDown(shop, async () => {
    await cancel(customer, order);
    while ((await refundStatus(customer, order)) !== 'in_review') await shop.advanceClock(120);
  });
  const office = await shop.office();
  expect(await office.read('refunds')).toContain('It was not made');
  const answers = await Promise.all([1, 2].map(() => office.act('refunds', 'send', order.id)));
  expect(answers.map(({ status }) => status).sort()).toEqual([303, 409]);
  await shop.idle();
  expect(trackerOf(shop, order).refunded).toBe(1700);
});

test("SafePay's refusal is shown to the back office", async () => {
  const { customer, order } = await paidOrder(shop);
  shop.sandbox.safePay.trackers.save({ ...trackerOf(shop, order), refunded: 1 });
  await cancel(customer, order);
  const office = await shop.office();
  expect(await office.read('refunds')).toContain('has already refunded PKR\u00a00.01');
  await ok(office.act('refunds', 'send', order.id));
  await shop.idle();
  expect(await office.read('refunds')).toContain('more than is left to refund');
});

test('a refund that a crash cut short goes to the back office', async () => {
  const { customer, order } = await paidOrder(shop);
  await whileSafePayIsDown(shop, () => cancel(customer, order));
  await shop.db.update(refunds).set({ status: 'sending' }).where(eq(refunds.orderId, order.id));
  await shop.advanceClock(120);
  expect(await refundStatus(customer, order)).toBe('in_review');
  expect(trackerOf(shop, order).refunded).toBe(0);
  expect(await (await shop.office()).read('refunds')).not.toContain('server stopped');
});

test('a refund that the database failed to record is found at SafePay, and recorded', async () => {
  const { customer, orders } = await twoPaidOrders();
  const repair = () => shop.db.execute(sql`alter table refunds drop constraint if exists failing`);
  onTestFinished(async () => void (await repair()));
  await shop.db.execute(
    sql`alter table refunds add constraint failing check (status <> 'refunded') not valid`,
  );
  await cancel(customer, orders[0]);
  expect(shop.errors.splice(0)).toMatchObject([{ msg: 'job failed' }]);
  await repair();
  await shop.advanceClock(120);
  expect(await refundStatus(customer, orders[0])).toBe('refunded');
  expect(trackerOf(shop, orders[0]).refunded).toBe(1700);
});

/** As after a restore from a backup: SafePay has made refunds that the shop knows nothing of. */
const refundUnseen = (order, refunded) =>
  shop.sandbox.safePay.trackers.save({ ...trackerOf(shop, order), refunded });

test.each([1700, 3400])(
  'a refund that SafePay has made (%i of 3400) is not sent again',
  async (made) => {
    const { customer, orders } = await twoPaidOrders();
    refundUnseen(orders[0], made);
    await cancel(customer, orders[0]);
    expect(await refundStatus(customer, orders[0])).toBe('refunded');
    expect(trackerOf(shop, orders[0]).refunded).toBe(made);
  },
);

test('Send again pays nothing more if the lost answer was a yes', async () => {
  const { customer, orders } = await twoPaidOrders();
  loseRefundAnswer(shop);
  await cancel(customer, orders[0]);
  await ok((await shop.office()).act('refunds', 'send', orders[0].id));
  await shop.idle();
  expect(await refundStatus(customer, orders[0])).toBe('refunded');
  expect(trackerOf(shop, orders[0]).refunded).toBe(1700);
});

test('a refund that cannot be checked waits for a person, who can send it all the same', async () => {
  const { customer, order } = await paidOrder(shop);
  const office = await shop.office();
  await whileLookUpsFail(shop, 404, async () => {
    await cancel(customer, order);
    expect(await office.read('refunds')).toContain('Earlier refunds could not be looked up');
    expect(trackerOf(shop, order).refunded).toBe(0);
    await ok(office.act('refunds', 'send', order.id));
    await shop.idle();
  });
  expect(trackerOf(shop, order).refunded).toBe(3200);
});

test('a restart strands no payment, refund or held stock', async () => {
  const [open, left, paid] = [
    await unpaidOrder(shop),
    await unpaidOrder(shop),
    await paidOrder(shop),
  ];
  await whileSafePayIsDown(shop, () => cancel(paid.customer, paid.order));
  await shop.restart();

  const { paymentUrl } = await ok(open.customer.get(`/orders/${open.order.id}/payment`));
  await ok(shop.nobody.post(paymentUrl, new URLSearchParams({ outcome: 'approve' })));
  expect((await reread(open.customer, open.order)).status).toBe('paid');

  // A restart also sets the sandbox's clock back to the real time.
  await shop.advanceClock(24 * 3600);
  expect(trackerOf(shop, paid.order).refunded).toBe(3200);
  expect(await stockOf(left.customer, left.product)).toBe(5);
});
