import { type Body, isArm, Region } from '../../../body/types.ts';
import { dilate, erode } from '../../../raster/morphology.ts';
import { paintRuns, type Run } from '../../../raster/runs.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { maskOfRegion, regionRunsOf } from '../region-runs.ts';
import { straysOf } from './strays.ts';

/** The rim round a person that is not trusted as backdrop, and is renewed beside erased cloth. */
const RIM = { spans: 0.035, leastPixels: 8 };
/** Backdrop is trusted from this share of the rim outwards. */
const CLEAR_OF_RIM = 0.85;
/** A strip of backdrop whose half width is less than this share of the rim lies in the person's shade. */
const NARROWEST = 0.6;
/** In pixels: a person's soft edge. */
const FRINGE = 3;

export const rimOf = (span: number) => Math.max(RIM.leastPixels, RIM.spans * span);

/** Backdrop between hair and a raised arm. It lies in their shade, which outlasts the worn clothes. */
function nooksOf(body: Body): Run[] {
  const { width, data } = body.regions;
  return regionRunsOf(body)[Region.Background].flatMap(({ y, from, to }) => {
    if (from === 0 || to === width) return [];
    const ends = [data[y * width + from - 1], data[y * width + to]];
    if (!ends.includes(Region.Hair) || !ends.some(isArm)) return [];
    const isOpen = (x: number) =>
      data[(y - FRINGE) * width + x] === Region.Background &&
      data[(y + FRINGE) * width + x] === Region.Background;
    const nook = { y, from: from + FRINGE, to: to - FRINGE };
    while (nook.from < nook.to && !isOpen(nook.from)) nook.from++;
    while (nook.from < nook.to && !isOpen(nook.to - 1)) nook.to--;
    return nook.from < nook.to ? nook : [];
  });
}

/** Whether a pixel is backdrop past the person's soft edge. Where it is busy, their faint halo does not show on it. */
export const isPastEdge = ({ regions: { width, data } }: Body, i: number): boolean =>
  data[i] === Region.Background &&
  data[i - FRINGE] === Region.Background &&
  data[i + FRINGE] === Region.Background &&
  data[i - FRINGE * width] === Region.Background &&
  data[i + FRINGE * width] === Region.Background;

/** Backdrop that is clear of the person's rim. */
export const clearOf = oncePerBody((body: Body) => {
  const rim = rimOf(body.span);
  const backdrop = paintRuns(maskOfRegion(body, Region.Background), straysOf(body), 0);
  const wide = dilate(erode(backdrop, rim * (CLEAR_OF_RIM + NARROWEST)), rim * NARROWEST);
  return paintRuns(wide, nooksOf(body));
});
