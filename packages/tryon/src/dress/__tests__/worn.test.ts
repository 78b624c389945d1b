import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { distance, point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { maskWhere } from '../../raster/create.ts';
import { indexAt, pointOf } from '../../raster/resample.ts';
import { putOn as dress } from '../dress.ts';
import { regionAt } from '../figure/probe.ts';
import { backdropBrush } from '../underlay/fill/backdrop.ts';
import { straysOf } from '../underlay/fill/strays.ts';
import { rgbGap } from '../underlay/pixels.ts';
import { withEvenHem } from '../underlay/worn/even-hem.ts';
import { withScraps } from '../underlay/worn/scraps.ts';
import { wrinklesOf } from '../underlay/worn/thin-sleeves.ts';
import { withTrueShoes } from '../underlay/worn/true-shoes.ts';
import { neckOf } from '../underlay/worn/worn-neck.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment, isCloth } from './dummy.ts';
import { along, NO_FIT, repainted, underlayOf, vest } from './beneath.ts';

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

  it('count as the worn top where they passed for arm but have its very colour', () => {
    const WHITE = [250, 250, 250];
    const spur = point(193, 240);
    const body = repainted(dummyBody({ raise: 0.05, topColourAt: () => WHITE }), (_, { x, y }) =>
      y === spur.y && x > 190 && x < 202 ? [Region.LeftArm, WHITE] : undefined,
    );
    expect(regionAt(withScraps(body), point(200, spur.y))).toBe(Region.UpperCloth);
  });

  it('count as a vivid top where they have its hue, even in shade and far from it', () => {
    const { x, y } = dummyBody().pose.wrist.left;
    const gap = point(Math.round(x), Math.round(y));
    const body = repainted(dummyBody({ topColourAt: () => [210, 10, 30] }), (_, p) =>
      p.x === gap.x && p.y === gap.y ? [Region.LeftArm, [110, 5, 15]] : undefined,
    );
    expect(regionAt(withScraps(body), gap)).toBe(Region.UpperCloth);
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

describe('beside an erased top', () => {
  it('a door frame is not taken for a wisp', () => {
    const body = repainted(dummyBody({ raise: 0.9 }), (region, { x }) =>
      region === Region.Background && x >= 182 && x <= 184 ? [region, COLOURS.hair] : undefined,
    );
    expect(straysOf(body).filter(({ y, from }) => y > 200 && from < 186)).toEqual([]);
  });

  it.each([
    ['hair', Region.Hair],
    ['backdrop', Region.Background],
  ])('no wisp is left floating, whether it passed for %s or not', (_, label) => {
    const wisp = point(167, 152);
    const body = repainted(dummyBody({ wornSleeve: 0.9, raise: 0.05 }), (region, { x, y }) =>
      region === Region.Background && Math.abs(x - wisp.x) < 3 && Math.abs(y - wisp.y) < 9
        ? [label, COLOURS.hair]
        : undefined,
    );
    expect(colourAt(body.photo, wisp)).toEqual(COLOURS.hair);
    expect(colourAt(dress(body, vest()), wisp)).toEqual(COLOURS.ground);
  });
});

describe('a worn sleeve that peeps out from behind the hip', () => {
  it('loses its wrinkles, and keeps its width', () => {
    const body = repainted(dummyBody({ raise: 0.9 }), (_, { x, y }) =>
      x > 286 && x <= (y % 16 < 5 ? 296 : 292) && y >= 280 && y < 360
        ? [Region.UpperCloth, COLOURS.top]
        : undefined,
    );
    const wrinkles = wrinklesOf(body);
    expect(wrinkles).toContainEqual({ y: 322, from: 293, to: 297 });
    expect(wrinkles.filter(({ from }) => from <= 292)).toEqual([]);
  });
});

describe('a kept sleeve', () => {
  const forearm = along(dummyBody(), 'elbow', 'wrist', 0.4);
  const shownOf = (isDark) => {
    const body = repainted(dummyBody({ wornSleeve: 1.95 }), (region, p) =>
      region === Region.UpperCloth
        ? [region, isDark(p) ? [70, 70, 70] : [190, 190, 190]]
        : undefined,
    );
    const picture = dress(body, dummyGarment({ sleeve: 'short' }));
    return colourAt(picture, point(forearm.x, 4 * Math.round(forearm.y / 4)))[1];
  };

  it('loses the depth of a shadow that the worn top had cast', () => {
    expect(shownOf((p) => distance(p, forearm) < 9)).toBeGreaterThan(100);
  });

  it('keeps its stripes', () => {
    expect(shownOf(({ y }) => y % 4 < 2)).toBe(70);
  });
});

describe('a raised hood', () => {
  const GREY = [150, 150, 155];
  const hooded = () =>
    repainted(dummyBody({ wornSleeve: 1.95 }), (region, { x, y }) => {
      if (region === Region.Face || region === Region.TorsoSkin) return undefined;
      const isHood = Math.hypot(x - 240, 0.8 * (y - 84)) < 42;
      if (isHood) return [y < 105 ? Region.Hair : Region.UpperCloth, GREY];
      if (region === Region.Hair) return [Region.UpperCloth, GREY];
      return region === Region.UpperCloth ? [region, GREY] : undefined;
    });

  it('is told from hair by being of the same cloth as the top', () => {
    expect(neckOf(hooded())).toBe('hooded');
    expect(neckOf(dummyBody())).toBe('bare');
  });

  it('stays whole, and lies over a close collar', () => {
    const picture = dress(hooded(), dummyGarment({ neckDepth: 6 }));
    for (const at of [point(206, 84), point(216, 120), point(240, 130)])
      expect(rgbGap(colourAt(picture, at), GREY)).toBeLessThan(20);
    expect(isCloth(colourAt(picture, point(240, 235)))).toBe(true);
  });

  it('keeps the worn sleeves with it, even under a vest', () => {
    const body = hooded();
    expect(rgbGap(colourAt(dress(body, vest()), body.pose.elbow.left), GREY)).toBeLessThan(20);
  });
});

describe('what lay behind erased cloth', () => {
  it('carries on the slanting beams of a busy backdrop', () => {
    const isBeam = ({ x, y }) => (((x + 2 * y) / 36) | 0) % 2 === 0;
    const isBulk = ({ x, y }) => x > 150 && x < 215 && y > 104 && y < 135;
    const body = repainted(dummyBody(), (region, p) => {
      if (region !== Region.Background) return undefined;
      if (isBulk(p)) return [Region.UpperCloth, COLOURS.top];
      return [region, isBeam(p) ? [30, 30, 30] : COLOURS.ground];
    });
    const picture = dress(body, dummyGarment());
    const erased = steps(104, 114, 11).flatMap((y) => steps(150, 180, 31).map((x) => point(x, y)));
    const right = erased.filter((p) => colourAt(picture, p)[1] < 135 === isBeam(p));
    expect(right.length).toBeGreaterThan(0.75 * erased.length);
  });

  it('is hair, between a hanging lock and the neck', () => {
    const body = repainted(dummyBody(), (region, { x, y }) => {
      if (x > 262 && x < 280 && y > 60 && y < 125) return [Region.Hair, COLOURS.hair];
      return x > 256 && x <= 262 && y > 94 && y < 112
        ? [Region.UpperCloth, COLOURS.top]
        : undefined;
    });
    expect(rgbGap(colourAt(dress(body, vest()), point(261, 98)), COLOURS.hair)).toBeLessThan(40);
  });

  it('is the trousers, where a hand that lies on them is trimmed', () => {
    const edge = point(222, 300);
    const body = repainted(dummyBody(), (_region, { x, y }) =>
      x > 200 && x < 225 && y > 285 && y < 312 ? [Region.LeftArm, COLOURS.skin] : undefined,
    );
    const picture = { ...body.photo, data: new Uint8Array(body.photo.data) };
    backdropBrush(picture, body)(indexAt(picture, edge), 1);
    expect(colourAt(picture, edge)).toEqual(COLOURS.trousers);
  });
});

describe('the nook between hair and a raised arm', () => {
  it('keeps its shade where the sleeve below it is erased', () => {
    const SHADE = [170, 170, 170];
    const body = repainted(dummyBody(), (_, { x, y }) => {
      if (x < 276 || x > 310 || y < 60 || y > 135) return undefined;
      if (y > 104) return [Region.UpperCloth, COLOURS.top];
      return x > 294 ? [Region.RightArm, COLOURS.skin] : [Region.Background, SHADE];
    });
    const picture = dress(body, dummyGarment());
    for (const at of [point(278, 102), point(285, 102), point(285, 108)])
      expect(rgbGap(colourAt(picture, at), SHADE)).toBeLessThan(20);
  });
});

describe('under new trousers', () => {
  it.each([
    ['filled in between garments of one colour', COLOURS.trousers, Region.UpperCloth],
    ['left between garments that differ', COLOURS.top, Region.LowerCloth],
  ])("a notch in the worn top's hem is %s", (_, colour, label) => {
    const body = repainted(dummyBody({ topColourAt: () => colour }), (region, { x, y }) =>
      region === Region.UpperCloth && Math.abs(x - 230) < 12 && y > 262
        ? [Region.LowerCloth, COLOURS.trousers]
        : undefined,
    );
    expect(regionAt(withEvenHem(body), point(230, 274))).toBe(label);
    expect(regionAt(withEvenHem(body), point(230, 284))).toBe(Region.LowerCloth);
  });

  it('a patch of the old ones that passed for the top does not stay in front', () => {
    const patch = point(262, 340);
    const body = repainted(dummyBody(), (_, p) =>
      distance(p, patch) < 7 ? [Region.UpperCloth, COLOURS.top] : undefined,
    );
    const cover = maskWhere(body.photo, (i) => pointOf(body.photo, i).y > 260);
    const { inFront } = underlayOf(body, 'trousers', { cover, fit: { ...NO_FIT, hem: 2 } });
    expect(inFront.data[indexAt(inFront, patch)]).toBe(0);
    expect(inFront.data[indexAt(inFront, point(240, 270))]).toBe(255);
  });
});
