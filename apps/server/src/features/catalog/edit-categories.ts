import { CATEGORY, USUAL_CUT, type GarmentKind } from '@ar-clothing/contract';
import { asc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError, notFound } from '../../platform/errors.ts';
import { categories } from './tables.ts';

type CategoryRow = typeof categories.$inferSelect;

export const allCategories = (db: Db) => db.select().from(categories).orderBy(asc(categories.sort));

/** Each change is judged against the whole list, so admins take turns. */
const withAll = <Result>(db: Db, change: (tx: Db, all: CategoryRow[]) => Promise<Result>) =>
  db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${categories} in share row exclusive mode`);
    return change(tx, await allCategories(tx));
  });

function findIn(all: CategoryRow[], id: string): CategoryRow {
  const category = all.find((candidate) => candidate.id === id);
  if (!category) throw notFound('category');
  return category;
}

function checkNameFree(others: CategoryRow[], name: string): void {
  const twin = others.find((other) => other.name.toLowerCase() === name.toLowerCase());
  if (twin) throw new ApiError('conflict', `There is already a category named ${twin.name}`);
}

const update = (tx: Db, { id }: CategoryRow, change: Partial<CategoryRow>) =>
  tx.update(categories).set(change).where(eq(categories.id, id));

export const addCategory = (db: Db, name: string, kind: GarmentKind) =>
  withAll(db, async (tx, all) => {
    checkNameFree(all, name);
    if (all.length >= CATEGORY.maxCount) {
      throw new ApiError('conflict', `A shop has up to ${CATEGORY.maxCount} categories`);
    }
    const sort = (all.at(-1)?.sort ?? 0) + 1;
    await tx.insert(categories).values({ name, sort, defaultCut: USUAL_CUT[kind] });
  });

// Each of these gives the category as it was.

export const renameCategory = (db: Db, id: string, name: string) =>
  withAll(db, async (tx, all) => {
    const category = findIn(all, id);
    checkNameFree(
      all.filter((other) => other !== category),
      name,
    );
    await update(tx, category, { name });
    return category;
  });

export const moveCategory = (db: Db, id: string, step: -1 | 1) =>
  withAll(db, async (tx, all) => {
    const category = findIn(all, id);
    const neighbour = all[all.indexOf(category) + step];
    if (!neighbour) throw new ApiError('conflict', `${category.name} cannot move any further`);
    await update(tx, category, { sort: neighbour.sort });
    await update(tx, neighbour, { sort: category.sort });
    return category;
  });

export const setCategoryHidden = (db: Db, id: string, hidden: boolean) =>
  withAll(db, async (tx, all) => {
    const category = findIn(all, id);
    if (hidden && all.every((other) => other === category || other.hidden)) {
      throw new ApiError('conflict', 'One category must stay, or nothing could be listed');
    }
    await update(tx, category, { hidden });
    return category;
  });
