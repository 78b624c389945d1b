import { boxBlur } from '../../raster/blur.ts';
import { findComponents } from '../../raster/components.ts';
import { invert, maskOfLabels, maskWhere } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { toLab } from '../../raster/lab.ts';
import { close, dilate, open } from '../../raster/morphology.ts';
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
  const { ids } = findComponents(open(lost, 1));
  const piecesBeside = (mask: Mask, gap: number) => {
    const { data } = dilate(mask, gap);
    return new Set(ids.filter((id, i) => id > 0 && data[i] > 0));
  };
  const attached = piecesBeside(person, 3);
  for (const id of piecesBeside(far, 2)) attached.delete(id);
  return maskWhere(lost, (i) => ids[i] > 0 && attached.has(ids[i]));
}

/** Gives a garment the corners that passed for backdrop, such as one cut off by an arm. In place. */
export function reclaimLostCorners(scene: Scene, labels: Mask): void {
  const { bins, span, width, picture, colours, pose } = scene;
  const person = invert(maskOfLabels(labels, Material.Background));
  const toPerson = distanceTo(person).data;
  const far = maskWhere(labels, (i) => toPerson[i] > REACH * span);
  if (!far.data.includes(255)) return;
  const wall = toLab(fillUnknown(picture, far));
  const wallColours = paletteOf(bins, (i) => far.data[i] > 0);
  const lightness = boxBlur(colours.l, 1).data;
  const waist = onTorso(pose, 0, 0.6).y * width;

  for (const material of [Material.Upper, Material.Lower]) {
    const clothColours = paletteOf(bins, (i) => labels.data[i] === material);
    const near = dilate(maskOfLabels(labels, material), 2 * REACH * span).data;
    const lost = maskWhere(labels, (i) => {
      if (i < waist || !near[i] || person.data[i] || far.data[i]) return false;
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
    const round = dilate(found, FOLD * span).data;
    const whole = close(
      maskWhere(labels, (i) => found.data[i] + person.data[i] > 0),
      FOLD * span,
    ).data;
    for (let i = 0; i < whole.length; i++) {
      if (whole[i] && round[i] && labels.data[i] === Material.Background) labels.data[i] = material;
    }
  }
}
