import { smoothstep } from '../../geometry/scalar.ts';
import { piecesOf } from '../../raster/components.ts';
import { invert, maskOfLabels, newMask } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { Part } from '../parser/parts.ts';
import { bestBy, bordersOf, eachInPiece, piecesOfLabels } from './pieces.ts';

/** In square spans: a piece stands if it is this large, or smaller and surer in proportion. */
const LEAST_PIECE = { sure: 0.002, doubtful: 0.25 };
/** A piece's mean chance, from which it is doubtful to which it is sure. */
const CHANCE = { doubtful: 0.55, sure: 0.85 };
/** In spans: what lies further than this from the person is not theirs. */
const APART = 0.06;

export function likeliestParts(chances: Field[]): Mask {
  const parts = newMask(chances[0]);
  const best = chances[0].data.slice();
  chances.forEach(({ data }, part) => {
    for (let i = 0; i < data.length; i++) {
      if (data[i] <= best[i]) continue;
      best[i] = data[i];
      parts.data[i] = part;
    }
  });
  return parts;
}

/** Gives small and doubtful pieces to the likeliest part beside them. Changes `chances` to match. */
export function dropSpecks(chances: Field[], span: number): Mask {
  const parts = likeliestParts(chances);
  const { width } = parts;
  const give = (i: number, part: number) => {
    const from = parts.data[i];
    if (from === part) return;
    chances[part].data[i] += chances[from].data[i];
    chances[from].data[i] = 0;
    parts.data[i] = part;
  };

  for (const piece of piecesOfLabels(parts, Object.values(Part))) {
    if (piece.area > LEAST_PIECE.doubtful * span ** 2) break;
    const chanceOf = (part: number) => {
      let sum = 0;
      eachInPiece(piece, width, (i) => (sum += chances[part].data[i]));
      return sum / piece.area;
    };
    const sureness = smoothstep(CHANCE.doubtful, CHANCE.sure, chanceOf(piece.label));
    const least = LEAST_PIECE.doubtful * (LEAST_PIECE.sure / LEAST_PIECE.doubtful) ** sureness;
    if (piece.area > least * span ** 2) continue;
    const borders = bordersOf(piece, parts);
    const heir = bestBy(
      [...borders.keys()],
      (part) => (chanceOf(part) + 0.01) * borders.get(part)! ** 0.5,
    );
    if (heir !== undefined) eachInPiece(piece, width, (i) => give(i, heir));
  }

  const islands = piecesOf(dilate(invert(maskOfLabels(parts, Part.Background)), APART * span));
  const largest = Math.max(...islands.map(({ area }) => area));
  for (const island of islands.filter(({ area }) => area < largest / 4)) {
    eachInPiece(island, width, (i) => give(i, Part.Background));
  }
  return parts;
}
