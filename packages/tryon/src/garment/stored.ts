import { deserialize, serialize } from 'node:v8';
import { deflateSync, inflateSync } from 'node:zlib';
import type { CollarPoints } from '@ar-clothing/contract';
import { fromPicture } from '../picture/open.ts';
import type { Garment } from './types.ts';

/** Lossless, and quick to read back. */
export const storeGarment = (garment: Garment): Uint8Array => deflateSync(serialize(garment));

export const restoreGarment = (stored: Uint8Array): Garment => deserialize(inflateSync(stored));

/** The garment's front as a transparent PNG, and where it hangs from. */
export async function cutoutOf({
  texture,
  shape,
}: Garment): Promise<{ cutout: Uint8Array; collar: CollarPoints | null }> {
  const cutout = await fromPicture(texture).png().toBuffer();
  if (shape.hangsFrom === 'waist') return { cutout, collar: null };
  const { neck, shoulder } = shape.torso;
  const collar = {
    width: texture.width,
    height: texture.height,
    neckLeft: neck.left,
    neckRight: neck.right,
    shoulderLeft: shoulder.left,
    shoulderRight: shoulder.right,
  };
  return { cutout, collar };
}
