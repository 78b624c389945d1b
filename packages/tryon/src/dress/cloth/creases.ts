import type { Body } from '../../body/types.ts';
import { scatter } from '../../geometry/noise.ts';
import { cross, distance, point, SIDES, subtract, type Point } from '../../geometry/point.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { bendOf, frameAt, reachAt } from '../figure/limb.ts';
import { SIGN, stepFrom } from '../figure/probe.ts';
import { onTrunk, sliceAt } from '../figure/trunk.ts';
import type { Figure, Limb } from '../figure/types.ts';
import type { Crease } from './relief.ts';

/** A place on the cloth: `across` runs from -1 to 1, and `along` is in the surface's own measure. */
type Place = [across: number, along: number];
type Surface = (across: number, along: number) => Point;

/** Creases of one kind, spread evenly from a first to a last, each a little off its place. */
interface Family {
  count: number;
  from: [first: Place, last: Place];
  to: [first: Place, last: Place];
  /** In spans, at each end. */
  widths: [number, number];
  steepness: number;
  /** How far each sags towards the hem, as a share of its length. */
  sag?: number;
  peak?: number;
}

/** How far each crease strays from its family: across, in places of the family, in size, and in bow. */
const STRAY = { across: 0.16, place: 0.4, size: 0.4, bow: 0.05 };

function lay(family: Family, surface: Surface, span: number, seed: number): Crease[] {
  const { count, widths, steepness, sag = 0, peak = 0.3 } = family;
  return Array.from({ length: count }, (_, n) => {
    const stray = (k: number) => scatter(Math.round(seed) + 131 * n, 17 * k + count);
    const share = (n + 0.5 + STRAY.place * stray(0)) / count;
    const place = ([first, last]: Family['from'], k: number): Place => [
      mix(first[0], last[0], share + (STRAY.place * stray(k)) / count) +
        (k - 1) * STRAY.across * stray(k + 2),
      mix(first[1], last[1], share + (STRAY.place * stray(k)) / count),
    ];
    const [start, end] = [place(family.from, 1), place(family.to, 2)];
    const [from, to] = [surface(...start), surface(...end)];
    const down = subtract(surface(start[0], start[1] + 0.05), from);
    const size = 1 + STRAY.size * stray(5);
    return {
      from,
      to,
      bow: sag * Math.sign(cross(subtract(to, from), down)) + STRAY.bow * stray(6),
      widths: [widths[0] * span * size, widths[1] * span * size],
      steepness: steepness * (1 + STRAY.size * stray(7)),
      peak,
    };
  });
}

/** The folds of a top or dress whose hem is at a depth. */
export function trunkCreases(
  { span, pose }: Body,
  { trunk, arms }: Figure,
  hemDepth: number,
): Crease[] {
  const hem = hemDepth / span;
  const waist = Math.min(hem, trunk.depth.hip / span);
  return SIDES.flatMap((side) => {
    const other = side === 'left' ? 'right' : 'left';
    const surface: Surface = (across, along) =>
      onTrunk(
        trunk,
        SIGN[side] * across * sliceAt(trunk, Math.max(along, 0.5) * span).reach[side],
        along * span,
      );
    const raised = smoothstep(0.85, 0, frameAt(arms[side], 0).along.y);
    const lengthOf = (each: typeof side) => distance(pose.shoulder[each], pose.hip[each]);
    const squeezed = smoothstep(-0.06, 0.1, (lengthOf(other) - lengthOf(side)) / span);
    const families: Family[] = [
      // Pinched in front of the armpit.
      {
        count: 2,
        from: [
          [1, 0.5],
          [1.05, 0.42],
        ],
        to: [
          [0.55, 0.15],
          [0.8, -0.02],
        ],
        widths: [0.012, 0.035],
        steepness: 0.6,
        sag: 0.08,
      },
      // Pulled from under the arm towards the belly.
      {
        count: 2,
        from: [
          [0.95, 0.4],
          [1.1, 0.6],
        ],
        to: [
          [0.3 - 0.6 * raised, 1.15],
          [0.65 - 0.6 * raised, 1.4],
        ],
        widths: [0.02, 0.06],
        steepness: mix(0.55, 0.8, raised),
        sag: 0.06,
      },
      // Hanging from the chest.
      {
        count: 2,
        from: [
          [0.35, 0.55],
          [0.8, 0.6],
        ],
        to: [
          [0.05, hem + 0.45],
          [0.95, hem + 0.45],
        ],
        widths: [0.035, 0.1],
        steepness: 0.36,
        peak: 0.65,
      },
      // Gathered above the hip, most on the side that the body leans to.
      {
        count: 3,
        from: [
          [1.25, waist - 0.7],
          [1.25, waist - 0.2],
        ],
        to: [
          [0.2, waist - 0.3],
          [-0.2, waist - 0.08],
        ],
        widths: [0.02, 0.045],
        steepness: mix(0.2, 0.65, squeezed),
        sag: 0.07,
      },
    ];
    return families.flatMap((family, n) =>
      lay(family, surface, span, pose.shoulder[side].x + 1000 * n),
    );
  });
}

/** The folds of a sleeve that ends at a position along the arm. */
export function sleeveCreases(arm: Limb, end: number, span: number): Crease[] {
  const { angle, inside } = bendOf(arm);
  const surface: Surface = (across, along) => {
    const { centre, out } = frameAt(arm, along);
    return stepFrom(
      centre,
      out,
      across * (reachAt(arm, across > 0 ? 'outer' : 'inner', along) + 0.03 * span),
    );
  };
  const bent = smoothstep(0.2, 1.3, angle);
  const crook = inside === 'outer' && angle > 0.4 ? 1 : -1;
  const families: Family[] = [
    // From the armpit round the arm.
    {
      count: 2,
      from: [
        [-1.2, 0.42],
        [-1.2, 0.55],
      ],
      to: [
        [0.7, 0],
        [1, 0.3],
      ],
      widths: [0.015, 0.05],
      steepness: 0.5,
      sag: 0.08,
    },
    // Hanging from the shoulder.
    {
      count: 1,
      from: [
        [0.3, 0.1],
        [0.7, 0.1],
      ],
      to: [
        [-0.6, 1],
        [0, 1],
      ],
      widths: [0.025, 0.055],
      steepness: 0.45,
      peak: 0.55,
    },
  ];
  if (end > 1)
    families.push(
      // Fanning out of the crook of the elbow.
      {
        count: 4,
        from: [
          [1.4 * crook, 0.8],
          [1.4 * crook, 1.15],
        ],
        to: [
          [-0.9 * crook, 0.62],
          [-0.9 * crook, 1.35],
        ],
        widths: [0.014, 0.04],
        steepness: mix(0.55, 1, bent),
        sag: 0.06,
      },
      // Stacked above the cuff.
      {
        count: 2,
        from: [
          [1.5, end - 0.55],
          [1.5, end - 0.25],
        ],
        to: [
          [-1.3, end - 0.35],
          [-1.3, end - 0.12],
        ],
        widths: [0.018, 0.035],
        steepness: 0.55,
        sag: 0.08,
        peak: 0.4,
      },
    );
  return families.flatMap((family, n) => lay(family, surface, span, arm.joints[1].x + 1000 * n));
}
