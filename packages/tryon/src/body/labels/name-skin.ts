import { between, OTHER_SIDE, type Point, point, SIDES } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { eachCovered, paintRuns } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { frontArm, headAxes, legBones, onTorso } from '../skeleton.ts';
import { ARM_REGION, type Pose, Region, SKIN_REGIONS } from '../types.ts';
import { bestBy, eachAcrossBorder, piecesOfLabels } from './pieces.ts';

const UNNAMED = 255;
/** In pixels: the gap between those that are named from the bones. The rest follow the nearest. */
const STRIDE = 2;
/** In square spans: a smaller piece of one name is a slip, if it joins skin of another. */
const LEAST_PIECE = 0.04;
/** A wrist less visible than this is behind the body, and claims no skin that lies over it. */
const SEEN = 0.3;

/** Skin within `radius` of these bones belongs to the region. */
interface Claim {
  region: number;
  bones: Point[];
  radius: number;
}

/** The frontmost first. */
function claimsOf(pose: Pose, span: number): Claim[] {
  const { shoulder, elbow, wrist, knuckles } = pose;
  const head = headAxes(pose);
  const sides = [frontArm(pose), OTHER_SIDE[frontArm(pose)]];
  const forearms = sides.map((side) => ({
    region: ARM_REGION[side],
    bones: [elbow[side], wrist[side], between(wrist[side], knuckles[side], 1.4)],
    radius: wrist[side].visibility > SEEN ? 0.13 * span : 0,
  }));
  return [
    { region: Region.Face, bones: [head.at(0, -0.6), head.at(0, 0.7)], radius: head.unit },
    ...forearms,
    ...sides.map((side) => ({
      region: ARM_REGION[side],
      bones: [shoulder[side], elbow[side]],
      radius: 0.14 * span,
    })),
    {
      region: Region.TorsoSkin,
      bones: [head.at(0, 1.8), onTorso(pose, 0, 0)],
      radius: 0.6 * head.unit,
    },
    // A forearm strays from its bones, so skin beside them is left to whatever it is joined to.
    ...forearms.map(({ bones, radius }) => ({ region: UNNAMED, bones, radius: 2.2 * radius })),
    {
      region: Region.TorsoSkin,
      bones: [onTorso(pose, 0, 0.1), onTorso(pose, 0, 0.75)],
      radius: 0.3 * span,
    },
    ...SIDES.map((side) => {
      const [hip, knee, ...below] = legBones(pose, side);
      return {
        region: Region.LegSkin,
        bones: [between(hip, knee, 0.25), knee, ...below],
        radius: 0.16 * span,
      };
    }),
  ];
}

/** Names the unnamed pixels after the nearest named ones that they are joined to. */
function flood({ width, data }: Mask, named: number[]): void {
  const pass = (from: number, to: number) => {
    if (data[to] !== UNNAMED) return;
    data[to] = data[from];
    named.push(to);
  };
  for (const i of named) {
    pass(i, i - width);
    pass(i, i + width);
    if (i % width > 0) pass(i, i - 1);
    if (i % width < width - 1) pass(i, i + 1);
  }
}

/** Tells the face, trunk, arms and legs apart within the skin, and writes them into `regions`. */
export function nameSkin(regions: Mask, skin: Mask, pose: Pose, span: number): void {
  const claims = claimsOf(pose, span);
  const beyond = ({ bones, radius }: Claim, at: Point) => nearestOn(bones, at).distance - radius;
  const named: number[] = [];
  eachCovered(skin, (i, x, y) => {
    const at = point(x, y);
    const claim =
      x % STRIDE || y % STRIDE ? undefined : claims.find((each) => beyond(each, at) < 0);
    regions.data[i] = claim?.region ?? UNNAMED;
    if (regions.data[i] !== UNNAMED) named.push(i);
  });
  flood(regions, named);

  for (const piece of piecesOfLabels(regions, [...SKIN_REGIONS, UNNAMED])) {
    if (piece.label === UNNAMED) {
      const { from, to, y } = piece.runs[piece.runs.length >> 1];
      const nearest = bestBy(
        claims.filter(({ region }) => region !== UNNAMED),
        (claim) => -beyond(claim, point((from + to) / 2, y)),
      );
      paintRuns(regions, piece.runs, nearest!.region);
    } else if (piece.area < LEAST_PIECE * span ** 2 && piece.label !== Region.Face) {
      const beside: number[] = [];
      eachAcrossBorder(piece, regions, (_, __, other) => beside.push(other));
      const limbs = SKIN_REGIONS.filter(
        (region) => region !== Region.Face && beside.includes(region),
      );
      const heir = bestBy(limbs, (region) => beside.filter((other) => other === region).length);
      paintRuns(regions, piece.runs, heir ?? piece.label);
    }
  }
}
