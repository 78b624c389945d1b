import { describe, expect, it } from 'vitest';
import { between, distance, point } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { median, steps } from '../../geometry/series.ts';
import { pointOf } from '../../raster/resample.ts';
import { reliefOf } from '../cloth/relief.ts';
import { smoothOutline } from '../cloth/smooth-outline.ts';
import { radiusAt } from '../figure/limb.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { sleeveCreases } from '../fit/upper/upper-creases.ts';
import { colourAt, dummyBody, dummyGarment, SPAN, tryOn } from './dummy.ts';
import fc from 'fast-check';

const BOX = { left: 0, top: 0, width: 60, height: 60 };
const at = (x, y) => y * BOX.width + x;

/** `paint` gives a pixel's opacity and grey level. */
function layerOf(paint) {
  const pixels = Array.from({ length: BOX.width * BOX.height }, (_, i) => paint(pointOf(BOX, i)));
  return {
    ...BOX,
    ...reliefOf([], BOX),
    piece: {},
    alpha: Float32Array.from(pixels, ([alpha]) => alpha),
    colour: Uint8ClampedArray.from(pixels.flatMap(([, level]) => [level, level, level])),
    slope: new Float32Array(2 * pixels.length).fill(0.4),
  };
}

describe('a crease', () => {
  const crease = {
    from: point(5, 30),
    to: point(55, 30),
    bow: 0,
    wave: 0,
    widths: [4, 4],
    steepness: 0.6,
    peak: 0.5,
  };

  it('is a shaded valley under a ridge, whichever way it is drawn', () => {
    for (const each of [crease, { ...crease, from: crease.to, to: crease.from }]) {
      const { rise, hollow } = reliefOf([each], BOX);
      expect(rise[at(30, 26)]).toBeGreaterThan(1);
      expect(rise[at(30, 30)]).toBeLessThan(0);
      expect(hollow[at(30, 30)]).toBeGreaterThan(0.3);
      expect([rise[at(3, 30)], rise[at(30, 45)]]).toEqual([0, 0]);
    }
  });

  it('stays smooth and bounded wherever it lies, in the box or out of it', () => {
    const place = fc.record({
      x: fc.integer({ min: -60, max: 120 }),
      y: fc.integer({ min: -60, max: 120 }),
    });
    const property = fc.property(place, place, (from, to) => {
      const { rise } = reliefOf([{ ...crease, from, to, bow: 0.1 }], BOX);
      expect(rise.every((height) => Math.abs(height) < 4)).toBe(true);
    });
    fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('reaches the middle of the sleeve at a bent elbow, and is no mere scratch', () => {
    const { arms } = measureFigure(dummyBody({ raise: 0.9, bend: -1.7 }));
    const lengths = sleeveCreases(arms.left, 2, SPAN).map(({ from, to }) => distance(from, to));
    expect(Math.min(...lengths)).toBeGreaterThan(radiusAt(arms.left, 1));
  });
});

describe('the outline', () => {
  it('loses specks and the pale rim of the ground, and keeps a thin strap', () => {
    const layer = layerOf(({ x, y }) => {
      if (x < 20 || x === 40 || (x === 30 && y === 30)) return [1, 40];
      return x === 20 ? [0.6, 250] : [0, 0];
    });
    smoothOutline(layer, 1);
    expect(layer.alpha[at(30, 30)]).toBe(0);
    expect(layer.alpha[at(40, 30)]).toBe(1);
    expect(layer.colour[3 * at(20, 30)]).toBe(40);
  });
});

describe('plain cloth', () => {
  function worn(level, body) {
    const garment = dummyGarment();
    garment.texture.data = garment.texture.data.map((v, i) => (i % 4 < 3 ? level : v));
    const picture = tryOn(body, garment);
    return (from, to) => steps(0, 1, 40).map((t) => colourAt(picture, between(from, to, t))[1]);
  }

  it.each([25, 230])('of level %i keeps its colour, and shows folds', (level) => {
    const levels = worn(level, dummyBody())(point(205, 200), point(275, 260));
    expect(Math.abs(median(levels) - level)).toBeLessThan(14);
    expect(Math.max(...levels) - Math.min(...levels)).toBeGreaterThan(8);
  });

  it('keeps a faint seam on white where the light falls', () => {
    const [white, seam] = [248, 232].map((level) =>
      median(worn(level, dummyBody())(point(215, 140), point(250, 140))),
    );
    expect(white - seam).toBeGreaterThan(12);
  });

  it('stays cream when it is cream', () => {
    const garment = dummyGarment();
    garment.texture.data = garment.texture.data.map((v, i) => [252, 244, 218, v][i % 4]);
    const [red, , blue] = colourAt(tryOn(dummyBody(), garment), point(240, 190));
    expect(red - blue).toBeGreaterThan(29);
  });

  it('shows a dark sleeve apart from the trunk that it crosses', () => {
    const body = dummyBody({ raise: 0.1, bend: -1.6 });
    const forearm = atIndex([body.pose.elbow.left, body.pose.wrist.left], 0.5);
    const below = (by) => point(forearm.x, forearm.y + by);
    const along = worn(60, body);
    expect(Math.min(...along(below(8), below(22)))).toBeLessThan(
      0.7 * Math.max(...along(below(-10), forearm)),
    );
  });
});
