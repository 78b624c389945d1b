import { headAxes } from '../../body/skeleton.ts';
import { type Body, Region } from '../../body/types.ts';
import {
  add,
  between,
  forBothSides,
  type Pair,
  point,
  type Point,
  type Side,
  SIDES,
} from '../../geometry/point.ts';
import { resample, smoothLine } from '../../geometry/polyline.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { steps } from '../../geometry/series.ts';
import { area, maskOfLabels, newMask } from '../../raster/create.ts';
import { intersection } from '../../raster/sets.ts';
import { paintDisc } from '../../raster/shapes.ts';
import type { Mask } from '../../raster/types.ts';
import { frameAt, middleAt, radiusAt } from '../figure/limb.ts';
import { shareOn, SIGN, stepFrom } from '../figure/probe.ts';
import { paintBetween, paintLimb, sideLine } from '../figure/shapes.ts';
import { depthOfLevel, onTrunk } from '../figure/trunk.ts';
import { EASE } from '../fit/drape.ts';
import type { Fitting, UpperFit } from '../types.ts';

/** In spans: how far a kept sleeve may stand off the arm at the new cuff and further down, and over the trunk. */
const SLEEVE_ROOM = { atCuff: 0.012, most: 0.05, overTrunk: 0.018 };
/** A kept sleeve starts this far up inside the new one, and takes this far to reach its width. */
const UNDER_CUFF = 0.1;
const WIDENS_OVER = 0.5;
/** An armhole crosses the arm on a slant, from its outer edge to its inner between these positions. */
const ARMHOLE = { from: 0.05, to: 0.6 };
/** In spans: the thickness of a kept yoke, and how far a collar stands off the neck. */
const YOKE = { thickness: 0.012, collar: 0.035 };
/** In the head's own units: cloth above the jaw, and this near the middle, is a hood. */
const HOOD = { jaw: 1.5, halfWidth: 2.1, crown: -2.6 };
/** The level at which a worn top is cut that would hide new trousers or a skirt, and the most that it may hide. */
const SHORTENED = { level: -0.1, hides: 0.6, tunic: 0.3 };

const cuffOf = ({ wornSleeve }: Body, side: Side) => Math.min(wornSleeve[side] + 0.1, 2.4);

/** The worn sleeves past the new cuffs, drawn in to the arms. */
export function keptSleeves({ body, figure }: Fitting, sleeveEnd: Pair<number>): Mask {
  const shape = newMask(body.photo);
  for (const side of SIDES) {
    const end = sleeveEnd[side];
    paintLimb(
      shape,
      figure.arms[side],
      Math.max(0.05, end - UNDER_CUFF),
      cuffOf(body, side),
      (position) =>
        body.span *
        mix(SLEEVE_ROOM.atCuff, SLEEVE_ROOM.most, smoothstep(end, end + WIDENS_OVER, position)),
    );
  }
  return shape;
}

/** The part of each arm, from a position to its wrist, that lies in front of the trunk. */
export function armsInFront({ body, figure }: Fitting, startOf: (side: Side) => number): Mask {
  const shape = newMask(body.photo);
  for (const side of SIDES) {
    const arm = figure.arms[side];
    const start = Math.max(startOf(side), arm.isFar ? 1.1 : 0);
    const end = arm.hand === 'behind' ? 1 : Math.max(2, cuffOf(body, side));
    const room = SLEEVE_ROOM.overTrunk * body.span;
    paintLimb(shape, arm, start || ARMHOLE.to, end, () => room);
    for (const share of start ? [] : steps(0, 1, 16)) {
      const position = mix(ARMHOLE.from, ARMHOLE.to, share);
      const radius = radiusAt(arm, position) + room;
      const centre = stepFrom(middleAt(arm, position), frameAt(arm, 0).out, (1 - share) * radius);
      paintDisc(shape, centre, share * radius);
    }
  }
  return shape;
}

/** A raised hood, without which a head would have no outline. */
export function hoodShape({ pose, photo }: Body): Mask {
  const head = headAxes(pose);
  const halves = forBothSides((side) =>
    [
      [HOOD.halfWidth, HOOD.crown],
      [HOOD.halfWidth, 0.4 * HOOD.jaw],
      [0.5 * HOOD.halfWidth, HOOD.jaw],
    ].map(([across, down]) => head.at(SIGN[side] * across, down)),
  );
  return paintBetween(newMask(photo), halves);
}

/** Neck, shoulders and trunk down to a hem. Under sleeves it stops short of the shoulders' tips. */
export function yokeShape({ body, figure }: Fitting, { garment, hem }: UpperFit): Mask {
  const { span } = body;
  const { trunk, shoulders } = figure;
  const head = headAxes(body.pose);
  const hasSleeves = garment.cut.sleeve !== 'none';
  const raised = (p: Point) => point(p.x, p.y - (hasSleeves ? 0 : YOKE.thickness * span));
  const halves = forBothSides((side) => {
    const { neck, crest, tip } = shoulders[side];
    const collar = point(neck.x + SIGN[side] * YOKE.collar * span, neck.y - YOKE.thickness * span);
    const top = smoothLine(
      resample(
        [
          head.at(SIGN[side] * 1.05, 0.9),
          collar,
          raised(crest),
          ...(hasSleeves ? [] : [raised(tip)]),
        ],
        14,
      ),
      2,
    );
    const inset = hasSleeves ? -0.1 * span : -YOKE.thickness * span;
    return [...top, ...sideLine(figure, side, 0.3 * span, depthOfLevel(trunk, hem), inset)];
  });
  return paintBetween(newMask(body.photo), halves);
}

/**
 * The worn top, to lie over new trousers or a skirt. An open coat stays whole; a tunic, a dress or a
 * closed coat would hide them, and ends at the hips.
 */
export function topOverLower(fitting: Fitting): Mask {
  const { body, figure, cover } = fitting;
  const { trunk } = figure;
  const worn = maskOfLabels(body.regions, Region.UpperCloth);
  const tunicLine = steps(-0.15, 0.15, 5).map((spans) =>
    onTrunk(trunk, spans * body.span, depthOfLevel(trunk, SHORTENED.tunic)),
  );
  const isTunic = shareOn(body, tunicLine, [Region.UpperCloth]) > 0.7;
  if (!isTunic && area(intersection(worn, cover)) < SHORTENED.hides * area(cover)) return worn;

  const hem = depthOfLevel(trunk, SHORTENED.level);
  const halves = forBothSides((side) => {
    const corner = sideLine(figure, side, hem, hem, 2 * EASE * body.span)[0];
    return [
      onTrunk(trunk, SIGN[side] * 2 * body.span, -2 * body.span),
      onTrunk(trunk, SIGN[side] * body.span, 0.1 * hem),
      ...sideLine(figure, side, 0.55 * hem, hem, 3 * EASE * body.span).slice(0, -1),
      ...steps(0, 1, 8).map((t) =>
        add(between(corner, onTrunk(trunk, 0, hem), t), point(0, 0.04 * body.span * t * (2 - t))),
      ),
    ];
  });
  const shape = paintBetween(
    keptSleeves(fitting, { left: -WIDENS_OVER, right: -WIDENS_OVER }),
    halves,
  );
  return intersection(worn, shape);
}
