import { z } from 'zod';
import { garmentInputSchema, garmentSchema, productSchema, variantSchema } from './catalog.ts';
import { idSchema } from './common.ts';
import {
  GARMENT_REMEDIES,
  garmentCorrectionsSchema,
  garmentCutSchema,
  garmentPointsSchema,
} from './garments.ts';
import { mediaKeySchema } from './media.ts';

/** `POST /garments`: asks for a reading of an uploaded try-on image, saved in a product or not. */
export const garmentQuerySchema = garmentInputSchema.omit({ confirmed: true });
export type GarmentQuery = z.infer<typeof garmentQuerySchema>;

/** A reading as it lies on the uploaded image. */
export const tracingSchema = z.object({
  width: z.number(),
  height: z.number(),
  points: garmentPointsSchema,
  /** What the engine would have chosen by itself. */
  suggested: garmentCutSchema,
});
export type Tracing = z.infer<typeof tracingSchema>;

/** What a retailer sees of a try-on image. The answer to `POST /garments` and `GET /garments/:id`. */
export const garmentReviewSchema = garmentSchema.extend({
  id: idSchema,
  corrections: garmentCorrectionsSchema,
  confirmed: z.boolean(),
  /** What would put the `problem` right. */
  remedy: z.enum(GARMENT_REMEDIES).nullable(),
  tracing: tracingSchema.nullable(),
  /** A white PNG over the whole image, opaque where the picture is left out of the cut-out. */
  maskKey: z.string().nullable(),
  /** The garment on the drawn figure. */
  previewKey: z.string().nullable(),
  /** While true, ask again. */
  pending: z.boolean(),
});
export type GarmentReview = z.infer<typeof garmentReviewSchema>;

/** `POST /garment-images`: makes a try-on image of one of the retailer's product photos. */
export const photoToWearSchema = z.object({ photoKey: mediaKeySchema });

/** `GET /shop/products/:id`: a product as its retailer edits it. */
export const editableProductSchema = productSchema.extend({
  tryOn: garmentReviewSchema.nullable(),
  variants: z.array(
    variantSchema.extend({
      /** Units in unpaid checkouts, which join `stock` again if they are not paid for. */
      held: z.int(),
    }),
  ),
});
export type EditableProduct = z.infer<typeof editableProductSchema>;
