import { isArm, Region, type Body } from '../../body/types.ts';
import type { Point, Side } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { mix } from '../../geometry/scalar.ts';
import { median, quantile } from '../../geometry/series.ts';
import { usualArmRadius, usualReach } from './build.ts';
import { hiddenRadii } from './peeping.ts';
import { regionAt, SIGN, stepFrom } from './probe.ts';
import type { Arm, Row, Width } from './types.ts';

/** Of a worn top's width beyond the hips and beyond `from` spans, this share is taken for body. */
const LOOSE = { from: 0.5, kept: 0.4 };
/** The hips are measured on the first `rows` that show the lower garment between these levels. */
const HIPS = { from: -0.35, to: 0.6, rows: 10 };
/** In spans: an arm whose bones lie this near the worn top's edge runs along it. */
const ALONG_EDGE = 0.2;
/** The region of an edge is read at this share of the way out to it. */
const INSIDE_EDGE = 0.9;

/** In pixels: how much of a peeping arm lies behind a point on the worn top's edge. */
function armBehind(body: Body, arm: Arm, side: Side, edge: Point): number {
  const { index, distance } = nearestOn(arm.joints, edge);
  const isBeside = index > body.wornSleeve[side] && distance < ALONG_EDGE * body.span;
  // A far arm is behind the body, however loose the top.
  if (!arm.peepsOut || arm.isFar || !isBeside) return 0;
  return hiddenRadii(body, arm, side, index) * usualArmRadius(index) * body.span;
}

/** A worn top that stands out beyond the hips, or hangs over an arm, is mostly air. */
export function trimLooseTop(
  body: Body,
  arm: Arm,
  side: Side,
  rows: Row[],
  widths: Width[],
): Width[] {
  const onRow = (i: number, share: number) =>
    stepFrom(rows[i].centre, rows[i].across, share * SIGN[side] * widths[i].reach);
  const edges = rows.map((_, i) => regionAt(body, onRow(i, INSIDE_EDGE)));
  const hips = [...rows.keys()]
    .filter((i) => rows[i].level > HIPS.from && rows[i].level < HIPS.to)
    .filter((i) => edges[i] === Region.LowerCloth)
    .slice(0, HIPS.rows);
  if (hips.length === 0) return widths;
  const snug = Math.max(median(hips.map((i) => widths[i].reach)), LOOSE.from * body.span);
  // The narrowest rows are the waistband; those below it widen with the stance.
  const build = quantile(
    hips.map((i) => widths[i].reach / usualReach(rows[i].level, 0)),
    0.1,
  );

  return widths.map((width, i) => {
    if (edges[i] !== Region.UpperCloth) return width;
    // Cloth that lay against a bare arm still does; a thin gap there would only show the cut.
    if (!arm.peepsOut && isArm(regionAt(body, onRow(i, 1)))) return width;
    const trimmed = Math.min(width.reach, mix(snug, width.reach, LOOSE.kept));
    const hidden = armBehind(body, arm, side, onRow(i, 1));
    const bared = Math.max(width.reach - hidden, build * usualReach(rows[i].level, 0));
    if (hidden === 0 || bared >= width.reach) return { ...width, reach: trimmed };
    const reach = Math.min(trimmed, bared);
    return { ...width, reach, room: reach };
  });
}
