import { publish } from '../apps/server/src/__tests__/support/catalog.ts';
import { paidOrder } from '../apps/server/src/__tests__/support/orders.ts';
import { setTryOnMode } from '../apps/server/src/__tests__/support/tryon.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, field, heading, tab, text } from './support/screen.ts';
import { signInWithPassword } from './support/sign-in.ts';

const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const chip = (page, name) => page.getByRole('radio', { name });

test('the back office adds a category and takes a listing down, and its retailer is told', async ({
  shop,
  page: office,
  phone,
}) => {
  const owner = await shop.as('retailer');
  await publish(owner, { name: 'Replica polo' });

  await office.goto('/admin');
  await signInWithPassword(office, shop.admin.email, shop.admin.password);
  await office.getByRole('link', { name: 'Categories' }).click();
  await field(office, 'Name').fill('Saris');
  await button(office, 'Add category').click();
  await expect(office.getByRole('status')).toContainText('Added the category Saris');
  await expectAccessible(office);
  await office.getByRole('link', { name: 'Listings' }).click();
  await expect(office.getByAltText('Replica polo')).toHaveJSProperty('naturalWidth', 60);
  await field(office, 'Reason, for the retailer').fill('Counterfeit');
  await button(office, 'Take down').click();
  await expect(office.getByRole('status')).toContainText('Took down “Replica polo”');
  await expectAccessible(office);

  const retailer = await phone(owner);
  await button(retailer, 'Inbox, 1 unread').click();
  await card(retailer, 'A listing was taken down').click();
  await expect(field(retailer, 'Name')).toHaveValue('Replica polo');
  // No longer public, and still shown to its owner.
  await expect(retailer.locator('img:visible').first()).toHaveJSProperty('naturalWidth', 60);

  await button(office, 'Put back').click();
  await expect(office.getByRole('status')).toContainText('Put back on sale');
  const customer = await phone(await shop.as('customer'));
  await expect(card(customer, 'Replica polo')).toBeVisible();
  await expect(chip(customer, 'Saris')).toBeAttached();

  const partner = await phone(await shop.as('partner'));
  await button(partner, 'Inbox').click();
  await expect(heading(partner, 'No notifications yet')).toBeVisible();
});

test('after a restart without the server, the chips, search and a listed order all work', async ({
  shop,
  phone,
}) => {
  await setTryOnMode(shop, 'fixed');
  const { customer, retailer, order } = await paidOrder(shop);
  await publish(retailer, { name: 'Lahore sweatshirt', garment: {} });
  const page = await phone(customer);

  const sweatshirt = await card(page, 'Lahore sweatshirt').boundingBox();
  const badge = await text(page, 'Try-on').boundingBox();
  expect(badge.y).toBeGreaterThan(sweatshirt.y + sweatshirt.height / 2);

  await tab(page, 'Orders').click();
  await page.waitForFunction(
    (id) => JSON.stringify(localStorage).includes(`\\"id\\":\\"${id}`),
    order.id,
  );
  await page.route('**/*', (route) =>
    ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.goto('/');
  await expect(text(page, 'Offline')).toBeVisible();
  await expect(chip(page, 'Kurtas')).toBeVisible();
  await field(page, 'Search products').fill('t-shirts');
  await expect(card(page, 'Lahore sweatshirt')).toBeHidden();
  await expect(card(page, 'Plain tee')).toContainText('PKR');
  await field(page, 'Search products').fill('silk');
  await expect(text(page, 'No matches')).toBeVisible();
  await tab(page, 'Orders').click();
  await page.getByRole('button', { name: /Order #/ }).click();
  await expect(heading(page, 'Progress')).toBeVisible();
});
