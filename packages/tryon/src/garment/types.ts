import type { GarmentCut } from '@ar-clothing/contract';
import type { Pair, Point } from '../geometry/point.ts';
import type { Mask, Picture } from '../raster/types.ts';

/** A sleeve or trouser leg. Both edges run from the body to the cuff, with equally many points. */
export interface Tube {
  outer: Point[];
  inner: Point[];
}

export interface TorsoShape {
  /** Where the neck opening, or a strap's inner edge, meets the shoulder line. */
  neck: Pair<Point>;
  /** The lowest point of the front neckline. */
  neckFront: Point;
  /** Where the wearer's shoulder would end: the top of the sleeve seam, or a strap's outer edge. */
  shoulder: Pair<Point>;
  /** The side seams, from armpit to hem corner. */
  seam: Pair<Point[]>;
}

/** A top or a dress. */
export interface UpperShape {
  hangsFrom: 'shoulders';
  torso: TorsoShape;
  /** Each starts on the shoulder (outer edge) and the armpit (inner edge). */
  sleeves?: Pair<Tube>;
}

/** Trousers, shorts or a skirt. */
export interface LowerShape {
  hangsFrom: 'waist';
  /** The side seams, from waistband corner to hem corner. */
  seam: Pair<Point[]>;
  /** Each starts level with the crotch, which is the first point of both inner edges. */
  legs?: Pair<Tube>;
}

export const Panel = { None: 0, Body: 1, LeftLimb: 2, RightLimb: 3 } as const;

/** A flat-lay, read once. Plain data, so that it can be stored. Points are in texture pixels. */
export interface Garment {
  cut: GarmentCut;
  /** The front of the garment alone, upright, with cloth colour bled into the clear pixels. */
  texture: Picture;
  /** The `Panel` that each pixel of the texture belongs to. */
  panels: Mask;
  shape: UpperShape | LowerShape;
}

/** How a garment is put together. */
export type Pattern = Pick<Garment, 'panels' | 'shape'>;

/** Every side seam has this many points, evenly spaced. */
export const SEAM_POINTS = 16;
