import { z } from 'zod';

export const GARMENT_KINDS = ['top', 'dress', 'trousers', 'skirt'] as const;
export const SLEEVES = ['none', 'short', 'three_quarter', 'long'] as const;
export const LENGTHS = ['waist', 'hip', 'thigh', 'knee', 'calf', 'ankle'] as const;

export type GarmentKind = (typeof GARMENT_KINDS)[number];
export type Sleeve = (typeof SLEEVES)[number];
export type GarmentLength = (typeof LENGTHS)[number];

/** What the retailer says about a try-on image; length cannot be read from a flat-lay. */
export const garmentCutSchema = z.object({
  kind: z.enum(GARMENT_KINDS),
  sleeve: z.enum(SLEEVES),
  length: z.enum(LENGTHS),
});
export type GarmentCut = z.infer<typeof garmentCutSchema>;

/** The lengths that each kind of garment can have. */
export const LENGTHS_BY_KIND: Record<GarmentKind, readonly GarmentLength[]> = {
  top: ['waist', 'hip', 'thigh', 'knee', 'calf'],
  dress: ['thigh', 'knee', 'calf', 'ankle'],
  trousers: ['thigh', 'knee', 'calf', 'ankle'],
  skirt: ['thigh', 'knee', 'calf', 'ankle'],
};

export const USUAL_CUT: Record<GarmentKind, GarmentCut> = {
  top: { kind: 'top', sleeve: 'short', length: 'hip' },
  dress: { kind: 'dress', sleeve: 'short', length: 'knee' },
  trousers: { kind: 'trousers', sleeve: 'none', length: 'ankle' },
  skirt: { kind: 'skirt', sleeve: 'none', length: 'knee' },
};

export const hangsFromShoulders = (kind: GarmentKind) => kind === 'top' || kind === 'dress';

const pixelSchema = z.object({ x: z.number(), y: z.number() });

/** Where a cut-out top or dress hangs from, in its own pixels. Left and right are as seen. */
export const collarPointsSchema = z.object({
  width: z.number(),
  height: z.number(),
  neckLeft: pixelSchema,
  neckRight: pixelSchema,
  shoulderLeft: pixelSchema,
  shoulderRight: pixelSchema,
});
export type CollarPoints = z.infer<typeof collarPointsSchema>;
