import { ok } from '../apps/server/src/__tests__/support/client.ts';
import { paidOrder, reread, unpaidOrder } from '../apps/server/src/__tests__/support/orders.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, field, heading, tab, text } from './support/screen.ts';

async function openOnlyOrder(page) {
  await tab(page, 'Orders').click();
  await page.getByRole('button', { name: /^Order #/ }).click();
}

test('a retailer sees the sale, accepts it, and is asked for a pickup point', async ({
  shop,
  phone,
}) => {
  const { retailer, order } = await paidOrder(shop);
  const page = await phone(retailer);
  await expect(page.getByRole('img', { name: /Best day: PKR\s30(?![.,]?\d)/ })).toBeVisible();
  await expect(text(page, '1 order')).toHaveCount(2);
  await expectAccessible(page);

  await tab(page, 'Orders').click();
  await expect(button(page, 'Accept')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button(page, 'Accept')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Accept').click();
  await expect(button(page, 'Ready for pickup')).toBeEnabled();
  await expectAccessible(page);
  await button(page, 'Ready for pickup').click();
  const place = {
    'Street address': '1 Mall Road',
    City: 'Lahore',
    Location: '31.55, 74.34',
  };
  for (const [label, value] of Object.entries(place)) await field(page, label).fill(value);
  await button(page, 'Save and mark ready').click();
  await expect(text(page, 'Ready')).toBeVisible();
  expect((await reread(retailer, order)).deliveryId).not.toBeNull();
});

test('a rejection needs a reason, which the customer reads beside the refund', async ({
  shop,
  phone,
}) => {
  const { customer, retailer } = await paidOrder(shop);
  const [buyer, seller] = [await phone(customer), await phone(retailer)];
  await buyer.clock.install();
  await openOnlyOrder(buyer);
  await tab(seller, 'Orders').click();
  await button(seller, 'Reject').click();
  await button(seller, 'Reject order').click();
  await expect(text(seller, 'Tell the customer why')).toBeVisible();
  await field(seller, 'Reason').fill('The last one was torn');
  await button(seller, 'Reject order').click();
  await expect(text(seller, 'Rejected')).toBeVisible();

  await buyer.clock.fastForward(5000);
  await expect(text(buyer, 'Reason: The last one was torn')).toBeVisible();
  await expect(buyer.getByText('PKR 32 has been refunded')).toBeVisible();
  await expect(button(buyer, 'Cancel order')).toBeHidden();
});

test('a customer pays later from the order, and can cancel until it is accepted', async ({
  shop,
  phone,
}) => {
  const { customer, retailer } = await unpaidOrder(shop);
  const page = await phone(customer);
  await openOnlyOrder(page);
  await page.getByRole('button', { name: /^Pay PKR/ }).click();
  await button(page.frameLocator('iframe'), 'Approve').click();
  await expect(heading(page, 'Payment successful')).toBeVisible();
  await button(page, 'View order').click();

  await page.context().setOffline(true);
  await expect(button(page, 'Cancel order')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Cancel order').click();
  await button(page, 'Yes, cancel').click();
  await expect(page.getByText('PKR 32 has been refunded')).toBeVisible();
  expect((await ok(retailer.get('/dashboard'))).today.orderCount).toBe(0);
});
