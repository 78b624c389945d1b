import type { Body } from '../body/types.ts';
import type { Garment } from '../garment/types.ts';
import type { Pair } from '../geometry/point.ts';
import { PixelSet } from '../raster/pixel-set.ts';
import type { Mask, Picture } from '../raster/types.ts';
import type { Mesh } from './cloth/mesh.ts';
import type { Crease } from './cloth/relief.ts';
import type { Figure } from './figure/types.ts';
import type { Ambience } from './light/ambience.ts';

/** One panel of a garment, and where it goes on the photo. */
export interface FittedPanel {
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
  garment: Garment;
  /** From back to front. */
  pieces: FittedPanel[];
  /** The level of its hem: -1 at the shoulders, 0 at the hip, 1 at the knee, 2 at the ankle. */
  hem: number;
}

/** A fitted top or dress. */
export interface UpperFit extends Fit {
  /** Where each sleeve ends: 0 at the shoulder (or with no sleeve), 1 at the elbow, 2 at the wrist. */
  sleeveEnd: Pair<number>;
}

/** One or two garments, fitted to someone. */
export interface Fitting {
  body: Body;
  figure: Figure;
  ambience: Ambience;
  upper?: UpperFit;
  lower?: Fit;
  /** The new cloth's coverage of the photo, before anything is put in front of it. */
  cover: Mask;
  /** The part of `cover` that is sleeve. */
  sleeveCover: Mask;
}

/** The photo as it would be beneath the new clothes. All are the photo's size. */
export interface Underlay {
  /** Pixels that need no change are exactly the photo's. */
  picture: Picture;
  /** Soft coverage of what in `picture` lies in front of all cloth: head, hands, scarves, carried things. */
  overAll: Mask;
  /** The same for all cloth but sleeves. It adds the arms, and the worn top over new trousers or a skirt. */
  overTrunk: Mask;
  /** Where worn cloth has become backdrop, on which no contact shadow falls. */
  backdrop: PixelSet;
}
