import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { blurPicture } from '../../raster/blur.ts';
import { coarseAt } from '../../raster/coarse.ts';
import { maskWhere } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import { readAmbience } from '../light/ambience.ts';
import { bloomOver } from '../light/bloom.ts';
import { readWornLight } from '../light/worn-light.ts';
import { COLOURS, dummyBody } from './dummy.ts';

const stripes = ({ y }) => (y % 12 < 6 ? [250, 250, 250] : COLOURS.top);

function repainted(body, colourOf) {
  const { photo, regions } = body;
  regions.data.forEach((region, i) => {
    const colour = [...photo.data.subarray(4 * i, 4 * i + 3)];
    photo.data.set(colourOf(pointOf(photo, i), region === Region.Background, colour), 4 * i);
  });
  return body;
}
const relit = (body, gainAt) =>
  repainted(body, (p, isGround, colour) =>
    isGround ? colour : colour.map((v) => Math.min(255, v * gainAt(p))),
  );
const against = (groundAt) =>
  repainted(dummyBody(), (p, isGround, colour) => (isGround ? groundAt(p) : colour));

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
    for (const y of [200, 206]) expect(shadeAt(stripes, 240, y)).toBeCloseTo(0, 2);
  });
});

describe('the light in a photo', () => {
  it('tells a soft photo from a crisp one', () => {
    const body = dummyBody();
    expect(readAmbience(body).softness).toBe(1);
    expect(readAmbience({ ...body, photo: blurPicture(body.photo, 2) }).softness).toBeGreaterThan(
      2,
    );
  });

  it.each([-1, 1])('finds light from side %i on clothes, whatever their print', (side) => {
    const body = relit(
      dummyBody({ topColourAt: stripes }),
      ({ x }) => 0.8 + (side * (x - 240)) / 200,
    );
    expect(side * readAmbience(body).sideLight).toBeGreaterThan(0.5);
    expect(Math.abs(readAmbience(dummyBody({ topColourAt: stripes })).sideLight)).toBeLessThan(0.1);
  });

  it('takes deep shadows for hard light, but not stripes', () => {
    expect(readAmbience(dummyBody({ topColourAt: stripes })).contrast).toBe(1);
    const dappled = relit(dummyBody(), ({ y }) => (y % 30 < 15 ? 1 : 0.4));
    expect(readAmbience(dappled).contrast).toBeGreaterThan(1.3);
  });

  it('takes no cast from sunlit grass', () => {
    const [red, , blue] = readAmbience(against(() => [200, 225, 90])).white;
    expect(red).toBe(blue);
  });

  it('keeps white bright before a grey backdrop', () => {
    const body = against(() => [150, 150, 150]);
    expect(Math.max(...readAmbience(body).white)).toBeGreaterThan(230);
  });

  it('dims cloth in a dim room, even with a lamp off to one side', () => {
    const body = relit(
      against(({ x }) => (x > 400 ? [250, 250, 250] : [80, 80, 80])),
      () => 0.45,
    );
    expect(Math.max(...readAmbience(body).white)).toBeLessThan(150);
  });

  it('lifts black in a washed-out photo alone', () => {
    expect(readAmbience(relit(dummyBody(), () => 0.5)).black).toBeLessThan(5);
    const washed = repainted(dummyBody(), (p, isGround, colour) =>
      colour.map((v) => 50 + 0.75 * v),
    );
    expect(readAmbience(washed).black).toBeGreaterThan(20);
  });

  it('veils the side that is against a bright window, and nothing in a white studio', () => {
    const body = against(({ x }) => (x > 300 ? [255, 255, 255] : [90, 90, 90]));
    const bloomAt = (clothEdge, x) => {
      const cover = maskWhere(body.photo, (i) => pointOf(body.photo, i).x < clothEdge);
      return coarseAt(bloomOver(cover, readAmbience(body).dazzle), x, 400);
    };
    expect(bloomAt(300, 298)).toBeGreaterThan(0.1);
    expect(bloomAt(300, 200)).toBe(0);
    // A wide skirt hides the window that was behind it.
    expect(bloomAt(400, 320)).toBeCloseTo(0, 3);
    expect(readAmbience(dummyBody()).dazzle).toBeUndefined();
  });

  it('leaves white alone in a bright photo, and dims and warms it under a dim lamp', () => {
    const body = dummyBody();
    expect(readAmbience(body).white).toEqual([255, 255, 255]);
    body.photo.data = body.photo.data.map((v, i) => v * [0.7, 0.6, 0.45, 1][i % 4]);
    const [red, , blue] = readAmbience(body).white;
    expect(red).toBeLessThan(220);
    expect(blue).toBeLessThan(red);
  });
});
