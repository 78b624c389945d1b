import type { GarmentCut } from '@ar-clothing/contract';

export type Fabric = 'jersey' | 'woven' | 'knit' | 'denim';
export type Neckline = 'crew' | 'scoop' | 'v' | 'collar' | 'band' | 'open';

export type Print =
  | { kind: 'stripes' | 'check' | 'dots' | 'floral' | 'blockprint'; ink: string }
  /** On the chest. `text` takes the letters A to Z and spaces. */
  | { kind: 'text' | 'sunset' | 'lemons'; ink: string; text: string };

/** Colours are `#rrggbb`. */
export interface GarmentDesign extends GarmentCut {
  colour: string;
  fabric?: Fabric;
  /** `collar` makes a buttoned shirt, `band` a kurta, and `open` a jacket that shows its lining. */
  neckline?: Neckline;
  /** Ribbed cuffs and hem, as on a sweatshirt. */
  ribbed?: boolean;
  print?: Print;
}
