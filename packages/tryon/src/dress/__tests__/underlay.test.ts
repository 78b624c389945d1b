import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { mirrored, read, svg } from '../../garment/__tests__/flat-lay.ts';
import { between, point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { newMask } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import { dress } from '../dress.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { regionAt } from '../figure/probe.ts';
import { readScene } from '../light/scene.ts';
import { makeUnderlay } from '../underlay/make-underlay.ts';
import { rgbGap } from '../underlay/pixels.ts';
import { onLattice } from '../underlay/skin/painter.ts';
import { shadeSkin } from '../underlay/skin/skin-tone.ts';
import { withScraps } from '../underlay/worn/scraps.ts';
import { withTrueShoes } from '../underlay/worn/true-shoes.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment, isCloth, SPAN } from './dummy.ts';

const isSkin = ([r, g, b]) => r > g + 15 && g > b + 8 && r > 110;
const isWornTop = ([r, g, b]) => b > r + 50 && b > g + 30;
const along = (body, from, to, share) => between(body.pose[from].left, body.pose[to].left, share);
const vest = () => dummyGarment({ sleeve: 'none' });
const shortDress = () =>
  dummyGarment({ kind: 'dress', sleeve: 'none', length: 'thigh', hemY: 330 });

function repainted(body, change) {
  body.regions.data.forEach((region, i) => {
    const [label, colour] = change(region, pointOf(body.regions, i)) ?? [];
    if (!colour) return;
    body.regions.data[i] = label;
    body.photo.data.set(colour, 4 * i);
  });
  return body;
}

const NO_FIT = { pieces: [], sleeveEnd: { left: 0, right: 0 }, hem: 0 };

/** The underlay for a sleeveless garment that covers nothing. */
function underlayOf(body, kind, changes = {}) {
  const garment = dummyGarment({ kind, sleeve: 'none' });
  return makeUnderlay({
    body,
    garment,
    cut: garment.cut,
    figure: measureFigure(body),
    scene: readScene(body),
    fit: NO_FIT,
    cover: newMask(body.photo),
    sleeveCover: newMask(body.photo),
    ...changes,
  });
}

describe('what shows beneath a new garment', () => {
  it('is the neck under a deep neckline, but neither the chest nor the worn top', () => {
    const picture = dress(dummyBody(), dummyGarment({ neckDepth: 66 }));
    expect(isSkin(colourAt(picture, point(240, 135)))).toBe(true);
    const below = steps(162, 180, 19).map((y) => colourAt(picture, point(240, y)));
    expect(below.filter(isSkin)).toEqual([]);
    expect(below.filter(isWornTop)).toEqual([]);
  });

  it("is a lining in the new cloth's own colour below the skin's limit", () => {
    const picture = dress(dummyBody(), dummyGarment({ neckDepth: 90 }));
    expect(isCloth(colourAt(picture, point(240, 168)))).toBe(true);
  });

  it.each([0.5, 1.95])('is a whole bare arm where a sleeve reached to %d', (wornSleeve) => {
    const body = dummyBody({ wornSleeve });
    const picture = dress(body, vest());
    const arm = steps(0.25, 0.95, 8).flatMap((share) => [
      along(body, 'shoulder', 'elbow', share),
      along(body, 'elbow', 'wrist', share),
    ]);
    expect(arm.filter((at) => !isSkin(colourAt(picture, at)))).toEqual([]);
  });

  it('is the whole worn sleeve where the arm crosses the body', () => {
    const body = dummyBody({ wornSleeve: 1.95, raise: 0.1, bend: -1.7 });
    const picture = dress(body, dummyGarment({ sleeve: 'short' }));
    const forearm = steps(0, 0.7, 8).map((share) => along(body, 'elbow', 'wrist', share));
    expect(forearm.filter((at) => !isWornTop(colourAt(picture, at)))).toEqual([]);
  });

  it('is no tie of the worn top, though it passed for trousers', () => {
    const body = repainted(dummyBody({ topColourAt: () => [200, 20, 30] }), (region, { x, y }) =>
      region === Region.LowerCloth && x > 210 && x < 215 && y < 380
        ? [region, [220, 40, 45]]
        : undefined,
    );
    expect(colourAt(dress(body, dummyGarment()), point(212, 360))).toEqual(COLOURS.trousers);
  });

  it('is no collar of the worn top, though it passed for skin', () => {
    const body = repainted(dummyBody(), (region, { y }) =>
      region === Region.TorsoSkin && y > 115 ? [region, COLOURS.top] : undefined,
    );
    const picture = dress(body, dummyGarment({ neckDepth: 66 }));
    expect(isSkin(colourAt(picture, point(240, 119)))).toBe(true);
  });

  it('is the background where the worn top stuck out', () => {
    const body = repainted(dummyBody(), (region, { x, y }) =>
      region === Region.Background && x > 175 && x < 215 && y > 100 && y < 125
        ? [Region.UpperCloth, COLOURS.top]
        : undefined,
    );
    expect(colourAt(dress(body, dummyGarment()), point(182, 103))).toEqual(COLOURS.ground);
  });

  it.each([0, 1.6])('is a whole bare forearm below a short sleeve, bent by %d', (bend) => {
    const body = dummyBody({ wornSleeve: 1.6, raise: 0.8, bend });
    const picture = dress(body, dummyGarment({ sleeve: 'short' }));
    const forearm = steps(-0.12, 0.9, 30).map((share) => along(body, 'elbow', 'wrist', share));
    expect(forearm.filter((at) => !isSkin(colourAt(picture, at)))).toEqual([]);
  });

  it('is the whole worn sleeve below a short one, where there is no bare arm to paint from', () => {
    const body = dummyBody({ wornSleeve: 1.95 });
    const picture = dress(body, dummyGarment({ sleeve: 'short' }));
    const forearm = steps(0, 0.8, 8).map((share) => along(body, 'elbow', 'wrist', share));
    expect(forearm.filter((at) => !isWornTop(colourAt(picture, at)))).toEqual([]);
  });

  it('is the whole worn trousers below a short dress', () => {
    const body = dummyBody();
    const picture = dress(body, shortDress());
    const shin = steps(0, 0.8, 8).map((share) => along(body, 'knee', 'ankle', share));
    expect(shin.map((at) => colourAt(picture, at))).toEqual(
      shin.map((at) => colourAt(body.photo, at)),
    );
  });

  it('is bare legs below a short dress, where the worn skirt was longer', () => {
    const body = repainted(dummyBody(), (region, { x, y }) =>
      region === Region.Background && Math.abs(x - 240) < 20 && y > 300 && y < 500
        ? [Region.LowerCloth, COLOURS.trousers]
        : undefined,
    );
    const picture = dress(body, shortDress());
    const shin = steps(0, 0.8, 8).map((share) => along(body, 'knee', 'ankle', share));
    expect(shin.filter((at) => !isSkin(colourAt(picture, at)))).toEqual([]);
  });

  it('is bare legs below shorts, with background between them', async () => {
    const body = dummyBody();
    const flatLay = svg(mirrored('M383 200 H560 L630 560 L410 610 L388 490 H383Z', '#00a050'));
    const { garment } = await read(flatLay, { kind: 'trousers', sleeve: 'none', length: 'thigh' });
    const picture = dress(body, garment);
    const shin = steps(0, 0.9, 8).map((share) => along(body, 'knee', 'ankle', share));
    expect(shin.filter((at) => !isSkin(colourAt(picture, at)))).toEqual([]);
    expect(colourAt(picture, point(240, 500))).toEqual(COLOURS.ground);
  });
});

describe('painted skin', () => {
  const greenAt = (picture, p) => colourAt(picture, p)[1];

  it.each([-1, 1])('is brighter on the side that the light comes from, %d', (sideLight) => {
    const body = dummyBody({ wornSleeve: 1.95 });
    const { picture } = underlayOf(body, 'top', { scene: { ...readScene(body), sideLight } });
    const { x, y } = along(body, 'elbow', 'wrist', 0.3);
    expect(greenAt(picture, point(x + 6 * sideLight, y))).toBeGreaterThan(
      greenAt(picture, point(x - 6 * sideLight, y)) + 8,
    );
  });

  it('turns redder in the shade, and not grey', () => {
    const [red, green, blue] = shadeSkin(COLOURS.skin, 0.7).map(
      (value, k) => value / COLOURS.skin[k],
    );
    expect(red).toBeGreaterThan(green + 0.05);
    expect(blue).toBeLessThan(green);
  });

  it('has no hole round the outside of an elbow that is bent double', () => {
    const body = dummyBody({ wornSleeve: 1.6, raise: 1.4, bend: 2.3 });
    const { picture } = underlayOf(body, 'top');
    const { x, y } = body.pose.elbow.left;
    const round = steps(0, 2 * Math.PI, 24).map((turn) =>
      point(x + 5 * Math.cos(turn), y + 5 * Math.sin(turn)),
    );
    expect(round.filter((at) => !isSkin(colourAt(picture, at)))).toEqual([]);
  });

  it('keeps a sharp edge when it is painted on a lattice', () => {
    const paintAt = (x, y) => ({
      colour: [0, x > 9 ? 200 : y, 0],
      depth: x,
      clothed: 0,
      sureness: 1,
    });
    const quickly = onLattice(paintAt, { left: 0, top: 0, width: 20, height: 20 }, 4);
    for (const x of steps(0, 19, 20)) expect(quickly(x, 7)).toEqual(paintAt(x, 7));
  });
});

describe('the tail of a long worn top', () => {
  const TAN = [200, 165, 135];
  const inTunic = (trousersAt = () => COLOURS.trousers) =>
    repainted(dummyBody(), (region, p) => {
      if (region !== Region.LowerCloth) return undefined;
      return p.y < 305 ? [Region.UpperCloth, COLOURS.top] : [region, trousersAt(p)];
    });
  const belowCropTop = (body) => {
    const picture = dress(body, dummyGarment({ length: 'waist', hemY: 150 }));
    return steps(215, 265, 6).map((x) => colourAt(picture, point(x, 292)));
  };

  it('gives way to plain trousers', () => {
    for (const colour of belowCropTop(inTunic()))
      expect(rgbGap(colour, COLOURS.trousers)).toBeLessThan(20);
  });

  it.each([
    ['tan', () => TAN],
    ['pinstriped', ({ x }) => (x % 8 < 2 ? [170, 170, 180] : COLOURS.trousers)],
    ['checked', ({ x, y }) => (((x >> 3) + (y >> 3)) % 2 ? [200, 30, 30] : COLOURS.trousers)],
  ])('stays whole over %s trousers', (_, trousersAt) => {
    expect(belowCropTop(inTunic(trousersAt)).every(isWornTop)).toBe(true);
  });
});

describe('misread pixels', () => {
  it('count as the worn cuff where they are thin and stick out of it', () => {
    const { x, y } = along(dummyBody(), 'shoulder', 'elbow', 0.5);
    const corner = point(Math.round(x) - 18, Math.round(y) - 6);
    const body = repainted(dummyBody(), (region, p) =>
      region === Region.Background && p.y === corner.y && p.x >= corner.x && p.x < x
        ? [Region.LeftArm, [30, 25, 25]]
        : undefined,
    );
    expect(regionAt(withScraps(body), corner)).toBe(Region.UpperCloth);
    expect(regionAt(withScraps(body), body.pose.elbow.left)).toBe(Region.LeftArm);
  });

  it.each([
    ['a bunched hem', COLOURS.trousers, Region.LowerCloth],
    ['a boot', [150, 40, 20], Region.Shoes],
  ])('above the ankle are told apart: %s', (_, shaft, label) => {
    const body = repainted(dummyBody(), (_region, { x, y }) =>
      Math.abs(x - 212) < 14 && y > 505 && y < 559
        ? [Region.Shoes, y < 525 ? shaft : [150, 40, 20]]
        : undefined,
    );
    expect(regionAt(withTrueShoes(body), point(212, 515))).toBe(label);
    expect(regionAt(withTrueShoes(body), point(212, 545))).toBe(Region.Shoes);
  });
});

describe('nobody is undressed', () => {
  it('paints no skin from chest to mid-thigh, even if the new cloth covered nothing', () =>
    fc.assert(
      fc.property(
        fc.record({
          halfWidth: fc.integer({ min: 40, max: 60 }),
          raise: fc.integer({ min: 3, max: 12 }).map((tenths) => tenths / 10),
          wornSleeve: fc.constantFrom(0, 0.5, 1.95),
        }),
        fc.constantFrom('top', 'dress', 'skirt', 'trousers'),
        fc.integer({ min: -5, max: 12 }).map((tenths) => tenths / 10),
        (build, kind, hem) => {
          const body = dummyBody(build);
          const { picture } = underlayOf(body, kind, { fit: { ...NO_FIT, hem } });
          const { shoulder, hip, knee } = body.pose;
          const midThigh = between(hip.left, knee.left, 0.48).y;
          const trunk = steps(shoulder.left.y + 0.25 * SPAN, midThigh, 60).flatMap((y) =>
            steps(210, 270, 20).map((x) => point(x, y)),
          );
          expect(trunk.filter((at) => isSkin(colourAt(picture, at)))).toEqual([]);
        },
      ),
      { seed: 9, numRuns: 12 },
    ));

  it('paints no skin at all on someone whose neck is covered', () => {
    const body = repainted(dummyBody({ wornSleeve: 1.95 }), (region) =>
      region === Region.TorsoSkin ? [Region.UpperCloth, COLOURS.top] : undefined,
    );
    const picture = dress(body, shortDress());
    const bared = [...body.regions.data.keys()]
      .filter((i) => [Region.UpperCloth, Region.LowerCloth].includes(body.regions.data[i]))
      .filter((i) => isSkin(colourAt(picture, pointOf(picture, i))));
    expect(bared).toEqual([]);
  });
});
