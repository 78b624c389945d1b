import type { Run } from '../../raster/runs.ts';
import type { Mask, Picture } from '../../raster/types.ts';

/** The underlay while it is being made. */
export interface Canvas {
  picture: Picture;
  /** What has been erased. */
  gone: Mask;
  /** The runs of `gone` that can show. */
  bared: Run[];
  /** Where nothing shows through the new cloth. */
  hidden: Mask;
  /** What is erased and not yet painted over. */
  backdrop: Mask;
  /** Real skin that is mostly painted over, outline and all. */
  repainted: Mask;
  /** Painted limbs that lie in front of the new cloth. */
  paintedFront: Mask;
}
