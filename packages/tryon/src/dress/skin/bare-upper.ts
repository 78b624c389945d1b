import { point, type Side, SIDES } from '../../geometry/point.ts';
import { bump } from '../../geometry/scalar.ts';
import { mixRgb, type Rgb, scaleRgb } from '../../raster/colour.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { SIGN } from '../figure/probe.ts';
import { addLimb, shapeBetween } from '../figure/shapes.ts';
import { onTrunk } from '../figure/trunk.ts';
import type { Fitting, UpperFit } from '../types.ts';
import { armsInFront } from '../underlay/kept-top.ts';
import { liningOf } from '../underlay/lining.ts';
import type { CoverPlan } from '../underlay/plan.ts';
import { clothedAt, modelTorso, type Torso, torsoAt } from './bare-shoulders.ts';
import { joinArm, paintedArm, placeOnArm } from './painted-arm.ts';
import type { Painter } from './painter.ts';
import { colourOn, lightOn, skinLamp } from './skin-lamp.ts';

/** In spans below the skin: a line of stitches darkens the lining by this share. */
const STITCHES = { at: 0.022, width: 0.005, shade: 0.09 };
/** In spans: half the width of the widest neckline of a sleeved garment. */
const WIDEST_NECKLINE = 0.42;
/** In spans below the shoulder joints: the neck and shoulders are modelled between these depths. */
const YOKE = { top: -0.7, bottom: 0.7 };

/** The neck and shoulders, and the arms past the new cuffs, as far as the plan lets them be bare. */
export function upperBodyPainter(fitting: Fitting, fit: UpperFit, plan: CoverPlan): Painter {
  const { body, figure, ambience } = fitting;
  const { span, photo } = body;
  const [lamp, lining] = [skinLamp(body, ambience), liningOf(fitting, fit.garment)];
  const isSleeveless = fit.garment.cut.sleeve === 'none';
  const torso = plan.keepsYoke ? undefined : modelTorso(body, figure, ambience.sideLight);
  const arms = SIDES.filter((side) => !plan.hidesArms && fit.sleeveEnd[side] < 1.8)
    .map((side) => paintedArm(fitting, lamp, side, fit.sleeveEnd[side]))
    .filter(({ start, end }) => start < end);

  // Over the shoulder, what a sleeve misses is backdrop and not a speck of skin.
  const halfWidth = span * (isSleeveless ? 0.85 : WIDEST_NECKLINE);
  const corners = (side: Side) =>
    [YOKE.top, YOKE.bottom].map((depth) =>
      onTrunk(figure.trunk, SIGN[side] * halfWidth, depth * span),
    );
  const yoke = torso ? shapeBetween(photo, corners) : new PixelSet(photo);
  const reach = yoke.or();
  for (const { arm, start, end } of arms) addLimb(reach, arm, Math.max(0, start), end, () => 2);

  function colourOfPart(part: Torso): Rgb {
    const skin = colourOn(lamp, part.form);
    const clothed = clothedAt(part);
    if (clothed === 0) return skin;
    const lit = Math.min(1, Math.sqrt(lightOn(lamp, part.form) / lamp.complexion.open));
    const stitched = STITCHES.shade * bump(part.belowSkin / span - STITCHES.at, STITCHES.width);
    return mixRgb(skin, scaleRgb(lining, lit - stitched), clothed);
  }

  return {
    reach,
    front: arms.length > 0 ? armsInFront(fitting, (side) => fit.sleeveEnd[side]) : undefined,
    paintAt(x, y) {
      let part = torso && yoke.has(point(x, y)) ? torsoAt(torso, x, y) : undefined;
      let arm: number | undefined;
      for (const painted of arms) {
        const place = placeOnArm(painted, x, y);
        if (
          place.position < painted.start ||
          place.position > painted.end ||
          place.depth < -0.12 * span
        )
          continue;
        if (arm !== undefined && part && place.depth < Math.min(0, part.depth)) continue;
        part = joinArm(part, place, painted.formAt(place), span, !painted.arm.isFar);
        arm = painted.region;
      }
      return (
        part && { colour: colourOfPart(part), depth: part.depth, clothed: clothedAt(part), arm }
      );
    },
  };
}
