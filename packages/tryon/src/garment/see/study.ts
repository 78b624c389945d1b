import type { GarmentCorrections } from '@ar-clothing/contract';
import { detectPerson } from '../../body/pose/detect-person.ts';
import { add, point, subtract } from '../../geometry/point.ts';
import type { Models } from '../../models/load-models.ts';
import { fromPicture, openPicture, toPicture } from '../../picture/open.ts';
import { boundsOf, type Box, boxAround, crop, eachInBox, paste } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { area, newMask, planeOf } from '../../raster/create.ts';
import { resize } from '../../raster/resample.ts';
import { above, intersection, without } from '../../raster/sets.ts';
import type { Mask, Picture, Size } from '../../raster/types.ts';
import { CONCERNS } from '../concerns.ts';
import { GarmentRefusal } from '../tracing.ts';
import { isMoreUpright, tiltOf, turnsToTry } from './bearing.ts';
import { sharpenEdges } from './edges.ts';
import { GARMENT_PARTS, Part } from './head-format.ts';
import { chanceOf, type Eyes, type Look, lookBothWays, lookOnce } from './look.ts';
import { onPlainGround, withWhitesApart } from './show.ts';
import { standUpright, type Upright } from './upright.ts';

/** In pixels: every image is read at the first size, and has too little detail below the second. */
const SIDE = { working: 1024, least: 128 };
/** An image with this share of clear pixels was cut out by its author. */
const CLEAR_SHARE = 0.05;
/** In 8-bit levels: a picture whose pixels all lie this close is blank. */
const BLANK = 3;
/** The close look takes in this share of the garment's size all round it, and is no narrower than this. */
const CLOSE = { margin: 0.07, aspect: 0.55 };
/** Empty clothes score up to about 0.65 with the person detector, and worn ones from 0.76. */
const WORN_SCORE = 0.78;
/** The top of the head is this far up the detector's view. */
const CROWN = 0.4;

/** All that the models make of an image. It does not depend on the cut, the edits or moved points. */
export interface Study {
  imageSize: Size;
  upright: Upright;
  look: Look;
  /** At the upright picture's size: the garment, its inside included, and each pixel's likeliest `Part`. */
  cloth: Mask;
  parts: Mask;
  isPrecut: boolean;
  showsPerson: boolean;
}

async function decode(bytes: Uint8Array): Promise<Picture> {
  const picture = await toPicture(openPicture(bytes)).catch(() => {
    throw new GarmentRefusal(CONCERNS.unreadable);
  });
  if (Math.min(picture.width, picture.height) < SIDE.least) throw new GarmentRefusal(CONCERNS.tiny);
  if (picture.data.every((level, at) => Math.abs(level - picture.data[at % 4]) <= BLANK))
    throw new GarmentRefusal(CONCERNS.empty);
  return toPicture(fromPicture(picture).resize(SIDE.working, SIDE.working, { fit: 'inside' }));
}

/** The box in one upright picture round the garment that was seen in another. */
function closeUpOf(look: Look, from: Upright, to: Upright): Box {
  const chance = chanceOf(look, ...GARMENT_PARTS);
  const garment = keepComponents(above(chance, 0.2), (part, largest) => part.area > 0.1 * largest);
  const box = boundsOf(garment) ?? { left: 0, top: 0, ...chance };
  const [across, down] = [look.box.width / chance.width, look.box.height / chance.height];
  const corners = [0, box.width].flatMap((x) =>
    [0, box.height].map((y) =>
      to.fromImage(from.toImage(point((box.left + x) * across, (box.top + y) * down))),
    ),
  );
  const { left, top, width, height } = boxAround(corners, 0, to.picture);
  const middle = point(left + width / 2, top + height / 2);
  const half = point(
    Math.max(width, CLOSE.aspect * height) / 2,
    Math.max(height, CLOSE.aspect * width) / 2,
  );
  const margin = CLOSE.margin * Math.max(width, height);
  return boxAround([subtract(middle, half), add(middle, half)], margin, to.picture);
}

function likeliestParts({ box, parts }: Look, size: Size): Mask {
  const [{ width, height }] = parts;
  const small = new Uint8Array(width * height).map((_, i) =>
    parts.reduce((best, { data }, k) => (data[i] > parts[best].data[i] ? k : best), 0),
  );
  const labels = newMask(size);
  eachInBox(box, size, (_, i, x, y) => {
    const row = Math.floor(((y - box.top + 0.5) * height) / box.height);
    labels.data[i] = small[row * width + Math.floor(((x - box.left + 0.5) * width) / box.width)];
  });
  return labels;
}

/** A first look finds the garment and which way up it lies. A closer one reads it. */
export async function studyImage(
  models: Eyes & Pick<Models, 'poseDetector'>,
  bytes: Uint8Array,
  { crop: kept, turn }: GarmentCorrections,
): Promise<Study> {
  const image = await decode(bytes);
  const isPrecut = area(planeOf(image, 3)) < (1 - CLEAR_SHARE) * image.width * image.height;
  const shown = ({ picture }: Upright) =>
    isPrecut ? onPlainGround(picture) : withWhitesApart(picture);
  const glance = async (degrees: number) => {
    const upright = await standUpright(image, kept, degrees);
    const look = await lookOnce(models, await shown(upright));
    return { degrees, upright, look };
  };

  let first = await glance(turn ?? 0);
  for (const degrees of turn === undefined ? turnsToTry(first.look) : []) {
    const other = await glance(degrees);
    if (isMoreUpright(other.look, first.look)) first = other;
  }
  const tilt = tiltOf(first.look);
  const upright = tilt ? await standUpright(image, kept, first.degrees + tilt) : first.upright;
  const picture = await shown(upright);
  const box = closeUpOf(first.look, first.upright, upright);
  const look = await lookBothWays(models, picture, box);

  const opaque = above(planeOf(upright.picture, 3), 127);
  const inBox = (mask: Mask) => paste(newMask(opaque), mask, box);
  const cloth = isPrecut
    ? without(opaque, inBox(above(resize(chanceOf(look, Part.Prop, Part.SecondGarment), box), 0.5)))
    : intersection(
        opaque,
        inBox(sharpenEdges(crop(picture, box), chanceOf(look, ...GARMENT_PARTS))),
      );
  // A figure in a print is a person too, but its head is below the neckline.
  const [person, bounds] = [
    await detectPerson(models.poseDetector, picture, WORN_SCORE),
    boundsOf(cloth),
  ];
  return {
    imageSize: { width: image.width, height: image.height },
    upright,
    look,
    cloth: keepComponents(cloth, (part, largest) => part.area > 0.05 * largest),
    parts: likeliestParts(look, opaque),
    isPrecut,
    showsPerson:
      !!person &&
      !!bounds &&
      person.centre.y + CROWN * person.up.y < bounds.top + 0.05 * bounds.height,
  };
}
