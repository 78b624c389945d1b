import { mix } from '../../../geometry/scalar.ts';
import { interpolate } from '../../../geometry/series.ts';
import type { Figure } from '../../figure/types.ts';

/** By position on the legs: how far the front of the cloth faces up, standing and seated. */
const UPTURN = {
  at: [-0.35, -0.1, 0.18, 0.45, 0.85, 1, 1.2, 1.7],
  standing: [0.15, 0.1, -0.25, 0.1, 0, 0.1, -0.2, -0.25],
  seated: [-0.4, -0.3, 0.2, 0.55, 0.55, 0.25, -0.4, -0.45],
};

export const upturnAt = ({ seated }: Figure, position: number): number =>
  mix(
    interpolate(UPTURN.at, UPTURN.standing, position),
    interpolate(UPTURN.at, UPTURN.seated, position),
    seated,
  );
