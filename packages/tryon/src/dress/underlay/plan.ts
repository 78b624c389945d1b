import { type Pair, type Side, SIDES } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { middleAt } from '../figure/limb.ts';
import { onTrunk } from '../figure/trunk.ts';
import type { Limb } from '../figure/types.ts';
import type { Fit, Fitting, UpperFit } from '../types.ts';
import { bareSkinOf } from './bare-skin.ts';
import { hoodOf } from './kept-top.ts';

/** A garment that ends below this position shows none of a limb but its end. */
const FULL_LENGTH = 1.8;
/** A cuff or hem must end this far above the worn one to uncover anything. */
const UNCOVERS = 0.03;
/** In spans below the shoulder joints: a sleeved garment that is open here is worn over a top. */
const OPEN_FRONT = 0.25;

/** What becomes of the parts that the worn clothes cover and the new ones would not. */
export interface CoverPlan {
  /** The worn top stays wherever the new one is open. */
  keepsYoke: boolean;
  /** The garment below whose hem bare legs replace what is worn. */
  baresLegs?: Fit;
  /** Worn cloth stays on these limbs, as a layer beneath the new, that `bare` would take off. */
  hidesArms: boolean;
  hidesLegs: boolean;
}

function hasOpenFront({ body, figure, cover }: Fitting, { garment }: UpperFit): boolean {
  const chest = steps(-0.15, 0.15, 13).map((spans) =>
    onTrunk(figure.trunk, spans * body.span, OPEN_FRONT * body.span),
  );
  return (
    garment.cut.sleeve !== 'none' &&
    chest.some((p) => inFrame(cover, p) && cover.data[indexAt(cover, p)] < 128)
  );
}

/**
 * One rule for everyone: what the photo covers stays covered, except that bare skin is continued from
 * forearm to shoulder, from shin to mid-thigh, and round the neck. `bare` uncovers whole limbs.
 */
export function planCover(fitting: Fitting, bare: boolean): CoverPlan {
  const { body, figure, upper, lower } = fitting;
  const isBare = bareSkinOf(body, figure);
  const uncovers = (limbs: Pair<Limb>, worn: Pair<number>, end: (side: Side) => number) =>
    SIDES.some(
      (side) =>
        end(side) < Math.min(FULL_LENGTH, worn[side] - UNCOVERS) &&
        inFrame(body.photo, middleAt(limbs[side], end(side))),
    );

  const hidesArms =
    upper !== undefined &&
    uncovers(figure.arms, body.wornSleeve, (side) => upper.sleeveEnd[side]) &&
    !(bare || isBare.forearms);
  // A top never bares the legs, however long it is.
  const skirted = lower ?? (upper?.garment.cut.kind === 'dress' ? upper : undefined);
  const showsLegs = skirted !== undefined && uncovers(figure.legs, body.wornHem, () => skirted.hem);
  const paintsLegs = showsLegs && (bare || isBare.shins);
  const keepsYoke =
    !upper ||
    !isBare.neck ||
    hoodOf(body).count() > 0 ||
    (hidesArms && upper.garment.cut.sleeve === 'none') ||
    hasOpenFront(fitting, upper);
  return {
    keepsYoke,
    baresLegs: paintsLegs ? skirted : undefined,
    hidesArms,
    hidesLegs: showsLegs && !paintsLegs,
  };
}
