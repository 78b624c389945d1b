// Redraws the pictures in ../assets. Run it after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GROUND = `<linearGradient id="ground" x2="1" y2="1"><stop stop-color="#FF5A5F"/><stop offset="1" stop-color="#D4313E"/></linearGradient>`;
const VIEWFINDER =
  'M-300 -170V-240Q-300 -300 -240 -300H-170M170 -300H240Q300 -300 300 -240V-170M300 170V240Q300 300 240 300H170M-170 300H-240Q-300 300 -300 240V170';
const HANGER =
  'M-58 -112A58 58 0 1 1 26 -60Q0 -47 0 -14L196 104Q226 142 176 146H-176Q-226 142 -196 104L0 -14';

const mark = (size) =>
  `<path d="${VIEWFINDER}${HANGER}" transform="translate(512 512) scale(${size})" fill="none" stroke="#fff" stroke-width="40" stroke-linecap="round" stroke-linejoin="round"/>`;
const tile = (corner) =>
  `${GROUND}<rect width="1024" height="1024" rx="${corner}" fill="url(#ground)"/>`;

const PICTURES = [
  ['icon', 1024, tile(0) + mark(1)],
  // Android masks all but the central 61% of an adaptive icon.
  ['adaptive-icon', 1024, mark(0.72)],
  ['splash', 512, tile(230) + mark(1)],
  ['notification-icon', 96, mark(1.45)],
  ['favicon', 64, tile(230) + mark(1.15)],
];

for (const [name, side, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="0 0 1024 1024">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
