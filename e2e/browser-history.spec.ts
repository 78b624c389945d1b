import { publish } from '../apps/server/src/__tests__/support/catalog.ts';
import { putInCart, shopper, withPhone } from '../apps/server/src/__tests__/support/orders.ts';
import { expect, test } from './support/fixtures.ts';
import { answerAsBank, button, field, heading, tab } from './support/screen.ts';

test("the browser's Back and Forward move between screens", async ({ shop, phone }) => {
  await publish(await shop.as('retailer'));
  const page = await phone(await shop.as('customer'));
  await page.getByRole('button', { name: /^Plain tee/ }).click();
  await expect(button(page, 'Add to cart')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Shop')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Plain tee')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Shop')).toBeVisible();
});

test("the browser's Back asks before it drops typed text", async ({ shop, phone }) => {
  const page = await phone(await shop.as('customer'));
  await tab(page, 'Profile').click();
  await button(page, 'Name and phone').click();
  await field(page, 'Name').fill('Renamed customer');
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Name')).toHaveValue('Renamed customer');
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.evaluate(() => history.back());
  await button(page, 'Discard').click();
  await expect(heading(page, 'Profile')).toBeVisible();
});

test("the browser's Back still works after a payment in a frame", async ({ shop, phone }) => {
  const customer = await withPhone(await shopper(shop));
  await putInCart(customer, await publish(await shop.as('retailer')), 1);
  const page = await phone(customer);
  await tab(page, 'Cart').click();
  await button(page, 'Checkout').click();
  await button(page, 'Pay').click();
  await answerAsBank(page, 'Approve');
  await button(page, 'Keep shopping').click();
  await page.getByRole('button', { name: /^Plain tee/ }).click();
  await expect(page).toHaveURL(/ProductDetail/);

  await page.goBack();
  await expect(heading(page, 'Shop')).toBeVisible();
});
