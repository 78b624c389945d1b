import type { GarmentCut, GarmentPoint } from '@ar-clothing/contract';
import { add, point, type Point, SIDES, subtract } from '../geometry/point.ts';
import { clamp } from '../geometry/scalar.ts';
import { fromPicture } from '../picture/open.ts';
import { newPicture } from '../raster/create.ts';
import { pointsOf, suggestCut } from './cut.ts';
import type { Flat } from './flat.ts';
import { withFittingLength } from './judge.ts';
import type { Study } from './see/study.ts';
import { SUFFIX } from './shape/outline.ts';
import type { GarmentTracing } from './tracing.ts';
import type { Pattern } from './types.ts';

/** Where the points lie once the shape has been fitted to them. */
function fittedPoints({ shape }: Pattern): Partial<Record<GarmentPoint, Point>> {
  const entries = SIDES.flatMap((side) => {
    const isUpper = shape.hangsFrom === 'shoulders';
    const seam = (isUpper ? shape.torso : shape).seam[side];
    const tube = (isUpper ? shape.sleeves : shape.legs)?.[side];
    const named = {
      ...(isUpper
        ? { neck: shape.torso.neck[side], shoulder: shape.torso.shoulder[side], armpit: seam[0] }
        : { waist: seam[0] }),
      hem: seam.at(-1),
      cuffOuter: tube?.outer.at(-1),
      cuffInner: tube?.inner.at(-1),
    };
    return Object.entries(named).map(([name, at]) => [name + SUFFIX[side], at]);
  });
  const middle =
    shape.hangsFrom === 'shoulders'
      ? { neckFront: shape.torso.neckFront }
      : { crotch: shape.legs?.left.inner[0] };
  return { ...Object.fromEntries(entries), ...middle };
}

/** Lays a reading back over the uploaded image. Without a pattern, it shows what the head saw. */
export async function trace(
  { upright, imageSize, look }: Study,
  flat: Flat,
  cut: GarmentCut,
  pattern?: Pattern,
): Promise<GarmentTracing> {
  const { width, height } = imageSize;
  const kept = pattern?.panels ?? flat.mask;
  const inFlat = (x: number, y: number) =>
    subtract(upright.fromImage(point((x + 0.5) / width, (y + 0.5) / height)), flat.origin);
  const step = subtract(inFlat(1, 0), inFlat(0, 0));
  const mask = newPicture(imageSize);
  mask.data.fill(255);
  for (let row = 0; row < height; row++) {
    const start = inFlat(0, row);
    for (let column = 0; column < width; column++) {
      const x = Math.round(start.x + column * step.x);
      const isKept =
        x >= 0 &&
        x < kept.width &&
        kept.data[Math.round(start.y + column * step.y) * kept.width + x];
      if (!isKept) mask.data[4 * (row * width + column) + 3] = 0;
    }
  }
  const seen = suggestCut(look.choices);
  const fitted = pattern ? fittedPoints(pattern) : {};
  const points = pointsOf(cut).map((name) => {
    const given = flat.points[name];
    const { x, y } = upright.toImage(
      add(given.isMoved ? given : (fitted[name] ?? given), flat.origin),
    );
    return [name, point(clamp(x, 0, 1), clamp(y, 0, 1))];
  });
  return {
    cut,
    suggested: pattern && seen.kind === cut.kind ? withFittingLength(seen, pattern, look) : seen,
    width,
    height,
    mask: await fromPicture(mask).png({ compressionLevel: 3 }).toBuffer(),
    points: Object.fromEntries(points),
  };
}
