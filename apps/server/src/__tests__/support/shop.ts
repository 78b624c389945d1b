import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { TRYON } from '@ar-clothing/contract';
import { afterAll, beforeAll, expect } from 'vitest';
import { sandboxEnvironment, termsOf } from '../../platform/environment.ts';
import { createLog } from '../../platform/log.ts';
import { untilIdle } from '../../sandbox/idle.ts';
import { startSandbox } from '../../sandbox/start.ts';
import { backOffice, sandboxClient } from './client.ts';
import { createDatabase, onPostgres } from './database.ts';
import { borrowEmbedded } from './embedded.ts';

const DEFAULT_TERMS = termsOf(sandboxEnvironment.parse({}));

const startTestSandbox = ({ terms, ...options }) =>
  startSandbox({
    port: 0,
    terms: { ...DEFAULT_TERMS, ...terms },
    // A call that a test holds open is not taken for a hang, however slow the machine.
    leastPatienceMs: TRYON.timeoutMs,
    ...options,
  });

/** A sandbox for a test of starting and stopping, which closes it itself. */
export async function startShop(options) {
  const sandbox = await startTestSandbox({ log: createLog('silent'), ...options });
  return { ...sandboxClient(() => sandbox.url), sandbox };
}

/**
 * Runs a sandbox for the tests of one file or block: on PostgreSQL where TEST_DATABASE_URL is set,
 * and otherwise on PGlite. `terms` replace default settings, a `dataDir` brings its own database, and `restart` needs
 * `{ restarts: true }`. A logged error fails the file, unless a test takes it out of `errors`.
 */
export function useShop({ restarts = false, ...options } = {}) {
  let sandbox, database, dataDir;
  const errors = [];
  const log = createLog('error', { write: (line) => errors.push(JSON.parse(line)) });

  async function start() {
    sandbox = await startTestSandbox({ dataDir, ...database?.storage, log, ...options });
  }

  beforeAll(async () => {
    if (!options.dataDir) database = await (onPostgres ? createDatabase() : borrowEmbedded());
    if (restarts) dataDir = await mkdtemp(join(tmpdir(), 'ar-test-'));
    await start();
  });

  afterAll(async () => {
    await sandbox?.close();
    const logged = [...errors];
    await database?.drop();
    if (dataDir) await rm(dataDir, { recursive: true });
    expect(logged).toEqual([]);
  });

  const client = sandboxClient(() => sandbox.url);
  return {
    ...client,
    errors,
    get sandbox() {
      return sandbox;
    },
    get db() {
      return sandbox.platform.db;
    },
    office: () => backOffice(client.nobody, sandbox.admin),
    /** Waits until the worker has nothing left to do. */
    idle: () => untilIdle(sandbox.platform.queue),
    async restart() {
      await sandbox.close();
      await start();
    },
  };
}
