import { type Component, piecesOf } from '../../raster/components.ts';
import { maskOfLabels } from '../../raster/create.ts';
import type { Mask } from '../../raster/types.ts';

export interface Piece extends Component {
  label: number;
}

/** The connected pieces of each of these labels, smallest first. */
export const piecesOfLabels = (labels: Mask, wanted: readonly number[]): Piece[] =>
  wanted
    .flatMap((label) => piecesOf(maskOfLabels(labels, label)).map((piece) => ({ ...piece, label })))
    .sort((a, b) => a.area - b.area);

/** Up to `most` of the piece's pixels, evenly spread. */
export function spreadOver({ runs, area }: Component, width: number, most: number): number[] {
  const stride = Math.ceil(area / most);
  const samples: number[] = [];
  let skipped = 0;
  for (const { y, from, to } of runs) {
    let x = from + skipped;
    for (; x < to; x += stride) samples.push(y * width + x);
    skipped = x - to;
  }
  return samples;
}

/** Visits each step that leads from a pixel of the piece to one with another label. */
export function eachAcrossBorder(
  piece: Piece,
  { width, data }: Mask,
  visit: (inside: number, step: number, other: number) => void,
): void {
  const cross = (i: number, step: number) => {
    const other = data[i + step] ?? piece.label;
    if (other !== piece.label) visit(i, step, other);
  };
  for (const { y, from, to } of piece.runs) {
    if (from > 0) cross(y * width + from, -1);
    if (to < width) cross(y * width + to - 1, 1);
    for (let i = y * width + from; i < y * width + to; i++) {
      if (data[i - width] !== piece.label) cross(i, -width);
      if (data[i + width] !== piece.label) cross(i, width);
    }
  }
}

/** The choice that scores highest, if there is any. */
export const bestBy = <T>(choices: readonly T[], score: (choice: T) => number): T | undefined =>
  choices.map((choice) => ({ choice, mark: score(choice) })).sort((a, b) => b.mark - a.mark)[0]
    ?.choice;
