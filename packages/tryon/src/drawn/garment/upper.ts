import type { GarmentLength, Sleeve } from '@ar-clothing/contract';
import { between, point, type Point } from '../../geometry/point.ts';
import { across, blurred, clipped, curve, darker, fill, mirrored, onBothSides } from '../svg.ts';
import { dashed, lighter, outline, points, shifted, stroke, times } from '../svg.ts';
import { button, drape, fold, piece, ribbing, seam, SHADOW, stitching } from './cloth.ts';
import type { GarmentDesign, Neckline } from './design.ts';
import type { Pattern } from './pattern.ts';
import { chestMotif } from './prints.ts';

const TOP_LENGTHS: Partial<Record<GarmentLength, number>> = {
  waist: 46,
  hip: 64,
  thigh: 78,
  knee: 99,
  calf: 115,
};
const DRESS_LENGTHS: Partial<Record<GarmentLength, number>> = {
  thigh: 84,
  knee: 99,
  calf: 115,
  ankle: 132,
};

/** From the front of the neckline to the neck point. */
const NECKLINES: Record<Neckline, Point[]> = {
  crew: points(0, 8, 6, 5.6, 8.6, 0),
  scoop: points(0, 11.5, 6.8, 8.4, 9.6, 0),
  v: points(0, 13, 5.2, 7, 8.8, 0),
  collar: points(0, 8, 4.4, 4.4, 7.6, 0),
  band: points(0, 7, 5.4, 4.8, 7.8, 0),
  open: points(0, 12, 5, 6, 8, 0),
};

/** Each edge as offsets: the outer from the shoulder, the inner from the armpit. */
const SLEEVES: Record<Exclude<Sleeve, 'none'>, { outer: Point[]; inner: Point[] }> = {
  short: { outer: points(0, 0, 6, 5.6, 14, 17), inner: points(0, 0, 1, 2.6, 2.6, 6) },
  three_quarter: {
    outer: points(0, 0, 6.4, 6.4, 13.6, 22, 18.8, 39),
    inner: points(0, 0, 0.9, 4, 2.8, 12, 6.2, 23.6),
  },
  long: {
    outer: points(0, 0, 6.4, 6.4, 13.6, 22, 18.8, 40, 21, 56.5),
    inner: points(0, 0, 0.9, 4, 2.8, 12, 6.4, 25, 10.4, 39.4),
  },
};

function sideSeam({ kind, length, sleeve, ribbed }: GarmentDesign): Point[] {
  if (kind === 'dress') {
    const hem = DRESS_LENGTHS[length] ?? 99;
    return points(20.5, 22, 18.8, 31, 17.5, 39, 21.8, 55, 22 + (hem - 55) * 0.2, hem);
  }
  const hem = TOP_LENGTHS[length] ?? 64;
  if (hem > 90) return points(22, 23, 20.6, 40, 23, 60, 25, hem);
  if (sleeve === 'none') return points(20.5, 23, 19.2, hem * 0.66, 21, hem);
  return ribbed
    ? points(23, 23, 22.8, hem * 0.66, 22.4, hem - 7, 21, hem - 4, 20.6, hem)
    : points(23, 23, 22.2, hem * 0.66, 23.2, hem);
}

function sleeveOf(design: GarmentDesign, armhole: Point[]) {
  if (design.sleeve === 'none') return undefined;
  const [shoulder, , armpit] = armhole;
  const outer = shifted(SLEEVES[design.sleeve].outer, shoulder.x, shoulder.y);
  const inner = shifted(SLEEVES[design.sleeve].inner, armpit.x, armpit.y);
  const cuff = [outer[outer.length - 1], inner[inner.length - 1]];
  const path = outline(outer, inner.toReversed(), shifted(armhole, -0.5, 0).reverse());
  const finish = design.ribbed
    ? ribbing(curve(cuff), design.colour, 9)
    : stitching(curve(shifted(cuff, -1, -2)), design);
  const folds = outer
    .slice(1, -1)
    .map((edge, i) =>
      fold([between(edge, inner[i + 1], 0.25), between(inner[i + 2], outer[i + 2], 0.15)]),
    );
  return { cuff, svg: piece(path, design, finish, folds.join('')) };
}

function insideBack(neckline: Point[], colour: string): string {
  const neck = neckline[2];
  const back = across([point(0, 1.5), point(neck.x * 0.6, 1.1), neck]);
  const path = outline(back, shifted(across(neckline), 0, 0.6).reverse());
  return (
    fill(path, darker(colour, 0.24)) +
    clipped(
      path,
      ribbing(curve(back), darker(colour, 0.1), 3),
      fill('M-1.7 3.2h3.4v1.9h-3.4Z', '#efe9df'),
      stroke('M-.9 4.150H.9', '#8b8378', 0.35),
      blurred(0.6, stroke(curve(across(neckline)), SHADOW, 1.6, 0.35)),
    )
  );
}

function shirtFront(design: GarmentDesign, hem: number): string {
  const wing = 'M7.6 -.2Q5 4.5 0 8L5.8 12.2Q9.6 6.5 10 .9Z';
  return [
    seam(`M-1.5 8V${hem + 1}M1.5 8V${hem + 1}`),
    stitching('M7 19H16.5V28L11.75 29.8L7 28ZM7 21H16.5', design),
    times(Math.floor((hem - 10) / 8.5), (i) => button(0, 11.5 + i * 8.5, '#efe9df')),
    blurred(0.4, onBothSides(stroke('M.4 8.6L5.8 12.7L9.4 5.5', SHADOW, 0.7, 0.4))),
    onBothSides(piece(wing, design, stroke(wing, SHADOW, 0.35, 0.3), '')),
  ].join('');
}

function kurtaFront({ colour, print }: GarmentDesign): string {
  const thread = print?.ink ?? lighter(colour, 0.6);
  return [
    fill('M-2 7H2V29L0 31L-2 29Z', darker(colour, 0.14)),
    dashed('M-2.8 7.6V29.4L0 32.2L2.8 29.4V7.6', thread, 0.45, [0.7, 0.45]),
    times(4, (i) => button(0, 11 + i * 5, thread, 0.5)),
  ].join('');
}

function jacketFront(design: GarmentDesign, hem: number): string {
  const edge = points(7, 0.4, 5.2, 12, 4, 30, 5, hem + 0.8);
  const gap = outline(mirrored(edge), points(-7, 0.4, 0, 1.6, 7, 0.4), edge);
  const lapel = 'M7 -.2L5.2 12L4 30L13 12.5L10.6 10.6L12.6 8.6L9.6 .6Z';
  return [
    fill(gap, darker(design.colour, 0.5)),
    clipped(
      gap,
      seam(`M0 2V${hem}`),
      blurred(0.8, onBothSides(stroke(curve(edge), SHADOW, 2.4, 0.6))),
    ),
    onBothSides(stitching(`M10 ${hem - 19}h9v2.6h-9Z`, design)),
    blurred(0.4, onBothSides(stroke('M4.4 30.4L13.4 13L11 11', SHADOW, 0.8, 0.45))),
    onBothSides(piece(lapel, design, stroke(lapel, SHADOW, 0.35, 0.3), '')),
    times(2, (i) => button(-6, 35 + i * 9, darker(design.colour, 0.5), 0.9)),
  ].join('');
}

const FRONTS: Partial<Record<Neckline, (design: GarmentDesign, hem: number) => string>> = {
  collar: shirtFront,
  band: kurtaFront,
  open: jacketFront,
};

function cables(hem: number): string {
  const twist = (x: number) =>
    times(Math.floor(hem / 4), (i) =>
      stroke(
        `M${x - 1.5} ${i * 4}c0 2.4 3 1.6 3 4.4M${x + 1.5} ${i * 4}q0 1 -1 1.7`,
        SHADOW,
        0.32,
        0.24,
      ),
    ) + stroke(`M${x - 2.7} 0V${hem}M${x + 2.7} 0V${hem}`, SHADOW, 0.5, 0.16);
  return [-12, -4, 4, 12].map(twist).join('');
}

/** A top or a dress, in centimetres from the middle of the neck. */
export function upperPattern(design: GarmentDesign): Pattern {
  const style = design.neckline ?? 'crew';
  const neckline = NECKLINES[style];
  const [neckFront, , neck] = neckline;
  const side = sideSeam(design);
  const [armpit, hem] = [side[0], side[side.length - 1]];
  const bare = design.sleeve === 'none';
  const shoulder = bare ? point(15.5, 2) : point(armpit.x - 2, 4.2);
  const armhole = [shoulder, bare ? point(16, 14.5) : point(shoulder.x - 0.2, 14), armpit];
  const sag = design.kind === 'dress' ? 3.4 : 0.8;
  const hemline = across([point(0, hem.y + sag), point(hem.x * 0.55, hem.y + sag * 0.7), hem]);
  const rounded = ['crew', 'scoop', 'band'].includes(style);
  const opening = rounded ? [across(neckline)] : [mirrored(neckline), neckline];
  const body = outline(
    ...opening,
    armhole,
    side,
    hemline.toReversed(),
    mirrored(side),
    mirrored(armhole),
  );
  const neckEdge = ribbing(curve(...opening), design.colour, design.ribbed ? 4.4 : 3);

  const marks = [
    chestMotif(design.print),
    design.fabric === 'knit' ? cables(hem.y) : '',
    design.ribbed
      ? ribbing(curve(hemline), design.colour, 10)
      : stitching(curve(shifted(hemline, 0, -2)), design),
    style === 'collar' || style === 'open' ? '' : neckEdge,
    onBothSides(bare ? ribbing(curve(armhole), design.colour, 2) : seam(curve(armhole))),
    design.kind === 'dress' ? stroke('M-19 39Q0 40.5 19 39', darker(design.colour, 0.2), 2.4) : '',
  ];
  const folds = [
    onBothSides(fold([armpit, point(armpit.x - 4, 27), point(armpit.x - 6, 34)], 0.9, 0.13)),
    design.kind === 'dress'
      ? drape(side[2], hem)
      : fold(points(-16, hem.y * 0.6, -13, hem.y * 0.8, -14, hem.y), 1.3, 0.09) +
        fold(points(19, hem.y * 0.62, 12, hem.y * 0.76, 2, hem.y * 0.84), 1.1, 0.08) +
        fold(points(15, hem.y * 0.8, 14, hem.y), 1.2, 0.08),
  ];
  const sleeve = sleeveOf(design, armhole);
  return {
    back: insideBack(neckline, design.colour),
    svg: [
      onBothSides(sleeve?.svg ?? ''),
      piece(body, design, marks.join(''), folds.join('')),
      FRONTS[style]?.(design, hem.y) ?? '',
    ].join(''),
    halfWidth: Math.max(hem.x, armpit.x, sleeve?.cuff[0].x ?? 0),
    height: Math.max(hem.y + sag, sleeve?.cuff[1].y ?? 0),
    single: { centre: point(0, hem.y * 0.66), neckFront, insideBack: point(3, 3.6) },
    paired: { neck, shoulder, armpit, hem, cuffOuter: sleeve?.cuff[0], cuffInner: sleeve?.cuff[1] },
  };
}
