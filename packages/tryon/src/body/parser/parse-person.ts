import { planesOf } from '../../models/head.ts';
import type { Models } from '../../models/load-models.ts';
import { fromPicture, toPicture } from '../../picture/open.ts';
import { scale } from '../../geometry/point.ts';
import type { Box } from '../../raster/box.ts';
import type { Field, Picture } from '../../raster/types.ts';
import type { Posed } from '../pose/find-pose.ts';
import { movePose } from '../skeleton.ts';
import type { Pose } from '../types.ts';
import { hintsOf } from './hints.ts';
import { boxRoundPerson, setScene } from './scene.ts';

/** The parser's answer, on a grid of cells that is stretched over a box of the photo. */
export interface Parse {
  box: Box;
  /** Each cell's probability of each `Part`. */
  chances: Field[];
  /** Each cell's colour. */
  cells: Picture;
  /** In cells. */
  pose: Pose;
}

export async function parsePerson(models: Models, photo: Picture, posed: Posed): Promise<Parse> {
  const box = boxRoundPerson(photo, posed);
  const scene = await setScene(photo, posed, box);
  const hints = await hintsOf(models.personMask, scene);
  const embedding = await models.embed(scene.picture, scene.picture);
  const chances = planesOf((await models.bodyParser(embedding, hints)).probabilities);
  const [{ width, height }] = chances;
  return {
    box,
    chances,
    cells: await toPicture(fromPicture(scene.picture).resize(width, height, { kernel: 'linear' })),
    pose: movePose(scene.pose, (at) => scale(at, width / scene.picture.width)),
  };
}
