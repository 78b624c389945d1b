import sharp from 'sharp';
import { button } from './screen.ts';

export const resultOf = (page, productName) =>
  page.getByRole('img', { name: `You, wearing ${productName}` });
export const slider = (page) => page.getByRole('slider', { name: 'Compare before and after' });

/** From the Shop tab. */
export async function openTryOn(page, productName) {
  await page.getByRole('button', { name: productName }).first().click();
  await button(page, 'Try on photo').click();
}

export async function pickPhoto(page, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a photo').click(),
  ]);
  await chooser.setFiles({ name: 'photo', mimeType, buffer });
}

export async function submitPhoto(page, buffer, mimeType) {
  await pickPhoto(page, buffer, mimeType);
  await button(page, 'Try it on').click();
}

/** Gives a picture's colour at a point, in fractions of its sides. */
export async function coloursOf(picture) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return (x, y) => {
    const at = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(at, at + 3)];
  };
}
