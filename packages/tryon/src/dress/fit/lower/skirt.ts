import type { GarmentLength } from '@ar-clothing/contract';
import { Panel } from '../../../garment/types.ts';
import {
  between,
  cross,
  dot,
  forBothSides,
  point,
  type Point,
  SIDES,
  subtract,
} from '../../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate, steps } from '../../../geometry/series.ts';
import type { Surface } from '../../cloth/creases.ts';
import type { Vertex } from '../../cloth/mesh.ts';
import { CROTCH } from '../../figure/anatomy.ts';
import { SIGN, stepFrom } from '../../figure/probe.ts';
import { depthOfLevel, levelOfDepth, onTrunk, sliceAt } from '../../figure/trunk.ts';
import type { Figure, Trunk } from '../../figure/types.ts';
import type { Fit } from '../../types.ts';
import { drapeSide, EASE, wrapRow } from '../drape.ts';
import type { FlatLower } from './flat-lower.ts';
import { hemPosition } from './hem.ts';
import { skirtCreases } from './lower-creases.ts';
import type { Seat } from './seat.ts';
import type { Wearer } from './types.ts';
import { upturnAt } from './upturn.ts';

const ROWS = 40;
/** Columns run a little past the side seams, so that frills keep their own outline. */
const COLUMNS = steps(-1.15, 1.15, 33);
/** A camera looks down on a hem, so it curves down at the front by this share of its half width. */
const HEM_SAG = 0.1;
/** In spans: how far the cloth sinks between a seated person's knees, which are this far out to its sides. */
const LAP_SAG = 0.12;
const KNEES = 0.8;
/** A skirt that hangs free shows this share of the legs' shape. */
const SKIRT_FOLLOWS = 0.4;
/** In spans: each row must clear the legs this far above and below it. */
const NEAR_ROW = 0.1;

/** The trunk with its column running straight down from the hips, as cloth hangs, however the knees bend. */
function plumbed(trunk: Trunk): Trunk {
  const { hip, knee, ankle } = trunk.depth;
  const [hipX, kneeX, ankleX] = [hip, knee, ankle].map((depth) => onTrunk(trunk, 0, depth).x);
  const lean = ((kneeX + ankleX) / 2 - hipX) / (ankle - hip);
  const slices = trunk.slices.map((slice, i) => {
    const depth = i * trunk.spacing;
    const free = smoothstep(depthOfLevel(trunk, CROTCH), knee, depth);
    return {
      ...slice,
      centre: point(mix(slice.centre.x, hipX + lean * (depth - hip), free), slice.centre.y),
      across: between(slice.across, point(1, 0), free),
    };
  });
  return { ...trunk, slices };
}

/** How far from the spine a skirt must reach to clear the hips and legs. */
function clearance({ body: { span }, legs, seat }: Wearer, trunk: Trunk): Seat['snugAt'] {
  const legEdges = SIDES.flatMap((side) =>
    steps(CROTCH, 2, 30)
      .map(legs[side])
      .flatMap(({ centre, out, outer, inner }) => [
        stepFrom(centre, out, outer),
        stepFrom(centre, out, -inner),
      ]),
  );
  return (side, depth) => {
    const { centre, across } = sliceAt(trunk, depth);
    const reaches = legEdges
      .map((edge) => subtract(edge, centre))
      .filter((offset) => Math.abs(cross(across, offset)) < NEAR_ROW * span)
      .map((offset) => SIGN[side] * dot(offset, across) + 2 * EASE * span);
    return Math.max(levelOfDepth(trunk, depth) < CROTCH ? seat.snugAt(side, depth) : 0, ...reaches);
  };
}

/** The way the cloth faces, at a `share` of the way out to either side. */
function slopeOf(figure: Figure, share: number, level: number): Point {
  const round = 0.9 * clamp(share, -1, 1);
  const upturn = mix(SKIRT_FOLLOWS, 1, figure.seated) * upturnAt(figure, level);
  return point(round, -upturn * Math.sqrt(1 - round * round));
}

/** A skirt hugs the hips, then hangs at its own width, or wider where the legs stand apart. */
export function fitSkirt(
  wearer: Wearer,
  flat: FlatLower,
  length: GarmentLength,
): Omit<Fit, 'garment'> {
  const { body, figure, seat } = wearer;
  const trunk = plumbed(figure.trunk);
  const natural = levelOfDepth(trunk, seat.waistDepth + seat.scale * (flat.bottom - flat.waistY));
  const hem = hemPosition(
    length,
    natural,
    Math.max(body.wornHem.left, body.wornHem.right),
    figure.seated,
  );
  const lowest = mix(flat.hemY, flat.bottom, 0.5);
  const rows = steps(0, flat.bottom, ROWS);
  const depths = rows.map((y) =>
    mix(seat.waistDepth, depthOfLevel(trunk, hem), (y - flat.waistY) / (lowest - flat.waistY)),
  );

  const snugAt = clearance(wearer, trunk);
  const halves = forBothSides((side) => {
    const hanging = depths.map((depth, row) => ({
      depth,
      snug: snugAt(side, depth),
      flat: seat.scale * flat.halfWidthAt(side, rows[row]),
    }));
    return drapeSide(hanging);
  });
  const mesh = rows.map((y, row) => {
    const level = levelOfDepth(trunk, depths[row]);
    const hemSag = HEM_SAG * smoothstep(flat.waistY, flat.hemY, y);
    const lapSag = LAP_SAG * body.span * figure.seated * smoothstep(0, 1, level);
    return COLUMNS.map((column): Vertex => {
      const side = column < 0 ? 'left' : 'right';
      const [flatHalf, half] = [flat.halfWidthAt(side, y), halves[side][row]];
      const share = SIGN[side] * wrapRow(Math.abs(column), (seat.scale * flatHalf) / half);
      const sag =
        hemSag * half * Math.max(0, 1 - share * share) +
        lapSag * smoothstep(KNEES, 0, Math.abs(share));
      return {
        from: point(flat.centreAt(y) + column * flatHalf, y),
        to: onTrunk(trunk, share * half, depths[row] + sag),
        slope: slopeOf(figure, share, level),
        opacity: 1,
      };
    });
  });
  const surface: Surface = (across, along) => {
    const depth = depthOfLevel(trunk, along);
    return onTrunk(
      trunk,
      across * interpolate(depths, halves[across < 0 ? 'left' : 'right'], depth),
      depth,
    );
  };
  const creases = skirtCreases(wearer, surface, hem);
  return {
    pieces: [{ panel: Panel.Body, mesh, creases, isSleeve: false, hangsFree: true }],

    hem,
  };
}
