import { cross, distance, SIDES, subtract, unit } from '../../geometry/point.ts';
import { maskOfLabels } from '../../raster/create.ts';
import { eachCovered } from '../../raster/runs.ts';
import { above } from '../../raster/sets.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import { paletteOf } from '../palette.ts';
import { Panel, type UpperShape } from '../types.ts';

/** A scrap's colour makes up less than this share of the garment. */
const RARE = 0.02;
/** In square cuff widths: anything larger is a frill. */
const MOST = 0.12;

/**
 * Clears what hangs past each cuff in a foreign colour: the sleeve's lining, or the shaded end of a
 * white cuff whose rest passed for ground.
 */
export function clearPastCuffs(
  picture: Picture,
  panels: Mask,
  sleeves: NonNullable<UpperShape['sleeves']>,
): void {
  const { width, data } = panels;
  const shareOf = paletteOf(picture, above(panels, 0));
  for (const side of SIDES) {
    const [outer, inner] = [sleeves[side].outer, sleeves[side].inner].map(
      (edge) => edge[edge.length - 1],
    );
    const [panel, way] = side === 'left' ? [Panel.LeftLimb, 1] : [Panel.RightLimb, -1];
    const along = unit(subtract(inner, outer));
    const past = (i: number) =>
      way * cross(along, { x: (i % width) - outer.x, y: i / width - outer.y });
    const beyond: number[] = [];
    eachCovered(maskOfLabels(panels, panel), (i) => past(i) > 0 && beyond.push(i));
    const foreign = beyond.filter((i) => shareOf(i) < RARE);
    const isScrap =
      beyond.length < MOST * distance(outer, inner) ** 2 && foreign.length > beyond.length / 2;
    if (isScrap) for (const i of beyond) data[i] = Panel.None;
  }
}
