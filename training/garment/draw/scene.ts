import type { GarmentPoints } from '@ar-clothing/contract';
import sharp from 'sharp';
import { frameFor, FRAMES, Part } from '../../../packages/tryon/src/garment/see/head-format.ts';
import { noise, scatter } from '../../../packages/tryon/src/geometry/noise.ts';
import { point, type Point } from '../../../packages/tryon/src/geometry/point.ts';
import { lengthOf, resample } from '../../../packages/tryon/src/geometry/polyline.ts';
import { toPicture } from '../../../packages/tryon/src/picture/open.ts';
import { fieldOf } from '../../../packages/tryon/src/raster/create.ts';
import { resize } from '../../../packages/tryon/src/raster/resample.ts';
import type { Rgb } from '../../../packages/tryon/src/raster/colour.ts';
import type { Mask, Picture, Size } from '../../../packages/tryon/src/raster/types.ts';
import { type Random, seededRandom } from '../../shared/random.ts';
import type { Choices } from '../answers.ts';
import type { HomePhoto } from '../photos.ts';
import { sketchSkirt, sketchTrousers } from './lower.ts';
import {
  anyColour,
  flat,
  type Material,
  meanOf,
  pattern,
  swatchesOf,
  withGrain,
} from './materials.ts';
import { easel, wrinkles } from './paint.ts';
import { BLACK, ellipse, type Fabric, type Piece, ribbon, type Sketch } from './piece.ts';
import { onForm, onHanger, priceTag } from './props.ts';
import { sketchUpper } from './upper.ts';

export interface DrawnScene {
  picture: Picture;
  labels: Mask;
  choices: Choices;
  points: GarmentPoints;
}

type Swatches = ReturnType<typeof swatchesOf>;

/** Lays a sketch down as a hand would, and points a camera at it. */
function framed({ between, chance, pick }: Random, { pieces }: Sketch, isTidy: boolean) {
  const untidy = isTidy ? between(0, 0.3) : between(0.3, 1.2);
  const [shift, keystone, shear] = [
    between(0, 999),
    untidy * between(-0.0022, 0.0012),
    untidy * between(-0.08, 0.08),
  ];
  const tilt = untidy * (chance(0.15) ? between(-0.45, 0.45) : between(-0.08, 0.08));
  const lay = ({ x, y }: Point) => {
    const sway = (k: number) =>
      untidy * (2.4 * noise(x / 30 + shift + k, y / 30) + 0.65 * noise(x / 6 + k, y / 6 + shift));
    const [across, down] = [x + sway(0), y + sway(50) + shear * x].map(
      (value) => value / (1 + keystone * y),
    );
    return point(
      across * Math.cos(tilt) - down * Math.sin(tilt),
      across * Math.sin(tilt) + down * Math.cos(tilt),
    );
  };
  const corners = pieces.filter(({ part }) => part).flatMap(({ outline }) => outline.map(lay));
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const size = { width: Math.max(...xs) - left, height: Math.max(...ys) - top };
  const frame = chance(0.75) ? frameFor(size) : pick([FRAMES[0], ...FRAMES]);
  const stretch = size.width < 0.55 * size.height ? between(0.95, 1.35) : between(0.88, 1.15);
  const fill = chance(0.14)
    ? between(0.97, 1.12)
    : chance(0.25)
      ? between(0.55, 0.8)
      : between(0.8, 0.95);
  const zoom = fill * Math.min(frame.width / size.width / stretch, frame.height / size.height);
  const x0 = (frame.width - zoom * stretch * size.width) * between(0.3, 0.7);
  const y0 = (frame.height - zoom * size.height) * between(0.25, 0.75);
  const place = (p: Point) => {
    const { x, y } = lay(p);
    return point(x0 + (x - left) * zoom * stretch, y0 + (y - top) * zoom);
  };
  return { frame, place };
}

async function fabricsOf(
  random: Random,
  swatches: Swatches,
  frame: Size,
  like?: Rgb,
): Promise<Record<Fabric, Material>> {
  const { between, chance } = random;
  const any = async () =>
    chance(0.55)
      ? swatches.cloth()
      : withGrain(
          chance(0.5) ? pattern(random) : flat(anyColour(random)),
          await swatches.cloth(),
          between(0, 1),
          frame,
        );
  const shade = between(-22, 10);
  const cloth = like
    ? withGrain(
        flat(like.map((level) => level + shade) as Rgb),
        await swatches.cloth(),
        between(0.05, like[1] > 225 ? 0.25 : 0.9),
        frame,
      )
    : await any();
  const [other, dim] = [await any(), between(0.62, 1.02)];
  const plain = flat(meanOf(cloth, frame));
  const reverse = chance(0.2)
    ? other
    : chance(0.4)
      ? plain
      : (x: number, y: number) => cloth(x + 23, y + 11);
  return {
    cloth,
    sleeve: chance(0.08)
      ? other
      : chance(0.3)
        ? cloth
        : (x, y) => cloth(x + 0.25 * y * Math.sign(frame.width / 2 - x), y + 17),
    trim: chance(0.25) ? flat(anyColour(random)) : chance(0.5) ? plain : (x, y) => cloth(y, x),
    lining: (x, y) => reverse(x, y).map((level) => level * dim) as Rgb,
    other,
    print: chance(0.6) ? await swatches.print() : pattern(random),
  };
}

/** The edges of beds and doors, joints between tiles, and things that lie about. */
async function clutter(random: Random, swatches: Swatches, frame: Size, isShop: boolean) {
  const { between, chance, pick } = random;
  const { width, height } = frame;
  const things: [Piece, Material][] = [];
  const lay = (outline: Point[], material: Material, more: Partial<Piece> = { lift: 1 }) =>
    things.push([{ outline, paint: BLACK, part: Part.Ground, ...more }, material]);
  const line = (isUpright: boolean, at: number, lean: number) =>
    isUpright
      ? [point(at * width - lean, -60), point(at * width + lean, height + 60)]
      : [point(-60, at * height - lean), point(width + 60, at * height + lean)];
  while (chance(0.38))
    lay(
      ribbon(line(chance(0.5), pick([0, 1]), between(-30, 30)), between(30, 220)),
      chance(0.7) ? await swatches.ground() : flat(anyColour(random)),
    );
  if (chance(0.22)) {
    const [gap, lean, opacity, thickness] = [
      between(0.15, 0.6),
      between(-60, 60),
      between(0.15, 0.7),
      between(1, 4),
    ];
    for (const isUpright of pick([[true], [false], [true, false]]))
      for (let at = between(0, gap); at < 1; at += gap)
        lay(ribbon(line(isUpright, at, lean), thickness), flat(BLACK), { opacity });
  }
  while (chance(isShop ? 0.75 : 0.2)) {
    const at = point(pick([between(-0.05, 0.1), between(0.9, 1.05)]) * width, between(0, height));
    lay(
      ellipse(at, between(10, 45), between(15, isShop ? 190 : 60)),
      await (chance(0.5) ? swatches.cloth() : swatches.print()),
    );
  }
  return things;
}

/** Uneven light, a colour cast, grain, blur and compression. */
async function photograph(
  { between, chance }: Random,
  colours: Float32Array,
  frame: Size,
  flaws: number,
): Promise<Picture> {
  const [shift, uneven, grain] = [between(0, 999), flaws * between(0, 0.35), flaws * between(0, 6)];
  const cast = [0, 1, 2].map(() => 1 + flaws * between(-0.07, 0.07));
  const patches = fieldOf(
    { width: 8, height: 8 },
    (i) => 1 + uneven * noise((i % 8) / 4 + shift, i / 32),
  );
  const light = resize(patches, frame).data;
  const bytes = new Uint8ClampedArray(colours.length);
  for (let i = 0; i < colours.length / 3; i++) {
    const speck = grain * scatter(i, 0);
    for (let c = 0; c < 3; c++) bytes[3 * i + c] = colours[3 * i + c] * light[i] * cast[c] + speck;
  }
  const image = sharp(bytes, { raw: { ...frame, channels: 3 } });
  if (chance(0.6 * flaws)) image.blur({ sigma: between(0.4, 0.9), precision: 'float' });
  return toPicture(sharp(await image.jpeg({ quality: Math.round(between(70, 98)) }).toBuffer()));
}

/** One picture of a made-up garment, in real cloth on a real ground, with all its answers. */
export async function drawScene(seed: number, photos: HomePhoto[]): Promise<DrawnScene> {
  const random = seededRandom(seed);
  const { between, chance, pick } = random;
  const isStudio = chance(0.27);
  const isUpper = chance(0.76);
  const support = isStudio
    ? pick(['flat', 'flat', 'unseen', 'unseen', 'unseen', 'hanger'])
    : pick(['flat', 'flat', 'flat', 'flat', 'flat', 'hanger', 'hanger', 'hanger', 'form', 'form']);
  const hangs = support !== 'flat' && chance(0.85);
  const sketch = isUpper
    ? sketchUpper(random, hangs)
    : chance(0.7)
      ? sketchTrousers(random, hangs)
      : sketchSkirt(random);
  const isEmpty = chance(0.015);
  const isDrawing = isStudio && chance(0.2);
  const pieces = isEmpty
    ? []
    : [
        ...(support === 'hanger'
          ? onHanger(random, sketch)
          : support === 'form' && isUpper
            ? onForm(random, sketch)
            : sketch.pieces),
        ...(chance(0.08) ? priceTag(random, sketch) : []),
      ];
  const { frame, place } = framed(random, sketch, isStudio);
  const swatches = {
    ...swatchesOf(random, photos, frame),
    ...(isDrawing && { cloth: async () => flat(anyColour(random)) }),
  };

  const paper = chance(0.5) ? 255 : between(222, 252);
  const sheet = async () =>
    withGrain(
      chance(0.5) ? pattern(random) : flat(anyColour(random)),
      await swatches.ground(),
      1,
      frame,
    );
  const surface = isStudio
    ? flat(chance(0.85) ? [paper, paper, paper] : anyColour(random))
    : await (chance(0.78) ? swatches.ground() : sheet());
  const rumples = wrinkles(random, frame, !isStudio && chance(0.35) ? between(0.05, 0.3) : 0);
  const isAlike = chance(isStudio ? 0.2 : 0.1);
  const fabrics = await fabricsOf(
    random,
    swatches,
    frame,
    isAlike ? meanOf(surface, frame) : undefined,
  );
  const { colours, labels, paint } = easel(frame, surface, {
    rumples,
    shadow: isStudio ? pick([0, 0.1, 0.3]) * between(0.5, 1) : between(0.15, 0.7),
    softness: between(1, hangs ? 7 : 4),
    fall: point(between(-3, 3), between(-1, 4)),
    roundness: between(isAlike ? 0.1 : 0, 0.4),
    creases: wrinkles(
      random,
      frame,
      isDrawing ? 0 : isStudio ? between(0, 0.12) : between(0.03, 0.3),
    ),
  });
  if (!isStudio)
    for (const thing of await clutter(random, swatches, frame, support === 'form')) paint(...thing);
  for (const piece of pieces) {
    const closed = [...piece.outline, piece.outline[0]];
    const fine = closed
      .slice(1)
      .flatMap((end, i) =>
        resample([closed[i], end], 2 + Math.floor(lengthOf([closed[i], end]) / 2)).slice(1),
      );
    paint(
      { ...piece, outline: fine.map(place) },
      typeof piece.paint === 'string' ? fabrics[piece.paint] : flat(piece.paint),
    );
  }

  const points = Object.entries(sketch.points).map(([name, at]) => {
    const { x, y } = place(at);
    return [name, point(x / frame.width, y / frame.height)];
  });
  const picture = await photograph(random, colours, frame, isStudio ? 0.05 : 1);
  if (isEmpty) return { picture, labels, choices: {}, points: {} };
  return { picture, labels, choices: sketch.choices, points: Object.fromEntries(points) };
}
