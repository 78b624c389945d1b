import { scatter } from '../../geometry/noise.ts';
import { cross, type Point, subtract } from '../../geometry/point.ts';
import { mix } from '../../geometry/scalar.ts';
import type { Crease } from './relief.ts';

/** Where a place on the cloth is in the photo. `across` runs from -1 to 1, and `along` towards the hem. */
export type Surface = (across: number, along: number) => Point;

/** A crease's two ends on a surface. */
type Stroke = [fromAcross: number, fromAlong: number, toAcross: number, toAlong: number];

/** Creases of one kind, spread from a first to a last, each a little off its place. */
export interface Family {
  count: number;
  first: Stroke;
  last: Stroke;
  /** In spans, at each end. */
  widths: [number, number];
  steepness: number;
  /** How far each sags towards the hem, as a share of its length. */
  sag?: number;
  peak?: number;
}

/** How far each crease strays from its family: in places of the family, in length, in size, and in shape. */
const STRAY = { place: 0.4, length: 0.25, size: 0.45, bow: 0.05, wave: 0.035 };
/** Flatter creases than this would not show. */
const FAINTEST = 0.05;

/** The families' creases in the photo. The same seed gives the same creases. */
export function layCreases(
  families: Family[],
  surface: Surface,
  span: number,
  seed: number,
): Crease[] {
  return families.flatMap(({ count, first, last, widths, steepness, sag = 0, peak = 0.3 }, kind) =>
    Array.from({ length: steepness > FAINTEST ? count : 0 }, (_, n) => {
      let draws = 0;
      const stray = (most: number) =>
        most * scatter(Math.round(seed) + 7919 * kind, 131 * n + 17 * draws++);
      const place = n + 0.5 + stray(STRAY.place);
      const [start, end] = [0, 2].map((k) => {
        const share = (place + stray(STRAY.place / 2)) / count;
        return [mix(first[k], last[k], share), mix(first[k + 1], last[k + 1], share)];
      });
      const reach = 1 + stray(STRAY.length);
      const from = surface(start[0], start[1]);
      const to = surface(mix(start[0], end[0], reach), mix(start[1], end[1], reach));
      const toHem = subtract(surface(start[0], start[1] + 0.05), from);
      const size = span * (1 + stray(STRAY.size));
      return {
        from,
        to,
        bow: sag * Math.sign(cross(subtract(to, from), toHem)) + stray(STRAY.bow),
        wave: stray(STRAY.wave),
        widths: [widths[0] * size, widths[1] * size],
        steepness: steepness * (1 + stray(STRAY.size)),
        peak,
      } satisfies Crease;
    }),
  );
}
