import { availableParallelism } from 'node:os';

/** More threads than this gain little on models of this size. */
const MAX_THREADS = 4;

export interface OnnxInput {
  data: Float32Array;
  dims: number[];
}

/** Takes named inputs and gives the model's first output. */
export type OnnxModel = (inputs: Record<string, OnnxInput>) => Promise<Float32Array>;

async function importRuntime(threads: number) {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  try {
    return await import('onnxruntime-node');
  } catch {
    // The native package is optional. This one is three times slower, and installs anywhere.
    const runtime = await import('onnxruntime-web');
    runtime.env.wasm.numThreads = threads;
    return runtime;
  }
}

export async function loadOnnxModel(weights: Uint8Array): Promise<OnnxModel> {
  const threads = Math.min(availableParallelism(), MAX_THREADS);
  const { InferenceSession, Tensor } = await importRuntime(threads);
  const session = await InferenceSession.create(weights, {
    intraOpNumThreads: threads,
    logSeverityLevel: 3,
    // The planned pattern is one more block on top of the arena that the first run has grown.
    enableMemPattern: false,
    // Idle threads would otherwise spin, on cores that the rest of the shop needs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  const [output] = session.outputNames;
  return async (inputs) => {
    const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [
      name,
      new Tensor('float32', data, dims),
    ]);
    const results = await session.run(Object.fromEntries(feeds), [output]);
    return results[output].data as Float32Array;
  };
}
