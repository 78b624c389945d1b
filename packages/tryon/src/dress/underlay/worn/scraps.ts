import { headAxes } from '../../../body/skeleton.ts';
import { ARM_REGION, type Body, Region } from '../../../body/types.ts';
import { distance, type Pair, type Point, point, SIDES } from '../../../geometry/point.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { coarsen } from '../../../raster/coarse.ts';
import { piecesOf } from '../../../raster/components.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { paintRuns } from '../../../raster/runs.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { LONG_HAIR } from '../fill/hair-behind.ts';
import { colourOf, colourOfRegion, hueGap, rgbGap } from '../pixels.ts';
import { maskOfRegion, regionRunsOf } from '../region-runs.ts';
import { cuffCornersOf } from './cuff-corners.ts';

/** In spans: scraps are looked for this near the worn top. */
const NEAR = 0.09;
/** Out of 255: how much of that neighbourhood must be the top. */
const NEARNESS = { neck: 8, hair: 60 };
/** In pixels: nearness is worked out on cells of this size. */
const CELL = 4;
/** Hair that is thinner than this, out of 255, shows the top between its strands. */
const THIN_HAIR = 215;
/** In square spans: the most hair that can lie apart from the rest as a mere wisp. */
const WISP = 0.01;
/** What passed for arm, within a `reach` in pixels of the top and this many times `nearerTop` in colour, is a spur of it. */
const SPUR = { reach: 4, nearerTop: 2.5 };
/** Skin stays this near its usual hue, as a log ratio; a scrap is `nearerTop` times nearer the top's. */
const HUE = { skin: 0.42, nearerTop: 1.2 };
/** A hue this far off the skin's, and within `share` times that of a vivid top's, is the top, even between crossed arms. */
const VIVID = { offSkin: 0.7, share: 1.3 };
/** In spans: the widest collar that can pass for backdrop. */
const COLLAR = 0.14;
/** In spans from the knuckles: a painted nail is no scrap. */
const HAND = 0.25;
/** In spans from the mouth: a dark patch may be a beard. */
const BEARD = 0.36;
/** In levels: a colour this near the skin's needs no closer look. */
const PLAINLY_SKIN = 45;
/**
 * A tie is found only between garments this far apart in hue. It is off the top's hue by at most
 * `likeness` of that gap, and covers at most this many square spans.
 */
const TIE = { leastContrast: 0.6, likeness: 0.7, mostArea: 0.12 };
/** `within` this many spans of a shoulder, a colour this far off skin may be a strap, whatever its hue. */
const STRAP = { within: 0.25, offSkin: 130 };

/** The pixels of a tie or a fringe that hangs from the top over the lower garment. */
function tiesOf(body: Body, topColour: Rgb): number[] {
  const { width, data } = body.regions;
  const lowerColour = colourOfRegion(body, Region.LowerCloth);
  const contrast = hueGap(topColour, lowerColour);
  // A white or black line down a leg is more likely a stripe.
  const isColoured = hueGap(topColour, [0, 0, 0]) > TIE.leastContrast;
  if (!(isColoured && contrast > TIE.leastContrast)) return [];
  const found = new Set<number>();
  const visit = (i: number) => {
    if (data[i] !== Region.LowerCloth || found.has(i)) return;
    const colour = colourOf(body.photo, i);
    if (hueGap(colour, topColour) < TIE.likeness * contrast) found.add(i);
  };
  for (const { y, from, to } of regionRunsOf(body)[Region.UpperCloth])
    for (let x = from; x < to; x++) visit((y + 1) * width + x);
  for (const i of found) {
    if (found.size > TIE.mostArea * body.span ** 2) return [];
    [i - 1, i + 1, i + width].forEach(visit);
  }
  return [...found];
}

/** Tells whether a pixel that is labelled as skin is a bit of the worn top. */
function scrapTest({ photo, pose, span, skinTone }: Body, topColour: Rgb) {
  const isNear = (joints: Pair<Point>, p: Point, spans: number) =>
    SIDES.some((side) => distance(joints[side], p) < spans * span);
  return (index: number, p: Point, isOnArm: boolean, isAtCuff: boolean) => {
    const colour = colourOf(photo, index);
    const offSkin = rgbGap(colour, skinTone);
    if (offSkin < PLAINLY_SKIN) return false;
    if (offSkin > Math.max(STRAP.offSkin, 2 * rgbGap(colour, topColour))) {
      const mayBeBeard = colour[2] <= skinTone[2] && isNear(pose.mouth, p, BEARD);
      if (isOnArm ? isNear(pose.shoulder, p, STRAP.within) : !mayBeBeard) return true;
    }
    const offHue = hueGap(colour, skinTone);
    if (offHue < HUE.skin) return false;
    // A watch is not skin either, so on an arm only a cuff's trim or the top's own hue counts.
    return (
      !isOnArm ||
      ((isAtCuff || HUE.nearerTop * hueGap(colour, topColour) < offHue) &&
        !isNear(pose.knuckles, p, HAND))
    );
  };
}

/** The body, with the bits of its worn top that passed for anything else labelled as that top. */
export const withScraps = oncePerBody((body: Body): Body => {
  const { regions, hair, span } = body;
  const runs = regionRunsOf(body);
  if (runs[Region.UpperCloth].length === 0) return body;
  const top = maskOfRegion(body, Region.UpperCloth);
  const near = boxBlur(coarsen(top, CELL, 0, 1), (NEAR * span) / CELL);
  const topColour = colourOfRegion(body, Region.UpperCloth);
  const isScrap = scrapTest(body, topColour);

  const head = headAxes(body.pose);
  const labels = new Uint8Array(regions.data);
  // A scrap's blurred edge goes with it.
  const around = [0, -1, 1, -2, 2, -regions.width, regions.width];
  const relabel = (i: number) => {
    for (const step of around)
      if (regions.data[i + step] === regions.data[i]) labels[i + step] = Region.UpperCloth;
  };
  // A white collar before a white wall leaves a notch of backdrop between the neck and the top.
  const closeNotch = (neck: number, step: number) => {
    let length = 1;
    while (length < COLLAR * span && regions.data[neck + length * step] === Region.Background)
      length++;
    if (regions.data[neck + length * step] !== Region.UpperCloth) return;
    while (--length > 0) labels[neck + length * step] = Region.UpperCloth;
  };
  const isTop = (i: number) => regions.data[i] === Region.UpperCloth;
  const isSpur = (i: number) => {
    const down = SPUR.reach * regions.width;
    if (!isTop(i - SPUR.reach) && !isTop(i + SPUR.reach) && !isTop(i - down) && !isTop(i + down))
      return false;
    const colour = colourOf(body.photo, i);
    return (
      rgbGap(colour, body.skinTone) >
      Math.max(PLAINLY_SKIN, SPUR.nearerTop * rgbGap(colour, topColour))
    );
  };
  const isTopVivid =
    Math.min(hueGap(topColour, body.skinTone), hueGap(topColour, [0, 0, 0])) > VIVID.offSkin;
  const isVivid = (i: number) => {
    const colour = colourOf(body.photo, i);
    const offHue = hueGap(colour, body.skinTone);
    return offHue > VIVID.offSkin && hueGap(colour, topColour) < VIVID.share * offHue;
  };
  const eachIn = (
    region: number,
    visit: (i: number, x: number, y: number, nearness: number) => void,
  ) => {
    for (const { y, from, to } of runs[region]) {
      const cells = ((y / CELL) | 0) * near.width;
      for (let x = from; x < to; x++)
        visit(y * regions.width + x, x, y, near.data[cells + ((x / CELL) | 0)]);
    }
  };
  eachIn(Region.Hair, (i, x, y, nearness) => {
    if (hair.data[i] < THIN_HAIR && nearness > NEARNESS.hair && head.down(x, y) > LONG_HAIR)
      labels[i] = Region.UpperCloth;
  });
  // A wisp that peeps out from behind the worn top would be left floating.
  for (const { area, runs: wisp } of piecesOf(maskOfRegion(body, Region.Hair))) {
    if (area < WISP * span ** 2 && head.down(wisp[0].from, wisp[0].y) > LONG_HAIR)
      paintRuns({ ...regions, data: labels }, wisp, Region.UpperCloth);
  }
  eachIn(Region.TorsoSkin, (i, x, y, nearness) => {
    if (nearness <= NEARNESS.neck) return;
    closeNotch(i, -1);
    closeNotch(i, 1);
    if (isScrap(i, point(x, y), false, true)) relabel(i);
  });
  for (const side of SIDES) {
    eachIn(ARM_REGION[side], (i, x, y, nearness) => {
      if (nearness > NEARNESS.hair && isSpur(i)) labels[i] = Region.UpperCloth;
      else if (isTopVivid && isVivid(i)) relabel(i);
      else if (nearness > 1 && isScrap(i, point(x, y), true, nearness > NEARNESS.neck)) relabel(i);
    });
  }
  tiesOf(body, topColour).forEach(relabel);
  const sorted = { ...body, regions: { ...regions, data: labels } };
  for (const i of SIDES.flatMap((side) => cuffCornersOf(sorted, side)))
    labels[i] = Region.UpperCloth;
  return sorted;
});
