import { keepComponents, maskOfPieces } from '../../raster/components.ts';
import { area, maskOfLabels } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { intersection, subset, union, without } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { headAxes, middle, spineAxes } from '../skeleton.ts';
import { Material } from './material.ts';
import { nearBones } from './near-bones.ts';
import type { Scene } from './scene.ts';

/** In spans: from the mouth, and above the shoulder joints. */
const BY_HEAD = { reach: 0.75, above: 0.18 };
/** The top's prompt is sure above this logit. */
const SURELY_TOP = 1;
/** In head units: no collar that its prompt missed stands higher than this. */
const JAW = 1.45;
/** Of a patch's border: the least that is hair, and the most that is top, as it would be for a collar. With no hair by it, less still. */
const BORDER = { hair: 0.25, top: 0.3, alone: 0.12 };

/** The patches beside the head that passed for the top by their colour: shaded hair, or a gap in it. */
export function findGapsByHead(scene: Scene, labels: Mask, top: Field): Mask {
  const { pose, span } = scene;
  const spine = spineAxes(pose);
  const [hair, worn] = [Material.Hair, Material.Upper].map((k) => maskOfLabels(labels, k));
  const doubtful = subset(
    intersection(worn, nearBones(scene, [[middle(pose.mouth)]], BY_HEAD.reach)),
    (i, x, y) => top.data[i] < SURELY_TOP && spine.down(x, y) * spine.unit < -BY_HEAD.above * span,
  );
  const sure = without(worn, doubtful);
  const patches = keepComponents(doubtful, (piece) => {
    if (piece.area < 6) return false;
    const patch = maskOfPieces(scene, [piece]);
    const border = without(dilate(patch, 1), patch);
    const shareOf = (mask: Mask) => area(intersection(border, mask)) / area(border);
    return shareOf(sure) < (shareOf(hair) > BORDER.hair ? BORDER.top : BORDER.alone);
  });
  const head = headAxes(pose);
  const byJaw = subset(
    doubtful,
    (i, x, y) => top.data[i] < -1.5 && head.down(x, y) < JAW && Math.abs(head.across(x, y)) < 2,
  );
  return union(patches, byJaw);
}
