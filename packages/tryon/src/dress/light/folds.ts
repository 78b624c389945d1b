import type { Body } from '../../body/types.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { median, quantile } from '../../geometry/series.ts';
import { blur, boxBlur } from '../../raster/blur.ts';
import { boundsOf, crop, paste } from '../../raster/box.ts';
import { coarsen, type Coarse } from '../../raster/coarse.ts';
import { fieldOf, maskOfLabels, newField } from '../../raster/create.ts';
import type { Field } from '../../raster/types.ts';

/** Folds are read at about this many cells to a span. */
const CELLS_PER_SPAN = 80;
/** Blur radii in spans: finer than `weave` is the old cloth's own texture, wider than `fold` is form. */
const BAND = { weave: 0.014, fold: 0.07, form: 0.45 };
/** Added before taking logarithms, so that noise in black cloth is not read as folds. */
const BLACK_LEVEL = 22;
/** Cloth this far from the commonest colour is print, not shadow. So is a `margin` of spans round it. */
const PRINT = { hue: 0.085, darker: 0.5, darkerOnWhite: 0.26, lighter: 0.42, margin: 0.025 };
/** Each band is scaled towards a strength (a log ratio) by no more than its gain, and fades at prints. */
const FOLDS = { strength: 0.06, gain: 1.2, darkest: -0.12, lightest: 0.08, fade: 0.02 };
const FORM = { strength: 0.085, gain: 1.2, darkest: -0.13, lightest: 0.1, fade: 0.07 };
/** Folds run in lines, within `reach` spans; heather, lace and buttons do not. */
const LINE = { reach: 0.045, mottled: 0.35, certain: 0.75, allMottled: 0.45, clear: 0.68 };
/** Between these shares of plain cloth, a patterned garment's folds go from unusable to trusted. */
const PLAIN_SHARE = { none: 0.55, full: 0.8 };
/** On black cloth, what shows is mostly gloss. Levels are out of 255. */
const DARK = { black: 20, clear: 60, trust: 0.55 };

export interface WornShading {
  /** The log of how much lighter than usual the worn cloth is. 0 where that cannot be told. */
  shade: Coarse;
  /** From 0 to 1: how far `shade` can stand in for modelled shading. */
  trust: number;
}

/** A sample of the values where the weight is set. */
function valuesWhere({ data }: Field, { data: weights }: Field): number[] {
  const values: number[] = [];
  for (let i = 0; i < data.length; i += 5) if (weights[i] > 0.5) values.push(data[i]);
  return values;
}

/** A blur in which only the weighted cells count. */
function weightedBlur(values: Field, weights: Field, sigma: number): Field {
  const total = blur(weights, sigma).data;
  const sums = blur(
    fieldOf(values, (i) => values.data[i] * weights.data[i]),
    sigma,
  ).data;
  return fieldOf(values, (i) => sums[i] / Math.max(total[i], 1e-4));
}

/** From 0 where shading has no direction to 1 where it runs in lines, for each cell and overall. */
function lineness(shading: Field, weights: Field, sigma: number) {
  const { width, data } = shading;
  const [dx, dy] = [1, width].map((step) => {
    const slopes = new Float32Array(data.length);
    for (let i = step; i < data.length - step; i++)
      slopes[i] = weights.data[i] * (data[i + step] - data[i - step]);
    return slopes;
  });
  const [xx, yy, xy] = [
    [dx, dx],
    [dy, dy],
    [dx, dy],
  ].map(
    ([a, b]) =>
      blur(
        fieldOf(shading, (i) => a[i] * b[i]),
        sigma,
      ).data,
  );
  const each = new Float32Array(data.length);
  let [allDirected, allEnergy] = [0, 1e-6];
  for (let i = 0; i < each.length; i++) {
    // The difference and the sum of the structure tensor's eigenvalues.
    const directed = Math.sqrt((xx[i] - yy[i]) ** 2 + 4 * xy[i] ** 2);
    const energy = xx[i] + yy[i];
    each[i] = directed / (energy + 1e-8);
    allDirected += directed;
    allEnergy += energy;
  }
  return { each, overall: allDirected / allEnergy };
}

/** The cloth's log lightness, and the part of it that is neither print nor edge. */
function findPlain([red, green, blue]: Field[], worn: Field, cells: number) {
  const total = fieldOf(red, (i) => red.data[i] + green.data[i] + blue.data[i] + 3 * BLACK_LEVEL);
  const light = fieldOf(red, (i) => Math.log(total.data[i]));
  const hues = [red, blue].map(({ data }) =>
    fieldOf(red, (i) => (data[i] + BLACK_LEVEL) / total.data[i]),
  );
  const margin = Math.max(1, PRINT.margin * cells);
  const inner = boxBlur(worn, margin).data;
  const cloth = fieldOf(red, (i) => Number(inner[i] > 250));

  const [usual, usualRed, usualBlue] = [light, ...hues].map((f) => median(valuesWhere(f, cloth)));
  const level = Math.exp(usual) / 3 - BLACK_LEVEL;
  const darker = mix(PRINT.darker, PRINT.darkerOnWhite, smoothstep(128, 230, level));
  const isPrint = fieldOf(red, (i) => {
    const hue = Math.sqrt((hues[0].data[i] - usualRed) ** 2 + (hues[1].data[i] - usualBlue) ** 2);
    const lighter = light.data[i] - usual;
    return cloth.data[i] * Number(hue > PRINT.hue || lighter > PRINT.lighter || lighter < -darker);
  });
  const nearPrint = boxBlur(isPrint, margin).data;
  const plain = fieldOf(red, (i) => cloth.data[i] * Number(nearPrint[i] < 0.01));
  return {
    level,
    light,
    plain,
    share: valuesWhere(plain, plain).length / (valuesWhere(cloth, cloth).length || 1),
  };
}

function bandBetween(fine: Field, wide: Field, plain: Field, limits: typeof FOLDS, cells: number) {
  const detail = fieldOf(fine, (i) => fine.data[i] - wide.data[i]);
  const strength = quantile(valuesWhere(detail, plain).map(Math.abs), 0.9);
  const gain = Math.min(limits.gain, limits.strength / (strength + 1e-4));
  const presence = blur(plain, limits.fade * cells).data;
  return fieldOf(
    fine,
    (i) =>
      clamp(gain * detail.data[i], limits.darkest, limits.lightest) *
      smoothstep(0.15, 0.85, presence[i]),
  ).data;
}

/** Reads the folds and broad light of the worn cloth in one region, leaving out its prints. */
export function readWornShading({ photo, regions, span }: Body, region: number): WornShading {
  const step = Math.max(1, Math.round(span / CELLS_PER_SPAN));
  const cells = span / step;
  const mask = maskOfLabels(regions, region);
  const grid = { width: Math.ceil(photo.width / step), height: Math.ceil(photo.height / step) };
  const none = { shade: { ...newField(grid), step }, trust: 0 };
  const bounds = boundsOf(mask, FORM.fade * span);
  if (!bounds) return none;

  // The box starts on a whole cell, so that its cells are those of the whole photo.
  const [left, top] = [bounds.left - (bounds.left % step), bounds.top - (bounds.top % step)];
  const box = {
    left,
    top,
    width: bounds.width + bounds.left - left,
    height: bounds.height + bounds.top - top,
  };
  const part = crop(photo, box);
  const channels = [0, 1, 2].map((channel) => coarsen(part, step, channel));
  const { level, light, plain, share } = findPlain(channels, coarsen(crop(mask, box), step), cells);
  const trust =
    smoothstep(PLAIN_SHARE.none, PLAIN_SHARE.full, share) *
    mix(DARK.trust, 1, smoothstep(DARK.black, DARK.clear, level));
  if (!trust) return none;

  const [weave, fold, form] = [BAND.weave, BAND.fold, BAND.form].map((sigma) =>
    weightedBlur(light, plain, Math.max(0.9, sigma * cells)),
  );
  const folds = bandBetween(weave, fold, plain, FOLDS, cells);
  const forms = bandBetween(fold, form, plain, FORM, cells);
  const lines = lineness(weave, plain, LINE.reach * cells);
  const clarity = smoothstep(LINE.allMottled, LINE.clear, lines.overall);
  const shade = fieldOf(plain, (i) => {
    const isFold = clarity * smoothstep(LINE.mottled, LINE.certain, lines.each[i]);
    return trust * (isFold * folds[i] + mix(0.7, 1, clarity) * forms[i]);
  });
  return {
    shade: {
      ...paste(newField(grid), shade, { ...shade, left: left / step, top: top / step }),
      step,
    },
    trust: trust * clarity,
  };
}
