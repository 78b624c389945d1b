import { PASSWORD } from '../../apps/server/src/__tests__/support/client.ts';

/** Signs in from the Welcome screen, as an account that has a password. */
export async function signIn(page, { user }) {
  await page.getByLabel('E-mail', { exact: true }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
