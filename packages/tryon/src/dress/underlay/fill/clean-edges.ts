import { type Body, Region, isArm } from '../../../body/types.ts';
import { smoothstep } from '../../../geometry/scalar.ts';
import { newMask } from '../../../raster/create.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { paintRuns, runsOf, runsWithin } from '../../../raster/runs.ts';
import type { Canvas } from '../canvas.ts';
import { blendColour, mixRgb } from '../pixels.ts';

/** In pixels: an edge is redrawn this far to each side, from the colours within `LOOK`. */
const REACH = 2;
const LOOK = 3;
/** The share of its neighbourhood at which what stays begins to show, and is solid. It is drawn in a little. */
const SOLID = { from: 0.4, to: 0.8 };
const HARD_EDGED: number[] = [Region.UpperCloth, Region.LowerCloth, Region.Shoes];

/** What a pixel is to the edge. */
const Part = { Other: 0, Filled: 1, Stays: 2 };

/** The colour of a pixel on the edge, between the filling and what stays. Each is read well clear of the other. */
function edgeColourAt(
  pixels: Uint8Array,
  parts: Uint8Array,
  width: number,
  i: number,
): Rgb | undefined {
  const filled: Rgb = [0, 0, 0];
  const stays: Rgb = [0, 0, 0];
  let [filledWeight, staysWeight, solid, all] = [0, 0, 0, 0];
  for (let dy = -LOOK; dy <= LOOK; dy++) {
    for (let dx = -LOOK, at = i + dy * width - LOOK; dx <= LOOK; dx++, at++) {
      const part = parts[at];
      if (!part) continue;
      const isStaying = part === Part.Stays;
      if (dx * dx + dy * dy <= REACH * REACH + 1) {
        all++;
        if (isStaying) solid++;
      }
      const isDeep =
        parts[at - REACH] === part &&
        parts[at + REACH] === part &&
        parts[at - REACH * width] === part &&
        parts[at + REACH * width] === part;
      const weight = (isDeep || !isStaying ? 1 : 0.01) / (1 + dx * dx + dy * dy);
      const sum = isStaying ? stays : filled;
      for (let k = 0; k < 3; k++) sum[k] += weight * pixels[4 * at + k];
      if (isStaying) staysWeight += weight;
      else filledWeight += weight;
    }
  }
  if (filledWeight === 0 || staysWeight === 0 || solid === all) return undefined;
  const share = smoothstep(SOLID.from, SOLID.to, solid / all);
  if (share === 0 && parts[i] === Part.Filled) return undefined;
  return mixRgb(
    mixRgb([0, 0, 0], filled, 1 / filledWeight),
    mixRgb([0, 0, 0], stays, 1 / staysWeight),
    share,
  );
}

/** Smooths the edge of what stays where it meets a filling, and takes the old cloth's tint off it. */
export function cleanEdges(
  { picture, gone, bared, hidden, backdrop, repainted }: Canvas,
  body: Body,
): void {
  const { width, data: regions } = body.regions;
  const runs = [...bared, ...runsWithin(runsOf(backdrop), gone, false)];
  const parts = paintRuns(newMask(gone), runs, Part.Filled).data;
  const edge = new Set<number>();
  const meet = (i: number, step: number) => {
    const region = regions[i + step];
    if (parts[i + step] === Part.Filled || gone.data[i + step] || hidden.data[i + step]) return;
    if (repainted.data[i + step]) return;
    if (
      !isArm(region) &&
      region !== Region.Hair &&
      !(backdrop.data[i] && HARD_EDGED.includes(region))
    )
      return;
    edge.add(i);
    for (
      let n = 1, at = i + step;
      n <= 2 * LOOK && regions[at] === region && !gone.data[at];
      n++, at += step
    ) {
      parts[at] = Part.Stays;
      if (n <= REACH) edge.add(at);
    }
  };
  for (const { y, from, to } of runs) {
    const row = y * width;
    meet(row + from, -1);
    meet(row + to - 1, 1);
    for (let i = row + from; i < row + to; i++) {
      if (parts[i - width] !== Part.Filled) meet(i, -width);
      if (parts[i + width] !== Part.Filled) meet(i, width);
    }
  }
  const colours = [...edge].map((i) => [i, edgeColourAt(picture.data, parts, width, i)] as const);
  for (const [i, colour] of colours) if (colour) blendColour(picture, i, colour, 1);
}
