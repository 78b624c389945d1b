import { SIDES } from '../../geometry/point.ts';
import { clamp } from '../../geometry/scalar.ts';
import { median, steps } from '../../geometry/series.ts';
import { fieldOf, newField } from '../../raster/create.ts';
import type { Field } from '../../raster/types.ts';
import { armBones, headAxes, onTorso, spineAxes } from '../skeleton.ts';
import type { Evidence } from './gather-evidence.ts';
import { LIMIT, limit, RULED_OUT } from './logits.ts';
import { overlap, type Palette, paletteOf } from './palette.ts';
import { nearBones, readAt, type Scene } from './scene.ts';

/** Down the spine: where a top most often ends, and the limits of both garments. */
const LEVEL = { waist: 0.95, lowestTop: 1.6, highestWaistband: 0.4 };
/** The most that height counts for the top above the waist, and for the lower garment below it. */
const LEAN = { up: -1, down: 3, oneCloth: 7, perSpine: 20 };
/** Garments that share this much of their colours are a dress or a suit, which only height divides. */
const ONE_CLOTH = 0.45;
/** In spans. */
const HALF_SLEEVE = 0.13;
/** A shoe whose skin likeness is above this cannot be told from a shin by colour. */
const TAN_SHOES = 0.15;

/** The usual waist, or lower where a long top hides the start of the lower garment. */
function waistLevel({ pose }: Scene, lower: Field): number {
  const isLower = (down: number) =>
    steps(-1, 1, 9).filter((across) => readAt(lower, onTorso(pose, across, down)) > 0).length > 2;
  return Math.max(LEVEL.waist, steps(0.6, 1.45, 18).find(isLower) ?? 0);
}

/** The sleeves' logits, where the colour is not rather the lower garment's. */
function sleeveClaim(
  scene: Scene,
  { sleeves }: Evidence,
  topColours: Palette,
  lowerColours: Palette,
): Field {
  const { bins } = scene;
  return fieldOf(scene, (i) =>
    lowerColours[bins[i]] > 0.01 + 4 * topColours[bins[i]]
      ? -LIMIT
      : Math.max(sleeves.left.data[i], sleeves.right.data[i]),
  );
}

/** Both garments' claims. Where both claim a pixel, or neither does, the waist divides them. */
export function clothClaims(scene: Scene, evidence: Evidence, skin: Field, hair: Field) {
  const { width, height, pose, outline } = scene;
  const { top, lower, hasTanTop } = evidence;
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const waist = waistLevel(scene, lower);
  const [topColours, lowerColours] = [top, lower].map(({ data }) =>
    paletteOf(scene.bins, (i) => data[i] > 1),
  );
  const [up, most] =
    overlap(topColours, lowerColours) > ONE_CLOTH
      ? [-LEAN.oneCloth, LEAN.oneCloth]
      : [LEAN.up, LEAN.down];
  const sleeves = sleeveClaim(scene, evidence, topColours, lowerColours).data;
  const seenArms = SIDES.filter((side) => pose.wrist[side].visibility > 0.5);
  const isOnArm = nearBones(
    scene,
    seenArms.map((side) => armBones(pose, side).slice(0, 3)),
    HALF_SLEEVE,
  );
  const claims = { upper: newField(scene), lower: newField(scene) };
  for (let y = 0, i = 0; y < height; y++) {
    for (let x = 0; x < width; x++, i++) {
      const below = lower.data[i];
      // A sleeve may lie on the lap.
      if (sleeves[i] > 0 && below > -LIMIT && skin.data[i] < 0 && isOnArm(i)) {
        claims.upper.data[i] = LIMIT;
        claims.lower.data[i] = -LIMIT;
        continue;
      }
      const down = spine.down(x, y);
      const isFree = Math.max(skin.data[i], hair.data[i], below, -outline.data[i]) < 0;
      // A tan top's prompt takes in the hands and the neck too.
      const own = hasTanTop ? Math.min(top.data[i], -skin.data[i]) : top.data[i];
      const above = isFree ? Math.max(own, sleeves[i]) : own;
      const isOpen = above * below > 0 || (down > waist && above > 0 && above < 2 && below > -2);
      const lean = isOpen ? clamp(LEAN.perSpine * (down - waist), up, most) : 0;
      const isOnHead = head.down(x, y) < 1 && Math.abs(head.across(x, y)) < 1.4;
      claims.upper.data[i] =
        down > LEVEL.lowestTop || isOnHead ? RULED_OUT : limit(above) - Math.max(lean, 0);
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
  const areTan =
    median(likeness.data.filter((_, i) => i > ankles && shoes.data[i] > 1)) > TAN_SHOES;
  const isShin = (i: number) => !areTan && i < ankles && likeness.data[i] > 0.2;
  return fieldOf(shoes, (i) => (i > shins && !isShin(i) ? limit(shoes.data[i]) : RULED_OUT));
}
