import { freeEncoderSize } from './any-size.ts';
import { editGraph } from './edit-graph.ts';
import { type Embed, embedWith } from './embed.ts';
import { type Head, headOf } from './head.ts';
import { type ImageModel, loadImageModel } from './litert.ts';
import { loadOnnxModel, type OnnxModel } from './onnx.ts';
import { THREADS } from './threads.ts';
import { readWeights, WEIGHTS, type WeightsFile } from './weights.ts';

export interface Models {
  poseDetector: ImageModel;
  /** A quarter of the cost of `poseLandmarks`, and good enough to aim it. */
  roughLandmarks: ImageModel;
  poseLandmarks: ImageModel;
  personMask: ImageModel;
  embed: Embed;
  bodyParser: Head;
  garmentHead: Head;
  /** Wall time spent inside model runs so far. */
  elapsedMs(): number;
}

export const loadEncoder = async (weightsDir?: string): Promise<OnnxModel> =>
  loadOnnxModel(
    editGraph(await readWeights(WEIGHTS.samEncoder, weightsDir), freeEncoderSize),
    true,
  );

export async function loadModels({ weightsDir }: { weightsDir?: string } = {}): Promise<Models> {
  let elapsed = 0;
  const timed =
    <Input, Output>(run: (input: Input) => Promise<Output>) =>
    (input: Input) => {
      const start = performance.now();
      return run(input).finally(() => (elapsed += performance.now() - start));
    };
  const load = async (file: WeightsFile, threads?: number) =>
    timed(await loadImageModel(await readWeights(file, weightsDir), threads));
  const loadHead = async (file: WeightsFile) =>
    headOf(timed(await loadOnnxModel(await readWeights(file, weightsDir), false)));

  return {
    poseDetector: await load(WEIGHTS.poseDetector),
    roughLandmarks: await load(WEIGHTS.roughLandmarks),
    poseLandmarks: await load(WEIGHTS.poseLandmarks, THREADS),
    personMask: await load(WEIGHTS.personMask),
    embed: embedWith(timed(await loadEncoder(weightsDir))),
    bodyParser: await loadHead(WEIGHTS.bodyParser),
    garmentHead: await loadHead(WEIGHTS.garmentHead),
    elapsedMs: () => elapsed,
  };
}
