import { SIDES } from '../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { newField } from '../../raster/create.ts';
import type { LabPlanes } from '../../raster/lab.ts';
import type { Field } from '../../raster/types.ts';
import { headAxes, spineAxes } from '../skeleton.ts';
import type { Evidence } from './gather-evidence.ts';
import { Material, MATERIALS } from './material.ts';
import { paletteOf } from './palette.ts';
import { pointOf, type Scene } from './scene.ts';

/** Logits beyond this say no more. */
const LOGIT_LIMIT = 4;
/** Skin darker than this L* has too little colour to be judged by it. */
const SHADE_LIGHTNESS = 30;
/** Down the spine, where a top most often ends. */
const WAIST = 0.95;
const OUTLINE_WEIGHT = 0.9;

/** Dark, and neither bluish nor strongly red. */
const isDeepShade = ({ l, a, b }: LabPlanes, i: number) =>
  l.data[i] < SHADE_LIGHTNESS && b.data[i] > -2 && a.data[i] < 26;

/** One logit field a material, silenced where the pose rules that material out. */
function claimsByPrompt(scene: Scene, evidence: Evidence): Field[] {
  const { width, height, pose, outline } = scene;
  const { person, face, hair, top, lower, shoes, bareLegs, bareArms, sleeves } = evidence;
  const [likeness, unlikeCloth] = [evidence.likeness, evidence.skin].map(
    (field) => blur(field, 1).data,
  );
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const shins = Math.min(...SIDES.map((side) => (pose.knee[side].y + pose.ankle[side].y) / 2));
  const ankles = Math.min(pose.ankle.left.y, pose.ankle.right.y) - 0.2 * scene.span;
  const claims = MATERIALS.map(() => newField(scene));
  const limit = (logit: number, isAllowed = true) =>
    isAllowed ? clamp(logit, -LOGIT_LIMIT, LOGIT_LIMIT) : -3 * LOGIT_LIMIT;
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const down = spine.down(x, y);
      const offFace = Math.abs(head.across(x, y));
      const isOnHead = head.down(x, y) < 1 && offFace < 1.4;
      const legs = shoes.data[i] > 0 && y > ankles ? -LOGIT_LIMIT : bareLegs.data[i];
      const limbs = Math.max(legs, bareArms.left.data[i], bareArms.right.data[i]);
      // A prompt for skin readily takes in a collar, a cuff or a lock of hair.
      const isShade = isDeepShade(scene.colours, i) && limbs > Math.max(0, legs);
      const mostSkin =
        isOnHead || isShade
          ? LOGIT_LIMIT
          : mix(-3, LOGIT_LIMIT, smoothstep(0.01, 0.15, likeness[i]));
      const isTanCloth = likeness[i] > 0.3 && unlikeCloth[i] < 0.12 * likeness[i];
      const skin = Math.min(
        Math.max(face.data[i], isTanCloth ? Math.min(limbs, -1) : limbs),
        mostSkin,
      );
      const sleeve = Math.max(sleeves.left.data[i], sleeves.right.data[i]);
      const isTaken = Math.max(skin, hair.data[i], lower.data[i], -outline.data[i]) > 0;
      const upper = isTaken ? top.data[i] : Math.max(top.data[i], sleeve);
      claims[Material.Hair].data[i] = limit(hair.data[i], offFace < 3.5 && down < 0.8);
      claims[Material.Skin].data[i] = limit(skin);
      claims[Material.Upper].data[i] = limit(upper, down < 1.5 && !isOnHead);
      claims[Material.Lower].data[i] = limit(lower.data[i], down > 0.4);
      // Where both garments claim a pixel, or neither does, the waist divides them.
      if (upper * lower.data[i] > 0)
        claims[down < WAIST ? Material.Lower : Material.Upper].data[i] -= clamp(
          20 * Math.abs(down - WAIST),
          0,
          3,
        );
      claims[Material.Shoes].data[i] = limit(shoes.data[i], y > shins);

      let part = -LOGIT_LIMIT;
      for (let k = 1; k < claims.length; k++) part = Math.max(part, claims[k].data[i]);
      const someone = limit(Math.max(person.data[i], part)) + OUTLINE_WEIGHT * outline.data[i];
      // Among pixels that no part claims, being on the person is all that tells them apart.
      claims[Material.Background].data[i] = -someone;
      if (part > 0 || someone <= 0) continue;
      claims[Material.Background].data[i] += part * smoothstep(-1, 2, outline.data[i]);
    }
  }
  return claims;
}

/** By colour, gives the hair the locks beside the neck, and takes a collar or the throat from it. */
function claimLooseHair(scene: Scene, { face, hair, top }: Evidence, claims: Field[]): void {
  const { bins, pose } = scene;
  const head = headAxes(pose);
  const hairColours = paletteOf(bins, (i) => {
    if (hair.data[i] < 1 || face.data[i] > 0) return false;
    const { x, y } = pointOf(scene, i);
    return head.down(x, y) < 1.5;
  });
  const skinColours = paletteOf(bins, (i) => {
    if (face.data[i] < 2) return false;
    const { x, y } = pointOf(scene, i);
    return Math.abs(head.across(x, y)) < 0.6 && head.down(x, y) > 0.3;
  });
  const topColours = paletteOf(bins, (i) => top.data[i] > 1 && hair.data[i] < 0);
  bins.forEach((bin, i) => {
    const isHairColour = hairColours[bin] > 0.01 + 8 * (skinColours[bin] + topColours[bin]);
    if (!isHairColour && hair.data[i] < 0) return;
    const { x, y } = pointOf(scene, i);
    const [across, down] = [Math.abs(head.across(x, y)), head.down(x, y)];
    const isCollar =
      down > 1.3 &&
      (across < 1 && down < 2.6 ? topColours[bin] + 0.01 : topColours[bin] / 4) > hairColours[bin];
    const isThroat = face.data[i] > 0 && across < 0.7 && down > 0 && down < 2.6;
    if (isCollar || isThroat)
      claims[Material.Hair].data[i] = Math.min(claims[Material.Hair].data[i], -LOGIT_LIMIT);
    if (isCollar && face.data[i] < 0)
      claims[Material.Upper].data[i] = Math.max(claims[Material.Upper].data[i], 0);
    if (!isHairColour || isThroat) return;
    if (across < 0.6 || across > 2.4 || down < 0.5 || down > 4) return;
    if (claims[Material.Background].data[i] > 0) return;
    if (claims[Material.Skin].data[i] > 0 && face.data[i] < 0) return;
    claims[Material.Hair].data[i] = Math.max(claims[Material.Hair].data[i], 2);
    claims[Material.Skin].data[i] = Math.min(claims[Material.Skin].data[i], -1);
  });
}

/** What the evidence says for each material, as one logit field a material. */
export function claimsOf(scene: Scene, evidence: Evidence): Field[] {
  const claims = claimsByPrompt(scene, evidence);
  claimLooseHair(scene, evidence, claims);
  return claims;
}
