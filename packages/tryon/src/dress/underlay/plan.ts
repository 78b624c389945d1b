import { headAxes } from '../../body/skeleton.ts';
import { type Body, Region } from '../../body/types.ts';
import { type Pair, type Side, SIDES } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { above } from '../../raster/sets.ts';
import { BARE_FROM } from '../figure/anatomy.ts';
import { middleAt } from '../figure/limb.ts';
import { pixelsOf } from '../figure/parts.ts';
import { SIGN } from '../figure/probe.ts';
import { shapeBetween } from '../figure/shapes.ts';
import { onTrunk } from '../figure/trunk.ts';
import type { Limb } from '../figure/types.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fit, Fitting, UpperFit } from '../types.ts';
import { hoodOf } from './kept-top.ts';

/** In square spans: less skin than this, read with confidence, may be a slip of the reading. */
const LEAST_SKIN = { neck: 0.012, arms: 0.05, legs: 0.06 };
/** In the head's own units: the throat, which is bare if its skin is this share of its cloth. */
const THROAT = { across: 0.6, down: [1.4, 2.4], bare: 0.6 };
/** Out of 255. */
const CONFIDENT = 150;
/** A garment that ends below this position shows none of a limb but its end. */
const FULL_LENGTH = 1.8;
/** A cuff or hem must end this far above the worn one to uncover anything. */
const UNCOVERS = 0.03;
/** In spans below the shoulder joints: a sleeved garment that is open here is worn over a top. */
const OPEN_FRONT = 0.23;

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

/** The skin that surely shows on each part, in square spans. */
const skinShown = oncePerBody((body: Body) => {
  const sure = PixelSet.of(above(body.confidence, CONFIDENT));
  const areaOf = (first: number, ...more: number[]) =>
    pixelsOf(body, first, ...more)
      .and(sure)
      .count() /
    body.span ** 2;
  const head = headAxes(body.pose);
  const throat = shapeBetween(sure, (side) =>
    THROAT.down.map((down) => head.at(SIGN[side] * THROAT.across, down)),
  );
  const [skin, cloth] = [
    pixelsOf(body, Region.TorsoSkin),
    pixelsOf(body, Region.UpperCloth, Region.Scarf),
  ];
  const isCollared = THROAT.bare * cloth.and(throat).count() > skin.and(throat).count();
  return {
    neck: isCollared ? 0 : areaOf(Region.TorsoSkin),
    arms: areaOf(Region.LeftArm, Region.RightArm),
    legs: areaOf(Region.LegSkin),
  };
});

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
  const shown = skinShown(body);
  const isBare = (part: 'arms' | 'legs', ends: Pair<number>) =>
    bare || (shown[part] > LEAST_SKIN[part] && Math.max(ends.left, ends.right) < BARE_FROM);
  const uncovers = (limbs: Pair<Limb>, worn: Pair<number>, end: (side: Side) => number) =>
    SIDES.some(
      (side) =>
        end(side) < Math.min(FULL_LENGTH, worn[side] - UNCOVERS) &&
        inFrame(body.photo, middleAt(limbs[side], end(side))),
    );

  const hidesArms =
    upper !== undefined &&
    uncovers(figure.arms, body.wornSleeve, (side) => upper.sleeveEnd[side]) &&
    !isBare('arms', body.wornSleeve);
  // A top never bares the legs, however long it is.
  const skirted = lower ?? (upper?.garment.cut.kind === 'dress' ? upper : undefined);
  const showsLegs = skirted !== undefined && uncovers(figure.legs, body.wornHem, () => skirted.hem);
  const paintsLegs = showsLegs && isBare('legs', body.wornHem);
  const keepsYoke =
    !upper ||
    shown.neck < LEAST_SKIN.neck ||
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
