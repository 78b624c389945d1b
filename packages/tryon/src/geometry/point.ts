/** A position in pixels; y grows downwards. */
export interface Point {
  x: number;
  y: number;
}

/** Left and right are always as seen in the picture, never the wearer's own. */
export type Side = 'left' | 'right';
export type Pair<T> = Record<Side, T>;
export const SIDES: readonly Side[] = ['left', 'right'];
export const OTHER_SIDE: Pair<Side> = { left: 'right', right: 'left' };

export const point = (x: number, y: number): Point => ({ x, y });
export const add = (a: Point, b: Point): Point => point(a.x + b.x, a.y + b.y);
export const subtract = (a: Point, b: Point): Point => point(a.x - b.x, a.y - b.y);
export const scale = (a: Point, by: number): Point => point(a.x * by, a.y * by);
export const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
export const cross = (a: Point, b: Point): number => a.x * b.y - a.y * b.x;
export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
export const between = (a: Point, b: Point, t = 0.5): Point => add(a, scale(subtract(b, a), t));
export const unit = (a: Point): Point => scale(a, 1 / (Math.sqrt(dot(a, a)) || 1));
/** A quarter turn, clockwise on screen. */
export const turned = (a: Point): Point => point(-a.y, a.x);

export const forBothSides = <T>(make: (side: Side) => T): Pair<T> => ({
  left: make('left'),
  right: make('right'),
});
