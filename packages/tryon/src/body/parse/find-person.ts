import { SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { boundsOf } from '../../raster/box.ts';
import { above } from '../../raster/sets.ts';
import type { Field } from '../../raster/types.ts';
import { armBones, headAxes, legBones, onTorso } from '../skeleton.ts';
import { readAt, type Scene } from './scene.ts';

export function findPerson(scene: Scene): Promise<Field> {
  const { pose, span, outline } = scene;
  const head = headAxes(pose);
  const limbs = SIDES.flatMap((side) => [
    ...[0.2, 0.7, 1.6].map((at) => atIndex(armBones(pose, side), at)),
    ...[0, 0.5, 1.4, 2.4].map((at) => atIndex(legBones(pose, side), at)),
  ]);
  const points = [head.at(0, 0.5), head.at(0, -1.2), onTorso(pose, 0, 0.3), ...limbs];
  return scene.segment({
    inside: points.filter((at) => readAt(outline, at) > 2),

    box: boundsOf(above(outline, 0), 0.03 * span),
  });
}
