import { writeFile } from 'node:fs/promises';
import sharp from 'sharp';

export const FRAME = { width: 720, height: 960 };
const FRAMES_A_SECOND = 30;

/** Chromium's flags for a camera that plays a Motion JPEG file in a loop. */
export const fakeCameraFlags = (file) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${file}`,
];

/** One camera frame: the figure scaled by `zoom`, with its top left corner at `left`, `top`. */
export async function frameOf(figure, { left, top, zoom }) {
  const input = await sharp(figure.image)
    .resize(Math.round(figure.width * zoom))
    .toBuffer();
  return emptyRoom(figure).composite([{ input, left, top }]).jpeg().toBuffer();
}

export const emptyRoom = (figure) =>
  sharp({ create: { ...FRAME, channels: 3, background: figure.colours.ground } });

/** Writes a film from `[frame, seconds]` pairs. */
export const writeFilm = (file, shots) =>
  writeFile(
    file,
    shots.flatMap(([frame, seconds]) => Array(Math.ceil(seconds * FRAMES_A_SECOND)).fill(frame)),
  );
