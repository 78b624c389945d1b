import { steps } from '../../geometry/series.ts';
import { fromPicture, toPicture } from '../../picture/open.ts';
import { boundsOf, crop } from '../../raster/box.ts';
import { planeOf, withAlpha } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import { dilate } from '../../raster/morphology.ts';
import { medianOver } from '../../raster/runs.ts';
import { above, without } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';

/** The furthest a flat-lay may be turned, in degrees. */
const MOST_TILT = 30;
/** Turning blurs the print a little, so it must make the outline this much more symmetric. */
const WORTH_TURNING = 0.012;
/** Clear pixels left round the garment. */
const MARGIN = 12;
/** Symmetry is judged on every so many pixels. */
const STRIDE = 7;

/** An upright garment. */
export interface Flat {
  picture: Picture;
  mask: Mask;
  /** The column about which it is most nearly symmetric. */
  axis: number;
  /** The share of the cloth whose mirror image is cloth too. */
  symmetry: number;
  /** The usual colour of what it lay on, unless that was clear. */
  ground?: Rgb;
  /** Thin straps that were drawn anew, in their true colour. */
  cords?: Mask;
}

export async function straighten(picture: Picture, mask: Mask): Promise<Flat> {
  const mirrorAt = mirrorFinder(mask);
  const bestAmong = (tilts: number[]) =>
    tilts.map(mirrorAt).reduce((a, b) => (b.symmetry > a.symmetry ? b : a));
  const rough = bestAmong(steps(-MOST_TILT, MOST_TILT, 13)).tilt;
  const best = bestAmong(steps(rough - 3, rough + 3, 7));
  const tilt = best.symmetry > mirrorAt(0).symmetry + WORTH_TURNING ? best.tilt : 0;

  const part = boundsOf(mask, MARGIN)!;
  const cutout = withAlpha(crop(picture, part), crop(mask, part));
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  const upright = tilt
    ? await toPicture(fromPicture(cutout).rotate(-tilt, { background }))
    : cutout;
  const cloth = above(planeOf(upright, 3), 127);
  const box = boundsOf(cloth, MARGIN)!;
  const cropped = crop(cloth, box);
  const { axis, symmetry } = mirrorFinder(cropped)(0);
  return {
    picture: crop(upright, box),
    mask: cropped,
    axis: Math.round(axis),
    symmetry,
    ground: groundRound(picture, mask),
  };
}

function groundRound({ data }: Picture, mask: Mask): Rgb | undefined {
  const ring = without(dilate(mask, MARGIN), dilate(mask, MARGIN - 1));
  const usual = (channel: number) => medianOver(ring, (i) => data[4 * i + channel]);
  return usual(3) > 127 ? [usual(0), usual(1), usual(2)] : undefined;
}

/** For a tilt, clockwise in degrees, finds the best mirror line near the cloth's centre. */
function mirrorFinder({ width, height, data }: Mask) {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let y = 0; y < height; y += STRIDE) {
    for (let x = (y % STRIDE ** 2) / STRIDE; x < width; x += STRIDE) {
      if (!data[y * width + x]) continue;
      xs.push(x);
      ys.push(y);
    }
  }
  return (tilt: number) => {
    const [nx, ny] = [Math.cos((tilt * Math.PI) / 180), Math.sin((tilt * Math.PI) / 180)];
    const centre = xs.reduce((sum, x, i) => sum + x * nx + ys[i] * ny, 0) / xs.length;
    let best = { tilt, axis: centre, symmetry: 0 };
    for (const shift of [0, -3, 3, -6, 6, -10, 10, -15, 15]) {
      let matched = 0;
      for (let i = 0; i < xs.length; i++) {
        const away = 2 * (xs[i] * nx + ys[i] * ny - centre - shift);
        const x = Math.floor(xs[i] - away * nx + 0.5);
        if (x >= 0 && x < width && data[Math.floor(ys[i] - away * ny + 0.5) * width + x]) matched++;
      }
      const symmetry = matched / xs.length;
      if (symmetry > best.symmetry) best = { tilt, axis: centre + shift, symmetry };
    }
    return best;
  };
}
