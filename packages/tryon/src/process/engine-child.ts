import { TryOnFailure } from '../failure.ts';
import { GarmentRefusal } from '../garment/tracing.ts';
import { createHandlers, type Handlers } from './handlers.ts';
import type { Call, CallName, Reply } from './protocol.ts';

const [weightsDir] = process.argv.slice(2);
const handlers = createHandlers({ weightsDir });

async function answer<Name extends CallName>({ name, input }: Call<Name>): Promise<Reply<Name>> {
  try {
    const handler: Handlers[Name] = handlers[name];
    return { output: await handler(input) };
  } catch (error) {
    if (error instanceof GarmentRefusal)
      return { refusal: { concern: error.concern, tracing: error.tracing } };
    const { code, reason }: Partial<TryOnFailure> = error instanceof TryOnFailure ? error : {};
    return {
      error: { code, reason, message: error instanceof Error ? error.message : String(error) },
    };
  }
}

process.on('message', (call: Call) => void answer(call).then((reply) => process.send?.(reply)));
// A plain exit during a native model run aborts with a core dump.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
