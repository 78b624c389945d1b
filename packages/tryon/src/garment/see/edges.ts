import { clamp } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { fieldOf, invert, newField } from '../../raster/create.ts';
import { dilate, erode } from '../../raster/morphology.ts';
import { resize } from '../../raster/resample.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above, intersection, union, without } from '../../raster/sets.ts';
import type { Field, Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';

/** In pixels: how far the head's outline may be out, how far round it colours are compared, and on what grid. */
const SLACK = 6;
const REACH = 12;
const CELL = 4;
/** In log odds: the most that the head, the colours nearby and the whole picture's colours each count. */
const SAY = { head: 5, nearby: 3, palette: 2.5 };
/** In squared 8-bit levels: colours this close tell nothing. */
const NOISE = 60;
/** A colour is as good as absent below this share. */
const RARE = 0.002;
/** In the pixels of each. */
const SMOOTHING = { head: 0.7, colours: 1 };

const logOdds = (chance: number) =>
  clamp(Math.log(chance / (1.0001 - chance)), -SAY.head, SAY.head);

/** Gives, for a pixel, how far its colour is from that of some pixels near it, and how far theirs are. */
function coloursNear({ width, height, data }: Picture, among: Mask) {
  const cells = { width: Math.ceil(width / CELL), height: Math.ceil(height / CELL) };
  const sums = Array.from({ length: 5 }, () => newField(cells));
  const [reds, greens, blues, squares, counts] = sums.map((sum) => sum.data);
  eachCovered(among, (i, x, y) => {
    const cell = Math.floor(y / CELL) * cells.width + Math.floor(x / CELL);
    reds[cell] += data[4 * i];
    greens[cell] += data[4 * i + 1];
    blues[cell] += data[4 * i + 2];
    squares[cell] += data[4 * i] ** 2 + data[4 * i + 1] ** 2 + data[4 * i + 2] ** 2;
    counts[cell]++;
  });
  const [red, green, blue, square, count] = sums.map((sum) => blur(sum, REACH / CELL).data);
  return (i: number, x: number, y: number) => {
    const cell = Math.floor(y / CELL) * cells.width + Math.floor(x / CELL);
    const n = count[cell];
    if (n < 0.1) return undefined;
    const [r, g, b] = [red[cell] / n, green[cell] / n, blue[cell] / n];
    return {
      apart: (data[4 * i] - r) ** 2 + (data[4 * i + 1] - g) ** 2 + (data[4 * i + 2] - b) ** 2,
      spread: Math.max(0, square[cell] / n - r * r - g * g - b * b),
    };
  };
}

/**
 * The cloth at the picture's size. The head knows where it is to within a few pixels, and there the
 * colours on both sides have a vote too.
 */
export function sharpenEdges(picture: Picture, chance: Field): Mask {
  const odds = resize(
    blur(
      fieldOf(chance, (i) => logOdds(chance.data[i])),
      SMOOTHING.head,
    ),
    picture,
  );
  const rough = above(odds, 0);
  const sure = intersection(erode(rough, SLACK), above(odds, SAY.nearby));
  const unsure = without(union(dilate(rough, SLACK), above(odds, -SAY.nearby)), sure);
  const ground = without(invert(dilate(rough, SLACK / 2)), above(odds, -SAY.nearby));

  const rim = dilate(rough, 3 * REACH);
  const around = intersection(ground, rim);
  const [nearCloth, nearGround] = [without(sure, erode(sure, 3 * REACH)), around].map((among) =>
    coloursNear(picture, among),
  );
  const asCloth = paletteOf(picture, sure);
  const asGround = paletteOf(picture, around);
  const votes = newField(picture);
  eachCovered(unsure, (i, x, y) => {
    const [cloth, beyond] = [nearCloth(i, x, y), nearGround(i, x, y)];
    const nearby =
      cloth && beyond ? (beyond.apart - cloth.apart) / (cloth.spread + beyond.spread + NOISE) : 0;
    const palette = Math.log((asCloth(i) + RARE) / (asGround(i) + RARE));
    votes.data[i] =
      clamp(nearby, -SAY.nearby, SAY.nearby) + clamp(palette, -SAY.palette, SAY.palette);
  });
  const smooth = blur(votes, SMOOTHING.colours).data;
  eachCovered(unsure, (i) => (odds.data[i] += smooth[i]));
  return above(odds, 0);
}
