import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LENGTHS_BY_KIND, type Sleeve, SLEEVES } from '@ar-clothing/contract';
import type { Choices } from './answers.ts';

/** Whose photos are kept for measuring, and never trained on. */
const TEST_SENDERS = [
  2, 43, 45, 50, 57, 72, 113, 131, 150, 155, 173, 181, 212, 228, 232, 260, 262, 267, 279, 284, 301,
  310, 329, 335, 370,
];
/** One other sender in this many is held out, to try changes on. */
const DEVELOPMENT_EVERY = 7;
/** A few people sent hundreds of photos of one bed. */
const MOST_PER_SENDER = 22;

const top = (...sleeve: Sleeve[]): Choices => ({
  kind: ['top'],
  sleeve,
  length: ['waist', 'hip', 'thigh'],
});
const anyTop = top(...SLEEVES);

/** What each of the data set's labels says of the cut. Its other labels are not garments to try on. */
export const CHOICES_BY_LABEL: Record<string, Choices> = {
  'T-Shirt': top('short'),
  Polo: top('short'),
  Longsleeve: top('three_quarter', 'long'),
  Hoodie: top('long'),
  Blazer: top('three_quarter', 'long'),
  Shirt: top('short', 'three_quarter', 'long'),
  Undershirt: top('none'),
  Top: anyTop,
  Blouse: anyTop,
  Outwear: { kind: ['top'] },
  Dress: { kind: ['dress'], length: LENGTHS_BY_KIND.dress },
  Skirt: { kind: ['skirt'], sleeve: ['none'], length: LENGTHS_BY_KIND.skirt },
  Pants: { kind: ['trousers'], sleeve: ['none'], length: ['calf', 'ankle'] },
  Shorts: { kind: ['trousers'], sleeve: ['none'], length: ['thigh', 'knee'] },
};

export interface HomePhoto {
  name: string;
  file: string;
  /** The data set's own label, such as `T-Shirt`. */
  label: string;
}

/** The clothing data set's photos. `spared` names any more to leave out. */
export async function homePhotos(
  folder: string,
  spared: string,
): Promise<Record<'training' | 'development', HomePhoto[]>> {
  const rows = (await readFile(path.join(folder, 'images.csv'), 'utf8')).trim().split('\n');
  const photos = { training: [] as HomePhoto[], development: [] as HomePhoto[] };
  const counts = new Map<string, number>();
  for (const [name, sender, label] of rows.slice(1).map((row) => row.split(','))) {
    if (TEST_SENDERS.includes(+sender) || spared.includes(name)) continue;
    const pile = `${sender} ${label in CHOICES_BY_LABEL}`;
    counts.set(pile, (counts.get(pile) ?? 0) + 1);
    if (counts.get(pile)! > MOST_PER_SENDER) continue;
    const file = path.join(folder, 'images', `${name}.jpg`);
    photos[+sender % DEVELOPMENT_EVERY ? 'training' : 'development'].push({ name, file, label });
  }
  return photos;
}
