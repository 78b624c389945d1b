import { sql, type SQL } from 'drizzle-orm';
import { products } from './tables.ts';

// Every ending of every word is indexed, and a search matches the start of an ending: together,
// any part of a word. Unlike trigrams, this needs no extension, does not depend on the database's
// locale, and serves the one- and two-letter words of Chinese and Japanese.

/** Longer than any real word; it bounds the index for scripts that are written without spaces. */
const MAX_TERM_LETTERS = 24;

/** Accents, Arabic vowel marks and invisible joiners, which people leave out when they search. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\p{Cf}/gu;
const NOT_A_LETTER = /[^\p{L}\p{N}\p{M}]+/gu;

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

const toTerm = (letters: string[]) => letters.slice(0, MAX_TERM_LETTERS).join('');

/** A tsvector literal. Punctuation is dropped inside a word, so "tshirt" finds "T-shirt". */
export function searchTermsOf({ name, colour = '' }: { name: string; colour?: string }): string {
  const words = fold(`${name} ${colour}`).split(/\s+/);
  const endings = words.flatMap((word) =>
    [...word.replace(NOT_A_LETTER, '')].map((_, start, letters) => toTerm(letters.slice(start))),
  );
  return [...new Set(endings)].map((ending) => `'${ending}'`).join(' ');
}

/** Matches products whose name or colour holds every word of the search. */
export function matchesSearch(search: string): SQL {
  const words = fold(search).split(NOT_A_LETTER).filter(Boolean);
  if (words.length === 0) return sql`false`;
  const query = words.map((word) => `'${toTerm([...word])}':*`).join(' & ');
  return sql`${products.searchTerms} @@ ${query}::tsquery`;
}
