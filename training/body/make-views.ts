// Writes the body parser's training views. docs/training.md says how to run it.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { hintsOf } from '../../packages/tryon/src/body/parser/hints.ts';
import { Part } from '../../packages/tryon/src/body/parser/parts.ts';
import {
  boxRoundPerson,
  nearestShape,
  setScene,
} from '../../packages/tryon/src/body/parser/scene.ts';
import { detectPerson } from '../../packages/tryon/src/body/pose/detect-person.ts';
import { type Posed, poseInView } from '../../packages/tryon/src/body/pose/find-pose.ts';
import { movePose, spanOf, spineAxes } from '../../packages/tryon/src/body/skeleton.ts';
import { point } from '../../packages/tryon/src/geometry/point.ts';
import { loadModels } from '../../packages/tryon/src/models/load-models.ts';
import { fromPicture, openPicture, toPicture } from '../../packages/tryon/src/picture/open.ts';
import { type Box, boxAround } from '../../packages/tryon/src/raster/box.ts';
import type { Field, Mask, Picture, Size } from '../../packages/tryon/src/raster/types.ts';
import { type Random, seededRandom } from '../shared/random.ts';
import { saveView } from '../shared/save-view.ts';
import {
  addDupatta,
  addHeadscarf,
  addPhone,
  addStraps,
  hideFace,
  lengthenTop,
  widenSleeves,
} from './add-things.ts';
import { drawLabelledFigure } from './drawn-figures.ts';
import type { Example } from './paint.ts';
import {
  darkenSkin,
  dyeClothes,
  printOnTop,
  roomBackdrop,
  snapshot,
  studioBackdrop,
} from './restyle.ts';
import { isHeldOut, PHOTOS, readStreetLabels, readStreetPhoto } from './street-photos.ts';
import { replaceWithToy } from './toy.ts';

/** These senders' photos are kept for judging the engine. */
const JUDGED_SENDERS = [
  2, 43, 45, 50, 57, 72, 113, 131, 150, 155, 173, 181, 212, 228, 232, 260, 262, 267, 279, 284, 301,
  310, 329, 335, 370,
];
const PHOTOS_TO_A_FIGURE = 40;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { pass: { type: 'string', default: '1' } },
});
const [streetFolder, homeFolder, viewsFolder] = positionals;
const pass = Number(values.pass);

sharp.cache(false);
const models = await loadModels();
const homePhotos = (await readFile(path.join(homeFolder, 'images.csv'), 'utf8'))
  .split('\n')
  .map((line) => line.split(','))
  .filter(
    ([, sender, kind]) =>
      !JUDGED_SENDERS.includes(Number(sender)) &&
      /^(Dress|Shirt|Skirt|Longsleeve|Blouse|Outwear)$/.test(kind),
  )
  .map(([name]) => path.join(homeFolder, 'images', `${name}.jpg`));

async function homePhoto(random: Random, { width, height }: Size, part: 'whole' | 'fabric') {
  const zoom = part === 'fabric' ? 3 : 1;
  const image = sharp(random.pick(homePhotos)).resize(zoom * width, zoom * height, { fit: 'fill' });
  const middle = { left: width, top: height, width, height };
  return (await toPicture(part === 'fabric' ? image.extract(middle) : image)).data;
}

/** The lighter landmark model stands in for the heavy one, at a quarter of the cost. */
async function poseOf(photo: Picture): Promise<Posed | undefined> {
  const view = await detectPerson(models.poseDetector, photo, 0.5);
  return view && poseInView(models.roughLandmarks, photo, view);
}

/** The person whole, or cut off as a half-length or a close photo would. */
function frameOf(photo: Size, posed: Posed, isWhole: boolean, random: Random): Box {
  const spine = spineAxes(posed.pose);
  const bottom = isWhole
    ? Infinity
    : spine.at(0, random.pick([0.8, 1.1, 1.3, 1.45, 1.6, 2]) + random.between(-0.1, 0.1)).y;
  const frame = { width: photo.width, height: Math.min(photo.height, Math.round(bottom)) };
  const { left, top, width, height } = boxRoundPerson(frame, posed);
  const slack = () => random.between(-0.1, 0.2) * spanOf(posed.pose);
  const first = random.chance(0.07) ? spine.at(0, random.between(-0.45, -0.2)).y : top + slack();
  return boxAround(
    [point(left + slack(), first), point(left + width - slack(), top + height)],
    0,
    frame,
  );
}

function mirror<T extends Mask | Field | Picture>(raster: T): void {
  const { width, height, data } = raster;
  const pixels =
    data.length > width * height
      ? new Uint32Array(data.buffer, data.byteOffset, width * height)
      : data;
  for (let y = 0; y < height; y++) pixels.subarray(y * width, (y + 1) * width).reverse();
}

async function exampleOf(
  photo: Picture,
  labels: Mask,
  posed: Posed,
  box: Box,
  random: Random,
): Promise<Example> {
  // Stretching a slim model sideways stands in for a larger body.
  const shape = nearestShape({ ...box, width: box.width * random.pick([1, 1, 1.15, 1.4]) });
  const scene = await setScene(photo, posed, box, shape);
  const data = await sharp(labels.data, { raw: { ...labels, channels: 1 } })
    .extract(box)
    .resize(shape.width, shape.height, { fit: 'fill', kernel: 'nearest' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const example: Example = {
    ...scene,
    labels: { ...shape, data },
    random,
    homePhoto: (part) => homePhoto(random, shape, part),
  };
  if (random.chance(0.5)) {
    [example.picture, example.labels, example.outline].forEach(mirror);
    example.pose = movePose(example.pose, ({ x, y }) => point(shape.width - x, y));
  }
  return example;
}

async function alter(example: Example): Promise<void> {
  const { labels, random } = example;
  const wears = (part: number) => labels.data.includes(part);
  const maybe = (probability: number, change: (example: Example) => unknown) =>
    random.chance(probability) && change(example);
  if (random.chance(0.015)) return replaceWithToy(example);
  await maybe(0.3, darkenSkin);
  await maybe(0.4, dyeClothes);
  if (wears(Part.Top)) await maybe(0.15, printOnTop);
  await maybe(0.55, random.pick([studioBackdrop, roomBackdrop]));
  if (!wears(Part.Coat)) {
    await maybe(0.25, lengthenTop);
    await maybe(0.12, widenSleeves);
  }
  if (!wears(Part.Scarf))
    await maybe(
      wears(Part.Dress) ? 0.4 : 0.22,
      random.pick([addHeadscarf, addHeadscarf, addDupatta]),
    );
  if (!wears(Part.Scarf)) await maybe(0.03, hideFace);
  await maybe(0.06, addStraps);
  await maybe(0.22, addPhone);
  await maybe(0.35, snapshot);
}

async function save(set: 'train' | 'test', name: string, example: Example): Promise<void> {
  const { picture, labels, random } = example;
  const slip = () => random.between(-0.04, 0.04) * spanOf(example.pose);
  const pose = movePose(example.pose, ({ x, y }) => point(x + slip(), y + slip()));
  const hints = await hintsOf(models.personMask, { ...example, pose });
  const folder = path.join(viewsFolder, set);
  await saveView(folder, name, { embedding: await models.embed(picture, picture), hints, labels });
  await fromPicture(picture)
    .jpeg()
    .toFile(path.join(folder, `${name}.jpg`));
}

async function saveStreetViews(number: number, random: Random): Promise<void> {
  const set = isHeldOut(number) ? 'test' : 'train';
  if (existsSync(path.join(viewsFolder, set, `${pass}-${number}-0.jpg`))) return;
  const photo = await toPicture(openPicture(await readStreetPhoto(streetFolder, number)));
  const posed = await poseOf(photo);
  if (!posed) return;
  const labels = await readStreetLabels(streetFolder, number, posed.pose);
  if (!labels.data.includes(Part.Skin)) return;
  // Most of the set wears a coat, and most shoppers do not.
  const count = isHeldOut(number) || labels.data.includes(Part.Coat) ? 1 : 2;
  for (let k = 0; k < count; k++) {
    const isWhole = count === 1 ? random.chance(0.5) : k === 0 && random.chance(0.85);
    const example = await exampleOf(
      photo,
      labels,
      posed,
      frameOf(photo, posed, isWhole, random),
      random,
    );
    if (!isHeldOut(number)) await alter(example);
    await save(set, `${pass}-${number}-${k}`, example);
  }
}

async function saveFigureView(number: number, random: Random): Promise<void> {
  const { photo, labels } = await drawLabelledFigure(random);
  const posed = await poseOf(photo);
  if (!posed) return;
  const example = await exampleOf(photo, labels, posed, boxRoundPerson(photo, posed), random);
  if (random.chance(0.15)) await hideFace(example);
  await save('train', `${pass}-${number}-drawn`, example);
}

for (const number of PHOTOS) {
  const random = seededRandom(pass * PHOTOS.length + number);
  if (pass === 1 || !isHeldOut(number)) await saveStreetViews(number, random);
  if (number % PHOTOS_TO_A_FIGURE === 1) await saveFigureView(number, random);
}
