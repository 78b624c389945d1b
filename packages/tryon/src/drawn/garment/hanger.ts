import { point } from '../../geometry/point.ts';
import { fill, onBothSides, stroke } from '../svg.ts';
import type { Pattern } from './pattern.ts';

/** In centimetres above the garment. */
export const HANGER_HEIGHT = 15;
const WOOD = '#b98a55';
const STEEL = '#77787c';

/** A top hangs from the hanger's arms, and trousers or a skirt from its clips. */
export function onHanger(pattern: Pattern): Pattern {
  const { waist } = pattern.paired;
  const hook = stroke('M0 -3V-8C4 -9 3.6 -14 0 -14C-2 -14 -3 -12.6 -3 -11.4', STEEL, 0.6);
  const single = { ...pattern.single, hanger: point(0, -3) };
  if (!waist) {
    const arms = stroke('M-16 5.4Q-5 1.4 -2 -2.6H2Q5 1.4 16 5.4', WOOD, 2.6);
    return { ...pattern, single, back: pattern.back + hook + arms };
  }
  const clip = fill(`M${waist.x - 6} -4.4h2.4v7h-2.4Z`, STEEL);
  const bar = stroke(`M${-waist.x} -3H${waist.x}`, WOOD, 2);
  return { ...pattern, single, svg: pattern.svg + hook + bar + onBothSides(clip) };
}
