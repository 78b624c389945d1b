import { expect, it } from 'vitest';
import { boundsOf } from '../../raster/box.ts';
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
