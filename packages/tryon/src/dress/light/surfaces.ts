import { Region } from '../../body/types.ts';

export const FACE = [Region.Face];
export const SKIN = [Region.TorsoSkin, Region.LeftArm, Region.RightArm, Region.LegSkin];
/** The parts of a person from which light is read. Each is of one colour, or of one pattern all over. */
export const SURFACES = [FACE, SKIN, [Region.UpperCloth], [Region.LowerCloth]];

/** Added to a level before taking its logarithm, so that noise in black cloth is not read as light. */
export const BLACK_LEVEL = 20;

/** The luma of a picture's pixel, from 0 to 255. */
export const lightnessAt = (data: Uint8Array | Uint8ClampedArray, i: number): number =>
  0.3 * data[4 * i] + 0.59 * data[4 * i + 1] + 0.11 * data[4 * i + 2];
