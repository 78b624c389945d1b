import type { GarmentCut } from '@ar-clothing/contract';
import type { Body } from '../../../body/types.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { steps, valueAt } from '../../../geometry/series.ts';
import { fromShoulders, sliceAt } from '../../figure/trunk.ts';
import { breadthOf } from '../../figure/turn.ts';
import type { Figure } from '../../figure/types.ts';
import type { FlatTorso } from './flat-torso.ts';
import { chooseHem } from './hem.ts';

/** How large the garment is on this body, and how far down it each row of the flat-lay lands. */
export interface Hang {
  /** Photo pixels for each texture pixel, across the middle of the chest. */
  scale: number;
  hemDepth: number;
  depthAt(y: number): number;
}

/** In spans below the shoulder joints: where the chest's width is taken. */
export const CHEST_DEPTH = 0.55;
/** The print may be this much smaller or larger than the chest's width alone would make it. */
const PRINT_SCALE = { least: 0.86, most: 1.3 };
/** Over the chest, height and width scales differ by at most this share, so prints stay round. */
const MOST_SQUASH = 0.035;
/** The chest ends this many chest widths below the neck. */
const CHEST_LENGTH = 0.9;
/** Below the chest, cloth is squeezed or stretched at most this much to reach its hem. */
const SKIRT_STRETCH = { least: 0.55, most: 1.9 };
/**
 * A neckline that would fall more than `depth` spans below the shoulder joints is raised, by
 * shortening the cloth above it to no less than `least` of its length. Straps adjust further.
 */
const NECKLINE = { depth: 0.14, least: 0.66, leastForStraps: 0.55 };
const ROWS = 96;

export function hangOn(
  body: Body,
  figure: Figure,
  flat: FlatTorso,
  cut: GarmentCut,
  isPaired: boolean,
): Hang {
  const { trunk, shoulders } = figure;
  const neckDepth =
    (fromShoulders(trunk, shoulders.left.neck).depth +
      fromShoulders(trunk, shoulders.right.neck).depth) /
    2;
  const chestY = Math.max(flat.armpitY.left, flat.armpitY.right);
  const flatChest = flat.halfWidthAt('left', chestY) + flat.halfWidthAt('right', chestY);
  const { reach } = sliceAt(trunk, CHEST_DEPTH * body.span);
  const byWidth = (reach.left + reach.right) / flatChest;
  const flatLength = flat.hemY - flat.neckY;

  const natural = neckDepth + (byWidth / breadthOf(figure.turn)) * flatLength;
  const byLength = (chooseHem(body, figure, cut, natural, isPaired) - neckDepth) / flatLength;
  const scale = clamp(byLength, PRINT_SCALE.least * byWidth, PRINT_SCALE.most * byWidth);
  const chestScale = clamp(byLength, (1 - MOST_SQUASH) * scale, (1 + MOST_SQUASH) * scale);
  const neckline = Math.max(flat.shape.neckFront.y - flat.neckY, 1);
  const least = flat.hasStraps ? NECKLINE.leastForStraps : NECKLINE.least;
  const yokeScale = clamp(
    (NECKLINE.depth * body.span - neckDepth) / neckline,
    least * chestScale,
    chestScale,
  );

  // Rows keep the chest's scale, then ease into whatever scale brings the hem to its place.
  const yokeEnd = Math.min(neckline, chestY - flat.neckY) / flatLength;
  const chestEnd = Math.min((CHEST_LENGTH * flatChest) / flatLength, 0.6);
  const rows = steps(0, 1, ROWS + 1)
    .slice(1)
    .map((t) => ({
      upperScale: mix(yokeScale, chestScale, smoothstep(yokeEnd - 0.06, yokeEnd, t)),
      lower: smoothstep(chestEnd - 0.12, chestEnd + 0.2, t),
    }));
  const mean = (value: (row: (typeof rows)[number]) => number) =>
    rows.reduce((sum, row) => sum + value(row), 0) / ROWS;
  const lowerScale = clamp(
    (byLength - mean((row) => row.upperScale * (1 - row.lower))) / mean((row) => row.lower),
    SKIRT_STRETCH.least * scale,
    SKIRT_STRETCH.most * scale,
  );
  const rowHeight = flatLength / ROWS;
  const drops = rows.map(({ upperScale, lower }) => mix(upperScale, lowerScale, lower));
  // What the lower part cannot make up, all rows share: the hem must fall where it was declared.
  const correction = (byLength * ROWS) / drops.reduce((sum, drop) => sum + drop);
  const depths = [neckDepth];
  drops.forEach((drop, i) => depths.push(depths[i] + rowHeight * drop * correction));

  return {
    scale,
    hemDepth: depths[ROWS],
    depthAt: (y) =>
      valueAt(depths, (y - flat.neckY) / rowHeight) +
      chestScale * Math.min(0, y - flat.neckY) +
      Math.min(chestScale, lowerScale) * Math.max(0, y - flat.hemY),
  };
}
