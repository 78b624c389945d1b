import type { Mask, Picture } from '../../raster/types.ts';

/** The underlay while it is being made. */
export interface Canvas {
  picture: Picture;
  /** What has been erased. */
  gone: Mask;
  /** Where nothing shows through the new cloth. */
  hidden: Mask;
  /** What is erased and not yet painted over. */
  backdrop: Mask;
  /** Painted limbs that lie in front of the new cloth. */
  paintedFront: Mask;
}
