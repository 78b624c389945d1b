import {
  matchLabel,
  readSearch,
  stemsOf,
  type Match,
  type ProductQuery,
  type SearchWord,
} from '@ar-clothing/contract';
import { and, not, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { beforeCursor, PAGE_FETCH } from '../../platform/paging.ts';
import { prepared } from '../../platform/prepared.ts';
import { shopNameSql, users } from '../accounts/tables.ts';
import { labelTerm, partTerm, wordTerm } from './search-terms.ts';
import { categories, isListed, products } from './tables.ts';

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

let stemsByName = new Map<string, string[]>();

/** Read for each search, so that a new name counts at once. Only the stemming is remembered. */
async function loadLabels(db: Db) {
  const labels = (await categoriesAndShops(db).execute()).map(({ id, name }) => ({
    id,
    name,
    stems: stemsByName.get(name) ?? stemsOf(name),
  }));
  stemsByName = new Map(labels.map(({ name, stems }) => [name, stems]));
  return labels;
}

/** Tsqueries for the products that hold every word whole, and for all that match. */
async function queriesFor(db: Db, words: SearchWord[], categoryId?: string) {
  const labels = await loadLabels(db);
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
  const within = categoryId ? [[labelTerm(categoryId.toLowerCase())]] : [];
  const everyWord = (termsOf: typeof wholeTerms) =>
    [...within, ...words.map(termsOf)].map((terms) => `(${terms.join(' | ')})`).join(' & ');
  return { whole: everyWord(wholeTerms), any: everyWord(anyTerms) };
}

/** As a subquery, so that the planner never takes it for common and reads the whole table. */
const holds = (query: string) => sql`${products.searchTerms} @@ (select ${query}::tsquery)`;

type Hit = { id: string; seq: number | string; isWhole: boolean };

/**
 * A common word fills a page soonest from the newest products, and a rare one from the index. The
 * planner cannot tell which a term is, so this tries one and then the other. The sum keeps it from
 * walking the whole list in order the second time.
 */
async function newestHits(db: Db, matches: SQL | undefined, isWhole: SQL, cursor?: string) {
  const among = and(isListed, beforeCursor(products.seq, cursor));
  const hit = sql`id, seq, ${isWhole} as "isWhole"`;
  const { rows } = await db.execute<Hit>(sql`
    with recent as (
      select ${hit}
      from (select * from ${products} where ${among} order by seq desc limit ${NEWEST_SCANNED}) products
      where ${matches} order by seq desc limit ${PAGE_FETCH})
    select * from recent where (select count(*) from recent) = ${PAGE_FETCH}
    union all (
      select ${hit} from ${products}
      where (select count(*) from recent) < ${PAGE_FETCH} and ${among} and ${matches}
      order by seq + 0 desc limit ${PAGE_FETCH})
    order by seq desc`);
  return rows;
}

export const cursorAfter = ({ seq, isWhole }: Hit) => `${isWhole ? '' : PAST_WHOLE_MATCHES}${seq}`;

/** More than a page, if there is more: whole-word matches from the newest, then the others. */
export async function searchHits(
  db: Db,
  { q = '', categoryId, cursor }: ProductQuery,
  filter?: SQL,
): Promise<Hit[]> {
  const words = readSearch(q);
  if (words.length === 0) return [];
  const { whole, any } = await queriesFor(db, words, categoryId);
  const find = (query: string, after?: string) =>
    newestHits(db, and(holds(query), filter), holds(whole), after);
  const inPart = `${any} & !(${whole})`;
  if (cursor?.startsWith(PAST_WHOLE_MATCHES)) return find(inPart, cursor);

  // Most searches end here: they match little, or only whole words.
  const newest = cursor ? [] : await find(any);
  const partial = newest.filter(({ isWhole }) => !isWhole);
  if (!cursor && (newest.length < PAGE_FETCH || partial.length === 0)) {
    return [...newest.filter(({ isWhole }) => isWhole), ...partial];
  }

  const hits = await find(whole, cursor);
  return hits.concat(hits.length + partial.length < PAGE_FETCH ? await find(inPart) : partial);
}
