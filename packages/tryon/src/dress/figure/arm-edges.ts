import type { Body } from '../../body/types.ts';
import { forBothSides, type Pair } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { bridge, interpolate, median, smoothSeries, steps } from '../../geometry/series.ts';
import { crossArm, shoulderBlade, type Crossing } from './arm-crossing.ts';
import { usualArmRadius } from './build.ts';
import type { Bones, Edge } from './limb.ts';
import type { Limb } from './types.ts';

const POSITIONS = steps(0, 2, 25);
const MID_FOREARM = POSITIONS.indexOf(1.5);
/** Arms run from this much thinner to this much thicker than the model. */
const GIRTH = { least: 0.8, most: 1.55 };
/** A worn sleeve is about this much wider than the arm in it. */
const SLEEVE_BULK = 1.15;
/** Seen from the side, an arm is this share thicker, and its sleeve reaches this many radii further back. */
const ARM_DEPTH = 0.2;
const SHOULDER_BLADE = 0.35;
/** How far a worn sleeve's outline may pull an edge beyond the arm's radius. */
const MOST_BULGE = { at: [0.1, 0.4, 0.8, 1], radii: [1.3, 1.15, 1.15, 1.3] };
/** The same for bare skin. */
const MOST_MUSCLE = 1.45;
/** In radii: how much further out than the bare arm below it the shoulder's muscle may stand. */
const DELTOID = 0.1;
/** Bare skin up to this position tells how thick the arm is in the sleeve above it. */
const BELOW_CUFF = 1.35;
/** A bare arm whose other edge is hidden may lie this many radii off its bone. */
const UNSEEN_OFF_CENTRE = 0.5;
/** Up to this position the outline is the shoulder's, and says nothing of the arm's thickness. */
const SHOULDER_CAP = 0.3;

type Edges = Pick<Limb, Edge>;

const modelRadius = (body: Body, position: number) => body.span * usualArmRadius(position);

/** How much thicker than the model this person's arms are. */
function girthOf(body: Body, crossings: Crossing[][], likely: number): number {
  const ratios = crossings.flatMap((arm) =>
    arm.flatMap(({ outer, inner, isBare }, i) => {
      if (outer === undefined || POSITIONS[i] < SHOULDER_CAP) return [];
      // A short sleeve hangs free of the arm, and one edge of a bare arm may lie far off its bone.
      if (isBare ? inner === undefined : arm[MID_FOREARM].isBare) return [];
      const radius = (outer + (inner ?? outer)) / 2 / (isBare ? 1 : SLEEVE_BULK);
      return [radius / modelRadius(body, POSITIONS[i])];
    }),
  );
  return clamp(median([...ratios, likely, likely, likely]), GIRTH.least, GIRTH.most);
}

function edgesOf(body: Body, crossings: Crossing[], girth: number, sideOn: number): Edges {
  const radii = POSITIONS.map(
    (position) => girth * (1 + ARM_DEPTH * sideOn) * modelRadius(body, position),
  );
  // Under a short sleeve, the arm is little thicker than where it comes out.
  const belowCuff = crossings.flatMap(({ outer, isBare }, i) =>
    isBare && outer !== undefined && POSITIONS[i] < BELOW_CUFF ? [outer / radii[i]] : [],
  );
  const inSleeve = belowCuff.length > 1 ? Math.max(median(belowCuff) + DELTOID, 0.9) : Infinity;
  const inRadii = (edge: Edge, other: Edge) =>
    crossings.map((crossing, i) => {
      const [own, facing] = [crossing[edge], crossing[other]];
      if (own === undefined) {
        const isBelowCap = facing !== undefined && POSITIONS[i] > SHOULDER_CAP;
        return isBelowCap ? clamp(2 - facing / radii[i], 0.7, 1.15) : undefined;
      }
      // An arm that lies far off its bone is not bulging.
      const unseen = crossing.isBare ? UNSEEN_OFF_CENTRE : 0;
      const offCentre = facing === undefined ? unseen : Math.max(0, 1 - facing / radii[i]);
      const most = crossing.isBare
        ? MOST_MUSCLE
        : interpolate(MOST_BULGE.at, MOST_BULGE.radii, POSITIONS[i]) +
          SHOULDER_BLADE * shoulderBlade(sideOn, POSITIONS[i]);
      const isCovered = edge === 'outer' && !crossing.isBare;
      return clamp(
        own / radii[i],
        0.1,
        Math.min(most + offCentre, isCovered ? inSleeve : Infinity),
      );
    });
  const inPixels = (ratios: (number | undefined)[]) =>
    smoothSeries(bridge(ratios, 1), 3).map((ratio, i) => ratio * radii[i]);
  return { outer: inPixels(inRadii('outer', 'inner')), inner: inPixels(inRadii('inner', 'outer')) };
}

/** `likelyGirth` stands in for the arms' thickness where their edges cannot be seen. */
export function measureEdges(
  body: Body,
  bones: Pair<Bones>,
  sideOn: number,
  likelyGirth: number,
): Pair<Edges> {
  const crossings = forBothSides((side) =>
    POSITIONS.map((position) => crossArm(body, side, bones[side], position, sideOn)),
  );
  const girth = girthOf(body, [crossings.left, crossings.right], likelyGirth);
  return forBothSides((side) => edgesOf(body, crossings[side], girth, sideOn));
}
