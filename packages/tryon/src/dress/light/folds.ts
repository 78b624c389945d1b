import type { Body } from '../../body/types.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { median, quantile } from '../../geometry/series.ts';
import { blur, boxBlur } from '../../raster/blur.ts';
import { coarsen, type Coarse } from '../../raster/coarse.ts';
import { fieldOf, maskOfLabels } from '../../raster/create.ts';
import type { Field } from '../../raster/types.ts';

/** Folds are read at about this many cells to a span. */
const CELLS_PER_SPAN = 110;
/** Blur radii in spans: finer than `weave` is the old cloth's own texture, wider than `fold` is form. */
const BAND = { weave: 0.014, fold: 0.07, form: 0.45 };
/** Added before taking logarithms, so that noise in black cloth is not read as folds. */
const BLACK_LEVEL = 22;
/** Cloth this far from the commonest colour is print, not shadow. */
const PRINT = { hue: 0.085, darker: 0.5, lighter: 0.42, margin: 0.025 };
/** Each band is scaled towards this strength (a log ratio), by no more than its gain. */
const FOLDS = { strength: 0.06, gain: 1.2, darkest: -0.16, lightest: 0.08 };
const FORM = { strength: 0.085, gain: 1.2, darkest: -0.2, lightest: 0.1 };
/** Folds run in lines, within `reach` spans; heather, lace and buttons do not. */
const LINE = { reach: 0.045, mottled: 0.35, certain: 0.75, allMottled: 0.45, clear: 0.68 };
/** Between these shares of plain cloth, a patterned garment's folds go from unusable to trusted. */
const PLAIN_SHARE = { none: 0.55, full: 0.8 };

export interface WornShading {
  /** The log of how much lighter than usual the worn cloth is. 0 where that cannot be told. */
  shade: Coarse;
  /** From 0 to 1: how far `shade` can stand in for modelled shading. */
  trust: number;
}

/** A blur in which only the weighted cells count. */
function weightedBlur(values: Field, weights: Field, sigma: number): Field {
  const total = blur(weights, sigma);
  const sums = blur(
    fieldOf(values, (i) => values.data[i] * weights.data[i]),
    sigma,
  );
  return fieldOf(values, (i) => sums.data[i] / Math.max(total.data[i], 1e-4));
}

/** From 0 where shading has no direction to 1 where it runs in lines, for each cell and overall. */
function lineness({ width, height, data }: Field, weights: Field, sigma: number) {
  const slope = (i: number, step: number) =>
    weights.data[i] * (data[i + step] - data[i - step]) || 0;
  const [xx, yy, xy] = [
    [1, 1],
    [width, width],
    [1, width],
  ].map(
    ([a, b]) =>
      blur(
        fieldOf({ width, height }, (i) => slope(i, a) * slope(i, b)),
        sigma,
      ).data,
  );
  // These are the difference and the sum of the structure tensor's eigenvalues.
  const directed = xx.map((_, i) => Math.sqrt((xx[i] - yy[i]) ** 2 + 4 * xy[i] ** 2));
  const energy = xx.map((_, i) => xx[i] + yy[i] + 1e-8);
  const total = (values: Float32Array) => values.reduce((sum, value) => sum + value);
  return {
    data: directed.map((value, i) => value / energy[i]),
    overall: total(directed) / total(energy),
  };
}

const valuesWhere = (values: Field, weights: Field) =>
  values.data.filter((_, i) => i % 3 === 0 && weights.data[i] > 0.5);

/** Reads the folds and broad light of the worn cloth in one region, leaving out its prints. */
export function readWornShading({ photo, regions, span }: Body, region: number): WornShading {
  const step = Math.max(1, Math.round(span / CELLS_PER_SPAN));
  const cells = span / step;
  const [red, green, blue] = [0, 1, 2].map((k) =>
    coarsen(
      fieldOf(photo, (i) => photo.data[4 * i + k] + BLACK_LEVEL),
      step,
    ),
  );
  const total = fieldOf(red, (i) => red.data[i] + green.data[i] + blue.data[i]);
  const light = fieldOf(red, (i) => Math.log(total.data[i]));
  const hues = [red, blue].map(({ data }) => fieldOf(red, (i) => data[i] / total.data[i]));
  const margin = Math.max(1, PRINT.margin * cells);
  const worn = boxBlur(coarsen(maskOfLabels(regions, region), step), margin);
  const cloth = fieldOf(red, (i) => Number(worn.data[i] > 250));

  const [usual, usualRed, usualBlue] = [light, ...hues].map((f) => median(valuesWhere(f, cloth)));
  const isPrint = fieldOf(red, (i) => {
    const hue = Math.hypot(hues[0].data[i] - usualRed, hues[1].data[i] - usualBlue);
    const lighter = light.data[i] - usual;
    const differs = hue > PRINT.hue || lighter > PRINT.lighter || lighter < -PRINT.darker;
    return cloth.data[i] * Number(differs);
  });
  const nearPrint = boxBlur(isPrint, margin);
  const plain = fieldOf(red, (i) => cloth.data[i] * Number(nearPrint.data[i] < 0.01));
  const plainShare = valuesWhere(plain, plain).length / (valuesWhere(cloth, cloth).length || 1);
  const trust = smoothstep(PLAIN_SHARE.none, PLAIN_SHARE.full, plainShare);
  if (trust === 0) return { shade: { ...fieldOf(red, () => 0), step }, trust };

  const [weave, fold, form] = [BAND.weave, BAND.fold, BAND.form].map((sigma) =>
    weightedBlur(light, plain, Math.max(0.9, sigma * cells)),
  );
  const lines = lineness(weave, plain, LINE.reach * cells);
  const band = (fine: Field, wide: Field, limits: typeof FOLDS, fade: number) => {
    const detail = fieldOf(red, (i) => fine.data[i] - wide.data[i]);
    const strength = quantile(valuesWhere(detail, plain).map(Math.abs), 0.9);
    const gain = trust * Math.min(limits.gain, limits.strength / (strength + 1e-4));
    const presence = blur(plain, fade * cells);
    return (i: number) =>
      clamp(gain * detail.data[i], limits.darkest, limits.lightest) *
      smoothstep(0.15, 0.85, presence.data[i]);
  };
  const [folds, forms] = [band(weave, fold, FOLDS, 0.02), band(fold, form, FORM, BAND.fold)];
  const clarity = smoothstep(LINE.allMottled, LINE.clear, lines.overall);
  const shade = fieldOf(red, (i) => {
    const isFold = clarity * smoothstep(LINE.mottled, LINE.certain, lines.data[i]);
    return isFold * folds(i) + mix(0.5, 1, clarity) * forms(i);
  });
  return { shade: { ...shade, step }, trust: trust * clarity };
}
