import { headAxes } from '../../body/skeleton.ts';
import { type Body, Region } from '../../body/types.ts';
import { steps } from '../../geometry/series.ts';
import { colourDistance, rgbToLab } from '../../raster/lab.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { oncePerBody } from '../once-per-body.ts';
import { colourOf, medianRgb } from './pixels.ts';

/** With fewer of the 400 samples below the chin on skin than this, the neck is covered. */
const LEAST_NECK = 6;
/** A head covering this close in colour to the top is its hood, unless both are as dark as hair. */
const SAME_CLOTH = 13;
const DARK_HAIR = 28;

/** `covered` by a scarf or a high collar, `hooded`, or `bare`. */
export const neckOf = oncePerBody(({ photo, regions, pose }: Body) => {
  const head = headAxes(pose);
  const samples = (acrosses: number[], from: number, to: number, ...wanted: number[]) =>
    steps(from, to, 16)
      .flatMap((down) => acrosses.map((across) => head.at(across, down)))
      .filter((p) => inFrame(photo, p) && wanted.includes(regions.data[indexAt(photo, p)]))
      .map((p) => colourOf(photo, indexAt(photo, p)));
  const [wide, besideFace] = [
    steps(-1.6, 1.6, 25),
    steps(1.25, 1.85, 7).flatMap((across) => [-across, across]),
  ];
  const showsChin = inFrame(photo, head.at(0, 0));
  if (showsChin && samples(wide, 1.75, 2.5, Region.TorsoSkin).length < LEAST_NECK) return 'covered';
  const round = samples(besideFace, -0.3, 1.1, Region.Hair, Region.UpperCloth);
  const below = samples(wide, 2, 3.5, Region.UpperCloth);
  if (round.length < 20 || below.length < 20) return 'bare';
  const [hood, top] = [round, below].map((colours) => rgbToLab(medianRgb(colours)));
  const isSameCloth =
    colourDistance([0.25 * hood[0], hood[1], hood[2]], [0.25 * top[0], top[1], top[2]]) <
    SAME_CLOTH;
  return isSameCloth && Math.min(hood[0], top[0]) > DARK_HAIR ? 'hooded' : 'bare';
});
