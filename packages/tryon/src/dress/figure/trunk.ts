import { between, cross, forBothSides, type Point, scale, subtract } from '../../geometry/point.ts';
import { clamp, mix } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import { stepFrom } from './probe.ts';
import type { Column, Rib, Slice, Trunk } from './types.ts';

/** A level is -1 at the shoulders, 0 at the hips, 1 at the knees and 2 at the ankles. */
export function depthOfLevel({ depth }: Pick<Column, 'depth'>, level: number): number {
  const { hip, knee, ankle } = depth;
  return interpolate([-1, 0, 1, 2, 3], [0, hip, knee, ankle, 2 * ankle - knee], level);
}

export function levelOfDepth({ depth }: Pick<Column, 'depth'>, at: number): number {
  const { hip, knee, ankle } = depth;
  return interpolate([0, hip, knee, ankle, 2 * ankle - knee], [-1, 0, 1, 2, 3], at);
}

/** Above the shoulders and below the ankles, the centre line carries straight on. */
function lineAt<Part extends Rib>({ slices, spacing }: Column<Part>, depth: number) {
  const first = clamp(Math.floor(depth / spacing), 0, slices.length - 2);
  const above = slices[first];
  const below = slices[first + 1];
  const t = depth / spacing - first;
  const held = clamp(t, 0, 1);
  const centre = between(above.centre, below.centre, t);
  return { centre, across: between(above.across, below.across, held), above, below, held };
}

export function sliceAt(trunk: Trunk, depth: number): Slice {
  const { centre, across, above, below, held } = lineAt(trunk, depth);
  return {
    centre,
    across,
    reach: forBothSides((side) => mix(above.reach[side], below.reach[side], held)),
  };
}

/** The photo point that lies `across` pixels to the right of the centre line, at a depth. */
export function onTrunk(trunk: Column, across: number, depth: number): Point {
  const line = lineAt(trunk, depth);
  return stepFrom(line.centre, line.across, across);
}

/** The reverse of `onTrunk`, for points round the shoulders. */
export function fromShoulders({ slices, spacing }: Column, p: Point) {
  const { centre, across } = slices[0];
  const down = scale(subtract(slices[1].centre, centre), 1 / spacing);
  const offset = subtract(p, centre);
  const area = cross(across, down);
  return { across: cross(offset, down) / area, depth: cross(across, offset) / area };
}
