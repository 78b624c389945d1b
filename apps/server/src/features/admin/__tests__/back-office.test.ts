import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, PASSWORD } from '../../../__tests__/support/client.ts';
import { useShop } from '../../../__tests__/support/shop.ts';

const shop = useShop();

test('an account is approved or rejected once', async () => {
  const office = await shop.office();
  const [retailer, partner] = [await shop.signUp('retailer'), await shop.signUp('partner')];
  expect(await office.read('approvals')).toContain(retailer.user.email);
  await office.act('approvals', 'approve', retailer.user.id);
  await office.act('approvals', 'reject', partner.user.id);

  expect((await office.act('approvals', 'reject', retailer.user.id)).body).toContain(
    'no longer waiting',
  );
  expect((await ok(retailer.get('/me'))).approval).toBe('approved');
  expect((await ok(partner.get('/me'))).approval).toBe('rejected');
});

test('a form sent several times at once acts once, and each answer says what it did', async () => {
  const office = await shop.office();
  const { user } = await shop.signUp('retailer', { name: 'Once only' });
  const formId = randomUUID();
  const send = () => office.act('approvals', 'approve', user.id, { formId });
  const answers = await Promise.all([send(), send(), send()]);
  expect(answers.map(({ headers }) => headers.get('location'))).toEqual(
    Array(3).fill(`/admin/approvals?done=${formId}`),
  );
  expect(await office.read(`approvals?done=${formId}`)).toMatch(
    /role="status">Approved.*Once only/,
  );
  expect((await office.read('decisions')).match(/Once only/g)).toHaveLength(1);
});

test('past decisions keep no refused action, and no name of a deleted account', async () => {
  const partner = await shop.signUp('partner', { name: 'Leaving soon' });
  const office = await shop.office();
  await office.act('approvals', 'approve', partner.user.id);
  await office.act('approvals', 'approve', partner.user.id);
  expect((await office.read('decisions')).match(/Leaving soon/g)).toHaveLength(1);

  await ok(partner.post('/auth/delete-request', { password: PASSWORD }));
  await shop.advanceClock(8 * 24 * 3600);
  const decisions = await (await shop.office()).read('decisions');
  expect(decisions).not.toContain('Leaving soon');
  expect(decisions).toMatch(/Approved.*\(account deleted\)/);
});

test("a user's name stays text", async () => {
  await shop.signUp('retailer', { name: '<script>alert(1)</script>' });
  const page = await (await shop.office()).read('approvals');
  expect(page).toContain('&lt;script>');
  expect(page).not.toContain('<script>');
});

test("an app account cannot sign in, and an admin's cookie is no app token", async () => {
  const { user } = await shop.signUp('customer');
  const form = new URLSearchParams({ email: user.email, password: PASSWORD });
  const refusal = await shop.nobody.post('/admin/login', form);
  expect([refusal.status, refusal.headers.getSetCookie()]).toEqual([400, []]);
  const token = (await shop.office()).headers.cookie.split('=')[1];
  expect((await shop.withSession({ token }).get('/me')).status).toBe(401);
});

test('a form from another site does nothing', async () => {
  const { headers } = await shop.office();
  const retailer = await shop.signUp('retailer');
  const form = new URLSearchParams({ action: 'approve', id: retailer.user.id });
  const origin = 'https://elsewhere.example';
  expect((await shop.nobody.post('/admin/approvals', form, { ...headers, origin })).status).toBe(
    403,
  );
  expect((await ok(retailer.get('/me'))).approval).toBe('pending');
});

test('a session ends at sign-out, or after 12 hours', async () => {
  const [first, second] = [await shop.office(), await shop.office()];
  const statusOf = async ({ headers }) =>
    (await shop.nobody.get('/admin/approvals', headers)).status;
  await shop.nobody.post('/admin/logout', undefined, first.headers);
  expect([await statusOf(first), await statusOf(second)]).toEqual([303, 200]);
  await shop.advanceClock(12 * 3600);
  expect(await statusOf(second)).toBe(303);
});
