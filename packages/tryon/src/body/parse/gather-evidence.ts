import { forBothSides, type Pair, SIDES } from '../../geometry/point.ts';
import { blur } from '../../raster/blur.ts';
import { fieldOf } from '../../raster/create.ts';
import { inFrame } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import { armBones, legBones } from '../skeleton.ts';
import { findBareStretch, segmentBare } from './find-bare-limbs.ts';
import {
  chestLevel,
  findLower,
  findShoes,
  findSleeve,
  findTop,
  torsoPatch,
} from './find-clothes.ts';
import { findFace, findHair } from './find-head.ts';
import { findPerson } from './find-person.ts';
import { paletteOf } from './palette.ts';
import { absent, type Scene } from './scene.ts';
import { faceColour, skinLikeness, unlikeCloth } from './skin-likeness.ts';

/** What the segmenter says of each part, as logits. The parts may overlap and leave gaps. */
export interface Evidence {
  person: Field;
  face: Field;
  hair: Field;
  top: Field;
  lower: Field;
  shoes: Field;
  bareLegs: Field;
  bareArms: Pair<Field>;
  /** Asked for only where the sleeve nears the elbow. */
  sleeves: Pair<Field>;
  /** From 0 to 1: how much a pixel looks like this person's skin, and not like their clothes. */
  skin: Field;
}

/** Prompts for one part after another, each answer helping to place the next prompt. */
export async function gatherEvidence(scene: Scene): Promise<Evidence> {
  const { pose, span, bins, outline } = scene;
  const likeness = skinLikeness(scene.colours, faceColour(scene));
  const smooth = (field: Field) => blur(field, 0.012 * span);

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
  const legSkin = onLimbs(skinBeside((i) => hips.data[i] > 0));
  const legs = forBothSides((side) =>
    findBareStretch(scene, legSkin, legBones(pose, side), [0.25, 2.1]),
  );
  const topColours = paletteOf(bins, (i) => top.data[i] > 1 && isFree(i));
  const lower = await findLower(
    scene,
    topColours,
    forBothSides((side) => legs[side]?.from ?? 2),
  );
  const bareLegs = await segmentBare(scene, [legs.left, legs.right]);
  const shoes = await findShoes(scene, person);

  const [notTop, notLower] = [top, lower].map((cloth) =>
    skinBeside((i) => cloth.data[i] > 1 && bareLegs.data[i] < 0),
  );
  const skin = fieldOf(scene, (i) => Math.min(notTop.data[i], notLower.data[i]));
  const armSkin = onLimbs(skin);
  const bareArms = forBothSides(() => absent(scene));
  const sleeves = { ...bareArms };
  for (const side of SIDES) {
    const stretch = findBareStretch(scene, armSkin, armBones(pose, side), [0, 3.4]);
    const cuff = Math.min(stretch?.from ?? 2, 2);
    bareArms[side] = await segmentBare(scene, [stretch]);
    if (cuff > 0.9 && inFrame(scene, pose.elbow[side]))
      sleeves[side] = await findSleeve(scene, side, cuff);
  }
  return { person, face, hair, top, lower, shoes, bareLegs, bareArms, sleeves, skin };
}
