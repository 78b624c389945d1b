import type { Rgb } from '../../raster/colour.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import type { Picture } from '../../raster/types.ts';

/** The underlay while it is being made. */
export interface Groundwork {
  picture: Picture;
  /** What has been erased. */
  gone: PixelSet;
  /** Where nothing shows through the new cloth. */
  hidden: PixelSet;
  /** What is erased and not yet painted over. */
  backdrop: PixelSet;
  /** Painted limbs that lie in front of the new cloth. */
  painted: PixelSet;
}

/** What a part of the body looks like at one pixel. */
export interface Paint {
  colour: Rgb;
  /** Pixels from the part's outline; negative outside. */
  depth: number;
  /** 1 on the plain lining and 0 on skin. */
  clothed: number;
  /** The arm whose real skin it may cover, so that a hand resting on it is spared. */
  arm: number | undefined;
}

/** Undefined is well off the part. */
export type PaintAt = (x: number, y: number) => Paint | undefined;

/** A model of a part of the body without its clothes. */
export interface Painter {
  /** It paints nothing outside this. */
  reach: PixelSet;
  paintAt: PaintAt;
  /** Where the part lies in front of the new cloth. */
  front?: PixelSet;
}
