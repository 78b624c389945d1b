import type { UploadPurpose } from '@ar-clothing/contract';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timeColumn } from '../../platform/columns.ts';
import { users } from '../accounts/tables.ts';

export type MediaPurpose =
  | UploadPurpose
  | 'garment_cutout'
  | 'garment_preview'
  | 'garment_reading'
  | 'tryon_photo'
  | 'tryon_result';

/** A row is written before its file and removed after it, so no file is ever unaccounted for. */
export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    purpose: text().$type<MediaPurpose>().notNull(),
    /** From then on nobody can read it, and the sweep removes it. Null keeps it. */
    expiresAt: timeColumn(),
  },
  (table) => [
    index().on(table.ownerId),
    index()
      .on(table.expiresAt)
      .where(sql`expires_at is not null`),
  ],
);
