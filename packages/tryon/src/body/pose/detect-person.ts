import { distance, type Point, point } from '../../geometry/point.ts';
import { sigmoid } from '../../geometry/scalar.ts';
import type { ImageModel } from '../../models/litert.ts';
import type { Picture } from '../../raster/types.ts';
import { inPhoto, sideOf, type View, viewAsInput, viewOfBody } from './view.ts';

const INPUT_SIDE = 224;
const VALUES_PER_ANCHOR = 12;
/** The detector's anchors: the cell centres of three grids, row by row, each repeated. */
const ANCHORS = [
  { cells: 28, repeats: 2 },
  { cells: 14, repeats: 2 },
  { cells: 7, repeats: 6 },
].flatMap(({ cells, repeats }) =>
  Array.from({ length: cells * cells * repeats }, (_, i) => {
    const cell = Math.floor(i / repeats);
    return point(((cell % cells) + 0.5) / cells, (Math.floor(cell / cells) + 0.5) / cells);
  }),
);

/** People score above 0.75; empty garments, animals and toys stay below 0.65. */
const SURE_SCORE = 0.7;
/** Anchors above this have a say in where a person is. */
const VOTING_SCORE = 0.3;

interface Sighting {
  score: number;
  face: Point;
  faceSize: number;
  hips: Point;
  crown: Point;
}

async function lookAt(detector: ImageModel, photo: Picture, view: View): Promise<Sighting[]> {
  const [values, logits] = await detector(viewAsInput(photo, view, INPUT_SIDE, -1));
  return ANCHORS.flatMap((anchor, i) => {
    const score = sigmoid(logits[i]);
    if (score < VOTING_SCORE) return [];
    const value = (k: number) => values[i * VALUES_PER_ANCHOR + k] / INPUT_SIDE;
    const at = (k: number) => inPhoto(view, anchor.x + value(k), anchor.y + value(k + 1));
    return { score, face: at(0), faceSize: value(2) * sideOf(view), hips: at(4), crown: at(6) };
  });
}

/** One sighting a person: the score-weighted mean of those that share a face. */
function mergeSightings(sightings: Sighting[]): Sighting[] {
  if (sightings.length === 0) return [];
  const best = sightings.reduce((a, b) => (b.score > a.score ? b : a));
  const same = sightings.filter(
    (each) => each === best || distance(each.face, best.face) < best.faceSize / 2,
  );
  const total = same.reduce((sum, { score }) => sum + score, 0);
  const mean = (part: 'hips' | 'crown') =>
    point(
      same.reduce((sum, each) => sum + each[part].x * each.score, 0) / total,
      same.reduce((sum, each) => sum + each[part].y * each.score, 0) / total,
    );
  const others = sightings.filter((each) => !same.includes(each));
  return [{ ...best, hips: mean('hips'), crown: mean('crown') }, ...mergeSightings(others)];
}

/** The view round the most prominent person: the largest, with a bias to the middle. */
export async function detectPerson(
  detector: ImageModel,
  photo: Picture,
  leastScore = SURE_SCORE,
): Promise<View | undefined> {
  const { width, height } = photo;
  const whole = { centre: point(width / 2, height / 2), up: point(0, -Math.max(width, height)) };
  const people = mergeSightings(await lookAt(detector, photo, whole));
  const prominence = ({ face, hips, crown }: Sighting) =>
    distance(hips, crown) * (1 - Math.abs(face.x / width - 0.5));
  const chosen = people
    .filter(({ score }) => score >= leastScore)
    .sort((a, b) => prominence(b) - prominence(a))
    .at(0);
  return chosen && viewOfBody(chosen.hips, chosen.crown);
}
