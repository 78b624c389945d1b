import { type Body, Region } from '../../body/types.ts';
import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, eachInBox } from '../../raster/box.ts';
import { coarsen } from '../../raster/coarse.ts';
import { keepComponents } from '../../raster/components.ts';
import { maskOfLabels, newMask } from '../../raster/create.ts';
import type { Rgb } from '../../raster/lab.ts';
import { oncePerBody } from '../once-per-body.ts';
import { colourOf, medianRgb } from './pixels.ts';

/** In spans: scraps are looked for this near the worn top. */
const NEAR = 0.09;
/** In pixels: nearness is worked out on cells of this size. */
const CELL = 4;
/** Hair that is thinner than this, out of 255, shows the top between its strands. */
const THIN_HAIR = 215;
/** Skin stays this near its usual hue, as a log ratio; a scrap is `nearerTop` times nearer the top's. */
const HUE = { skin: 0.42, nearerTop: 1.2 };
/** In square spans: anything smaller is a painted nail or a stud. */
const LEAST_SCRAP = 0.0015;
/** Added to each channel, so that noise gives near-black no hue. */
const NOISE_FLOOR = 24;

function hueGap(a: Rgb, b: Rgb): number {
  const [red, green, blue] = [0, 1, 2].map((k) =>
    Math.log((a[k] + NOISE_FLOOR) / (b[k] + NOISE_FLOOR)),
  );
  return Math.max(Math.abs(red - green), Math.abs(green - blue));
}

/** The body, with the bits of its worn top that passed for skin or hair labelled as that top. */
export const withScraps = oncePerBody((body: Body): Body => {
  const { photo, regions, hair, span, skinTone } = body;
  const top = maskOfLabels(regions, Region.UpperCloth);
  const box = boundsOf(top, NEAR * span);
  if (!box) return body;
  const near = boxBlur(coarsen(top, CELL), (NEAR * span) / CELL);
  const samples: Rgb[] = [];
  for (let i = 0; i < top.data.length; i += 97) if (top.data[i]) samples.push(colourOf(photo, i));
  const topColour = medianRgb(samples);

  const scraps = newMask(box);
  const labels = new Uint8Array(regions.data);
  eachInBox(box, regions, (inBox, i, x, y) => {
    const region = regions.data[i];
    if (region === Region.UpperCloth || region === Region.Background) return;
    const nearness = near.data[((y / CELL) | 0) * near.width + ((x / CELL) | 0)];
    if (region === Region.Hair && hair.data[i] < THIN_HAIR && nearness > 60)
      labels[i] = Region.UpperCloth;
    const isArm = region === Region.LeftArm || region === Region.RightArm;
    if (!isArm && (region !== Region.TorsoSkin || nearness < 8)) return;
    const colour = colourOf(photo, i);
    const offSkin = hueGap(colour, skinTone);
    if (offSkin < HUE.skin) return;
    // A watch is not skin either, so on an arm only the top's own hue counts.
    if (!isArm || HUE.nearerTop * hueGap(colour, topColour) < offSkin) scraps.data[inBox] = 255;
  });
  const large = keepComponents(scraps, ({ area }) => area > LEAST_SCRAP * span * span).data;
  // A scrap's blurred edge goes with it.
  const { width } = regions;
  eachInBox(box, regions, (inBox, i) => {
    if (!large[inBox]) return;
    for (const step of [0, -1, 1, -width, width]) {
      if (regions.data[i + step] === regions.data[i]) labels[i + step] = Region.UpperCloth;
    }
  });
  return { ...body, regions: { ...regions, data: labels } };
});
