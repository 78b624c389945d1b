import { fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { TryOnFailure } from '../failure.ts';
import { GarmentRefusal } from '../garment/tracing.ts';
import { THREADS } from '../models/threads.ts';
import type { EngineOptions } from './engine.ts';
import type { Call, CallName, Calls, Reply } from './protocol.ts';
import { ENGINE_PROGRAM } from './version.ts';

/** Enough for the API to answer first, and too little to starve a render on a busy machine. */
const NICENESS = 3;

/** V8 compiles throughout a render. With its usual four threads, it would crowd the render off its core. */
const HELPER_THREADS = Math.max(1, THREADS - 1);

/**
 * Settings for Linux's usual allocator, which others ignore. A render makes and drops hundreds of
 * rasters, and by default each thread's heap would keep its own worst case for good.
 */
const ALLOCATOR = [
  'arena_max=1',
  // Rasters are recycled within the heap. Only what is larger than this goes back to the system.
  `mmap_threshold=${8 * 2 ** 20}`,
  `trim_threshold=${128 * 2 ** 20}`,
  // Large pages make fresh memory, and the models' passes over it, quicker.
  'hugetlb=1',
].map((setting) => `glibc.malloc.${setting}`);

/** One run of the engine's process, seen from its parent. It takes one call at a time. */
export interface Child {
  isAlive(): boolean;
  call<Name extends CallName>(call: Call<Name>): Promise<Calls[Name]['output']>;
  kill(): Promise<void>;
}

export function forkChild({ weightsDir }: EngineOptions): Child {
  const child = fork(ENGINE_PROGRAM, weightsDir ? [weightsDir] : [], {
    env: { GLIBC_TUNABLES: ALLOCATOR.join(':'), ...process.env },
    execArgv: [...process.execArgv, `--v8-pool-size=${HELPER_THREADS}`],
    serialization: 'advanced',
    // The model runtimes print notices, which must stay out of the parent's own output.
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  if (child.pid)
    setPriority(child.pid, Math.min(getPriority() + NICENESS, constants.priority.PRIORITY_LOW));

  const gone = new AbortController();
  const exited = new Promise<void>((resolve) => {
    const end = (cause: unknown) => {
      gone.abort(new Error(`The try-on engine stopped (${String(cause)}).`));
      resolve();
    };
    child.on('exit', (code, signal) => end(signal ?? `exit code ${code}`)).on('error', end);
  });

  return {
    isAlive: () => !gone.signal.aborted && !child.killed,

    async call<Name extends CallName>(call: Call<Name>) {
      child.send(call);
      const [reply] = (await once(child, 'message', { signal: gone.signal }).catch(() => {
        throw gone.signal.reason;
      })) as [Reply<Name>];
      if ('output' in reply) return reply.output;
      if ('refusal' in reply)
        throw new GarmentRefusal(reply.refusal.concern, reply.refusal.tracing);
      const { code, message, reason } = reply.error;
      throw code ? new TryOnFailure(code, message, reason) : new Error(message);
    },

    kill() {
      child.kill('SIGKILL');
      return exited;
    },
  };
}
