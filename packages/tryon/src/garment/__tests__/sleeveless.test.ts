import { expect, it } from 'vitest';
import { point } from '../../geometry/point.ts';
import { boundsOf } from '../../raster/box.ts';
import { Panel } from '../types.ts';
import { AXIS, mirrored, read, readOnWhite, svg, VEST } from './flat-lay.ts';

const CAMISOLE = mirrored('M383 420 L470 340 V100 H478 V340 L520 420 V820 H383Z', '#883322');
const SQUARE_NECK = 'M383 330 H460 L475 150 H505 Q505 330 545 360 V790 H383Z';
const strapsIn = (colour) => mirrored('M470 100 H478 V338 H470Z', colour);

it('takes up long straps', async () => {
  const { panelAt } = await read(svg(CAMISOLE), VEST);

  expect([150, 320].map((y) => panelAt(point(474, y)))).toEqual([Panel.None, Panel.Body]);
});

it("gives a strap that is mixed with the ground the bodice's colour", async () => {
  const { colourAt } = await readOnWhite(CAMISOLE, strapsIn('#b8948c'), VEST);

  expect(colourAt(point(474, 310))).toEqual([0x88, 0x33, 0x22]);
});

it('keeps the colour of a contrasting strap', async () => {
  const { colourAt } = await readOnWhite(CAMISOLE, strapsIn('#2244cc'), VEST);

  expect(colourAt(point(474, 305))).toEqual([0x22, 0x44, 0xcc]);
});

it('cuts an open neck beneath the label on its inside back', async () => {
  const label = '<rect x="354" y="330" width="60" height="16" fill="#111"/>';
  const { panelAt } = await read(svg(mirrored(SQUARE_NECK, '#edc') + label), VEST);

  expect([point(AXIS - 28, 344), point(AXIS, 365), point(495, 200)].map(panelAt)).toEqual([
    Panel.None,
    Panel.Body,
    Panel.Body,
  ]);
});

it('takes shreds off an armhole', async () => {
  const shred = 'M540 400 H556 V450 H550 V406 H540Z';
  const { garment } = await read(svg(mirrored(SQUARE_NECK + shred, '#edc')), VEST);

  expect(boundsOf(garment.panels).width).toBeLessThan(2 * (548 - AXIS));
});
