import { decoderOfAnyWidth, encoderOfAnyWidth } from './any-width.ts';
import { type ImageModel, loadImageModel } from './litert.ts';
import { loadOnnxModel } from './onnx.ts';
import { createSam, type Sam } from './sam.ts';
import { isReplaced, readWeights, WEIGHTS, type WeightsFile } from './weights.ts';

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

  // The edits know the packaged graphs only.
  const takesAnyWidth = !(
    (await isReplaced(WEIGHTS.samEncoder, weightsDir)) ||
    (await isReplaced(WEIGHTS.samDecoder, weightsDir))
  );
  const loadEdited = (edit: typeof encoderOfAnyWidth) => (weights: Uint8Array) =>
    loadOnnxModel(takesAnyWidth ? edit(weights) : weights);

  return {
    poseDetector: await timed(loadImageModel, WEIGHTS.poseDetector),
    roughLandmarks: await timed(loadImageModel, WEIGHTS.roughLandmarks),
    poseLandmarks: await timed(loadImageModel, WEIGHTS.poseLandmarks),
    personMask: await timed(loadImageModel, WEIGHTS.personMask),
    sam: createSam(
      await timed(loadEdited(encoderOfAnyWidth), WEIGHTS.samEncoder),
      await timed(loadEdited(decoderOfAnyWidth), WEIGHTS.samDecoder),
      takesAnyWidth,
    ),
    elapsedMs: () => elapsed,
  };
}
