import { expect } from '@playwright/test';
import { button } from './screen.ts';
import { ENGINE_PACE } from './try-on.ts';

export const cutoutStep = (page) => page.getByRole('dialog', { name: 'Check the cut-out' });

export const option = (within, name) => within.getByRole('radio', { name, exact: true });

/** Waits until the engine has answered the last change with a preview. */
export const untilPreviewed = (step) =>
  expect(button(step, 'Looks right')).toBeEnabled(ENGINE_PACE);

export const cutoutPicture = (step) => step.getByAltText('The cut-out, on a coloured ground');

/** Drags through places given as shares of the picture, which must not be turned. One is a tap. */
export async function touchCutout(step, ...spots) {
  const { mouse } = step.page();
  const box = await cutoutPicture(step).boundingBox();
  const [first, ...rest] = spots.map(({ x, y }) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(...first);
  await mouse.down();
  for (const place of rest) await mouse.move(...place, { steps: 4 });
  await mouse.up();
}
