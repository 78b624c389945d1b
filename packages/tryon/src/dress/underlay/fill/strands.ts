import { type Body, Region } from '../../../body/types.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { boxBlur } from '../../../raster/blur.ts';
import { boundsOf } from '../../../raster/box.ts';
import { newMask, newPicture } from '../../../raster/create.ts';
import { fillUnknown } from '../../../raster/fill.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { sample } from '../../../raster/resample.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { blendColour, sampleColour } from '../pixels.ts';
import type { Plan } from '../plan.ts';
import { neckOf } from '../worn/worn-neck.ts';

/** Hair at least this dense, out of 255, shows its own colour. */
const DENSE = 250;
/** In spans: hair this near the top, or among gaps that show it, is mixed with its colour. */
const MIXED = 0.03;
/** How much of even dense hair there is redrawn. */
const LEAST_REDRAWN = 0.4;
/** Redrawn hair keeps its streaks, up to this many times lighter or darker than its even colour. */
const STREAKS = 1.25;
/** A stray strand covers at most this share of its pixel. */
const STRAY = 0.35;
/** Between these densities, strands become a lock that shows in full. */
const LOCK = { from: 0.4, to: 0.9 };

/** In pixels: the hair's own colour, and the top's nearness, are worked out on cells of this size. */
const CELL = 3;

/** A pixel of hair that is thin over the worn top: how far it is `mixed` with it, and its own colour. */
interface Strand {
  index: number;
  mixed: number;
  colour: Rgb;
}

function findStrands({ photo, regions, hair, span }: Body): Strand[] {
  const box = boundsOf(hair, 2);
  if (!box) return [];
  const size = { width: Math.ceil(box.width / CELL) + 1, height: Math.ceil(box.height / CELL) + 1 };
  const [colours, cloth, known] = [newPicture(size), newMask(size), newMask(size)];
  for (let row = 0, cell = 0; row < size.height; row++) {
    const start = Math.min(box.top + CELL * row, photo.height - 1) * photo.width;
    for (let column = 0; column < size.width; column++, cell++) {
      const i = start + Math.min(box.left + CELL * column, photo.width - 1);
      if (regions.data[i] === Region.UpperCloth) cloth.data[cell] = 255;
      if (hair.data[i] >= DENSE) known.data[cell] = 255;
      for (let k = 0; k < 3; k++) colours.data[4 * cell + k] = photo.data[4 * i + k];
    }
  }
  const overCloth = boxBlur(cloth, Math.max(1, (MIXED * span) / CELL));
  for (let cell = 0; cell < known.data.length; cell++)
    if (overCloth.data[cell] >= 4) known.data[cell] = 0;
  const own = fillUnknown(colours, known);
  const strands: Strand[] = [];
  for (let y = 0; y < box.height; y++) {
    for (let x = 0, index = (box.top + y) * photo.width + box.left; x < box.width; x++, index++) {
      const density = hair.data[index];
      if (density === 0) continue;
      const nearness = sample(overCloth, x / CELL, y / CELL);
      if (nearness <= (density < DENSE ? 1 : 60)) continue;
      const mixed = mix(LEAST_REDRAWN, 1, smoothstep(60, 130, nearness));
      const even = sampleColour(own, x / CELL, y / CELL);
      const light =
        clamp(photo.data[4 * index + 1] / (even[1] + 1), 1 / STREAKS, STREAKS) **
        ((density / 255) ** 4);
      strands.push({
        index,
        mixed,
        colour: even.map((level) => Math.min(255, level * light)) as Rgb,
      });
    }
  }
  return strands;
}

const strandsOf = oncePerBody(findStrands);

/** Redraws the thin hair that lay on the worn top, so that it carries none of its colour. In place. */
export function restoreStrands(
  { picture, gone, backdrop }: Canvas,
  { body, cover }: UnderlayRequest,
  { keepsNeck }: Plan,
): void {
  // A raised hood passes for hair, and is no such thing.
  if (neckOf(body) === 'hooded') return;
  for (const { index, mixed, colour } of strandsOf(body)) {
    const density = body.hair.data[index] / 255;
    // Over new cloth the compositor thins the hair; elsewhere it is thinned here.
    const covered = cover.data[index] / 255;
    const isLock = !keepsNeck && body.regions.data[index] === Region.Hair;
    const overTop = Math.max(density ** 3, smoothstep(LEAST_REDRAWN, 0.7, mixed));
    const share = gone.data[index]
      ? mix(
          mix(
            backdrop.data[index] ? 0 : STRAY * density,
            density,
            smoothstep(LOCK.from, LOCK.to, density),
          ),
          1,
          covered,
        )
      : Math.max(mixed, smoothstep(1, 0.7, density)) * mix(isLock ? overTop : 0, 1, covered);
    blendColour(picture, index, colour, share);
  }
}
