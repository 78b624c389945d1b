import { describe, expect, it } from 'vitest';
import { isArm, Layer, Region } from '../../body/types.ts';
import { between, point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { colourDistance } from '../../raster/__tests__/colour-distance.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { dress } from '../dress.ts';
import {
  colourAt,
  COLOURS,
  dummyBody,
  dummyGarment,
  dummyTrousers,
  isCloth,
  isCoat,
  isDenim,
  isSkin,
  isWornTop,
  repainted,
  tryOn,
} from './dummy.ts';

const countOf = (picture, test) =>
  area(maskWhere(picture, (i) => test([...picture.data.subarray(4 * i, 4 * i + 3)])));
const widthAt = (picture, y, test) =>
  steps(0, 479, 480).filter((x) => test(colourAt(picture, point(x, y)))).length;
const isPerson = (colour) => colourDistance(colour, COLOURS.ground) > 30;

/** A wide coat to the knee, open below the waist. */
const inCoat = () =>
  repainted(dummyBody({ wornSleeve: 1.95, raise: 0.7 }), (region, { x, y }) => {
    const across = Math.abs(x - 240);
    const isCoat =
      region === Region.UpperCloth ||
      (y > 130 && y < 400 && across < 72 && (y < 280 || across > 25));
    return isCoat && !isArm(region) && region !== Region.Hair
      ? [Region.UpperCloth, COLOURS.coat, Layer.Coat]
      : undefined;
  });

describe('the body under the clothes', () => {
  it('does not take on the bulk of a coat', () => {
    const [plain, coated] = [dummyBody({ raise: 0.7 }), inCoat()].map(
      (body) =>
        widthAt(tryOn(body, dummyGarment()), 265, isPerson) -
        widthAt(tryOn(body, dummyGarment()), 265, isSkin),
    );
    expect(coated).toBeLessThan(1.15 * plain);
  });

  it('is not slimmed when it is large', () => {
    const body = dummyBody({ halfWidth: 70, raise: 1.3 });
    for (const y of [200, 240, 270])
      expect(widthAt(tryOn(body, dummyGarment()), y, isCloth)).toBeGreaterThan(132);
  });

  it('wears a loose cut more loosely than a fitted one', () => {
    const [fitted, loose] = [44, 72].map((halfWidth) =>
      widthAt(tryOn(dummyBody({ raise: 1.3 }), dummyGarment({ halfWidth })), 250, isCloth),
    );
    expect(loose).toBeGreaterThan(1.1 * fitted);
  });
});

describe('worn things', () => {
  it('go whole: no tail of a coat is left under a top, and the trousers run up to its hem', () => {
    const picture = tryOn(inCoat(), dummyGarment());
    expect(countOf(picture, isCoat)).toBe(0);
    for (const y of [320, 360, 390])
      expect(colourDistance(colourAt(picture, point(208, y)), COLOURS.trousers)).toBeLessThan(25);
    expect(colourDistance(colourAt(picture, point(174, 380)), COLOURS.ground)).toBeLessThan(6);
  });

  it('leave no scrap of a wide sleeve beside the part that is kept', () => {
    const body = repainted(dummyBody({ wornSleeve: 1.95, raise: 1.4 }), (region, { x, y }) =>
      region === Region.Background && x > 50 && x < 150 && y > 160 && y < 260
        ? [Region.UpperCloth, COLOURS.top]
        : undefined,
    );
    const picture = tryOn(body, dummyGarment({ sleeve: 'short' }));
    expect(isWornTop(colourAt(picture, between(body.pose.elbow.left, body.pose.wrist.left)))).toBe(
      true,
    );
    expect(widthAt(picture, 215, isWornTop)).toBe(0);
  });

  it('meet a new hem no wider than it, when a full skirt is kept', () => {
    const body = repainted(dummyBody({ raise: 1.3 }), (_, { x, y }) =>
      y > 250 && y < 520 && Math.abs(x - 240) < 110
        ? [Region.UpperCloth, COLOURS.coat, Layer.Dress]
        : undefined,
    );
    const picture = tryOn(body, dummyGarment());
    const hem = steps(250, 350, 101).findLast((y) => widthAt(picture, y, isCloth) > 80);
    expect(widthAt(picture, hem + 10, isCoat)).toBeLessThan(
      widthAt(picture, hem - 8, isCloth) + 16,
    );
    expect(widthAt(picture, 500, isCoat)).toBeGreaterThan(200);
  });

  it.each([Region.Carried, Region.Scarf])(
    'stay in front if they are carried or draped: region %i',
    (region) => {
      const body = repainted(dummyBody(), (_, { x, y }) =>
        x > 200 && x < 232 && y > 125 && y < 250 ? [region, COLOURS.coat] : undefined,
      );
      expect(colourAt(tryOn(body, dummyGarment()), point(216, 200))).toEqual(COLOURS.coat);
    },
  );

  it('take with them a strap that hung from them alone, and never the head', () => {
    const body = repainted(inCoat(), (region, { x, y }) => {
      if (x >= 312 && x < 330 && y > 340 && y < 380) return [Region.Carried, COLOURS.print];
      const isBesideHead = Math.abs(x - 240) < 36 && y > 40 && y < 116;
      return isBesideHead && region === Region.Background ? [Region.Hair, COLOURS.hair] : undefined;
    });
    const picture = tryOn(body, dummyGarment({ sleeve: 'none', neckDepth: 70 }), { bare: true });
    expect(colourDistance(colourAt(picture, point(320, 360)), COLOURS.ground)).toBeLessThan(6);
    for (const p of [body.pose.nose, point(208, 60)])
      expect(colourAt(picture, p)).toEqual(colourAt(body.photo, p));
  });

  it('are cut at the hips when a dress would hide new trousers', () => {
    const body = repainted(dummyBody({ raise: 0.7 }), (_, { x, y }) =>
      y > 200 && y < 450 && Math.abs(x - 240) < 55
        ? [Region.UpperCloth, COLOURS.top, Layer.Dress]
        : undefined,
    );
    const picture = tryOn(body, dummyTrousers());
    expect(isWornTop(colourAt(picture, point(240, 240)))).toBe(true);
    expect(isDenim(colourAt(picture, point(215, 330)))).toBe(true);
    expect(widthAt(picture, 400, (colour) => colourDistance(colour, COLOURS.top) < 30)).toBe(0);
  });
});

describe('an outfit', () => {
  it.each([
    ['hip', 230],
    ['waist', 150],
  ])('has a top to the %s over its trousers, with nothing of the old between', (length, hemY) => {
    const outfit = [dummyGarment({ length, hemY }), dummyTrousers()];
    const picture = tryOn(dummyBody(), outfit);
    const line = steps(180, 500, 160).map((y) => colourAt(picture, point(262, y)));
    const hem = line.findLastIndex(isCloth);
    expect(line.slice(0, hem).every(isCloth)).toBe(true);
    expect(line.slice(hem + 2).every(isDenim)).toBe(true);
    expect(Buffer.compare(picture.data, tryOn(dummyBody(), outfit.toReversed()).data)).toBe(0);
  });
});

describe('advice', () => {
  const adviceOn = (body) => dress(body, [dummyGarment()]).advice;

  it('is empty when all is well', () => expect(adviceOn(dummyBody())).toEqual([]));

  it('names loose clothes', () => expect(adviceOn(inCoat())).toEqual(['loose_clothes']));

  it('names a turned body', () => {
    const body = dummyBody();
    body.pose.shoulder.left.z = 400;
    expect(adviceOn(body)).toContain('side_on');
  });

  it('names something in the way', () => {
    const body = repainted(dummyBody(), (_, { x, y }) =>
      Math.abs(x - 240) < 42 && y > 150 && y < 270 ? [Region.Carried, COLOURS.coat] : undefined,
    );
    expect(adviceOn(body)).toEqual(['in_the_way']);
  });

  it('names a person who is far off', () =>
    expect(adviceOn(dummyBody({ height: 1500 }))).toEqual(['too_far']));

  it('names an unsure reading', () => {
    const body = dummyBody();
    body.confidence.data.fill(90);
    expect(adviceOn(body)).toEqual(['unclear']);
  });

  it('comes with the kinds of garment that the photo cannot show', () => {
    expect(dress(dummyBody({ height: 250 }), [dummyGarment()]).unfitKinds).toEqual([
      'trousers',
      'skirt',
    ]);
  });
});
