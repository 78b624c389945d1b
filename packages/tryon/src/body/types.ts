import type { Pair, Point } from '../geometry/point.ts';
import type { Mask, Picture } from '../raster/types.ts';

export interface Joint extends Point {
  /** From 0 to 1. A joint that is hidden or out of frame still has an estimated position. */
  visibility: number;
  /** Depth in pixels, from the hips; smaller is nearer the camera. */
  z: number;
}

export interface Pose {
  nose: Joint;
  eye: Pair<Joint>;
  ear: Pair<Joint>;
  mouth: Pair<Joint>;
  shoulder: Pair<Joint>;
  elbow: Pair<Joint>;
  wrist: Pair<Joint>;
  knuckles: Pair<Joint>;
  hip: Pair<Joint>;
  knee: Pair<Joint>;
  ankle: Pair<Joint>;
  toe: Pair<Joint>;
}

export const Region = {
  Background: 0,
  Hair: 1,
  Face: 2,
  /** Bare neck, chest and midriff. */
  TorsoSkin: 3,
  /** The worn top, jacket or dress, sleeves included. */
  UpperCloth: 4,
  LowerCloth: 5,
  /** Bare arm and hand. */
  LeftArm: 6,
  RightArm: 7,
  LegSkin: 8,
  Shoes: 9,
  /** A headscarf, hat, scarf, dupatta or shawl. */
  Scarf: 10,
  /** A bag and its strap, a phone, or anything else that is held. */
  Carried: 11,
} as const;

/** Which garment a pixel of `Region.UpperCloth` belongs to. */
export const Layer = {
  None: 0,
  Top: 1,
  /** A coat, jacket or cardigan. */
  Coat: 2,
  /** A dress, kameez or abaya, all the way down. */
  Dress: 3,
} as const;

export const ARM_REGION: Pair<number> = { left: Region.LeftArm, right: Region.RightArm };

export const SKIN_REGIONS: readonly number[] = [
  Region.Face,
  Region.TorsoSkin,
  Region.LeftArm,
  Region.RightArm,
  Region.LegSkin,
];

export const isArm = (region: number): boolean =>
  region === Region.LeftArm || region === Region.RightArm;

/** A photo, read once. Points are in the photo's pixels. */
export interface Body {
  photo: Picture;
  pose: Pose;
  /** The body's scale: the distance between the shoulder joints, were they square to the camera. */
  span: number;
  /** The `Region` of each pixel. */
  regions: Mask;
  /** The `Layer` of each pixel. */
  layers: Mask;
  /** How sure each pixel's region is, from 0 to 255. */
  confidence: Mask;
  /** Soft coverage of hair, strands included. */
  hair: Mask;
  /** The person's skin in this light, as sRGB. */
  skinTone: [number, number, number];
  /** Where the worn sleeve ends: 0 at the shoulder, 1 at the elbow, 2 at the wrist, or a little past it. */
  wornSleeve: Pair<number>;
  /** Where the worn hem ends: 0 at the hip, 1 at the knee, 2 at the ankle. */
  wornHem: Pair<number>;
}
