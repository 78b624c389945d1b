import { z } from 'zod';
import {
  idSchema,
  optionalText,
  pageQuerySchema,
  pageSchema,
  requiredText,
  timeSchema,
} from './common.ts';
import { collarPointsSchema, garmentCorrectionsSchema, garmentCutSchema } from './garments.ts';
import { PRODUCT } from './limits.ts';
import { mediaKeySchema } from './media.ts';

export const PRODUCT_STATUSES = ['draft', 'active', 'archived'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

/**
 * `doubtful`: read with doubt, and waiting for its retailer's confirmation. `unchecked`: the reading
 * broke off through no fault of the image; the first try-on redoes it.
 */
export const GARMENT_STATUSES = ['reading', 'ready', 'doubtful', 'unusable', 'unchecked'] as const;
export const NO_TRY_ON_STATUSES: readonly Garment['status'][] = ['unusable', 'doubtful'];

export const CATEGORY = { maxName: 40, maxCount: 100 } as const;
export const MAX_TAKEDOWN_REASON = 300;

/** `GET /categories` lists those that are not hidden, in order. */
export const categorySchema = z.object({
  id: idSchema,
  name: z.string(),
  sort: z.int(),
  /** What a try-on image in this category is taken to be, until the retailer says otherwise. */
  defaultCut: garmentCutSchema,
});
export type Category = z.infer<typeof categorySchema>;

export const variantSchema = z.object({
  id: idSchema,
  productId: idSchema,
  size: z.string(),
  stock: z.int(),
});
export type Variant = z.infer<typeof variantSchema>;

/** A try-on image, and what the engine made of it. */
export const garmentSchema = garmentCutSchema.extend({
  imageKey: z.string(),
  status: z.enum(GARMENT_STATUSES),
  /** Why the image is `unusable`, or fits the drawn figure badly, and how to retake it. */
  problem: z.string().nullable(),
  cutoutKey: z.string().nullable(),
  collar: collarPointsSchema.nullable(),
});
export type Garment = z.infer<typeof garmentSchema>;

export const productSchema = z.object({
  id: idSchema,
  retailerId: idSchema,
  shopName: z.string(),
  categoryId: idSchema,
  name: z.string(),
  description: z.string(),
  priceMinor: z.int(),
  currency: z.string(),
  colour: z.string(),
  photos: z.array(z.string()),
  photoKeys: z.array(z.string()),
  /** The first photo or, without one, the try-on image. */
  coverKey: z.string().nullable(),
  /** Null when the product offers no try-on: it has no such image, or the image is unusable or doubtful. */
  tryOnImageUrl: z.string().nullable(),
  tryOn: garmentSchema.nullable(),
  status: z.enum(PRODUCT_STATUSES),
  /** Why the back office took it off sale. While this is set, it cannot be published. */
  takenDownReason: z.string().nullable(),
  variants: z.array(variantSchema),
  createdAt: timeSchema,
});
export type Product = z.infer<typeof productSchema>;

/** `GET /products`: active products, newest first; a search gives whole-word matches first. */
export const productQuerySchema = pageQuerySchema.extend({
  categoryId: idSchema.optional(),
  q: optionalText(PRODUCT.maxSearch).optional(),
  /** Only products that offer try-on: any, or only tops, or only trousers and skirts. */
  tryOn: z.enum(['true', 'top', 'lower']).optional(),
});
export type ProductQuery = z.infer<typeof productQuerySchema>;

/** `GET /shop/products`: the retailer's own. Without `status`, drafts and active ones. */
export const ownProductQuerySchema = pageQuerySchema.extend({
  status: z.enum(PRODUCT_STATUSES).optional(),
});

const stockSchema = z.int().min(0).max(PRODUCT.maxStock);

const variantInputSchema = z.object({
  id: idSchema.optional(),
  size: requiredText(PRODUCT.maxSizeLabel),
  stock: stockSchema,
  /** The stock that the editor opened with; only the difference from it is applied. */
  stockSeen: z.int().min(0).optional(),
});
export type VariantInput = z.infer<typeof variantInputSchema>;

export const garmentInputSchema = garmentCutSchema.partial().extend({
  imageKey: mediaKeySchema,
  corrections: garmentCorrectionsSchema.optional(),
  /** The retailer has looked at this reading, so it goes live even if doubtful. */
  confirmed: z.boolean().optional(),
});
export type GarmentInput = z.infer<typeof garmentInputSchema>;

/** `PATCH /products/:id`. `variants` is the whole list: a size left out is archived. */
export const productPatchSchema = z
  .object({
    name: requiredText(PRODUCT.maxName),
    categoryId: idSchema,
    description: optionalText(PRODUCT.maxDescription),
    priceMinor: z.int().min(1).max(PRODUCT.maxPriceMinor),
    colour: optionalText(PRODUCT.maxColour),
    status: z.enum(PRODUCT_STATUSES),
    variants: z
      .array(variantInputSchema)
      .max(PRODUCT.maxSizes)
      .refine(
        (rows) => new Set(rows.map(({ size }) => size.toLowerCase())).size === rows.length,
        'Each size can be listed only once',
      ),
    /** The sizes that the editor opened with; those added or removed since then stay so. */
    sizesSeen: z.array(requiredText(PRODUCT.maxSizeLabel)).max(PRODUCT.maxSizes),
    photoKeys: z.array(mediaKeySchema).max(PRODUCT.maxPhotos),
    tryOn: garmentInputSchema.nullable(),
  })
  .partial();
export type ProductPatch = z.infer<typeof productPatchSchema>;

/** `POST /products`. To be `active`, a product also needs a size and a picture. */
export const productInputSchema = productPatchSchema.required({
  name: true,
  categoryId: true,
  priceMinor: true,
});
export type ProductInput = z.infer<typeof productInputSchema>;

/** `PUT` and `DELETE /wishlist/:productId` add and remove one. */
export const wishlistItemSchema = z.object({
  productId: idSchema,
  addedAt: timeSchema,
  product: productSchema,
});
export type WishlistItem = z.infer<typeof wishlistItemSchema>;

/** `GET /wishlist`: the last saved first, and all of them unless `limit` or `cursor` is given. */
export const wishlistQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(PRODUCT.maxWishlisted).optional(),
  cursor: z
    .string()
    .regex(/^(\d{1,14}_[\da-f]{32})?$/, 'Send the nextCursor of the previous page')
    .optional(),
});
export type WishlistQuery = z.infer<typeof wishlistQuerySchema>;

export const wishlistSchema = pageSchema(wishlistItemSchema).extend({
  /** On the first of a paged list: every product on the list, for drawing hearts. */
  productIds: z.array(idSchema).optional(),
});
export type Wishlist = z.infer<typeof wishlistSchema>;
