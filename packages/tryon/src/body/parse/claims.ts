import { SIDES } from '../../geometry/point.ts';
import { atIndex, nearestOn } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { median, steps } from '../../geometry/series.ts';
import { boxBlur } from '../../raster/blur.ts';
import { fieldOf, newField } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import { armBones, headAxes, legBones, middle, onTorso, spineAxes } from '../skeleton.ts';
import type { Evidence } from './gather-evidence.ts';
import { settleLooseHair } from './loose-hair.ts';
import { readAt, type Scene } from './scene.ts';
import { faceColour } from './skin-likeness.ts';

/** Logits beyond this say no more. */
const LIMIT = 4;
/** The claim of a material that the pose rules out. */
const RULED_OUT = -3 * LIMIT;
/** Skin darker than this L* has too little colour to be judged by it. */
const SHADE_LIGHTNESS = 30;
/** Skin's a* stays below this many times the face's, or below `least` on a pale face. */
const REDDEST = { ofFace: 1.55, least: 33 };
/** Down the spine, where a top most often ends. */
const WAIST = 0.95;
/** In spans. */
const HALF_NECK = 0.2;
const OUTLINE_WEIGHT = 0.9;

const limit = (logit: number) => clamp(logit, -LIMIT, LIMIT);

/** A prompt for skin readily takes in a collar, a cuff or a lock of hair, so colour has a veto. */
function skinClaim(scene: Scene, evidence: Evidence): Field {
  const { pose, span, width } = scene;
  const { face, shoes, bareLegs, bareArms } = evidence;
  const { l, a, b } = scene.colours;
  const head = headAxes(pose);
  const [likeness, unlikeCloth] = [evidence.likeness, evidence.skin].map(
    (field) => boxBlur(field, 1).data,
  );
  const reddest = Math.max(REDDEST.least, REDDEST.ofFace * faceColour(scene)[1]);
  const neck = [middle(pose.ear), middle(pose.shoulder)];
  const isOnCollar = (i: number) =>
    head.down(i % width, i / width) > 1.75 &&
    nearestOn(neck, pointOf(scene, i)).distance > HALF_NECK * span;
  const thighs = SIDES.map((side) => [0, 0.5].map((at) => atIndex(legBones(pose, side), at)));
  const isOnHips = (i: number) =>
    i > thighs[0][0].y * width &&
    thighs.some((bone) => nearestOn(bone, pointOf(scene, i)).distance < 0.33 * span);
  const armLines = SIDES.map((side) => armBones(pose, side));
  const isByArm = (i: number) =>
    armLines.some((bones) => nearestOn(bones, pointOf(scene, i)).distance < 0.25 * span);
  const feet = (Math.min(pose.ankle.left.y, pose.ankle.right.y) - 0.2 * span) * width;
  return fieldOf(scene, (i) => {
    const arms = Math.max(bareArms.left.data[i], bareArms.right.data[i]);
    const limbs = shoes.data[i] > 0 && i > feet ? arms : Math.max(arms, bareLegs.data[i]);
    if (evidence.hasTanTop && limbs < -2 && (face.data[i] < -2 || isOnCollar(i))) return RULED_OUT;
    if (limbs < -3 && face.data[i] < -3 && isOnHips(i)) return RULED_OUT;
    const isTanCloth = likeness[i] > 0.3 && unlikeCloth[i] < 0.15 * likeness[i];
    if (isTanCloth && face.data[i] < 0)
      return limbs > 2 ? 0 : limbs > -2 || isByArm(i) ? -LIMIT : RULED_OUT;
    if (a.data[i] > reddest && face.data[i] < 0) return RULED_OUT;
    const claim = limit(Math.max(face.data[i], limbs));
    if (claim <= -LIMIT && likeness[i] > 0.15) return claim;
    const isDeepShade = arms > 0 && l.data[i] < SHADE_LIGHTNESS && b.data[i] > -2 && a.data[i] < 26;
    // Brows, lips and a beard are part of the face whatever their colour.
    const isFace = head.down(i % width, i / width) < (face.data[i] > 0.5 ? 1.75 : 1);
    if (isDeepShade || isFace) return claim;
    return Math.min(claim, mix(-1.5 * LIMIT, LIMIT, smoothstep(0, 0.1, likeness[i])));
  });
}

/** Down the spine, between the top's end and the lower garment's start, nearest the usual waist. */
function waistLevel(scene: Scene, lower: Field): number {
  const levels = steps(0.6, 1.45, 18);
  const share = (part: Field, down: number) =>
    steps(-1, 1, 9).filter((across) => readAt(part, onTorso(scene.pose, across, down)) > 0).length /
    9;
  const start = levels.find((down) => share(lower, down) > 0.3) ?? WAIST;
  return Math.max(WAIST, start);
}

/** Both garments' claims. Where both claim a pixel, or neither does, the waist divides them. */
function clothClaims(scene: Scene, { top, lower, sleeves }: Evidence, taken: Field[]) {
  const { width, height, pose, span, outline } = scene;
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const [upperClaim, lowerClaim] = [newField(scene), newField(scene)];
  const [skin, hair] = taken;
  const waist = waistLevel(scene, lower);
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const down = spine.down(x, y);
      const isFree = Math.max(skin.data[i], hair.data[i], lower.data[i], -outline.data[i]) < 0;
      const upper = isFree
        ? Math.max(top.data[i], sleeves.left.data[i], sleeves.right.data[i])
        : top.data[i];
      const isOpen = upper * lower.data[i] > 0 || (upper > 0 && upper < 2 && lower.data[i] > -2);
      const lean = isOpen ? clamp(20 * (down - waist), -3, 3) : 0;
      const isOnHead = head.down(x, y) < 1 && Math.abs(head.across(x, y)) < 1.4;
      upperClaim.data[i] = down > 1.6 || isOnHead ? RULED_OUT : limit(upper) - Math.max(lean, 0);
      lowerClaim.data[i] = down < 0.4 ? RULED_OUT : limit(lower.data[i]) + Math.min(lean, 0);
      // A sleeve may lie on the lap.
      if (
        lower.data[i] > -LIMIT &&
        skin.data[i] < 0 &&
        SIDES.some(
          (side) =>
            sleeves[side].data[i] > 0 &&
            pose.wrist[side].visibility > 0.5 &&
            nearestOn(armBones(pose, side).slice(0, 3), { x, y }).distance < 0.13 * span,
        )
      ) {
        [upperClaim.data[i], lowerClaim.data[i]] = [LIMIT, -LIMIT];
      }
    }
  }
  return [upperClaim, lowerClaim];
}

function backgroundClaim({ outline }: Scene, person: Field, parts: Field[]): Field {
  return fieldOf(person, (i) => {
    let part = -LIMIT;
    for (let k = 0; k < parts.length; k++) part = Math.max(part, parts[k].data[i]);
    const someone = limit(Math.max(person.data[i], part)) + OUTLINE_WEIGHT * outline.data[i];
    // Well inside the person, a pixel that no part claims still belongs to one of them.
    return part < 0 && someone > 0 ? part * smoothstep(-1, 2, outline.data[i]) - someone : -someone;
  });
}

/** What the evidence says for each material, as logits, in the order of `Material`. */
export function claimsOf(scene: Scene, evidence: Evidence): Field[] {
  const { pose, width } = scene;
  const chest = onTorso(pose, 0, 0.8).y * width;
  const shins =
    Math.min(...SIDES.map((side) => (pose.knee[side].y + pose.ankle[side].y) / 2)) * width;
  const skin = skinClaim(scene, evidence);
  const hair = fieldOf(scene, (i) => (i < chest ? limit(evidence.hair.data[i]) : RULED_OUT));
  const ankles = Math.min(pose.ankle.left.y, pose.ankle.right.y) * width;
  const { likeness } = evidence;
  const areTan =
    median(likeness.data.filter((_, i) => i > ankles && evidence.shoes.data[i] > 1)) > 0.15;
  const isShin = (i: number) => !areTan && i < ankles && likeness.data[i] > 0.2;
  const shoes = fieldOf(scene, (i) =>
    i > shins && !isShin(i) ? limit(evidence.shoes.data[i]) : RULED_OUT,
  );
  const [upper, lower] = clothClaims(scene, evidence, [skin, hair]);
  const parts = [hair, skin, upper, lower, shoes];
  const background = backgroundClaim(scene, evidence.person, parts);
  settleLooseHair(scene, evidence, { background, hair, skin, upper });
  return [background, ...parts];
}
