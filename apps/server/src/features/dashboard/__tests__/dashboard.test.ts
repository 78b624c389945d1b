import { tz } from '@date-fns/tz';
import { addDays, addMinutes, format, startOfDay } from 'date-fns';
import { expect, test } from 'vitest';
import { publish } from '../../../__tests__/support/catalog.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { paidOrder, pay, unpaidOrder } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

// Half an hour off UTC's hours, with daylight saving.
const timeZone = 'Australia/Adelaide';
const shop = useShop({ terms: { timeZone } });

const now = () => shop.sandbox.platform.clock.now();
const midnightIn = (days) => startOfDay(addDays(now(), days, { in: tz(timeZone) }));
const advanceTo = (time) => shop.advanceClock((time - now()) / 1000);
const dashboardOf = (retailer) => ok(retailer.get('/dashboard'));

test('revenue is the items of standing orders, without fees or other shops', async () => {
  await advanceTo(midnightIn(1));
  const retailer = await shop.as('retailer');
  await paidOrder(shop, { retailer });
  await paidOrder(shop, { retailer, qty: 1 });
  await paidOrder(shop);
  await unpaidOrder(shop, { retailer });
  const cancelled = await paidOrder(shop, { retailer });
  await ok(cancelled.customer.post(`/orders/${cancelled.order.id}/cancel`));
  const rejected = await paidOrder(shop, { retailer });
  await ok(retailer.post(`/orders/${rejected.order.id}/reject`, { reason: 'Torn' }));

  const sales = { revenueMinor: 4500, orderCount: 2 };
  expect(await dashboardOf(retailer)).toMatchObject({ today: sales, last30Days: sales });
});

test("a sale counts on the shop's day of payment, for 30 days", async () => {
  const midnight = midnightIn(2);
  await advanceTo(addMinutes(midnight, -7));
  const { retailer } = await paidOrder(shop, { qty: 1 });
  const { order } = await unpaidOrder(shop, { retailer });
  await advanceTo(midnight);
  await pay(shop, order);

  const { today, daily } = await dashboardOf(retailer);
  expect(today).toEqual({ revenueMinor: 3000, orderCount: 1 });
  expect(daily.map(({ revenueMinor }) => revenueMinor)).toEqual([...Array(28).fill(0), 1500, 3000]);
  expect(daily[29].date).toBe(format(midnight, 'yyyy-MM-dd'));

  await advanceTo(midnightIn(29));
  expect(await dashboardOf(retailer)).toMatchObject({
    today: { revenueMinor: 0, orderCount: 0 },
    last30Days: { revenueMinor: 3000, orderCount: 1 },
  });
});

test('low stock lists the sizes on sale with fewer than 3, emptiest first', async () => {
  const retailer = await shop.as('retailer');
  const sizes = (stocks) => Object.entries(stocks).map(([size, stock]) => ({ size, stock }));
  const { id } = await publish(retailer, { variants: sizes({ S: 3, M: 2, L: 0, XL: 1 }) });
  await ok(retailer.patch(`/products/${id}`, { variants: sizes({ S: 3, M: 2, L: 0 }) }));
  await publish(retailer, { status: 'draft', variants: sizes({ M: 1 }) });
  await publish(await shop.as('retailer'), { variants: sizes({ M: 1 }) });
  expect(await dashboardOf(retailer)).toMatchObject({
    lowStock: sizes({ L: 0, M: 2 }),
    lowStockCount: 2,
  });
});
