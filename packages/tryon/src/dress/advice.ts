import { type Advice, ADVICE } from '@ar-clothing/contract';
import { isArm, Region } from '../body/types.ts';
import type { Mask } from '../raster/types.ts';
import type { Fitting, Underlay } from './types.ts';
import type { CoverPlan } from './underlay/plan.ts';

/** As a sine: a chest that is turned further than this shows little of a garment's front. */
const TURNED = 0.72;
/** The share of the new cloth that may lie behind hair, a scarf or a carried thing. */
const MOST_HIDDEN = 0.25;
/** In square spans: more made-up backdrop than this begins to show. */
const MOST_MADE_UP = 0.9;
/** As a share of the photo's longer side: with narrower shoulders, a print is too small to judge. */
const LEAST_SPAN = 0.075;
/** The share of the person that may be read with less than half confidence. */
const MOST_UNSURE = 0.25;
/** Every this-many-th pixel is looked at; a prime, so that no column is favoured. */
const STRIDE = 53;

/** Of the pixels that pass one test, the share that pass another. */
function shareOf({ data }: Mask, among: (i: number) => boolean, test: (i: number) => boolean) {
  let [all, passed] = [0, 0];
  for (let i = 0; i < data.length; i += STRIDE) {
    if (!among(i)) continue;
    all++;
    if (test(i)) passed++;
  }
  return passed / (all || 1);
}

/** What the engine makes of its own picture: empty when all is well. */
export function adviseOn(
  { body, figure, cover }: Fitting,
  { hidesArms, hidesLegs }: CoverPlan,
  { overAll, backdrop }: Underlay,
): Advice[] {
  const { regions, confidence, photo, span } = body;
  const hidden = shareOf(
    cover,
    (i) => cover.data[i] > 127,
    (i) => overAll.data[i] > 127 && !isArm(regions.data[i]),
  );
  const unsure = shareOf(
    regions,
    (i) => regions.data[i] !== Region.Background,
    (i) => confidence.data[i] < 128,
  );
  const holds: Record<Advice, boolean> = {
    side_on: Math.abs(figure.turn) > TURNED,
    in_the_way: hidden > MOST_HIDDEN,
    loose_clothes: backdrop.count() > MOST_MADE_UP * span * span,
    too_far: span < LEAST_SPAN * Math.max(photo.width, photo.height),
    unclear: unsure > MOST_UNSURE,
    covered_arms: hidesArms,
    covered_legs: hidesLegs,
  };
  return ADVICE.filter((code) => holds[code]);
}
