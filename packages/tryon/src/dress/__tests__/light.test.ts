import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { blurPicture } from '../../raster/blur.ts';
import { coarseAt } from '../../raster/coarse.ts';
import { readScene } from '../light/scene.ts';
import { readWornLight } from '../light/worn-light.ts';
import { COLOURS, dummyBody } from './dummy.ts';

function shadeAt(topColourAt, x, y) {
  return coarseAt(readWornLight(dummyBody({ topColourAt }), Region.UpperCloth), x, y);
}

describe('light borrowed from the worn top', () => {
  const darkBand =
    (height) =>
    ({ y }) =>
      COLOURS.top.map((v) => (Math.abs(y - 220) < height / 2 ? 0.8 * v : v));

  it('keeps the broad shade under a chest', () => {
    expect(shadeAt(darkBand(30), 240, 220)).toBeLessThan(-0.06);
  });

  it('leaves out a seam, which would show as a stain', () => {
    expect(shadeAt(darkBand(3), 240, 220)).toBeGreaterThan(-0.025);
  });

  it('leaves out a print', () => {
    const printed = ({ x, y }) =>
      Math.hypot(x - 235, y - 200) < 15 ? [250, 250, 250] : COLOURS.top;
    for (const x of [218, 221, 235]) expect(shadeAt(printed, x, 200)).toBeCloseTo(0, 2);
  });

  it('takes nothing from stripes', () => {
    const striped = ({ y }) => (y % 12 < 6 ? [250, 250, 250] : COLOURS.top);
    for (const y of [200, 206]) expect(shadeAt(striped, 240, y)).toBeCloseTo(0, 2);
  });
});

describe('the scene', () => {
  it('tells a soft photo from a crisp one', () => {
    const body = dummyBody();
    expect(readScene(body).softness).toBe(1);
    expect(readScene({ ...body, photo: blurPicture(body.photo, 2) }).softness).toBeGreaterThan(2);
  });

  it('leaves white alone in a bright photo, and dims and warms it under a dim lamp', () => {
    const body = dummyBody();
    expect(readScene(body).white).toEqual([255, 255, 255]);
    body.photo.data = body.photo.data.map((v, i) => v * [0.7, 0.6, 0.45, 1][i % 4]);
    const [red, , blue] = readScene(body).white;
    expect(red).toBeLessThan(220);
    expect(blue).toBeLessThan(red);
  });
});
