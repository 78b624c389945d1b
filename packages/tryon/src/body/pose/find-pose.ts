import { TryOnFailure } from '../../failure.ts';
import { between, cross, type Pair, subtract } from '../../geometry/point.ts';
import { sigmoid } from '../../geometry/scalar.ts';
import type { ImageModel } from '../../models/litert.ts';
import type { Models } from '../../models/load-models.ts';
import type { Field, Picture } from '../../raster/types.ts';
import type { Joint, Pose } from '../types.ts';
import { detectPerson } from './detect-person.ts';
import { inPhoto, sideOf, type View, viewAsInput, viewOfBody } from './view.ts';

const INPUT_SIDE = 256;
const HEAT_SIDE = 64;
const LANDMARKS = 39;
/** BlazePose's numbering. A pair is the wearer's right, then left. */
const Mark = {
  nose: 0,
  eye: [5, 2],
  ear: [8, 7],
  mouth: [10, 9],
  shoulder: [12, 11],
  elbow: [14, 13],
  wrist: [16, 15],
  littleFinger: [18, 17],
  indexFinger: [20, 19],
  hip: [24, 23],
  knee: [26, 25],
  ankle: [28, 27],
  toe: [32, 31],
  viewCentre: 33,
  viewCrown: 34,
} as const;

/** A phone over the face lowers the detector's score. Animals stay under this, and the parser tells the rest. */
const LIKELY_PERSON = 0.6;

/** A landmark moves to the centre of the heat within this many cells, if that heat is sure. */
const HEAT_REACH = 3;
const SURE_HEAT = 0.5;

/** A coarse outline of the posed person alone: logits over a view. */
export interface Silhouette {
  view: View;
  logits: Field;
}

export interface Posed {
  pose: Pose;
  /** Whether the joints are those of a person seen from the front. */
  facesCamera: boolean;
  silhouette: Silhouette;
}

function followHeat(heat: Float32Array, mark: number, across: number, down: number) {
  const [column, row] = [Math.floor(across * HEAT_SIDE), Math.floor(down * HEAT_SIDE)];
  const within = (cell: number) =>
    Array.from({ length: 2 * HEAT_REACH + 1 }, (_, k) => cell + k - HEAT_REACH).filter(
      (each) => each >= 0 && each < HEAT_SIDE,
    );
  let [total, peak, sumX, sumY] = [0, 0, 0, 0];
  for (const y of within(row)) {
    for (const x of within(column)) {
      const weight = sigmoid(heat[(y * HEAT_SIDE + x) * LANDMARKS + mark]);
      total += weight;
      peak = Math.max(peak, weight);
      sumX += x * weight;
      sumY += y * weight;
    }
  }
  return peak < SURE_HEAT ? [across, down] : [sumX / total / HEAT_SIDE, sumY / total / HEAT_SIDE];
}

async function readLandmarks(model: ImageModel, photo: Picture, view: View) {
  const [values, , mask, heat] = await model(viewAsInput(photo, view, INPUT_SIDE));
  const joints = Array.from({ length: LANDMARKS }, (_, mark): Joint => {
    const [x, y, z, visibility] = values.subarray(mark * 5);
    const [across, down] = followHeat(heat, mark, x / INPUT_SIDE, y / INPUT_SIDE);
    return {
      ...inPhoto(view, across, down),
      z: (z / INPUT_SIDE) * sideOf(view),
      visibility: sigmoid(visibility),
    };
  });
  return { joints, logits: { width: INPUT_SIDE, height: INPUT_SIDE, data: mask } };
}

function isFront(joints: Joint[]): boolean {
  const [shoulders, hips] = [Mark.shoulder, Mark.hip].map((pair) => pair.map((k) => joints[k]));
  const spine = subtract(between(hips[0], hips[1]), between(shoulders[0], shoulders[1]));
  return cross(subtract(shoulders[1], shoulders[0]), spine) >= 0;
}

function nameJoints(joints: Joint[], facesCamera: boolean): Pose {
  const pair = ([a, b]: readonly [number, number]): Pair<Joint> =>
    facesCamera ? { left: joints[a], right: joints[b] } : { left: joints[b], right: joints[a] };
  const [little, index] = [pair(Mark.littleFinger), pair(Mark.indexFinger)];
  return {
    nose: joints[Mark.nose],
    eye: pair(Mark.eye),
    ear: pair(Mark.ear),
    mouth: pair(Mark.mouth),
    shoulder: pair(Mark.shoulder),
    elbow: pair(Mark.elbow),
    wrist: pair(Mark.wrist),
    knuckles: {
      left: { ...index.left, ...between(index.left, little.left) },
      right: { ...index.right, ...between(index.right, little.right) },
    },
    hip: pair(Mark.hip),
    knee: pair(Mark.knee),
    ankle: pair(Mark.ankle),
    toe: pair(Mark.toe),
  };
}

export const nobodyFound = (): TryOnFailure =>
  new TryOnFailure(
    'no_person',
    'No person was found in this photo. Use a well-lit photo that shows your face and shoulders.',
  );

export async function poseInView(model: ImageModel, photo: Picture, view: View): Promise<Posed> {
  const { joints, logits } = await readLandmarks(model, photo, view);
  const facesCamera = isFront(joints);
  return { pose: nameJoints(joints, facesCamera), facesCamera, silhouette: { view, logits } };
}

export async function findPose(
  models: Pick<Models, 'poseDetector' | 'roughLandmarks' | 'poseLandmarks'>,
  photo: Picture,
): Promise<Posed> {
  const firstView = await detectPerson(models.poseDetector, photo, LIKELY_PERSON);
  if (!firstView) throw nobodyFound();
  const rough = await readLandmarks(models.roughLandmarks, photo, firstView);
  const view = viewOfBody(rough.joints[Mark.viewCentre], rough.joints[Mark.viewCrown]);
  return poseInView(models.poseLandmarks, photo, view);
}
