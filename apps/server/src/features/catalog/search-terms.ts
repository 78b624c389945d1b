import { searchedTextOf, spellingsOf, stemsOf } from '@ar-clothing/contract';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { products, type ProductRow } from './tables.ts';

// Every part of every word is indexed, so a search looks up exact terms: a match by prefix would
// first gather all the products of each word. Unlike trigrams, this needs no extension, does not
// depend on the database's locale, and serves the one- and two-letter words of Chinese and Japanese.

/** Longer than any real word; it bounds the index for scripts that are written without spaces. */
const MAX_TERM_LETTERS = 24;
const REFRESH_BATCH = 500;

const clip = (word: string) => [...word].slice(0, MAX_TERM_LETTERS).join('');

export const partTerm = (part: string) => `'${clip(part)}'`;
export const wordTerm = (stem: string) => `'=${clip(stem)}'`;
/** A category or a shop goes by its id, so that renaming it changes no product. */
export const labelTerm = (id: string) => `'@${id}'`;

function partsOf(word: string): string[] {
  const letters = [...word];
  return letters.flatMap((_, start) => {
    const longest = letters.slice(start, start + MAX_TERM_LETTERS);
    return longest.map((_, last) => longest.slice(0, last + 1).join(''));
  });
}

type Searchable = Pick<ProductRow, 'name' | 'colour' | 'categoryId' | 'retailerId'>;

/** A tsvector literal. */
export function searchTermsOf(product: Searchable): string {
  const text = searchedTextOf(product);
  const terms = [
    ...spellingsOf(text).flatMap(partsOf).map(partTerm),
    ...stemsOf(text).map(wordTerm),
    ...[product.categoryId, product.retailerId].map(labelTerm),
  ];
  return [...new Set(terms)].join(' ');
}

/** A batch at a time, so that a large catalogue holds up no other sweep. */
export const refreshStaleTerms = (db: Db) =>
  db.transaction(async (tx) => {
    const stale = await tx
      .select()
      .from(products)
      .where(sql`${products.hasStaleTerms}`)
      .limit(REFRESH_BATCH)
      .for('no key update', { skipLocked: true });
    for (const product of stale) {
      await tx
        .update(products)
        .set({ searchTerms: searchTermsOf(product), hasStaleTerms: false })
        .where(eq(products.id, product.id));
    }
  });
