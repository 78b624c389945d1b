import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { backOffice, sandboxClient } from './client.ts';

export const BUILT_COMMAND = fileURLToPath(
  new URL('../../../dist/ar-clothing.js', import.meta.url),
);

/** Runs the built `ar-clothing` command to its end. */
export const runCommand = (args, env) =>
  new Promise((resolve) => {
    const options = { env: { ...process.env, DATABASE_URL: '', ...env } };
    execFile(process.execPath, [BUILT_COMMAND, ...args], options, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? 0, output: stdout + stderr }),
    );
  });

/** Starts the built `ar-clothing` command, and waits until its output matches `ready`. */
export async function startCommand(args, ready, { env, command = BUILT_COMMAND, cwd } = {}) {
  const child = spawn(process.execPath, [command, ...args], {
    cwd,
    env: { ...process.env, DATABASE_URL: '', ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        if (ready?.test(output)) resolve((ready = undefined));
      });
    }
    exited.then(() => reject(new Error(`ar-clothing ${args.join(' ')} ended:\n${output}`)));
  });
  return {
    pid: child.pid,
    exited: exited.then(([status]) => status),
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** A sandbox in a process of its own, as `npm start` runs it. */
export async function launchSandbox(flags = ['--memory'], options) {
  const running = await startCommand(
    ['serve', '--sandbox', '--port', '0', ...flags],
    /Data .*\n/,
    options,
  );
  const [, url, email, password] = /Back office +(\S+)\/admin +(\S+) \/ (\S+)/.exec(
    running.output(),
  );
  const client = sandboxClient(() => url);
  const admin = { email, password };
  return { ...running, ...client, url, admin, office: () => backOffice(client.nobody, admin) };
}
