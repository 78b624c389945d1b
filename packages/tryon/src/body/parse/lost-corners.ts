import { boxBlur } from '../../raster/blur.ts';
import { keepComponents, overlaps } from '../../raster/components.ts';
import { invert, maskOfLabels } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { toLab } from '../../raster/lab.ts';
import { close, dilate, open } from '../../raster/morphology.ts';
import { eachCovered } from '../../raster/runs.ts';
import { intersection, subset, union, without } from '../../raster/sets.ts';
import type { Mask } from '../../raster/types.ts';
import { onTorso } from '../skeleton.ts';
import { Material } from './material.ts';
import { paletteOf } from './palette.ts';
import type { Scene } from './scene.ts';

/** In spans: how far cloth may stick out past what the models saw. */
const REACH = 0.25;
/** A shadow is darker than its wall and of its hue. Lost cloth is lighter, in L*, or off in a* and b*. */
const UNLIKE_SHADOW = { lighter: 2, hue: 8 };
/** The least share of its garment that a lost colour makes up, and for a hue its odds against the wall. */
const LEAST_SHARE = { lighter: 0.15, hue: 0.02, odds: 4 };
/** In spans: the widest shaded fold between lit pieces of cloth. */
const FOLD = 0.1;

/** The pieces that lie against the person and end within reach. Others are patches of the wall. */
function attachedPieces(lost: Mask, person: Mask, far: Mask): Mask {
  const [byPerson, byFar] = [dilate(person, 3), dilate(far, 2)];
  return keepComponents(
    open(lost, 1),
    (piece) => overlaps(piece, byPerson) && !overlaps(piece, byFar),
  );
}

/** Gives a garment the corners that passed for backdrop, such as one cut off by an arm. In place. */
export function reclaimLostCorners(scene: Scene, labels: Mask): void {
  const { bins, span, width, picture, colours, pose } = scene;
  const person = invert(maskOfLabels(labels, Material.Background));
  const near = dilate(person, REACH * span);
  const far = invert(near);
  if (!far.data.includes(255)) return;
  const wall = toLab(fillUnknown(picture, far));
  const wallColours = paletteOf(bins, far);
  const lightness = boxBlur(colours.l, 1).data;
  const waist = onTorso(pose, 0, 0.6).y * width;
  const rim = without(near, person);

  for (const material of [Material.Upper, Material.Lower]) {
    const cloth = maskOfLabels(labels, material);
    const clothColours = paletteOf(bins, cloth);
    const lost = subset(intersection(rim, dilate(cloth, 2 * REACH * span)), (i) => {
      if (i < waist || clothColours[bins[i]] < LEAST_SHARE.hue) return false;
      const [asCloth, asWall] = [clothColours[bins[i]], wallColours[bins[i]]];
      if (lightness[i] > wall.l.data[i] + UNLIKE_SHADOW.lighter)
        return asCloth > Math.max(LEAST_SHARE.lighter, asWall);
      if (asCloth < LEAST_SHARE.hue + LEAST_SHARE.odds * asWall) return false;
      return (
        Math.hypot(colours.a.data[i] - wall.a.data[i], colours.b.data[i] - wall.b.data[i]) >
        UNLIKE_SHADOW.hue
      );
    });
    if (!lost.data.includes(255)) continue;
    const found = attachedPieces(lost, person, far);
    if (!found.data.includes(255)) continue;
    const whole = intersection(
      close(union(found, person), FOLD * span),
      dilate(found, FOLD * span),
    );
    eachCovered(whole, (i) => (labels.data[i] ||= material));
  }
}
