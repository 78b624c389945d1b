import { dot, type Point, point, scale, SIDES, subtract, turned } from '../../geometry/point.ts';
import { hintSize } from '../../models/head.ts';
import { fromPicture, toPicture } from '../../picture/open.ts';
import { type Box, boxAround } from '../../raster/box.ts';
import { fieldOf } from '../../raster/create.ts';
import { inFrame, pointOf, sample } from '../../raster/resample.ts';
import type { Field, Picture, Size } from '../../raster/types.ts';
import type { Posed, Silhouette } from '../pose/find-pose.ts';
import { inPhoto } from '../pose/view.ts';
import { armBones, headAxes, legBones, movePose, spanOf } from '../skeleton.ts';
import type { Pose } from '../types.ts';

/** The parser knows these shapes: for a whole body, a half, and one with its arms spread. */
const SHAPES: Size[] = [
  { width: 288, height: 640 },
  { width: 352, height: 512 },
  { width: 448, height: 416 },
];
/** Room round the person, in spans. */
const MARGIN = 0.3;

/** The person, cut from the photo and stretched to one of the parser's shapes. */
export interface Scene {
  picture: Picture;
  /** In the picture's pixels. */
  pose: Pose;
  /** The pose model's outline of the person, as logits, at the size of a hint. */
  outline: Field;
}

export function boxRoundPerson(frame: Size, { pose, silhouette: { view, logits } }: Posed): Box {
  const head = headAxes(pose);
  const points: Point[] = [head.at(-1.5, -2), head.at(1.5, -2)];
  for (const side of SIDES) points.push(...armBones(pose, side), ...legBones(pose, side));
  for (let y = 0; y < logits.height; y += 4) {
    for (let x = 0; x < logits.width; x += 2) {
      if (logits.data[y * logits.width + x] > 0)
        points.push(inPhoto(view, x / logits.width, y / logits.height));
    }
  }
  const shown = points.filter((each) => inFrame(frame, each));
  return boxAround([pose.nose, ...shown], MARGIN * spanOf(pose), frame);
}

export function nearestShape({ width, height }: Size): Size {
  const stretch = (shape: Size) =>
    Math.abs(Math.log((shape.width * height) / (shape.height * width)));
  return SHAPES.reduce((best, shape) => (stretch(shape) < stretch(best) ? shape : best));
}

function outlineIn(box: Box, size: Size, { view, logits }: Silhouette): Field {
  const down = scale(view.up, -logits.width / dot(view.up, view.up));
  const across = scale(turned(down), -1);
  const corner = subtract(point(box.left, box.top), inPhoto(view, 0, 0));
  return fieldOf(size, (i) => {
    const { x, y } = pointOf(size, i);
    const at = point(
      corner.x + ((x + 0.5) * box.width) / size.width,
      corner.y + ((y + 0.5) * box.height) / size.height,
    );
    return sample(logits, dot(at, across) - 0.5, dot(at, down) - 0.5);
  });
}

export async function setScene(
  photo: Picture,
  { pose, silhouette }: Posed,
  box: Box,
  shape = nearestShape(box),
): Promise<Scene> {
  const { width, height } = shape;
  return {
    picture: await toPicture(
      fromPicture(photo).extract(box).resize(width, height, { fit: 'fill' }),
    ),
    pose: movePose(pose, ({ x, y }) =>
      point(((x - box.left) * width) / box.width, ((y - box.top) * height) / box.height),
    ),
    outline: outlineIn(box, hintSize(shape), silhouette),
  };
}
