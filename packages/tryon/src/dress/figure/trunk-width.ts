import { type Body, Layer, Region } from '../../body/types.ts';
import {
  cross,
  dot,
  forBothSides,
  OTHER_SIDE,
  type Pair,
  type Point,
  type Side,
  SIDES,
  subtract,
} from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { bridge, median, smoothSeries } from '../../geometry/series.ts';
import { indexAt } from '../../raster/resample.ts';
import { ARM, CROTCH, POSITIONS, usualRadius, usualSide } from './anatomy.ts';
import { middleAt, radiusAt } from './limb.ts';
import { OUT_OF_FRAME, regionAt, SIGN, stepFrom, wornLayerAt } from './probe.ts';
import { levelOfDepth } from './trunk.ts';
import type { Column, Limb, PosedArm, Rib, Trunk } from './types.ts';

/** In spans: no body's outline is further from its spine. */
const FURTHEST = 1.05;
/** Cloth within this many radii of an arm's bones is its sleeve. */
const SLEEVE = 1.35;
const BESIDE_SPINE = 0.3;
const TRUNK_REGIONS: number[] = [Region.LowerCloth, Region.TorsoSkin, Region.LegSkin];
/** The trunk runs on this many spans beneath an arm that hides its edge. */
const BENEATH_ARM = 0.04;
/** In spans: at least this much of an arm that makes the outline shows beside the trunk. */
const BESIDE_TRUNK = 0.16;
/** The trunk gives way to that arm down to this share of its expected width. */
const SLIMMEST = 0.85;
/** How many times wider than expected each kind of edge may show the trunk to be. */
const MOST_WIDER = { close: 1.3, top: 1.16, dress: 1.08, coat: 1 };
/** Above this level, any extra width is a sleeve. */
const RIBS = -0.65;
/** Out of 255: what is less surely skin or a lower garment may be any loose cloth. */
const SURE = 200;
/** In spans: each slice must clear the legs this far above and below it. */
const NEAR_SLICE = 0.08;

/** What the photo shows along one side of one slice, in pixels from the spine. */
export interface Flank {
  /** Where the person ends. */
  outline: number;
  /** The last that is seen of the trunk or its clothes, and what that is. */
  last: number;
  kind: keyof typeof MOST_WIDER;
  /** No arm or other thing lies between that and the outline. */
  isSeen: boolean;
}

function kindAt(body: Body, p: Point): Flank['kind'] {
  const isSure = body.confidence.data[indexAt(body.confidence, p)] > SURE;
  if (regionAt(body, p) !== Region.UpperCloth) return isSure ? 'close' : 'dress';
  const layer = wornLayerAt(body, p);
  return layer === Layer.Coat ? 'coat' : layer === Layer.Dress ? 'dress' : 'top';
}

/** Seen from the side, the arms lie over the trunk, and the outline is the chest, belly and back. */
export function sightFlank(
  body: Body,
  arms: Pair<PosedArm>,
  side: Side,
  rib: Rib,
  isSideOn: boolean,
): Flank {
  const { span, wornSleeve } = body;
  const isSleeve = (p: Point) =>
    !isSideOn &&
    SIDES.some((each) => {
      const { index, distance } = nearestOn(arms[each].joints, p);
      const isWorn = index < wornSleeve[each] + 0.1;
      return isWorn && distance < SLEEVE * span * usualRadius(ARM, index);
    });
  const pointAt = (length: number) => stepFrom(rib.centre, rib.across, SIGN[side] * length);
  const stride = span / 80;
  let [last, outline, isPastArm] = [0, 0, false];
  for (; outline < FURTHEST * span; outline += stride) {
    const p = pointAt(outline);
    const region = regionAt(body, p);
    if (region === OUT_OF_FRAME) outline = FURTHEST * span;
    else if (region === Region.Background && last > 0) break;
    else if (TRUNK_REGIONS.includes(region)) last = outline;
    else if (region === Region.UpperCloth && !isPastArm) {
      if (!isSleeve(p)) last = outline;
      // Cloth beyond an arm at the trunk's side is its sleeve, however wide.
      else isPastArm = outline > BESIDE_SPINE * span;
    }
  }
  const kind = kindAt(body, pointAt(last - 4 * stride));
  const isSeen = outline < FURTHEST * span && outline - last < 3 * stride;
  return {
    outline: outline - stride / 2,
    last,
    kind: isSideOn && kind === 'coat' ? 'top' : kind,
    isSeen,
  };
}

/** The model where the outline is hidden or loose, and the outline where it is close. */
function sideOf(span: number, own: Flank, other: Flank, model: number, level: number): number {
  // A spine that is estimated off centre makes one side wide by as much as the other is narrow.
  const offCentre = Math.max(0, model - other.outline);
  const most = model * (level < RIBS ? MOST_WIDER.dress : MOST_WIDER[own.kind]) + offCentre;
  const shown = own.isSeen ? own.outline : Math.max(model, own.last + BENEATH_ARM * span);
  const least = own.kind === 'close' ? own.last : Math.min(own.last, SLIMMEST * model);
  const room = own.isSeen ? own.outline : Math.max(least, own.outline - BESIDE_TRUNK * span);
  return Math.min(room, shown, most);
}

function aroundLegs(span: number, legs: Pair<Limb>, side: Side, { centre, across }: Rib): number {
  let furthest = 0;
  for (const leg of Object.values(legs)) {
    for (const position of POSITIONS) {
      const offset = subtract(middleAt(leg, position), centre);
      if (position < CROTCH || Math.abs(cross(across, offset)) > NEAR_SLICE * span) continue;
      furthest = Math.max(furthest, SIGN[side] * dot(offset, across) + radiusAt(leg, position));
    }
  }
  return furthest;
}

/** The column with the trunk's width on each slice, and below the crotch, that of both legs. */
export function widenColumn(
  { span }: Body,
  column: Column,
  flanks: Pair<Flank>[],
  legs: Pair<Limb>,
  girth: number,
  breadth: number,
): Trunk {
  const reaches = forBothSides((side) => {
    const seen = column.slices.map((rib, i) => {
      const level = levelOfDepth(column, i * column.spacing);
      const model = span * breadth * usualSide(level, girth);
      if (i >= flanks.length) return aroundLegs(span, legs, side, rib) || undefined;
      return sideOf(span, flanks[i][side], flanks[i][OTHER_SIDE[side]], model, level);
    });
    const whole = bridge(seen, span * breadth * usualSide(0, girth));
    const steady = whole.map((_, i) => median(whole.slice(Math.max(0, i - 2), i + 3)));
    return smoothSeries(steady, 6);
  });
  const slices = column.slices.map(({ centre, across }, i) => ({
    centre,
    across,
    reach: forBothSides((side) => reaches[side][i]),
  }));
  return { ...column, slices };
}
