import type { Point } from '../../geometry/point.ts';

/** Points on the centre line, or that occur once. */
export interface SinglePoints {
  /** On the front cloth, clear of any chest print. */
  centre: Point;
  neckFront?: Point;
  /** On the inside of the back, seen through the neck opening. */
  insideBack?: Point;
  crotch?: Point;
  /** On the hanger, above the garment. */
  hanger?: Point;
}

/** Points that occur on both sides. Cuffs belong to sleeves or to trouser legs. */
export type PairedPoints<T> = { hem: T } & Partial<
  Record<'neck' | 'shoulder' | 'armpit' | 'waist' | 'cuffOuter' | 'cuffInner', T>
>;

/** A flat garment in centimetres, centred on x = 0 with its top at y = 0. */
export interface Pattern {
  /** What shows of the inside. A hanger goes between it and the front. */
  back?: string;
  svg: string;
  halfWidth: number;
  height: number;
  single: SinglePoints;
  /** The right-hand one of each pair. */
  paired: PairedPoints<Point>;
}
