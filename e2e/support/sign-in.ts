import { PASSWORD } from '../../apps/server/src/__tests__/support/client.ts';

export const storedSession = ({ token, user }) => [
  { name: 'session-token', value: token },
  { name: 'session-user', value: JSON.stringify(user) },
];

/** Restarts the app with the account's session stored, as if it had signed in earlier. */
export async function signIn(page, account) {
  await page.evaluate(
    (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
    storedSession(account),
  );
  await page.reload();
}

/** Signs in from the Welcome screen, as an account that has a password. */
export async function signInWithPassword(page, email, password = PASSWORD) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
