import { Region, type Body } from '../../body/types.ts';
import type { Pair, Side } from '../../geometry/point.ts';
import { median, smoothSeries } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import { TRUNK_LEVEL, usualReach } from './build.ts';
import { trimLooseTop } from './loose-top.ts';
import { regionAt, SIGN, stepFrom } from './probe.ts';
import { BENEATH_ARM, findEdge } from './trunk-edge.ts';
import { SIDE_ON } from './turn.ts';
import type { Arm, Row, Width } from './types.ts';

/** Each row takes the median of this many above and below. A wrist presses on only two. */
const STEADYING = { reach: 2, room: 1 };

const steady = (values: number[], rows: number) =>
  values.map((_, i) => median(values.slice(Math.max(0, i - rows), i + rows + 1)));

/** Widens the rows at and just above the lower garment's edge, or a belt or a hip would stick out. */
function clearLower(
  body: Body,
  side: Side,
  rows: Row[],
  seen: Width[],
  reaches: number[],
): number[] {
  const lower = rows.map(({ centre, across, level }, i) => {
    const edge = stepFrom(centre, across, SIGN[side] * (seen[i].reach - 2));
    const isAtHips = level > TRUNK_LEVEL.waist && level < TRUNK_LEVEL.crotch;
    return isAtHips && regionAt(body, edge) === Region.LowerCloth ? seen[i].reach : 0;
  });
  // A row that an arm presses on keeps its own width.
  const ahead = (i: number) => (seen[i].room < Infinity ? 0 : 2);
  return reaches.map((reach, i) => Math.max(reach, ...lower.slice(i, i + 1 + ahead(i))));
}

/** For each row on one side: how far the trunk reaches, and how far cloth may. */
export function measureWidths(body: Body, arms: Pair<Arm>, side: Side, rows: Row[], turn: number) {
  const { span } = body;
  const measured = rows.map((row) => findEdge(body, arms, side, row, turn));
  const trimmed =
    Math.abs(turn) > SIDE_ON ? measured : trimLooseTop(body, arms[side], side, rows, measured);
  const lastSeen = rows.findLastIndex(({ centre }) => inFrame(body.photo, centre));
  const continued = trimmed.map(({ reach }, i) =>
    i < lastSeen || lastSeen < 1 ? reach : Math.max(reach, measured[lastSeen - 1].reach),
  );
  const reaches = steady(continued, STEADYING.reach);
  // Above the ribs, any extra width is a sleeve.
  const ribs = rows.findIndex(({ level }) => level > TRUNK_LEVEL.ribs);
  const chest = Math.max(reaches[ribs] + (BENEATH_ARM * span) / 3, span * usualReach(-1, turn));
  const bounded = reaches.map((reach, i) => (i < ribs ? Math.min(reach, chest) : reach));
  return {
    reach: smoothSeries(clearLower(body, side, rows, trimmed, bounded), 3),
    room: steady(
      trimmed.map(({ room }) => room),
      STEADYING.room,
    ),
  };
}
