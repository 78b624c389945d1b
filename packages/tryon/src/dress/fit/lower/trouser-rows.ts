import type { Tube } from '../../../garment/types.ts';
import {
  add,
  between,
  distance,
  point,
  type Point,
  scale,
  type Side,
  SIDES,
  subtract,
} from '../../../geometry/point.ts';
import { smoothLine } from '../../../geometry/polyline.ts';
import { mix, smoothstep } from '../../../geometry/scalar.ts';
import { smoothSeries, steps } from '../../../geometry/series.ts';
import { CROTCH } from '../../figure/anatomy.ts';
import { SIGN, stepFrom } from '../../figure/probe.ts';
import { depthOfLevel, levelOfDepth, onTrunk } from '../../figure/trunk.ts';
import type { Edge } from '../../figure/types.ts';
import { EASE } from '../drape.ts';
import { columnOf, type FlatLower } from './flat-lower.ts';
import type { Ring } from './legs.ts';
import type { Wearer } from './types.ts';

export const TROUSER_ROWS = { seat: 12, leg: 44 };
/** In thigh widths: a hem may curve this far below its corners. */
const HEM_ROOM = 0.15;
/** Below this share of a leg's length, its edges round off into the hem. */
const HEM_CORNERS = 0.85;
/** A leg that is wider than the wearer's shows this share of its flat width. */
const DRAPE = 0.9;
/** The share of the cloth with no room between the legs that moves to the outside. */
const PUSH = 0.6;
/** Trousers that end above this position are shorts. */
export const SHORTS = 1.2;
/** In spans: each leg of a pair of shorts ends this far from the middle, so that there are plainly two. */
const NOTCH = 0.035;
/** A side seam nears the leg by at most this many pixels for each pixel of drop. */
const MOST_TAPER = 0.13;
/** How far down the leg each edge takes to ease out of the seat's line. */
const JOIN = { inner: 0.45, outer: 0.9 };
/**
 * Larger sizes grow more at the hips than at the ankles. Where the hips' width over the legs' length
 * is above the `usual`, the cloth narrows by a `power` of that, fully `by` a position on the leg.
 */
const GRADING = { usual: 0.46, power: 0.65, by: 1.6 };
/** A leg that widens this many times below the knee is a flare. */
const FLARE = 1.1;

/** One row of one half of the trousers: its two ends in the flat-lay, and in the photo. */
export interface TrouserRow {
  flat: { inner: Point; outer: Point };
  inner: Point;
  outer: Point;
  position: number;
}

function seatRows(
  { body, figure: { trunk }, legs, seat }: Wearer,
  flat: FlatLower,
  crotchY: number,
  side: Side,
): TrouserRow[] {
  const crotchDepth = depthOfLevel(trunk, CROTCH);
  // A raised thigh takes the side seam with it.
  const thigh = legs[side](CROTCH);
  const lift = subtract(
    stepFrom(thigh.centre, thigh.out, thigh.outer + EASE * body.span),
    onTrunk(trunk, SIGN[side] * seat.snugAt(side, crotchDepth), crotchDepth),
  );
  const [left, right] = SIDES.map((each) => legs[each](CROTCH)).map(({ centre, out, inner }) =>
    stepFrom(centre, out, -inner),
  );
  const fork = subtract(between(left, right), onTrunk(trunk, 0, crotchDepth));
  return steps(0, crotchY, TROUSER_ROWS.seat).map((y) => {
    const share = (y - flat.waistY) / (crotchY - flat.waistY);
    const depth = mix(seat.waistDepth, crotchDepth, share);
    const half = flat.halfWidthAt(side, y);
    const own = DRAPE * seat.scale * half * smoothstep(0, flat.hipY, y);
    const reach = Math.max(seat.snugAt(side, depth), own);
    const [fly, seam] = [0, SIGN[side] * half].map((x) => point(flat.centreAt(y) + x, y));
    const low = Math.max(0, share) ** 2;
    const middle = ((1 - low) * (seat.snugAt('right', depth) - seat.snugAt('left', depth))) / 3;
    return {
      flat: {
        inner: fly,
        outer: y < flat.hipY / 2 ? seam : flat.ontoCloth(seam, fly),
      },
      inner: add(onTrunk(trunk, middle, depth), scale(fork, low)),
      outer: add(onTrunk(trunk, SIGN[side] * reach, depth), scale(lift, low)),
      position: levelOfDepth(trunk, depth),
    };
  });
}

/** Rows of the flat leg, each at a share of its length. They turn to follow a slanting hem, so that it is level when worn. */
function flatLegRows(flat: FlatLower, tube: Tube, crotchY: number) {
  const [innerHem, outerHem] = [tube.inner, tube.outer].map(
    (edge) => edge[edge.length - 1].y - crotchY,
  );
  const past =
    (HEM_ROOM * distance(tube.inner[0], tube.outer[0])) / Math.max(1, Math.min(innerHem, outerHem));
  const [innerAt, outerAt] = [columnOf(tube.inner), columnOf(tube.outer)];
  const rows = steps(0, 1 + Math.min(past, 1), TROUSER_ROWS.leg).map((share) => {
    const [innerY, outerY] = [crotchY + share * innerHem, crotchY + share * outerHem];
    return { share, inner: point(innerAt(innerY), innerY), outer: point(outerAt(outerY), outerY) };
  });
  const onCloth = (edge: Edge, opposite: Edge) =>
    smoothLine(
      rows.map((row) =>
        row.share < HEM_CORNERS ? flat.ontoCloth(row[edge], row[opposite]) : row[edge],
      ),
      3,
    );
  const [inner, outer] = [onCloth('inner', 'outer'), onCloth('outer', 'inner')];
  return rows.map(({ share }, i) => ({ share, inner: inner[i], outer: outer[i] }));
}

/** How far the cloth stands off each side of the leg, for rows of the given flat widths. */
function slackOf(
  { body, figure, seat }: Wearer,
  rings: Ring[],
  positions: number[],
  flatWidths: number[],
): number[] {
  const { hip, ankle } = figure.trunk.depth;
  const build = (seat.snugAt('left', hip) + seat.snugAt('right', hip)) / (ankle - hip);
  const ankleScale =
    seat.scale / Math.max(1, mix(build / GRADING.usual, 1, figure.seated)) ** GRADING.power;
  const legWidths = rings.map(({ outer, inner }) => outer + inner);
  const widths = positions.map((position, i) => {
    const own =
      DRAPE * mix(seat.scale, ankleScale, smoothstep(CROTCH, GRADING.by, position)) * flatWidths[i];
    // On a raised thigh, spare cloth hangs underneath.
    const hidden = figure.seated * smoothstep(SHORTS, 0.9, position);
    return Math.max(legWidths[i] + 2 * EASE * body.span, mix(own, legWidths[i], hidden));
  });
  // However much a knee stretches the cloth, a flare below it is as many times wider as in the flat-lay.
  const knee = positions.findIndex((position) => position > 1);
  const flared = widths.map((width, i) => {
    const flare = knee >= 0 && i > knee ? flatWidths[i] / flatWidths[knee] : 0;
    return flare > 1
      ? mix(width, Math.max(width, flare * widths[knee]), smoothstep(1, FLARE, flare))
      : width;
  });
  return smoothSeries(
    flared.map((width, i) => (width - legWidths[i]) / 2),
    12,
  );
}

function legRows(
  wearer: Wearer,
  flat: FlatLower,
  tube: Tube,
  side: Side,
  hem: number,
  crotch: TrouserRow,
): TrouserRow[] {
  const { span } = wearer.body;
  const flats = flatLegRows(flat, tube, crotch.flat.inner.y);
  const positions = flats.map(({ share }) => mix(CROTCH, hem, share));
  const rings = positions.map(wearer.legs[side]);
  const slack = slackOf(
    wearer,
    rings,
    positions,
    flats.map(({ inner, outer }) => distance(inner, outer)),
  );
  // Wide legs meet in the middle and push each other outwards.
  const inners = rings.map(({ inner, apart }, i) =>
    Math.min(
      inner + slack[i],
      hem < SHORTS && apart > inner
        ? apart / 2 - NOTCH * span * flats[i].share
        : Math.max(apart / 2, inner + EASE * span),
    ),
  );
  const outers = rings.map(
    ({ outer, inner }, i) => outer + slack[i] + PUSH * (inner + slack[i] - inners[i]),
  );
  for (let i = 1; i < outers.length; i++) {
    const drop = distance(rings[i - 1].centre, rings[i].centre);
    outers[i] = Math.max(outers[i], outers[i - 1] - MOST_TAPER * drop);
  }
  const edge = (name: Edge, sign: number, reaches: number[]) => {
    const line = smoothLine(
      rings.map((ring, i) => stepFrom(ring.centre, ring.out, sign * reaches[i])),
      8,
    );
    // The leg starts exactly on the seat's last row.
    const miss = subtract(crotch[name], line[0]);
    const joined = Math.min(CROTCH + JOIN[name], hem + 0.1);
    return line.map((p, i) => add(p, scale(miss, smoothstep(joined, CROTCH, positions[i]))));
  };
  const [inner, outer] = [edge('inner', -1, inners), edge('outer', 1, outers)];
  return flats
    .map((flat, i) => ({ flat, inner: inner[i], outer: outer[i], position: positions[i] }))
    .slice(1);
}

/** One half of the trousers, as a strip from the waist to a hem at a position on the leg. */
export function halfRows(
  wearer: Wearer,
  flat: FlatLower,
  tube: Tube,
  side: Side,
  hem: number,
): TrouserRow[] {
  const hips = seatRows(wearer, flat, tube.inner[0].y, side);
  const rows = [...hips, ...legRows(wearer, flat, tube, side, hem, hips[hips.length - 1])];
  const outers = smoothLine(
    rows.map(({ outer }) => outer),
    8,
  );
  return rows.map((row, i) => ({ ...row, outer: outers[i] }));
}
