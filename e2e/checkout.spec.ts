import { publish } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import {
  pay,
  putInCart,
  shopper,
  stockOf,
  withPhone,
} from '../apps/server/src/__tests__/support/orders.ts';
import { expect, test } from './support/fixtures.ts';
import {
  answerAsBank,
  button,
  expectAccessible,
  field,
  heading,
  tab,
  text,
} from './support/screen.ts';

const linesOf = async (customer) => (await ok(customer.get('/cart'))).lines;
const ordersOf = async (customer) => (await ok(customer.get('/orders'))).items;
const openProduct = (page) => page.getByRole('button', { name: /^Plain tee/ }).click();
const chooseSize = (page) => field(page, 'Size').selectOption({ index: 1 });

/** A customer with an address and `qty` units in the cart, in a shop with five tees at 1500. */
async function start({ shop, phone }, qty = 0) {
  const retailer = await shop.as('retailer');
  const product = await publish(retailer);
  const customer = await withPhone(await shopper(shop));
  await putInCart(customer, product, qty);
  return { retailer, product, customer, page: await phone(customer) };
}

async function openCheckout(page) {
  await tab(page, 'Cart').click();
  await button(page, 'Checkout').click();
}

test('check 4: Size required', async ({ shop, phone }) => {
  const { customer, page } = await start({ shop, phone });
  await openProduct(page);
  await button(page, 'Add to cart').click();
  await expect(text(page, 'Pick a size')).toBeInViewport();
  await button(page, 'Back').click();
  await tab(page, 'Cart').click();
  await expect(text(page, 'Your cart is empty')).toBeVisible();
  await expect(button(page, 'Checkout')).toBeDisabled();
  expect(await linesOf(customer)).toEqual([]);
});

test('check 5: Successful checkout', async ({ shop, phone }) => {
  const { customer, page } = await start({ shop, phone });
  await openProduct(page);
  await chooseSize(page);
  await button(page, 'Add to cart').click();
  await button(page, 'Back').click();
  await tab(page, 'Cart').click();
  await button(page, 'More of Plain tee, size M').click();
  await expect(text(page, 'PKR 32')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Checkout').click();
  await expect(page.getByRole('radio', { name: /Home/ })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Pay').click();
  await answerAsBank(page, 'Approve');
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'View order').click();
  await expect(heading(page, 'Progress')).toBeVisible();
  await expect(text(page, 'Paid').last()).toBeVisible();
  await expectAccessible(page);
  expect(await ordersOf(customer)).toMatchObject([{ status: 'paid', totalMinor: 3200 }]);
  await button(page, 'Back').click();
  await tab(page, 'Cart').click();
  await expect(text(page, 'Your cart is empty')).toBeVisible();
});

test('check 6: Failed payment', async ({ shop, phone }) => {
  const { customer, product, page } = await start({ shop, phone }, 2);
  await page.clock.install();
  await openCheckout(page);
  await button(page, 'Pay').click();
  await answerAsBank(page, 'Refuse');
  await expect(heading(page, 'Payment failed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'View order').click();
  await expect(text(page, 'Pending payment').last()).toBeVisible();
  expect(await stockOf(customer, product)).toBe(3);

  await shop.advanceClock(15 * 60);
  await page.clock.fastForward(5000);
  await expect(text(page, 'Reason: It was not paid in time')).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([{ status: 'cancelled' }]);
  expect(await stockOf(customer, product)).toBe(5);
});

test('a payment whose webhook is late is not offered again, nor left in the cart', async ({
  shop,
  phone,
}) => {
  const { customer, page } = await start({ shop, phone }, 2);
  await page.clock.install();
  await page.route('**/embedded/?*', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 303, headers: { location: 'external/complete' } })
      : route.continue(),
  );
  await openCheckout(page);
  await button(page, 'Pay').click();
  await answerAsBank(page, 'Approve');
  await button(page, 'View order').click();
  await expect(text(page, 'Confirming payment').last()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pay/ })).toBeHidden();
  await button(page, 'Back').click();
  await tab(page, 'Cart').click();
  await expect(text(page, 'Your cart is empty')).toBeVisible();

  await pay(shop, (await ordersOf(customer))[0]);
  await page.clock.fastForward(5000);
  await expect(page.getByText('We are confirming your payment')).toBeHidden();
  await expect(text(page, 'Your cart is empty')).toBeVisible();
});

test('check 11: Offline cart', async ({ shop, phone }) => {
  const { customer, page } = await start({ shop, phone });
  await openProduct(page);
  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await chooseSize(page);
  await button(page, 'Add to cart').click();
  await button(page, 'Back').click();
  await tab(page, 'Cart').click();
  await expect(text(page, 'PKR 17')).toBeVisible();
  await expect(button(page, 'Checkout')).toBeDisabled();
  expect(await linesOf(customer)).toEqual([]);

  await page.context().setOffline(false);
  await expect.poll(() => linesOf(customer)).toMatchObject([{ name: 'Plain tee', qty: 1 }]);
  await expect(button(page, 'Checkout')).toBeEnabled();
});

test('an edit whose answer is lost survives a restart, and counts once', async ({
  shop,
  phone,
}) => {
  const { customer, page } = await start({ shop, phone }, 1);
  await tab(page, 'Cart').click();
  await page.route('**/cart/lines/**', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'More of Plain tee, size M').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await page.clock.install();
  await page.reload();
  await tab(page, 'Cart').click();
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await expect(text(page, 'PKR 32')).toBeVisible();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.clock.fastForward(10_000);
  await expect(page.getByText('Saved on this phone')).toBeHidden();
  expect(await linesOf(customer)).toMatchObject([{ qty: 2 }]);
});

test('a price that changes during checkout disables Pay until it is confirmed', async ({
  shop,
  phone,
}) => {
  const { retailer, product, customer, page } = await start({ shop, phone }, 2);
  await tab(page, 'Cart').click();
  await page.waitForLoadState('networkidle');
  await Promise.all([page.waitForResponse('**/cart'), button(page, 'Checkout').click()]);
  await ok(retailer.patch(`/products/${product.id}`, { priceMinor: 1600 }));
  await button(page, 'Pay').click();
  await expect(text(page, 'Price updated')).toBeVisible();
  await expect(button(page, 'Pay')).toBeDisabled();
  expect(await ordersOf(customer)).toEqual([]);

  await button(page, 'Confirm new prices').click();
  await button(page, 'Pay').click();
  await answerAsBank(page, 'Refuse');
  await button(page, 'Try again').click();
  await answerAsBank(page, 'Approve');
  await expect(page.getByText('You paid PKR 34. ')).toBeVisible();
  expect(await ordersOf(customer)).toHaveLength(1);
});

test('a payment page on another origin opens in a window, which closes once paid', async ({
  shop,
  phone,
}) => {
  const { page } = await start({ shop, phone }, 2);
  await page.route('**/checkout', async (route) => {
    const json = await (await route.fetch()).json();
    const paymentUrl = json.paymentUrl.replace('127.0.0.1', 'localhost');
    await route.fulfill({ json: { ...json, paymentUrl } });
  });
  await openCheckout(page);
  const [safePay] = await Promise.all([page.waitForEvent('popup'), button(page, 'Pay').click()]);
  await button(safePay, 'Approve').click({ noWaitAfter: true });
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await expect.poll(() => safePay.isClosed()).toBe(true);
});

test('an address added at checkout is the one that the order goes to', async ({ shop, phone }) => {
  const { customer, page } = await start({ shop, phone }, 1);
  await openCheckout(page);
  await expect(page.getByRole('radio', { name: /Home/ })).toBeChecked();
  await button(page, 'Add address').click();
  const work = {
    Label: 'Work',
    'Street address': '5 Office Row',
    City: 'Lahore',
    Location: '31.5, 74.3',
  };
  for (const [label, value] of Object.entries(work)) await field(page, label).fill(value);
  await button(page, 'Save').click();
  await button(page, 'Pay').click();
  await expect
    .poll(() => ordersOf(customer))
    .toMatchObject([{ addressSnapshot: { label: 'Work' } }]);
});

test('Move to cart asks for a size, and takes the product off the wishlist', async ({
  shop,
  phone,
}) => {
  const product = await publish(await shop.as('retailer'));
  const customer = await shop.as('customer');
  await ok(customer.put(`/wishlist/${product.id}`));
  const page = await phone(customer);
  await tab(page, 'Wishlist').click();
  await button(page, 'Move to cart').click();
  await button(page, 'Add to cart').click();
  await expect(text(page, 'Pick a size')).toBeVisible();
  await chooseSize(page);
  await button(page, 'Add to cart').click();
  await expect(text(page, 'Nothing saved yet')).toBeVisible();
  await expect.poll(() => linesOf(customer)).toMatchObject([{ productId: product.id, qty: 1 }]);
});

test('Move to cart works offline, and reaches the server after a restart', async ({
  shop,
  phone,
}) => {
  const product = await publish(await shop.as('retailer'));
  const customer = await shop.as('customer');
  await ok(customer.put(`/wishlist/${product.id}`));
  const page = await phone(customer);
  await tab(page, 'Wishlist').click();
  await expect(button(page, 'Move to cart')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Move to cart').click();
  await chooseSize(page);
  await button(page, 'Add to cart').click();
  await expect(text(page, 'Nothing saved yet')).toBeVisible();

  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect.poll(() => linesOf(customer)).toMatchObject([{ productId: product.id, qty: 1 }]);
  await expect.poll(async () => (await ok(customer.get('/wishlist'))).items).toEqual([]);

  await button(page, 'Add to wishlist').click();
  await expect.poll(async () => (await ok(customer.get('/wishlist'))).items).toHaveLength(1);
});
