import { GARMENT_POINTS, type GarmentPoint, type GarmentPoints } from '@ar-clothing/contract';
import { point, type Point, subtract } from '../geometry/point.ts';
import { boundsOf, crop } from '../raster/box.ts';
import type { Rgb } from '../raster/colour.ts';
import { dilate } from '../raster/morphology.ts';
import { medianOver } from '../raster/runs.ts';
import { without } from '../raster/sets.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { pointsIn, type SeenPoint } from './see/look.ts';
import type { Study } from './see/study.ts';

/** Clear pixels left round the garment. */
const MARGIN = 12;

export interface FlatPoint extends SeenPoint {
  /** The retailer put it here, so it is taken as it is. */
  isMoved: boolean;
}

/** An upright garment. */
export interface Flat {
  picture: Picture;
  mask: Mask;
  /** Each pixel's likeliest `Part`. */
  parts: Mask;
  points: Record<GarmentPoint, FlatPoint>;
  /** Where its top left corner lies in the upright picture. */
  origin: Point;
  /** The usual colour of what it lay on, unless that was clear. */
  ground?: Rgb;
  /** Thin straps that were drawn anew, in their true colour. */
  cords?: Mask;
}

/** The whole upright picture, with the head's points and those that the retailer has moved. */
export function flatOf({ upright, cloth, parts, look }: Study, moved: GarmentPoints = {}): Flat {
  const seen = pointsIn(look);
  const points = GARMENT_POINTS.map((name) => {
    const { x, y } = moved[name] ? upright.fromImage(moved[name]) : seen[name];
    return [name, { ...seen[name], x, y, isMoved: name in moved }];
  });
  return {
    picture: upright.picture,
    mask: cloth,
    parts,
    points: Object.fromEntries(points),
    origin: point(0, 0),
  };
}

/** Crops it to its cloth, and notes the ground's colour. */
export function trimmed(flat: Flat): Flat {
  const box = boundsOf(flat.mask, MARGIN);
  if (!box) return flat;
  const origin = point(box.left, box.top);
  const points = Object.entries(flat.points).map(([name, at]) => [
    name,
    { ...at, ...subtract(at, origin) },
  ]);
  const [picture, mask] = [crop(flat.picture, box), crop(flat.mask, box)];
  const ring = without(dilate(mask, MARGIN), dilate(mask, MARGIN - 1));
  const usual = (channel: number) => medianOver(ring, (i) => picture.data[4 * i + channel]);
  return {
    picture,
    mask,
    parts: crop(flat.parts, box),
    points: Object.fromEntries(points),
    origin,
    ground: usual(3) > 127 ? [usual(0), usual(1), usual(2)] : undefined,
  };
}
