import { THREADS } from './threads.ts';

export interface OnnxTensor {
  data: Float32Array;
  dims: readonly number[];
}

export type OnnxTensors = Record<string, OnnxTensor>;

/** Picks its inputs by name from those given, and gives its outputs in their order. */
export type OnnxModel = (inputs: OnnxTensors) => Promise<OnnxTensors>;

async function importRuntime() {
  process.env.ORT_DISABLE_TELEMETRY = '1';
  try {
    return await import('onnxruntime-node');
  } catch {
    // The native package is optional. This one is three times slower, and installs anywhere.
    const runtime = await import('onnxruntime-web');
    runtime.env.wasm.numThreads = THREADS;
    return runtime;
  }
}

/** With `keepsMemory`, a run's working memory is set aside for the next, which pays when it is large. */
export async function loadOnnxModel(weights: Uint8Array, keepsMemory: boolean): Promise<OnnxModel> {
  const { InferenceSession, Tensor } = await importRuntime();
  const session = await InferenceSession.create(weights, {
    intraOpNumThreads: THREADS,
    logSeverityLevel: 3,
    enableCpuMemArena: keepsMemory,
    // The planned pattern is one more block on top of the arena that the first run has grown.
    enableMemPattern: false,
    // Idle threads would otherwise spin, on cores that the rest of the shop needs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return async (inputs) => {
    const feeds = session.inputNames.map((name) => [
      name,
      new Tensor('float32', inputs[name].data, inputs[name].dims),
    ]);
    return (await session.run(Object.fromEntries(feeds))) as OnnxTensors;
  };
}
