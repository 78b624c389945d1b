import { forBothSides, SIDES } from '../../geometry/point.ts';
import { blur } from '../../raster/blur.ts';
import { fieldOf } from '../../raster/create.ts';
import type { Field } from '../../raster/types.ts';
import { legBones } from '../skeleton.ts';
import { type Arms, findArms, forearmAndHand } from './find-arms.ts';
import { findBareStretches, segmentBare } from './find-bare-limbs.ts';
import { findFace, findHair } from './find-head.ts';
import { findLower, findShoes } from './find-lower.ts';
import { findPerson } from './find-person.ts';
import { chestLevel, findTop, torsoPatch } from './find-top.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';
import { faceColour, isTan, skinLikeness, unlikeCloth } from './skin-likeness.ts';

/** What the segmenter says of each part, as logits. The parts may overlap and leave gaps. */
export interface Evidence extends Arms {
  person: Field;
  face: Field;
  hair: Field;
  top: Field;
  lower: Field;
  shoes: Field;
  bareLegs: Field;
  /** From 0 to 1: how well a pixel's colour fits this person's skin. */
  likeness: Field;
  /** The same, lowered where it could as well be their clothes. */
  skin: Field;
  /** The top has the colour of the skin, so that colour says little. */
  hasTanTop: boolean;
}

/** In spans: skin this near a hand, which the arms' prompt took, is not a bare thigh. */
const HAND_ON_THIGH = 0.22;

/** Prompts for one part after another, each answer helping to place the next prompt. */
export async function gatherEvidence(scene: Scene): Promise<Evidence> {
  const { pose, span, outline } = scene;
  const likeness = skinLikeness(scene.colours, faceColour(scene));
  const smooth = (field: Field) => blur(field, 0.009 * span);

  const person = await findPerson(scene);
  const face = await findFace(scene, smooth(likeness));
  const hair = await findHair(scene, person, face);

  const isFree = (i: number) => face.data[i] < 0 && hair.data[i] < 0;
  const skinBeside = (isCloth: (i: number) => boolean) =>
    unlikeCloth(scene, likeness, face, (i) => isCloth(i) && isFree(i));
  const onLimbs = (skin: Field) =>
    smooth(
      fieldOf(scene, (i) => (isFree(i) && person.data[i] + outline.data[i] > 0 ? skin.data[i] : 0)),
    );

  const chest = torsoPatch(scene, chestLevel(scene), 0.55);
  const top = await findTop(scene, {
    face,
    hair,
    skin: smooth(skinBeside((i) => chest.data[i] > 0)),
  });

  const hips = torsoPatch(scene, 0.9, 1.15);
  const [notTop, notHips] = [
    skinBeside((i) => top.data[i] > 1),
    skinBeside((i) => hips.data[i] > 0),
  ];
  const skin = fieldOf(scene, (i) => Math.min(notTop.data[i], notHips.data[i]));
  const hasTanTop = isTan(top, likeness);
  const { bareArms, sleeves } = await findArms(scene, onLimbs(skin), hasTanTop);

  const isArm = (i: number) => bareArms.left.data[i] > -1 || bareArms.right.data[i] > -1;
  const hands = SIDES.map((side) => forearmAndHand(scene, side));
  const nearHand = nearBones(scene, hands, HAND_ON_THIGH);
  const legSkin = onLimbs(fieldOf(scene, (i) => (nearHand.data[i] && isArm(i) ? 0 : skin.data[i])));
  const legs = forBothSides((side) =>
    findBareStretches(scene, legSkin, legBones(pose, side), [0.1, 2]),
  );
  const bareLegs = await segmentBare(scene, [...legs.left, ...legs.right]);
  const clothes = await findLower(scene, top, smooth(skin), [
    bareArms.left,
    bareArms.right,
    bareLegs,
  ]);
  const shoes = await findShoes(scene, person);
  return {
    person,
    face,
    hair,
    ...clothes,
    shoes,
    bareLegs,
    bareArms,
    sleeves,
    skin,
    likeness,
    hasTanTop,
  };
}
