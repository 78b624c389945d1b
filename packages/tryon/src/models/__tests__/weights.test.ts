import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { readWeights, WEIGHTS } from '../weights.ts';

const folder = await mkdtemp(path.join(tmpdir(), 'weights-'));
afterAll(() => rm(folder, { recursive: true }));

it('refuses a packaged file that is not the pinned one', async () => {
  const altered = { ...WEIGHTS.personMask, sha256: '0'.repeat(64) };
  await expect(readWeights(altered)).rejects.toThrow('is not the pinned file');
});

it("takes a file from the operator's folder, and the others from their packages", async () => {
  await writeFile(path.join(folder, WEIGHTS.bodyParser.file), 'own');
  expect(String(await readWeights(WEIGHTS.bodyParser, folder))).toBe('own');
  const packaged = await readWeights(WEIGHTS.personMask);
  expect(Buffer.compare(await readWeights(WEIGHTS.personMask, folder), packaged)).toBe(0);
});

it('refuses a folder that does not exist', async () => {
  await expect(readWeights(WEIGHTS.personMask, path.join(folder, 'typo'))).rejects.toThrow('typo');
});
