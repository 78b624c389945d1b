import { Part } from '../../packages/tryon/src/body/parser/parts.ts';
import {
  armBones,
  headAxes,
  legBones,
  onTorso,
  spanOf,
} from '../../packages/tryon/src/body/skeleton.ts';
import { curve, oval, stroke } from '../../packages/tryon/src/drawn/svg.ts';
import { between, type Point, SIDES } from '../../packages/tryon/src/geometry/point.ts';
import { boxBlur } from '../../packages/tryon/src/raster/blur.ts';
import { anyColour, type Colour, paleColour } from './colours.ts';
import { type Example, maskOfSvg, paintOver, shadingOf } from './paint.ts';
import { roomBackdrop } from './restyle.ts';

/** Puts a toy of jointed blocks in the person's place, so that a pose alone proves nothing. */
export async function replaceWithToy(example: Example): Promise<void> {
  const { labels, pose, random } = example;
  labels.data.fill(Part.Background);
  await roomBackdrop(example);
  const [span, head] = [spanOf(pose), headAxes(pose)];
  const cap = random.pick(['round', 'square']);
  const block = (from: Point, to: Point, width: number) =>
    stroke(curve([between(from, to, 0.15), between(from, to, 0.85)]), 'red', width).replace(
      'round',
      cap,
    );
  const limbs = SIDES.flatMap((side) => [armBones(pose, side), legBones(pose, side)]);
  const bones = (k: number) =>
    limbs.map((limb) => block(limb[k], limb[k + 1], random.between(0.2, 0.4) * span));
  const eyes = [-0.5, 0.5]
    .map((across) => head.at(across, 0))
    .map(({ x, y }) => oval(x, y, 0.3 * head.unit, 0.3 * head.unit, 'red'));
  const shell = random.pick([paleColour(random), anyColour(random)]);
  const layers: [string[], Colour][] = [
    [bones(0), anyColour(random)],
    [[block(onTorso(pose, 0, 0.15), onTorso(pose, 0, 0.8), span)], shell],
    [[...bones(1), ...bones(2)], shell],
    [[block(head.at(0, -0.5), head.at(0, 0.5), random.between(2.2, 4) * head.unit)], shell],
    [eyes, anyColour(random)],
  ];
  const sheen = shadingOf(await example.homePhoto('whole'), 0.15);
  for (const [shapes, colour] of layers) {
    const mask = await maskOfSvg(labels, ...shapes);
    const inside = boxBlur(mask, 0.07 * span).data;
    paintOver(example, mask, (i, c) => colour[c] * sheen[i] * (0.3 + (0.7 * inside[i]) / 255));
  }
}
