import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/**
 * Why the native model runtime does not load here, if it does not. The engine then runs on the
 * WebAssembly one. It is tried in a process of its own, which keeps it out of the caller's memory.
 */
export async function nativeRuntimeProblem(): Promise<string | undefined> {
  const probe = `try { require('node:module').createRequire(process.argv[1])('onnxruntime-node') }
    catch (error) { console.log(error.message.split('\\n')[0]) }`;
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--eval', probe, import.meta.url],
      {
        env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
      },
    );
    return stdout.trim() || undefined;
  } catch {
    return 'It crashes as it loads.';
  }
}
