import { smoothstep } from '../../geometry/scalar.ts';
import { dilate } from '../../raster/morphology.ts';
import { runsOf } from '../../raster/runs.ts';
import { above, union } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { onTorso } from '../skeleton.ts';
import { clothClaims, shoeClaim } from './cloth-claims.ts';
import type { Evidence } from './gather-evidence.ts';
import { absent, LIMIT, limit, RULED_OUT } from './logits.ts';
import { settleLooseHair } from './loose-hair.ts';
import type { Scene } from './scene.ts';
import { skinClaim } from './skin-claim.ts';

const OUTLINE_WEIGHT = 0.9;
/** Down the spine, where the longest hair ends. */
const LONGEST_HAIR = 0.8;

/** In spans: how far the person may reach past what any model saw of them. */
const MARGIN = 0.12;

/** Where there may be anything but backdrop. No other pixel is looked at. */
export function reachOf({ outline, span }: Scene, evidence: Evidence): Mask {
  const { person, face, hair, top, lower, shoes, bareLegs, bareArms } = evidence;
  const seen = [
    outline,
    person,
    face,
    hair,
    top,
    lower,
    shoes,
    bareLegs,
    bareArms.left,
    bareArms.right,
  ];
  return dilate(union(...seen.map((field) => above(field, -1))), MARGIN * span);
}

function backgroundClaim({ outline }: Scene, reach: Mask, person: Field, parts: Field[]): Field {
  const claim = absent(reach, 2 * LIMIT);
  for (const { y, from, to } of runsOf(reach)) {
    for (let x = from, i = y * reach.width + from; x < to; x++, i++) {
      let part = -LIMIT;
      for (let k = 0; k < parts.length; k++) part = Math.max(part, parts[k].data[i]);
      const someone = limit(Math.max(person.data[i], part)) + OUTLINE_WEIGHT * outline.data[i];
      // Well inside the person, a pixel that no part claims still belongs to one of them.
      claim.data[i] =
        part < 0 && someone > 0 ? part * smoothstep(-1, 2, outline.data[i]) - someone : -someone;
    }
  }
  return claim;
}

/** What the evidence says for each material, as logits, in the order of `Material`. */
export function claimsOf(scene: Scene, evidence: Evidence, reach: Mask): Field[] {
  const lowest = onTorso(scene.pose, 0, LONGEST_HAIR).y * scene.width;
  const hair = absent(scene, RULED_OUT);
  for (const { y, from, to } of runsOf(reach)) {
    for (let x = from, i = y * reach.width + from; x < to; x++, i++) {
      if (i < lowest) hair.data[i] = limit(evidence.hair.data[i]);
    }
  }
  const skin = skinClaim(scene, evidence, reach);
  const { upper, lower } = clothClaims(scene, evidence, reach, skin, hair);
  const parts = [hair, skin, upper, lower, shoeClaim(scene, evidence)];
  const background = backgroundClaim(scene, reach, evidence.person, parts);
  settleLooseHair(scene, evidence, { background, hair, skin, upper });
  return [background, ...parts];
}
