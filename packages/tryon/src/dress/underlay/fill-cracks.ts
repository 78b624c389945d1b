import { Region } from '../../body/types.ts';
import { boundsOf, eachInBox } from '../../raster/box.ts';
import { findComponents } from '../../raster/components.ts';
import { newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import type { UnderlayRequest } from '../types.ts';
import type { Canvas } from './lay-skin.ts';
import { colourOf, mixRgb, setPixel } from './pixels.ts';

/**
 * In square spans: erased cloth that leaves a smaller hole than this, with no backdrop beside it, is
 * a crack. Beside a sleeve alone, a larger hole is the crook of an elbow.
 */
const LARGEST_CRACK = { trunk: 0.008, sleeve: 0.001 };
/** A crack shows the new cloth in this much light. */
const CRACK_LIGHT = 0.55;
/** In pixels: a crack with hair this near above it shows that hair instead. */
const HAIR_REACH = 10;

/** Fills pinholes between arms and cloth with that cloth in shadow, so that no backdrop shines through. */
export function fillCracks(
  { picture, backdrop }: Canvas,
  { body, cover, sleeveCover }: UnderlayRequest,
  cloth: Rgb,
): void {
  const box = boundsOf(cover, 0.1 * body.span);
  if (!box) return;
  const seeThrough = newMask(box);
  eachInBox(box, cover, (i, inPhoto) => {
    const isOpen = backdrop.data[inPhoto] || body.regions.data[inPhoto] === Region.Background;
    if (isOpen && cover.data[inPhoto] < 250) seeThrough.data[i] = 255;
  });
  const { ids, parts } = findComponents(seeThrough);
  const besideCloth = new Set<number>();
  const besideTrunk = new Set<number>();
  const hairAbove = new Map<number, Rgb>();
  eachInBox(box, cover, (i, inPhoto) => {
    if (!ids[i]) return;
    if (cover.data[inPhoto] > 0) besideCloth.add(ids[i]);
    if (cover.data[inPhoto] > sleeveCover.data[inPhoto]) besideTrunk.add(ids[i]);
    const above = inPhoto - HAIR_REACH * cover.width;
    if (body.regions.data[above] === Region.Hair)
      hairAbove.set(ids[i], colourOf(body.photo, above));
  });
  const isCrack = [
    false,
    ...parts.map(
      (part) =>
        !part.touchesFrame &&
        besideCloth.has(part.id) &&
        part.area < LARGEST_CRACK[besideTrunk.has(part.id) ? 'trunk' : 'sleeve'] * body.span ** 2,
    ),
  ];
  const shade = mixRgb([0, 0, 0], cloth, CRACK_LIGHT);
  eachInBox(box, cover, (i, inPhoto) => {
    if (isCrack[ids[i]] && backdrop.data[inPhoto])
      setPixel(picture, inPhoto, hairAbove.get(ids[i]) ?? shade, 1);
  });
}
