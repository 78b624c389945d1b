import { Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import { noise } from '../../../packages/tryon/src/geometry/noise.ts';
import type { Point } from '../../../packages/tryon/src/geometry/point.ts';
import { blur } from '../../../packages/tryon/src/raster/blur.ts';
import { type Box, boxAround, eachInBox } from '../../../packages/tryon/src/raster/box.ts';
import { fieldOf, newField, newMask } from '../../../packages/tryon/src/raster/create.ts';
import { resize } from '../../../packages/tryon/src/raster/resample.ts';
import type { Field, Size } from '../../../packages/tryon/src/raster/types.ts';
import type { Random } from '../../shared/random.ts';
import type { Material } from './materials.ts';
import { BLACK, type Piece } from './piece.ts';

const ROWS_PER_PIXEL = 3;

/** How much of each pixel in the box a polygon covers. */
function coverOf(polygon: Point[], box: Box): Field {
  const cover = newField(box);
  const crossings = Array.from({ length: box.height * ROWS_PER_PIXEL }, (): number[] => []);
  polygon.forEach((a, i) => {
    const b = polygon[(i + 1) % polygon.length];
    const [from, to] = [a.y, b.y].map((y) => (y - box.top) * ROWS_PER_PIXEL - 0.5);
    const last = Math.min(crossings.length, Math.max(from, to));
    for (let row = Math.max(0, Math.ceil(Math.min(from, to))); row < last; row++)
      crossings[row].push(a.x + ((b.x - a.x) * (row - from)) / (to - from) - box.left);
  });
  crossings.forEach((xs, row) => {
    xs.sort((a, b) => a - b);
    const start = Math.floor(row / ROWS_PER_PIXEL) * box.width;
    for (let k = 0; k + 1 < xs.length; k += 2) {
      const [from, to] = [Math.max(0, xs[k]), Math.min(box.width, xs[k + 1])];
      for (let x = Math.floor(from); x < to; x++)
        cover.data[start + x] += (Math.min(to, x + 1) - Math.max(from, x)) / ROWS_PER_PIXEL;
    }
  });
  return cover;
}

/** Light and shade round 1, as on creased cloth. */
export function wrinkles({ between }: Random, frame: Size, depth: number): Field {
  if (depth === 0) return fieldOf(frame, () => 1);
  const [angle, size, shift] = [between(-0.7, 0.7), between(7, 22), between(0, 999)];
  const half = { width: frame.width / 2, height: frame.height / 2 };
  const heights = fieldOf(half, (i) => {
    const [x, y] = [i % half.width, i / half.width];
    const along = x + angle * y + 16 * noise(x / 45, y / 45 + shift);
    const ridge = 1 - Math.abs(noise(along / size + shift, y / size / 3.5));
    return size * ridge ** 2 * (0.6 + 0.6 * noise(x / 35 + shift, y / 35));
  }).data;
  return resize(
    fieldOf(
      half,
      (i) =>
        1 + depth * (heights[i] - (heights[i + 1] ?? heights[i])) * +((i + 1) % half.width > 0),
    ),
    frame,
  );
}

export interface Light {
  /** The darkness and softness of shadows, and how far they fall across and down, in pixels. */
  shadow: number;
  softness: number;
  fall: Point;
  /** How much darker a piece is at its edge. */
  roundness: number;
  /** On the garment, and on the ground. */
  creases: Field;
  rumples: Field;
}

/** A picture being painted from back to front, with each pixel's part. */
export function easel(frame: Size, ground: Material, light: Light) {
  const colours = new Float32Array(3 * frame.width * frame.height);
  eachInBox({ left: 0, top: 0, ...frame }, frame, (_, i, x, y) => {
    const colour = ground(x, y);
    for (let c = 0; c < 3; c++) colours[3 * i + c] = colour[c] * light.rumples.data[i];
  });
  const labels = newMask(frame);
  const isGarment = (i: number) => labels.data[i] > Part.Ground && labels.data[i] <= Part.Inside;

  /** The piece's outline is in pixels. */
  function paint(
    { outline, part, tone = 1, opacity = 1, lift = 0 }: Piece,
    material: Material,
  ): void {
    const softness = part === undefined ? 1.2 : light.softness;
    const box = boxAround(outline, lift ? 3 * softness + 6 : 1, frame);
    const cover = coverOf(outline, box);
    const soft = lift ? blur(cover, softness).data : cover.data;
    const fall =
      part === undefined
        ? box.width
        : Math.round(light.fall.y) * box.width + Math.round(light.fall.x);
    eachInBox(box, frame, (k, i, x, y) => {
      if (part === undefined && !isGarment(i)) return;
      const share = Math.min(1, cover.data[k]) * opacity;
      const shade =
        1 - (lift ? lift * light.shadow * (soft[k - fall] ?? 0) * (isGarment(i) ? 0.7 : 1) : 0);
      if (share === 0 && shade === 1) return;
      const colour = share ? material(x, y) : BLACK;
      const lit = tone * light.creases.data[i] * (1 - light.roundness * (1 - soft[k]));
      for (let c = 0; c < 3; c++)
        colours[3 * i + c] = colours[3 * i + c] * shade * (1 - share) + colour[c] * lit * share;
      if (part !== undefined && share >= 0.5) labels.data[i] = part;
    });
  }
  return { colours, labels, paint };
}
