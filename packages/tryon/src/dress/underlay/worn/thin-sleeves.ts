import { type Body, Region } from '../../../body/types.ts';
import { SIDES } from '../../../geometry/point.ts';
import { smoothSeries } from '../../../geometry/series.ts';
import type { Run } from '../../../raster/runs.ts';
import { SIGN } from '../../figure/probe.ts';
import { regionRunsOf } from '../region-runs.ts';

/** In spans: a sleeve that shows less than `width` beside the hip is a sliver, and its wrinkles are up to `wrinkle` long. */
const SLIVER = { width: 0.11, wrinkle: 0.09 };
/** In pixels: this much of it is always left. */
const LEAST = 3;

/** The wrinkles on a worn sleeve that only peeps out from behind the hip, which would make it look torn. */
export function wrinklesOf(body: Body): Run[] {
  const { regions, span } = body;
  const reach = Math.ceil(SLIVER.wrinkle * span);
  return SIDES.flatMap((side) => {
    const sign = SIGN[side];
    const edgeOf = ({ from, to }: Run) => (sign < 0 ? from : to - 1);
    const slivers = regionRunsOf(body)[Region.UpperCloth].filter((run) => {
      const [edge, width] = [run.y * regions.width + edgeOf(run), run.to - run.from];
      return (
        width < SLIVER.width * span &&
        regions.data[edge + sign] === Region.Background &&
        regions.data[edge - sign * width] === Region.LowerCloth
      );
    });
    if (slivers.length < 3 * reach) return [];
    const edges = slivers.map((run) => sign * edgeOf(run));
    const innermost = edges.map((_, n) =>
      Math.min(...edges.slice(Math.max(0, n - reach), n + reach + 1)),
    );
    const smooth = smoothSeries(innermost, Math.ceil(0.4 * reach * reach));
    return slivers.flatMap(({ y, from, to }, n) => {
      const cut = Math.min(Math.round(edges[n] - smooth[n]), to - from - LEAST);
      if (cut <= 0) return [];
      return sign < 0 ? { y, from, to: from + cut } : { y, from: to - cut, to };
    });
  });
}
