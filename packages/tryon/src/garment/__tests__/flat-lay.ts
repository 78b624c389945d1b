// Flat-lays for tests: drawn garments, and plain SVG shapes for cuts that the drawings lack.
import sharp from 'sharp';
import { drawGarment } from '../../drawn/index.ts';
import { add, point } from '../../geometry/point.ts';
import { toPicture } from '../../picture/open.ts';
import { boundsOf } from '../../raster/box.ts';
import { maskWhere } from '../../raster/create.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { readCutOut } from '../read-garment.ts';

export const TEE = { kind: 'top', sleeve: 'short', length: 'hip' };
export const VEST = { ...TEE, sleeve: 'none' };
export const LONG_TOP = { ...TEE, sleeve: 'long' };
/** The column that `mirrored` shapes are symmetric about. */
export const AXIS = 384;

export const svg = (body) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="768" height="1024">${body}</svg>`);

export const mirrored = (path, colour) => {
  const half = `<path d="${path}" fill="${colour}"/>`;
  return `${half}<g transform="translate(768) scale(-1 1)">${half}</g>`;
};

export const TEE_HALF = 'M383 215 Q440 215 455 150 L560 190 L680 350 L590 410 L545 350 V790 H383Z';
export const LONG_HALF = 'M383 215 Q440 215 455 150 L560 190 L650 760 L585 770 L545 370 V790 H383Z';

/** A transparent image's pixels, and where its cloth is. */
export async function decode(image) {
  const picture = await toPicture(sharp(image));
  return { picture, mask: maskWhere(picture, (i) => picture.data[4 * i + 3] > 127) };
}

/** Reads an upright, transparent image. `place` takes its points into the garment's texture. */
export async function read(image, cut, photo = image) {
  const [{ mask }, { picture }] = [await decode(image), await decode(photo)];
  const garment = await readCutOut(picture, mask, cut);
  const [before, after] = [boundsOf(mask), boundsOf(garment.panels)];
  const shift = point(
    after.left - before.left,
    after.top + after.height - before.top - before.height,
  );
  const place = (p) => add(p, shift);
  const panelAt = (p) =>
    inFrame(garment.panels, place(p)) ? garment.panels.data[indexAt(garment.panels, place(p))] : 0;
  const colourAt = (p) => [
    ...garment.texture.data.slice(4 * indexAt(garment.texture, place(p))).subarray(0, 3),
  ];
  return { garment, shape: garment.shape, place, panelAt, colourAt };
}

/** Reads the shape `cloth` as it lies on a white ground, with `detail` drawn over both. */
export const readOnWhite = (cloth, detail, cut) =>
  read(svg(cloth), cut, svg(`<rect width="768" height="1024" fill="#fff"/>${cloth}${detail}`));

export async function readDrawn(design) {
  const { image, cut, points } = await drawGarment({ colour: '#b5483a', ...design });
  return { ...(await read(image, cut)), points };
}
