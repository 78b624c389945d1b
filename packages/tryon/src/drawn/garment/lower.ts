import type { GarmentLength } from '@ar-clothing/contract';
import { point } from '../../geometry/point.ts';
import { across, blurred, curve, lighter, mirrored, onBothSides } from '../svg.ts';
import { outline, points, shifted, stroke } from '../svg.ts';
import { button, drape, fold, piece, ribbing, seam, stitching } from './cloth.ts';
import type { GarmentDesign } from './design.ts';
import type { Pattern } from './pattern.ts';

const LENGTHS: Partial<Record<GarmentLength, number>> = {
  thigh: 41,
  knee: 58,
  calf: 79,
  ankle: 99,
};
const BRASS = '#b58a4c';

/** Trousers or shorts, in centimetres from the middle of the waistband. */
export function trouserPattern(design: GarmentDesign): Pattern {
  const length = LENGTHS[design.length] ?? 99;
  const waist = point(18, 0);
  const crotch = point(0, 27);
  const hem = point(24.5, length - 1);
  const cuffInner = point(1.2 + (length - crotch.y) * 0.095, length);
  const side = [waist, ...points(19, 4.5, 22.8, 19, 24, 32), hem];
  const inseam = [cuffInner, point(1.5, 32), crotch];
  const waistline = across([point(0, 1), point(10, 0.7), waist]);
  const path = outline(waistline, side, inseam, mirrored(inseam), mirrored(side));
  const fading = stroke(
    `M12 24L${(hem.x + cuffInner.x) / 2} ${length * 0.8}`,
    lighter(design.colour, 0.5),
    8,
    0.3,
  );
  const marks = [
    design.fabric === 'denim' ? blurred(2.2, onBothSides(fading)) : '',
    seam(curve(shifted(waistline, 0, 4)) + 'M0 1V27'),
    stitching(curve(shifted(waistline, 0, 3.5)) + curve(shifted(waistline, 0, 0.6)), design),
    stitching('M3.4 5V16Q3.3 19.5 0 20.2M2.8 5V16Q2.7 19 0 19.6', design),
    onBothSides(
      stroke('M10.5 4.7Q11.5 12 21 12.4', '#000000', 0.35, 0.35) +
        stitching('M9.8 4.7Q10.8 12.7 21 13.1', design) +
        stitching(curve(shifted(side.slice(2), -0.8, 0)), design) +
        stitching(curve(shifted([cuffInner, hem], 0, -2)), design) +
        stroke('M9 1V5.6', '#000000', 1.4, 0.3) +
        stroke('M9 1V5.5', design.colour, 1),
    ),
    button(0.9, 2.9, BRASS, 0.85),
  ];
  const folds = onBothSides(
    fold(points(2, 24, 9, 21.5, 17, 21), 0.6) +
      fold(points(2, 28, 9, 27, 16, 28.5), 0.6) +
      fold(points(7, 55, 14, 57, 21, 56), 0.8, 0.1) +
      fold(points(11, 68, 13, 82, 12, 96), 1.2, 0.12),
  );
  return {
    svg: piece(path, design, marks.join(''), folds),
    halfWidth: hem.x,
    height: length,
    single: { centre: point(-6, 15), crotch },
    paired: { waist, hem, cuffOuter: hem, cuffInner },
  };
}

/** An A-line skirt, in centimetres from the middle of the waistband. */
export function skirtPattern(design: GarmentDesign): Pattern {
  const length = LENGTHS[design.length] ?? 58;
  const waist = point(16.5, 0);
  const hem = point(19 + length * 0.19, length - 3);
  const side = [waist, ...points(17, 4, 21.6, 18), hem];
  const waistline = across([point(0, 0.8), point(9, 0.6), waist]);
  const hemline = across([point(0, length), point(hem.x * 0.55, length - 0.9), hem]);
  const path = outline(waistline, side, hemline.toReversed(), mirrored(side));
  const marks =
    ribbing(curve(waistline), design.colour, 7.5) +
    stitching(curve(shifted(hemline, 0, -2)), design);
  return {
    svg: piece(path, design, marks, drape(side[1], hem)),
    halfWidth: hem.x,
    height: length,
    single: { centre: point(0, length / 2) },
    paired: { waist, hem },
  };
}
