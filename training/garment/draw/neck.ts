import { Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import { point, type Point } from '../../../packages/tryon/src/geometry/point.ts';
import type { Random } from '../../shared/random.ts';
import { bezier, bothWays, ellipse, flipped, type Piece, ribbon, stitch } from './piece.ts';

export type NeckStyle = 'crew' | 'scoop' | 'v' | 'square' | 'collar' | 'lapels' | 'roll' | 'hood';

export interface Neck {
  /** The right half of the front's edge, from the middle to the shoulder line. */
  edge: Point[];
  /** The lowest point of the opening. */
  front: Point;
  behind: Piece[];
  over: Piece[];
}

type Draw = (random: Random, half: number) => Neck;

const plain =
  (least: number, most: number, roundness: number): Draw =>
  ({ between, chance }, half) => {
    const depth = between(least, most);
    const corner = point(half * (0.45 + 0.55 * roundness), depth * (0.6 + 0.4 * roundness));
    const corners = roundness > 1 ? [point(half, depth), point(half, depth)] : [corner];
    const edge = bezier(point(0, depth), ...corners, point(half, 0));
    const dip = chance(0.75) ? between(0.3, 3) : between(0.3, 1) * depth;
    const back = bothWays(bezier(point(0, dip), point(0.7 * half, dip), point(half, 0)));
    const band = { paint: 'trim', tone: between(0.85, 1.1) } as const;
    const width = between(1.5, 5);
    const below = bothWays(edge).map(({ x, y }) => point(x, y + 0.5));
    const inside: Piece = {
      outline: [...back, ...below.reverse()],
      paint: 'lining',
      part: Part.Inside,
    };
    return {
      edge,
      front: edge[0],
      behind: [inside, ...(chance(0.6) ? [{ outline: ribbon(back, width), ...band }] : [])],
      over: chance(0.7)
        ? [
            {
              ...band,
              outline: ribbon(
                bothWays(edge.map(({ x, y }) => point(x * (1 + width / 4 / half), y + width / 4))),
                width / 2,
              ),
              lift: 0.3,
            },
          ]
        : [],
    };
  };

const collared =
  (hasLapels: boolean): Draw =>
  ({ between, chance }, half) => {
    const depth = hasLapels ? between(20, 42) : chance(0.6) ? between(3, 8) : between(8, 17);
    const [rise, top] = [between(2, 6), half * between(0.65, 0.9)];
    const opening = bezier(
      point(0, depth),
      point(top * between(0.5, 1), depth * 0.35),
      point(top, -rise),
    );
    const tip = point(between(5, 12), hasLapels ? between(8, 14) : between(5, 13));
    const foot = point(half + 0.5, 0.3);
    const wing = hasLapels
      ? [
          ...opening,
          foot,
          point(half + 2, tip.y - 3),
          point(half, tip.y - 1),
          point(half + 3, tip.y),
        ]
      : [...opening, foot, chance(0.75) ? tip : point(half * 0.6, depth + 1)];
    const back = bothWays(
      bezier(point(0, -rise + between(-1, 1)), point(top / 2, -rise), point(top, -rise)),
    );
    const tone = between(0.92, 1.1);
    return {
      edge: [point(0, depth), ...opening.filter(({ y }) => y > 0 && y < depth), point(half, 0)],
      front: opening[0],
      behind: [
        {
          outline: [
            ...back,
            point(half, 1),
            point(2, depth + 1),
            point(-2, depth + 1),
            point(-half, 1),
          ],
          paint: 'lining',
          part: Part.Inside,
        },
        { outline: ribbon(back, 2 * rise), paint: 'trim', tone: tone * 0.9, lift: 0.5 },
      ],
      over: [wing, flipped(wing)].map((outline) => ({
        outline,
        paint: 'trim',
        part: Part.Body,
        tone,
        lift: 0.9,
      })),
    };
  };

const roll: Draw = ({ between }, half) => {
  const [rise, top, gape] = [between(2, 11), half * between(0.75, 1), between(0.3, 2)];
  const rim = bothWays(
    bezier(point(0, gape - rise), point(top * 0.7, gape - rise), point(top, -rise)),
  );
  const base = bezier(point(0, 5), point(half * 0.8, 5), point(half, 0));
  return {
    edge: base.map(({ x, y }) => point(x, y - 0.5)),
    front: point(0, gape - rise),
    behind: [
      { outline: ellipse(point(0, -rise), top, gape + 0.2), paint: 'lining', part: Part.Inside },
    ],
    over: [
      { outline: [...rim, ...bothWays(base).reverse()], paint: 'trim', part: Part.Body, lift: 0.3 },
    ],
  };
};

const hood: Draw = ({ between, chance }, half) => {
  const rise = chance(0.55) ? between(18, 32) : between(5, 14);
  const [wide, lean, depth] = [between(9.5, 15.5), between(-4, 4), between(4, 10)];
  const side = (way: number, share: number, foot: Point[]) =>
    [
      ...foot,
      ...bezier(
        foot[foot.length - 1],
        point(1.3 * wide * share, -0.3 * rise),
        point(wide * share * 0.8, -rise * share ** 0.3),
        point(0, -rise * share ** 0.5),
      ),
    ].map(({ x, y }) => point(way * x - (lean * Math.min(y, 0)) / rise, y));
  const shape = (share: number, foot: Point[]) => [
    ...side(1, share, foot),
    ...side(-1, share, foot).reverse(),
  ];
  const opening = shape(between(0.3, 0.8), [point(0, depth - 1)]);
  const cord = (x: number) =>
    ribbon(
      bezier(
        point(x, depth),
        point(x + between(-4, 4), 18),
        point(x + between(-4, 4), between(20, 34)),
      ),
      0.7,
    );
  return {
    edge: [point(0, depth - 1), point(half, 0)],
    front: point(0, depth - 1),
    behind: [],
    over: [
      {
        outline: shape(1, bezier(point(0, depth + 1), point(half, depth), point(half + 3, 1))),
        paint: 'sleeve',
        part: Part.Hood,
        lift: 1,
      },
      { outline: opening, paint: 'lining', part: Part.Inside, tone: between(0.6, 1) },
      stitch([...opening, opening[0]], between(0.1, 0.5), 0.8),
      ...(chance(0.5)
        ? [-3, 3].map((x): Piece => ({
            outline: cord(x),
            paint: chance(0.5) ? 'trim' : [230, 230, 230],
            lift: 0.6,
          }))
        : []),
    ],
  };
};

export const NECKS: Record<NeckStyle, Draw> = {
  crew: plain(3, 11, 0.8),
  scoop: plain(9, 19, 0.9),
  v: plain(9, 24, 0.05),
  square: plain(7, 16, 1.1),
  collar: collared(false),
  lapels: collared(true),
  roll,
  hood,
};
