import { type GarmentCut, hangsFromShoulders } from '@ar-clothing/contract';
import type { Models } from '../models/load-models.ts';
import { above } from '../raster/sets.ts';
import type { Mask, Picture } from '../raster/types.ts';
import { checkKind, checkProportions } from './checks/declared-cut.ts';
import { checkOutline, checkSize, checkUnworn } from './checks/photo.ts';
import { layOnCanvas } from './cutout/canvas.ts';
import { cutOut } from './cutout/cut-out.ts';
import { mayHaveStraps } from './cutout/faint-straps.ts';
import { withoutHanger } from './cutout/hanger.ts';
import { straighten } from './cutout/straighten.ts';
import { withoutBlemishes } from './blemishes.ts';
import { withLining } from './see-through.ts';
import { fitLowerShape } from './shape/lower.ts';
import { withStrapsAsWorn } from './shape/straps.ts';
import { fitUpperShape } from './shape/upper.ts';
import { makeTexture } from './texture.ts';
import type { Garment } from './types.ts';
import { deepenWhiteCollar } from './white-collar.ts';

/** Reads a flat-lay of the declared cut, or refuses it with `garment_unusable`. */
export async function readGarment(
  models: Pick<Models, 'sam' | 'poseDetector'>,
  image: Uint8Array,
  cut: GarmentCut,
): Promise<Garment> {
  const canvas = await layOnCanvas(image);
  const mask = await cutOut(models.sam, canvas, cut);
  await checkUnworn(models.poseDetector, canvas.picture, mask);
  return readCutOut(canvas.picture, mask, cut);
}

/** The stages that need no model. `mask` marks the garment in the picture. */
export async function readCutOut(picture: Picture, mask: Mask, cut: GarmentCut): Promise<Garment> {
  checkSize(mask);
  const laid = await straighten(picture, withoutHanger(picture, mask));
  checkOutline(laid);
  checkKind(laid, cut);
  const flat = mayHaveStraps(cut) ? withStrapsAsWorn(laid) : laid;
  const { shape, panels } = (hangsFromShoulders(cut.kind) ? fitUpperShape : fitLowerShape)(
    flat,
    cut,
  );
  checkProportions(shape, cut);
  const cloth = above(panels, 0);
  const lined = withLining(flat, cloth);
  if (shape.hangsFrom === 'waist')
    return { cut, texture: makeTexture(lined, panels), panels, shape };
  const texture = makeTexture(
    withoutBlemishes({ ...flat, picture: lined }, cloth, shape),
    panels,
    flat.cords,
  );
  deepenWhiteCollar(texture, shape.torso);
  return { cut, texture, panels, shape };
}
