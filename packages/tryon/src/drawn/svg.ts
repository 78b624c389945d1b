import sharp from 'sharp';
import { add, distance, point, scale, subtract, unit, type Point } from '../geometry/point.ts';
import { mix } from '../geometry/scalar.ts';

export const CANVAS = { width: 768, height: 1024 };

/** Points from a flat list of x and y values. */
export const points = (...values: number[]): Point[] =>
  values.flatMap((x, i) => (i % 2 ? [] : [point(x, values[i + 1])]));

/** Drawings are symmetric about x = 0, so each part is written for the right side alone. */
export const flip = (p: Point): Point => point(-p.x, p.y);
export const mirrored = (run: Point[]): Point[] => run.map(flip).reverse();
export const onBothSides = (svg: string): string => `${svg}<g transform="scale(-1 1)">${svg}</g>`;
/** A run from the left side to the right, given its right half from the centre line outwards. */
export const across = (half: Point[]): Point[] => [...mirrored(half.slice(1)), ...half];
export const shifted = (run: Point[], x: number, y: number): Point[] =>
  run.map((p) => add(p, point(x, y)));

const xy = (p: Point) => `${p.x.toFixed(2)} ${p.y.toFixed(2)}`;

function splineThrough(run: Point[]): string {
  const tangent = (i: number) => unit(subtract(run[i + 1] ?? run[i], run[i - 1] ?? run[i]));
  return run
    .slice(1)
    .map((to, i) => {
      const reach = distance(run[i], to) / 3;
      const leaving = add(run[i], scale(tangent(i), reach));
      const arriving = subtract(to, scale(tangent(i + 1), reach));
      return `C${xy(leaving)} ${xy(arriving)} ${xy(to)}`;
    })
    .join('');
}

/** Path data that is smooth within each run and has a corner between runs. */
export const curve = (...runs: Point[][]): string =>
  runs.map((run, i) => `${i ? 'L' : 'M'}${xy(run[0])}${splineThrough(run)}`).join('');
export const outline = (...runs: Point[][]): string => `${curve(...runs)}Z`;

export const fill = (path: string, paint: string, opacity = 1): string =>
  `<path d="${path}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const stroke = (path: string, paint: string, width: number, opacity = 1): string =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const dashed = (path: string, paint: string, width: number, dashes: number[]): string =>
  `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-dasharray="${dashes.join(' ')}"/>`;

export const oval = (x: number, y: number, rx: number, ry: number, paint: string, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${paint}" fill-opacity="${opacity}"/>`;

export const group = (transform: string, ...parts: string[]): string =>
  `<g transform="${transform}">${parts.join('')}</g>`;

export const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

let lastId = 0;
const nextId = () => `n${++lastId}`;

export function clipped(path: string, ...parts: string[]): string {
  const id = nextId();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${parts.join('')}</g>`;
}

export function blurred(radius: number, ...parts: string[]): string {
  const id = nextId();
  return `<filter id="${id}" x="-30%" y="-30%" width="160%" height="160%" color-interpolation-filters="sRGB"><feGaussianBlur stdDeviation="${radius}"/></filter><g filter="url(#${id})">${parts.join('')}</g>`;
}

/** Fills a path with a repeating tile. */
export function tiled(path: string, width: number, height: number, tile: string): string {
  const id = nextId();
  return `<pattern id="${id}" width="${width}" height="${height}" patternUnits="userSpaceOnUse">${tile}</pattern>${fill(path, `url(#${id})`)}`;
}

/** Fills a path with faint light and dark specks, `x` and `y` of them to the unit. */
export function grain(path: string, x: number, y: number, strength: number): string {
  const id = nextId();
  const side = 48 / Math.max(x, y);
  const grey = '6 0 0 0 -2.5 ';
  const noise = `<filter id="${id}" x="0" y="0" width="1" height="1" color-interpolation-filters="sRGB"><feTurbulence type="fractalNoise" baseFrequency="${x} ${y}" numOctaves="2" stitchTiles="stitch"/><feColorMatrix values="${grey.repeat(3)}0 0 0 0 ${strength}"/></filter>`;
  return tiled(
    path,
    side,
    side,
    `${noise}<rect width="${side}" height="${side}" filter="url(#${id})"/>`,
  );
}

/** Mixes two `#rrggbb` colours. */
export function blend(from: string, to: string, share: number): string {
  const channel = (colour: string, at: number) => parseInt(colour.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) => Math.round(mix(channel(from, at), channel(to, at), share)));
  return `#${Buffer.from(mixed).toString('hex')}`;
}
export const darker = (colour: string, share: number) => blend(colour, '#0c0a14', share);
export const lighter = (colour: string, share: number) => blend(colour, '#ffffff', share);

export function toPng(...parts: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS.width}" height="${CANVAS.height}">${parts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 3 }).toBuffer();
}

export const backdrop = (colour: string): string =>
  `<rect width="100%" height="100%" fill="${colour}"/>`;
