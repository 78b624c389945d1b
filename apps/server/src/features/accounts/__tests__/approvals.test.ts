import { expect, test } from 'vitest';
import { jobAfter, listedFor } from '../../../__tests__/support/deliveries.ts';
import { ok } from '../../../__tests__/support/client.ts';
import { paidOrder, reread } from '../../../__tests__/support/orders.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();
const approvalOf = async (account) => (await ok(account.get('/me'))).approval;

test('a rejection is found by name, reversed once, and listed among past decisions', async () => {
  const office = await shop.office();
  const applicant = await shop.signUp('partner', { name: 'Second chance' });
  const { id, email } = applicant.user;
  await office.act('approvals', 'reject', id);
  expect(await office.read('accounts?q=SECOND')).toContain(email);
  expect(await office.read('accounts?q=%25')).not.toContain(email);

  await office.act('accounts', 'reconsider', id);
  expect(await approvalOf(applicant)).toBe('approved');
  expect((await office.act('accounts', 'reconsider', id)).body).toContain('no longer rejected');
  const past = await office.read('decisions');
  expect(past).toContain('Rejected the partner Second chance');
  expect(past).toContain('Reversed the rejection of the partner Second chance');
});

test("withdrawing a retailer's approval hides their products and refunds their orders", async () => {
  const office = await shop.office();
  const { customer, retailer, product, order } = await paidOrder(shop);
  await office.act('accounts', 'withdraw', retailer.user.id);
  expect((await retailer.get('/orders')).body.code).toBe('approval_required');
  expect((await customer.get(`/products/${product.id}`)).status).toBe(404);
  await shop.advanceClock(0);
  expect(await reread(customer, order)).toMatchObject({
    status: 'cancelled',
    refund: { status: 'refunded' },
  });

  await office.act('accounts', 'reconsider', retailer.user.id);
  await ok(retailer.patch(`/products/${product.id}`, { status: 'active' }));
  expect((await ok(customer.get(`/products/${product.id}`))).variants[0].stock).toBe(5);
});

test("withdrawing a partner's approval takes their job from them", async () => {
  const office = await shop.office();
  const { partner } = await jobAfter(shop, ['accept']);
  await office.act('accounts', 'withdraw', partner.user.id);
  await office.act('accounts', 'reconsider', partner.user.id);
  expect(await listedFor(partner)).toEqual([]);
});

test('a customer has no approval to withdraw', async () => {
  const customer = await shop.as('customer');
  await (await shop.office()).act('accounts', 'withdraw', customer.user.id);
  expect(await approvalOf(customer)).toBe('approved');
});
