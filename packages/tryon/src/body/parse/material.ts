/** What a pixel is made of. Skin is divided among the body's parts afterwards. */
export const Material = { Background: 0, Hair: 1, Skin: 2, Upper: 3, Lower: 4, Shoes: 5 } as const;
export const MATERIALS = Object.values(Material);
export const UNDECIDED = 255;
