import type { GarmentLength } from '@ar-clothing/contract';
import type { Body } from '../../body/types.ts';
import { Panel } from '../../garment/types.ts';
import {
  dot,
  forBothSides,
  type Pair,
  point,
  type Side,
  SIDES,
  subtract,
} from '../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { steps, valueAt } from '../../geometry/series.ts';
import { drapeSide, EASE, wrapRow } from '../cloth/drape.ts';
import type { Vertex } from '../cloth/mesh.ts';
import { hangingFolds } from '../cloth/wrinkles.ts';
import { SIGN, stepFrom } from '../figure/probe.ts';
import { depthOfLevel, levelOfDepth, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { Fit } from '../types.ts';
import type { FlatLower } from './flat-lower.ts';
import { hemPosition } from './hem.ts';
import type { Leg } from './legs.ts';
import { CROTCH, type Seat } from './seat.ts';

const ROWS = 40;
/** Columns run a little past the side seams, so that frills keep their own outline. */
const COLUMNS = steps(-1.15, 1.15, 33);
/** In spans: a hem curves down this far at the front. */
const HEM_SAG = 0.03;

/** A skirt hugs the hips, then hangs at its own width, or wider where the legs stand apart. */
export function fitSkirt(
  body: Body,
  { trunk }: Figure,
  legs: Pair<Leg>,
  flat: FlatLower,
  seat: Seat,
  length: GarmentLength,
): Fit {
  const { span, wornHem } = body;
  const natural = levelOfDepth(trunk, seat.waistDepth + seat.scale * (flat.bottom - flat.waistY));
  const hem = hemPosition(length, natural, Math.max(wornHem.left, wornHem.right));
  const lowest = mix(flat.hemY, flat.bottom, 0.5);
  const depthAt = (y: number) =>
    mix(seat.waistDepth, depthOfLevel(trunk, hem), (y - flat.waistY) / (lowest - flat.waistY));

  function snugAt(side: Side, depth: number): number {
    const level = levelOfDepth(trunk, depth);
    if (level < CROTCH) return seat.snugAt(side, depth);
    const slice = sliceAt(trunk, depth);
    const reaches = SIDES.map((each) => {
      const { centre, out, outer, inner } = legs[each](level);
      const edge = stepFrom(centre, out, each === side ? outer : -inner);
      return SIGN[side] * dot(subtract(edge, slice.centre), slice.across);
    });
    return Math.max(...reaches) + 2 * EASE * span;
  }

  const rows = steps(0, flat.bottom, ROWS);
  const sides = forBothSides((side) =>
    drapeSide(
      rows.map((y) => ({
        depth: depthAt(y),
        snug: snugAt(side, depthAt(y)),
        flat: seat.scale * flat.halfWidthAt(side, y),
      })),
    ),
  );
  const mesh = rows.map((y, row) =>
    COLUMNS.map((column): Vertex => {
      const side = column < 0 ? 'left' : 'right';
      const [flatHalf, half] = [flat.halfWidthAt(side, y), valueAt(sides[side], row)];
      const share = SIGN[side] * wrapRow(Math.abs(column), (seat.scale * flatHalf) / half);
      const sag =
        HEM_SAG * span * smoothstep(flat.waistY, flat.hemY, y) * Math.max(0, 1 - share * share);
      return {
        from: point(flat.centreAt(y) + column * flatHalf, y),
        to: onTrunk(trunk, share * half, depthAt(y) + sag),
        slope: point(0.9 * clamp(share, -1, 1), 0),
        opacity: 1,
        fold: hangingFolds(share, (depthAt(y) - seat.waistDepth) / span),
      };
    }),
  );
  return {
    pieces: [{ panel: Panel.Body, mesh, isSleeve: false }],
    sleeveEnd: { left: 0, right: 0 },
    hem,
  };
}
