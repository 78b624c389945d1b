import type { Box } from '../../../raster/box.ts';
import type { Rgb } from '../../../raster/lab.ts';
import type { Mask } from '../../../raster/types.ts';

/** What a part of the body looks like at one pixel. */
export interface Paint {
  colour: Rgb;
  /** Pixels from the part's outline; negative outside. */
  depth: number;
  /** 1 on the plain under-layer and 0 on skin. */
  clothed: number;
  /** The region whose real outline gives way to the painted one near a cuff or hem. */
  trims: number | undefined;
  /** The one limb whose real skin it may cover, so that a hand resting on it is spared. Otherwise `trims`. */
  limb?: number;
  /** From 1 down to 0, where the model is too unsure to cover anything but bare backdrop. */
  sureness: number;
}

/** Undefined is well off the part. */
export type PaintAt = (x: number, y: number) => Paint | undefined;

/** A model of a part of the body without its clothes. */
export interface Painter {
  box: Box;
  paintAt: PaintAt;
  /** Where the part lies in front of the new cloth. */
  front?: Mask;
}
