import {
  type GarmentConcern,
  type GarmentCut,
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  SLEEVES,
} from '@ar-clothing/contract';
import { between, distance, SIDES } from '../geometry/point.ts';
import { lengthOf } from '../geometry/polyline.ts';
import { area, maskWhere } from '../raster/create.ts';
import { open } from '../raster/morphology.ts';
import { eachCovered } from '../raster/runs.ts';
import { above } from '../raster/sets.ts';
import { CONCERNS, otherKind, otherSleeves } from './concerns.ts';
import { chanceOfChoice, pointsOf, suggestCut } from './cut.ts';
import { GARMENT_PARTS } from './see/head-format.ts';
import { chanceOf, type Look, pointsIn } from './see/look.ts';
import type { Study } from './see/study.ts';
import { Panel, type Pattern, SEAM_POINTS } from './types.ts';

/** The head's probability for the retailer's choice below which it is doubted, and refused. */
export const UNLIKELY = { doubted: 0.15, refused: 0.01 };
/** Its own suggestion of a kind is doubted below this. */
const SURE_KIND = 0.8;

/** From the top to the hem, in widths across the chest or the waistband, with room to spare. */
const LENGTH: Record<
  GarmentCut['kind'],
  Partial<Record<GarmentCut['length'], [number, number]>>
> = {
  top: { waist: [0.5, 2.4], hip: [0.7, 3], thigh: [0.9, 3.8], knee: [1.4, 5.5], calf: [1.6, 6.5] },
  dress: { thigh: [1.2, 5], knee: [1.4, 5.5], calf: [1.6, 6.5], ankle: [1.8, 7.5] },
  trousers: { thigh: [0.4, 2.2], knee: [0.8, 3.2], calf: [1.3, 6.5], ankle: [1.6, 6.5] },
  skirt: { thigh: [0.5, 2.3], knee: [0.8, 3.3], calf: [1.1, 6.5], ankle: [1.4, 6.5] },
};
/** Beyond any of these, a reading is doubtful. See `measure`. */
const DOUBT = { unsure: 0.07, certainty: 0.15, symmetry: 0.85, cutOff: 1.3, uneven: 0.45 };

/** A long top and a dress are put on alike, so either will do for the other. */
const chanceOfKind = (choices: Float32Array, { kind }: GarmentCut) =>
  hangsFromShoulders(kind)
    ? chanceOfChoice(choices, 'top', 'dress')
    : chanceOfChoice(choices, kind);

/** How the head disagrees with the retailer, if it gives their choice less than the `least` probability. */
export function disputeCut(
  { choices }: Look,
  cut: GarmentCut,
  least: number,
): GarmentConcern | undefined {
  const seen = suggestCut(choices);
  if (chanceOfKind(choices, cut) < least) return otherKind(seen, cut);
  const near = SLEEVES.filter((_, k) => Math.abs(k - SLEEVES.indexOf(cut.sleeve)) <= 1);
  const isDisputed = hangsFromShoulders(cut.kind) && chanceOfChoice(choices, ...near) < least;
  return isDisputed ? otherSleeves(seen, cut) : undefined;
}

/** Why a pattern cannot be worn: its points are out of order, or it is far from the length chosen. */
export function faultIn(pattern: Pattern, cut: GarmentCut): GarmentConcern | undefined {
  const { shape } = pattern;
  const { seam } = shape.hangsFrom === 'shoulders' ? shape.torso : shape;
  const hem = { left: seam.left[SEAM_POINTS - 1], right: seam.right[SEAM_POINTS - 1] };
  const first = { left: seam.left[0], right: seam.right[0] };
  const width = first.right.x - first.left.x;
  const levels =
    shape.hangsFrom === 'shoulders' ? [shape.torso.shoulder, first, hem] : [first, hem];
  const top = shape.hangsFrom === 'shoulders' ? shape.torso.neck : first;
  const isInOrder =
    [top, ...levels].every(({ left, right }) => right.x - left.x > Math.max(8, 0.1 * width)) &&
    levels
      .slice(1)
      .every((level, k) => SIDES.every((side) => level[side].y > levels[k][side].y + 8));
  if (!isInOrder) return CONCERNS.shapeless;
  return lengthsOf(pattern, cut.kind).includes(cut.length) ? undefined : CONCERNS.length;
}

/** The lengths that a pattern's proportions allow. */
function lengthsOf({ shape }: Pattern, kind: GarmentCut['kind']): GarmentCut['length'][] {
  const { seam } = shape.hangsFrom === 'shoulders' ? shape.torso : shape;
  const top = shape.hangsFrom === 'shoulders' ? shape.torso.neck.left : seam.left[0];
  const hem = between(seam.left[SEAM_POINTS - 1], seam.right[SEAM_POINTS - 1]);
  const ratio = (hem.y - top.y) / distance(seam.left[0], seam.right[0]);
  return LENGTHS_BY_KIND[kind].filter((length) => {
    const [least, most] = LENGTH[kind][length]!;
    return ratio > least && ratio < most;
  });
}

/** A suggested cut, with the likeliest other length if the pattern rules out its own. */
export function withFittingLength(
  cut: GarmentCut,
  pattern: Pattern,
  { choices }: Look,
): GarmentCut {
  const fitting = lengthsOf(pattern, cut.kind).sort(
    (a, b) => chanceOfChoice(choices, b) - chanceOfChoice(choices, a),
  );
  return fitting.includes(cut.length) ? cut : { ...cut, length: fitting[0] ?? cut.length };
}

export const doubtAboutKind = ({ choices }: Look, cut: GarmentCut): GarmentConcern | undefined =>
  chanceOfKind(choices, cut) < SURE_KIND ? CONCERNS.kind : undefined;

function measure(
  { look, cloth, upright, isPrecut }: Study,
  { panels, shape }: Pattern,
  cut: GarmentCut,
) {
  const chance = chanceOf(look, ...GARMENT_PARTS);
  const wavering = open(
    maskWhere(chance, (i) => chance.data[i] > 0.15 && chance.data[i] < 0.85),
    1.5,
  );
  const seen = pointsIn(look);
  const { seam } = shape.hangsFrom === 'shoulders' ? shape.torso : shape;
  const axis = [0, SEAM_POINTS - 1].map((k) => between(seam.left[k], seam.right[k]));
  const lean = (axis[1].x - axis[0].x) / (axis[1].y - axis[0].y);
  let [body, matched, atFrame] = [0, 0, 0];
  eachCovered(above(panels, 0), (i, x, y) => {
    if (panels.data[i] !== Panel.Body) return;
    const opposite = Math.round(2 * (axis[0].x + lean * (y - axis[0].y)) - x);
    body++;
    if (opposite >= 0 && opposite < panels.width && panels.data[i - x + opposite]) matched++;
  });
  const { width, height, data } = upright.picture;
  eachCovered(cloth, (i, x, y) => {
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) atFrame++;
    else if (!isPrecut && [-1, 1, -width, width].some((step) => data[4 * (i + step) + 3] < 128))
      atFrame++;
  });
  const tubes = shape.hangsFrom === 'shoulders' ? shape.sleeves : shape.legs;
  const reaches = SIDES.map((side) => (tubes ? lengthOf(tubes[side].outer) : 0));
  const chest = distance(seam.left[0], seam.right[0]);
  return {
    /** The share of the cloth in patches that the head cannot call. */
    unsure: isPrecut ? 0 : area(wavering) / area(above(chance, 0.5)),
    /** Of the least certain point. The front of a neck is left out, since an open one has none. */
    certainty: Math.min(
      ...pointsOf(cut)
        .filter((name) => name !== 'neckFront')
        .map((name) => seen[name].certainty),
    ),
    /** The share of the body whose mirror image is cloth too. */
    symmetry: matched / body,
    /** How much of the outline is the picture's own edge, in widths across the chest or waist. */
    cutOff: atFrame / chest,
    /** How much longer one sleeve or leg is than the other, in those widths too. */
    uneven: Math.abs(reaches[0] - reaches[1]) / chest,
  };
}

/** Why the retailer should look before shoppers do. */
export function doubtAbout(
  study: Study,
  pattern: Pattern,
  cut: GarmentCut,
): GarmentConcern | undefined {
  const { unsure, certainty, symmetry, cutOff, uneven } = measure(study, pattern, cut);
  if (unsure > DOUBT.unsure) return CONCERNS.outline;
  if (cutOff > DOUBT.cutOff) return CONCERNS.cutOff;
  if (certainty < DOUBT.certainty) return CONCERNS.points;
  return symmetry < DOUBT.symmetry || uneven > DOUBT.uneven ? CONCERNS.lopsided : undefined;
}
