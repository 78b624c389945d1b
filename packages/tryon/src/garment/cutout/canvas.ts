import { median } from '../../geometry/series.ts';
import { openPicture, toPicture } from '../../picture/open.ts';
import { paste } from '../../raster/box.ts';
import { area, invert, newMask, newPicture, planeOf, withAlpha } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { unusable } from '../refusal.ts';

/** The segmenter's input size. */
const SIDE = 1024;
/** Ground added all round, so that a garment touching the frame still has an outline. */
const MARGIN = 24;
/** How far into the photo the ground is sampled. */
const RIM = 12;
/** Its usual colour is taken from the top corners, which even a tightly cropped garment leaves free. */
const CORNER = 30;
/** A rim pixel this far from that colour, in any channel, is cloth or clutter. */
const GROUND_RANGE = 40;
/** An image with this share of clear pixels was cut out by its author. */
const CLEAR_SHARE = 0.05;

/** A flat-lay in the middle of a square, whatever its own size and shape. */
export interface Canvas {
  picture: Picture;
  /** The ground as the photo's rim shows it, continued smoothly across the square. */
  ground: Picture;
  /** Set where the photo lies. */
  photo: Mask;
  /** The indices of the photo's outermost pixels. */
  rim: number[];
  /** Whether the picture's alpha already outlines the garment. */
  precut: boolean;
}

export async function layOnCanvas(bytes: Uint8Array): Promise<Canvas> {
  const source = await decode(bytes);
  const left = (SIDE - source.width) >> 1;
  const top = (SIDE - source.height) >> 1;
  const square = { width: SIDE, height: SIDE };
  const frame = { width: source.width, height: source.height, left, top };
  const picture = paste(newPicture(square), source, frame);
  const photo = newMask(square);
  const rim: number[] = [];
  const corners: number[] = [];
  for (let y = 0; y < source.height; y++) {
    const start = (top + y) * SIDE + left;
    photo.data.fill(255, start, start + source.width);
    const isNearEnd = y < CORNER || y >= source.height - RIM;
    for (let x = 0; x < source.width; x++) {
      if (x === RIM && !isNearEnd) x = Math.max(x, source.width - RIM);
      const inset = Math.min(x, source.width - 1 - x);
      if (Math.min(inset, y, source.height - 1 - y) < RIM) rim.push(start + x);
      if (y < CORNER && inset < CORNER) corners.push(start + x);
    }
  }
  if (area(planeOf(source, 3)) < (1 - CLEAR_SHARE) * source.width * source.height) {
    return { picture, ground: picture, photo, rim, precut: true };
  }
  const ground = fillUnknown(picture, groundAmong(rim, corners, picture));
  const laid = withAlpha(
    paste({ ...ground, data: ground.data.slice() }, source, frame),
    invert(newMask(square)),
  );

  return { picture: laid, ground, photo, rim, precut: false };
}

async function decode(bytes: Uint8Array): Promise<Picture> {
  const side = SIDE - 2 * MARGIN;
  try {
    return await toPicture(
      openPicture(bytes).resize(side, side, { fit: 'inside', withoutEnlargement: false }),
    );
  } catch {
    throw unusable('unreadable');
  }
}

function groundAmong(rim: number[], corners: number[], { width, height, data }: Picture): Mask {
  const usual = [0, 1, 2].map((c) => median(corners.map((i) => data[4 * i + c])));
  const known = new Uint8Array(width * height);
  for (const i of rim) {
    if (usual.every((value, c) => Math.abs(data[4 * i + c] - value) < GROUND_RANGE)) known[i] = 255;
  }
  return { width, height, data: known };
}
