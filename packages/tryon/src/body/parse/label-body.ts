import type { Picture } from '../../raster/types.ts';
import { matteHair, openGapsInHair } from '../hair-matte.ts';
import { headAxes, spanOf } from '../skeleton.ts';
import { skinToneOf } from '../skin-tone.ts';
import { type Body, Layer, type Pose, Region } from '../types.ts';
import { decideMaterials } from './decide-materials.ts';
import { dropSpecks } from './drop-specks.ts';
import type { Evidence } from './gather-evidence.ts';
import { keepBracelets } from './keep-bracelets.ts';
import { anyOf } from './logits.ts';
import { nameRegions } from './name-regions.ts';
import { openGapsBesideArms } from './open-gaps.ts';
import type { Scene } from './scene.ts';
import { settleEdges } from './settle-edges.ts';
import { smoothArms } from './smooth-arms.ts';
import { wornHems, wornSleeves } from './worn-clothes.ts';

/** Turns what the segmenter said into a label for each pixel of the photo. */
export function labelBody(photo: Picture, pose: Pose, scene: Scene, evidence: Evidence): Body {
  const span = spanOf(pose);
  const coarse = nameRegions(scene, decideMaterials(scene, evidence), evidence);
  const arms = anyOf(evidence.bareArms.left, evidence.bareArms.right);
  const regions = settleEdges(scene, coarse, arms, photo);
  const skinTone = skinToneOf(photo, regions, span);
  openGapsBesideArms(photo, regions, skinTone, span);
  smoothArms(regions, pose, span);
  dropSpecks(regions, span);
  keepBracelets(regions, pose, span);
  const hair = matteHair(photo, regions, pose, span);
  openGapsInHair(regions, hair, headAxes(pose).at(0, 1.7).y, span);

  return {
    photo,
    pose,
    span,
    regions,
    layers: {
      ...regions,
      data: regions.data.map((k) => (k === Region.UpperCloth ? Layer.Top : 0)),
    },
    confidence: { ...regions, data: new Uint8Array(regions.data.length).fill(255) },
    hair,
    skinTone,
    wornSleeve: wornSleeves(scene, coarse),
    wornHem: wornHems(scene, coarse),
  };
}
