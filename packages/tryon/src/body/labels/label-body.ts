import { lookUp, maskOfLabels, newMask } from '../../raster/create.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Parse } from '../parser/parse-person.ts';
import { Part } from '../parser/parts.ts';
import { spanOf } from '../skeleton.ts';
import { type Body, Layer, type Pose, Region } from '../types.ts';
import { chooseOutfit } from './choose-outfit.ts';
import { matteHair } from './hair-matte.ts';
import { nameSkin } from './name-skin.ts';
import { settlePieces } from './settle-pieces.ts';
import { skinToneOf } from './skin-tone.ts';
import { snapEdges } from './snap-edges.ts';
import { weighSkin } from './weigh-skin.ts';
import { wornHems, wornSleeves } from './worn-ends.ts';

const byPart = (values: Partial<Record<keyof typeof Part, number>>) =>
  Uint8Array.from(Object.keys(Part) as (keyof typeof Part)[], (part) => values[part] ?? 0);

const REGIONS = byPart({
  Hair: Region.Hair,
  Skin: Region.TorsoSkin,
  Top: Region.UpperCloth,
  Coat: Region.UpperCloth,
  Dress: Region.UpperCloth,
  Lower: Region.LowerCloth,
  Shoes: Region.Shoes,
  Scarf: Region.Scarf,
  Carried: Region.Carried,
});
const LAYERS = byPart({ Top: Layer.Top, Coat: Layer.Coat, Dress: Layer.Dress });

/** The chance that the parser itself gave to the region of each pixel's cell. */
function confidenceOf(photo: Picture, coarse: Mask, { box, chances }: Parse): Mask {
  const alike = [...REGIONS].map((region) => chances.filter((_, part) => REGIONS[part] === region));
  const cells = coarse.data.map(
    (part, i) => 255 * alike[part].reduce((sum, { data }) => sum + data[i], 0),
  );
  const confidence = newMask(photo);
  confidence.data.fill(255);
  for (let y = 0; y < box.height; y++) {
    const from = Math.floor((y * coarse.height) / box.height) * coarse.width;
    const to = (box.top + y) * photo.width + box.left;
    for (let x = 0; x < box.width; x++)
      confidence.data[to + x] = cells[from + (((x * coarse.width) / box.width) | 0)];
  }
  return confidence;
}

/** Settles a label for each pixel of the photo. No later step changes one. */
export function labelBody(photo: Picture, pose: Pose, parse: Parse): Body {
  const span = spanOf(pose);
  const chances = chooseOutfit(parse);
  weighSkin(chances, parse.cells);
  const coarse = settlePieces(chances, parse.pose);
  const parts = snapEdges(photo, { ...parse, chances }, coarse);
  const regions = lookUp(parts, REGIONS);
  nameSkin(regions, maskOfLabels(parts, Part.Skin), pose, span);
  return {
    photo,
    pose,
    span,
    regions,
    layers: lookUp(parts, LAYERS),
    confidence: confidenceOf(photo, coarse, parse),
    hair: matteHair(photo, maskOfLabels(parts, Part.Hair), span),
    skinTone: skinToneOf(photo, regions, span),
    wornSleeve: wornSleeves(regions, pose, span),
    wornHem: wornHems(regions, pose, span),
  };
}
