import type { GarmentCut, GarmentKind } from '@ar-clothing/contract';
import { point, type Pair, type Point } from '../../geometry/point.ts';
import { backdrop, CANVAS, flip, group, toPng } from '../svg.ts';
import type { GarmentDesign } from './design.ts';
import { photographed } from './ground.ts';
import { HANGER_HEIGHT, onHanger } from './hanger.ts';
import { skirtPattern, trouserPattern } from './lower.ts';
import type { PairedPoints, Pattern, SinglePoints } from './pattern.ts';
import { upperPattern } from './upper.ts';

const PATTERNS: Record<GarmentKind, (design: GarmentDesign) => Pattern> = {
  top: upperPattern,
  dress: upperPattern,
  trousers: trouserPattern,
  skirt: skirtPattern,
};
const SHARE_OF_FRAME = 0.88;
const MOST_PIXELS_PER_CM = 11;
const CLOSE_UP_PIXELS_PER_CM = 19;

export interface Staging {
  /** The colour behind the garment; transparent when left out. */
  ground?: string;
  /** A soft shadow on the ground. */
  shadow?: boolean;
  /** Shows the neck or waistband from close by. */
  closeUp?: boolean;
  /** Hangs it on a wooden hanger. */
  hanger?: boolean;
}

export interface DrawnGarment {
  /** A PNG. */
  image: Buffer;
  width: number;
  height: number;
  cut: GarmentCut;
  /** In pixels. A point that this kind of garment lacks is left out. */
  points: SinglePoints & PairedPoints<Pair<Point>>;
}

function placeAll<Named extends object, T>(named: Named, place: (p: Point) => T) {
  const present = Object.entries(named).filter(([, p]) => p);
  const placed = present.map(([name, p]) => [name, place(p)]);
  return Object.fromEntries(placed) as { [Name in keyof Named]: T };
}

/** Draws a garment laid flat and seen from the front. */
export async function drawGarment(
  design: GarmentDesign,
  staging: Staging = {},
): Promise<DrawnGarment> {
  const laid = PATTERNS[design.kind](design);
  const pattern = staging.hanger ? onHanger(laid) : laid;
  const headroom = staging.hanger ? HANGER_HEIGHT : 0;
  const height = headroom + pattern.height;
  const fitted =
    SHARE_OF_FRAME * Math.min(CANVAS.width / 2 / pattern.halfWidth, CANVAS.height / height);
  // In half pixels to the centimetre, so that print tiles meet on whole pixels.
  const zoom = staging.closeUp
    ? CLOSE_UP_PIXELS_PER_CM
    : Math.min(MOST_PIXELS_PER_CM, Math.floor(fitted * 2) / 2);
  const top = staging.closeUp
    ? 150
    : Math.round((CANVAS.height - height * zoom) / 2 + headroom * zoom);
  const place = (p: Point) => point(CANVAS.width / 2 + p.x * zoom, top + p.y * zoom);
  const garment = group(
    `translate(${CANVAS.width / 2} ${top}) scale(${zoom})`,
    pattern.back ?? '',
    pattern.svg,
  );
  const { ground, shadow } = staging;
  const image =
    ground && shadow
      ? await photographed(await toPng(garment), ground)
      : await toPng(ground ? backdrop(ground) : '', garment);
  return {
    image,
    ...CANVAS,
    cut: { kind: design.kind, sleeve: design.sleeve, length: design.length },
    points: {
      ...placeAll(pattern.single, place),
      ...placeAll(pattern.paired, (p) => ({ left: place(flip(p)), right: place(p) })),
    },
  };
}
