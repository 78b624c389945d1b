import { and, desc, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { PAGE_FETCH } from '../../platform/paging.ts';
import { products } from './tables.ts';

// Every part of every word is indexed, so a search looks up exact terms: a match by prefix would
// first gather all the products of each word. Unlike trigrams, this needs no extension, does not
// depend on the database's locale, and serves the one- and two-letter words of Chinese and Japanese.

/** Longer than any real word; it bounds the index for scripts that are written without spaces. */
const MAX_TERM_LETTERS = 24;

/** A word that is in fewer than a page of this many products is rare enough for the index. */
const NEWEST_SCANNED = 1000;

/** Accents, Arabic vowel marks and invisible joiners, which people leave out when they search. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\p{Cf}/gu;
const NOT_A_LETTER = /[^\p{L}\p{N}\p{M}]+/gu;

/** Dropped from a search, so that "dresses" finds "dress" and "tees" finds "tee". */
const PLURAL_ENDING = /(?<=ss|ch|sh|x)es$|(?<=[a-z]{2}[a-rt-z])s$/;

/** Letters that look alike but differ by position, or between Arabic and Urdu keyboards. */
const TWINS: Record<string, string> = { ς: 'σ', ي: 'ی', ك: 'ک', ه: 'ہ' };

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ςيكه]/g, (letter) => TWINS[letter])
    .normalize('NFC');

const toTerm = (word: string) => [...word].slice(0, MAX_TERM_LETTERS).join('');

function partsOf(word: string): string[] {
  const letters = [...word];
  return letters.flatMap((_, start) => {
    const longest = letters.slice(start, start + MAX_TERM_LETTERS);
    return longest.map((_, last) => longest.slice(0, last + 1).join(''));
  });
}

/** A tsvector literal. Punctuation is dropped inside a word, so "tshirt" finds "T-shirt". */
export function searchTermsOf({ name, colour = '' }: { name: string; colour?: string }): string {
  const words = fold(`${name} ${colour}`).split(/\s+/);
  const parts = words.flatMap((word) => partsOf(word.replace(NOT_A_LETTER, '')));
  return [...new Set(parts)].map((part) => `'${part}'`).join(' ');
}

/** Matches products whose name or colour holds every word of the search. */
function matchesSearch(search: string): SQL {
  const words = fold(search).split(NOT_A_LETTER).filter(Boolean);
  if (words.length === 0) return sql`false`;
  const query = words.map((word) => `'${toTerm(word.replace(PLURAL_ENDING, ''))}'`).join(' & ');
  return sql`${products.searchTerms} @@ ${query}::tsquery`;
}

/**
 * The ids for one page of a search. A common word fills it soonest from the newest products, and a
 * rare one from the index. The planner cannot tell which a part of a word is, so this tries both.
 */
export async function searchPage(db: Db, search: string, among?: SQL): Promise<string[]> {
  const matches = matchesSearch(search);
  const newest = db
    .select({ id: products.id, seq: products.seq, isMatch: matches.as('is_match') })
    .from(products)
    .where(among)
    .orderBy(desc(products.seq))
    .limit(NEWEST_SCANNED)
    .as('newest');
  let found = await db
    .select({ id: newest.id })
    .from(newest)
    .where(sql`${newest.isMatch}`)
    .orderBy(desc(newest.seq))
    .limit(PAGE_FETCH);
  if (found.length < PAGE_FETCH) {
    found = await db
      .select({ id: products.id })
      .from(products)
      .where(and(among, matches))
      // As a sum, so that the planner cannot walk the whole list in order instead.
      .orderBy(sql`${products.seq} + 0 desc`)
      .limit(PAGE_FETCH);
  }
  return found.map(({ id }) => id);
}
