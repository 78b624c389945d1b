import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { drawFigure } from '../../drawn/index.ts';
import { openPicture, toPicture } from '../../picture/open.ts';
import { area, maskWhere } from '../../raster/create.ts';
import { loadModels } from '../load-models.ts';
import { packageFolder, WEIGHTS } from '../weights.ts';

const weightsDir = await mkdtemp(path.join(tmpdir(), 'weights-'));
afterAll(() => rm(weightsDir, { recursive: true }));

it('outlines a top as the unedited model does, with and without padding', async () => {
  const { from, file } = WEIGHTS.samEncoder;
  await copyFile(path.join(packageFolder(from), file), path.join(weightsDir, file));
  const [edited, unedited] = [await loadModels(), await loadModels({ weightsDir })];
  const { image, points } = await drawFigure();
  const picture = await toPicture(openPicture(image));
  const outline = async ({ sam }, isPadded) => {
    const segment = await sam.embed(picture, { isPadded });
    const { data } = await segment({ inside: [points.chest], outside: [points.hip.left] });
    return { columns: segment.features.columns, mask: maskWhere(picture, (i) => data[i] > 0) };
  };

  const expected = await outline(unedited, false);
  const [padded, narrow] = [await outline(edited, true), await outline(edited, false)];
  const misfit = ({ mask }) =>
    area(maskWhere(mask, (i) => mask.data[i] !== expected.mask.data[i])) / area(expected.mask);
  expect([expected.columns, padded.columns, narrow.columns]).toEqual([64, 64, 48]);
  expect(misfit(padded)).toBeLessThan(0.001);
  expect(misfit(narrow)).toBeLessThan(0.03);
});
