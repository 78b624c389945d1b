import { Region } from '../../../body/types.ts';
import { piecesOf } from '../../../raster/components.ts';
import { newMask } from '../../../raster/create.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { paintRuns, runsOf, runsWithin } from '../../../raster/runs.ts';
import type { UnderlayRequest } from '../../types.ts';
import type { Canvas } from '../canvas.ts';
import { blendColour, colourOf, mixRgb, setPixel } from '../pixels.ts';
import { regionRunsOf } from '../region-runs.ts';

/**
 * In square spans: erased cloth that leaves a smaller hole than this, with no backdrop beside it, is
 * a crack. Beside a sleeve alone, a larger hole is the crook of an elbow.
 */
const LARGEST_CRACK = { trunk: 0.008, sleeve: 0.001 };
/** A crack shows the new cloth in this much light. */
const CRACK_LIGHT = 0.55;
/** In pixels: a crack with hair this near above it shows that hair instead. */
const HAIR_REACH = 10;

/** Fills pinholes between arms and cloth with that cloth in shadow, so that no backdrop shines through. */
export function fillCracks(
  { picture, hidden, backdrop }: Canvas,
  { body, cover, sleeveCover }: UnderlayRequest,
  cloth: Rgb,
): void {
  const { photo, regions, span } = body;
  const seeThrough = paintRuns(
    newMask(backdrop),
    runsWithin([...runsOf(backdrop), ...regionRunsOf(body)[Region.Background]], hidden, false),
  );
  const shade = mixRgb([0, 0, 0], cloth, CRACK_LIGHT);
  for (const { runs, area, touchesFrame } of piecesOf(seeThrough)) {
    if (touchesFrame || area > LARGEST_CRACK.trunk * span ** 2) continue;
    const pixels = runs.flatMap(({ y, from, to }) =>
      Array.from({ length: to - from }, (_, n) => y * cover.width + from + n),
    );
    const isCrack =
      pixels.some((i) => cover.data[i] > sleeveCover.data[i]) ||
      (area < LARGEST_CRACK.sleeve * span ** 2 && pixels.some((i) => cover.data[i] > 0));
    if (!isCrack) continue;
    const hair = pixels
      .map((i) => i - HAIR_REACH * cover.width)
      .findLast((i) => regions.data[i] === Region.Hair);
    const colour = hair === undefined ? shade : colourOf(photo, hair);
    for (const i of pixels.filter((each) => backdrop.data[each])) {
      setPixel(picture, i, colour, 1);
      // The soft edge of a painted arm was mixed with the backdrop.
      for (const next of [i - 1, i + 1])
        if (!seeThrough.data[next]) blendColour(picture, next, colour, 0.5);
    }
  }
}
