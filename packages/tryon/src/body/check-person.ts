import { TryOnFailure } from '../failure.ts';
import type { Point } from '../geometry/point.ts';
import { steps } from '../geometry/series.ts';
import { area, maskOfLabels } from '../raster/create.ts';
import { indexAt, inFrame } from '../raster/resample.ts';
import { nobodyFound } from './pose/find-pose.ts';
import { headAxes, onTorso } from './skeleton.ts';
import { type Body, Region, SKIN_REGIONS } from './types.ts';

/** In square spans: even a veiled person shows this much skin or hair. */
const SOME_SKIN = 0.02;
/** Of the place where the face should be: with less skin and phone than this, no face shows. */
const SOME_FACE = 0.15;
/** With more hair there than this, it is the back of the head, whichever way the joints face. */
const MOSTLY_HAIR = 0.75;

const lattice = (at: (across: number, down: number) => Point): Point[] =>
  steps(-1, 1, 9).flatMap((across) => steps(0, 1, 9).map((down) => at(across, down)));

/** The share of these points that show one of the regions. It is NaN if none is in frame. */
function shareOf({ regions }: Body, points: Point[], ...wanted: number[]): number {
  const shown = points.filter((each) => inFrame(regions, each));
  return (
    shown.filter((each) => wanted.includes(regions.data[indexAt(regions, each)])).length /
    shown.length
  );
}

/** Refuses what only stands like a person, such as a toy or a hung shirt, and a person's back. */
export function checkPerson(body: Body, facesCamera: boolean): void {
  const trunk = lattice((across, down) => onTorso(body.pose, 0.7 * across, down));
  const human = area(maskOfLabels(body.regions, ...SKIN_REGIONS, Region.Hair)) / body.span ** 2;
  if (human < SOME_SKIN || shareOf(body, trunk, Region.Background) > 0.5) throw nobodyFound();

  const head = headAxes(body.pose);
  const face = lattice((across, down) => head.at(0.7 * across, 1.3 * down));
  const showsFace = shareOf(body, face, Region.Face, Region.Carried) > SOME_FACE;
  if (!showsFace && (!facesCamera || shareOf(body, face, Region.Hair) > MOSTLY_HAIR)) {
    throw new TryOnFailure(
      'body_not_visible',
      'This photo shows you from behind. Face the camera, so that the front of the garment can be shown.',
      'back_view',
    );
  }
}
