import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawFigure, drawGarment } from '@ar-clothing/tryon/drawn';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { tryonCommand } from '../tryon.ts';

let folder;
const file = (name) => join(folder, name);

/** Runs the command and gives the lines that it printed. A refusal rejects with its message. */
async function run(...args) {
  const write = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  try {
    const command = tryonCommand()
      .exitOverride()
      .configureOutput({ writeErr: () => {} });
    await command.parseAsync(args, { from: 'user' });
    return write.mock.calls.map(([line]) => line);
  } finally {
    write.mockRestore();
  }
}

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'tryon-command-'));
  const top = await drawGarment({ kind: 'top', sleeve: 'short', length: 'hip', colour: '#00a050' });
  await writeFile(file('top.png'), top.image);
  await writeFile(file('figure.png'), (await drawFigure({ framing: 'half' })).image);
  await writeFile(file('notes.txt'), 'not a picture');
});
afterAll(() => rm(folder, { recursive: true }));

describe('the tryon command', () => {
  it('answers every job of a batch in order, and carries on after a failure', async () => {
    const job = { person: file('figure.png'), garment: file('top.png'), out: file('out.jpg') };
    const jobs = [
      { ...job, garment: file('notes.txt') },
      job,
      { ...job, person: file('gone.jpg') },
      job,
    ];
    // With the byte-order mark that Windows editors add.
    await writeFile(file('jobs.json'), `\ufeff${JSON.stringify(jobs)}`);

    const lines = (await run('--batch', file('jobs.json'))).map((line) => JSON.parse(line));

    expect(lines.map(({ error }) => error)).toEqual([
      'garment_unusable',
      undefined,
      'service_failed',
      undefined,
    ]);
    expect(lines[2].message).toContain('gone.jpg');
    expect(lines[1].modelMs).toBeGreaterThan(0);
    expect(lines[3].modelMs).toBe(0);
    expect(await sharp(job.out).metadata()).toMatchObject({
      format: 'jpeg',
      width: 768,
      height: 1024,
    });
  });

  it('puts on an outfit, and bares covered legs only when asked', async () => {
    const shorts = await drawGarment({
      kind: 'trousers',
      sleeve: 'none',
      length: 'thigh',
      colour: '#d02020',
    });
    await writeFile(file('shorts.png'), shorts.image);
    await writeFile(file('standing.png'), (await drawFigure({ framing: 'full' })).image);
    const half = { garment: file('shorts.png'), kind: 'trousers', length: 'thigh' };
    const job = { person: file('standing.png'), garment: file('top.png'), with: half };
    const jobs = [
      { ...job, out: file('kept.jpg') },
      { ...job, bare: true, out: file('bare.jpg') },
    ];
    await writeFile(file('outfit.json'), JSON.stringify(jobs));

    const [kept, bared] = (await run('--batch', file('outfit.json'))).map((line) =>
      JSON.parse(line),
    );

    expect(kept.advice).toContain('covered_legs');
    expect(bared.advice).not.toContain('covered_legs');
    await writeFile(file('outfit.json'), JSON.stringify([{ ...jobs[0], kind: 'dress' }]));
    await expect(run('--batch', file('outfit.json'))).rejects.toThrow(
      'a top with trousers or a skirt',
    );
  });

  it.each([
    [[], '--person and --garment'],
    [['--person', 'a', '--garment', 'b', '--kind', 'hat'], 'top, dress, trousers, skirt'],
    [['--person', 'a', '--garment', 'b', '--kind', 'dress', '--length', 'hip'], 'thigh, knee'],
    [['--batch', 'jobs.json', '--person', 'a'], 'cannot be used with'],
  ])('refuses %j', async (args, message) => {
    await expect(run(...args)).rejects.toThrow(message);
  });

  it('names a weights folder that does not exist', async () => {
    const files = ['--person', file('figure.png'), '--garment', file('top.png')];
    await expect(run(...files, '--weights', file('no-weights'))).rejects.toThrow('no-weights');
  });
});
