import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { between, point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { colourDistance } from '../../raster/__tests__/colour-distance.ts';
import { pointOf } from '../../raster/resample.ts';
import { dress } from '../dress.ts';
import {
  colourAt,
  COLOURS,
  dummyBody,
  dummyGarment,
  dummyShorts,
  isCloth,
  isSkin,
  isWornTop,
  repainted,
  tryOn,
} from './dummy.ts';
import fc from 'fast-check';

const along = (body, from, to, first, last) =>
  steps(first, last, 8).map((share) => between(body.pose[from].left, body.pose[to].left, share));
const allAre = (test, picture, points) =>
  expect(points.filter((p) => !test(colourAt(picture, p)))).toEqual([]);
const vest = () => dummyGarment({ sleeve: 'none' });
const shortDress = () =>
  dummyGarment({ kind: 'dress', sleeve: 'none', length: 'thigh', hemY: 330 });
const inShorts = (body) =>
  Object.assign(
    repainted(body, (region, { y }) =>
      region === Region.LowerCloth && y > 420 ? [Region.LegSkin, COLOURS.skin] : undefined,
    ),
    { wornHem: { left: 1.1, right: 1.1 } },
  );
const skinWhereClothWas = (body, picture) =>
  [...body.regions.data.keys()]
    .filter((i) => [Region.UpperCloth, Region.LowerCloth].includes(body.regions.data[i]))
    .map((i) => pointOf(picture, i))
    .filter((p) => isSkin(colourAt(picture, p)));

describe('skin that is already bare', () => {
  it.each([0.5, 1.5])('is continued to the shoulder from a cuff at %d', (wornSleeve) => {
    const body = dummyBody({ wornSleeve });
    const { picture, advice } = dress(body, [vest()]);
    allAre(isSkin, picture, [
      ...along(body, 'shoulder', 'elbow', 0.3, 1),
      ...along(body, 'elbow', 'wrist', 0, 0.9),
    ]);
    expect(advice).not.toContain('covered_arms');
  });

  it('is continued round a bent elbow without a hole', () => {
    const body = dummyBody({ wornSleeve: 1.5, raise: 0.8, bend: 1.6 });
    allAre(
      isSkin,
      tryOn(body, dummyGarment({ sleeve: 'short' })),
      along(body, 'elbow', 'wrist', -0.1, 0.9),
    );
  });

  it('is continued from the shin up to a short hem', () => {
    const body = inShorts(dummyBody());
    allAre(isSkin, tryOn(body, shortDress()), along(body, 'hip', 'knee', 0.85, 1.2));
  });

  it('is continued round the neck, but not down the chest', () => {
    const picture = tryOn(dummyBody(), dummyGarment({ sleeve: 'none', neckDepth: 90 }));
    allAre(isSkin, picture, [point(240, 135)]);
    allAre(isCloth, picture, [point(240, 168)]);
  });

  it('is not continued where the reading is unsure of it', () => {
    const body = dummyBody({ wornSleeve: 1.5 });
    body.confidence.data.fill(100);
    expect(skinWhereClothWas(body, tryOn(body, vest()))).toEqual([]);
  });
});

describe('what the photo covers', () => {
  it.each([
    ['a vest', vest],
    ['a T-shirt', () => dummyGarment({ sleeve: 'short' })],
  ])('stays covered by its sleeves under %s, until the shopper asks', (_, garment) => {
    const body = dummyBody({ wornSleeve: 1.95 });
    const forearm = along(body, 'elbow', 'wrist', 0, 0.8);
    const [kept, bared] = [false, true].map((bare) => dress(body, [garment()], { bare }));
    allAre(isWornTop, kept.picture, forearm);
    expect(kept.advice).toContain('covered_arms');
    allAre(isSkin, bared.picture, forearm);
    expect(bared.advice).not.toContain('covered_arms');
  });

  it.each([
    ['a short dress', shortDress],
    ['shorts', dummyShorts],
  ])('stays covered by its trousers under %s, until the shopper asks', (_, garment) => {
    const body = dummyBody();
    const shin = along(body, 'knee', 'ankle', 0, 0.8);
    const [kept, bared] = [false, true].map((bare) => dress(body, [garment()], { bare }));
    allAre((colour) => colourDistance(colour, COLOURS.trousers) < 20, kept.picture, shin);
    expect(kept.advice).toContain('covered_legs');
    allAre(isSkin, bared.picture, shin);
    expect(colourAt(bared.picture, point(240, 500))).toEqual(COLOURS.ground);
  });

  it('shows no new skin on someone in a headscarf with a speck of neck', () => {
    const body = repainted(dummyBody({ wornSleeve: 1.95 }), (region, { x, y }) =>
      region === Region.TorsoSkin && (y > 108 || Math.abs(x - 240) > 3)
        ? [Region.Scarf, COLOURS.coat]
        : undefined,
    );
    const picture = tryOn(body, shortDress());
    expect(skinWhereClothWas(body, picture)).toEqual([]);
    expect(colourAt(picture, point(240, 116))).toEqual(COLOURS.coat);
  });

  it('keeps the legs under a top that reaches the knee, even if the shopper asks', () => {
    const body = dummyBody();
    const picture = tryOn(body, dummyGarment({ length: 'knee', hemY: 330 }), { bare: true });
    allAre(isCloth, picture, along(body, 'hip', 'knee', 0, 0.85));
    expect(skinWhereClothWas(body, picture).filter(({ y }) => y > 290)).toEqual([]);
  });

  it('shows the worn top in the open front of a cardigan', () => {
    allAre(isWornTop, tryOn(dummyBody(), dummyGarment({ neckDepth: 90 })), [
      point(240, 135),
      point(240, 168),
    ]);
  });

  it('is never bared from chest to mid-thigh', () =>
    fc.assert(
      fc.property(
        fc.record({
          halfWidth: fc.integer({ min: 40, max: 60 }),
          raise: fc.integer({ min: 4, max: 12 }).map((tenths) => tenths / 10),
          wornSleeve: fc.constantFrom(0, 0.5, 1.95),
        }),
        fc.constantFrom(
          [vest()],
          [shortDress()],
          [dummyShorts()],
          [dummyGarment({ sleeve: 'none', length: 'waist', hemY: 150 }), dummyShorts()],
        ),
        (build, outfit) => {
          const picture = tryOn(dummyBody(build), outfit, { bare: true });
          const trunk = steps(168, 347, 60).flatMap((y) =>
            steps(212, 268, 20).map((x) => point(x, y)),
          );
          allAre((colour) => !isSkin(colour), picture, trunk);
        },
      ),
      { seed: 9, numRuns: 12 },
    ));
});

it('bares no arm when one is cloth all over and only the other seems bare', () => {
  const body = repainted(dummyBody({ wornSleeve: 1.3 }), (region) =>
    region === Region.LeftArm ? [Region.UpperCloth, COLOURS.top] : undefined,
  );
  const { picture, advice } = dress(body, [dummyGarment({ sleeve: 'short' })]);
  allAre(isWornTop, picture, along(body, 'elbow', 'wrist', 0, 0.2));
  allAre((colour) => !isSkin(colour), picture, along(body, 'elbow', 'wrist', 0, 0.8));
  expect(advice).toContain('covered_arms');
});
