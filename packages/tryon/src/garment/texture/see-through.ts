import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { blur } from '../../raster/blur.ts';
import { boundsOf } from '../../raster/box.ts';
import { meanNear } from '../../raster/coarse.ts';
import { keepComponents, overlaps } from '../../raster/components.ts';
import { area, fieldOf, newField, newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/colour.ts';
import { close, dilate, erode, open } from '../../raster/morphology.ts';
import { eachCovered, medianOver } from '../../raster/runs.ts';
import { intersection, subset, union, without } from '../../raster/sets.ts';
import type { Field, Mask, Picture } from '../../raster/types.ts';
import type { Flat } from '../flat.ts';
import { threadOf } from '../palette.ts';

/** In 8-bit levels: ground shows plainly through threads that are this far from it in colour. */
const LEAST_CONTRAST = 270;
/** In 8-bit levels: a blend of thread and ground strays no further from the line between them. */
const OFF_LINE = 8;
/** In pixels: the outline's own blur, and the reach of a hem or a seam along it. */
const BLURRED = 3;
const HEM = 20;
/** A patch of lace has at least this many pixels. */
const SMALLEST = 500;
/** Lace is mostly pixels that are neither thread nor hole, and they differ this much from the next. */
const LACE = { between: 0.56, grain: 0.06 };
/** It is a trim: between these shares of the garment, with this share of it along the outline. */
const TRIM = { least: 0.015, most: 0.2, alongOutline: 0.75 };
/** Voile lets this much ground through, evenly, in at least this share of the garment. */
const VOILE = { least: 0.17, most: 0.45, grain: 0.03, share: 0.03 };
/** In pixels: grey that is no wider than this is a stripe or a sheen. */
const WIDEST_STRIPE = 14;
/** The chest lies this share of the width inside the outline, ends this far down, and has at most this share of the voile. */
const MIDDLE = { depth: 0.2, end: 0.6, share: 0.1 };
/** Where it is doubled along the outline, it lets through at most this share of that. */
const DOUBLED = 0.7;
/** A print's pale parts let "through" more than this, and are left alone. */
const PRINT = 0.6;
/** This much of the ground stays, so that the lace's pattern and the voile's layers still show. */
const KEPT = 0.3;

/** Each pixel as a blend of the garment's thread and the ground. */
interface Blend {
  /** The share of ground: 0 for the thread's colour, 1 for the ground's. */
  through: Field;
  /** How far its colour is from any such blend, in 8-bit levels. */
  offLine: Float32Array;
  /** How far `through` differs from that of the pixels round it. */
  grain: Float32Array;
}

/**
 * The picture with a lining of the cloth's own colour behind dark lace and voile, in place of the
 * ground that shows through them. A pale print can look the same, so what is in doubt is left alone.
 */
export function withLining({ picture, ground }: Flat, cloth: Mask): Picture {
  if (!ground) return picture;
  const inner = erode(cloth, BLURRED);
  const thread = threadOf(picture, inner, ground);
  const towards = ground.map((level, c) => level - thread[c]) as Rgb;
  if (Math.hypot(...towards) < LEAST_CONTRAST) return picture;

  const blend = blendOf(picture, inner, thread, towards);
  const [lace, voile] = [findLace(blend, inner), findVoile(blend, inner)];
  if (area(lace) + area(voile) === 0) return picture;

  const hem = intersection(without(cloth, erode(inner, BLURRED)), dilate(lace, HEM));
  const inLace = blur(dilate(union(lace, hem), 2 * BLURRED), 2).data;
  const hasVoile = Number(area(voile) > 0);
  const smooth = blur(blend.through, 1).data;
  const data = picture.data.slice();
  eachCovered(cloth, (i) => {
    const inVoile =
      hasVoile *
      smoothstep(PRINT, VOILE.most, smooth[i]) *
      smoothstep(3 * OFF_LINE, 1.5 * OFF_LINE, blend.offLine[i]);
    const taken =
      (1 - KEPT) * Math.max(inLace[i] / 255, inVoile) * Math.max(0, blend.through.data[i]);
    for (let c = 0; c < 3; c++)
      data[4 * i + c] = clamp(data[4 * i + c] - taken * towards[c], 0, 255);
  });
  return { ...picture, data };
}

function blendOf({ data }: Picture, cloth: Mask, thread: Rgb, towards: Rgb): Blend {
  const length = Math.hypot(...towards);
  const stray = newField(cloth);
  const through = fieldOf(cloth, (i) => {
    let [along, squared] = [0, 0];
    for (let c = 0; c < 3; c++) {
      const change = data[4 * i + c] - thread[c];
      along += (change * towards[c]) / length;
      squared += change * change;
    }
    stray.data[i] = Math.sqrt(Math.max(0, squared - along * along));
    return along / length;
  });
  const [smooth, offLine] = [blur(through, 1).data, blur(stray, 2).data];
  const detail = fieldOf(cloth, (i) => Math.abs(through.data[i] - smooth[i]));
  return { through, offLine, grain: meanNear(detail, cloth, 3) };
}

function findLace({ through, offLine, grain }: Blend, cloth: Mask): Mask {
  const between = meanNear(
    fieldOf(cloth, (i) => Number(Math.abs(through.data[i] - 0.5) < 0.37)),
    cloth,
    4,
  );
  const netted = subset(
    cloth,
    (i) => offLine[i] < OFF_LINE && between[i] > LACE.between && grain[i] > LACE.grain,
  );
  const mesh = keepComponents(
    open(close(netted, BLURRED), BLURRED),
    (patch) => patch.area > SMALLEST,
  );
  const outline = without(cloth, erode(cloth, 1));
  const trim = intersection(
    mesh,
    keepComponents(dilate(mesh, HEM / 2), (group) => overlaps(group, outline)),
  );
  const share = area(mesh) / area(cloth);
  const isTrim =
    share > TRIM.least && share < TRIM.most && area(trim) > TRIM.alongOutline * area(mesh);
  return isTrim ? trim : newMask(cloth);
}

/** An opaque grey panel is as pale at the outline as anywhere, and a grey print lies on the chest. */
function findVoile({ through, offLine, grain }: Blend, cloth: Mask): Mask {
  const smooth = blur(through, 1.5).data;
  const veiled = open(
    subset(
      cloth,
      (i) =>
        offLine[i] < OFF_LINE &&
        smooth[i] > VOILE.least &&
        smooth[i] < VOILE.most &&
        grain[i] < VOILE.grain,
    ),
    WIDEST_STRIPE / 2,
  );
  if (area(veiled) < VOILE.share * area(cloth)) return newMask(cloth);
  const hem = intersection(without(cloth, erode(cloth, 2)), dilate(veiled, HEM));
  const usualIn = (mask: Mask) => medianOver(mask, (i) => through.data[i]);
  const { top, width, height } = boundsOf(cloth)!;
  const middle = subset(
    erode(cloth, MIDDLE.depth * width),
    (_, __, y) => y < top + MIDDLE.end * height,
  );
  const isVoile =
    area(intersection(veiled, middle)) < MIDDLE.share * area(veiled) &&
    usualIn(hem) < DOUBLED * usualIn(veiled);
  return isVoile ? veiled : newMask(cloth);
}
