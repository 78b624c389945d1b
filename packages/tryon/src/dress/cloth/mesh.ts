import type { Point } from '../../geometry/point.ts';

export interface Vertex {
  /** In the garment's texture. */
  from: Point;
  /** In the photo. */
  to: Point;
  /** The way the cloth faces here, as seen: no length towards the camera, 1 at the outline. */
  slope: Point;
  /** Clear at 0 and below, and opaque at 1 and above. */
  opacity: number;
  /** At 1, cloth is drawn even where the texture is clear, so that no hole shows the body. */
  solid?: number;
}

/** Rows of equal length. Later rows are drawn over earlier ones. */
export type Mesh = Vertex[][];

export type Triangle = [Vertex, Vertex, Vertex];

export function trianglesOf<T>(mesh: T[][]): [T, T, T][] {
  const triangles: [T, T, T][] = [];
  for (let row = 1; row < mesh.length; row++) {
    const [above, below] = [mesh[row - 1], mesh[row]];
    for (let i = 1; i < below.length; i++) {
      triangles.push([above[i - 1], above[i], below[i - 1]], [above[i], below[i], below[i - 1]]);
    }
  }
  return triangles;
}

const doubleArea = (a: Point, b: Point, c: Point) =>
  (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);

/** Twice the signed area, in the texture or in the photo. */
export const areaOf = ([a, b, c]: Triangle, space: 'from' | 'to'): number =>
  space === 'to' ? doubleArea(a.to, b.to, c.to) : doubleArea(a.from, b.from, c.from);
