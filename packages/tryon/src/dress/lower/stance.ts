import { Region, type Body } from '../../body/types.ts';
import { between, distance, type Pair, type Point, SIDES, turned } from '../../geometry/point.ts';
import { mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate } from '../../geometry/series.ts';
import { stepFrom, walk } from '../figure/probe.ts';
import { sliceAt } from '../figure/trunk.ts';
import type { Figure } from '../figure/types.ts';
import type { Leg } from './legs.ts';

/** How far along the thigh the legs part. */
export const CROTCH = 0.24;
/** The thighs' drop over the shins' length when someone stands, and when they sit or lunge. */
const THIGH_DROP = { standing: 0.8, seated: 0.5 };
/** In spans: how far below the model's fork a seated person's may be. */
const LOWEST_FORK = 0.14;
/** By position on the legs: how far the front of the cloth faces up, standing and seated. */
const UPTURN = {
  at: [-0.35, -0.1, 0.18, 0.45, 0.85, 1, 1.2, 1.7],
  standing: [0.15, 0.1, -0.25, 0.1, 0, 0.1, -0.2, -0.25],
  seated: [-0.4, -0.3, 0.2, 0.55, 0.55, 0.25, -0.4, -0.45],
};
const ON_LAP = [Region.LowerCloth, Region.UpperCloth, Region.LeftArm, Region.RightArm];

/** How the legs are held. */
export interface Stance {
  /** From 0 to 1: how far the thighs are raised, as when sitting. */
  seated: number;
  /** Where the legs part, in the photo. */
  fork: Point;
}

export const upturnAt = ({ seated }: Stance, position: number): number =>
  mix(
    interpolate(UPTURN.at, UPTURN.standing, position),
    interpolate(UPTURN.at, UPTURN.seated, position),
    seated,
  );

export function stanceOf(body: Body, { trunk }: Figure, legs: Pair<Leg>): Stance {
  const drops = SIDES.map((side) => {
    const [hip, knee, ankle] = [0, 1, 2].map((position) => legs[side](position).centre);
    return (knee.y - hip.y) / distance(knee, ankle);
  });
  const seated = smoothstep(THIGH_DROP.standing, THIGH_DROP.seated, (drops[0] + drops[1]) / 2);

  const [left, right] = SIDES.map((side) => legs[side](CROTCH)).map(({ centre, out, inner }) =>
    stepFrom(centre, out, -inner),
  );
  // Someone who sits shows the seat of their trousers below their thighs.
  const down = turned(sliceAt(trunk, trunk.depth.hip).across);
  const { length } = walk(body, between(left, right), down, ON_LAP, LOWEST_FORK * body.span);
  return { seated, fork: stepFrom(between(left, right), down, seated * length) };
}
