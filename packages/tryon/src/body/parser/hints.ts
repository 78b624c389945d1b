import { type Point, scale, SIDES } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { bump, clamp } from '../../geometry/scalar.ts';
import type { ImageModel } from '../../models/litert.ts';
import { fromPicture } from '../../picture/open.ts';
import { fieldOf } from '../../raster/create.ts';
import { pointOf, resize } from '../../raster/resample.ts';
import type { Field, Picture } from '../../raster/types.ts';
import { armBones, headAxes, legBones, movePose, onTorso, spanOf, spineAxes } from '../skeleton.ts';
import type { Pose } from '../types.ts';
import type { Scene } from './scene.ts';

const MASK_SIDE = 256;

async function maskAnyone(personMask: ImageModel, picture: Picture): Promise<Field> {
  const square = fromPicture(picture).resize(MASK_SIDE, MASK_SIDE, { fit: 'fill' });
  const input = new Float32Array(await square.removeAlpha().raw().toBuffer());
  for (let i = 0; i < input.length; i++) input[i] /= 255;
  return { width: MASK_SIDE, height: MASK_SIDE, data: (await personMask(input))[0] };
}

/** Where a point lies on the body, as one measure a plane. */
function bodyMeasures(pose: Pose): ((at: Point) => number)[] {
  const [span, head, spine] = [spanOf(pose), headAxes(pose), spineAxes(pose)];
  const near = (lines: Point[][], reach: number) => (at: Point) =>
    2 * bump(Math.min(...lines.map((line) => nearestOn(line, at).distance)), reach * span);
  const eachBone = (limb: typeof armBones) =>
    [0, 1, 2].map((k) =>
      near(
        SIDES.map((side) => limb(pose, side).slice(k, k + 2)),
        0.22,
      ),
    );
  return [
    ...eachBone(armBones),
    ...eachBone(legBones),
    near([[onTorso(pose, 0, 0.2), onTorso(pose, 0, 0.9)]], 0.5),
    near([[head.at(0, 0), head.at(0, 1)]], 0.25),
    ({ x, y }) => clamp(head.down(x, y) / 2 - 0.8, -1.5, 1.5),
    ({ x, y }) => clamp(spine.down(x, y) - 1, -2, 2),
    ({ x, y }) => Math.tanh(4 * (spine.down(x, y) - 0.9)),
    ({ x, y }) => Math.min(Math.abs(spine.across(x, y)) * 2, 3) - 1,
  ];
}

/** What the parser is told beside the picture: two rough outlines, then the pose. */
export async function hintsOf(personMask: ImageModel, scene: Scene): Promise<Field[]> {
  const { picture, outline } = scene;
  const anyone = resize(await maskAnyone(personMask, picture), outline);
  const pose = movePose(scene.pose, (at) => scale(at, outline.width / picture.width));
  return [
    fieldOf(outline, (i) => Math.tanh(outline.data[i] / 4)),
    fieldOf(outline, (i) => 2 * anyone.data[i] - 1),
    ...bodyMeasures(pose).map((measure) => fieldOf(outline, (i) => measure(pointOf(outline, i)))),
  ];
}
