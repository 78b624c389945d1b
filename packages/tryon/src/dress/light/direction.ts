import { type Body, Region } from '../../body/types.ts';
import { clamp } from '../../geometry/scalar.ts';
import { interpolate, median, steps } from '../../geometry/series.ts';
import { lumaAt } from '../../raster/colour.ts';
import { BLACK_LEVEL, FACIAL, SKIN, SURFACES } from './surfaces.ts';

/** How the photo's light falls across the body. */
export interface Direction {
  /** From -1 (lit from the picture's left) to 1 (from its right). */
  sideLight: number;
  /** How much darker the body is at its outline: 0 against the light, 1 in a studio, 2 under one lamp. */
  falloff: number;
}

/** In spans: the narrowest stretch of a surface that shows how it is lit, and the gap between rows. */
const NARROWEST = 0.14;
const ROW_GAP = 0.03;
/** Where across a stretch each part is sampled, from either end. */
const PART = {
  flank: steps(0.08, 0.35, 5),
  rim: steps(0.06, 0.15, 5),
  middle: steps(0.35, 0.5, 5),
};
/** The log of the right flank's lightness over the left's under full side light, and the most that one surface counts for. */
const SIDE = { full: 0.26, most: 0.4 };
/** The log of skin's lightness at its middle over that at its rim, for a falloff of 0, 1 and 2. */
const RIM = [-0.08, 0.11, 0.33];

/** Compares the sides, middle and rim of each stretch of face, skin and clothes along the rows. */
export function readDirection({ photo, regions: { width, height, data }, span }: Body): Direction {
  const stretches: { region: number; side: number; rim: number }[] = [];
  for (let y = 0; y < height; y += Math.ceil(ROW_GAP * span)) {
    for (let start = y * width, end = start; start < (y + 1) * width; start = end) {
      while (end < (y + 1) * width && data[end] === data[start]) end++;
      if (end - start < NARROWEST * span || data[start] === Region.Background) continue;
      const from = (edge: number, other: number, part: number[]) =>
        part.reduce(
          (sum, t) => sum + BLACK_LEVEL + lumaAt(photo.data, Math.floor(edge + t * (other - edge))),
          0,
        );
      const both = (part: number[]) => from(start, end, part) + from(end, start, part);
      stretches.push({
        region: data[start],
        side: Math.log(from(end, start, PART.flank) / from(start, end, PART.flank)),
        rim: Math.log(both(PART.middle) / both(PART.rim)),
      });
    }
  }
  /** The mean of the surfaces' medians. */
  const vote = (surfaces: number[][], measure: 'side' | 'rim') =>
    surfaces
      .map((regions) =>
        median(
          stretches.filter(({ region }) => regions.includes(region)).map((each) => each[measure]),
        ),
      )
      .filter(Number.isFinite)
      .reduce((sum, ratio, _, all) => sum + clamp(ratio, -SIDE.most, SIDE.most) / all.length, 0);
  return {
    // The face counts twice: it is round, and faces the camera.
    sideLight: clamp(vote([FACIAL, ...SURFACES], 'side') / SIDE.full, -1, 1),
    falloff: interpolate(RIM, [0, 1, 2], vote([FACIAL, SKIN], 'rim')),
  };
}
