import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { json } from 'node:stream/consumers';
import { GARMENT_KINDS, LENGTHS, SLEEVES } from '@ar-clothing/contract';
import { startEngine, TryOnFailure, type Engine } from '@ar-clothing/tryon';
import { Command, Option } from 'commander';
import { z } from 'zod';
import { slowRuntimeWarning } from '../slow-runtime.ts';
import { print, report } from './output.ts';
import { createJobRunner, tryonJobSchema, type TryonJob } from './tryon-job.ts';

const MEGABYTE = 1024 * 1024;

interface Options extends Partial<TryonJob> {
  batch?: string;
  weights?: string;
}

const messageOf = (error: unknown) =>
  error instanceof z.ZodError
    ? z.prettifyError(error)
    : error instanceof Error
      ? error.message
      : String(error);

const codeOf = (error: unknown) => (error instanceof TryOnFailure ? error.code : 'service_failed');

async function readJobs({ batch, ...single }: Options): Promise<TryonJob[]> {
  if (batch) return z.array(tryonJobSchema).parse(await json(createReadStream(batch)));
  if (!single.person || !single.garment) throw new Error('give --person and --garment, or --batch');
  return [tryonJobSchema.parse(single)];
}

async function runSingle(engine: Engine, job: TryonJob): Promise<void> {
  report('Loading the models and rendering…');
  const { picture, advice, doubt } = await createJobRunner(engine)(job);
  await writeFile(job.out, picture);
  if (doubt) report(`Doubt: ${doubt}`);
  if (advice.length > 0) report(`Advice: ${advice.join(', ')}`);
  print(job.out);
}

/** Prints one line of JSON for each job. A job that fails does not stop the rest. */
async function runBatch(engine: Engine, jobs: TryonJob[]): Promise<void> {
  const render = createJobRunner(engine);
  let before = await engine.usage();
  for (const [index, job] of jobs.entries()) {
    if (process.stderr.isTTY) process.stderr.write(`${index + 1}/${jobs.length}\r`);
    const start = performance.now();
    const outcome = await render(job)
      .then(async ({ picture, advice, doubt }) => {
        await writeFile(job.out, picture);
        return { out: job.out, advice, doubt };
      })
      .catch((error: unknown) => ({ error: codeOf(error), message: messageOf(error) }));
    const ms = Math.round(performance.now() - start);
    const usage = await engine.usage();
    const figures = {
      ms,
      modelMs: Math.round(Math.max(0, usage.modelMs - before.modelMs)),
      memoryMb: Math.round(usage.memoryBytes / MEGABYTE),
      peakMemoryMb: Math.round(usage.peakMemoryBytes / MEGABYTE),
    };
    print(JSON.stringify({ ...outcome, ...figures }));
    before = usage;
  }
}

async function tryOn(options: Options): Promise<void> {
  const jobs = await readJobs(options);
  const engine = startEngine({ weightsDir: options.weights });
  void slowRuntimeWarning().then((warning) => warning && report(warning));
  try {
    await (options.batch ? runBatch(engine, jobs) : runSingle(engine, jobs[0]));
  } finally {
    await engine.close();
  }
}

const choice = (flags: string, description: string, choices: readonly string[]) =>
  new Option(flags, description).choices(choices);

export const tryonCommand = (): Command =>
  new Command('tryon')
    .description('put a garment on a photo, with no server')
    .option('--person <file>', 'photo of the person, JPEG or PNG')
    .option('--garment <file>', 'flat-lay of the garment, JPEG or PNG')
    .addOption(choice('--kind <kind>', 'top unless given', GARMENT_KINDS))
    .addOption(choice('--sleeve <sleeve>', 'short for a top or dress unless given', SLEEVES))
    .addOption(choice('--length <length>', 'usual for the kind unless given', LENGTHS))
    .option('--bare', 'show arms and legs that the photo covers and the garment would not')
    .option('--out <file>', 'JPEG to write', 'tryon.jpg')
    .addOption(
      new Option(
        '--batch <file>',
        'JSON array of {person, garment, kind, sleeve, length, bare, with, out}; prints a JSON line for each',
      ).conflicts(['person', 'garment', 'kind', 'sleeve', 'length', 'bare', 'out']),
    )
    .option('--weights <dir>', 'folder whose weight files replace the packaged ones')
    .action((options: Options, command: Command) =>
      tryOn(options).catch((error: unknown) => {
        const label = error instanceof TryOnFailure ? error.code : 'error';
        command.error(`${label}: ${messageOf(error)}`);
      }),
    );
