import { type Point, point, SIDES } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import { runsOf } from '../../raster/runs.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones, frontArm, headAxes, legBones, middle, spineAxes } from '../skeleton.ts';
import { ARM_REGION, Region } from '../types.ts';
import type { Evidence } from './gather-evidence.ts';
import { Material } from './material.ts';
import { nearBones } from './near-bones.ts';
import { partArms } from './part-arms.ts';
import { claimRestingFingers } from './resting-fingers.ts';
import type { Scene } from './scene.ts';
import { runClothToEdge } from './skin-lobes.ts';

const REGION_OF_MATERIAL = {
  [Material.Background]: Region.Background,
  [Material.Hair]: Region.Hair,
  [Material.Skin]: Region.TorsoSkin,
  [Material.Upper]: Region.UpperCloth,
  [Material.Lower]: Region.LowerCloth,
  [Material.Shoes]: Region.Shoes,
} as Record<number, number>;

/** Half the thickness of each part, in spans. */
const RADIUS = { torso: 0.33, head: 0.2, arm: 0.12, leg: 0.16 };
/** Being claimed by a part's prompt counts as being this many spans nearer to it. */
const CLAIM_BONUS = 0.25;
/** The same for the arm that lies over the other where they cross. */
const FRONT_BONUS = 0.07;
/** In spans from an arm: nearer skin is no thigh, and further skin is a midriff, whatever the prompts say. */
const ARM_REACH = { least: 0.15, most: 0.35 };
/** The jaw, in head units: half an ellipse that hangs from the level of the cheekbones. */
const JAW = { from: 0.3, depth: 1.48, halfWidth: 1.45 };

interface Part {
  region: number;
  bones: Point[];
  radius: number;
  claim: Field;
  isUnderArms?: boolean;
}

function faceTest({ pose }: Scene): (at: Point) => boolean {
  const head = headAxes(pose);
  const ears = middle(pose.ear);
  const turn = head.across(ears.x, ears.y);
  return ({ x, y }) => {
    const depth = Math.max(0, head.down(x, y) - JAW.from) / JAW.depth;
    // On a turned head the jaw runs from the chin back towards the ears.
    const across = head.across(x, y) - turn * Math.max(0, 1 - depth);
    return depth === 0 || Math.hypot(depth, across / JAW.halfWidth) < 1;
  };
}

/** Divides the skin among face, torso, arms and legs, by the nearest bone and by the prompts. */
export function nameRegions(scene: Scene, materials: Mask, evidence: Evidence): Mask {
  const { pose, span } = scene;
  const { face, bareArms, bareLegs } = evidence;
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const front = frontArm(pose);
  const parts: Part[] = [
    {
      region: Region.TorsoSkin,
      bones: [head.at(0, -0.5), spine.at(0, 0)],
      radius: RADIUS.head,
      claim: face,
    },
    {
      region: Region.TorsoSkin,
      bones: [spine.at(0, 0.05), spine.at(0, 0.75)],
      isUnderArms: true,
      radius: RADIUS.torso,
      claim: face,
    },
    ...SIDES.flatMap((side) => [
      {
        region: ARM_REGION[side],
        bones: armBones(pose, side),
        radius: RADIUS.arm + (side === front ? FRONT_BONUS : 0),
        claim: bareArms[side],
      },
      { region: Region.LegSkin, bones: legBones(pose, side), radius: RADIUS.leg, claim: bareLegs },
    ]),
  ];
  const arms = SIDES.map((side) => armBones(pose, side));
  const [onArm, byArm] = [ARM_REACH.least, ARM_REACH.most].map((reach) =>
    nearBones(scene, arms, reach),
  );
  const isFace = faceTest(scene);
  const regions = newMask(scene);
  for (let i = 0; i < regions.data.length; i++)
    regions.data[i] = REGION_OF_MATERIAL[materials.data[i]];
  for (const { y, from, to } of runsOf(maskOfLabels(materials, Material.Skin))) {
    for (let x = from, i = y * scene.width + from; x < to; x++, i++) {
      const at = point(x, y);
      let least = Infinity;
      const isArm =
        Math.max(bareArms.left.data[i], bareArms.right.data[i]) > Math.max(0, face.data[i]) &&
        spine.down(at.x, at.y) > 0.25 &&
        byArm.data[i] > 0;
      for (const { region, bones, radius, claim, isUnderArms } of parts) {
        if (isArm && (isUnderArms || (region === Region.LegSkin && onArm.data[i]))) continue;
        if (claim.data[i] < -1.5 && least < -radius) continue;
        const bonus = CLAIM_BONUS * smoothstep(-1.5, 1.5, claim.data[i]);
        const nearest = nearestOn(bones, at);
        // Skin at the root of a limb that no prompt gave to it is a neighbour's.
        const isAtRoot =
          region === Region.LegSkin
            ? nearest.index < 0.35
            : region !== Region.TorsoSkin &&
              nearest.index < 0.1 &&
              nearest.distance > RADIUS.arm * span;
        if (isAtRoot && claim.data[i] < 0) continue;
        const cost = nearest.distance / span - radius - bonus;
        if (cost >= least) continue;
        least = cost;
        regions.data[i] = region;
      }
      if (regions.data[i] === Region.TorsoSkin && isFace(at)) regions.data[i] = Region.Face;
    }
  }
  partArms(scene, regions);
  claimRestingFingers(scene, regions);
  if (evidence.hasTanTop) runClothToEdge(scene, regions);
  return regions;
}
