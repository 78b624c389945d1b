import { SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { keepComponents, shareIn } from '../../raster/components.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { colourDistance, type Lab, labAt } from '../../raster/lab.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { eachCovered, medianOver } from '../../raster/runs.ts';
import { above, intersection, subset } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { armBones } from '../skeleton.ts';
import { ARM_REGION, Region } from '../types.ts';
import type { Evidence } from './gather-evidence.ts';
import { anyOf } from './logits.ts';
import { Material } from './material.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';

/** A prompt is sure of skin above this logit, and sure that there is none below the other. */
const SURE = { skin: 3, none: -1.5 };
/** In spans: a lobe reaches no further than this from sure skin. What does is skin of its own. */
const LOBE = 0.11;
/** In spans from the knuckles: prompts often miss a finger. */
const FINGERS = 0.2;

/**
 * The lobes that colour alone has added to a limb with a clear outline: its shadow on pink cloth, a
 * tan hem beside it, or a wooden shelf behind it.
 */
export function findSkinLobes(
  scene: Scene,
  labels: Mask,
  { bareArms, bareLegs, face }: Evidence,
): Mask {
  const limbs = anyOf(bareArms.left, bareArms.right, bareLegs);
  const unclaimed = subset(
    maskOfLabels(labels, Material.Skin),
    (i) => limbs.data[i] < SURE.none && face.data[i] < SURE.none,
  );
  const beside = dilate(above(limbs, SURE.skin), LOBE * scene.span);
  const hands = SIDES.map((side) => [
    scene.pose.knuckles[side],
    atIndex(armBones(scene.pose, side), 4),
  ]);
  const fingers = nearBones(scene, hands, FINGERS);
  return keepComponents(
    unclaimed,
    (piece) => shareIn(piece, beside) > 0.9 && shareIn(piece, fingers) < 0.7,
  );
}

/** In spans from the knuckles. */
const HAND = 0.4;
/** In CIE76: cloth runs on in steps this small and this far in all, where that is not the skin's colour. */
const SAME_CLOTH = { step: 4.5, total: 8, offSkin: 13 };

/**
 * Lets the top run on over a hand's label as far as no edge shows in the picture. A prompt for a hand
 * readily takes in the corner of a tan jacket. In place.
 */
export function runClothToEdge(scene: Scene, regions: Mask): void {
  const { colours, span, width, pose } = scene;
  const worn = maskOfLabels(regions, Region.UpperCloth);
  for (const side of SIDES) {
    const arm = ARM_REGION[side];
    const hand = nearBones(scene, [[pose.knuckles[side]]], HAND);
    const limb = intersection(maskOfLabels(regions, arm), hand);
    const core = erode(limb, 2);
    const skin = [colours.l, colours.a, colours.b].map(({ data }) =>
      medianOver(core, (i) => data[i]),
    ) as Lab;
    const rim = intersection(limb, dilate(worn, LOBE * span)).data;
    eachCovered(intersection(worn, dilate(limb, 1)), (seed) => {
      const cloth = labAt(colours, seed);
      if (!(colourDistance(cloth, skin) > SAME_CLOTH.offSkin)) return;
      const reached = [seed];
      for (const from of reached) {
        for (const to of [from - 1, from + 1, from - width, from + width]) {
          if (!rim[to] || regions.data[to] !== arm) continue;
          const colour = labAt(colours, to);
          if (colourDistance(colour, labAt(colours, from)) > SAME_CLOTH.step) continue;
          if (colourDistance(colour, cloth) > SAME_CLOTH.total) continue;
          regions.data[to] = Region.UpperCloth;
          reached.push(to);
        }
      }
    });
  }
}
