import sharp from 'sharp';
import { ok } from '../../apps/server/src/__tests__/support/client.ts';
import { publishWearable, setTryOnMode } from '../../apps/server/src/__tests__/support/tryon.ts';
import { button } from './screen.ts';

/** As long as a job may take. */
export const ENGINE_PACE = { timeout: 90_000 };

export const jobsOf = async (customer) => (await ok(customer.get('/tryon'))).items;

export const slider = (page) => page.getByRole('slider', { name: 'Compare before and after' });

/** From the Shop tab. */
export async function openTryOn(page, productName) {
  await page.getByRole('button', { name: productName }).first().click();
  await button(page, 'Try on photo').click();
}

/** A customer on the try-on screen of a shop whose stand-in is in this mode. */
export async function openStandInTryOn({ shop, phone }, mode, contextOptions) {
  await setTryOnMode(shop, mode);
  const [retailer, customer] = [await shop.as('retailer'), await shop.as('customer')];
  const product = await publishWearable(retailer);
  const page = await phone(customer, contextOptions);
  await openTryOn(page, product.name);
  return { page, customer, retailer, product };
}

export async function pickPhoto(page, buffer, mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Pick a photo').click(),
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
