// What shoppers wear and hold but the street photos lack, drawn onto them.
import { GARMENTS, Part } from '../../packages/tryon/src/body/parser/parts.ts';
import {
  type Axes,
  headAxes,
  middle,
  spanOf,
  spineAxes,
} from '../../packages/tryon/src/body/skeleton.ts';
import {
  curve,
  fill,
  group,
  outline,
  oval,
  points,
  stroke,
} from '../../packages/tryon/src/drawn/svg.ts';
import { noise } from '../../packages/tryon/src/geometry/noise.ts';
import {
  add,
  between,
  distance,
  type Point,
  point,
  SIDES,
} from '../../packages/tryon/src/geometry/point.ts';
import { nearestOn } from '../../packages/tryon/src/geometry/polyline.ts';
import { smoothstep } from '../../packages/tryon/src/geometry/scalar.ts';
import { boxBlur } from '../../packages/tryon/src/raster/blur.ts';
import {
  invert,
  maskOfLabels,
  maskWhere,
  newMask,
} from '../../packages/tryon/src/raster/create.ts';
import { close, dilate } from '../../packages/tryon/src/raster/morphology.ts';
import { indexAt, pointOf } from '../../packages/tryon/src/raster/resample.ts';
import { intersection, union, without } from '../../packages/tryon/src/raster/sets.ts';
import type { Mask } from '../../packages/tryon/src/raster/types.ts';
import { anyColour, type Colour, darkColour, paleColour } from './colours.ts';
import { type Example, maskOfSvg, meanColour, paintOver, shadingOf } from './paint.ts';

/** Points on these axes, from a flat list, each moved a little by chance. */
const roughly = ({ random }: Example, axes: Axes, slack: number, ...values: number[]): Point[] =>
  points(...values).map(({ x, y }) =>
    axes.at(x + random.between(-slack, slack), y + random.between(-slack, slack)),
  );

/** Bare hands and forearms, and what they hold, which stay in front of added cloth. */
function inFront({ labels, pose }: Example): Mask {
  const reach = 0.35 * spanOf(pose);
  const forearms = SIDES.map((side) => [pose.elbow[side], pose.wrist[side], pose.knuckles[side]]);
  return maskWhere(labels, (i) => {
    if (labels.data[i] !== Part.Skin) return labels.data[i] === Part.Carried;
    return forearms.some((bones) => nearestOn(bones, pointOf(labels, i)).distance < reach);
  });
}

/** Real fabric or a plain colour, rounded at its edges. Folds follow the level lines of `foldAt`. */
async function drape(
  example: Example,
  mask: Mask,
  part: number,
  foldAt: (at: Point) => number,
  { kept, dyed }: { kept?: Float32Array; dyed?: Colour } = {},
): Promise<void> {
  const { labels, picture, random } = example;
  const fabric = await example.homePhoto('fabric');
  const worn = meanColour(picture.data, maskOfLabels(labels, Part.Top, Part.Coat, Part.Dress));
  const colour =
    dyed ??
    random.pick([
      paleColour(random),
      anyColour(random),
      anyColour(random),
      darkColour(random),
      worn,
      undefined,
      undefined,
    ]);
  const weave = shadingOf(fabric, random.between(0.1, 0.5));
  const inside = boxBlur(mask, 0.06 * spanOf(example.pose)).data;
  const [depth, seed, length] = [
    random.between(0.08, 0.4),
    random.between(0, 99),
    random.between(60, 160),
  ];
  const light = inside.map((cover, i) => {
    if (cover < 1) return 1;
    const at = pointOf(labels, i);
    const along = (at.x + at.y) / length;
    const fold = foldAt(at) + 0.7 * noise(at.x / 40 + seed, at.y / 60);
    const relief =
      Math.abs(noise(fold + seed, along)) - 0.4 + 0.3 * noise(2.7 * fold, along + seed);
    return (1 + depth * relief) * (0.7 + (0.3 * cover) / 255) * (kept?.[i] ?? 1);
  });
  const shade = {
    ...mask,
    data: Uint8Array.from(inside, (cover, i) => (labels.data[i] && !mask.data[i] ? cover : 0)),
  };
  paintOver(example, shade, (i, c) => 0.5 * picture.data[4 * i + c]);
  paintOver(
    example,
    mask,
    (i, c) => light[i] * (colour ? colour[c] * weave[i] : fabric[4 * i + c]),
    part,
  );
}

/** A hijab round the face, over the hair and neck and down to the shoulders or the chest. */
export async function addHeadscarf(example: Example): Promise<void> {
  const { labels, pose, random } = example;
  const [head, spine] = [headAxes(pose), spineAxes(pose)];
  const [fall, wide] = [random.pick([0.05, 0.15, 0.3, 0.45, 0.7]), random.between(0.2, 0.5)];
  const hood = roughly(
    example,
    head,
    0.12,
    -1.3,
    2,
    -1.5,
    0.2,
    -1.2,
    -1.4,
    0,
    -2,
    1.2,
    -1.4,
    1.5,
    0.2,
    1.3,
    2,
  );
  const tip = random.between(-0.2, 0.2);
  const bib = roughly(
    example,
    spine,
    0.04,
    0.16,
    -0.25,
    wide,
    -0.06,
    0.9 * wide,
    0.5 * fall,
    tip,
    fall,
    -0.9 * wide,
    0.5 * fall,
    -wide,
    -0.06,
    -0.16,
    -0.25,
  );
  const brow = random.between(-0.95, -0.5);
  const chin = random.chance(0.1) ? 0.35 : 1.65;
  const turn = head.across(pose.nose.x, pose.nose.y) * 0.3;
  const opening = roughly(
    example,
    head,
    0.06,
    turn,
    brow,
    0.75,
    0.6 * brow,
    1,
    0.15 * chin,
    0.7,
    0.72 * chin,
    turn,
    chin,
    -0.7,
    0.72 * chin,
    -1,
    0.15 * chin,
    -0.75,
    0.6 * brow,
    turn,
    brow,
  );
  const [onHead, onBody, face] = await Promise.all(
    [hood, bib, opening].map((shape) => maskOfSvg(labels, fill(outline(shape), 'red'))),
  );
  const person = dilate(invert(maskOfLabels(labels, Part.Background)), 2);
  const covered = union(
    onHead,
    intersection(onBody, person),
    dilate(maskOfLabels(labels, Part.Hair), 2),
  );
  const bare = union(intersection(face, maskOfLabels(labels, Part.Skin)), inFront(example));
  const [centre, gap] = [
    head.at(random.between(-1, 1), -0.5),
    random.between(0.3, 0.8) * head.unit,
  ];
  const mask = without(close(covered, 0.5 * head.unit), bare);
  await drape(example, mask, Part.Scarf, (at) => distance(at, centre) / gap);
}

/** A dupatta or shawl: down from one shoulder or both, across the body, or looped over the chest. */
export async function addDupatta(example: Example): Promise<void> {
  const { labels, pose, random } = example;
  const spine = spineAxes(pose);
  const [side, end, dip] = [
    random.pick([-1, 1]),
    random.between(0.8, 2),
    random.between(0.12, 0.45),
  ];
  const hanging = (sign: number) => [
    0.22 * sign,
    -0.2,
    0.24 * sign,
    0.3,
    0.25 * sign,
    0.6 * end + 0.1,
    0.28 * sign,
    end,
  ];
  const lines = random
    .pick([
      [hanging(side)],
      [hanging(1), hanging(-1)],
      [[0.26 * side, -0.2, 0.14 * side, 0.3, -0.15 * side, 0.75, -0.4 * side, 1.05]],
      [[-0.26, -0.2, -0.18, 0.6 * dip, 0, dip, 0.18, 0.6 * dip, 0.26, -0.2]],
    ])
    .map((line) => roughly(example, spine, 0.04, ...line));
  const width = random.between(0.13, 0.32) * spine.unit;
  const bands = await maskOfSvg(
    labels,
    ...lines.map((line) => stroke(curve(line), 'red', width).replace('round', 'butt')),
  );
  const worn = dilate(maskOfLabels(labels, ...GARMENTS), 3);
  const allowed = maskWhere(
    labels,
    (i) => worn.data[i] > 0 || spine.down(i % labels.width, i / labels.width) > 0.15,
  );
  const mask = without(
    intersection(bands, allowed),
    union(inFront(example), maskOfLabels(labels, Part.Hair)),
  );
  const gap = width / random.between(2, 6);
  await drape(
    example,
    mask,
    Part.Scarf,
    (at) => Math.min(...lines.map((line) => nearestOn(line, at).distance)) / gap,
  );
}

/** Makes a top into a kameez or an abaya, which falls over the trousers to the thigh or the ankle. */
export async function lengthenTop(example: Example): Promise<void> {
  const { labels, picture, pose, random } = example;
  const { width, height, data } = labels;
  const spine = spineAxes(pose);
  const [waist, hem] = [
    spine.at(0, 0.6),
    spine.at(0, random.pick([1.6, 1.75, 1.9, 2.1, 2.55, 2.65])),
  ];
  const [flare, slant] = [random.between(0, 0.14), random.between(-0.1, 0.1)];
  // Cut off higher than this, a kameez looks like any top.
  if (spine.at(0, 1.35).y > height) return;
  const skirt = newMask(labels);
  const isSkirted = (part: number) => GARMENTS.includes(part);
  let [left, right] = [waist.x, waist.x];
  for (let y = Math.max(0, Math.round(waist.y)); y < Math.min(hem.y + 20, height); y++) {
    const row = data.subarray(y * width, (y + 1) * width);
    if (row.some(isSkirted)) {
      left = Math.min(left, row.findIndex(isSkirted) - 2) - flare;
      right = Math.max(right, row.findLastIndex(isSkirted) + 2) + flare;
    }
    for (let x = Math.max(0, Math.round(left)); x < Math.min(right, width); x++) {
      if (y < hem.y + slant * (x - hem.x) + 4 * noise(x / 15, 0)) skirt.data[y * width + x] = 255;
    }
  }
  const top = maskOfLabels(labels, Part.Top, Part.Dress);
  // The top's own creases stay, and fade out above its old hem.
  const kept = shadingOf(picture.data, 0.5, top).map((shade, i) =>
    top.data[i]
      ? 1 +
        (shade - 1) * smoothstep(waist.y + 0.2 * spine.unit, waist.y - 0.2 * spine.unit, i / width)
      : 1,
  );
  const mask = without(
    union(top, skirt),
    union(inFront(example), maskOfLabels(labels, Part.Coat, Part.Scarf)),
  );
  const gap = random.between(0.06, 0.2) * spine.unit;
  await drape(example, mask, Part.Dress, ({ x }) => x / gap, { kept });
}

/** Bell or kaftan sleeves, which hang from the arms in the garment's own colour. */
export async function widenSleeves(example: Example): Promise<void> {
  const { labels, picture, pose, random } = example;
  const span = spanOf(pose);
  const part = labels.data[indexAt(labels, between(pose.shoulder.left, pose.elbow.left, 0.2))];
  if (!GARMENTS.includes(part)) return;
  const [end, hang] = [random.between(0.3, 0.9), random.between(0.2, 0.9) * span];
  const sleeves = SIDES.flatMap((side) => {
    const arm = [
      pose.shoulder[side],
      pose.elbow[side],
      between(pose.elbow[side], pose.wrist[side], end),
    ];
    const outwards = Math.sign(arm[0].x - middle(pose.shoulder).x) * random.between(0, 0.3) * span;
    const corner = add(arm[2], point(outwards, hang));
    const hanging = outline(
      [...arm, corner],
      [corner, add(arm[1], point(outwards, 0.4 * hang)), arm[0]],
    );
    return [fill(hanging, 'red'), stroke(hanging, 'red', 0.24 * span)];
  });
  const hands = dilate(inFront(example), 1);
  const mask = without(
    await maskOfSvg(labels, ...sleeves),
    union(hands, maskOfLabels(labels, part, Part.Hair, Part.Scarf)),
  );
  const dyed = meanColour(picture.data, maskOfLabels(labels, part));
  await drape(example, mask, part, ({ x }) => x / (0.12 * span), { dyed });
}

/** The person's own hair, drawn over the face as on the back of a head. */
export async function hideFace(example: Example): Promise<void> {
  const { labels, picture, pose, random } = example;
  const head = headAxes(pose);
  const { x, y } = head.at(0, random.between(0, 0.5));
  const mask = await maskOfSvg(labels, oval(x, y, 1.3 * head.unit, 1.8 * head.unit, 'red'));
  const colour = meanColour(picture.data, maskOfLabels(labels, Part.Hair));
  const depth = random.pick([0, 0.15, 0.3]);
  const strands = (i: number) => 1 + depth * noise((i % labels.width) / 2, i / labels.width / 25);
  paintOver(example, mask, (i, c) => colour[c] * strands(i), Part.Hair);
}

/** A phone in a hand, or held up before the face as in a mirror. */
export async function addPhone(example: Example): Promise<void> {
  const { labels, pose, random } = example;
  const head = headAxes(pose);
  const hand = random.pick(
    SIDES.map((side) => pose.knuckles[side]).filter(({ visibility }) => visibility > 0.7),
  );
  const isInHand = hand && random.chance(0.4);
  const { x, y } = isInHand ? hand : head.at(random.between(-1.6, 1.6), random.between(-0.2, 2.2));
  const place = `translate(${x} ${y}) rotate(${random.between(-25, 25) + random.pick([0, 0, 0, 90])}) scale(${head.unit * random.between(0.8, 1.7)})`;
  const phone = await maskOfSvg(
    labels,
    group(place, '<rect x="-0.6" y="-1.4" width="1.2" height="2.4" rx="0.18"/>'),
  );
  const lenses = await maskOfSvg(
    labels,
    group(place, ...[-1.15, -0.85].map((down) => oval(-0.3, down, 0.13, 0.13, 'red'))),
  );
  const colour = random.pick([darkColour(random), anyColour(random)]);
  const sheen = shadingOf(await example.homePhoto('whole'), random.between(0.05, 0.5));
  const mask = isInHand ? without(phone, inFront(example)) : phone;
  paintOver(
    example,
    mask,
    (i, c) => (lenses.data[i] > 127 ? 20 : colour[c] * sheen[i]),
    Part.Carried,
  );
}

/** A bag's strap across the chest, or a backpack's two. */
export async function addStraps(example: Example): Promise<void> {
  const { labels, pose, random } = example;
  const [spine, side] = [spineAxes(pose), random.pick([-1, 1])];
  const isBackpack = random.chance(0.4);
  const lines = isBackpack
    ? [-1, 1].map((sign) => [0.21 * sign, -0.2, 0.22 * sign, 0.2, 0.28 * sign, 0.5])
    : [[0.2 * side, -0.2, 0.03 * side, 0.35, -0.3 * side, 0.95]];
  const width =
    spine.unit * (isBackpack ? random.between(0.06, 0.11) : random.between(0.025, 0.07));
  const straps = await maskOfSvg(
    labels,
    ...lines.map((line) => stroke(curve(roughly(example, spine, 0.02, ...line)), 'red', width)),
  );
  const colour = random.pick([darkColour(random), [110, 70, 40], anyColour(random)]);
  const mask = intersection(straps, maskOfLabels(labels, ...GARMENTS));
  const shading = shadingOf(await example.homePhoto('whole'), 0.4);
  paintOver(example, mask, (i, c) => colour[c] * shading[i], Part.Carried);
}
