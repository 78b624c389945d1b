import { expect, it } from 'vitest';
import { point } from '../../geometry/point.ts';
import { AXIS, LONG_TOP, mirrored, readOnWhite, TEE, TEE_HALF } from './flat-lay.ts';

const BLUE_TEE = mirrored(TEE_HALF, '#4466aa');
const KEYHOLE = '<ellipse cx="384" cy="255" rx="5" ry="28" fill="#fff"/>';

async function redAt(detail, places) {
  const { colourAt } = await readOnWhite(BLUE_TEE, detail, TEE);
  return places.map(([aside, y]) => colourAt(point(AXIS + aside, y))[0]);
}

it('closes a keyhole, and leaves a white button', async () => {
  expect(await redAt(KEYHOLE, [[0, 250]])).toEqual([0x44]);
  expect(await redAt('<circle cx="384" cy="250" r="10" fill="#fff"/>', [[0, 250]])).toEqual([0xff]);
});

it('covers the shade round a keyhole too', async () => {
  const shade = '<ellipse cx="384" cy="255" rx="18" ry="34" fill="#111"/>';

  expect(await redAt(shade + KEYHOLE, [[12, 255]])).toEqual([0x44]);
});

it('carries a print across a keyhole', async () => {
  const stripe = '<rect x="240" y="246" width="288" height="10" fill="#aa6644"/>';
  const [on, off] = await redAt(stripe + KEYHOLE, [
    [0, 251],
    [0, 268],
  ]);

  expect([on, off]).toEqual([0xaa, 0x44]);
});

it('covers a chink of ground between a sleeve and the body', async () => {
  const half = 'M383 215 Q440 215 455 150 L560 190 Q620 230 625 500 V800 H555 L545 770 V790 H383Z';
  const chink = '<ellipse cx="547" cy="520" rx="4" ry="30" fill="#fff"/>';
  const { colourAt } = await readOnWhite(mirrored(half, '#4466aa'), chink, LONG_TOP);

  expect(colourAt(point(547, 520))).toEqual([0x44, 0x66, 0xaa]);
});
