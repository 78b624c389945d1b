import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import { type Side, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, smoothSeries } from '../../geometry/series.ts';
import { boxAround, crop } from '../../raster/box.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { erode } from '../../raster/morphology.ts';
import { indexAt } from '../../raster/resample.ts';
import { frameAt } from '../figure/limb.ts';
import { SIGN } from '../figure/probe.ts';
import type { Arm } from '../figure/types.ts';
import type { UnderlayRequest } from '../types.ts';
import type { Canvas } from './canvas.ts';
import { colourOf, mixRgb, setPixel } from './pixels.ts';
import { shadeSkin } from './skin-tone.ts';

/** In spans: the furthest that a peeping arm's outer edge lies from the new cloth. */
const WIDEST = 0.3;
/** The light on the filled part, beside the real skin and beside the cloth. */
const LIGHT = { outer: 1, inner: 0.8 };
/** In spans: this much of the skin beside worn cloth has that cloth's tint and shadow. */
const FRINGE = 0.012;
/** Past its last sight, the arm's edge closes in by at least this many pixels for each row. */
const LEAST_TAPER = 0.25;

/** The arm's outermost column in each row from its first sight down, hidden rows included. */
function outerEdgeOf({ regions: { width, height, data } }: Body, arm: Arm, side: Side) {
  const [rows, columns]: number[][] = [[], []];
  for (let y = 0; y < height; y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    const x = side === 'left' ? row.indexOf(ARM_REGION.left) : row.lastIndexOf(ARM_REGION.right);
    if (x < 0) continue;
    rows.push(y);
    columns.push(x);
  }
  if (rows.length < 2) return { top: 0, xs: [] };
  const [top, last] = [rows[0], rows[rows.length - 1]];
  const bottom = clamp(Math.round(arm.joints[2].y), last, height - 1);
  const { along } = frameAt(arm, 2);
  const taper = -SIGN[side] * Math.max((-SIGN[side] * along.x) / along.y, LEAST_TAPER);
  const xs = Array.from(
    { length: bottom - top },
    (_, i) => interpolate(rows, columns, top + i) + taper * Math.max(0, top + i - last),
  );
  return { top, xs: smoothSeries(xs, 4) };
}

/** Gives the arm's own skin, carried on over whatever hid it; nothing where the photo has it clean. */
function carriedSkin({ photo, regions, span, skinTone }: Body, arm: Arm, side: Side) {
  const box = boxAround(arm.joints, WIDEST * span, photo);
  const clean = erode(maskOfLabels(crop(regions, box), ARM_REGION[side]), FRINGE * span);
  if (!clean.data.includes(255)) return () => skinTone;
  const filled = fillUnknown(crop(photo, box), clean);
  return (x: number, y: number) => {
    const i = indexAt(box, { x: x - box.left, y: y - box.top });
    return clean.data[i] ? undefined : colourOf(filled, i);
  };
}

/** Along one row, from the arm's outer edge to the new cloth: the length, and how much was erased. */
function gapFrom(
  { backdrop }: Canvas,
  { body, cover }: UnderlayRequest,
  start: number,
  by: number,
) {
  let erased = 0;
  for (let length = 0, i = start; length < WIDEST * body.span; length++, i += by) {
    if (cover.data[i] === 255) return erased > 0 ? { length, erased } : undefined;
    if (backdrop.data[i]) erased++;
    else if (length > 2 && body.regions.data[i] === Region.Background) break;
  }
  return undefined;
}

function joinArm(canvas: Canvas, request: UnderlayRequest, side: Side): void {
  const { picture, backdrop } = canvas;
  const { body, figure, fit } = request;
  const arm = figure.arms[side];
  const { top, xs } = outerEdgeOf(body, arm, side);
  const inwards = -SIGN[side];
  const cuff = atIndex(arm.joints, Math.max(body.wornSleeve[side], fit.sleeveEnd[side]) - 0.1);
  let skinAt: ReturnType<typeof carriedSkin> | undefined;
  for (let y = Math.max(top, Math.ceil(cuff.y)); y < top + xs.length; y++) {
    const x = Math.round(xs[y - top]);
    const start = y * picture.width + x;
    const gap = gapFrom(canvas, request, start, inwards);
    if (!gap) continue;
    skinAt ??= carriedSkin(body, arm, side);
    for (let n = 0, i = start; n <= gap.length; n++, i += inwards) {
      const isFringe = n > 2 && body.regions.data[i] === ARM_REGION[side];
      const skin = backdrop.data[i] || isFringe ? skinAt(x + n * inwards, y) : undefined;
      if (!skin) continue;
      const depth = smoothstep(gap.length - gap.erased - 3, gap.length + 4, n);
      const lit = shadeSkin(skin, mix(LIGHT.outer, LIGHT.inner, depth));
      const share = clamp(n + 0.6 + inwards * (x - xs[y - top]), 0, 1);
      setPixel(picture, i, mixRgb(colourOf(picture, i), lit, share), 1);
      backdrop.data[i] = 0;
    }
  }
}

/** Fills in a hanging arm where the worn top hid it and the new one does not. */
export function joinPeepingArms(canvas: Canvas, request: UnderlayRequest): void {
  for (const side of SIDES) {
    if (request.figure.arms[side].peepsOut) joinArm(canvas, request, side);
  }
}
