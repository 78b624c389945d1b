import { expect, it } from 'vitest';
import { maskWhere, newPicture } from '../../raster/create.ts';
import { Part } from '../see/head-format.ts';
import { fitUpperShape } from '../shape/upper.ts';
import { makeTexture } from '../texture/make-texture.ts';
import { mendHoles } from '../texture/mend-holes.ts';
import { deepenWhiteCollar } from '../texture/white-collar.ts';
import { Panel } from '../types.ts';
import { colourAt, layOut, mirrored, TEE, TEE_HALF, TEE_POINTS, valueAt } from './flat-lay.ts';

const SIZE = { width: 100, height: 100 };

function alphaOf(isCloth) {
  const { data } = makeTexture(
    newPicture(SIZE),
    maskWhere(SIZE, (i) => isCloth(i % 100, Math.floor(i / 100))),
  );
  return (x, y) => data[4 * (100 * y + x) + 3];
}

it('evens out nicks in the outline', () => {
  const alphaAt = alphaOf((x, y) => x < (y % 8 < 4 ? 50 : 52));
  const alongEdge = [40, 42, 44, 46].map((y) => alphaAt(51, y));

  expect(Math.max(...alongEdge) - Math.min(...alongEdge)).toBeLessThan(20);
});

it('keeps a thin strap solid, and a thin slit open', () => {
  const alphaAt = alphaOf((x, y) => (y < 50 ? Math.abs(x - 20) < 3 : Math.abs(x - 70) >= 3));

  expect([alphaAt(20, 20), alphaAt(70, 80)]).toEqual([255, 0]);
});

it.each([
  ['patches over a tag, and carries a stripe across it', Part.Prop, [0xaa, 0x44]],
  ['brings back a print that passed for ground', Part.Ground, [0xff, 0xff]],
])('%s', async (_, part, reds) => {
  const stripe = '<rect x="240" y="496" width="288" height="10" fill="#aa6644"/>';
  const hole = '<rect x="370" y="480" width="30" height="50" fill="#fff"/>';
  const flat = await layOut(mirrored(TEE_HALF, '#4466aa'), TEE_POINTS, {
    parts: [[part, hole]],
    detail: stripe + hole,
  });
  flat.mask.data.set(flat.parts.data.map((each) => (each === Part.Body ? 255 : 0)));
  const { panels } = fitUpperShape(flat, TEE);

  const mended = mendHoles(flat, panels);

  expect(valueAt(panels, 384, 500)).toBe(Panel.Body);
  expect([501, 520].map((y) => colourAt(mended, 384, y)[0])).toEqual(reds);
});

it("deepens a white collar's faint edge, and leaves the cloth white", async () => {
  const detail =
    '<path d="M320 170 V240 H448 V170" fill="none" stroke="#f6f6f6" stroke-width="3"/>';
  const half = TEE_HALF.replace('Q440 215 455 150', 'L425 115 H435 L455 150');
  const flat = await layOut(mirrored(half, '#fcfcfc'), TEE_POINTS, { detail });
  const { panels, shape } = fitUpperShape(flat, TEE);
  const texture = makeTexture(flat.picture, panels);

  deepenWhiteCollar(texture, shape.torso);

  expect(colourAt(texture, 340, 240)[0]).toBeLessThan(235);
  expect(colourAt(texture, 340, 300)[0]).toBe(0xfc);
});
