import type { GarmentLength } from '@ar-clothing/contract';
import type { Body } from '../../body/types.ts';
import { Panel, type Tube } from '../../garment/types.ts';
import {
  add,
  between,
  distance,
  forBothSides,
  type Pair,
  point,
  type Point,
  scale,
  type Side,
  SIDES,
  subtract,
} from '../../geometry/point.ts';
import { smoothLine } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, smoothSeries, steps } from '../../geometry/series.ts';
import { EASE } from '../cloth/drape.ts';
import type { Mesh, Vertex } from '../cloth/mesh.ts';
import { SIGN, stepFrom } from '../figure/probe.ts';
import { depthOfLevel, levelOfDepth, onTrunk } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { Fit, Piece } from '../types.ts';
import { columnOf, type FlatLower } from './flat-lower.ts';
import { hemPosition } from './hem.ts';
import type { Leg } from './legs.ts';
import { CROTCH, type Seat } from './seat.ts';

const ROWS = { seat: 12, leg: 44 };
/** Across one half, from the fly or inseam (0) to the side seam (1), and a little past each. */
const COLUMNS = steps(0, 1, 13);
const OVERSHOOT = 0.14;
/** The solid cloth fades out over this much, and only the flat-lay's own fringe goes further. */
const EDGE = 0.015;
/** In thigh widths: a hem may curve this far below its corners. */
const HEM_ROOM = 0.15;
/** A leg that is wider than the wearer's shows this share of its flat width. */
const DRAPE = 0.9;
/** The share of the cloth with no room between the legs that moves to the outside. */
const PUSH = 0.6;
/** In spans: each leg of a pair of shorts ends this far from the middle, so that there are plainly two. */
const NOTCH = 0.03;
/** A side seam nears the leg by at most this many pixels for each pixel of drop. */
const MOST_TAPER = 0.11;
/** How far down the leg each edge takes to ease out of the seat's line. */
const JOIN = { inner: 0.45, outer: 0.9 };
/** In spans: the waistband dips, and a hem curves, this far at the front. */
const SAG = { waist: 0.025, hem: 0.035 };
const LEG_PANEL = { left: Panel.LeftLimb, right: Panel.RightLimb };

interface Wearer {
  body: Body;
  figure: Figure;
  legs: Pair<Leg>;
  seat: Seat;
}

/** One row of one half of the trousers: its two ends in the flat-lay, and in the photo. */
interface Row {
  flat: { inner: Point; outer: Point };
  inner: Point;
  outer: Point;
  position: number;
}

/** Each half is a strip from waist to hem. Above the crotch the two share the fly. */
export function fitTrousers(
  wearer: Wearer,
  flat: FlatLower,
  tubes: Pair<Tube>,
  length: GarmentLength,
): Fit {
  const { body, figure, seat } = wearer;
  const crotchY = tubes.left.inner[0].y;
  const natural = levelOfDepth(
    figure.trunk,
    depthOfLevel(figure.trunk, CROTCH) + seat.scale * (flat.hemY - crotchY),
  );
  const hems = forBothSides((side) =>
    hemPosition(
      length,
      natural,
      length === 'ankle' ? body.wornHem[side] : Math.max(body.wornHem.left, body.wornHem.right),
    ),
  );
  const halves = forBothSides((side) => {
    const hips = seatRows(wearer, flat, crotchY, side);
    const rows = [
      ...hips,
      ...legRows(wearer, tubes[side], side, hems[side], hips[hips.length - 1]),
    ];
    const outers = smoothLine(
      rows.map(({ outer }) => outer),
      5,
    );
    return rows.map((row, i) => ({ ...row, outer: outers[i] }));
  });

  const across = (side: Side, row: Row, columns: number[]) =>
    columns.map((column) => vertexOf(row, side, column, body.span, hems[side]));
  const seatMesh: Mesh = halves.left
    .slice(0, ROWS.seat)
    .map((left, i) => [
      ...across('left', left, [...COLUMNS, 1 + EDGE, 1 + OVERSHOOT]).toReversed(),
      ...across('right', halves.right[i], [...COLUMNS.slice(1), 1 + EDGE, 1 + OVERSHOOT]),
    ]);
  const leg = (side: Side): Piece => ({
    panel: LEG_PANEL[side],
    isSleeve: false,
    creases: [],
    mesh: halves[side]
      .slice(ROWS.seat - 2)
      .map((row) => across(side, row, [-OVERSHOOT, -EDGE, ...COLUMNS, 1 + EDGE, 1 + OVERSHOOT])),
  });
  const { knee, ankle } = body.pose;
  const farFirst = SIDES.toSorted((a, b) => knee[b].z + ankle[b].z - knee[a].z - ankle[a].z);
  return {
    pieces: [
      ...farFirst.map(leg),
      { panel: Panel.Body, mesh: seatMesh, isSleeve: false, creases: [], isFlush: true },
    ],
    sleeveEnd: { left: 0, right: 0 },
    hem: Math.min(hems.left, hems.right),
  };
}

function seatRows(
  { body, figure: { trunk }, legs, seat }: Wearer,
  flat: FlatLower,
  crotchY: number,
  side: Side,
): Row[] {
  const crotchDepth = depthOfLevel(trunk, CROTCH);
  // A raised thigh takes the side seam and the fork with it.
  const thigh = legs[side](CROTCH);
  const lift = subtract(
    stepFrom(thigh.centre, thigh.out, thigh.outer + EASE * body.span),
    onTrunk(trunk, SIGN[side] * seat.snugAt(side, crotchDepth), crotchDepth),
  );
  const [left, right] = SIDES.map((each) => legs[each](CROTCH)).map((ring) =>
    stepFrom(ring.centre, ring.out, -ring.inner),
  );
  const fork = subtract(between(left, right), onTrunk(trunk, 0, crotchDepth));
  return steps(0, crotchY, ROWS.seat).map((y) => {
    const depth = mix(seat.waistDepth, crotchDepth, (y - flat.waistY) / (crotchY - flat.waistY));
    const half = flat.halfWidthAt(side, y);
    const own = DRAPE * seat.scale * half * smoothstep(0, flat.hipY, y);
    const reach = Math.min(Math.max(seat.snugAt(side, depth), own), seat.roomAt(side, depth));
    const low = Math.max(0, (y - flat.waistY) / (crotchY - flat.waistY)) ** 2;
    const middle = ((1 - low) * (seat.snugAt('right', depth) - seat.snugAt('left', depth))) / 3;
    return {
      flat: {
        inner: point(flat.centreAt(y), y),
        outer: point(flat.centreAt(y) + SIGN[side] * half, y),
      },
      inner: add(onTrunk(trunk, middle, depth), scale(fork, low)),
      outer: add(onTrunk(trunk, SIGN[side] * reach, depth), scale(lift, low)),
      position: levelOfDepth(trunk, depth),
    };
  });
}

function legRows(
  { body, legs, seat }: Wearer,
  tube: Tube,
  side: Side,
  hem: number,
  crotch: Row,
): Row[] {
  // Laid flat, a hem slants. Rows turn to follow it, so that it is level on the leg.
  const { y: crotchY } = crotch.flat.inner;
  const [innerHem, outerHem] = [tube.inner, tube.outer].map(
    (edge) => edge[edge.length - 1].y - crotchY,
  );
  const past =
    (HEM_ROOM * distance(tube.inner[0], tube.outer[0])) / Math.max(1, Math.min(innerHem, outerHem));
  const shares = steps(0, 1 + Math.min(past, 1), ROWS.leg);
  const [innerAt, outerAt] = [columnOf(tube.inner), columnOf(tube.outer)];
  const flats = shares.map((share) => {
    const [innerY, outerY] = [crotchY + share * innerHem, crotchY + share * outerHem];
    return { inner: point(innerAt(innerY), innerY), outer: point(outerAt(outerY), outerY) };
  });
  const positions = shares.map((share) => mix(CROTCH, hem, share));
  const rings = positions.map(legs[side]);
  const slack = smoothSeries(
    rings.map(({ outer, inner }, i) => {
      const own = DRAPE * seat.scale * distance(flats[i].inner, flats[i].outer);
      return Math.max(EASE * body.span, (own - outer - inner) / 2);
    }),
    12,
  );
  // Wide legs meet in the middle and push each other outwards.
  const inners = rings.map(({ inner, apart }, i) =>
    Math.min(
      inner + slack[i],
      hem < 1.2 && apart > inner
        ? apart / 2 - NOTCH * body.span * shares[i]
        : Math.max(apart / 2, inner + EASE * body.span),
    ),
  );
  const outers = rings.map(
    ({ outer, inner }, i) => outer + slack[i] + PUSH * (inner + slack[i] - inners[i]),
  );
  for (let i = 1; i < outers.length; i++) {
    const drop = distance(rings[i - 1].centre, rings[i].centre);
    outers[i] = Math.max(outers[i], outers[i - 1] - MOST_TAPER * drop);
  }
  const edge = (name: 'inner' | 'outer', reaches: number[]) => {
    const line = smoothLine(
      rings.map((ring, i) => stepFrom(ring.centre, ring.out, reaches[i])),
      16,
    );
    // The leg starts exactly on the seat's last row.
    const miss = subtract(crotch[name], line[0]);
    const joined = Math.min(CROTCH + JOIN[name], hem + 0.1);
    return line.map((p, i) => add(p, scale(miss, smoothstep(joined, CROTCH, positions[i]))));
  };
  const [inner, outer] = [
    edge(
      'inner',
      inners.map((reach) => -reach),
    ),
    edge('outer', outers),
  ];
  return flats
    .map((flat, i) => ({ flat, inner: inner[i], outer: outer[i], position: positions[i] }))
    .slice(1);
}

function vertexOf(row: Row, side: Side, column: number, span: number, hem: number): Vertex {
  const held = clamp(column, 0, 1);
  // A rounded fork or a nick in the cut-out must not leave a hole.
  const isInside = column === held;
  const parted = smoothstep(CROTCH - 0.15, CROTCH + 0.15, row.position);
  const sag = interpolate(
    [-0.3, CROTCH, hem],
    [SAG.waist * (1 - held * held), 0, SAG.hem * 4 * held * (1 - held)],
    row.position,
  );
  return {
    from: between(row.flat.inner, row.flat.outer, column),
    to: add(between(row.inner, row.outer, column), point(0, sag * span)),
    slope: point(0.92 * SIGN[side] * mix(held, 2 * held - 1, parted), 0),
    opacity: 1,
    solid: isInside && row.position > 0 && row.position < hem - 0.12 ? 1 : 0,
  };
}
