import { publish, SHOP } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import {
  jobAfter,
  kmNorthOf,
  wrongCodeFor,
} from '../apps/server/src/__tests__/support/deliveries.ts';
import { paidOrder, reread } from '../apps/server/src/__tests__/support/orders.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
  expectAccessible,
  field,
  heading,
  locatedAt,
  tab,
  text,
} from './support/screen.ts';

const availableSwitch = (page) => page.getByRole('switch', { name: 'Available' });

/** A card of a list, and not the toast that may be saying the same. */
const row = (page, name) =>
  page.getByRole('button', { name }).and(page.locator(':not([role=alert] *)'));

async function openOnlyOrder(page) {
  await tab(page, 'Orders').click();
  await row(page, /Order #/).click();
  await expect(heading(page, 'Progress')).toBeVisible();
}

async function openInbox(page) {
  await row(page, /^Inbox/).click();
}

async function readCode(customer) {
  const boxes = customer.getByRole('img', { name: /^Delivery code/ });
  await expect(boxes).toHaveText(/^\d{4}$/);
  return boxes.textContent();
}

async function enterCode(partner, code) {
  await field(partner, 'Delivery code').fill(code);
  await button(partner, 'Confirm delivery').click();
}

test('check 9: Delivery flow', async ({ shop, phone }) => {
  const paid = await paidOrder(shop);
  await ok(paid.retailer.put('/shop', SHOP));
  const customer = await phone(paid.customer);
  const retailer = await phone(paid.retailer);
  const partner = await phone(await shop.as('partner'), locatedAt(kmNorthOf(SHOP, 2)));

  await expect(text(partner, 'You are off duty')).toBeVisible();
  await availableSwitch(partner).click();
  await expect(text(partner, 'No offers yet')).toBeVisible();

  await tab(retailer, 'Orders').click();
  await button(retailer, 'Accept').click();
  await button(retailer, 'Ready for pickup').click();

  await expect(text(partner, 'Pickup · 2.0 km from you')).toBeVisible();
  await expect(text(partner, 'PKR 2')).toBeVisible();
  await expect(partner.getByText('2 Canal Road')).toHaveCount(0);
  await expectAccessible(partner);
  await partner.context().setGeolocation(locatedAt(SHOP).geolocation);
  await button(partner, 'Accept').click();
  await expect(text(partner, '2 Canal Road, Lahore')).toBeVisible();

  await openOnlyOrder(customer);
  const code = await readCode(customer);
  await expect(customer.getByRole('img', { name: 'Map of your delivery' })).toHaveCount(0);

  await button(partner, 'Picked up').click();
  await expect(text(customer, 'Your parcel is 3.5 km away')).toBeVisible();
  await expect(customer.getByText(/^Last seen: .*\d\d:\d\d$/)).toBeVisible();
  await expectAccessible(customer);

  await button(partner, 'Delivered').click();
  await expectAccessible(partner);
  await enterCode(partner, code);
  await expect(customer.getByRole('alert').getByText('Order delivered')).toBeVisible();
  await expect(text(customer, 'Delivered').first()).toBeVisible();
  await expect(heading(customer, 'Delivery code')).toHaveCount(0);
  await expect(text(retailer, 'Delivered')).toBeVisible();
  expect((await reread(paid.customer, paid.order)).status).toBe('delivered');

  await tab(partner, 'History').click();
  await expect(text(partner, 'Test shop to Lahore')).toBeVisible();
  await expectAccessible(partner);

  await button(customer, 'Back').click();
  await openInbox(customer);
  await expectAccessible(customer);
  await row(customer, /^Order delivered/).click();
  await expect(heading(customer, 'Progress')).toBeVisible();
});

test('check 10: Wrong code lockout', async ({ shop, phone }) => {
  const job = await jobAfter(shop, ['accept', 'pickup']);
  const customer = await phone(job.customer);
  const retailer = await phone(job.retailer);
  const partner = await phone(job.partner, locatedAt(job.town));
  await openOnlyOrder(customer);
  const code = await readCode(customer);
  await openOnlyOrder(retailer);
  await expect(heading(retailer, 'Delivery code')).toHaveCount(0);

  await button(partner, 'Delivered').click();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterCode(partner, wrongCodeFor(code));
    await expect(text(partner, `Wrong code. ${left} left.`)).toBeVisible();
  }
  await enterCode(partner, wrongCodeFor(code));
  await expect(partner.getByRole('timer')).toHaveText(/^Try again in (10:00|9:\d\d)$/);
  await expect(field(partner, 'Delivery code')).not.toBeEditable();
  await expect(button(partner, 'Confirm delivery')).toBeDisabled();
  await expectAccessible(partner);

  await shop.advanceClock(7 * 60);
  await partner.reload();
  await expect(partner.getByRole('timer')).toHaveText(/^Try again in [0-2]:\d\d$/);
  await expect(button(partner, 'Delivered')).toBeDisabled();

  await shop.advanceClock(3 * 60);
  await button(partner, 'Delivered').click();
  await enterCode(partner, code);
  await expect(text(customer, 'Delivered').first()).toBeVisible();
  await expect(text(retailer, 'Delivered').first()).toBeVisible();
});

test('without location access, Accept is blocked with an explanation', async ({ shop, phone }) => {
  const job = await jobAfter(shop, []);
  const partner = await phone(job.partner, { ...locatedAt(job.town), permissions: [] });
  await expect(partner.getByText(/^Location access is off/)).toBeVisible();
  await expect(button(partner, 'Accept')).toBeDisabled();

  await partner.context().grantPermissions(['geolocation']);
  await button(partner, 'Try again').click();
  await button(partner, 'Accept').click();

  await button(partner, "Can't deliver").click();
  await field(partner, 'Reason').fill('Flat tyre');
  await button(partner, 'End job').click();
  await expect(text(partner, 'No offers yet')).toBeVisible();
  await tab(partner, 'History').click();
  await expect(text(partner, 'Flat tyre')).toBeVisible();
  expect(await (await shop.office()).read('deliveries')).toContain('Flat tyre');
});

test('a new arrival is announced, and opens its product', async ({ shop, phone }) => {
  const customer = await phone(await shop.as('customer'));
  await openInbox(customer);
  await expect(text(customer, 'No notifications yet')).toBeVisible();

  await publish(await shop.as('retailer'), { name: 'Linen kurta' });
  await row(customer, /Linen kurta.*Unread/).click();
  await expect(heading(customer, 'Linen kurta')).toBeVisible();
  await button(customer, 'Back').click();
  await expect(customer.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});
