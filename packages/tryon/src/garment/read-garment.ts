import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import type { Models } from '../models/load-models.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { checkCutOut } from './checks.ts';
import { layOnCanvas } from './cutout/canvas.ts';
import { cutOut } from './cutout/cut-out.ts';
import { withoutHanger } from './cutout/hanger.ts';
import { straighten } from './cutout/straighten.ts';
import { findLabel } from './label.ts';
import { fitLowerShape } from './shape/lower.ts';
import { fitUpperShape } from './shape/upper.ts';
import { makeTexture } from './texture.ts';
import type { Garment } from './types.ts';

/** Reads a flat-lay of the declared cut, or refuses it with `garment_unusable`. */
export async function readGarment(
  models: Pick<Models, 'sam'>,
  image: Uint8Array,
  cut: GarmentCut,
): Promise<Garment> {
  const canvas = await layOnCanvas(image);
  const mask = await cutOut(models.sam, canvas, cut);
  checkCutOut(mask);
  return readCutOut(canvas.picture, mask, cut);
}

export async function readCutOut(picture: Picture, mask: Mask, cut: GarmentCut): Promise<Garment> {
  const flat = await straighten(picture, withoutHanger(picture, mask));
  const { shape, panels } = (hangsFromShoulders(cut.kind) ? fitUpperShape : fitLowerShape)(
    flat,
    cut,
  );
  const label =
    shape.hangsFrom === 'shoulders' ? findLabel(flat.picture, panels, shape.torso) : undefined;
  return { cut, texture: makeTexture(flat.picture, panels, label), panels, shape };
}
