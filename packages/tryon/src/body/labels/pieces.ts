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

export function eachInPiece(
  { runs }: Component,
  width: number,
  visit: (index: number) => void,
): void {
  for (const { y, from, to } of runs) for (let x = from; x < to; x++) visit(y * width + x);
}

/** How long a border the piece has with each other label. */
export function bordersOf(piece: Piece, { width, data }: Mask): Map<number, number> {
  const borders = new Map<number, number>();
  const meet = (label = piece.label) => {
    if (label !== piece.label) borders.set(label, (borders.get(label) ?? 0) + 1);
  };
  eachInPiece(piece, width, (i) => {
    meet(data[i - width]);
    meet(data[i + width]);
    if (i % width > 0) meet(data[i - 1]);
    if (i % width < width - 1) meet(data[i + 1]);
  });
  return borders;
}

/** The choice that scores highest, if there is any. */
export const bestBy = <T>(choices: readonly T[], score: (choice: T) => number): T | undefined =>
  choices.map((choice) => ({ choice, mark: score(choice) })).sort((a, b) => b.mark - a.mark)[0]
    ?.choice;
