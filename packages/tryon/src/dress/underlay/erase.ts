import { type Body, Region } from '../../body/types.ts';
import { point, SIDES } from '../../geometry/point.ts';
import { joinRuns } from '../../raster/components.ts';
import { inpaint } from '../../raster/inpaint.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import type { Picture } from '../../raster/types.ts';
import { pixelsOf } from '../figure/parts.ts';
import { addLimb } from '../figure/shapes.ts';
import { shade } from '../light/shadow.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fitting } from '../types.ts';

/** In spans: the backdrop this near worn cloth holds its fringe and its shadow, and goes with it. */
const RIM = { spans: 0.03, leastPixels: 5 };
/** Backdrops are mostly level (horizons, floors, benches), so a patch is better moved sideways. */
const PATCH = { spans: 0.05, toll: { x: 2, y: 14 } };
/** Kept cloth darkens towards an outline that it was given: by each `depth`, within that many `spans` of it. */
const ROUNDING = [
  { spans: 0.008, depth: 0.06 },
  { spans: 0.018, depth: 0.05 },
  { spans: 0.032, depth: 0.04 },
  { spans: 0.05, depth: 0.03 },
];

/** In spans: how far hair that rests on worn cloth is continued down. */
const HAIR_DROP = 0.08;

const rimOf = (span: number) => Math.max(RIM.leastPixels, RIM.spans * span);

const clearBackdropOf = oncePerBody((body: Body) =>
  pixelsOf(body, Region.Background).shrunk(0.8 * rimOf(body.span)),
);

/** Hair that rests on the worn top hangs on behind it. */
const hairBehindOf = oncePerBody((body: Body) => {
  const hair = pixelsOf(body, Region.Hair);
  const resting = hair.shrunk(3).grown(3).and(pixelsOf(body, Region.UpperCloth).grown(4));
  const behind = new PixelSet(hair);
  for (const { y, from, to } of resting.runs())
    for (let drop = 0; drop < HAIR_DROP * body.span; drop++) behind.addRun(y + drop, from, to);
  return { behind, solid: hair.shrunk(3) };
});

/** Replaces what is gone, and the rim round it, with backdrop wherever that can show. In place. */
export function eraseToBackdrop(
  picture: Picture,
  body: Body,
  gone: PixelSet,
  hidden: PixelSet,
): PixelSet {
  const rim = gone.grown(rimOf(body.span)).and(pixelsOf(body, Region.Background));
  const hole = gone.or(rim).minus(hidden);
  const cell = Math.max(4, Math.round(PATCH.spans * body.span));
  const { behind, solid } = hairBehindOf(body);
  inpaint(picture, hole, clearBackdropOf(body).minus(hole), { cell, toll: PATCH.toll });
  inpaint(picture, hole.and(behind), solid, {
    cell: Math.ceil(cell / 2),
    toll: point(PATCH.toll.y, PATCH.toll.x),
  });
  return hole;
}

/** Shades cloth where it turns away at a new outline, in place, so that it does not look cut out. */
export function roundOff(
  { data }: Picture,
  { span }: Body,
  cloth: PixelSet,
  backdrop: PixelSet,
): void {
  let [near, reach] = [backdrop, 0];
  for (const { spans, depth } of ROUNDING) {
    near = near.grown(spans * span - reach);
    reach = spans * span;
    near.and(cloth).each((i) => shade(data, 4 * i, depth));
  }
}

/** Blurs the steps out of the outline of what was filled, in place. */
export function softenOutline(
  { width, height, data }: Picture,
  filled: PixelSet,
  hidden: PixelSet,
): void {
  const blurred: number[] = [];
  const edge = filled.grown(1.5).minus(filled.or(hidden).shrunk(1)).minus(hidden);
  const across = (at: number) => data[at - 4] + 2 * data[at] + data[at + 4];
  edge.each((i, x, y) => {
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) return;
    for (let at = 4 * i; at < 4 * i + 3; at++)
      blurred.push(at, (across(at - 4 * width) + 2 * across(at) + across(at + 4 * width) + 8) >> 4);
  });
  for (let n = 0; n < blurred.length; n += 2) data[blurred[n]] = blurred[n + 1];
}

/** What is gone, and with it whatever hung from that alone and would be left in the air. */
export function withStrays({ body, figure }: Fitting, gone: PixelSet, hidden: PixelSet): PixelSet {
  const whole = hidden.or(pixelsOf(body, Region.Face));
  for (const side of SIDES) {
    addLimb(whole, figure.arms[side], 0, 2.4, () => 0);
    addLimb(whole, figure.legs[side], 0, 2.3, () => 0);
  }
  const left = pixelsOf(body, Region.Background).or(gone).inverse();
  const [held, loosened] = [whole.grown(2), gone.grown(2)];
  const strays = joinRuns(left.runs(), left).filter(
    ({ runs }) => runs.some((run) => loosened.meets(run)) && !runs.some((run) => held.meets(run)),
  );
  return gone.or(
    new PixelSet(
      gone,
      strays.flatMap(({ runs }) => runs),
    ),
  );
}
