import { cross, distance, dot, point, type Point, subtract, unit } from '../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import type { Box } from '../../raster/box.ts';

/** One fold of cloth, in photo pixels: a narrow valley with a rounded ridge beside it. */
export interface Crease {
  /** It is sharpest near `from`, where the cloth is held, and spreads towards `to`. */
  from: Point;
  to: Point;
  /** How far its middle sags, as a share of its length; positive is clockwise from its direction. */
  bow: number;
  /** How far it snakes to either side, as a share of its length. */
  wave: number;
  /** From valley to ridge, at each end. */
  widths: [number, number];
  /** Its height over its width. */
  steepness: number;
  /** Where along it, from 0 to 1, it is highest. */
  peak: number;
}

/** The folds of one piece of cloth, for each pixel of its box. */
export interface Relief {
  /** In pixels, towards the camera. */
  rise: Float32Array;
  /** How deep in a valley, where little light reaches; about 1 in the deepest. */
  hollow: Float32Array;
}

/** A crease reaches this many widths to each side. */
const REACH = 2.3;
const SAMPLES = 2048;
/** A valley shallower than this is open to the light, and would look like a scratch if it were dark. */
const SHUT = 0.45;

/** A crease cut across, from the ridge's side to the other. */
const SECTION = Float32Array.from(steps(-REACH, REACH, SAMPLES + 1), (across) => {
  const ridge = Math.exp(-((across + 0.7) ** 2) / 0.8);
  const valley = 1.25 * Math.exp(-1.9 * Math.hypot(across, 0.16));
  const swell = 0.2 * Math.exp(-((across - 1.2) ** 2));
  return (ridge - valley + swell) * smoothstep(REACH, 0.6 * REACH, Math.abs(across));
});
const HOLLOW = Float32Array.from(
  steps(-REACH, REACH, SAMPLES + 1),
  (across) =>
    Math.exp(-2.2 * Math.hypot(across - 0.1, 0.2)) * smoothstep(REACH, 1, Math.abs(across)),
);

/** The columns of a row in which `start + slope * x` lies between two values. */
function columnsBetween(start: number, slope: number, low: number, high: number): [number, number] {
  const one = (low - start) / (slope || 1e-6);
  const other = (high - start) / (slope || 1e-6);
  return one < other ? [one, other] : [other, one];
}

/** A crease at each pixel of its length, and the most that it reaches to either side. */
function profileOf({ bow, wave, widths, steepness, peak }: Crease, length: number, under: number) {
  const count = (length + 2) | 0;
  const offset = new Float32Array(count);
  /** Samples of the section to a pixel. */
  const perPixel = new Float32Array(count);
  const height = new Float32Array(count);
  const depth = new Float32Array(count);
  let low = Infinity;
  let high = -Infinity;
  for (let run = 0; run < count; run++) {
    const t = run / length;
    const width = mix(widths[0], widths[1], t);
    const strength = steepness * smoothstep(t < peak ? 0 : 1, peak, t);
    offset[run] = length * t * (1 - t) * (4 * bow + 10 * wave * (1 - 2 * t));
    perPixel[run] = (under * SAMPLES) / (2 * REACH * width);
    height[run] = strength * width;
    depth[run] = Math.min(1, strength / SHUT) * strength;
    low = Math.min(low, offset[run] - REACH * width);
    high = Math.max(high, offset[run] + REACH * width);
  }
  return { offset, perPixel, height, depth, low, high };
}

function press({ rise, hollow }: Relief, box: Box, crease: Crease): void {
  const { from, to } = crease;
  const length = distance(from, to);
  if (!(length >= 1)) return;
  const along = unit(subtract(to, from));
  const { x: alongX, y: alongY } = along;
  // Cloth droops, so the ridge is on the upper side.
  const { offset, perPixel, height, depth, low, high } = profileOf(
    crease,
    length,
    alongX < 0 ? -1 : 1,
  );
  const margin = Math.max(-low, high);

  const lastRow = Math.min(box.height, Math.max(from.y, to.y) + margin - box.top);
  for (let y = Math.max(0, Math.min(from.y, to.y) - margin - box.top) | 0; y < lastRow; y++) {
    const rowStart = point(box.left - from.x, box.top + y - from.y);
    const [runAtLeft, asideAtLeft] = [dot(along, rowStart), cross(along, rowStart)];
    const row = y * box.width;
    const byLength = columnsBetween(runAtLeft, along.x, 0, length);
    const byWidth = columnsBetween(asideAtLeft, -along.y, low, high);
    const last = Math.floor(clamp(Math.min(byLength[1], byWidth[1]), -1, box.width - 1)) | 0;
    for (
      let x = Math.ceil(clamp(Math.max(byLength[0], byWidth[0]), 0, box.width)) | 0;
      x <= last;
      x++
    ) {
      const run = (runAtLeft + alongX * x + 0.5) | 0;
      const at = (SAMPLES / 2 + (asideAtLeft - alongY * x - offset[run]) * perPixel[run]) | 0;
      if (at <= 0 || at >= SAMPLES) continue;
      rise[row + x] += height[run] * SECTION[at];
      hollow[row + x] += depth[run] * HOLLOW[at];
    }
  }
}

export function reliefOf(creases: Crease[], box: Box): Relief {
  const pixels = box.width * box.height;
  const relief = { rise: new Float32Array(pixels), hollow: new Float32Array(pixels) };
  for (const crease of creases) press(relief, box, crease);
  return relief;
}
