import { newField } from '../../raster/create.ts';
import type { Field, Picture } from '../../raster/types.ts';
import type { Parse } from '../parser/parse-person.ts';
import { GARMENTS, Part } from '../parser/parts.ts';
import { spanOf, spineAxes } from '../skeleton.ts';

/** In spans: how far a cell's opinion carries over even cloth. */
const CARRY = 1;
/** A change of this many levels, summed over red, green and blue, cuts an opinion to a third. */
const SEAM = 45;
/** Down the spine: where a top or a dress is told from the other. */
const BODICE = { from: 0, to: 1 };

/** Blurs in place, but not across a change of colour (Gastal and Oliveira's recursive filter). */
function spreadWithin(planes: Field[], { width, height, data }: Picture, reach: number): void {
  const sweep = (start: number, step: number, count: number) => {
    for (let k = 1, i = start + step; k < count; k++, i += step) {
      let change = 0;
      for (let c = 0; c < 3; c++) change += Math.abs(data[4 * i + c] - data[4 * (i - step) + c]);
      const kept = Math.exp(-1 / reach - (change / SEAM) ** 2);
      for (const plane of planes) plane.data[i] += kept * (plane.data[i - step] - plane.data[i]);
    }
  };
  for (let y = 0; y < height; y++) {
    sweep(y * width, 1, width);
    sweep((y + 1) * width - 1, -1, width);
  }
  for (let x = 0; x < width; x++) {
    sweep(x, width, height);
    sweep((height - 1) * width + x, -width, height);
  }
}

function wearsDress({ chances, pose }: Parse): boolean {
  const spine = spineAxes(pose);
  const [top, dress] = [chances[Part.Top], chances[Part.Dress]];
  let lead = 0;
  for (let i = 0; i < top.data.length; i++) {
    const down = spine.down(i % top.width, i / top.width);
    if (down > BODICE.from && down < BODICE.to) lead += dress.data[i] - top.data[i];
  }
  return lead > 0;
}

/**
 * The parser is surer that a cell is cloth than of which garment. So even cloth votes on its name,
 * and the bodice settles whether the outfit has a top or a dress. Cloth keeps its whole chance.
 */
export function nameGarments(parse: Parse): Field[] {
  const { chances, cells, pose } = parse;
  const votes = GARMENTS.map((part) => ({ ...cells, data: chances[part].data.slice() }));
  spreadWithin(votes, cells, CARRY * spanOf(pose));
  const [top, coat, dress, lower] = votes.map(({ data }) => data);
  const isDress = wearsDress(parse);
  const named = chances.map((plane, part) =>
    GARMENTS.includes(part) ? newField(plane) : { ...plane, data: plane.data.slice() },
  );
  for (let i = 0; i < top.length; i++) {
    const cloth = GARMENTS.reduce((sum, part) => sum + chances[part].data[i], 0);
    // Without a dress, what looked like one is the top or the skirt, whichever it is more like.
    const toLower = isDress ? 0 : lower[i] / (top[i] + lower[i] + 1e-9);
    const shares = [top[i] + dress[i] * (1 - toLower), coat[i], lower[i] + dress[i] * toLower];
    const total = shares[0] ** 4 + shares[1] ** 4 + shares[2] ** 4 + 1e-30;
    named[isDress ? Part.Dress : Part.Top].data[i] = (cloth * shares[0] ** 4) / total;
    named[Part.Coat].data[i] = (cloth * shares[1] ** 4) / total;
    named[Part.Lower].data[i] = (cloth * shares[2] ** 4) / total;
  }
  return named;
}
