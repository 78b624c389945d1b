import { hangsFromShoulders } from '@ar-clothing/contract';
import { add, between, point, type Point, subtract, turned, unit } from '../../geometry/point.ts';
import { bestOf } from '../../geometry/series.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above } from '../../raster/sets.ts';
import { chanceOfChoice, pointsOf, suggestCut } from '../cut.ts';
import { GARMENT_PARTS } from './head-format.ts';
import { chanceOf, type Look, pointsIn } from './look.ts';

/** In degrees: a tilt is sought this far from what the points show. Less than the least is not worth blurring a print for. */
const TILT = { search: 7, least: 2, most: 40 };
/** An outline this much more symmetric about a level line than an upright one may lie on its side. */
const SIDEWAYS = 0.02;
/** A quarter turn must add this much certainty. */
const GAIN = 0.05;

/** How sure the head is of the points that every garment of the kind it sees has. */
function certaintyOf(look: Look): number {
  const seen = pointsIn(look);
  const names = pointsOf({ ...suggestCut(look.choices), sleeve: 'none' });
  const mean = names.reduce((sum, name) => sum + seen[name].certainty, 0) / names.length;
  // Turned the wrong way, most things pass for a skirt.
  return mean * (1 - 0.4 * chanceOfChoice(look.choices, 'skirt'));
}

export const isMoreUpright = (other: Look, than: Look): boolean =>
  certaintyOf(other) > certaintyOf(than) + GAIN;

/** Gives the share of the garment whose mirror image is garment too, once it is turned clockwise. */
function symmetryOf(look: Look): (degrees: number) => number {
  const mask = above(chanceOf(look, ...GARMENT_PARTS), 0.5);
  const [across, down] = [look.box.width / mask.width, look.box.height / mask.height];
  const samples: Point[] = [];
  eachCovered(mask, (i, x, y) => i % 7 === 0 && samples.push(point(x * across, y * down)));
  return (degrees) => {
    const [nx, ny] = [Math.cos, Math.sin].map((of) => of((-degrees * Math.PI) / 180));
    const axis = samples.reduce((sum, { x, y }) => sum + x * nx + y * ny, 0) / samples.length;
    const matched = samples.filter(({ x, y }) => {
      const away = 2 * (x * nx + y * ny - axis);
      const opposite = point((x - away * nx) / across, (y - away * ny) / down);
      return inFrame(mask, opposite) && mask.data[indexAt(mask, opposite)];
    });
    return matched.length / (samples.length || 1);
  };
}

/** The quarter turns that are worth a look of their own. A half turn is not: a skirt would pass for a tee. */
export function turnsToTry(look: Look): number[] {
  const symmetry = symmetryOf(look);
  const near = (degrees: number) =>
    Math.max(...[-12, -6, 0, 6, 12].map((by) => symmetry(degrees + by)));
  return near(90) > near(0) + SIDEWAYS ? [90, -90] : [];
}

/** The degrees clockwise that would bring the garment's middle line upright. */
export function tiltOf(look: Look): number {
  const seen = pointsIn(look);
  const top = hangsFromShoulders(suggestCut(look.choices).kind) ? 'shoulder' : 'waist';
  const [left, right] = [seen[`${top}Left`], seen[`${top}Right`]];
  const middle = unit(subtract(between(seen.hemLeft, seen.hemRight), between(left, right)));
  const down = add(add(middle, middle), turned(unit(subtract(right, left))));
  const rough = Math.round((Math.atan2(down.x, down.y) * 180) / Math.PI);
  const symmetry = symmetryOf(look);
  const tilt = bestOf(
    rough - TILT.search,
    rough + TILT.search,
    (degrees) => symmetry(degrees) - 0.003 * Math.abs(degrees - rough),
  );
  return Math.abs(tilt) >= TILT.least && Math.abs(tilt) < TILT.most ? tilt : 0;
}
