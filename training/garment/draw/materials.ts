import { readFile } from 'node:fs/promises';
import { noise } from '../../../packages/tryon/src/geometry/noise.ts';
import { clamp, mix } from '../../../packages/tryon/src/geometry/scalar.ts';
import { openPicture, toPicture } from '../../../packages/tryon/src/picture/open.ts';
import type { Rgb } from '../../../packages/tryon/src/raster/colour.ts';
import type { Picture, Size } from '../../../packages/tryon/src/raster/types.ts';
import type { Random } from '../../shared/random.ts';
import type { HomePhoto } from '../photos.ts';

/** A colour for each pixel of the picture. */
export type Material = (x: number, y: number) => Rgb;
/** Left, top, width and height, as shares of a photo. */
type Window = [number, number, number, number];

const TOPS = ['T-Shirt', 'Longsleeve', 'Shirt', 'Polo', 'Hoodie', 'Outwear', 'Blazer', 'Blouse'];
/** Where a photo with each label nearly always shows cloth. */
const CLOTH: [string[], Window][] = [
  [TOPS, [0.34, 0.34, 0.32, 0.36]],
  [TOPS, [0.34, 0.34, 0.32, 0.36]],
  [
    ['Dress', 'Skirt'],
    [0.39, 0.36, 0.22, 0.3],
  ],
  [
    ['Pants', 'Shorts'],
    [0.37, 0.25, 0.26, 0.14],
  ],
];
const MARGINS: Window[] = [
  [0, 0, 1, 0.15],
  [0, 0.85, 1, 0.15],
  [0, 0, 0.16, 1],
  [0.84, 0, 0.16, 1],
];

export const flat =
  (colour: Rgb): Material =>
  () =>
    colour;

export function anyColour({ between, chance }: Random): Rgb {
  const grey = chance(0.25) ? between(12, 50) : chance(0.25) ? between(205, 250) : between(40, 210);
  const spread = chance(0.5) ? 10 : 95;
  return [0, 1, 2].map(() => clamp(grey + between(-spread, spread), 5, 252)) as Rgb;
}

const folded = (value: number, length: number) =>
  Math.abs(value - 2 * length * Math.round(value / (2 * length)));

/** Repeats part of a photo, mirrored, with its middle at the frame's. */
function swatch(
  { width, height, data }: Picture,
  window: Window,
  frame: Size,
  zoomX: number,
  zoomY = zoomX,
): Material {
  const [left, top, across, down] = window.map(
    (share, i) => share * ((i % 2 ? height : width) - 1),
  );
  return (x, y) => {
    const column = left + folded((x - frame.width / 2) / zoomX + across / 2, across);
    const row = top + folded((y - frame.height / 2) / zoomY + down / 2, down);
    const at = 4 * (Math.floor(row) * width + Math.floor(column));
    return [data[at], data[at + 1], data[at + 2]];
  };
}

function samplesOf(material: Material, { width, height }: Size): Rgb[] {
  return Array.from({ length: 200 }, (_, i) => material((i * 37) % width, (i * 101) % height));
}

export function meanOf(material: Material, frame: Size): Rgb {
  const samples = samplesOf(material, frame);
  return [0, 1, 2].map(
    (c) => samples.reduce((sum, rgb) => sum + rgb[c], 0) / samples.length,
  ) as Rgb;
}

const apart = (a: Rgb, b: Rgb) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

export function pattern(random: Random): Material {
  const { between, pick } = random;
  const [base, ink, accent] = [anyColour(random), anyColour(random), anyColour(random)];
  const [size, share, shift] = [between(4, 26), between(0.2, 0.6), between(0, 999)];
  const isInked = (value: number) => (value / size + shift) % 1 < share;
  const sway = (x: number, y: number) => 5 * noise(x / 60 + shift, y / 60);
  return pick<Material>([
    (x, y) => (isInked(y + sway(x, y)) ? ink : base),
    (x, y) => (isInked(x + sway(x, y)) ? ink : base),
    (x, y) => [base, ink, accent][+isInked(x + sway(x, y)) + +isInked(y + sway(y, x))],
    (x, y) => (isInked(x + size * Math.floor(y / size) * 0.5) && isInked(y) ? ink : base),
    ...Array<Material>(3).fill((x, y) => {
      const blot = noise(x / size + shift, y / size) + 0.5 * noise((3 * x) / size, (3 * y) / size);
      return blot > share ? ink : blot < -share - 0.1 ? accent : base;
    }),
  ]);
}

/** Colours one material with the weave and wrinkles of another. */
export function withGrain(
  colour: Material,
  grain: Material,
  strength: number,
  frame: Size,
): Material {
  const usual = meanOf(grain, frame).reduce((sum, level) => sum + level, 40);
  return (x, y) => {
    const over = colour(x, y);
    const under = grain(x, y);
    const light = mix(
      1,
      clamp((under[0] + under[1] + under[2] + 40) / usual, 0.55, 1.35),
      strength,
    );
    return [over[0] * light, over[1] * light, over[2] * light];
  };
}

/** Materials cut from real photos. */
export function swatchesOf(random: Random, photos: HomePhoto[], frame: Size) {
  const { between, chance, pick } = random;
  const photoOf = async (labels: string[]) =>
    toPicture(
      openPicture(await readFile(pick(photos.filter(({ label }) => labels.includes(label))).file)),
    );

  return {
    async cloth(): Promise<Material> {
      const [labels, window] = pick(CLOTH);
      return swatch(await photoOf(labels), window, frame, between(0.8, 1.5), between(0.9, 1.7));
    },
    async print(): Promise<Material> {
      return swatch(
        await photoOf(['T-Shirt', 'Shoes']),
        [0.2, 0.2, 0.6, 0.5],
        frame,
        between(0.4, 1),
      );
    },
    /** A floor round a pair of shoes, or that margin of a garment's photo which is least like the garment. */
    async ground(): Promise<Material> {
      if (chance(0.2))
        return swatch(await photoOf(['Shoes']), [0, 0, 1, 0.4], frame, between(0.9, 1.3));
      const photo = await photoOf([...TOPS, 'Pants', 'Dress', 'Skirt', 'Shorts', 'Hat']);
      const cloth = meanOf(swatch(photo, CLOTH[0][1], frame, 1), frame);
      const [zoom, stretch] = [between(0.8, 1.3), between(1, 2.2)];
      const margins = MARGINS.map((window) => {
        const material = swatch(
          photo,
          window,
          frame,
          zoom * (window[2] < 1 ? stretch : 1),
          zoom * (window[3] < 1 ? stretch : 1),
        );
        return {
          material,
          alike:
            samplesOf(material, frame).filter((rgb) => apart(rgb, cloth) < 45).length +
            between(0, 3),
        };
      });
      return margins.reduce((a, b) => (b.alike < a.alike ? b : a)).material;
    },
  };
}
