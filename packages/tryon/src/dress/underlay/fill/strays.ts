import { type Body, Region } from '../../../body/types.ts';
import { mix } from '../../../geometry/scalar.ts';
import type { Run } from '../../../raster/runs.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, rgbGap } from '../pixels.ts';
import { regionRunsOf } from '../region-runs.ts';

/** In spans: strays are looked for this far from the worn cloth, and the backdrop is read as far again. */
const REACH = 0.13;
/** In levels: plain backdrop stays this near an even slope. */
const PLAIN = 6;
/** In levels: what is so much `lighter` or `darker` than plain backdrop, or `tinted`, or a darker `line`, is no shadow on it. */
const STRAY = { lighter: 9, darker: 45, tinted: 12, line: 5 };
/** In spans: what runs on this far up or down is a part of the room. */
const UPRIGHT = 0.45;
/** In pixels: a stray's blurred edge. */
const FRINGE = 2;

/** A stretch of backdrop with something on it, beside the pixel of worn cloth at `anchor`. */
export interface Stray extends Run {
  anchor: number;
}

/** Whether what is at a pixel, and not at the `plain` one beside it, runs on above or below, as a door frame does. */
function isUpright({ photo, regions, span }: Body, index: number, plain: number): boolean {
  const colour = colourOf(photo, index);
  const contrast = rgbGap(colour, colourOf(photo, plain));
  return [-1, 1].some((way) => {
    const further = index + way * Math.round(UPRIGHT * span) * photo.width;
    return (
      regions.data[further] === Region.Background &&
      rgbGap(colour, colourOf(photo, further)) < 0.5 * contrast
    );
  });
}

/** How many pixels from the cloth at `edge` the last stray one lies, going one `way` along the row. */
function strayLength(body: Body, edge: number, way: number, reach: number): number {
  const { regions } = body;
  const { data } = body.photo;
  const near = 4 * (edge + way * reach);
  const far = 4 * (edge + 2 * way * reach);
  for (let n = 2 * reach; n > 0; n--) {
    const i = edge + way * n;
    if (regions.data[i] !== Region.Background) return 0;
    const slope = Math.max(0, n / reach - 1);
    const red = data[4 * i] - mix(data[near], data[far], slope);
    const blue = data[4 * i + 2] - mix(data[near + 2], data[far + 2], slope);
    if (n >= reach) {
      if (Math.abs(red) > PLAIN || Math.abs(blue) > PLAIN) return 0;
      continue;
    }
    const level = (red + blue) / 2;
    const line = Math.min(data[4 * (i - FRINGE) + 2], data[4 * (i + FRINGE) + 2]) - data[4 * i + 2];
    if (
      line > STRAY.line ||
      level > STRAY.lighter ||
      level < -STRAY.darker ||
      Math.abs(red - blue) > STRAY.tinted
    )
      return n > FRINGE && !isUpright(body, i, edge + way * reach) ? n + FRINGE : 0;
  }
  return 0;
}

/** What passed for plain backdrop beside the worn clothes: a corner of them, a wisp of hair, a compressed photo's ringing. */
export const straysOf = oncePerBody((body: Body): Stray[] => {
  const { width, data } = body.regions;
  const strays: Stray[] = [];
  const isCloth = (i: number) => data[i] === Region.UpperCloth || data[i] === Region.LowerCloth;
  for (const { y, from, to } of regionRunsOf(body)[Region.Background]) {
    const reach = Math.floor(Math.min(REACH * body.span, (to - from) / 2 - FRINGE));
    if (reach < 0.5 * REACH * body.span) continue;
    const [before, after] = [y * width + from - 1, y * width + to];
    const first = from > 0 && isCloth(before) ? strayLength(body, before, 1, reach) : 0;
    const last = to < width && isCloth(after) ? strayLength(body, after, -1, reach) : 0;
    if (first > 0) strays.push({ y, from, to: from + first, anchor: before });
    if (last > 0) strays.push({ y, from: to - last, to, anchor: after });
  }
  return strays;
});
