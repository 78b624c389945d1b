import { median } from '../../geometry/series.ts';
import type { Field, Picture } from '../../raster/types.ts';
import { GARMENTS, Part } from '../parser/parts.ts';

/** Cells at least this sure show what colours the skin and the cloth have in this photo. */
const SURE = 0.9;
/** How far the shares of red and blue in one person's skin stray from their middle. */
const SKIN_SPREAD = 0.045;
/** A colour that makes up this share of the cloth is half known to it. */
const COMMON = 0.01;
/** What is left of a material's chance in a colour that it shows nowhere else. */
const UNSEEN = { skin: 0.03, cloth: 0.15 };

/** Where the parser wavers between skin and cloth, this person's own colours decide. In place. */
export function weighSkin(chances: Field[], { data }: Picture): void {
  const skin = chances[Part.Skin].data;
  const garments = GARMENTS.map((part) => chances[part].data);
  const lightOf = (i: number) => data[4 * i] + data[4 * i + 1] + data[4 * i + 2] + 24;
  const redOf = (i: number) => (data[4 * i] + 8) / lightOf(i);
  const blueOf = (i: number) => (data[4 * i + 2] + 8) / lightOf(i);
  // Coarse in lightness, which shading changes, and fine in hue.
  const binOf = (i: number) =>
    ((lightOf(i) / 200) << 10) | ((32 * redOf(i)) << 5) | (32 * blueOf(i));

  const cloth = new Float32Array(skin.length);
  for (const garment of garments) for (let i = 0; i < cloth.length; i++) cloth[i] += garment[i];
  const [counts, bare]: [Uint32Array, number[]] = [new Uint32Array(4096), []];
  for (let i = 0; i < skin.length; i++) {
    if (skin[i] > SURE) bare.push(i);
    if (cloth[i] > SURE) counts[binOf(i)]++;
  }
  if (bare.length === 0) return;
  const [red, blue] = [median(bare.map(redOf)), median(bare.map(blueOf))];
  const common = COMMON * counts.reduce((sum, count) => sum + count, 1);

  for (let i = 0; i < skin.length; i++) {
    if (skin[i] * cloth[i] < 0.002) continue;
    const stray = ((redOf(i) - red) ** 2 + (blueOf(i) - blue) ** 2) / SKIN_SPREAD ** 2;
    const asSkin = UNSEEN.skin + Math.exp(-stray);
    const asCloth = UNSEEN.cloth + counts[binOf(i)] / (counts[binOf(i)] + common);
    const gain = (skin[i] + cloth[i]) / (skin[i] * asSkin + cloth[i] * asCloth);
    skin[i] *= gain * asSkin;
    for (const garment of garments) garment[i] *= gain * asCloth;
  }
}
