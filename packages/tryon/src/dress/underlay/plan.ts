import { hangsFromShoulders } from '@ar-clothing/contract';
import { Region } from '../../body/types.ts';
import { SIDES, turned } from '../../geometry/point.ts';
import { median, steps } from '../../geometry/series.ts';
import { OUT_OF_FRAME, walk } from '../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../figure/trunk.ts';
import type { UnderlayRequest } from '../types.ts';

/** A worn sleeve that ends before this leaves enough bare arm to paint the rest from. */
const PAINTABLE_SLEEVE = 1.2;
/** So does any sleeve that shows by less than this beyond the new one. */
const SHORT_GAP = 0.4;
/** A new hem at or below this level may show the lower garment carried up to it. */
const WAIST = -0.36;
/** In spans: the furthest that the lower garment is carried up. */
const MOST_CARRIED = 0.4;

/** What becomes of the worn clothes. Each part is either kept whole or replaced whole. */
export interface Plan {
  /** `kept` as a layer underneath, `painted` as bare arms, or `covered` by the new sleeves. */
  sleeves: 'kept' | 'painted' | 'covered';
  /** The worn top stays from the neck down. */
  keepsTop: boolean;
  /** What the worn top shows below the new hem stays. */
  keepsTail: boolean;
}

/** How far the worn top hangs below the new hem, in spans, at the middle of the body. */
function tailLength({ body, figure, fit }: UnderlayRequest): number {
  const hem = depthOfLevel(figure.trunk, fit.hem);
  const down = turned(sliceAt(figure.trunk, hem).across);
  const lengths = steps(-0.3, 0.3, 7).map((across) => {
    const from = onTrunk(figure.trunk, across * body.span, hem);
    const { length, stoppedBy } = walk(body, from, down, [Region.UpperCloth], body.span);
    return stoppedBy === OUT_OF_FRAME && length > 0 ? body.span : length;
  });
  return median(lengths) / body.span;
}

export function planUnderlay(request: UnderlayRequest): Plan {
  const { body, cut, fit } = request;
  if (!hangsFromShoulders(cut.kind)) return { sleeves: 'kept', keepsTop: true, keepsTail: true };

  const gap = Math.max(...SIDES.map((side) => body.wornSleeve[side] - fit.sleeveEnd[side]));
  const longest = Math.max(body.wornSleeve.left, body.wornSleeve.right);
  const isPaintable = longest < PAINTABLE_SLEEVE || gap < SHORT_GAP;
  const isCovered = gap <= 0 && cut.sleeve !== 'none';
  const sleeves = isCovered ? 'covered' : isPaintable ? 'painted' : 'kept';
  const tail = tailLength(request);
  return {
    sleeves,
    keepsTop: sleeves === 'kept' && cut.sleeve === 'none',
    keepsTail: tail > (fit.hem < WAIST ? 0.06 : MOST_CARRIED),
  };
}
