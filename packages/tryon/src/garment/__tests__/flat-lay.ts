// Flat-lays for tests: plain SVG shapes, read by the models or laid out by hand.
import sharp from 'sharp';
import { loadModels } from '../../models/load-models.ts';
import { toPicture } from '../../picture/open.ts';
import { maskWhere, newMask } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import { readGarment } from '../read-garment.ts';
import { studyImage } from '../see/study.ts';

export const TEE = { kind: 'top', sleeve: 'short', length: 'hip' };
export const VEST = { ...TEE, sleeve: 'none' };
export const LONG_TOP = { ...TEE, sleeve: 'long' };
/** The column that `mirrored` shapes are symmetric about. */
export const AXIS = 384;

export const svg = (body) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="768" height="1024">${body}</svg>`);

export const mirrored = (path, colour = '#246') => {
  const half = `<path d="${path}" fill="${colour}"/>`;
  return `${half}<g transform="translate(768) scale(-1 1)">${half}</g>`;
};

export const TEE_HALF = 'M383 215 Q440 215 455 150 L560 190 L680 350 L590 410 L545 350 V790 H383Z';
export const TEE_POINTS = {
  neckFront: [384, 215],
  neck: [455, 150],
  shoulder: [550, 187],
  armpit: [545, 350],
  hem: [545, 790],
  cuffOuter: [680, 350],
  cuffInner: [590, 410],
};

let loading;
export const study = async (image, corrections = {}) =>
  studyImage(await (loading ??= loadModels()), image, corrections);

export const read = async (image, request = {}) =>
  readGarment(await study(image, request.corrections), request);

async function maskOf(body) {
  const picture = await toPicture(sharp(svg(body)));
  return maskWhere(picture, (i) => picture.data[4 * i + 3] > 127);
}

/**
 * The shape `cloth` on a white ground, as a perfect head would see it. `points` are on its right
 * half, `parts` pairs each `Part` with its shape, and `detail` is drawn over the picture.
 */
export async function layOut(cloth, points, { parts = [], detail = '' } = {}) {
  const mask = await maskOf(cloth);
  const labels = { ...newMask(mask), data: mask.data.map((value) => value & 1) };
  for (const [part, body] of parts)
    (await maskOf(body)).data.forEach((value, i) => value && (labels.data[i] = part));
  const both = Object.entries(points).flatMap(([name, [x, y]]) => [
    [name, { x, y, certainty: 1 }],
    [`${name}Right`, { x, y, certainty: 1 }],
    [`${name}Left`, { x: 2 * AXIS - x, y, certainty: 1 }],
  ]);
  return {
    picture: await toPicture(
      sharp(svg(`<rect width="768" height="1024" fill="#fff"/>${cloth}${detail}`)),
    ),
    mask,
    parts: labels,
    points: Object.fromEntries(both),
    ground: [255, 255, 255],
  };
}

export const valueAt = (mask, x, y) => mask.data[indexAt(mask, { x, y })];

export const colourAt = (picture, x, y) => [
  ...picture.data.subarray(4 * indexAt(picture, { x, y })).subarray(0, 3),
];
