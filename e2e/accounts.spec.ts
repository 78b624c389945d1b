import { ADDRESS, plainPicture } from '../apps/server/src/__tests__/support/catalog.ts';
import { ok, PASSWORD } from '../apps/server/src/__tests__/support/client.ts';
import { expect, test } from './support/fixtures.ts';
import {
  button,
  choosePictures,
  expectAccessible,
  field,
  heading,
  tab,
  text,
} from './support/screen.ts';
import { signInWithPassword } from './support/sign-in.ts';

const stored = (page) => page.evaluate(() => JSON.stringify(localStorage));

async function signUp(page, role, email) {
  await button(page, 'Sign up').click();
  await field(page, 'Name').fill(`Test ${role}`);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await field(page, 'Role').selectOption({ label: role });
  await expectAccessible(page);
  await button(page, 'Create account').click();
}

async function chooseGoogleAccount(page, opener, email) {
  const [google] = await Promise.all([page.waitForEvent('popup'), button(page, opener).click()]);
  await google.getByLabel('E-mail').fill(email);
  await google.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

test('check 1: New sign-up', async ({ phone }) => {
  const page = await phone();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signUp(page, 'Customer', 'customer@example.com');
  await expect(heading(page, 'Shop')).toBeVisible();
  await expect(text(page, 'No products yet')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(text(page, 'No products yet')).toBeVisible();
});

test('check 2: Retailer approval', async ({ shop, phone, page: office }) => {
  const page = await phone();
  await signUp(page, 'Retailer', 'retailer@example.com');
  await expect(heading(page, 'Pending approval')).toBeVisible();
  await page.reload();
  await button(page, 'Check again').click();
  await expect(text(page, 'No change yet')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expectAccessible(page);

  await office.goto('/admin/approvals');
  await signInWithPassword(office, shop.admin.email, shop.admin.password);
  await office.getByRole('link', { name: 'Approvals' }).click();
  await office.getByRole('row', { name: 'retailer@example.com' }).getByText('Approve').click();

  await expect(tab(page, 'Products')).toBeVisible();
});

test('check 12: Data deletion', async ({ shop, phone }) => {
  const customer = await shop.signUp('customer');
  const page = await phone(customer);
  await ok(customer.post('/addresses', ADDRESS));
  const otherPhone = await phone(customer);
  await tab(otherPhone, 'Profile').click();
  await button(otherPhone, 'Addresses').click();
  await expect.poll(() => stored(otherPhone)).toContain(ADDRESS.line1);

  await tab(page, 'Profile').click();
  await button(page, 'Delete my account and data').click();
  await field(page, 'Password').fill('not the password');
  await button(page, 'Delete account').click();
  await expect(
    page
      .getByRole('dialog')
      .getByText(/password/)
      .and(page.getByRole('alert')),
  ).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Delete account').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect((await customer.get('/me')).status).toBe(401);
  const requests = await (await shop.office()).read('deletions');
  expect(requests).toMatch(new RegExp(`${customer.user.email}.*>open<`));
  expect(await stored(page)).not.toContain(customer.user.id);

  await otherPhone.reload();
  await expect(text(otherPhone, 'This account has been deleted.')).toBeVisible();
  await expect.poll(() => stored(otherPhone)).not.toContain(ADDRESS.line1);
});

test('a forgotten password is reset from the mailed link', async ({ shop, phone, page: mail }) => {
  const { user } = await shop.signUp('customer');
  const page = await phone();
  await field(page, 'E-mail').fill(user.email);
  await button(page, 'Forgot password?').click();
  await button(page, 'Send reset link').click();
  await expect(text(page, 'If the account exists, a link was sent')).toBeVisible();
  await expectAccessible(page);

  const [sent] = (await ok(shop.nobody.get('/sandbox/mail'))).items;
  await mail.goto(/http\S+/.exec(sent.text)[0]);
  await mail.getByLabel(/password/i).fill('a new password');
  await expectAccessible(mail);
  await button(mail, 'Save password').click();
  await expect(button(mail, 'Save password')).toBeHidden();

  await button(page, 'Back to sign in').click();
  await signInWithPassword(page, user.email, 'a new password');
  await expect(heading(page, 'Shop')).toBeVisible();
});

test('a new Google user picks a role, and confirms deletion with Google', async ({ phone }) => {
  const page = await phone();
  await chooseGoogleAccount(page, 'Continue with Google', 'partner@gmail.com');
  await field(page, 'Role').selectOption({ label: 'Delivery partner' });
  await button(page, 'Create account').click();
  await expect(heading(page, 'Pending approval')).toBeVisible();

  await button(page, 'Delete my account and data').click();
  await chooseGoogleAccount(page, 'Confirm with Google and delete', 'partner@gmail.com');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('Google is linked to a password account only with its password', async ({ shop, phone }) => {
  const customer = await shop.signUp('customer', { email: 'customer@gmail.com' });
  const page = await phone();
  await chooseGoogleAccount(page, 'Continue with Google', 'customer@gmail.com');
  await field(page.getByRole('dialog'), 'Password').fill(PASSWORD);
  await button(page, 'Link and sign in').click();
  await expect(heading(page, 'Shop')).toBeVisible();
  expect((await ok(customer.get('/me'))).hasGoogle).toBe(true);
});

test('a session that has ended leads to sign-in, and signing out offline revokes the next', async ({
  shop,
  phone,
}) => {
  const customer = await shop.signUp('customer');
  const page = await phone(customer);
  await expect(text(page, 'No products yet')).toBeVisible();
  await ok(customer.post('/auth/logout'));
  await tab(page, 'Wishlist').click();
  await expect(page.getByText('Your session has ended')).toBeVisible();

  await signInWithPassword(page, customer.user.email);
  await tab(page, 'Profile').click();
  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await shop.withSession({ token }).get('/me')).status).toBe(401);
});

test('the profile saves a name, phone, avatar, toggle and address', async ({ shop, phone }) => {
  const customer = await shop.as('customer');
  const geolocation = { latitude: 31.5204, longitude: 74.3587 };
  const page = await phone(customer, { geolocation, permissions: ['geolocation'] });
  await tab(page, 'Profile').click();
  await choosePictures(page, 'Change profile photo', { buffer: await plainPicture() });
  await expect(button(page, 'Change profile photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    60,
  );
  await page.getByRole('switch', { name: 'New arrivals' }).click();
  await expectAccessible(page);

  await button(page, 'Name and phone').click();
  await field(page, 'Name').fill('Renamed customer');
  await field(page, 'Phone').fill('+92 300 1234567');
  await button(page, 'Save').click();
  await expect(text(page, 'Renamed customer')).toBeVisible();

  await button(page, 'Addresses').click();
  await button(page, 'Add address').click();
  await field(page, 'Label').fill('Home');
  await field(page, 'Street address').fill('2 Canal Road');
  await field(page, 'City').fill('Lahore');
  await button(page, 'Use my current location').click();
  await expect(field(page, 'Location')).toHaveValue('31.520400, 74.358700');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, '2 Canal Road, Lahore')).toBeVisible();
  await expectAccessible(page);

  expect(await ok(customer.get('/me'))).toMatchObject({
    phone: '+92 300 1234567',
    notifications: { new_arrival: false, deal: true },
  });
  expect((await ok(customer.get('/addresses'))).items).toMatchObject([{ lat: 31.5204 }]);
});
