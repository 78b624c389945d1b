import type { Body } from '../../../body/types.ts';
import type { Pair } from '../../../geometry/point.ts';
import type { Figure } from '../../figure/types.ts';
import type { Leg } from './legs.ts';
import type { Seat } from './seat.ts';

/** Whoever trousers or a skirt are fitted to. */
export interface Wearer {
  body: Body;
  figure: Figure;
  legs: Pair<Leg>;

  seat: Seat;
}
