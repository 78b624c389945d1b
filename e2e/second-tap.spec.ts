import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { orderLabel } from '@ar-clothing/contract';
import { ADDRESS, publish, SHOP } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok } from '../apps/server/src/__tests__/support/client.ts';
import { launchSandbox } from '../apps/server/src/__tests__/support/command.ts';
import { jobAfter, parcelIn } from '../apps/server/src/__tests__/support/deliveries.ts';
import {
  paidOrder,
  putInCart,
  shopper,
  withPhone,
} from '../apps/server/src/__tests__/support/orders.ts';
import { tapTwice } from './support/double-tap.ts';
import { expect, test } from './support/fixtures.ts';
import { button, field, heading, locatedAt, tab, text } from './support/screen.ts';
import { signInWithPassword } from './support/sign-in.ts';

const BACKGROUND = /location|partner\/status|push-tokens/;

/** Gives `once`, which taps a control twice and expects a single change to be sent. */
function watchChanges(page) {
  const sent = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() !== 'GET' && !BACKGROUND.test(pathname)) sent.push(pathname);
  });
  let taps = 0;
  return async function once(control, path, outcome) {
    sent.length = 0;
    await tapTwice(control.first(), [150, 300][taps++ % 2]);
    await expect(outcome).toBeVisible();
    expect(sent).toEqual([expect.stringMatching(path)]);
  };
}

/** Opens a sheet with two taps, of which the second neither closes nor answers it. */
async function openSheet(page, opener) {
  await tapTwice(button(page, opener).first());
  await expect(page.getByRole('dialog')).toBeVisible();
}

test("a retailer's second tap takes no order a step further", async ({ shop, phone }) => {
  const { retailer, product } = await paidOrder(shop);
  await paidOrder(shop, { retailer, product });
  await ok(retailer.put('/shop', SHOP));
  const page = await phone(retailer);
  const once = watchChanges(page);
  await tab(page, 'Orders').click();

  await once(button(page, 'Accept'), /accept$/, button(page, 'Ready for pickup'));
  await once(button(page, 'Ready for pickup'), /ready$/, text(page, 'Ready'));
  await openSheet(page, 'Reject');
  await field(page, 'Reason').fill('Torn seam');
  await once(button(page, 'Reject order'), /reject$/, text(page, 'Rejected'));
});

test('an order that slides under the finger is not accepted', async ({ shop, phone }) => {
  const { retailer, product, order: older } = await paidOrder(shop);
  const { order: slides } = await paidOrder(shop, { retailer, product, qty: 1 });
  const { customer, order: read } = await paidOrder(shop, { retailer, product });
  const page = await phone(retailer);
  await page.clock.install();
  await tab(page, 'Orders').click();
  await page.getByRole('radio', { name: 'To do' }).click();
  await button(page, 'Accept').first().click({ trial: true });
  const { x, y } = await button(page, 'Accept').first().boundingBox();

  await page.clock.pauseAt(Date.now() + 60_000);
  await ok(customer.post(`/orders/${read.id}/cancel`));
  await expect(async () => {
    await page.clock.runFor(300);
    expect(await button(page, 'Accept').count()).toBe(2);
  }).toPass({ intervals: [0] });
  expect(await button(page, 'Accept').first().boundingBox()).toMatchObject({ x, y });
  await page.touchscreen.tap(x + 20, y + 20);

  await page.clock.resume();
  await button(page, 'Accept').last().click();
  await expect(button(page, 'Ready for pickup')).toBeVisible();
  const statusOf = async ({ id }) => (await ok(retailer.get(`/orders/${id}`))).status;
  expect([await statusOf(slides), await statusOf(older)]).toEqual(['paid', 'accepted']);
});

test("a partner's second tap takes no job a step further", async ({ shop, phone }) => {
  const { partner, town } = await jobAfter(shop, []);
  const [delivered, givenUp] = [await parcelIn(shop, town), await parcelIn(shop, town)];
  const page = await phone(partner, locatedAt(town));
  const once = watchChanges(page);
  const order = ({ order }) => heading(page, `Order ${orderLabel(order.id)}`);

  await once(button(page, 'Decline'), /decline$/, order(delivered));
  await expect(button(page, 'Decline')).toHaveCount(2);
  await once(button(page, 'Accept'), `${delivered.path}/accept`, button(page, 'Picked up'));
  await once(button(page, 'Picked up'), /pickup$/, button(page, 'Delivered'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await openSheet(page, 'Delivered');
  await field(page, 'Delivery code').fill(delivered.code);
  await once(button(page, 'Confirm delivery'), /deliver$/, order(givenUp));

  await button(page, 'Accept').click();
  await openSheet(page, "Can't deliver");
  await field(page, 'Reason').fill('Flat tyre');
  await once(button(page, 'End job'), /fail$/, text(page, 'No offers yet'));
});

test("a customer's second tap removes, pays and cancels once, and still counts on a stepper", async ({
  shop,
  phone,
}) => {
  const [retailer, customer] = [await shop.as('retailer'), await withPhone(await shopper(shop))];
  await ok(customer.post('/addresses', { ...ADDRESS, label: 'Work', line1: '5 Office Road' }));
  for (const name of ['Red tee', 'Blue tee']) {
    await putInCart(customer, await publish(retailer, { name }));
  }
  const page = await phone(customer);
  const once = watchChanges(page);
  const quantities = async () => (await ok(customer.get('/cart'))).lines.map(({ qty }) => qty);
  await tab(page, 'Cart').click();

  await tapTwice(page.getByRole('button', { name: /^Remove/ }).first());
  await tapTwice(page.getByRole('button', { name: /^More of/ }), 100);
  await expect.poll(quantities).toEqual([3]);

  await tapTwice(button(page, 'Checkout'));
  const bank = page.frameLocator('iframe[title="Payment page"]');
  await once(button(page, 'Pay'), '/checkout', button(bank, 'Approve'));
  await button(bank, 'Approve').click();
  await tapTwice(button(page, 'View order'));
  await openSheet(page, 'Cancel order');
  await once(button(page, 'Yes, cancel'), /cancel$/, text(page, 'Cancelled').first());

  await button(page, 'Back').click();
  await tab(page, 'Profile').click();
  await page.getByRole('button', { name: /addresses/i }).click();
  await openSheet(page, 'Remove Work');
  await once(button(page, 'Remove'), /addresses/, button(page, 'Add address'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'New address')).toBeHidden();
});

/** A shop whose SafePay has forgotten these orders' payments, so that each refund needs a person. */
async function shopWithLostPayments(count) {
  const data = test.info().outputPath('lost-payments');
  const before = await launchSandbox(['--data', data]);
  const paid = [];
  while (paid.length < count) paid.push(await paidOrder(before));
  await before.stop();
  await rm(join(data, 'safepay.jsonl'));
  return { shop: await launchSandbox(['--data', data]), paid };
}

test("an admin's second tap never decides the next row", async ({ browser }) => {
  const { shop, paid } = await shopWithLostPayments(3);
  const page = await browser.newPage({ baseURL: shop.url, viewport: { width: 1100, height: 800 } });
  try {
    for (let count = 0; count < 4; count++) await shop.as('partner', 'pending');
    await page.goto('/admin');
    await signInWithPassword(page, shop.admin.email, shop.admin.password);

    let decisions = 0;
    async function once(label, said) {
      await tapTwice(button(page, label).first(), [150, 300][decisions++ % 2]);
      await expect(page.getByRole('status')).toHaveText(said);
      await expect(page.getByRole('alert')).toHaveCount(0);
    }
    // Each page is acted on twice: only the second time is the next row exactly where the last was.
    await once('Approve', /^Approved/);
    await once('Reject', /^Rejected/);
    await once('Approve', /^Approved/);
    await expect(page.getByRole('link', { name: 'Approvals (1)' })).toBeVisible();

    await page.getByRole('link', { name: 'Orders' }).click();
    for (const { order } of paid) {
      await page.getByLabel('Reason').first().fill('Lost in the post');
      await once('Cancel and refund', new RegExp(orderLabel(order.id)));
    }
    await shop.advanceClock(1);
    await page.getByRole('link', { name: 'Refunds' }).click();
    for (const { order } of paid.slice(0, 2)) {
      await once('Mark as refunded', new RegExp(orderLabel(order.id)));
    }
    await expect(button(page, 'Mark as refunded')).toHaveCount(1);

    await page.getByRole('link', { name: 'Past decisions' }).click();
    await expect(page.getByRole('cell', { name: shop.admin.email })).toHaveCount(decisions);
  } finally {
    await page.close();
    await shop.stop();
  }
});
