// Prints how well readBody's regions overlap the labels of the held-out street photos.
import { Part } from '../../packages/tryon/src/body/parser/parts.ts';
import { readBody } from '../../packages/tryon/src/body/read-body.ts';
import { movePose } from '../../packages/tryon/src/body/skeleton.ts';
import { Region, SKIN_REGIONS } from '../../packages/tryon/src/body/types.ts';
import { scale } from '../../packages/tryon/src/geometry/point.ts';
import { loadModels } from '../../packages/tryon/src/models/load-models.ts';
import { openPicture, toPicture } from '../../packages/tryon/src/picture/open.ts';
import { indexAt, pointOf } from '../../packages/tryon/src/raster/resample.ts';
import { UNKNOWN } from '../shared/save-view.ts';
import { isHeldOut, PHOTOS, readStreetLabels, readStreetPhoto } from './street-photos.ts';

const CLASSES: [name: string, parts: number[], regions: readonly number[]][] = [
  ['background', [Part.Background], [Region.Background]],
  ['hair', [Part.Hair], [Region.Hair]],
  ['skin', [Part.Skin], SKIN_REGIONS],
  ['top, coat or dress', [Part.Top, Part.Coat, Part.Dress], [Region.UpperCloth]],
  ['lower garment', [Part.Lower], [Region.LowerCloth]],
  ['shoes', [Part.Shoes], [Region.Shoes]],
  ['scarf or hat', [Part.Scarf], [Region.Scarf]],
  ['carried', [Part.Carried], [Region.Carried]],
];

const [streetFolder, weightsDir] = process.argv.slice(2);
const models = await loadModels({ weightsDir });
const tallies = CLASSES.map(([name, parts, regions]) => ({
  name,
  parts,
  regions,
  both: 0,
  either: 0,
}));

for (const number of PHOTOS.filter(isHeldOut)) {
  const bytes = await readStreetPhoto(streetFolder, number);
  const body = await readBody(models, bytes).catch((error: Error) => {
    process.stdout.write(`${number}: ${error.message}\n`);
  });
  if (!body) continue;
  const zoom = body.photo.height / (await toPicture(openPicture(bytes))).height;
  const labels = await readStreetLabels(
    streetFolder,
    number,
    movePose(body.pose, (at) => scale(at, 1 / zoom)),
  );
  if (!labels.data.includes(Part.Skin)) continue;
  for (let i = 0; i < labels.data.length; i += 7) {
    if (labels.data[i] === UNKNOWN) continue;
    const region = body.regions.data[indexAt(body.regions, scale(pointOf(labels, i), zoom))];
    for (const tally of tallies) {
      const [isTrue, isFound] = [
        tally.parts.includes(labels.data[i]),
        tally.regions.includes(region),
      ];
      tally.both += Number(isTrue && isFound);
      tally.either += Number(isTrue || isFound);
    }
  }
}
for (const { name, both, either } of tallies)
  process.stdout.write(`${(both / either).toFixed(3)} ${name}\n`);
