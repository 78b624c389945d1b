import { type GarmentKind, hangsFromShoulders } from '@ar-clothing/contract';
import { middle } from '../body/skeleton.ts';
import { type Body, Region } from '../body/types.ts';
import { TryOnFailure } from '../failure.ts';
import { distance } from '../geometry/point.ts';
import { median, steps } from '../geometry/series.ts';
import { indexAt, inFrame } from '../raster/resample.ts';
import { areaOf, trianglesOf, type Vertex } from './cloth/mesh.ts';
import { regionAt } from './figure/probe.ts';
import { depthOfLevel, onTrunk, sliceAt } from './figure/trunk.ts';
import type { Figure } from './figure/types.ts';
import type { Fit } from './types.ts';

/** In spans: this much of the body must show below the joints that a garment hangs from. */
const LEAST_SHOWN = 0.08;
/** The levels that a garment must cover, and how much of them. A deep neckline leaves some bare. */
const CHEST = { from: -0.66, to: -0.48 };
const HIPS = { from: -0.06, to: 0.06 };
const COVERED = 0.8;
/** In spans: a place is covered if there is cloth on a vertex this near it. */
const NEAR_VERTEX = 0.09;
/** A jacket may leave this share of the trunk's width open, over a worn top. */
const OPEN_FRONT = 0.45;
/** A fit in which more of the cloth than this is folded over is broken. */
const MOST_FOLDED = 0.25;

/** Whether the photo shows the joints that this kind of garment hangs from. */
export function canWear({ pose, photo, span }: Body, kind: GarmentKind): boolean {
  const hanger = middle(hangsFromShoulders(kind) ? pose.shoulder : pose.hip);
  return inFrame(photo, hanger) && hanger.y + LEAST_SHOWN * span < photo.height;
}

export function checkVisible(body: Body, kind: GarmentKind): void {
  if (canWear(body, kind)) return;
  const part = hangsFromShoulders(kind) ? 'shoulders' : 'hips';
  throw new TryOnFailure('body_not_visible', `Use a photo that shows your ${part}.`, `no_${part}`);
}

/** Judged on the meshes, so that a part of the body that is out of frame is no excuse. */
function covers(body: Body, { trunk }: Figure, { garment, pieces }: Fit, band: typeof CHEST) {
  const { texture, cut } = garment;

  const depths = steps(band.from, band.to, 4).map((level) => depthOfLevel(trunk, level));
  const reach = NEAR_VERTEX * body.span;
  const { y } = onTrunk(trunk, 0, median(depths));
  const rows = pieces.flatMap(({ mesh, isSleeve }) => (isSleeve ? [] : mesh));
  const vertices = rows
    .filter((row) => Math.abs(row[row.length >> 1].to.y - y) < 0.5 * body.span)
    .flat();
  const isCovered = (share: number, depth: number) => {
    const p = onTrunk(
      trunk,
      share * sliceAt(trunk, depth).reach[share < 0 ? 'left' : 'right'],
      depth,
    );
    const isOpening = cut.sleeve !== 'none' && Math.abs(share) < OPEN_FRONT;
    if (isOpening && regionAt(body, p) === Region.UpperCloth) return true;
    let nearest: Vertex | undefined;
    let least = reach;
    for (const vertex of vertices) {
      if (Math.abs(vertex.to.y - p.y) >= least || distance(vertex.to, p) >= least) continue;
      nearest = vertex;
      least = distance(vertex.to, p);
    }
    return nearest !== undefined && texture.data[4 * indexAt(texture, nearest.from) + 3] > 127;
  };
  const samples = depths.flatMap((depth) =>
    steps(-0.75, 0.75, 12).map((share) => isCovered(share, depth)),
  );
  return samples.filter(Boolean).length >= COVERED * samples.length;
}

/** Runs before any worn cloth is erased, so that a misread garment cannot undress anyone. */
export function guardCoverage(body: Body, figure: Figure, fit: Fit): void {
  const bands = { top: [CHEST], dress: [CHEST, HIPS], trousers: [HIPS], skirt: [HIPS] };
  if (bands[fit.garment.cut.kind].every((band) => covers(body, figure, fit, band))) return;
  throw new TryOnFailure('garment_unusable', 'This garment would not cover the chest or hips.');
}

/** Refuses a fit that would draw as a spike or a smear. */
export function checkFolds({ pieces }: Fit): void {
  let [total, folded] = [0, 0];
  for (const triangle of pieces.flatMap(({ mesh }) => trianglesOf(mesh))) {
    const area = areaOf(triangle, 'to');
    total += Math.abs(area);
    if (area * areaOf(triangle, 'from') < 0) folded += Math.abs(area);
  }
  if (folded < MOST_FOLDED * total) return;
  const message = 'Face the camera, with your arms by your sides.';
  throw new TryOnFailure('body_not_visible', message, 'hard_pose');
}
