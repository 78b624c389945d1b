import { mix, smoothstep } from './scalar.ts';

/** A repeatable scatter from -1 to 1, for whole numbers. */
export function scatter(x: number, y: number): number {
  const mixed = Math.imul(x, 374761393) + Math.imul(y, 668265263);
  return Math.imul(mixed ^ (mixed >>> 13), 1274126177) / 2 ** 31;
}

/** Repeatable smooth noise from -1 to 1, with about one bump to a unit. */
export function noise(x: number, y: number): number {
  const [column, row] = [Math.floor(x), Math.floor(y)];
  const across = smoothstep(0, 1, x - column);
  const above = mix(scatter(column, row), scatter(column + 1, row), across);
  const below = mix(scatter(column, row + 1), scatter(column + 1, row + 1), across);
  return mix(above, below, smoothstep(0, 1, y - row));
}
