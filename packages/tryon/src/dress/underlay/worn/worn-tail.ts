import { Region } from '../../../body/types.ts';
import { turned } from '../../../geometry/point.ts';
import { quantile, steps } from '../../../geometry/series.ts';
import { indexAt } from '../../../raster/resample.ts';
import { OUT_OF_FRAME, regionAt, stepFrom, walk } from '../../figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from '../../figure/trunk.ts';
import type { UnderlayRequest } from '../../types.ts';
import { MOST_PULL } from '../fill/pull-up.ts';
import { colourOf, hueGap, medianRgb, rgbGap } from '../pixels.ts';
import { couldBeSkin } from '../skin/skin-tone.ts';

/** The level below which the lower garment is not pulled up. */
export const CROTCH = 0.42;
/** The lower garment is carried up to a new hem no higher than `waist`, from no lower than `thigh`. */
const CARRIED = { waist: -0.45, thigh: 0.62 };
/**
 * In spans: a tail shorter than a `sliver` always goes, and one longer than a `layer` can stay. A
 * print pulled up through a `long` one looks stretched. One whose length varies by `uneven` is an open jacket's.
 */
const TAIL = { sliver: 0.06, layer: 0.2, long: 0.3, uneven: 0.18 };
/** Less than this `share` of plain cloth is off its usual `hue`, or `levels` off the pixel `step` beside it. */
const PLAIN = { share: 0.18, hue: 0.18, levels: 40, step: 3 };
/** In spans: the lower garment's colour is read this far below the tail, clear of its shadow. */
const BELOW_TAIL = 0.08;

/** How far the worn top hangs below a level, in spans, and the lower garment's colours where it ends. */
function tailBelow({ body, figure }: UnderlayRequest, level: number) {
  const { photo, span } = body;
  const hem = depthOfLevel(figure.trunk, level);
  const down = turned(sliceAt(figure.trunk, hem).across);
  const drops = steps(-0.3, 0.3, 7).map((across) => {
    const from = onTrunk(figure.trunk, across * span, hem);
    const { length, stoppedBy } = walk(body, from, down, [Region.UpperCloth], 2 * span);
    return {
      length: stoppedBy === OUT_OF_FRAME && length > 0 ? span : length,
      below: stepFrom(from, down, length + BELOW_TAIL * span),
    };
  });
  const lengths = drops.map(({ length }) => length / span);
  return {
    length: quantile(lengths, 0.3),
    longest: Math.max(...lengths),
    isEven: Math.max(...lengths) - Math.min(...lengths) < TAIL.uneven,
    lowerColours: drops
      .filter(({ below }) => regionAt(body, below) === Region.LowerCloth)
      .map(({ below }) => colourOf(photo, indexAt(photo, below))),
  };
}

/** A print, a stripe or a panel cannot be made up, or pulled far. */
function isPlainBelow({ body, figure, fit }: UnderlayRequest): boolean {
  const { trunk } = figure;
  const depths = steps(depthOfLevel(trunk, fit.hem), depthOfLevel(trunk, CARRIED.thigh + 0.1), 30);
  const pixels = depths
    .flatMap((depth) =>
      steps(-0.7, 0.7, 30).map((across) => onTrunk(trunk, across * body.span, depth)),
    )
    .filter((p) => regionAt(body, p) === Region.LowerCloth)
    .map((p) => indexAt(body.photo, p));
  const usual = medianRgb(pixels.map((i) => colourOf(body.photo, i)));
  const others = pixels.filter((i) => {
    const [colour, beside] = [colourOf(body.photo, i), colourOf(body.photo, i + PLAIN.step)];
    return hueGap(colour, usual) > PLAIN.hue || rgbGap(colour, beside) > PLAIN.levels;
  });
  return others.length < PLAIN.share * pixels.length;
}

/** Whether the worn top stays below the new hem, for want of a lower garment that can take its place. */
export function keepsTail(request: UnderlayRequest, keepsSleeves: boolean): boolean {
  const { length, longest, isEven, lowerColours } = tailBelow(request, request.fit.hem);
  if (length < TAIL.sliver) return false;
  if (lowerColours.length === 0 || request.fit.hem < CARRIED.waist) return true;
  if (length < TAIL.layer) return false;
  const isPlain = isPlainBelow(request);
  if ((keepsSleeves && isEven) || (length > TAIL.long && !isPlain)) return true;
  const { body, figure, fit } = request;
  const room =
    (depthOfLevel(figure.trunk, CROTCH) - depthOfLevel(figure.trunk, fit.hem)) / body.span;
  if (longest < MOST_PULL * (room - longest)) return false;
  return (
    !isPlain ||
    // Plain tan cloth from hip to waist would look like a bare midriff.
    couldBeSkin(medianRgb(lowerColours), body) ||
    tailBelow(request, CARRIED.thigh).length > 0
  );
}
