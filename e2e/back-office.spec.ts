import { jobAfter } from '../apps/server/src/__tests__/support/deliveries.ts';
import { ok, PASSWORD } from '../apps/server/src/__tests__/support/client.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, heading, text } from './support/screen.ts';
import { signInWithPassword } from './support/sign-in.ts';

test("each page is accessible, and a silent partner's job is reassigned", async ({
  shop,
  page,
}) => {
  const job = await jobAfter(shop, ['accept']);
  const second = await shop.as('partner');
  await shop.as('retailer', 'pending');
  const leaver = await shop.signUp('customer');
  await ok(leaver.post('/auth/delete-request', { password: PASSWORD }));
  await shop.advanceClock(20 * 60);

  await page.goto('/admin');
  await expectAccessible(page);
  await signInWithPassword(page, shop.admin.email, shop.admin.password);
  for (const name of ['Approvals', 'Orders', 'Refunds', 'Deletion requests', 'Deliveries']) {
    await page.getByRole('link', { name }).click();
    await expect(heading(page, name)).toBeVisible();
    await expectAccessible(page);
  }

  await expect(text(page, 'Partner silent before pickup')).toBeVisible();
  await expect(button(page, 'Assign')).toBeInViewport();
  await page.getByLabel('Partner').selectOption(second.user.id);
  await button(page, 'Assign').click();
  await expect(text(page, 'No delivery needs a person.')).toBeVisible();
  expect(await ok(second.get(job.path))).toMatchObject({ status: 'assigned' });
});
