// Runs with nothing installed, so it uses Node's own modules only.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const QUIET_TOOLS = {
  DO_NOT_TRACK: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Its script only fetches GPU libraries; the CPU runtime is inside the package.
  ONNXRUNTIME_NODE_INSTALL: 'skip',
};

/** Runs one of our own command lines, and ends this process if it fails. */
export function run(commandLine, { cwd = ROOT, env = {}, stdout = 'inherit' } = {}) {
  const { status } = spawnSync(commandLine, {
    cwd,
    shell: true,
    stdio: ['inherit', stdout, 'inherit'],
    env: { ...process.env, ...QUIET_TOOLS, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs command lines that each use one core, as many at a time as there are cores. */
export async function runTogether(commandLines) {
  const waiting = [...commandLines];
  const statuses = [];
  async function takeTurns() {
    while (waiting.length > 0) {
      const child = spawn(waiting.shift(), { cwd: ROOT, shell: true, stdio: 'inherit' });
      statuses.push((await once(child, 'exit'))[0]);
    }
  }
  await Promise.all(Array.from({ length: availableParallelism() }, takeTurns));
  if (statuses.some((status) => status !== 0)) process.exit(1);
}
