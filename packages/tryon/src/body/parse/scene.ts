import { distance, dot, type Point, point, scale, subtract, turned } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { clamp } from '../../geometry/scalar.ts';
import type { Models } from '../../models/load-models.ts';
import type { Features, Prompt } from '../../models/sam.ts';
import { fromPicture, toPicture } from '../../picture/open.ts';
import { type Box, boxAround, crop, eachInBox } from '../../raster/box.ts';
import { fieldOf, newField } from '../../raster/create.ts';
import { type LabPlanes, toLab } from '../../raster/lab.ts';
import { inFrame, resize, sample } from '../../raster/resample.ts';
import type { Field, Mask, Picture, Size } from '../../raster/types.ts';
import type { Silhouette } from '../pose/find-pose.ts';
import { inPhoto } from '../pose/view.ts';
import { armBones, headAxes, legBones, movePose, onTorso, spanOf } from '../skeleton.ts';
import type { Pose } from '../types.ts';
import { binColours, type ColourBins } from './palette.ts';

/** The long side of the grid on which regions are decided; edges are settled on the photo later. */
const GRID_SIDE = 288;
/** Room round the person, in spans. */
const MARGIN = 0.35;
const MASK_SIDE = 256;
/** The outline's logit where there is surely a person. */
const SURE = 2.5;

/** The person, cropped from the photo and brought to one size. All in it is in grid pixels. */
export interface Scene extends Size {
  /** The part of the photo that it shows. */
  box: Box;
  picture: Picture;
  colours: LabPlanes;
  bins: ColourBins;
  pose: Pose;
  span: number;
  /** A coarse outline of the person, as logits. It bridges narrow gaps. */
  outline: Field;
  features: Features;
  segment(prompt: Prompt): Promise<Field>;
}

function boxRoundPerson(photo: Size, pose: Pose, { view, logits }: Silhouette): Box {
  const head = headAxes(pose);
  const corners: Point[] = [head.at(-1.5, -2), head.at(1.5, -2)];
  for (const side of ['left', 'right'] as const) {
    corners.push(...armBones(pose, side), ...legBones(pose, side));
  }
  const isShown = (corner: Point) => inFrame(photo, corner);
  const { width, height, data } = logits;
  const placeOf = (i: number) => inPhoto(view, (i % width) / width, Math.floor(i / width) / height);
  for (let y = 0; y < height; y += 2) {
    // Of a straight row, only the ends can be outermost.
    const row: number[] = [];
    for (let i = y * width; i < (y + 1) * width; i += 2) if (data[i] > 0) row.push(i);
    const isSeen = (i: number) => isShown(placeOf(i));
    for (const end of [row.find(isSeen), row.findLast(isSeen)]) {
      if (end !== undefined) corners.push(placeOf(end));
    }
  }
  const shown = corners.filter(isShown);
  return boxAround([pose.nose, ...shown], MARGIN * spanOf(pose), photo);
}

function silhouetteOnGrid({ view, logits }: Silhouette, box: Box, size: Size): Field {
  const field = newField(size);
  const zoom = size.height / box.height;
  const down = scale(view.up, -logits.width / dot(view.up, view.up));
  const across = scale(turned(down), -1);
  const corner = subtract(point(box.left, box.top), inPhoto(view, 0, 0));
  for (let row = 0, i = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++, i++) {
      const x = corner.x + column / zoom;
      const y = corner.y + row / zoom;
      field.data[i] = sample(
        logits,
        x * across.x + y * across.y - 0.5,
        x * down.x + y * down.y - 0.5,
      );
    }
  }
  return field;
}

async function maskAnyone({ personMask }: Models, picture: Picture): Promise<Float32Array> {
  const square = fromPicture(picture).resize(MASK_SIDE, MASK_SIDE, { fit: 'fill' });
  const input = new Float32Array(await square.removeAlpha().raw().toBuffer());
  for (let i = 0; i < input.length; i++) input[i] /= 255;
  return (await personMask(input))[0];
}

/** The pose's outline knows which person is meant; the mask model's is surer of pale cloth. */
function joinOutlines(posed: Field, mask: Float32Array, pose: Pose): Field {
  const anyone = resize({ width: MASK_SIDE, height: MASK_SIDE, data: mask }, posed).data;
  const outline = fieldOf(
    posed,
    (i) => (clamp(posed.data[i], -8, 5) + Math.log((anyone[i] + 0.02) / (1.02 - anyone[i]))) / 2,
  );
  // Whatever either says, the trunk is between its joints.
  const trunk = [onTorso(pose, 0, 0.1), onTorso(pose, 0, 1)];
  const radius = 0.6 * distance(pose.hip.left, pose.hip.right);
  eachInBox(boxAround(trunk, radius, outline), outline, (_, i, x, y) => {
    if (outline.data[i] < SURE && nearestOn(trunk, point(x, y)).distance < radius)
      outline.data[i] = SURE;
  });
  return outline;
}

export async function setScene(
  models: Models,
  photo: Picture,
  pose: Pose,
  silhouette: Silhouette,
): Promise<Scene> {
  const box = boxRoundPerson(photo, pose, silhouette);
  const zoom = GRID_SIDE / Math.max(box.width, box.height);
  const [width, height] = [box.width, box.height].map((side) => Math.ceil(side * zoom - 0.01));
  const size = { width, height };
  const person = crop(photo, box);
  // All three begin by resizing, which runs on other threads.
  const [small, mask, segment] = await Promise.all([
    toPicture(fromPicture(person).resize(width, height, { fit: 'fill' })),
    maskAnyone(models, person),
    models.sam.embed(person, { isPadded: false }),
  ]);
  const colours = toLab(small);
  const onGrid = movePose(pose, ({ x, y }) => point((x - box.left) * zoom, (y - box.top) * zoom));
  const inCrop = (points: Point[]) =>
    points.filter((at) => inFrame(size, at)).map((at) => scale(at, 1 / zoom));
  return {
    width,
    height,
    box,
    picture: small,
    colours,
    bins: binColours(colours),
    pose: onGrid,
    span: spanOf(pose) * zoom,
    outline: joinOutlines(silhouetteOnGrid(silhouette, box, size), mask, onGrid),
    features: segment.features,
    segment: ({ inside, outside = [], box: bounds }) =>
      segment(
        {
          inside: inCrop(inside),
          outside: inCrop(outside),
          box: bounds && {
            left: bounds.left / zoom,
            top: bounds.top / zoom,
            width: bounds.width / zoom,
            height: bounds.height / zoom,
          },
        },
        size,
      ),
  };
}

export const readAt = (field: Field | Mask, { x, y }: Point): number => sample(field, x, y);
