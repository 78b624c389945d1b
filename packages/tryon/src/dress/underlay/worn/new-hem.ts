import { cross, dot, type Pair, type Point, point } from '../../../geometry/point.ts';
import { steps } from '../../../geometry/series.ts';
import { indexAt, inFrame } from '../../../raster/resample.ts';
import { stepFrom } from '../../figure/probe.ts';
import { depthOfLevel, sliceAt } from '../../figure/trunk.ts';
import type { UnderlayRequest } from '../../types.ts';

/** Kept cloth widens by this much for each pixel below the hem or cuff that it comes out of. */
export const FLARE = 0.4;
/** In spans: a hem is measured this far above its lowest point, where it has its full width. */
const HEM_CURVE = 0.12;

export interface NewHem {
  corners: Pair<Point>;
  /** How many pixels below the corners a point is. */
  below(x: number, y: number): number;
  /** Whether cloth at a point could have come out from under the hem. */
  isUnder(x: number, y: number): boolean;
}

export function measureHem({ body, figure, fit, cover, sleeveCover }: UnderlayRequest): NewHem {
  const curve = HEM_CURVE * body.span;
  const { centre, across } = sliceAt(figure.trunk, depthOfLevel(figure.trunk, fit.hem) - curve);
  const covered = steps(-2 * body.span, 2 * body.span, 400).filter((offset) => {
    const p = stepFrom(centre, across, offset);
    const i = indexAt(cover, p);
    return inFrame(cover, p) && cover.data[i] > 127 && sleeveCover.data[i] < 128;
  });
  const [left, right] = [covered.at(0) ?? 0, covered.at(-1) ?? 0];
  const below = (x: number, y: number) => cross(across, point(x - centre.x, y - centre.y));
  return {
    corners: { left: stepFrom(centre, across, left), right: stepFrom(centre, across, right) },
    below,
    isUnder(x, y) {
      const sideways = dot(across, point(x - centre.x, y - centre.y));
      const room = 2 + FLARE * Math.max(0, below(x, y) - curve);
      return sideways > left - room && sideways < right + room;
    },
  };
}
