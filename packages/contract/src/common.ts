import { z } from 'zod';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime();

// Control characters and broken surrogate pairs cannot be stored or shown.
// eslint-disable-next-line no-control-regex
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\u007f\ud800-\udfff]/u;

/** Typed text that may be empty, without the spaces around it. */
export const optionalText = (max: number) =>
  z
    .string()
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNPRINTABLE.test(text), 'Remove the characters that cannot be shown');

// Spaces, joiners, fillers and the blank Braille cell show nothing, nor does a mark on its own.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800]/u;

export const requiredText = (max: number) =>
  optionalText(max)
    .min(1, { error: 'This cannot be empty', abort: true })
    .refine((text) => VISIBLE.test(text), 'Type at least one character that can be seen');

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/, 'Send the nextCursor of the previous page')
    .optional(),
});

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const messageSchema = z.object({ message: z.string() });

/** A repeat that carries the same key gets the first call's answer. */
export const idempotencyHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});
