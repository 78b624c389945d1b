import { orderLabel } from '@ar-clothing/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { inboxOf, jobAfter, listedFor } from '../../../__tests__/support/deliveries.ts';
import { useShop } from '../../../__tests__/support/shop.ts';
import { findTraces } from '../../../__tests__/support/traces.ts';
import { deletionRequests } from '../../accounts/tables.ts';
import { notifications } from '../../notifications/tables.ts';

const shop = useShop();
const WEEK = 7 * 24 * 3600;

async function account(role, name) {
  const client = await shop.signUp(role, { name });
  if (role !== 'customer') await (await shop.office()).act('approvals', 'approve', client.user.id);
  return client;
}
const askForDeletion = (client) => ok(client.post('/auth/delete-request', { password: PASSWORD }));
const requestOf = async ({ user }) =>
  (await shop.db.select().from(deletionRequests).where(eq(deletionRequests.userId, user.id)))[0];
const notificationsOf = ({ user }) =>
  shop.db.$count(notifications, eq(notifications.userId, user.id));

test("a partner's job goes to the back office, and their position and token at once", async () => {
  const partner = await account('partner', 'Leaving partner');
  await ok(partner.post('/push-tokens', { token: 'partner-phone', platform: 'android' }));
  const job = await jobAfter(shop, ['accept', 'pickup'], { partner });
  await ok(partner.post(`${job.path}/location`, { lat: 31.987654, lng: 74.876543 }));
  const atOnce = ['31.987654', '74.876543', 'partner-phone'];
  expect(await findTraces(shop, atOnce)).toHaveLength(5);

  await askForDeletion(partner);
  expect(await findTraces(shop, atOnce)).toEqual([]);
  expect(await ok(job.customer.get(job.path))).toMatchObject({ status: 'failed', lastLat: null });

  await shop.advanceClock(WEEK);
  const office = await shop.office();
  expect(await office.read('deliveries')).toContain(orderLabel(job.order.id));
  expect((await requestOf(partner)).status).toBe('open');

  await office.act('orders', 'cancel', job.order.id, { reason: 'Parcel returned' });
  await shop.advanceClock(0);
  expect((await requestOf(partner)).status).toBe('done');
  expect(await findTraces(shop, ['Leaving partner'])).toEqual([]);
  expect(await notificationsOf(partner)).toBe(0);
});

test("a customer's address goes from their deliveries, and the partner's fee stays", async () => {
  const customer = await account('customer', 'Leaving customer');
  await ok(customer.post('/push-tokens', { token: 'customer-phone', platform: 'ios' }));
  const address = { line1: '9 Secret Lane', city: 'Hiddenpur', lat: 31.512345 };
  const job = await jobAfter(shop, ['accept', 'pickup'], { customer, address });
  await ok(job.partner.post(`${job.path}/location`, { ...job.town, lat: address.lat }));
  await ok(job.partner.post(`${job.path}/fail`, { reason: 'No answer at 9 Secret Lane' }));
  await ok(job.partner.put('/partner/status', { available: false }));
  await (await shop.office()).act('orders', 'cancel', job.order.id, { reason: 'Undeliverable' });

  await askForDeletion(customer);
  expect(await findTraces(shop, ['customer-phone'])).toEqual([]);
  await shop.advanceClock(WEEK);
  const details = ['Leaving customer', 'Secret Lane', 'Hiddenpur', '31.512345'];
  expect(await findTraces(shop, details)).toEqual([]);
  expect(await notificationsOf(customer)).toBe(0);
  expect((await ok(job.partner.get('/deliveries/history'))).items).toMatchObject([
    { feeMinor: 200, dropoff: { city: null }, failReason: null },
  ]);
});

test("a retailer's job is called off, and their name and pickup point go everywhere", async () => {
  const bystander = await shop.as('customer');
  const retailer = await account('retailer', 'Leaving retailer');
  const pickup = { name: 'Closing shop', line1: '4 Vanishing Street', lat: 31.556789 };
  const job = await jobAfter(shop, ['accept'], { retailer, pickup });
  await shop.idle();
  expect(await inboxOf(bystander)).toHaveLength(1);

  await askForDeletion(retailer);
  expect(await listedFor(job.partner)).toEqual([]);
  await shop.advanceClock(WEEK);
  const details = ['Leaving retailer', 'Closing shop', 'Vanishing Street', '31.556789'];
  expect(await findTraces(shop, details)).toEqual([]);
  expect(await inboxOf(bystander)).toEqual([]);
});
