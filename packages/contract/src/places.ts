import { z } from 'zod';
import { idSchema, optionalText, requiredText } from './common.ts';
import { ACCOUNT, PLACE } from './limits.ts';

export const positionShape = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};
export interface Position {
  lat: number;
  lng: number;
}

export type MaybePosition = { [Axis in keyof Position]?: number | null };

/** Null for an address that was saved without a position. */
export const positionOf = ({ lat, lng }: MaybePosition): Position | null =>
  typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;

/** 0,0 is open sea, and what a failed location fix looks like. */
export const isRealPosition = ({ lat, lng }: MaybePosition) => lat !== 0 || lng !== 0;
export const NO_POSITION = { error: '0, 0 is not a real location', path: ['lat'] };

export function addressPositionProblem({ lat = null, lng = null }: MaybePosition) {
  if ((lat === null) !== (lng === null)) return 'Give both lat and lng, or neither';
  return isRealPosition({ lat, lng }) ? undefined : NO_POSITION.error;
}

const placeShape = {
  line1: requiredText(PLACE.maxLine),
  city: requiredText(PLACE.maxCity),
  ...positionShape,
};
export type Place = z.infer<z.ZodObject<typeof placeShape>>;

const addressFields = z.object({
  label: requiredText(PLACE.maxLabel),
  ...placeShape,
  lat: positionShape.lat.nullish(),
  lng: positionShape.lng.nullish(),
  postcode: optionalText(PLACE.maxPostcode).nullish(),
  isDefault: z.boolean().optional(),
});

/** `POST /addresses`. `PATCH /addresses/:id` takes any of its fields; `DELETE` removes one. */
export const addressInputSchema = addressFields.superRefine((address, context) => {
  const message = addressPositionProblem(address);
  if (message) context.addIssue({ code: 'custom', path: ['lat'], message });
});
export const addressPatchSchema = addressFields.partial();
export type AddressInput = z.infer<typeof addressInputSchema>;

export const addressSchema = addressFields.extend({
  id: idSchema,
  userId: idSchema,
  postcode: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isDefault: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

/** `PUT /shop`. What is left out stays as it was; the pickup point comes whole or not at all. */
export const shopInputSchema = z
  .object({ name: requiredText(ACCOUNT.maxName), ...placeShape })
  .partial()
  .refine(isRealPosition, NO_POSITION)
  .refine(
    ({ line1, city, lat, lng }) =>
      new Set([line1, city, lat, lng].map((part) => part === undefined)).size === 1,
    { message: 'A pickup point needs a street, a city and a location', path: ['line1'] },
  );
export type ShopInput = z.infer<typeof shopInputSchema>;

/** `GET /shop`. The pickup point's fields are null until it is set. */
export const shopSchema = z.object({
  name: z.string(),
  line1: z.string().nullable(),
  city: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
});
export type Shop = z.infer<typeof shopSchema>;
