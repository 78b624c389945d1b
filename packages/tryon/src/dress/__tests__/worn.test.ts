import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { dress } from '../dress.ts';
import { regionAt } from '../figure/probe.ts';
import { rgbGap } from '../underlay/pixels.ts';
import { withScraps } from '../underlay/worn/scraps.ts';
import { withTrueShoes } from '../underlay/worn/true-shoes.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment } from './dummy.ts';
import { isWornTop, along, repainted } from './beneath.ts';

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
