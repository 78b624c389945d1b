import type { GarmentLength, Sleeve } from '@ar-clothing/contract';
import { Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import {
  between as midway,
  point,
  type Point,
} from '../../../packages/tryon/src/geometry/point.ts';
import { resample, smoothLine } from '../../../packages/tryon/src/geometry/polyline.ts';
import { mix } from '../../../packages/tryon/src/geometry/scalar.ts';
import { interpolate, steps } from '../../../packages/tryon/src/geometry/series.ts';
import type { Random } from '../../shared/random.ts';
import { NECKS, type NeckStyle } from './neck.ts';
import {
  bezier,
  bothWays,
  box,
  ellipse,
  flipped,
  type Piece,
  ribbon,
  type Sketch,
  stitch,
} from './piece.ts';
import { sleeveMaker } from './sleeve.ts';

interface Style {
  kind: 'top' | 'dress';
  lengths: GarmentLength[];
  sleeves: Sleeve[];
  necks: NeckStyle[];
  /** The most that the hem is wider than the chest. */
  flare: number;
  /** The chances of a fastening down the front, and of its hanging open. */
  fastens?: number;
  opens?: number;
}

const PLAIN: NeckStyle[] = ['crew', 'crew', 'scoop', 'v'];
const SHORT: GarmentLength[] = ['hip', 'hip', 'hip', 'hip', 'waist'];
const TEE: Style = {
  kind: 'top',
  lengths: SHORT,
  sleeves: ['short'],
  necks: ['crew', ...PLAIN],
  flare: 1.15,
};
const SWEATER: Style = {
  ...TEE,
  sleeves: ['long', 'long', 'long', 'three_quarter'],
  necks: [...PLAIN, 'roll'],
  fastens: 0.12,
  opens: 0.3,
};
const SHIRT: Style = {
  ...TEE,
  lengths: ['hip'],
  sleeves: ['long', 'long', 'short'],
  necks: ['collar'],
  fastens: 0.85,
  opens: 0.08,
};
const BLOUSE: Style = {
  ...TEE,
  sleeves: ['short', 'three_quarter', 'long'],
  necks: [...PLAIN, 'square', 'roll'],
  flare: 1.4,
  fastens: 0.2,
};
const VEST: Style = { ...TEE, sleeves: ['none'], necks: [...PLAIN, 'scoop', 'square'], flare: 1.3 };
const HOODIE: Style = {
  ...TEE,
  lengths: ['hip', 'hip', 'hip', 'thigh'],
  sleeves: ['long'],
  necks: ['hood'],
  fastens: 0.55,
  opens: 0.2,
};
const JACKET: Style = {
  ...HOODIE,
  necks: ['lapels', 'lapels', 'collar', 'roll'],
  fastens: 1,
  opens: 0.4,
};
const DRESS: Style = {
  kind: 'dress',
  lengths: ['thigh', 'thigh', 'knee', 'knee', 'calf', 'ankle'],
  sleeves: ['none', 'none', 'short', 'short', 'three_quarter', 'long'],
  necks: [...PLAIN, ...PLAIN, 'square', 'collar'],
  flare: 2.5,
  fastens: 0.1,
};
const KURTA: Style = {
  kind: 'top',
  lengths: ['thigh', 'knee', 'knee', 'calf'],
  sleeves: ['long', 'three_quarter', 'three_quarter', 'short'],
  necks: [...PLAIN, 'roll'],
  flare: 1.35,
  fastens: 0.2,
};
const ABAYA: Style = {
  ...DRESS,
  lengths: ['ankle'],
  sleeves: ['long'],
  necks: PLAIN,
  flare: 1.7,
  fastens: 0.5,
};
const STYLES = [
  TEE,
  TEE,
  TEE,
  TEE,
  SWEATER,
  SWEATER,
  SWEATER,
  SHIRT,
  SHIRT,
  SHIRT,
  BLOUSE,
  BLOUSE,
  VEST,
  VEST,
  HOODIE,
  HOODIE,
  JACKET,
  JACKET,
  DRESS,
  DRESS,
  DRESS,
  DRESS,
  KURTA,
  KURTA,
  ABAYA,
];

const HEMS: Record<GarmentLength, [number, number]> = {
  waist: [38, 50],
  hip: [56, 76],
  thigh: [80, 90],
  knee: [94, 106],
  calf: [112, 124],
  ankle: [130, 145],
};

function fastening({ between, chance }: Random, from: number, to: number): Piece[] {
  const line = [point(0, from), point(between(-1, 1), to)];
  if (chance(0.35))
    return [
      { outline: ribbon(line, between(0.6, 4)), paint: 'trim', tone: between(0.6, 1.3), lift: 0.5 },
    ];
  const shade = between(20, 250);
  return [
    stitch(
      line.map(({ x, y }) => point(x + 1.5, y)),
      between(0.1, 0.6),
    ),
    ...resample(line, Math.max(2, Math.round((to - from) / 9))).map((at): Piece => ({
      outline: ellipse(at, 0.7),
      paint: [shade, shade, shade],
    })),
  ];
}

/** A top or a dress. One that `hangs`, on a hanger or a form, is narrower and has its sleeves down. */
export function sketchUpper(random: Random, hangs: boolean): Sketch {
  const { between, chance, pick } = random;
  const style = pick(STYLES);
  const [sleeve, length, neckStyle] = [pick(style.sleeves), pick(style.lengths), pick(style.necks)];
  const hem = between(...HEMS[length]);
  const isSlim = hem > 80 || sleeve === 'none';
  const chest = between(isSlim ? 18 : 20, isSlim ? 24 : 29) * (hangs ? 0.88 : 1);
  const hasStraps = sleeve === 'none' && neckStyle !== 'collar' && chance(0.35);
  const half = hasStraps
    ? between(9, 13)
    : ['scoop', 'square'].includes(neckStyle)
      ? between(9, 13)
      : between(7, 10.5);
  const neck = NECKS[neckStyle](random, half);
  const reach =
    sleeve === 'none'
      ? Math.min(chest + 1, half + (hasStraps ? between(0.9, 1.8) : between(3, 11)))
      : Math.max(half + 3, chest + between(-2, 0.5));
  const slope = between(0.18, hangs ? 0.6 : 0.45);
  const underarm = between(19, 26) + (hasStraps ? 2 : 0);
  const waist = chest * (style === DRESS ? between(0.72, 1) : between(0.84, 1.04));
  const hemHalf = chest * mix(hem > 80 ? 1 : 0.88, style.flare, between(0, 1) ** 1.4);
  const ribbed = hem < 80 && sleeve === 'long' && chance(0.4) ? between(3, 7) : 0;
  const sag = chance(0.25) ? between(2, 8) : between(-1, 2) + Math.max(0, hemHalf - 28) * 0.35;
  const makeSleeve = sleeve === 'none' ? undefined : sleeveMaker(random, sleeve, hangs);
  const seamShows = between(0, 0.35);

  const points: Sketch['points'] = { neckFront: neck.front };
  const [sleeves, marks]: Piece[][] = [[], []];
  const halves = (['Left', 'Right'] as const).map((side) => {
    const place = side === 'Left' ? flipped : (line: Point[]) => line;
    const shoulder = point(reach, (reach - half) * slope * between(0.85, 1.15));
    const armpit = point(chest, Math.max(shoulder.y + 13, underarm + between(-1, 1)));
    const corner = point(hemHalf * between(0.96, 1.04) - ribbed / 3, hem + between(-1.5, 1.5));
    const middle = hem > 50 ? [point(waist, 40)] : [];
    const hip =
      hem > 78
        ? [point(mix(Math.max(waist, chest), hemHalf, 0.4), 60)]
        : ribbed
          ? [point(hemHalf, hem - ribbed)]
          : [];
    const seam = smoothLine(resample([armpit, ...middle, ...hip, corner], 24), 2);
    const armhole = makeSleeve
      ? [shoulder, armpit]
      : bezier(shoulder, point(reach - between(0, 2.5), armpit.y - 2), armpit);
    const top = hasStraps
      ? bezier(
          point(0, Math.max(neck.front.y, 13)),
          point(half - 1, 16),
          point(half, 12),
          point(half, 0),
        )
      : neck.edge;
    if (hasStraps) points.neckFront = top[0];
    const named = { neck: point(half, 0), shoulder, armpit, hem: corner };
    for (const [name, at] of Object.entries(named))
      points[`${name as keyof typeof named}${side}`] = place([at])[0];
    if (makeSleeve) {
      const { outer, inner } = makeSleeve(shoulder, armpit);
      const cuff = [outer[outer.length - 1], inner[inner.length - 1]];
      [points[`cuffOuter${side}`], points[`cuffInner${side}`]] = place(cuff);
      const root = [point(armpit.x - 0.4, armpit.y), point(shoulder.x - 0.4, shoulder.y)];
      sleeves.push({
        outline: place([...outer, ...inner.toReversed(), ...root]),
        paint: 'sleeve',
        part: Part[`${side}Limb`],
        lift: 1,
      });
      const inset = cuff.map((end, i) => midway(end, (i ? inner : outer).at(-3)!));
      marks.push(
        stitch(place(bezier(shoulder, point(chest - 2, underarm * 0.6), armpit)), seamShows),
      );
      marks.push(
        ribbed
          ? { outline: ribbon(place(inset), 4), paint: 'trim' }
          : stitch(place(inset), seamShows),
      );
    }
    const hemline = bezier(corner, point(corner.x * 0.6, hem + sag), point(0, hem + sag));
    return place([...top, ...armhole, ...seam, ...hemline]);
  });
  const body: Piece = {
    outline: [...halves[1], ...halves[0].toReversed()],
    paint: 'cloth',
    part: Part.Body,
    lift: 1,
  };

  const across = (y: number, width: number): Piece => ({
    outline: box(-hemHalf - 9, y, hemHalf + 9, y + width),
    paint: 'trim',
    lift: 0.4,
  });
  const details: Piece[] = [];
  if (ribbed || chance(0.12)) details.push(across(hem - (ribbed || between(2, 12)), 25));
  if (chance(style === DRESS ? 0.5 : 0.08))
    details.push(across(between(30, 42), chance(0.25) ? 150 : between(1, 6)));
  if (chance(style === TEE || style === HOODIE ? 0.5 : 0.15)) {
    const [size, centre] = [between(4, 16), point(0, between(24, 36))];
    details.push({
      outline: chance(0.5)
        ? ellipse(centre, size, between(4, 15))
        : box(-size, centre.y - 9, size, centre.y + between(-3, 18)),
      paint: 'print',
    });
  }
  if (style.fastens && chance(0.4)) {
    const y = pick([18, hem - 22]);
    for (const x of pick([[6], [-17, 6]]))
      details.push({ outline: box(x, y, x + 11, y + between(3, 13)), paint: 'cloth', lift: 0.5 });
  }
  if (hemHalf > 1.3 * chest) {
    for (const share of steps(-0.85, 0.85, Math.round(between(4, 12))))
      details.push(
        stitch(
          [
            point(share * waist, between(40, 60)),
            point((share + between(-0.1, 0.1)) * hemHalf, hem + 9),
          ],
          between(0.05, 0.3),
          between(0.6, 2.5),
        ),
      );
  }
  const front: Piece[] = [];
  if (chance(style.fastens ?? 0)) {
    const from = neck.front.y;
    if (chance(style.opens ?? 0)) {
      const gaps = [between(2, 6), between(1.5, 8), between(1, 11)];
      const ys = [Math.min(from, 8) - 1, hem / 2, hem + sag];
      const edge = steps(ys[0], ys[2], 12).map((y) => point(interpolate(ys, gaps, y), y));
      front.push(
        { outline: [...edge, ...flipped(edge).reverse()], paint: 'lining', part: Part.Inside },
        ...[edge, flipped(edge)].map((line) => stitch(line, between(0.3, 0.7), between(0.5, 1.4))),
      );
    } else details.push(...fastening(random, from + 1, chance(0.8) ? hem : from + 14));
  }
  const back: Piece[] = hasStraps
    ? [
        {
          outline: [
            ...bothWays([point(0, between(13, 20)), point(half, 16)]),
            point(half, 26),
            point(-half, 26),
          ],
          paint: 'lining',
          part: Part.Inside,
        },
      ]
    : neck.behind;
  const label: Piece[] =
    !hasStraps && neck.front.y > 7 && chance(0.6)
      ? [
          {
            outline: box(-2, 3.2, between(1, 3), between(4.5, 6.5)),
            paint: pick([
              [235, 235, 230],
              [25, 25, 25],
              [170, 40, 40],
            ]),
          },
        ]
      : [];
  if (chance(0.07)) marks.push(across(-10, between(22, 36)));
  const dressed = chance(0.55) ? [body, ...details, ...sleeves] : [...sleeves, body, ...details];
  const isEither =
    style === KURTA || (style === DRESS && hemHalf < 1.3 * chest && sleeve === 'long');
  return {
    pieces: [...back, ...label, ...dressed, ...marks, ...(hasStraps ? [] : neck.over), ...front],
    points,
    choices: {
      kind: isEither ? ['top', 'dress'] : [style.kind],
      sleeve: [sleeve],
      length: [length],
    },
  };
}
