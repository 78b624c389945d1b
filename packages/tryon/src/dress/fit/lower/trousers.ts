import type { GarmentLength } from '@ar-clothing/contract';
import { Panel, type Tube } from '../../../garment/types.ts';
import {
  add,
  between,
  forBothSides,
  type Pair,
  point,
  type Point,
  scale,
  type Side,
  SIDES,
  subtract,
  unit,
} from '../../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate, steps } from '../../../geometry/series.ts';
import type { Mesh, Vertex } from '../../cloth/mesh.ts';
import { CROTCH } from '../../figure/anatomy.ts';
import { depthOfLevel, levelOfDepth } from '../../figure/trunk.ts';
import type { Figure } from '../../figure/types.ts';
import type { Fit, FittedPanel } from '../../types.ts';
import type { FlatLower } from './flat-lower.ts';
import { hemPosition } from './hem.ts';
import { wornHemOn } from './legs.ts';
import { trouserCreases } from './lower-creases.ts';
import { halfRows, SHORTS, TROUSER_ROWS, type TrouserRow } from './trouser-rows.ts';
import type { Wearer } from './types.ts';
import { upturnAt } from './upturn.ts';

/** The mesh runs this far past each edge. Its solid cloth fades out over `EDGE`, and only the flat-lay's own fringe goes further. */
const OVERSHOOT = 0.14;
const EDGE = 0.015;
/** Across one half, from the fly or inseam (0) to the side seam (1) and past it. */
const COLUMNS = [...steps(0, 1, 13), 1 + EDGE, 1 + OVERSHOOT];
/** In spans: how far the waistband dips at the front. */
const WAIST_SAG = 0.025;
/** In spans, by the hem's position: it curves down round the leg, or up where it rests on the shoe. */
const HEM_SAG = { at: [1.95, 2.08], spans: [0.035, -0.02] };
/** In spans: how much lower the hem of shorts is inside than outside, which tells them from a skirt. */
const SHORTS_SLANT = 0.08;
/** The positions between which one round seat becomes two round legs. */
const PARTING = { from: -0.05, to: 0.42 };
/** Little light gets in between the thighs, so this much of a leg's width is lit as if it sloped down, by position. */
const INSEAM = { width: 0.35, at: [0.12, 0.3, 0.7, 1.2], slope: [0, 0.75, 0.75, 0] };
/** In positions: above the hem, the flat-lay's own outline takes over from solid cloth. */
const OWN_HEM = 0.12;
const LEG_PANEL = { left: Panel.LeftLimb, right: Panel.RightLimb };

/** In spans: how far a row dips, `column` of the way from its inner end. */
function sagOf({ position }: TrouserRow, column: number, hem: number): number {
  const curve = interpolate(HEM_SAG.at, HEM_SAG.spans, hem) * 4 * column * (1 - column);
  const slant = hem < SHORTS ? SHORTS_SLANT * (0.7 - column) : 0;
  return interpolate(
    [-0.3, CROTCH, hem],
    [WAIST_SAG * (1 - column * column), 0, curve + slant],
    position,
  );
}

function slopeOf(figure: Figure, { inner, outer, position }: TrouserRow, column: number): Point {
  const round = 0.92 * mix(column, 2 * column - 1, smoothstep(PARTING.from, PARTING.to, position));
  const outwards = subtract(outer, inner);
  // Both halves must agree on the light along the fly.
  const facing = unit(point(outwards.x, outwards.y * smoothstep(0, CROTCH, position)));
  const shut = interpolate(INSEAM.at, INSEAM.slope, position) * smoothstep(INSEAM.width, 0, column);
  const upturn = upturnAt(figure, position) * Math.sqrt(1 - round * round);
  return add(scale(facing, round), point(0, shut * (1 - figure.seated) - upturn));
}

function vertexOf({ body, figure }: Wearer, row: TrouserRow, column: number, hem: number): Vertex {
  const held = clamp(column, 0, 1);
  return {
    from: between(row.flat.inner, row.flat.outer, column),
    to: add(between(row.inner, row.outer, column), point(0, sagOf(row, held, hem) * body.span)),
    slope: slopeOf(figure, row, held),
    opacity: 1,
    // A rounded fork or a nick in the cut-out must not leave a hole.
    solid: Number(column === held && row.position > 0 && row.position < hem - OWN_HEM),
  };
}

/** Each half is a strip from waist to hem. Above the crotch the two share the fly. */
export function fitTrousers(
  wearer: Wearer,
  flat: FlatLower,
  tubes: Pair<Tube>,
  length: GarmentLength,
): Omit<Fit, 'garment'> {
  const { body, figure, legs, seat } = wearer;
  const { trunk } = figure;
  const inseam = seat.scale * (flat.hemY - tubes.left.inner[0].y);
  const natural = levelOfDepth(trunk, depthOfLevel(trunk, CROTCH) + inseam);
  const { wornHem } = body;
  const hems = forBothSides((side) =>
    hemPosition(
      length,
      natural,
      length === 'ankle'
        ? wornHemOn(body, legs[side], side)
        : Math.max(wornHem.left, wornHem.right),
      figure.seated,
    ),
  );
  const halves = forBothSides((side) => halfRows(wearer, flat, tubes[side], side, hems[side]));
  const creases = forBothSides((side) => trouserCreases(wearer, halves[side], side, hems[side]));

  const across = (side: Side, row: TrouserRow, columns: number[]) =>
    columns.map((column) => vertexOf(wearer, row, column, hems[side]));
  const seatMesh: Mesh = halves.left
    .slice(0, TROUSER_ROWS.seat)
    .map((left, i) => [
      ...across('left', left, COLUMNS).toReversed(),
      ...across('right', halves.right[i], COLUMNS.slice(1)),
    ]);
  const leg = (side: Side): FittedPanel => ({
    panel: LEG_PANEL[side],
    isSleeve: false,
    creases: creases[side],
    mesh: halves[side]
      .slice(TROUSER_ROWS.seat - 2)
      .map((row) => across(side, row, [-OVERSHOOT, -EDGE, ...COLUMNS])),
  });
  const { knee, ankle } = body.pose;
  const farFirst = SIDES.toSorted((a, b) => knee[b].z + ankle[b].z - knee[a].z - ankle[a].z);
  return {
    pieces: [
      ...farFirst.map(leg),
      {
        panel: Panel.Body,
        mesh: seatMesh,
        creases: [...creases.left, ...creases.right],
        isSleeve: false,
        isFlush: true,
      },
    ],

    hem: Math.min(hems.left, hems.right),
  };
}
