import type { GarmentLength } from '@ar-clothing/contract';
import { Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import { point, type Point } from '../../../packages/tryon/src/geometry/point.ts';
import { resample, smoothLine } from '../../../packages/tryon/src/geometry/polyline.ts';
import { mix } from '../../../packages/tryon/src/geometry/scalar.ts';
import { steps } from '../../../packages/tryon/src/geometry/series.ts';
import type { Random } from '../../shared/random.ts';
import {
  bezier,
  bothWays,
  box,
  flipped,
  type Piece,
  ribbon,
  type Sketch,
  stitch,
} from './piece.ts';

const HEMS = { thigh: [32, 46], knee: [52, 62], calf: [72, 84], ankle: [92, 110] } as const;
const SIDES = [
  ['Left', flipped],
  ['Right', (line: Point[]) => line],
] as const;

function waistOf({ between, chance }: Random, half: number) {
  const dip = chance(0.5) ? between(0, 1) : between(1, 5);
  const edge = bothWays(bezier(point(0, dip), point(half * 0.6, dip), point(half, 0)));
  const lower = (by: number) => edge.map(({ x, y }) => point(1.1 * x, y + by));
  const back: Piece = {
    outline: [
      point(half, 0),
      point(0, between(-1.5, 0.5)),
      point(-half, 0),
      point(-half + 1, 6),
      point(half - 1, 6),
    ],
    paint: 'lining',
    part: Part.Inside,
  };
  const depth = between(3, 6);
  const band: Piece = {
    outline: ribbon(lower(depth / 2), depth),
    paint: chance(0.5) ? 'trim' : 'cloth',
    lift: 0.5,
  };
  return { edge, back: dip > 1 ? [back] : [], band };
}

export function sketchTrousers(random: Random, hangs: boolean): Sketch {
  const { between, chance, pick } = random;
  const length = pick([
    'thigh',
    'thigh',
    'knee',
    'calf',
    'ankle',
    'ankle',
    'ankle',
    'ankle',
  ] as const);
  const hem = between(HEMS[length][0], HEMS[length][1]);
  const half = between(16, 22) * (hangs ? 0.9 : 1);
  const hip = half + between(2, 7);
  const crotch = point(0, Math.min(between(22, 34), hem - 5));
  const cuff =
    hip * (hem < 65 ? between(0.8, 1.15) : chance(0.2) ? between(0.8, 1.2) : between(0.42, 0.8));
  const knee = Math.min(mix(hip, cuff, 0.6), hip * between(0.7, 1.1));
  const stance = chance(0.3) ? between(-0.02, 0.02) : between(0.03, hem < 65 ? 0.45 : 0.24);
  const waist = waistOf(random, half);
  const hasCuffs = chance(0.25);
  const shows = between(0.1, 0.5);

  const points: Sketch['points'] = { crotch };
  const marks = [
    waist.band,
    stitch([point(0, 2), crotch], shows),
    stitch(bezier(point(3.5, 5), point(4, 18), point(0, 19)), shows),
  ];
  const sides = SIDES.map(([side, place]) => {
    const lean = Math.max(-0.02, stance + between(-0.04, 0.04));
    const run = hem - crotch.y + between(-1.5, 1.5);
    const inner = [
      crotch,
      point(lean * run * 0.5 + between(-0.3, 1.5), crotch.y + run / 2),
      point(lean * run, crotch.y + run),
    ];
    const outer = [
      point(hip, Math.min(crotch.y, inner[1].y - 3) - 4),
      ...[hem < 65 ? mix(hip, cuff, 0.5) : knee, cuff].map((width, i) =>
        point(inner[i + 1].x + width, inner[i + 1].y - lean * width),
      ),
    ];
    const seam = smoothLine(resample([point(half, 0), ...outer], 30), 3);
    [points[`waist${side}`], points[`hem${side}`], points[`cuffInner${side}`]] = place([
      seam[0],
      outer[2],
      inner[2],
    ]);
    marks.push(
      stitch(place(bezier(point(half - 9, 5), point(half - 8, 12), point(half + 2, 13))), shows),
    );
    if (hasCuffs)
      marks.push({ outline: ribbon(place([inner[2], outer[2]]), 12), paint: 'trim', lift: 0.4 });
    const leg = [
      ...seam.filter(({ y }) => y > crotch.y - 3),
      ...smoothLine(resample(inner, 12), 2).reverse(),
    ];
    return {
      seat: place([...seam.filter(({ y }) => y <= crotch.y), leg[0], crotch]),
      leg: { outline: place(leg), paint: 'cloth', part: Part[`${side}Limb`], lift: 1 } as Piece,
    };
  });
  const seat: Piece = {
    outline: [...waist.edge, ...sides[1].seat, ...sides[0].seat.toReversed()],
    paint: 'cloth',
    part: Part.Body,
    lift: 0,
  };
  const whole: Piece = { ...seat, lift: 1 };
  return {
    pieces: [
      ...waist.back,
      whole,
      ...sides.map(({ leg }) => leg),
      {
        ...seat,
        outline: seat.outline.map(({ x, y }) => point(x, y + (y > crotch.y - 4 ? 0.6 : 0))),
      },
      ...marks,
    ],
    points,
    choices: { kind: ['trousers'], sleeve: ['none'], length: [length] },
  };
}

export function sketchSkirt(random: Random): Sketch {
  const { between, chance, pick } = random;
  const length: GarmentLength = pick(['thigh', 'thigh', 'knee', 'knee', 'calf', 'ankle'] as const);
  const hem = between(HEMS[length][0], HEMS[length][1]) - 3;
  const half = between(15, 21);
  const flare = chance(0.4) ? between(2, 7) : between(7, 12 + 0.3 * hem);
  const sag = between(0, 2) + flare * between(0.05, 0.4);
  const waist = waistOf(random, half);
  const points: Sketch['points'] = {};
  const [left, right] = SIDES.map(([side, place]) => {
    const corner = point(half + flare * between(0.9, 1.1), hem + between(-1.5, 1.5));
    [points[`waist${side}`], points[`hem${side}`]] = place([point(half, 0), corner]);
    return place([
      ...bezier(point(half, 0), point(half + 4 + flare / 4, 16), corner),
      ...bezier(corner, point(corner.x / 2, hem + sag), point(0, hem + sag)),
    ]);
  });
  const folds = steps(-0.85, 0.85, flare > 9 ? Math.round(between(4, 16)) : 3).map((share) =>
    stitch(
      [
        point(share * half, between(5, 20)),
        point(share * (half + flare) + between(-2, 2), hem + sag),
      ],
      between(0.03, 0.35),
      between(0.4, 2.5),
    ),
  );
  const border: Piece[] = chance(0.2)
    ? [{ outline: box(-70, hem - between(2, 20), 70, hem + 30), paint: 'trim' }]
    : [];
  return {
    pieces: [
      ...waist.back,
      {
        outline: [...waist.edge, ...right, ...left.reverse()],
        paint: 'cloth',
        part: Part.Body,
        lift: 1,
      },
      ...border,
      ...folds,
      waist.band,
    ],
    points,
    choices: { kind: ['skirt'], sleeve: ['none'], length: [length] },
  };
}
