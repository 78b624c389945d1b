import { cross, subtract, type Point } from '../../geometry/point.ts';

export interface Vertex {
  /** In the garment's texture. */
  from: Point;
  /** In the photo. */
  to: Point;
  /** The way the cloth faces here, as seen: no length towards the camera, 1 at the outline. */
  slope: Point;
  /** Clear at 0 and below, and opaque at 1 and above. */
  opacity: number;
  /** The height of modelled folds, from -1 to 1. */
  fold?: number;
  /** At 1, cloth is drawn even where the texture is clear, so that no hole shows the body. */
  solid?: number;
}

/** Rows of equal length. Later rows are drawn over earlier ones. */
export type Mesh = Vertex[][];

export type Triangle = [Vertex, Vertex, Vertex];

export const trianglesOf = (mesh: Mesh): Triangle[] =>
  mesh.slice(1).flatMap((below, row) =>
    below.slice(1).flatMap((_, i): Triangle[] => [
      [mesh[row][i], mesh[row][i + 1], below[i]],
      [mesh[row][i + 1], below[i + 1], below[i]],
    ]),
  );

/** Twice the signed area, in the texture or in the photo. */
export const areaOf = ([a, b, c]: Triangle, space: 'from' | 'to'): number =>
  cross(subtract(b[space], a[space]), subtract(c[space], a[space]));
