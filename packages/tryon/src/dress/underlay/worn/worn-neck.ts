import { headAxes } from '../../../body/skeleton.ts';
import { type Body, Region } from '../../../body/types.ts';
import { distance } from '../../../geometry/point.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { steps } from '../../../geometry/series.ts';
import { boxAround, eachInBox } from '../../../raster/box.ts';
import { newMask } from '../../../raster/create.ts';
import { colourDistance, rgbToLab } from '../../../raster/lab.ts';
import { indexAt, inFrame } from '../../../raster/resample.ts';
import type { Mask } from '../../../raster/types.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, medianRgb } from '../pixels.ts';

/** With fewer of the 400 samples below the chin on skin than this, the neck is covered. */
const LEAST_NECK = 6;
/** A head covering this close in colour to the top is its hood, unless both are as dark as hair. */
const SAME_CLOTH = 10;
const DARK_HAIR = 28;
/** Hair shows inside a hood, so only this share of what lies beside the face need be cloth. */
const LEAST_HOOD = 0.35;
/** The oval that a hood fills, in the head's own units. */
const HOOD = { halfWidth: 2.2, middle: 1.4, halfHeight: 2.1 };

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
  const top = rgbToLab(medianRgb(below));
  const sameCloth = round
    .map(rgbToLab)
    .filter(
      (hood) =>
        Math.min(hood[0], top[0]) > DARK_HAIR &&
        colourDistance([0.25 * hood[0], hood[1], hood[2]], [0.25 * top[0], top[1], top[2]]) <
          SAME_CLOTH,
    );
  return sameCloth.length > LEAST_HOOD * round.length ? 'hooded' : 'bare';
});

/** Soft coverage of a raised hood where it rests on the shoulders, with the neck inside it. */
export const hoodOf = oncePerBody(({ pose, regions }: Body): Mask => {
  const head = headAxes(pose);
  const hood = newMask(regions);
  const centre = head.at(0, HOOD.middle);
  const reach = distance(centre, head.at(HOOD.halfWidth, HOOD.middle));
  eachInBox(boxAround([centre], reach, regions), regions, (_, i, x, y) => {
    if (
      regions.data[i] !== Region.UpperCloth &&
      regions.data[i] !== Region.TorsoSkin &&
      regions.data[i] !== Region.Hair
    )
      return;
    const out = Math.hypot(
      head.across(x, y) / HOOD.halfWidth,
      (head.down(x, y) - HOOD.middle) / HOOD.halfHeight,
    );
    hood.data[i] = 255 * smoothstep(0, 2, (1 - out) * reach);
  });
  return hood;
});
