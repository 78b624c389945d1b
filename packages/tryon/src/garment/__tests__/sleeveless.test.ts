import { expect, it } from 'vitest';
import { boundsOf } from '../../raster/box.ts';
import { withFineStraps } from '../shape/fine-straps.ts';
import { withStrapsAsWorn } from '../shape/straps.ts';
import { AXIS, colourAt, layOut, mirrored, valueAt } from './flat-lay.ts';

const CAMISOLE = mirrored('M383 420 L470 340 V100 H478 V340 L520 420 V820 H383Z', '#883322');
const SQUARE_NECK = 'M383 330 H460 L475 150 H505 Q505 330 545 360 V790 H383Z';

async function wornCamisole(strapColour = '#883322') {
  const detail = mirrored('M470 100 H478 V338 H470Z', strapColour);
  return withStrapsAsWorn(await layOut(CAMISOLE, { armpit: [520, 420] }, { detail }));
}

it('takes up long straps', async () => {
  const { mask } = await wornCamisole();

  expect([150, 320].map((y) => valueAt(mask, 474, y))).toEqual([0, 255]);
});

it("gives a strap that is mixed with the ground the bodice's colour", async () => {
  expect(colourAt((await wornCamisole('#b8948c')).picture, 474, 310)).toEqual([0x88, 0x33, 0x22]);
});

it('keeps the colour of a contrasting strap', async () => {
  expect(colourAt((await wornCamisole('#2244cc')).picture, 474, 305)).toEqual([0x22, 0x44, 0xcc]);
});

it('takes shreds off an armhole', async () => {
  const shred = 'M540 400 H556 V450 H550 V406 H540Z';
  const { mask } = withStrapsAsWorn(
    await layOut(mirrored(SQUARE_NECK + shred), { armpit: [545, 360] }),
  );

  expect(boundsOf(mask).width).toBeLessThan(2 * (548 - AXIS));
});

const BODICE = mirrored('M383 420 L474 340 L520 420 V820 H383Z', '#883322');

async function withUnseen(detail) {
  const points = { neck: [470, 342], shoulder: [476, 342], armpit: [520, 420] };
  return withFineStraps(await layOut(BODICE, points, { detail }));
}

it('finds straps that are too fine for the head, and hangs the garment by them', async () => {
  const { mask, points } = await withUnseen(mirrored('M472 200 H476 V344 H472Z', '#883322'));

  expect([474, 2 * AXIS - 474].map((x) => valueAt(mask, x, 250))).toEqual([255, 255]);
  expect([points.shoulderLeft.y, points.shoulderRight.y]).toEqual([200, 200]);
});

it.each([
  ['a lone thread', '<rect x="472" y="200" width="4" height="144" fill="#883322"/>'],
  ['the wires of a hanger', mirrored('M472 200 H476 V344 H472Z', '#2244cc')],
])('does not take %s for straps', async (_, detail) => {
  expect(valueAt((await withUnseen(detail)).mask, 474, 250)).toBe(0);
});
