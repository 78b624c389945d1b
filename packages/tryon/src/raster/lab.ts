import { newField } from './create.ts';
import type { Field, Picture } from './types.ts';

export type Rgb = [number, number, number];
/** CIELAB under D65: lightness from 0 to 100, green to red, blue to yellow. */
export type Lab = [number, number, number];

export interface LabPlanes {
  l: Field;
  a: Field;
  b: Field;
}

const LINEAR = Float32Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

const CURVE_STEPS = 4096;
const CURVE = Float32Array.from({ length: CURVE_STEPS + 2 }, (_, step) => {
  const value = step / CURVE_STEPS;
  return value > 216 / 24389 ? Math.cbrt(value) : (841 / 108) * value + 4 / 29;
});

function curve(value: number): number {
  const at = value * CURVE_STEPS;
  const step = at | 0;
  return CURVE[step] + (CURVE[step + 1] - CURVE[step]) * (at - step);
}

export function toLab(picture: Picture): LabPlanes {
  const planes = { l: newField(picture), a: newField(picture), b: newField(picture) };
  const [l, a, b] = [planes.l.data, planes.a.data, planes.b.data];
  const { data } = picture;
  for (let i = 0; i < l.length; i++) {
    const red = LINEAR[data[i * 4]];
    const green = LINEAR[data[i * 4 + 1]];
    const blue = LINEAR[data[i * 4 + 2]];
    const x = curve(0.43395 * red + 0.37621 * green + 0.18984 * blue);
    const y = curve(0.21267 * red + 0.71515 * green + 0.07218 * blue);
    const z = curve(0.01776 * red + 0.10947 * green + 0.87277 * blue);
    l[i] = 116 * y - 16;
    a[i] = 500 * (x - y);
    b[i] = 200 * (y - z);
  }
  return planes;
}

export const labAt = ({ l, a, b }: LabPlanes, index: number): Lab => [
  l.data[index],
  a.data[index],
  b.data[index],
];

export const rgbToLab = (rgb: Rgb): Lab =>
  labAt(toLab({ width: 1, height: 1, data: Uint8Array.of(...rgb.map(Math.round), 255) }), 0);

/** CIE76. */
export const colourDistance = (one: Lab, other: Lab): number =>
  Math.sqrt((one[0] - other[0]) ** 2 + (one[1] - other[1]) ** 2 + (one[2] - other[2]) ** 2);

/** The brightness of a picture's pixel, from 0 to 255, as JPEG weighs it. */
export const lumaAt = (data: Uint8Array | Uint8ClampedArray, i: number): number =>
  0.299 * data[4 * i] + 0.587 * data[4 * i + 1] + 0.114 * data[4 * i + 2];

export function lumaOf(picture: Picture): Field {
  const luma = newField(picture);
  const [from, to] = [picture.data, luma.data];
  for (let i = 0; i < to.length; i++) {
    to[i] = lumaAt(from, i);
  }
  return luma;
}
