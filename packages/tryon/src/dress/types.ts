import type { GarmentCut } from '@ar-clothing/contract';
import type { Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import type { Pair } from '../geometry/point.ts';
import type { Mask, Picture } from '../raster/types.ts';
import type { Mesh } from './cloth/mesh.ts';
import type { Crease } from './cloth/relief.ts';
import type { Figure } from './figure/types.ts';
import type { Scene } from './light/scene.ts';

/** One panel of the garment, and where it goes on the photo. */
export interface Piece {
  /** The `Panel` whose pixels it shows. */
  panel: number;
  mesh: Mesh;
  creases: Crease[];
  /** A sleeve lies on its arm; all other cloth lies beneath the arms. */
  isSleeve: boolean;
  /** It runs on into the pieces before it, so it casts no shadow on them. */
  isFlush?: boolean;
  /** It stands off the legs as a skirt does, and casts a long shadow on them. */
  hangsFree?: boolean;
}

/** A garment fitted to a body. */
export interface Fit {
  /** From back to front. */
  pieces: Piece[];
  /** Where the new sleeve ends: 0 at the shoulder (or with no sleeve), 1 at the elbow, 2 at the wrist. */
  sleeveEnd: Pair<number>;
  /** Where the new hem ends: -1 at the shoulders, 0 at the hip, 1 at the knee, 2 at the ankle. */
  hem: number;
  /** The worn top is so long that it would hide new trousers or a skirt, and goes inside them. */
  tucksTop?: boolean;
}

export interface UnderlayRequest {
  body: Body;
  figure: Figure;
  garment: Garment;
  cut: GarmentCut;
  scene: Scene;
  fit: Fit;
  /** The new cloth's coverage of the photo, before anything is put in front of it. */
  cover: Mask;
  /** The part of `cover` that is sleeve. */
  sleeveCover: Mask;
}

/** The photo as it would be beneath the new garment. Both are the photo's size. */
export interface Underlay {
  /** Pixels that need no change are exactly the photo's. */
  picture: Picture;
  /**
   * Soft coverage of whatever in `picture` lies in front of all cloth but sleeves, hair and face
   * aside: hands and arms (bare, painted or in their old sleeves), and for trousers and skirts,
   * the worn top where it hangs over them.
   */
  inFront: Mask;
  /** Non-zero where worn cloth has become background, on which no contact shadow falls. */
  backdrop: Mask;
  /** Soft coverage of a raised hood that lies over the new collar, in front of all cloth. */
  hood?: Mask;
}
