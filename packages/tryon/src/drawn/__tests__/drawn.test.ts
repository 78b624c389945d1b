import { GARMENT_KINDS, LENGTHS_BY_KIND, SLEEVES } from '@ar-clothing/contract';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawFigure, drawGarment } from '../index.ts';

async function pixelsOf({ image, width }) {
  const data = await sharp(image).ensureAlpha().raw().toBuffer();
  return ({ x, y }) => {
    const at = (Math.round(y) * width + Math.round(x)) * 4;
    return [...data.subarray(at, at + 4)];
  };
}

function nearest(colours, pixel) {
  const gap = (hex) =>
    Math.hypot(...Buffer.from(hex.slice(1), 'hex').map((v, i) => Math.abs(v - pixel[i])));
  return Object.keys(colours).sort((a, b) => gap(colours[a]) - gap(colours[b]))[0];
}

describe('the drawn figure', () => {
  it.each([
    [{}, { upperArm: 'top', forearm: 'skin', shin: 'trousers', lock: 'top' }],
    [
      { skin: 'dark', arms: 'out', build: 'broad', wornSleeve: 'long', wornLength: 'thigh' },
      { forearm: 'top', hand: 'skin', thigh: 'trousers', shin: 'skin' },
    ],
    [
      { framing: 'half', hair: 'long', wornSleeve: 'none' },
      { upperArm: 'skin', lock: 'hair', cheek: 'skin' },
    ],
  ])('shows what its points name, given %j', async (options, expected) => {
    const figure = await drawFigure(options);
    const pixel = await pixelsOf(figure);
    for (const [name, colour] of Object.entries(expected)) {
      for (const place of Object.values(figure.points[name])) {
        expect(nearest(figure.colours, pixel(place)), name).toBe(colour);
      }
    }
  });
});

describe('a drawn garment', () => {
  const cuts = GARMENT_KINDS.flatMap((kind) =>
    LENGTHS_BY_KIND[kind].map((length, i) => ({ kind, length, sleeve: SLEEVES.at(3 - i) })),
  );

  it.each(cuts)('lies inside the frame and ends at its hem: %j', async (cut) => {
    const garment = await drawGarment({ ...cut, colour: '#3366aa' });
    const pixel = await pixelsOf(garment);
    const { x, y } = garment.points.hem.right;
    expect(pixel(garment.points.centre)[3]).toBe(255);
    expect(pixel({ x: x - 8, y: y - 8 })[3]).toBe(255);
    expect(pixel({ x, y: y + 12 })[3]).toBe(0);
    const { info } = await sharp(garment.image).trim().toBuffer({ resolveWithObject: true });
    expect(info.width).toBeLessThan(garment.width - 40);
    expect(info.height).toBeLessThan(garment.height - 40);
  });
});
