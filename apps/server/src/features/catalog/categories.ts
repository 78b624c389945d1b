import type { Category, GarmentCut } from '@ar-clothing/contract';
import { asc, eq, not } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import { categories } from './tables.ts';

const CUTS: Record<string, GarmentCut> = {
  Tops: { kind: 'top', sleeve: 'short', length: 'hip' },
  Shirts: { kind: 'top', sleeve: 'long', length: 'hip' },
  Knitwear: { kind: 'top', sleeve: 'long', length: 'hip' },
  Kurtas: { kind: 'top', sleeve: 'long', length: 'knee' },
  Suits: { kind: 'top', sleeve: 'long', length: 'knee' },
  Dresses: { kind: 'dress', sleeve: 'short', length: 'knee' },
  Abayas: { kind: 'dress', sleeve: 'long', length: 'ankle' },
  Jackets: { kind: 'top', sleeve: 'long', length: 'hip' },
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
  db.select().from(categories).where(not(categories.hidden)).orderBy(asc(categories.sort));

/** The category for a product. One that is hidden is open only to a product already in it. */
export async function categoryFor(tx: Db, id: string, presentId?: string): Promise<Category> {
  const [category] = await tx.select().from(categories).where(eq(categories.id, id));
  if (category && (!category.hidden || id === presentId)) return category;
  throw invalidField('categoryId', 'Choose one of the categories');
}
