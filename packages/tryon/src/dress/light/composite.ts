import { type Body, Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { lumaAt } from '../../raster/colour.ts';
import { newMask } from '../../raster/create.ts';
import { paintRuns } from '../../raster/runs.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { clothInRow, type Ply } from '../cloth/draw-piece.ts';
import { pixelsOf } from '../figure/parts.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Underlay } from '../types.ts';
import type { Ambience } from './ambience.ts';
import {
  FAINTEST,
  readShadow,
  shade,
  type Shadow,
  type ShadowKind,
  shadowOf,
  shadowOfMask,
  SHADOWS,
} from './shadow.ts';

/** In spans: a sleeve casts no shadow near the seam that joins it to the body. */
const SEAM_REACH = { none: 0.02, full: 0.14 };

/** What a shadow would fall on. The background is too far away to take any. */
const Ground = { None: 0, Person: 1, Cloth: 2 };
/** Dark cloth bounces little light, so one piece shades another this much more. It sets a sleeve apart from the trunk. */
const ON_DARK_CLOTH = 0.9;

interface Stage {
  body: Body;
  ambience: Ambience;
  pixels: Uint8ClampedArray;
  /** The `Ground` of each pixel. */
  ground: Uint8Array;
}

/** What lies in front of a ply, and the shadows that it casts. */
interface Front {
  cover: Mask;
  shadows: Shadow[];
}

/** Darkens whatever lies just outside a ply's edge. */
function castShadow(
  { body, ambience, pixels, ground }: Stage,
  ply: Ply,
  front: Front,
  kind: ShadowKind,
): void {
  const { width, height, left, top, alpha, piece } = ply;
  const shadow = shadowOf({ width, height, data: alpha }, ply, kind, body.span, ambience);
  const [root] = piece.mesh;
  const seam = [root[1].to, root[root.length - 3].to];
  const { data: hidden, width: stride } = front.cover;
  const row = new Float32Array(width);
  for (let y = 0, i = 0; y < height; y++) {
    readShadow(shadow, ply, { y, from: 0, to: width }, row);
    for (let x = 0, at = (top + y) * stride + left; x < width; x++, i++, at++) {
      if (row[x] < FAINTEST || alpha[i] > 0.99 || !ground[at]) continue;
      let dark = row[x] * (1 - hidden[at] / 255);
      if (piece.isSleeve && dark > 0) {
        const { distance } = nearestOn(seam, point(left + x, top + y));
        dark *= smoothstep(SEAM_REACH.none, SEAM_REACH.full, distance / body.span);
      }
      if (ground[at] === Ground.Cloth) dark *= 1 + ON_DARK_CLOTH * (1 - lumaAt(pixels, at) / 255);
      shade(pixels, 4 * at, dark);
    }
  }
}

/** Lays the cloth beneath whatever is in front of it, and in that thing's shadow. */
function lay({ pixels, ground }: Stage, ply: Ply, { cover, shadows }: Front): void {
  const { width, height, left, top, alpha, colour } = ply;
  const { data: hidden, width: stride } = cover;
  const [near, far] = shadows.map(() => new Float32Array(width));
  for (let y = 0; y < height; y++) {
    const run = clothInRow(ply, y);
    readShadow(shadows[0], ply, run, near);
    readShadow(shadows[1], ply, run, far);
    for (let x = run.from; x < run.to; x++) {
      const i = y * width + x;
      const at = (top + y) * stride + left + x;
      if (alpha[i] === 0 || hidden[at] === 255) continue;
      const dark = near[x] + far[x] - near[x] * far[x];
      if (dark > FAINTEST) shade(colour, 3 * i, dark);
      const shown = (alpha[i] * (255 - hidden[at]) + 0.5) | 0;
      if (shown === 255) {
        pixels[4 * at] = colour[3 * i];
        pixels[4 * at + 1] = colour[3 * i + 1];
        pixels[4 * at + 2] = colour[3 * i + 2];
      } else {
        for (let k = 0; k < 3; k++)
          pixels[4 * at + k] = mix(pixels[4 * at + k], colour[3 * i + k], shown / 255);
      }
      if (shown > 127) ground[at] = Ground.Cloth;
    }
  }
}

const chinShadowOf = oncePerBody((body: Body, ambience: Ambience) =>
  shadowOfMask(
    pixelsOf(body, Region.Face, Region.Hair).toMask(),
    SHADOWS.head,
    body.span,
    ambience,
  ),
);

/** Lays the cloth on the underlay, in place, from back to front, with contact shadows at each overlap. */
export function composite(
  body: Body,
  underlay: Underlay,
  plies: Ply[],
  ambience: Ambience,
): Picture {
  const pixels = new Uint8ClampedArray(underlay.picture.data.buffer);
  const person = pixelsOf(body, Region.Background).or(underlay.backdrop).inverse();
  const ground = paintRuns(newMask(body.photo), person.runs(), Ground.Person).data;
  const [overSleeves, overTrunk] = [underlay.overAll, underlay.overTrunk].map((cover) => ({
    cover,
    shadows: [shadowOfMask(cover, SHADOWS.body, body.span, ambience), chinShadowOf(body, ambience)],
  }));
  const stage = { body, ambience, pixels, ground };
  for (const ply of plies) {
    const front = ply.piece.isSleeve ? overSleeves : overTrunk;
    if (!ply.piece.isFlush) castShadow(stage, ply, front, SHADOWS.cloth);
    if (ply.piece.hangsFree) castShadow(stage, ply, front, SHADOWS.skirt);
    lay(stage, ply, front);
  }
  return underlay.picture;
}
