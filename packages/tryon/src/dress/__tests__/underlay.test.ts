import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { mirrored, read, svg } from '../../garment/__tests__/flat-lay.ts';
import { between, point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { pointOf } from '../../raster/resample.ts';
import { putOn as dress } from '../dress.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment, isCloth, SPAN } from './dummy.ts';
import {
  isSkin,
  isWornTop,
  along,
  vest,
  shortDress,
  NO_FIT,
  repainted,
  underlayOf,
} from './beneath.ts';

describe('what shows beneath a new garment', () => {
  it('is the neck under a deep neckline, but neither the chest nor the worn top', () => {
    const picture = dress(dummyBody(), dummyGarment({ neckDepth: 66 }));
    expect(isSkin(colourAt(picture, point(240, 135)))).toBe(true);
    const below = steps(162, 180, 19).map((y) => colourAt(picture, point(240, y)));
    expect(below.filter(isSkin)).toEqual([]);
    expect(below.filter(isWornTop)).toEqual([]);
  });

  it("is a lining in the new cloth's own colour below the skin's limit", () => {
    const picture = dress(dummyBody(), dummyGarment({ sleeve: 'none', neckDepth: 90 }));
    expect(isCloth(colourAt(picture, point(240, 168)))).toBe(true);
  });

  it('is the worn top in the open front of a cardigan', () => {
    const picture = dress(dummyBody(), dummyGarment({ neckDepth: 90 }));
    for (const y of [135, 168]) expect(isWornTop(colourAt(picture, point(240, y)))).toBe(true);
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
