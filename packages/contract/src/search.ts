// How a search reads words. The server builds its index and queries from these, and the app uses
// them on the products that it holds while offline.

/** Accents, Arabic vowel marks, invisible joiners and apostrophes, which people leave out. */
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\p{Cf}|['’]/gu;
const NOT_A_LETTER = /[^\p{L}\p{N}\p{M}]+/gu;

/** Letters that look alike but differ by position, or between Arabic and Urdu keyboards. */
const TWINS: Record<string, string> = { ς: 'σ', ي: 'ی', ك: 'ک', ه: 'ہ' };

/** "Dresses" is "dress" and "tees" is "tee", but shorts and tights are not short and tight. */
const PLURAL_ENDING = /(?<=ss|ch|sh|x)es$|(?<=[a-z]{2}[a-rt-z])(?<!^short|^tight)s$/;

/** Read as "tee", which is never looked for inside a word: it would find sweatshirts and steel. */
const T_SHIRT = /\bt(ee)?[\s\p{Pd}]*shirts?\b/gu;
const TEE = 'tee';

const FILLERS = ['a', 'an', 'and', 'for', 'in', 'of', 'the', 'with'];

const SAME_THINGS = [
  'trousers pants slacks',
  'sweater jumper pullover',
  'dress frock',
  'jacket coat',
  'kurta kurti kameez kamiz qameez',
  'shalwar salwar',
  'scarf scarves',
  'pyjamas pajamas',
  'grey gray',
];

/** Fewer letters than this begin too many names of shops to mean one. */
const MIN_LABEL_START = 3;

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .toUpperCase()
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ςيكه]/g, (letter) => TWINS[letter])
    .normalize('NFC');

const wordsOf = (text: string) =>
  fold(text).replace(T_SHIRT, TEE).split(NOT_A_LETTER).filter(Boolean);

const singular = (word: string) => word.replace(PLURAL_ENDING, '');

/** The same for "hoody" and "hoodies". */
const stemOf = (word: string) => singular(word).replace(/ie$/, 'y');

/** What a whole word is compared with. */
export const stemsOf = (text: string): string[] => wordsOf(text).map(stemOf);

/** What a part is looked for in. Punctuation is dropped inside a word: "vneck" finds "V-neck". */
export const spellingsOf = (text: string): string[] =>
  fold(text)
    .split(/\s+/)
    .map((word) => word.replace(NOT_A_LETTER, ''));

export const searchedTextOf = ({ name, colour }: { name: string; colour: string }) =>
  `${name} ${colour}`;

const SYNONYMS = SAME_THINGS.map(stemsOf);

export interface SearchWord {
  /** Its own, and those of its synonyms. */
  stems: string[];
  part: string | undefined;
}

export function readSearch(search: string): SearchWord[] {
  const typed = wordsOf(search);
  const telling = typed.filter((word) => !FILLERS.includes(word));
  return (telling.length > 0 ? telling : typed).map((word) => {
    const stem = stemOf(word);
    return {
      stems: SYNONYMS.find((group) => group.includes(stem)) ?? [stem],
      part: stem === TEE ? undefined : singular(word),
    };
  });
}

/** Products that hold every word whole come before those that hold some word only in part. */
export type Match = 'whole' | 'part';

/** How a word matches the stems of a category's or a shop's name. */
export function matchLabel({ stems, part = '' }: SearchWord, label: string[]): Match | undefined {
  if (label.some((stem) => stems.includes(stem))) return 'whole';
  const isStart = part.length >= MIN_LABEL_START && label.some((stem) => stem.startsWith(part));
  return isStart ? 'part' : undefined;
}

/** How a search matches a product's own text, and the names of its category and shop. */
export function matchProduct(words: SearchWord[], text: string, labels: string): Match | undefined {
  const [stems, spellings, label] = [stemsOf(text), spellingsOf(text), stemsOf(labels)];
  const matches = words.map((word) => {
    const { part } = word;
    if (stems.some((stem) => word.stems.includes(stem))) return 'whole';
    const isInside = part !== undefined && spellings.some((spelling) => spelling.includes(part));
    return matchLabel(word, label) ?? (isInside ? 'part' : undefined);
  });
  if (words.length === 0 || matches.includes(undefined)) return undefined;
  return matches.includes('part') ? 'part' : 'whole';
}
