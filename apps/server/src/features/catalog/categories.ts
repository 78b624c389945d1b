import type { Category, GarmentCut } from '@ar-clothing/contract';
import { asc } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { categories } from './tables.ts';

const CUTS: Record<string, GarmentCut> = {
  Tops: { kind: 'top', sleeve: 'short', length: 'hip' },
  Shirts: { kind: 'top', sleeve: 'long', length: 'hip' },
  Knitwear: { kind: 'top', sleeve: 'long', length: 'hip' },
  Dresses: { kind: 'dress', sleeve: 'short', length: 'knee' },
  Trousers: { kind: 'trousers', sleeve: 'none', length: 'ankle' },
  Shorts: { kind: 'trousers', sleeve: 'none', length: 'thigh' },
  Skirts: { kind: 'skirt', sleeve: 'none', length: 'knee' },
};

/** Gives a new shop its categories, and leaves those of any other alone. */
export async function seedCategories(db: Db): Promise<void> {
  if ((await db.$count(categories)) > 0) return;
  const rows = Object.entries(CUTS).map(([name, defaultCut], sort) => ({ name, defaultCut, sort }));
  await db.insert(categories).values(rows).onConflictDoNothing();
}

export const listCategories = (db: Db): Promise<Category[]> =>
  db.select().from(categories).orderBy(asc(categories.sort));
