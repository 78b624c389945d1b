import { Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import {
  add,
  between as midway,
  point,
  type Point,
} from '../../../packages/tryon/src/geometry/point.ts';
import type { Rgb } from '../../../packages/tryon/src/raster/colour.ts';
import type { Random } from '../../shared/random.ts';
import { anyColour } from './materials.ts';
import {
  bezier,
  bothWays,
  box,
  ellipse,
  flipped,
  type Piece,
  ribbon,
  type Sketch,
} from './piece.ts';

const HANGERS: Rgb[] = [
  [20, 20, 22],
  [20, 20, 22],
  [235, 235, 232],
  [190, 145, 95],
  [110, 65, 40],
  [160, 160, 165],
];
const FORMS: Rgb[] = [
  [238, 236, 230],
  [225, 225, 230],
  [222, 190, 160],
  [200, 160, 125],
  [30, 30, 32],
  [150, 150, 155],
];

const prop = (outline: Point[], paint: Rgb): Piece => ({
  outline,
  paint,
  part: Part.Prop,
  lift: 0.8,
});

/** Puts pieces between the inside of the garment's back and its front. */
function within({ pieces }: Sketch, added: Piece[]): Piece[] {
  const front = pieces.findIndex(({ part }) => part !== undefined && part !== Part.Inside);
  return pieces.toSpliced(front, 0, ...added);
}

export function onHanger({ between, chance, pick }: Random, sketch: Sketch): Piece[] {
  const paint = chance(0.75) ? pick(HANGERS) : anyColour({ between, chance, pick });
  const { shoulderRight, waistRight } = sketch.points;
  const top = waistRight ? between(-8, -3) : between(-6, 1);
  const stem = top - between(3, 9);
  const hook = [
    point(0, top),
    ...bezier(
      point(0, stem),
      point(5, stem - 2),
      point(3, stem - 9),
      point(-4, stem - 7),
      point(-2.5, stem - 3),
    ),
  ];
  const hanger = [
    prop(
      ribbon(chance(0.5) ? hook : flipped(hook), between(0.4, 1.2)),
      chance(0.5) ? paint : [150, 150, 150],
    ),
  ];
  if (waistRight) {
    const x = waistRight.x * between(0.55, 0.9);
    const clips = [-x, x].map((at) =>
      prop(box(at - 1.3, top - 1, at + 1.3, between(1.5, 4)), paint),
    );
    return [
      ...sketch.pieces,
      ...hanger,
      prop(ribbon([point(-x - 4, top), point(x + 4, top)], between(0.6, 2.5)), paint),
      ...clips,
    ];
  }
  const tip = point(
    Math.max(shoulderRight!.x - 2, between(15, 19)),
    shoulderRight!.y + between(1.5, 4),
  );
  const arms = bothWays(bezier(point(0, top), point(3, top + 1), point(8, 2), tip));
  hanger.push(prop(ribbon(arms, between(0.7, 3.2)), paint));
  if (chance(0.5)) hanger.push(prop(ribbon(bothWays([point(tip.x, tip.y + 2)]), 0.8), paint));
  return within(sketch, hanger);
}

/** A top or a dress on a mannequin, perhaps with trousers beneath it and a scarf over it. */
export function onForm(random: Random, sketch: Sketch): Piece[] {
  const { between, chance, pick } = random;
  const paint = pick(FORMS);
  const { points } = sketch;
  const [shoulder, armpit, hem] = [points.shoulderRight!, points.armpitRight!, points.hemRight!];
  const wide = Math.max(shoulder.x - 1, 15);
  const trunk = [
    point(0, -between(6, 13)),
    point(5, -between(6, 10)),
    point(5.3, -2),
    point(8, 1),
    point(wide, shoulder.y + 2),
    point(armpit.x - 2, armpit.y),
    point(13, 42),
    point(Math.min(hem.x - 1, 18), 62),
    point(15, between(68, 80)),
  ];
  const form = [prop(bothWays(trunk), paint)];
  if (chance(0.35)) form.push(prop(ellipse(point(0, -19), 8, 11.5), paint));
  const behind = [prop(box(-1.5, 60, 1.5, 190), pick(HANGERS))];
  const isPaired = chance(0.55);
  for (const place of [flipped, (line: Point[]) => line]) {
    const [spread, end] = [Math.min(hem.x - 1, 18), between(135, 150)];
    const leg = place([
      point(0, 48),
      point(14, 48),
      point(spread, 66),
      point(spread - between(1, 6), end),
      point(between(1, 4), end),
    ]);
    if (isPaired) behind.push({ outline: leg, paint: 'sleeve', part: Part.SecondGarment, lift: 1 });
  }
  if (isPaired && (hem.y < 80 || chance(0.5)))
    for (const leg of behind.slice(1)) leg.paint = 'other';
  if (chance(0.4)) {
    for (const side of ['Left', 'Right'] as const) {
      const [outer, inner] = [points[`cuffOuter${side}`], points[`cuffInner${side}`]];
      const from = outer && inner ? midway(outer, inner) : points[`shoulder${side}`]!;
      behind.push(
        prop(
          ribbon(
            [add(from, point(0, outer ? -4 : 3)), point(from.x * 1.15, Math.max(from.y + 12, 74))],
            6,
          ),
          paint,
        ),
      );
    }
  }
  const scarf = bezier(
    point(shoulder.x - 2, shoulder.y - 2),
    point(shoulder.x + 3, 40),
    point(shoulder.x + between(0, 10), between(80, 130)),
  );
  const over: Piece[] =
    hem.y > 80 && chance(0.3)
      ? [
          {
            outline: ribbon(chance(0.5) ? scarf : flipped(scarf), between(8, 18)),
            paint: 'other',
            part: Part.SecondGarment,
            lift: 1,
          },
        ]
      : [];
  const inside = within(sketch, form);
  return [
    ...(isPaired ? [form[0]] : []),
    ...behind,
    ...(isPaired
      ? within(sketch, [prop(bothWays(trunk.slice(0, 7)), paint), ...form.slice(1)])
      : inside),
    ...over,
  ];
}

export function priceTag(random: Random, { points }: Sketch): Piece[] {
  const { between, chance, pick } = random;
  const from = pick(Object.values(points));
  const at = add(from, point(between(-6, 6), between(3, 10)));
  const card = ribbon([at, add(at, point(between(-4, 4), between(6, 10)))], between(3, 6));
  const paint: Rgb = chance(0.6) ? [240, 238, 232] : anyColour(random);
  return [prop(ribbon([from, at], 0.25), paint), prop(card, paint)];
}
