import type { Models } from '../models/load-models.ts';
import { matteHair, openGapsInHair } from './hair-matte.ts';
import { openPhoto } from './open-photo.ts';
import { decideMaterials } from './parse/decide-materials.ts';
import { gatherEvidence } from './parse/gather-evidence.ts';
import { keepBracelets } from './parse/keep-bracelets.ts';
import { nameRegions } from './parse/name-regions.ts';
import { openGapsBesideArms } from './parse/open-gaps.ts';
import { setScene } from './parse/scene.ts';
import { settleEdges } from './parse/settle-edges.ts';
import { wornHems, wornSleeves } from './parse/worn-clothes.ts';
import { findPose } from './pose/find-pose.ts';
import { headAxes, spanOf } from './skeleton.ts';
import { skinToneOf } from './skin-tone.ts';
import type { Body } from './types.ts';

/** Finds the most prominent person in a photo, their pose, and what each pixel of them shows. */
export async function readBody(models: Models, photoBytes: Uint8Array): Promise<Body> {
  const photo = await openPhoto(photoBytes);
  const { pose, silhouette } = await findPose(models, photo);
  const span = spanOf(pose);

  const scene = await setScene(models, photo, pose, silhouette);
  const evidence = await gatherEvidence(scene);
  const coarse = nameRegions(scene, decideMaterials(scene, evidence), evidence);
  const regions = settleEdges(scene, coarse, photo);
  const skinTone = skinToneOf(photo, regions, span);
  openGapsBesideArms(photo, regions, skinTone);
  keepBracelets(regions, pose, span);
  const hair = matteHair(photo, regions, span);
  openGapsInHair(regions, hair, headAxes(pose).at(0, 1.7).y);

  return {
    photo,
    pose,
    span,
    regions,
    hair,
    skinTone,
    wornSleeve: wornSleeves(scene, coarse),
    wornHem: wornHems(scene, coarse),
  };
}
