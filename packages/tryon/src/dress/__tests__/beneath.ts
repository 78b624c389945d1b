import { between } from '../../geometry/point.ts';
import { newMask } from '../../raster/create.ts';
import { pointOf } from '../../raster/resample.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { readScene } from '../light/scene.ts';
import { makeUnderlay } from '../underlay/make-underlay.ts';
import { dummyGarment } from './dummy.ts';

export const isSkin = ([r, g, b]) => r > g + 15 && g > b + 8 && r > 110;
export const isWornTop = ([r, g, b]) => b > r + 50 && b > g + 30;
export const along = (body, from, to, share) =>
  between(body.pose[from].left, body.pose[to].left, share);
export const vest = () => dummyGarment({ sleeve: 'none' });
export const shortDress = () =>
  dummyGarment({ kind: 'dress', sleeve: 'none', length: 'thigh', hemY: 330 });

export function repainted(body, change) {
  body.regions.data.forEach((region, i) => {
    const [label, colour] = change(region, pointOf(body.regions, i)) ?? [];
    if (!colour) return;
    body.regions.data[i] = label;
    body.photo.data.set(colour, 4 * i);
  });
  return body;
}

export const NO_FIT = { pieces: [], sleeveEnd: { left: 0, right: 0 }, hem: 0 };

/** Asks for the underlay of a sleeveless garment that covers nothing. */
export function requestOf(body, kind, changes = {}) {
  const garment = dummyGarment({ kind, sleeve: 'none' });
  return {
    body,
    garment,
    cut: garment.cut,
    figure: measureFigure(body),
    scene: readScene(body),
    fit: NO_FIT,
    cover: newMask(body.photo),
    sleeveCover: newMask(body.photo),
    ...changes,
  };
}

export const underlayOf = (body, kind, changes) => makeUnderlay(requestOf(body, kind, changes));
