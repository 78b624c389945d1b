import { type ImageModel, loadImageModel } from './litert.ts';
import { loadOnnxModel } from './onnx.ts';
import { createSam, type Sam } from './sam.ts';
import { readWeights, WEIGHTS, type WeightsFile } from './weights.ts';

export interface Models {
  poseDetector: ImageModel;
  /** A quarter of the cost of `poseLandmarks`, and good enough to aim it. */
  roughLandmarks: ImageModel;
  poseLandmarks: ImageModel;
  personMask: ImageModel;
  sam: Sam;
  /** Wall time spent inside model runs so far. */
  elapsedMs(): number;
}

type Run<Input, Output> = (input: Input) => Promise<Output>;

export async function loadModels({ weightsDir }: { weightsDir?: string } = {}): Promise<Models> {
  let elapsed = 0;

  async function timed<Input, Output>(
    load: (weights: Uint8Array) => Promise<Run<Input, Output>>,
    file: WeightsFile,
  ): Promise<Run<Input, Output>> {
    const run = await load(await readWeights(file, weightsDir));
    return (input) => {
      const start = performance.now();
      return run(input).finally(() => (elapsed += performance.now() - start));
    };
  }

  return {
    poseDetector: await timed(loadImageModel, WEIGHTS.poseDetector),
    roughLandmarks: await timed(loadImageModel, WEIGHTS.roughLandmarks),
    poseLandmarks: await timed(loadImageModel, WEIGHTS.poseLandmarks),
    personMask: await timed(loadImageModel, WEIGHTS.personMask),
    sam: createSam(
      await timed(loadOnnxModel, WEIGHTS.samEncoder),
      await timed(loadOnnxModel, WEIGHTS.samDecoder),
    ),
    elapsedMs: () => elapsed,
  };
}
