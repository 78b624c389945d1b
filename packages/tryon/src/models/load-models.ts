import { freeDecoderWidth, freeEncoderWidth } from './any-width.ts';
import { freeEncoderSize } from './any-size.ts';
import { editGraph } from './edit-graph.ts';
import { type Embed, embedWith } from './embed.ts';
import { type Head, headOf } from './head.ts';
import { splitWideBlocks } from './lean-encoder.ts';
import { type ImageModel, loadImageModel } from './litert.ts';
import { loadOnnxModel, type OnnxModel } from './onnx.ts';
import { keepPicturePart, keepPromptPart } from './quick-decoder.ts';
import { createSam, type Sam } from './sam.ts';
import { THREADS } from './threads.ts';
import { isReplaced, readWeights, WEIGHTS, type WeightsFile } from './weights.ts';

export interface Models {
  poseDetector: ImageModel;
  /** A quarter of the cost of `poseLandmarks`, and good enough to aim it. */
  roughLandmarks: ImageModel;
  poseLandmarks: ImageModel;
  personMask: ImageModel;
  sam: Sam;
  embed: Embed;
  bodyParser: Head;
  garmentHead: Head;
  /** Wall time spent inside model runs so far. */
  elapsedMs(): number;
}

type Run<Input, Output> = (input: Input) => Promise<Output>;
type Timer = <Input, Output>(run: Run<Input, Output>) => Run<Input, Output>;

async function loadSam(timed: Timer, weightsDir?: string): Promise<Sam> {
  const loadEncoder = async (weights: Uint8Array) => timed(await loadOnnxModel(weights, true));
  const loadDecoder = async (weights: Uint8Array) => timed(await loadOnnxModel(weights, false));
  const encoder = await readWeights(WEIGHTS.samEncoder, weightsDir);
  const decoder = await readWeights(WEIGHTS.samDecoder, weightsDir);
  // The edits know the packaged graphs only.
  if (
    (await isReplaced(WEIGHTS.samEncoder, weightsDir)) ||
    (await isReplaced(WEIGHTS.samDecoder, weightsDir))
  ) {
    return createSam({
      encoder: await loadEncoder(encoder),
      decoder: await loadDecoder(decoder),
      takesAnyWidth: false,
    });
  }
  return createSam({
    encoder: await loadEncoder(editGraph(encoder, freeEncoderWidth, splitWideBlocks)),
    prepare: await loadDecoder(editGraph(decoder, freeDecoderWidth, keepPicturePart)),
    decoder: await loadDecoder(editGraph(decoder, freeDecoderWidth, keepPromptPart)),
    takesAnyWidth: true,
  });
}

export const loadEncoder = async (weightsDir?: string): Promise<OnnxModel> =>
  loadOnnxModel(
    editGraph(await readWeights(WEIGHTS.samEncoder, weightsDir), freeEncoderSize),
    true,
  );

export async function loadModels({ weightsDir }: { weightsDir?: string } = {}): Promise<Models> {
  let elapsed = 0;
  const timed: Timer = (run) => (input) => {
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
    sam: await loadSam(timed, weightsDir),
    embed: embedWith(timed(await loadEncoder(weightsDir))),
    bodyParser: await loadHead(WEIGHTS.bodyParser),
    garmentHead: await loadHead(WEIGHTS.garmentHead),
    elapsedMs: () => elapsed,
  };
}
