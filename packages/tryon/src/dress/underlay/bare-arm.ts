import { ARM_REGION, type Body } from '../../body/types.ts';
import { distance, type Side } from '../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { interpolate, median, smoothSeries, steps } from '../../geometry/series.ts';
import { type Edge, reachAt } from '../figure/limb.ts';
import type { Figure, Limb } from '../figure/types.ts';
import { edgesAt } from './bare-limb.ts';

/** A bare arm's radius in spans, from the shoulder over the deltoid to the wrist. */
const ARM = {
  at: [0, 0.22, 0.5, 0.8, 1, 1.25, 2],
  radius: [0.15, 0.158, 0.143, 0.132, 0.122, 0.124, 0.078],
};
const GIRTH = { least: 0.75, most: 1.7 };
const POSITIONS = steps(0, 2, 49);
/** The arm is measured this far past the worn cuff. */
const PAST_CUFF = [0.08, 0.12, 0.16];

const modelRadius = (span: number, position: number) =>
  span * interpolate(ARM.at, ARM.radius, position);

/** The arm inside its sleeve: it runs from the tip of the shoulder into the skin below the cuff. */
export function bareArm(body: Body, figure: Figure, side: Side): Limb {
  const { span } = body;
  const arm = figure.arms[side];
  const cuff = body.wornSleeve[side];
  const measure = (position: number) =>
    edgesAt(body, arm, position, [ARM_REGION[side]], 0.3 * span);
  const crossings = PAST_CUFF.flatMap((past) => measure(cuff + past) ?? []);
  const from = cuff + PAST_CUFF[1];
  const atCuff = (edge: Edge) =>
    crossings.length ? median(crossings.map((each) => each[edge])) : modelRadius(span, from);
  const girth = clamp(
    (atCuff('outer') + atCuff('inner')) / 2 / modelRadius(span, from),
    GIRTH.least,
    GIRTH.most,
  );
  const cap = distance(arm.joints[0], figure.shoulders[side].tip) - 0.012 * span;

  const edgeOf = (edge: Edge) =>
    POSITIONS.map((position) => {
      if (position > from)
        return mix(
          atCuff(edge),
          reachAt(arm, edge, position),
          smoothstep(from, from + 0.25, position),
        );
      const start = edge === 'outer' ? cap - girth * modelRadius(span, 0) : 0;
      const end = atCuff(edge) - girth * modelRadius(span, from);
      const reach = girth * modelRadius(span, position) + mix(start, end, position / from);
      return edge === 'outer' && position < cuff - 0.1
        ? Math.min(reach, reachAt(arm, edge, position))
        : reach;
    });
  return {
    ...arm,
    outer: smoothSeries(edgeOf('outer'), 4),
    inner: smoothSeries(edgeOf('inner'), 4),
  };
}
