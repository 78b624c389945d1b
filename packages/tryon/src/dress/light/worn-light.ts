import { type GarmentKind, hangsFromShoulders } from '@ar-clothing/contract';
import { type Body, Region } from '../../body/types.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { median } from '../../geometry/series.ts';
import { blur, boxBlur } from '../../raster/blur.ts';
import { asCoarse, type Coarse, coarsen } from '../../raster/coarse.ts';
import { fieldOf } from '../../raster/create.ts';
import type { Field } from '../../raster/types.ts';
import { pixelsOf } from '../figure/parts.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Ambience } from './ambience.ts';
import { BLACK_LEVEL } from './surfaces.ts';

/** The worn cloth is read at about this many cells to a span, from this many pixels of each, each way. */
const CELLS_PER_SPAN = 30;
const SAMPLES = 3;
/**
 * Blur radii in spans. Anything finer than `form` is the old garment's own folds, seams and
 * pockets, which would show as stains; anything wider than `whole` is modelled already.
 */
const BAND = { form: 0.085, whole: 0.5 };
/** Cloth this far from the commonest colour is print, not shadow, in soft light. */
const PRINT = { hue: 0.07, darker: 0.6, darkerOnWhite: 0.26, lighter: 0.42 };
/** The most that is borrowed, as a log ratio, and in spans, how gently it fades at prints and edges. */
const MOST = 0.17;
const FADE = 0.09;
/** Between these shares of plain cloth, a patterned garment goes from unusable to trusted. */
const PLAIN_SHARE = { none: 0.55, full: 0.8 };
/** On black cloth, what shows is mostly gloss. Levels are out of 255. */
const DARK = { black: 20, clear: 60, trust: 0.55 };

const valuesWhere = ({ data }: Field, { data: weights }: Field) =>
  data.filter((_, i) => weights[i] > 0.5);

/** A blur in which only the weighted cells count. */
function weightedBlur(values: Field, weights: Field, sigma: number): Float32Array {
  const total = blur(weights, sigma).data;
  const weighted = fieldOf(values, (i) => values.data[i] * weights.data[i]);
  return blur(weighted, sigma).data.map((sum, i) => sum / Math.max(total[i], 1e-4));
}

/** The cloth's log lightness, the part of it that is neither print nor edge, and how far to trust that. */
function findPlain([red, green, blue]: Field[], worn: Field, contrast: number) {
  const total = fieldOf(red, (i) => red.data[i] + green.data[i] + blue.data[i] + 3 * BLACK_LEVEL);
  const light = fieldOf(red, (i) => Math.log(total.data[i]));
  const hues = [red, blue].map(({ data }) =>
    fieldOf(red, (i) => (data[i] + BLACK_LEVEL) / total.data[i]),
  );
  const inner = boxBlur(worn, 1).data;
  const cloth = fieldOf(red, (i) => Number(inner[i] > 245));

  const [usual, usualRed, usualBlue] = [light, ...hues].map((f) => median(valuesWhere(f, cloth)));
  const level = Math.exp(usual) / 3 - BLACK_LEVEL;
  const darker = mix(PRINT.darker, PRINT.darkerOnWhite, smoothstep(128, 230, level));
  const isPrint = fieldOf(red, (i) => {
    const hue = Math.hypot(hues[0].data[i] - usualRed, hues[1].data[i] - usualBlue);
    const lighter = (light.data[i] - usual) / contrast;
    return cloth.data[i] * Number(hue > PRINT.hue || lighter > PRINT.lighter || lighter < -darker);
  });
  const nearPrint = boxBlur(isPrint, 1).data;
  const plain = fieldOf(red, (i) => cloth.data[i] * Number(nearPrint[i] < 0.01));
  const share = valuesWhere(plain, plain).length / valuesWhere(cloth, cloth).length;
  const trust =
    smoothstep(PLAIN_SHARE.none, PLAIN_SHARE.full, share) *
    mix(DARK.trust, 1, smoothstep(DARK.black, DARK.clear, level));
  return { light, plain, trust: trust || 0 };
}

/**
 * The broad light and shade on the worn cloth in one region, as the log of how much lighter than
 * usual it is. It shows this chest, belly or knee in this light. It is 0 where that cannot be told.
 */
export function readWornLight(body: Body, region: number, contrast = 1): Coarse {
  const { photo, span } = body;
  const step = Math.max(1, Math.round(span / CELLS_PER_SPAN));
  const cells = span / step;
  const channels = [0, 1, 2].map((channel) => coarsen(photo, step, channel, SAMPLES));
  const { light, plain, trust } = findPlain(
    channels,
    coarsen(pixelsOf(body, region).toMask(), step, 0, SAMPLES),
    contrast,
  );
  const [form, whole] = [BAND.form, BAND.whole].map((sigma) =>
    weightedBlur(light, plain, sigma * cells),
  );
  const most = MOST * contrast;
  const presence = blur(plain, FADE * cells).data;
  const shade = fieldOf(
    plain,
    (i) =>
      trust * most * Math.tanh((form[i] - whole[i]) / most) * smoothstep(0.1, 0.9, presence[i]),
  );
  return asCoarse(shade, step);
}

const onTop = oncePerBody((body: Body, contrast: number) =>
  readWornLight(body, Region.UpperCloth, contrast),
);
const onTrousers = oncePerBody((body: Body, contrast: number) =>
  readWornLight(body, Region.LowerCloth, contrast),
);

/** The light that a kind of garment borrows. A skirt must not show the shape of trousers, nor trousers the hem of shorts. */
export function wornLightFor(
  body: Body,
  kind: GarmentKind,
  { contrast }: Ambience,
): Coarse | undefined {
  if (hangsFromShoulders(kind)) return onTop(body, contrast);
  const isLong = Math.min(body.wornHem.left, body.wornHem.right) > 1.6;
  return kind === 'trousers' && isLong ? onTrousers(body, contrast) : undefined;
}
