import { boundsOf, crop, paste } from '../../raster/box.ts';
import { type Component, piecesOf } from '../../raster/components.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { paintRuns } from '../../raster/runs.ts';
import type { Mask } from '../../raster/types.ts';
import { Region } from '../types.ts';

/** In square spans. */
const LARGEST_SPECK = 0.0012;
const BARE = [Region.TorsoSkin, Region.LeftArm, Region.RightArm, Region.Face];

/** The commonest label round a piece, other than `own`. */
function labelRound({ runs }: Component, { width, data }: Mask, own: number[]): number {
  const counts = new Int32Array(256);
  for (const { y, from, to } of runs) {
    for (let i = y * width + from; i < y * width + to; i++) {
      counts[data[i - width]]++;
      counts[data[i + width]]++;
    }
    counts[data[y * width + from - 1]]++;
    counts[data[y * width + to]]++;
  }
  for (const label of own) counts[label] = 0;
  return counts.indexOf(Math.max(...counts));
}

/** Gives the specks of skin, backdrop and top that settling leaves along the top's edge to what is round them. In place. */
export function dropSpecks(regions: Mask, span: number): void {
  const box = boundsOf(maskOfLabels(regions, Region.UpperCloth), 0.05 * span);
  if (!box) return;
  const labels = crop(regions, box);
  for (const own of [BARE, [Region.Background], [Region.UpperCloth]]) {
    for (const piece of piecesOf(maskOfLabels(labels, ...own))) {
      if (piece.touchesFrame || piece.area > LARGEST_SPECK * span * span) continue;
      const round = labelRound(piece, labels, own);
      if (round === Region.UpperCloth || own[0] === Region.UpperCloth)
        paintRuns(labels, piece.runs, round);
    }
  }
  paste(regions, labels, box);
}
