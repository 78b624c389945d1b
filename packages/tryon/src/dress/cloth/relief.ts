import { distance, type Point } from '../../geometry/point.ts';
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
const REACH = 2.6;
const SAMPLES = 256;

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

function press({ rise, hollow }: Relief, box: Box, crease: Crease): void {
  const { from, to, bow, wave, widths, steepness, peak } = crease;
  const length = distance(from, to);
  const [alongX, alongY] = [(to.x - from.x) / length, (to.y - from.y) / length];
  // Cloth droops, so the ridge is on the upper side.
  const under = alongX < 0 ? -1 : 1;
  const margin = REACH * Math.max(...widths) + (Math.abs(bow) + Math.abs(wave)) * length;
  const rows = [Math.min(from.y, to.y), Math.max(from.y, to.y)].map(
    (y, end) => clamp(y + (2 * end - 1) * margin * Math.abs(alongX) - box.top, 0, box.height) | 0,
  );
  const columns = [Math.min(from.x, to.x), Math.max(from.x, to.x)].map(
    (x, end) => clamp(x + (2 * end - 1) * margin * Math.abs(alongY) - box.left, 0, box.width) | 0,
  );
  const [narrow, wide] = widths;
  for (let y = rows[0]; y < rows[1]; y++) {
    const dy = y + box.top - from.y;
    for (let x = columns[0]; x < columns[1]; x++) {
      const dx = x + box.left - from.x;
      const t = (dx * alongX + dy * alongY) / length;
      if (t <= 0 || t >= 1) continue;
      const width = mix(narrow, wide, t);
      const across =
        under *
        (dy * alongX - dx * alongY - length * t * (1 - t) * (4 * bow + 10 * wave * (1 - 2 * t)));
      if (Math.abs(across) >= REACH * width) continue;
      const at = (across / (REACH * width) + 1) * (SAMPLES / 2);
      const strength = steepness * smoothstep(t < peak ? 0 : 1, peak, t);
      const i = y * box.width + x;
      rise[i] += strength * width * mix(SECTION[at | 0], SECTION[(at | 0) + 1], at - (at | 0));
      hollow[i] += strength * HOLLOW[at | 0];
    }
  }
}

export function reliefOf(creases: Crease[], box: Box): Relief {
  const pixels = box.width * box.height;
  const relief = { rise: new Float32Array(pixels), hollow: new Float32Array(pixels) };
  for (const crease of creases) press(relief, box, crease);
  return relief;
}
