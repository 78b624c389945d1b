/** The luma of a picture's pixel, from 0 to 255. */
export const lightnessAt = (data: Uint8Array, i: number): number =>
  0.3 * data[4 * i] + 0.59 * data[4 * i + 1] + 0.11 * data[4 * i + 2];
