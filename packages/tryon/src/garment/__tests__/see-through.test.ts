import { expect, it } from 'vitest';
import { steps } from '../../geometry/series.ts';
import { withLining } from '../texture/see-through.ts';
import { AXIS, colourAt, layOut, mirrored, TEE_HALF } from './flat-lay.ts';

const NET = `<pattern id="net" width="4" height="4" patternUnits="userSpaceOnUse">
  <rect width="4" height="4" fill="#555"/><rect width="2" height="3" fill="#ccc"/></pattern>`;
const HEM_BAND = 'x="223" y="700" width="322" height="90"';

/** The palest red along a short stretch of a row of a black tee. */
async function palest(detail, y) {
  const flat = await layOut(mirrored(TEE_HALF, '#181818'), {}, { detail: NET + detail });
  const lined = withLining(flat, flat.mask);
  return Math.max(...steps(-4, 4, 9).map((x) => colourAt(lined, AXIS + x, y)[0]));
}

it('lines lace, and keeps its pattern', async () => {
  const red = await palest(`<rect ${HEM_BAND} fill="url(#net)"/>`, 740);

  expect(red).toBeLessThan(90);
  expect(red).toBeGreaterThan(50);
});

it('lines voile, whose hem is doubled', async () => {
  const voile = '<rect x="231" y="700" width="306" height="82" fill="#666"/>';

  expect(await palest(voile, 740)).toBeLessThan(0x38);
});

it.each([
  [
    'a fine print on the chest',
    '<rect x="310" y="350" width="150" height="150" fill="url(#net)"/>',
    400,
    0xcc,
  ],
  [
    'a grey print on the chest',
    '<rect x="235" y="350" width="298" height="150" fill="#666"/>',
    400,
    0x66,
  ],
  ['a grey hem band', `<rect ${HEM_BAND} fill="#666"/>`, 740, 0x66],
  ['a white hem band', `<rect ${HEM_BAND} fill="#eee"/>`, 740, 0xee],
])('leaves %s as it is', async (_, detail, y, red) => {
  expect(await palest(detail, y)).toBe(red);
});
