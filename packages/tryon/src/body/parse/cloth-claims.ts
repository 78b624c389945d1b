import { SIDES } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { medianOver, runsOf } from '../../raster/runs.ts';
import { above, subset } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { armBones, headAxes, onTorso, spineAxes } from '../skeleton.ts';
import type { Evidence } from './gather-evidence.ts';
import { absent, LIMIT, limit, RULED_OUT } from './logits.ts';
import { nearBones } from './near-bones.ts';
import { overlap, paletteOf } from './palette.ts';
import { readAt, type Scene } from './scene.ts';

/** Down the spine: where a top most often ends, and the limits of both garments. */
const LEVEL = { waist: 0.95, lowestTop: 1.6, highestWaistband: 0.4 };
/** The most that height counts for the top above the waist, and for the lower garment below it. */
const LEAN = { up: -1, down: 3, oneCloth: 7, perSpine: 20 };
/** Garments that share this much of their colours are a dress or a suit, which only height divides. */
const ONE_CLOTH = 0.45;
/** A colour that makes up less than this share of a garment is not its own. */
const RARE = 0.015;
/** In spans. */
const HALF_SLEEVE = 0.13;
const CORNER = 0.45;
/** A shoe whose skin likeness is above this cannot be told from a shin by colour. */
const TAN_SHOES = 0.15;

/** Down the spine, where the lower garment is first seen; 0 if it is not. */
function startOfLower({ pose }: Scene, lower: Field): number {
  const isLower = (down: number) =>
    steps(-1, 1, 9).filter((across) => readAt(lower, onTorso(pose, across, down)) > 0).length > 2;
  // A pocket or a belt on the top can answer too, but only for a short way.
  return (
    steps(0.6, 1.45, 18).find((down) => [0, 0.06, 0.12].every((more) => isLower(down + more))) ?? 0
  );
}

/** Both garments' claims. Where both claim a pixel, or neither does, the waist divides them. */
export function clothClaims(
  scene: Scene,
  evidence: Evidence,
  reach: Mask,
  skin: Field,
  hair: Field,
) {
  const { pose, outline, bins } = scene;
  const { top, lower, sleeves, hasTanTop } = evidence;
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const start = startOfLower(scene, lower);
  // A long top hides the usual waist.
  const waist = Math.max(LEVEL.waist, start);
  const legColours = paletteOf(
    bins,
    subset(above(lower, 1), (_, x, y) => spine.down(x, y) > start + 0.1),
  );
  const [topColours, lowerColours] = [top, lower].map((part) => paletteOf(bins, above(part, 1)));
  const [up, most] =
    overlap(topColours, lowerColours) > ONE_CLOTH
      ? [-LEAN.oneCloth, LEAN.oneCloth]
      : [LEAN.up, LEAN.down];
  const seenArms = SIDES.filter((side) => pose.wrist[side].visibility > 0.5);
  const onArm = nearBones(
    scene,
    seenArms.map((side) => armBones(pose, side).slice(0, 3)),
    HALF_SLEEVE,
  );
  const byArm = nearBones(
    scene,
    seenArms.map((side) => armBones(pose, side).slice(1, 3)),
    CORNER,
  );
  const claims = { upper: absent(scene, RULED_OUT), lower: absent(scene, RULED_OUT) };
  for (const { y, from, to } of runsOf(reach)) {
    for (let x = from, i = y * reach.width + from; x < to; x++, i++) {
      const below = lower.data[i];
      const isLowerColour = lowerColours[bins[i]] > 0.01 + 4 * topColours[bins[i]];
      const sleeve = isLowerColour ? -LIMIT : Math.max(sleeves.left.data[i], sleeves.right.data[i]);
      // A sleeve may lie on the lap.
      if (sleeve > 0 && below > -LIMIT && skin.data[i] < 0 && onArm.data[i]) {
        claims.upper.data[i] = LIMIT;
        claims.lower.data[i] = -LIMIT;
        continue;
      }
      const down = spine.down(x, y);
      const isFree = Math.max(skin.data[i], hair.data[i], below, -outline.data[i]) < 0;
      // An arm cuts off a corner of the top, to which the other prompt then answers as much.
      const isCorner =
        byArm.data[i] && down < start - 0.03 && Math.min(below, top.data[i] + 2) > -2.5;
      if (isCorner && legColours[bins[i]] < RARE && Math.max(skin.data[i], -outline.data[i]) < 0) {
        claims.upper.data[i] = Math.max(2, limit(top.data[i]));
        claims.lower.data[i] = -LIMIT;
        continue;
      }
      // A tan top's prompt takes in the hands and the neck too.
      const own = hasTanTop ? Math.min(top.data[i], -skin.data[i]) : top.data[i];
      const over = isFree ? Math.max(own, sleeve) : own;
      const isOpen = over * below > 0 || (down > waist && over > 0 && over < 2 && below > -2);
      const lean = isOpen ? clamp(LEAN.perSpine * (down - waist), up, most) : 0;
      const isOnHead = down < 0.1 && head.down(x, y) < 1 && Math.abs(head.across(x, y)) < 1.4;
      claims.upper.data[i] =
        down > LEVEL.lowestTop || isOnHead ? RULED_OUT : limit(over) - Math.max(lean, 0);
      claims.lower.data[i] =
        down < LEVEL.highestWaistband ? RULED_OUT : limit(below) + Math.min(lean, 0);
    }
  }
  return claims;
}

/** Shoes reach no higher than mid-shin, and stop at bare skin. */
export function shoeClaim({ pose, width }: Scene, { shoes, likeness }: Evidence): Field {
  const shins =
    Math.min(...SIDES.map((side) => (pose.knee[side].y + pose.ankle[side].y) / 2)) * width;
  const ankles = Math.min(pose.ankle.left.y, pose.ankle.right.y) * width;
  const feet = subset(above(shoes, 1), (i) => i > ankles);
  const areTan = medianOver(feet, (i) => likeness.data[i]) > TAN_SHOES;
  const claim = absent(shoes, RULED_OUT);
  for (let i = Math.max(0, Math.ceil(shins)); i < claim.data.length; i++) {
    const isShin = !areTan && i < ankles && likeness.data[i] > 0.2;
    if (!isShin) claim.data[i] = limit(shoes.data[i]);
  }
  return claim;
}
