#!/usr/bin/env node
import { Command } from 'commander';
import manifest from '../../package.json';
import { SetupError } from '../platform/environment.ts';
import { adminCommand } from './admin.ts';
import { report } from './output.ts';
import { serveCommand } from './serve.ts';
import { tryonCommand } from './tryon.ts';
import { workerCommand } from './worker.ts';

const program = new Command('ar-clothing')
  .description("A fashion shop for phones, with photo try-on made on the shop's own CPU")
  .version(manifest.version)
  .addCommand(serveCommand())
  .addCommand(workerCommand())
  .addCommand(tryonCommand())
  .addCommand(adminCommand());

/** What an operator can put right, such as a taken port or a database that is down. */
function explain(error: unknown): string | undefined {
  if (error instanceof SetupError) return error.message;
  if (error instanceof AggregateError) return explain(error.errors[0]);
  if (!(error instanceof Error && 'code' in error)) return undefined;
  const hint = error.code === 'EADDRINUSE' ? '. Choose another port with --port.' : '';
  return `Could not start: ${error.message}${hint}`;
}

await program.parseAsync().catch((error: unknown) => {
  const explanation = explain(error);
  if (!explanation) throw error;
  report(explanation);
  process.exit(1);
});
