import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import type { Side } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { usualArmRadius } from './build.ts';
import { frameAt, isHanging, type Bones } from './limb.ts';
import { regionAt, stepFrom } from './probe.ts';

/** An arm that shows at least this many of its radii is not hidden. */
const SHOWN_RADII = 1.4;
/** In radii from the bone: where an arm's skin is looked for. */
const ACROSS = steps(-2.5, 2.5, 41);
/** An arm peeps out when, on average along its bare length, this many radii of it are hidden. */
const LEAST_HIDDEN = 0.15;
/** A hanging forearm points at least this steeply down. */
const STEEP = 0.5;

/** In radii: how much of a bare arm's width the worn top hides, at a position along it. */
export function hiddenRadii(body: Body, arm: Bones, side: Side, position: number): number {
  const { centre, out } = frameAt(arm, position);
  const radius = body.span * usualArmRadius(position);
  const found = ACROSS.map((radii) => regionAt(body, stepFrom(centre, out, radii * radius)));
  const widthOf = (region: number) =>
    found.filter((each) => each === region).length * (ACROSS[1] - ACROSS[0]);
  return Math.min(Math.max(0, SHOWN_RADII - widthOf(ARM_REGION[side])), widthOf(Region.UpperCloth));
}

export function peepsOut(body: Body, arm: Bones, side: Side): boolean {
  const bare = body.wornSleeve[side] + 0.15;
  if (bare > 1.5 || !isHanging(arm) || frameAt(arm, 2).along.y < STEEP) return false;
  const hidden = steps(bare, 2, 12).map((position) => hiddenRadii(body, arm, side, position));
  return hidden.reduce((sum, radii) => sum + radii) > LEAST_HIDDEN * hidden.length;
}
