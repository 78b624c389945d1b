import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

// Screens behind the current one stay in the page, so each of these looks only at what is shown.
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const text = (page, words) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** A phone that may use its location, and is at this position. */
export const locatedAt = ({ lat, lng }) => ({
  permissions: ['geolocation'],
  geolocation: { latitude: lat, longitude: lng },
});

export const answerAsBank = (page, answer) =>
  button(page.frameLocator('iframe[title="Payment page"]'), answer).click();

/** Presses `opener`, then "Choose from library", and picks the given pictures. */
export async function choosePictures(page, opener, ...pictures) {
  await button(page, opener).click();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose from library').click(),
  ]);
  await chooser.setFiles(
    pictures.map(({ buffer, mimeType = 'image/jpeg' }) => ({ name: 'picture', mimeType, buffer })),
  );
}

export async function expectAccessible(page) {
  // Contrast is only meaningful once a sheet has faded in.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((a) => a.playState !== 'running' || a.effect.getTiming().iterations === Infinity),
  );
  // A toast may be fading at any moment.
  const scan = new AxeBuilder({ page }).exclude('[data-testid="toastAnimatedContainer"]');
  // Every frame is the shop's own, so the scan needs no second page to gather them in.
  const { violations } = await scan
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html)}`)).toEqual([]);
}
