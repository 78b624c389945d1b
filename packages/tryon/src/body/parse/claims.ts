import { smoothstep } from '../../geometry/scalar.ts';
import { fieldOf } from '../../raster/create.ts';
import type { Field } from '../../raster/types.ts';
import { onTorso } from '../skeleton.ts';
import { clothClaims, shoeClaim } from './cloth-claims.ts';
import type { Evidence } from './gather-evidence.ts';
import { LIMIT, limit, RULED_OUT } from './logits.ts';
import { settleLooseHair } from './loose-hair.ts';
import type { Scene } from './scene.ts';
import { skinClaim } from './skin-claim.ts';

const OUTLINE_WEIGHT = 0.9;
/** Down the spine, where the longest hair ends. */
const LONGEST_HAIR = 0.8;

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
  const lowest = onTorso(scene.pose, 0, LONGEST_HAIR).y * scene.width;
  const hair = fieldOf(scene, (i) => (i < lowest ? limit(evidence.hair.data[i]) : RULED_OUT));
  const skin = skinClaim(scene, evidence);
  const { upper, lower } = clothClaims(scene, evidence, skin, hair);
  const parts = [hair, skin, upper, lower, shoeClaim(scene, evidence)];
  const background = backgroundClaim(scene, evidence.person, parts);
  settleLooseHair(scene, evidence, { background, hair, skin, upper });
  return [background, ...parts];
}
