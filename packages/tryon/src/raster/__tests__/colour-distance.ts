/** CIELAB under D65. */
export function rgbToLab(rgb) {
  const [red, green, blue] = rgb.map((byte) =>
    byte <= 10.31 ? byte / 3294.6 : ((byte / 255 + 0.055) / 1.055) ** 2.4,
  );
  const [x, y, z] = [
    0.43395 * red + 0.37621 * green + 0.18984 * blue,
    0.21267 * red + 0.71515 * green + 0.07218 * blue,
    0.01776 * red + 0.10947 * green + 0.87277 * blue,
  ].map((value) => (value > 216 / 24389 ? Math.cbrt(value) : (841 / 108) * value + 4 / 29));
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

/** Between two colours of the same space; CIE76 for CIELAB. */
export const colourDistance = (one, other) =>
  Math.hypot(...one.map((level, k) => level - other[k]));
