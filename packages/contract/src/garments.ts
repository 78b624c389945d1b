import { z } from 'zod';

export const GARMENT_KINDS = ['top', 'dress', 'trousers', 'skirt'] as const;
export const SLEEVES = ['none', 'short', 'three_quarter', 'long'] as const;
export const LENGTHS = ['waist', 'hip', 'thigh', 'knee', 'calf', 'ankle'] as const;

export type GarmentKind = (typeof GARMENT_KINDS)[number];
export type Sleeve = (typeof SLEEVES)[number];
export type GarmentLength = (typeof LENGTHS)[number];

/** The three choices that come with a try-on image. The engine suggests them. */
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

/** What a category says of its garments. A picture has no scale, so an unusual length, as a kurta's, is kept. */
export const statedBy = ({ kind, length }: GarmentCut): Partial<GarmentCut> =>
  length === USUAL_CUT[kind].length ? { kind } : { kind, length };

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

/** Left and right are as seen once the garment is upright. A trouser leg ends at `hem` and `cuffInner`. */
export const GARMENT_POINTS = [
  'neckFront',
  'neckLeft',
  'neckRight',
  'shoulderLeft',
  'shoulderRight',
  'armpitLeft',
  'armpitRight',
  'cuffOuterLeft',
  'cuffOuterRight',
  'cuffInnerLeft',
  'cuffInnerRight',
  'hemLeft',
  'hemRight',
  'waistLeft',
  'waistRight',
  'crotch',
] as const;
export type GarmentPoint = (typeof GARMENT_POINTS)[number];

export const CORRECTIONS = {
  edits: 60,
  strokePoints: 120,
  /** Shares of the image's longer side. */
  brushRadius: { least: 0.002, most: 0.15 },
  /** The least share of the width, and of the height, that a crop keeps. */
  leastCrop: 0.1,
} as const;

const share = z.number().min(0).max(1);

/** A place in the uploaded image, as shares of its width and height, before any crop or turn. */
export const imageSpotSchema = z.object({ x: share, y: share });
export type ImageSpot = z.infer<typeof imageSpotSchema>;

export const garmentPointsSchema = z.partialRecord(z.enum(GARMENT_POINTS), imageSpotSchema);
export type GarmentPoints = z.infer<typeof garmentPointsSchema>;

const cropSide = share.min(CORRECTIONS.leastCrop);

/** A tap keeps or removes the whole part under it; a brush stroke, just what it covers. */
export const cutoutEditSchema = z.discriminatedUnion('tool', [
  z.object({ tool: z.literal('tap'), keep: z.boolean(), at: imageSpotSchema }),
  z.object({
    tool: z.literal('brush'),
    keep: z.boolean(),
    radius: z.number().min(CORRECTIONS.brushRadius.least).max(CORRECTIONS.brushRadius.most),
    path: z.array(imageSpotSchema).min(1).max(CORRECTIONS.strokePoints),
  }),
]);
export type CutoutEdit = z.infer<typeof cutoutEditSchema>;

/** What a retailer put right. It refers to the uploaded image alone, so any engine can apply it. */
export const garmentCorrectionsSchema = z.object({
  crop: z.object({ left: share, top: share, width: cropSide, height: cropSide }).optional(),
  /** Degrees clockwise that stand the garment upright. The engine evens out a slight tilt itself. */
  turn: z.number().min(-180).max(180).optional(),
  /** Applied in order. */
  edits: z.array(cutoutEditSchema).max(CORRECTIONS.edits).optional(),
  /** Only those that were moved. */
  points: garmentPointsSchema.optional(),
});
export type GarmentCorrections = z.infer<typeof garmentCorrectionsSchema>;

/** What puts a doubtful or refused try-on image right: one of its three choices, a correction, or a new picture. */
export const GARMENT_REMEDIES = ['kind', 'sleeve', 'length', 'cutout', 'picture'] as const;
export type GarmentRemedy = (typeof GARMENT_REMEDIES)[number];

/** Why a reading is doubtful or was refused, in words for the retailer. */
export const garmentConcernSchema = z.object({
  remedy: z.enum(GARMENT_REMEDIES),
  message: z.string(),
});
export type GarmentConcern = z.infer<typeof garmentConcernSchema>;
