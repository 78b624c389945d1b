import { Region } from '../../body/types.ts';

export const FACIAL = [Region.Face];
export const SKIN = [Region.TorsoSkin, Region.LeftArm, Region.RightArm, Region.LegSkin];
/** The parts of a person from which light is read. Each is of one colour, or of one pattern all over. */
export const SURFACES = [FACIAL, SKIN, [Region.UpperCloth], [Region.LowerCloth]];

/** Added to a level before taking its logarithm, so that noise in black cloth is not read as light. */
export const BLACK_LEVEL = 20;
