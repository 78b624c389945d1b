import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import { scale, type Side } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { regionAt, SIGN, stepFrom, walk } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Trunk } from '../figure/types.ts';

/** A worn top that hangs below this level is a tunic, a coat or a dress. */
const TUNIC = 0.25;
/** In spans: where across the body it is looked for. */
const MIDDLE = steps(-0.3, 0.3, 7);
/** In spans: how far beyond the body a loose top is followed. */
const LOOSEST = 0.1;
/** In spans: how far inside the worn top's outline the cloth beneath it stays. */
const INSET = 0.05;
/** In spans: the distances from the spine at which that outline is looked for. */
const OUTLINE_SEARCH = steps(0.2, 1.2, 100);

/** Whether the worn top is so long that it would hide new trousers or a skirt, and goes inside them. */
export function isTucked(body: Body, trunk: Trunk): boolean {
  const hem = depthOfLevel(trunk, TUNIC);
  const worn = MIDDLE.filter(
    (across) => regionAt(body, onTrunk(trunk, across * body.span, hem)) === Region.UpperCloth,
  );
  return worn.length > MIDDLE.length / 2;
}

/** From the spine to the outline of the worn clothes. */
export function clothedReach(body: Body, trunk: Trunk, side: Side, depth: number): number {
  const { centre, across, reach } = sliceAt(trunk, depth);
  const clothes = [Region.UpperCloth, Region.LowerCloth];
  return walk(body, centre, scale(across, SIGN[side]), clothes, reach[side] + LOOSEST * body.span)
    .length;
}

/** From the spine to an arm that the cloth to be replaced touches; 0 if there is none. */
export function reachToArm(
  body: Body,
  trunk: Trunk,
  side: Side,
  depth: number,
  tucksTop: boolean,
): number {
  const { centre, across, reach } = sliceAt(trunk, depth);
  const replaced = tucksTop ? [Region.UpperCloth, Region.LowerCloth] : [Region.LowerCloth];
  const furthest = reach[side] + 2 * LOOSEST * body.span;
  const { length, stoppedBy } = walk(body, centre, scale(across, SIGN[side]), replaced, furthest);
  return stoppedBy === ARM_REGION[side] ? length : 0;
}

/** How far from the spine cloth may reach before it would show beside the worn top that hangs over it. */
export function roomUnderTop(body: Body, trunk: Trunk, side: Side, depth: number): number {
  const { centre, across } = sliceAt(trunk, depth);
  const regions = OUTLINE_SEARCH.map((spans) =>
    regionAt(body, stepFrom(centre, across, SIGN[side] * spans * body.span)),
  );
  const edge = regions.indexOf(Region.Background);
  return regions[edge - 2] === Region.UpperCloth
    ? (OUTLINE_SEARCH[edge] - INSET) * body.span
    : Infinity;
}
