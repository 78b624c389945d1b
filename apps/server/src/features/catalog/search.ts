import {
  matchLabel,
  readSearch,
  stemsOf,
  type Match,
  type SearchWord,
} from '@ar-clothing/contract';
import { and, desc, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { beforeCursor, PAGE_FETCH } from '../../platform/paging.ts';
import { prepared } from '../../platform/prepared.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { labelTerm, partTerm, wordTerm } from './search-terms.ts';
import { categories, products } from './tables.ts';

/** A word that is in fewer than a page of this many products is rare enough for the index. */
const NEWEST_SCANNED = 1000;

/** Begins the cursor of a page that ended among the partial matches. No `seq` begins so. */
const PAST_WHOLE_MATCHES = '0';

const categoriesAndShops = prepared((db) =>
  db
    .select({ id: categories.id, name: categories.name })
    .from(categories)
    .where(not(categories.hidden))
    .unionAll(
      db
        .select({ id: users.id, name: shopNameSql })
        .from(users)
        .where(sql`${users.role} = 'retailer' and ${users.approval} = 'approved'`),
    )
    .prepare('categories_and_shops'),
);

/** A tsquery for each kind of match. No product meets both. */
async function queriesFor(db: Db, words: SearchWord[]): Promise<Record<Match, string>> {
  const named = await categoriesAndShops(db).execute();
  const labels = named.map(({ id, name }) => ({ id, stems: stemsOf(name) }));
  const labelTerms = (word: SearchWord, match: Match) =>
    labels.filter(({ stems }) => matchLabel(word, stems) === match).map(({ id }) => labelTerm(id));
  const wholeTerms = (word: SearchWord) => [
    ...word.stems.map(wordTerm),
    ...labelTerms(word, 'whole'),
  ];
  const anyTerms = (word: SearchWord) => [
    ...wholeTerms(word),
    ...(word.part ? [partTerm(word.part)] : []),
    ...labelTerms(word, 'part'),
  ];
  const everyWord = (termsOf: typeof wholeTerms) =>
    words.map((word) => `(${termsOf(word).join(' | ')})`).join(' & ');
  const whole = everyWord(wholeTerms);
  return { whole, part: `${everyWord(anyTerms)} & !(${whole})` };
}

/**
 * A common word fills a page soonest from the newest products, and a rare one from the index. The
 * planner cannot tell which a term is, so this tries both.
 */
async function newestMatches(db: Db, query: string, among: SQL | undefined, limit: number) {
  const matches = sql`${products.searchTerms} @@ ${query}::tsquery`;
  const newest = db
    .select({ id: products.id, seq: products.seq, isMatch: matches.as('is_match') })
    .from(products)
    .where(among)
    .orderBy(desc(products.seq))
    .limit(NEWEST_SCANNED)
    .as('newest');
  const found = await db
    .select({ id: newest.id, seq: newest.seq })
    .from(newest)
    .where(sql`${newest.isMatch}`)
    .orderBy(desc(newest.seq))
    .limit(limit);
  if (found.length === limit) return found;
  return (
    db
      .select({ id: products.id, seq: products.seq })
      .from(products)
      .where(and(among, matches))
      // As a sum, so that the planner cannot walk the whole list in order instead.
      .orderBy(sql`${products.seq} + 0 desc`)
      .limit(limit)
  );
}

interface Hit {
  id: string;
  /** Leads to the hits after this one. */
  cursor: string;
}

/** One page and one more: whole-word matches from the newest, then the others from the newest. */
export async function searchHits(db: Db, search: string, among?: SQL, cursor = ''): Promise<Hit[]> {
  const words = readSearch(search);
  if (words.length === 0) return [];
  const queries = await queriesFor(db, words);
  const afterCursor = and(among, beforeCursor(products.seq, cursor));
  const isPastWhole = cursor.startsWith(PAST_WHOLE_MATCHES);

  const whole = isPastWhole ? [] : await newestMatches(db, queries.whole, afterCursor, PAGE_FETCH);
  const room = PAGE_FETCH - whole.length;
  const part =
    room > 0 ? await newestMatches(db, queries.part, isPastWhole ? afterCursor : among, room) : [];
  return [
    ...whole.map(({ id, seq }) => ({ id, cursor: `${seq}` })),
    ...part.map(({ id, seq }) => ({ id, cursor: PAST_WHOLE_MATCHES + seq })),
  ];
}
