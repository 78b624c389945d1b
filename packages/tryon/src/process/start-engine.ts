import { forkChild } from './child.ts';
import type { Engine, EngineOptions } from './engine.ts';
import type { Call, CallName, Calls } from './protocol.ts';

/** Starts the engine's process, which loads its models while the caller carries on. */
export function startEngine(options: EngineOptions = {}): Engine {
  let child = forkChild(options);
  let queue: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueue<Name extends CallName>(call: Call<Name>, signal?: AbortSignal) {
    return new Promise<Calls[Name]['output']>((resolve, reject) => {
      let isRunning = false;
      const abort = () => {
        reject(signal?.reason);
        if (isRunning) void child.kill();
      };
      const run = () => {
        signal?.throwIfAborted();
        if (isClosed) throw new Error('The try-on engine is closed.');
        if (!child.isAlive()) child = forkChild(options);
        isRunning = true;
        return child.call(call);
      };
      signal?.addEventListener('abort', abort);
      queue = queue
        .then(run)
        .finally(() => signal?.removeEventListener('abort', abort))
        .then(resolve, reject);
    });
  }

  return {
    readGarment: (image, request, signal) =>
      enqueue({ name: 'readGarment', input: { image, request } }, signal),
    render: (request, signal) => enqueue({ name: 'render', input: request }, signal),
    usage: () => enqueue({ name: 'usage', input: null }),
    forgetPhoto(photoId) {
      // This fails only when the child is gone, and its memory with it.
      enqueue({ name: 'forgetPhoto', input: photoId }).catch(() => undefined);
    },
    close() {
      isClosed = true;
      return child.kill();
    },
  };
}
