import { expect, it } from 'vitest';
import { drawFigure } from '../../drawn/index.ts';
import { openPicture, toPicture } from '../../picture/open.ts';
import { embedWith } from '../embed.ts';
import { loadEncoder } from '../load-models.ts';
import { loadOnnxModel } from '../onnx.ts';
import { readWeights, WEIGHTS } from '../weights.ts';

const picture = await toPicture(openPicture((await drawFigure()).image));
const embed = embedWith(await loadEncoder());

it('embeds a square of the original size as the unedited encoder does', async () => {
  const unedited = embedWith(await loadOnnxModel(await readWeights(WEIGHTS.samEncoder), false));
  const size = { width: 1024, height: 1024 };
  const [{ deep }, expected] = [await embed(picture, size), await unedited(picture, size)];
  const gaps = deep.data.map((value, i) => Math.abs(value - expected.deep.data[i]));
  expect(gaps.reduce((most, gap) => Math.max(most, gap))).toBeLessThan(1e-3);
});

it('embeds at sizes that do and do not fill its windows', async () => {
  const { deep, shallow, colours } = await embed(picture, { width: 96, height: 224 });
  expect([deep, shallow, colours].map(({ dims }) => dims.slice(2))).toEqual([
    [14, 6],
    [28, 12],
    [112, 48],
  ]);
});
