import { SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { boxBlur } from '../../raster/blur.ts';
import type { LabPlanes } from '../../raster/lab.ts';
import { runsOf } from '../../raster/runs.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones, headAxes, legBones, middle } from '../skeleton.ts';
import type { Evidence } from './gather-evidence.ts';
import { absent, LIMIT, limit, RULED_OUT } from './logits.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';
import { faceColour } from './skin-likeness.ts';

/** Skin darker than this L* has too little colour to be judged by it. */
const SHADE_LIGHTNESS = 30;
/** With no red in it and under this share of the face's L*, it is black cloth. */
const BLACK = 0.25;
/** Skin's a* stays below this many times the face's, or below `least` on a pale face. */
const REDDEST = { ofFace: 1.55, least: 33 };
/** Likewise its b* stays above the lower of these. */
const BLUEST = { belowFace: 20, most: -5 };
/** In spans from their bones: how far each part reaches, with room for a misplaced joint. */
const REACH = { neck: 0.2, onArm: 0.15, arm: 0.25, hips: 0.33 };
/** In head units below the eyes. */
const CHIN = 1.75;

/** What is known of where skin may be, and of its colour. `hips` and `feet` are pixel indices. */
interface Search extends Record<'onNeck' | 'onArm' | 'byArm' | 'byThigh', Mask> {
  colours: LabPlanes;
  evidence: Evidence;
  likeness: Float32Array;
  unlikeCloth: Float32Array;
  faceL: number;
  reddest: number;
  bluest: number;
  hips: number;
  feet: number;
}

/** Where no prompt saw skin and none is to be expected, so that its colour there is cloth's. */
function isCovered(search: Search, i: number, limbs: number, down: number): boolean {
  const { evidence, onNeck, byArm, byThigh, hips } = search;
  const seen = Math.max(limbs, evidence.face.data[i]);
  const isOnCollar = down > CHIN && !onNeck.data[i];
  if (evidence.hasTanTop && limbs < -2 && (seen < -2 || isOnCollar)) return true;
  return (
    (seen < -1 && evidence.lower.data[i] > -1 && byArm.data[i] > 0) ||
    (seen < -3 && i > hips && byThigh.data[i] > 0)
  );
}

/** The claim of an arm that its prompt missed. */
const MISSED = 1;

/** A thin far arm, or a hand cut by the frame, has the skin's colour and is in no garment's answer. */
function isMissedArm(
  { person, top, lower, sleeves, hair, likeness, hasTanTop }: Evidence,
  i: number,
): boolean {
  if (hasTanTop || likeness.data[i] < 0.15 || person.data[i] < -1) return false;
  return (
    Math.max(
      top.data[i],
      lower.data[i],
      hair.data[i],
      sleeves.left.data[i],
      sleeves.right.data[i],
    ) < -2.5
  );
}

/** `down` is in head units. */
function claimAt(search: Search, i: number, down: number): number {
  const { evidence, likeness, unlikeCloth, onArm, byArm, faceL, reddest, bluest, feet } = search;
  const { face, shoes, bareLegs, bareArms } = evidence;
  const { l, a, b } = search.colours;
  const arms = Math.max(bareArms.left.data[i], bareArms.right.data[i]);
  const limbs = shoes.data[i] > 0 && i > feet ? arms : Math.max(arms, bareLegs.data[i]);
  if (limbs < MISSED && onArm.data[i] && isMissedArm(evidence, i)) return MISSED;
  if (isCovered(search, i, limbs, down)) return RULED_OUT;
  const isTanCloth = likeness[i] > 0.3 && unlikeCloth[i] < 0.15 * likeness[i];
  if (isTanCloth && face.data[i] < 0) {
    // A tan top's prompt may have taken the hand, whose colour then counts as the top's.
    if (limbs > 0 && evidence.hasTanTop && evidence.top.data[i] > 0) return limit(limbs);
    if (limbs > 2) return 0;
    return limbs > -2 || byArm.data[i] ? -LIMIT : RULED_OUT;
  }
  if ((a.data[i] > reddest || b.data[i] < bluest) && face.data[i] < 0) return RULED_OUT;
  const claim = limit(Math.max(face.data[i], limbs));
  if (claim <= -LIMIT && likeness[i] > 0.15) return claim;
  const isBlack = l.data[i] < BLACK * faceL && a.data[i] < 2;
  const isDeepShade =
    arms > 0 && !isBlack && l.data[i] < SHADE_LIGHTNESS && b.data[i] > -2 && a.data[i] < 26;
  // Brows, lips and a beard are part of the face whatever their colour.
  const isFace = down < (face.data[i] > 0.5 ? CHIN : 1);
  if (isDeepShade || isFace) return claim;
  return Math.min(claim, mix(-1.5 * LIMIT, LIMIT, smoothstep(0, 0.1, likeness[i])));
}

/** A prompt for skin readily takes in a collar, a cuff or a lock of hair, so colour has a veto. */
export function skinClaim(scene: Scene, evidence: Evidence, reach: Mask): Field {
  const { pose, span, width, colours } = scene;
  const head = headAxes(pose);
  const [faceL, faceA, faceB] = faceColour(scene);
  const arms = SIDES.map((side) => armBones(pose, side));
  const thighs = SIDES.map((side) => [0, 0.5].map((at) => atIndex(legBones(pose, side), at)));
  const search: Search = {
    colours,
    evidence,
    likeness: boxBlur(evidence.likeness, 1).data,
    unlikeCloth: boxBlur(evidence.skin, 1).data,
    faceL,
    reddest: Math.max(REDDEST.least, REDDEST.ofFace * faceA),
    bluest: Math.min(BLUEST.most, faceB - BLUEST.belowFace),
    onNeck: nearBones(scene, [[middle(pose.ear), middle(pose.shoulder)]], REACH.neck),
    onArm: nearBones(scene, arms, REACH.onArm),
    byArm: nearBones(scene, arms, REACH.arm),
    byThigh: nearBones(scene, thighs, REACH.hips),
    hips: middle(pose.hip).y * width,
    feet: (Math.min(pose.ankle.left.y, pose.ankle.right.y) - 0.2 * span) * width,
  };
  const claims = absent(scene, RULED_OUT);
  for (const { y, from, to } of runsOf(reach)) {
    for (let x = from, i = y * width + from; x < to; x++, i++)
      claims.data[i] = claimAt(search, i, head.down(x, y));
  }
  return claims;
}
