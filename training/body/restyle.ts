// Changes of colour, backdrop and camera. None moves a label.
import { GARMENTS, Part } from '../../packages/tryon/src/body/parser/parts.ts';
import { onTorso, spanOf } from '../../packages/tryon/src/body/skeleton.ts';
import { oval } from '../../packages/tryon/src/drawn/svg.ts';
import { noise, scatter } from '../../packages/tryon/src/geometry/noise.ts';
import { fromPicture, openPicture, toPicture } from '../../packages/tryon/src/picture/open.ts';
import { boxBlur } from '../../packages/tryon/src/raster/blur.ts';
import { invert, maskOfLabels } from '../../packages/tryon/src/raster/create.ts';
import { indexAt } from '../../packages/tryon/src/raster/resample.ts';
import { intersection } from '../../packages/tryon/src/raster/sets.ts';
import { anyColour, type Colour, darkColour, paleColour } from './colours.ts';
import { type Example, maskOfSvg, meanColour, paintOver, shadingOf } from './paint.ts';

function dye(example: Example, part: number, colour: Colour): void {
  const mask = maskOfLabels(example.labels, part);
  const isPale = colour[1] > 190;
  const depth = isPale ? example.random.between(0.1, 0.35) : example.random.between(0.4, 1);
  const shading = shadingOf(example.picture.data, depth, mask);
  paintOver(example, mask, (i, c) => colour[c] * shading[i]);
}

export function darkenSkin(example: Example): void {
  const { picture, labels, random } = example;
  const gain = random.between(0.4, 0.85);
  const gains = [gain ** 0.85, gain, gain ** random.between(1, 1.2)];
  paintOver(example, maskOfLabels(labels, Part.Skin), (i, c) => picture.data[4 * i + c] * gains[c]);
  if (random.chance(0.7)) dye(example, Part.Hair, darkColour(random));
}

/** Often to the colours that mislead: the wearer's skin or hair, white, or one colour throughout. */
export function dyeClothes(example: Example): void {
  const { picture, labels, random } = example;
  const [skin, hair] = [Part.Skin, Part.Hair].map((part) =>
    meanColour(picture.data, maskOfLabels(labels, part)),
  );
  const choose = () =>
    random.pick([skin, hair, paleColour(random), anyColour(random), anyColour(random)]);
  const throughout = random.chance(0.2) ? choose() : undefined;
  for (const part of GARMENTS.filter((each) => labels.data.includes(each))) {
    if (throughout || random.chance(0.6)) dye(example, part, throughout ?? choose());
  }
}

/** A picture or lettering on the chest. */
export async function printOnTop(example: Example): Promise<void> {
  const { pose, labels, random } = example;
  const [{ x, y }, span] = [onTorso(pose, 0, random.between(0.25, 0.5)), spanOf(pose)];
  const [across, down] = [random.between(0.2, 0.4) * span, random.between(0.1, 0.45) * span];
  const shape = random.chance(0.5)
    ? oval(x, y, across, down, 'red')
    : `<rect x="${x - across}" y="${y - down}" width="${2 * across}" height="${2 * down}"/>`;
  const mask = intersection(await maskOfSvg(labels, shape), maskOfLabels(labels, Part.Top));
  const [ink, other] = [anyColour(random), random.pick([anyColour(random), [205, 150, 120]])];
  const grain = random.between(4, 30);
  const isLettering = random.chance(0.5);
  paintOver(example, mask, (i, c) => {
    if (noise((i % labels.width) / grain, i / labels.width / grain) > 0) return ink[c];
    return isLettering ? example.picture.data[4 * i + c] : other[c];
  });
}

const backdropOf = ({ labels }: Example) => maskOfLabels(labels, Part.Background);

/** A plain wall, lit unevenly, on which the person may cast a shadow. */
export function studioBackdrop(example: Example): void {
  const { labels, random } = example;
  const { width, height } = labels;
  const colour = random.chance(0.7) ? paleColour(random) : anyColour(random);
  const shadow = boxBlur(invert(backdropOf(example)), random.between(3, 20)).data;
  const [shift, depth] = [random.between(-25, 25), random.pick([0, 0, 0.1, 0.3]) / 255];
  const [across, down] = [random.between(-0.1, 0.1) / width, random.between(-0.1, 0.1) / height];
  const light = shadow.map((_, i) => {
    const [x, y] = [i % width, Math.floor(i / width)];
    return 1 + across * x + down * y - depth * shadow[indexAt(labels, { x: x + shift, y })];
  });
  paintOver(example, backdropOf(example), (i, c) => colour[c] * light[i]);
}

/** Sharp clutter close behind: bedding and other clothes, or a wall with doors and furniture. */
export async function roomBackdrop(example: Example): Promise<void> {
  const { labels, random } = example;
  const { width, height } = labels;
  const backdrop = backdropOf(example);
  const clutter = await example.homePhoto('whole');
  if (random.chance(0.22)) return paintOver(example, backdrop, (i, c) => clutter[4 * i + c]);
  studioBackdrop(example);
  const shading = shadingOf(clutter, random.between(0.1, 0.6));
  for (let count = random.between(2, 6); count > 0; count--) {
    const [x, y] = [random.between(-0.3, 0.9) * width, random.between(-0.3, 0.9) * height];
    const [across, down] = [random.between(0.05, 0.7) * width, random.between(0.1, 0.8) * height];
    const shape = `<rect x="${x}" y="${y}" width="${across}" height="${down}" rx="${random.pick([0, 0, 25])}" transform="rotate(${random.between(-4, 4)})"/>`;
    const colour = random.pick([anyColour(random), [150, 100, 60], [200, 165, 130], undefined]);
    const mask = intersection(await maskOfSvg(labels, shape), backdrop);
    paintOver(example, mask, (i, c) => (colour ? colour[c] * shading[i] : clutter[4 * i + c]));
  }
}

/** Dim, tinted, soft and grainy, as a phone takes it indoors. */
export async function snapshot(example: Example): Promise<void> {
  const { picture, random } = example;
  const [gain, warmth] = [random.between(0.45, 1.1), random.between(-0.08, 0.2)];
  const haze = random.between(0, 25);
  const image = fromPicture(picture)
    .removeAlpha()
    .linear([gain * (1 + warmth), gain, gain * (1 - warmth)], [haze, haze, haze])
    .blur(random.between(0.3, 1.3));
  const taken = await toPicture(
    openPicture(await image.jpeg({ quality: Math.round(random.between(45, 90)) }).toBuffer()),
  );
  const grain = random.between(0, 6);
  const pixels = new Uint8ClampedArray(picture.data.buffer, picture.data.byteOffset);
  for (let k = 0; k < pixels.length; k++) {
    if (k % 4 < 3) pixels[k] = taken.data[k] + grain * scatter(k >> 2, k % 7);
  }
}
