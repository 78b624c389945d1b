import sharp from 'sharp';
import { CANVAS } from '../svg.ts';

const SHADOW = { drop: 9, softness: 9, colour: [42, 30, 24], opacity: 0.26 };

/** Lays a transparent drawing on a coloured ground, with the soft shadow of a product photo. */
export async function photographed(drawing: Buffer, ground: string): Promise<Buffer> {
  const { drop, softness, colour, opacity } = SHADOW;
  const shadow = await sharp(drawing)
    .linear([0, 0, 0], colour)
    .blur({ sigma: softness, minAmplitude: 0.02 })
    .raw()
    .toBuffer();
  for (let alpha = 3; alpha < shadow.length; alpha += 4) shadow[alpha] *= opacity;
  const raw = { ...CANVAS, channels: 4 } as const;
  return sharp({ create: { ...CANVAS, channels: 3, background: ground } })
    .composite([{ input: shadow, raw, left: 0, top: drop }, { input: drawing }])
    .removeAlpha()
    .png({ compressionLevel: 1 })
    .toBuffer();
}
