import { eachInBox } from '../../raster/box.ts';
import { lookUp, maskOfLabels, newMask } from '../../raster/create.ts';
import { paintRuns } from '../../raster/runs.ts';
import type { Mask, Picture } from '../../raster/types.ts';
import type { Parse } from '../parser/parse-person.ts';
import { Part } from '../parser/parts.ts';
import { spanOf } from '../skeleton.ts';
import { type Body, Layer, type Pose, Region } from '../types.ts';
import { dropSpecks } from './drop-specks.ts';
import { matteHair } from './hair-matte.ts';
import { nameGarments } from './name-garments.ts';
import { nameSkin } from './name-skin.ts';
import { bestBy, bordersOf, piecesOfLabels } from './pieces.ts';
import { skinToneOf } from './skin-tone.ts';
import { snapEdges } from './snap-edges.ts';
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

/** In square spans: a smaller piece is only a fleck of colour beside an edge. */
const FLECK = 0.001;

function dropFlecks(parts: Mask, span: number): void {
  for (const piece of piecesOfLabels(parts, Object.values(Part))) {
    if (piece.area > FLECK * span ** 2) break;
    const borders = bordersOf(piece, parts);
    paintRuns(
      parts,
      piece.runs,
      bestBy([...borders.keys()], (part) => borders.get(part)!) ?? piece.label,
    );
  }
}

/** The chance that the parser itself gave to each pixel's region. */
function confidenceOf(parts: Mask, { box, chances, cells }: Parse): Mask {
  const confidence = newMask(parts);
  confidence.data.fill(255);
  const alike = [...REGIONS].map((region) => chances.filter((_, part) => REGIONS[part] === region));
  const [across, down] = [cells.width / box.width, cells.height / box.height];
  eachInBox(box, parts, (_, i, x, y) => {
    const cell =
      Math.floor((y - box.top) * down) * cells.width + Math.floor((x - box.left) * across);
    let chance = 0;
    for (const { data } of alike[parts.data[i]]) chance += data[cell];
    confidence.data[i] = 255 * chance;
  });
  return confidence;
}

/** Settles a label for each pixel of the photo. No later step changes one. */
export function labelBody(photo: Picture, pose: Pose, parse: Parse): Body {
  const span = spanOf(pose);
  const chances = nameGarments(parse);
  const coarse = dropSpecks(chances, spanOf(parse.pose));
  const parts = snapEdges(photo, { ...parse, chances }, coarse);
  dropFlecks(parts, span);
  const regions = lookUp(parts, REGIONS);
  nameSkin(regions, maskOfLabels(parts, Part.Skin), pose, span);
  return {
    photo,
    pose,
    span,
    regions,
    layers: lookUp(parts, LAYERS),
    confidence: confidenceOf(parts, parse),
    hair: matteHair(photo, maskOfLabels(parts, Part.Hair), span),
    skinTone: skinToneOf(photo, regions, span),
    wornSleeve: wornSleeves(regions, pose, span),
    wornHem: wornHems(regions, pose, span),
  };
}
