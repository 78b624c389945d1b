/** What the parser tells apart, in the order of its planes. */
export const Part = {
  Background: 0,
  Hair: 1,
  Skin: 2,
  Top: 3,
  Coat: 4,
  Dress: 5,
  Lower: 6,
  Shoes: 7,
  Scarf: 8,
  Carried: 9,
} as const;

export const ALL_PARTS: readonly number[] = Object.values(Part);

/** The parts that a new garment may replace. */
export const GARMENTS: readonly number[] = [Part.Top, Part.Coat, Part.Dress, Part.Lower];
