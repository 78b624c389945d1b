import type { GarmentCorrections, ImageSpot } from '@ar-clothing/contract';
import { point, type Point } from '../../geometry/point.ts';
import { fromPicture, toPicture } from '../../picture/open.ts';
import { boxAround, crop } from '../../raster/box.ts';
import { planeOf, withAlpha } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { above } from '../../raster/sets.ts';
import type { Picture } from '../../raster/types.ts';

const WHOLE = { left: 0, top: 0, width: 1, height: 1 };

/** The uploaded image, cropped and turned. Its alpha is clear in the corners that turning adds. */
export interface Upright {
  picture: Picture;
  fromImage(spot: ImageSpot): Point;
  toImage(p: Point): ImageSpot;
}

const rotated = ({ x, y }: Point, cos: number, sin: number) =>
  point(x * cos - y * sin, x * sin + y * cos);

/** `degrees` run clockwise. */
export async function standUpright(
  image: Picture,
  { left, top, width, height }: GarmentCorrections['crop'] = WHOLE,
  degrees: number,
): Promise<Upright> {
  const inPixels = (x: number, y: number) => point(x * image.width, y * image.height);
  const box = boxAround([inPixels(left, top), inPixels(left + width, top + height)], 0, image);
  let picture = crop(image, box);
  if (degrees) {
    const background = { r: 0, g: 0, b: 0, alpha: 0 };
    const turned = await toPicture(fromPicture(picture).rotate(degrees, { background }));
    const alpha = planeOf(turned, 3);
    picture = withAlpha(fillUnknown(turned, above(alpha, 254)), alpha);
  }
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const before = point(box.left + box.width / 2, box.top + box.height / 2);
  const after = point((picture.width - 1) / 2, (picture.height - 1) / 2);
  return {
    picture,
    fromImage({ x, y }) {
      const p = rotated(point(x * image.width - before.x, y * image.height - before.y), cos, sin);
      return point(p.x + after.x, p.y + after.y);
    },
    toImage({ x, y }) {
      const p = rotated(point(x - after.x, y - after.y), cos, -sin);
      return point((p.x + before.x) / image.width, (p.y + before.y) / image.height);
    },
  };
}
