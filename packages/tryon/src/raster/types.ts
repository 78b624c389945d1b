export interface Size {
  width: number;
  height: number;
}

/** 8-bit sRGB with straight alpha, four bytes a pixel, row by row. */
export interface Picture extends Size {
  data: Uint8Array;
}

/** One byte a pixel: coverage from 0 to 255, or a label. */
export interface Mask extends Size {
  data: Uint8Array;
}

/** One number a pixel. */
export interface Field extends Size {
  data: Float32Array;
}
