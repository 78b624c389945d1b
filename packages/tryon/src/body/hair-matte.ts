import { add, point, subtract } from '../geometry/point.ts';
import { mix, smoothstep } from '../geometry/scalar.ts';
import { quantile } from '../geometry/series.ts';
import { blur, blurPicture, feather } from '../raster/blur.ts';
import { boundsOf, boxAround, crop, paste } from '../raster/box.ts';
import { keepComponents } from '../raster/components.ts';
import { area, maskOfLabels, newField, newMask, newPicture } from '../raster/create.ts';
import { distanceTo } from '../raster/distance.ts';
import { fillUnknown } from '../raster/fill.ts';
import { toLab } from '../raster/lab.ts';
import { dilate, open } from '../raster/morphology.ts';
import { eachCovered, paintRuns, runsOf } from '../raster/runs.ts';
import { above, intersection, subset, without } from '../raster/sets.ts';
import type { Field, Mask, Picture, Size } from '../raster/types.ts';
import { frayEnds } from './fray-ends.ts';
import { hairInFront } from './hair-in-front.ts';
import { binColours, paletteOf } from './parse/palette.ts';
import { headAxes, movePose } from './skeleton.ts';
import { type Pose, Region } from './types.ts';

/** In spans: how far strands stray over the top, and how deep the top shows between locks. */
const STRAY = 0.12;
const SEE_THROUGH = 0.16;
/** In spans: hair and cloth this far from each other show their own colours. */
const CLEAR = 0.03;
/** In spans: how deep a print can reach into what was taken for hair. */
const PRINT_DEPTH = 0.12;
/** A colour that makes up more of the hair than this is never taken for the print. */
const RARE_IN_HAIR = 0.06;
/** In square spans: the smallest lock that stands alone. */
const LEAST_LOCK = 0.02;
/** In sRGB steps: hair is matted by colour only where it differs this much from the cloth. */
const CONTRAST = { from: 35, to: 70 };
/** In pixels: the side of the cells on which even colours are worked out. */
const CELL = 4;

/** Where hair meets the top. */
interface Meeting {
  photo: Picture;
  span: number;
  hair: Mask;
  cloth: Mask;
  toHair: Field;
  toCloth: Field;
  /** From 0 to 1: whether hair would lie on the top here. */
  inFront: Field;
  /** Where the rim of the hair shows the backdrop, not the top. */
  byBackdrop: Mask;
}

/** The even colour of the known pixels round each cell. */
function evenColours(photo: Picture, known: Mask, span: number): Picture {
  const size = { width: Math.ceil(photo.width / CELL), height: Math.ceil(photo.height / CELL) };
  const [cells, isKnown] = [newPicture(size), newMask(size)];
  for (let y = 0, cell = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++, cell++) {
      const i = CELL * (y * photo.width + x);
      isKnown.data[cell] = known.data[i];
      for (let k = 0; k < 3; k++) cells.data[4 * cell + k] = photo.data[4 * i + k];
    }
  }
  return blurPicture(fillUnknown(cells, isKnown), Math.max(1, (CLEAR * span) / CELL));
}

const cellAt = ({ width }: Size, x: number, y: number) =>
  4 * (((y / CELL) | 0) * width + ((x / CELL) | 0));

/** In sRGB steps: how far the top strays from its even colour. A print must not pass for strands. */
function unevennessOf(photo: Picture, clear: Mask, even: Picture): number {
  const strays: number[] = [];
  for (const { y, from, to } of runsOf(clear)) {
    for (let x = from + (y % 7); x < to; x += 7)
      strays.push(
        Math.abs(photo.data[4 * (y * photo.width + x) + 1] - even.data[cellAt(even, x, y) + 1]),
      );
  }
  return quantile(strays, 0.85) || 0;
}

/**
 * Judges how much of each pixel is hair, between the colours of the hair and the cloth near it. In
 * place. Returns how far the colours there could tell, from 0 to 1.
 */
function matteByColour(meeting: Meeting, matte: Mask, dense: Mask, clear: Mask): Field {
  const { photo, span, hair, cloth, toHair, toCloth, inFront, byBackdrop } = meeting;
  const [front, back] = [dense, clear].map((known) => evenColours(photo, known, span));
  const unevenness = unevennessOf(photo, clear, back);
  const told = newField(photo);
  for (let y = 0, i = 0; y < photo.height; y++) {
    for (let x = 0; x < photo.width; x++, i++) {
      if (!hair.data[i] && !cloth.data[i]) continue;
      const depth = (hair.data[i] ? toCloth.data[i] / SEE_THROUGH : toHair.data[i] / STRAY) / span;
      if (depth >= 1 || (hair.data[i] && byBackdrop.data[i] && toCloth.data[i] > 2)) continue;
      const cell = cellAt(back, x, y);
      let along = 0;
      let gap = 0;
      let offset = 0;
      for (let k = 0; k < 3; k++) {
        const seen = photo.data[4 * i + k] - back.data[cell + k];
        const whole = front.data[cell + k] - back.data[cell + k];
        along += seen * whole;
        gap += whole * whole;
        offset += seen * seen;
      }
      const share = along / (gap || 1);
      const isHairHue = smoothstep(0.75, 0.92, along / Math.sqrt(gap * offset + 1));
      // Away from dark hair, a dark line is more often a crease or a seam than a strand.
      const isDark = front.data[cell + 1] < back.data[cell + 1];
      const mayBeShadow = isDark && depth > 0.25;
      const byColour = hair.data[i]
        ? smoothstep(mix(0.12, 0, depth), mix(0.8, 0.3, depth), share)
        : smoothstep(0.22, 0.95, share) * isHairHue * (mayBeShadow ? 0 : 1);
      told.data[i] = smoothstep(CONTRAST.from, CONTRAST.to, Math.sqrt(gap) - 4 * unevenness);
      const trust = told.data[i] * smoothstep(1, 0.65, depth) * (isDark ? inFront.data[i] : 1);
      matte.data[i] = mix(matte.data[i], 255 * byColour, trust);
    }
  }
  return told;
}

/** Takes from the rim of the hair what has a colour of the top's print or lace. In place. */
function dropPrint(
  { photo, span, hair, toCloth }: Meeting,
  matte: Mask,
  clear: Mask,
  told: Field,
): void {
  const depth = PRINT_DEPTH * span;
  const rim = subset(hair, (i) => toCloth.data[i] < depth && told.data[i] < 0.9);
  if (area(rim) === 0) return;
  const bins = binColours(toLab(photo));
  const hairColours = paletteOf(bins, intersection(hair, above(toCloth, depth / 2)));
  const clothColours = paletteOf(bins, clear);
  const print = feather(
    subset(
      rim,
      (i) =>
        hairColours[bins[i]] < RARE_IN_HAIR &&
        clothColours[bins[i]] > 0.002 + 2 * hairColours[bins[i]],
    ),
    1,
  );
  eachCovered(dilate(rim, 2), (i) => {
    matte.data[i] *=
      1 - smoothstep(30, 160, print.data[i]) * smoothstep(1, 0.6, toCloth.data[i] / depth);
  });
}

function matteOverCloth(photo: Picture, regions: Mask, pose: Pose, span: number): Mask {
  const [hair, cloth] = [Region.Hair, Region.UpperCloth].map((k) => maskOfLabels(regions, k));
  const [toHair, toCloth] = [hair, cloth].map(distanceTo);
  const inFront = hairInFront(regions, dilate(hair, STRAY * span), pose, span);
  const byBackdrop = dilate(maskOfLabels(regions, Region.Background), 0.02 * span);
  const meeting = { photo, span, hair, cloth, toHair, toCloth, inFront, byBackdrop };
  const clear = intersection(cloth, above(toHair, CLEAR * span));
  const dense = intersection(hair, above(toCloth, CLEAR * span));
  const smooth = feather(hair, 1);
  // Hair that falls behind a shoulder is cut off by it in a clean line.
  const even = blur(hair, 0.012 * span).data;
  eachCovered(intersection(dilate(hair, 3), dilate(cloth, 3)), (i) => {
    smooth.data[i] = mix(255 * smoothstep(100, 200, even[i]), smooth.data[i], inFront.data[i]);
  });
  const told = matteByColour(meeting, smooth, dense, clear);
  dropPrint(meeting, smooth, clear, told);
  const untold = newField(photo);
  for (let i = 0; i < told.data.length; i++) untold.data[i] = inFront.data[i] * (1 - told.data[i]);
  const matte = frayEnds(photo, regions, smooth, untold, pose, span);

  const chin = headAxes(pose).at(0, 1.7).y;
  // Strands hang from the hair. What does not is a glint or a gap in the cloth.
  const joined = keepComponents(
    above(matte, 25),
    (part) => part.touchesFrame || part.area > LEAST_LOCK * span * span || part.runs[0].y < chin,
  );
  return paintRuns(matte, runsOf(dilate(joined, 1.5), false), 0);
}

/** Soft coverage of hair, with the loose strands that lie on the worn top. */
export function matteHair(photo: Picture, regions: Mask, pose: Pose, span: number): Mask {
  const matte = maskOfLabels(regions, Region.Hair);
  const box = boundsOf(matte, 4);
  if (!box) return matte;
  const hair = crop(matte, box);
  const contact = intersection(
    maskOfLabels(crop(regions, box), Region.UpperCloth),
    dilate(hair, 3),
  );
  paste(matte, feather(hair, 1), box);

  const touch = boundsOf(contact);
  if (!touch) return matte;
  const corner = point(box.left + touch.left, box.top + touch.top);
  const near = boxAround(
    [corner, add(corner, point(touch.width, touch.height))],
    1.3 * STRAY * span,
    photo,
  );
  const inBox = movePose(pose, (at) => subtract(at, point(near.left, near.top)));
  return paste(matte, matteOverCloth(crop(photo, near), crop(regions, near), inBox, span), near);
}

/** Out of 255: hair thinner than this is the top, showing between locks. */
const THIN = 90;

/** In spans: a lone bit of hair thinner than this has more of the top's colour than its own. */
const THINNEST_LOCK = 0.02;

/** Gives those pixels and such bits back to the top, from the row `from` down. In place. */
export function openGapsInHair(regions: Mask, matte: Mask, from: number, span: number): void {
  const box = boundsOf(matte, 2);
  if (!box) return;
  const labels = crop(regions, box);
  const hair = subset(maskOfLabels(labels, Region.Hair), (_, __, y) => box.top + y >= from);
  const gaps = without(hair, above(crop(matte, box), THIN));
  paintRuns(labels, runsOf(gaps), Region.UpperCloth);
  const locks = open(maskOfLabels(labels, Region.Hair), (THINNEST_LOCK * span) / 2);
  const byTop = dilate(maskOfLabels(labels, Region.UpperCloth), (THINNEST_LOCK * span) / 2);
  paintRuns(labels, runsOf(intersection(without(hair, locks), byTop)), Region.UpperCloth);
  paste(regions, labels, box);
}
