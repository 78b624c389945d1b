import { armBones } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { type Point, point, SIDES } from '../../../geometry/point.ts';
import { nearestOn } from '../../../geometry/polyline.ts';
import { hullOf } from '../../../raster/hull.ts';
import type { Run } from '../../../raster/runs.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, colourOfRegion, rgbGap } from '../pixels.ts';
import { regionRunsOf } from '../region-runs.ts';

/** In levels: garments this near in colour have no edge to find, and a pixel this far `off` is not the top. */
const ALIKE = { garments: 45, off: 75 };
/** If a larger share of what an even hem would take in is off the top's colour, the ragged hem is real. */
const MOST_OFF = 0.12;
/** In spans: cloth this near a sleeved forearm is its sleeve. */
const SLEEVE = 0.16;

/** Where the top, sleeves aside, lies straight above the lower garment. */
function hemOf(body: Body): Run[] {
  const { regions, pose, span, wornSleeve } = body;
  const forearms = SIDES.filter((side) => wornSleeve[side] > 1).map((side) =>
    armBones(pose, side).slice(1),
  );
  const points: Point[] = [];
  for (const { y, from, to } of regionRunsOf(body)[Region.UpperCloth]) {
    for (let x = from; x < to; x++)
      if (regions.data[(y + 1) * regions.width + x] === Region.LowerCloth) points.push(point(x, y));
  }
  return points
    .filter((p) => forearms.every((bones) => nearestOn(bones, p).distance > SLEEVE * span))
    .map(({ x, y }) => ({ y, from: x, to: x + 1 }));
}

/**
 * The body, with the notches in its top's hem filled in where top and trousers are of one colour.
 * The line between them is then a guess, and would look torn over new trousers.
 */
export const withEvenHem = oncePerBody((body: Body): Body => {
  const { photo, regions } = body;
  const topColour = colourOfRegion(body, Region.UpperCloth);
  if (!(rgbGap(topColour, colourOfRegion(body, Region.LowerCloth)) < ALIKE.garments)) return body;
  const hem = hemOf(body);
  if (hem.length === 0) return body;
  const notches: number[] = [];
  for (const { y, from, to } of hullOf(hem)) {
    for (let i = y * regions.width + from; i < y * regions.width + to; i++)
      if (regions.data[i] === Region.LowerCloth) notches.push(i);
  }
  const off = notches.filter((i) => rgbGap(colourOf(photo, i), topColour) > ALIKE.off);
  if (off.length > MOST_OFF * notches.length) return body;
  const labels = new Uint8Array(regions.data);
  for (const i of notches) labels[i] = Region.UpperCloth;
  return { ...body, regions: { ...regions, data: labels } };
});
