import { headAxes } from '../../body/skeleton.ts';
import { type Body, Region } from '../../body/types.ts';
import {
  add,
  between,
  type Pair,
  point,
  type Point,
  type Side,
  SIDES,
} from '../../geometry/point.ts';
import { resample, smoothLine } from '../../geometry/polyline.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { frameAt, middleAt, radiusAt } from '../figure/limb.ts';
import { pixelsOf } from '../figure/parts.ts';
import { shareOn, SIGN, stepFrom } from '../figure/probe.ts';
import { addLimb, shapeBetween, sideLine, trunkShape } from '../figure/shapes.ts';
import { depthOfLevel, onTrunk } from '../figure/trunk.ts';
import { EASE } from '../fit/drape.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fitting, UpperFit } from '../types.ts';

/** In spans: how far a kept sleeve stands off the arm at the new cuff and over the trunk, and elsewhere. */
const SLEEVE_ROOM = { close: 0.014, most: 0.05 };
/** A kept sleeve starts this far up inside the new one, and takes this far to reach its width. */
const UNDER_CUFF = 0.1;
const WIDENS_OVER = 0.5;
/** An armhole crosses the arm on a slant, from its outer edge to its inner between these positions. */
const ARMHOLE = { from: 0.05, to: 0.6 };
/** In spans: the thickness of a kept yoke, and how far a collar stands off the neck. */
const YOKE = { thickness: 0.012, collar: 0.035 };
/** In the head's own units, across and down: the outline of a raised hood. */
const HOOD = [
  [2.1, -2.6],
  [2.1, 0.6],
  [1.05, 1.5],
];
/** In square spans: less cloth there than this is a collar. */
const LEAST_HOOD = 0.06;
/** A worn top that reaches the level of a `tunic`, or `hides` this share of new trousers or a skirt, is cut at a `level`. */
const SHORTENED = { level: -0.1, hides: 0.6, tunic: 0.3 };

const cuffOf = ({ wornSleeve }: Body, side: Side) => Math.min(wornSleeve[side] + 0.1, 2.4);

/** The worn sleeves past the new cuffs, drawn in to the arms. */
export function keptSleeves({ body, figure }: Fitting, sleeveEnd: Pair<number>): PixelSet {
  const { span, photo } = body;
  const [close, roomy] = [new PixelSet(photo), new PixelSet(photo)];
  for (const side of SIDES) {
    const [arm, end] = [figure.arms[side], sleeveEnd[side]];
    const [from, to] = [Math.max(ARMHOLE.from, end - UNDER_CUFF), cuffOf(body, side)];
    addLimb(close, arm, from, to, () => SLEEVE_ROOM.close * span);
    addLimb(
      roomy,
      arm,
      from,
      to,
      (at) => SLEEVE_ROOM.most * span * smoothstep(end, end + WIDENS_OVER, at),
    );
  }
  // Between arm and trunk, what looks like a roomy sleeve is the worn top's side.
  return close.or(
    roomy.minus(trunkShape(photo, figure, 0, figure.trunk.depth.knee, SLEEVE_ROOM.most * span)),
  );
}

/** The part of each arm, from a position to its wrist, that lies in front of the trunk. */
export function armsInFront({ body, figure }: Fitting, startOf: (side: Side) => number): PixelSet {
  const shape = new PixelSet(body.photo);
  const room = SLEEVE_ROOM.close * body.span;
  for (const side of SIDES) {
    const arm = figure.arms[side];
    const start = Math.max(startOf(side), arm.isFar ? 1.1 : 0);
    if (arm.peepsOut) continue;
    const end = arm.hand === 'behind' ? 1 : Math.max(2, cuffOf(body, side));
    addLimb(shape, arm, Math.max(start + UNDER_CUFF, ARMHOLE.to), end, () => room);
    for (const share of start > ARMHOLE.to ? [] : steps(0, 1, 16)) {
      const position = mix(ARMHOLE.from, ARMHOLE.to, share);
      const radius = radiusAt(arm, position) + room;
      shape.addDisc(
        stepFrom(middleAt(arm, position), frameAt(arm, 0).out, (1 - share) * radius),
        share * radius,
      );
    }
  }
  return shape;
}

/** The worn cloth round the face: a raised hood, without which the head would have no outline. */
export const hoodOf = oncePerBody((body: Body): PixelSet => {
  const head = headAxes(body.pose);
  const outline = (side: Side) => HOOD.map(([across, down]) => head.at(SIGN[side] * across, down));
  const cloth = shapeBetween(body.photo, outline).and(pixelsOf(body, Region.UpperCloth));
  return cloth.count() > LEAST_HOOD * body.span ** 2 ? cloth : new PixelSet(cloth);
});

/** Neck, shoulders and trunk down to a hem. Under sleeves it stops short of the shoulders' tips. */
export function yokeShape({ body, figure }: Fitting, { garment, hem }: UpperFit): PixelSet {
  const { span } = body;
  const head = headAxes(body.pose);
  const hasSleeves = garment.cut.sleeve !== 'none';
  const raised = ({ x, y }: Point) => point(x, y - YOKE.thickness * span);
  return shapeBetween(body.photo, (side) => {
    const { neck, crest, tip } = figure.shoulders[side];
    const collar = raised(point(neck.x + SIGN[side] * YOKE.collar * span, neck.y));
    const shoulder = hasSleeves ? [crest] : [raised(crest), raised(tip)];
    const top = smoothLine(resample([head.at(SIGN[side] * 1.05, 0.9), collar, ...shoulder], 14), 2);
    const inset = span * (hasSleeves ? 0.1 : YOKE.thickness);
    return [...top, ...sideLine(figure, side, 0.3 * span, depthOfLevel(figure.trunk, hem), -inset)];
  });
}

/**
 * The worn top, to lie over new trousers or a skirt. An open coat stays whole; a tunic, a dress or a
 * closed coat would hide them, and ends at the hips.
 */
export function topOverLower(fitting: Fitting): PixelSet {
  const { body, figure } = fitting;
  const { trunk } = figure;
  const [worn, cloth] = [pixelsOf(body, Region.UpperCloth), PixelSet.of(fitting.cover)];
  const tunicLine = steps(-0.15, 0.15, 5).map((spans) =>
    onTrunk(trunk, spans * body.span, depthOfLevel(trunk, SHORTENED.tunic)),
  );
  const isTunic = shareOn(body, tunicLine, [Region.UpperCloth]) > 0.7;
  if (!isTunic && worn.and(cloth).count() < SHORTENED.hides * cloth.count()) return worn;

  const hem = depthOfLevel(trunk, SHORTENED.level);
  const shape = shapeBetween(worn, (side) => {
    const flank = sideLine(figure, side, 0.55 * hem, hem, 3 * EASE * body.span);
    const curve = steps(0, 1, 8).map((t) =>
      add(
        between(flank[flank.length - 1], onTrunk(trunk, 0, hem), t),
        point(0, 0.04 * body.span * t * (2 - t)),
      ),
    );
    const shoulder = [-2, 0.15].map((depth) =>
      onTrunk(trunk, SIGN[side] * body.span, depth * body.span),
    );
    return [...shoulder, ...flank, ...curve];
  });
  return worn.and(shape.or(keptSleeves(fitting, { left: -WIDENS_OVER, right: -WIDENS_OVER })));
}
