// Usage: tsx training/garment/make-views.ts CLOTHING_DATASET OUT [--drawn FIRST-LAST] [--spare FILE]
// Embeds the real photos into OUT/real, or the numbered drawn pictures into OUT/train and OUT/test.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { frameFor, placeHints } from '../../packages/tryon/src/garment/see/head-format.ts';
import { embedWith } from '../../packages/tryon/src/models/embed.ts';
import { loadEncoder } from '../../packages/tryon/src/models/load-models.ts';
import { openPicture, toPicture } from '../../packages/tryon/src/picture/open.ts';
import type { Picture } from '../../packages/tryon/src/raster/types.ts';
import { saveView, type TrainingView, UNKNOWN } from '../shared/save-view.ts';
import { targetsOf } from './answers.ts';
import { CHOICES_BY_LABEL, homePhotos } from './photos.ts';

const TEST_EVERY = 50;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { drawn: { type: 'string' }, spare: { type: 'string' } },
});
const [dataset, out] = positionals;
const spared = values.spare ? await readFile(values.spare, 'utf8') : '';
const { training } = await homePhotos(dataset, spared);
const embed = embedWith(await loadEncoder());

async function save(
  folder: string,
  name: string,
  picture: Picture,
  answers: Pick<TrainingView, 'labels' | 'targets'>,
) {
  const frame = frameFor(picture);
  const embedding = await embed(picture, frame);
  await saveView(path.join(out, folder), name, { embedding, hints: placeHints(frame), ...answers });
}

if (values.drawn) {
  const { drawScene } = await import('./draw/scene.ts');
  const [first, last] = values.drawn.split('-').map(Number);
  for (let seed = first; seed <= last; seed++) {
    const { picture, labels, choices, points } = await drawScene(seed, training);
    const targets = targetsOf(choices, points);
    await save(seed % TEST_EVERY ? 'train' : 'test', `drawn-${seed}`, picture, { labels, targets });
  }
} else {
  const labels = { width: 1, height: 1, data: Uint8Array.of(UNKNOWN) };
  for (const { name, file, label } of training.filter(({ label }) => label in CHOICES_BY_LABEL)) {
    const picture = await toPicture(openPicture(await readFile(file)));
    await save('real', name, picture, { labels, targets: targetsOf(CHOICES_BY_LABEL[label]) });
  }
}
