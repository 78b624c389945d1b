import type { Body } from '../../body/types.ts';
import { distance, scale } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { clamp, mix, smoothstep } from '../../geometry/scalar.ts';
import { smoothSeries, steps, valueAt } from '../../geometry/series.ts';
import type { Rgb } from '../../raster/lab.ts';
import { indexAt } from '../../raster/resample.ts';
import { frameAt, reachAt } from '../figure/limb.ts';
import { regionAt, stepFrom, walk } from '../figure/probe.ts';
import type { Limb } from '../figure/types.ts';
import { colourOf, medianRgb, mixRgb } from './pixels.ts';
import { bump, tonesOf, shadeSkin } from './skin-tone.ts';

/** Where a limb is sampled across its width, from the inner edge to the outer. */
const ACROSS = steps(-0.92, 0.92, 11);
/** How much of a painted limb's shading is copied from the bare part, where there is one. */
const COPIED = 0.9;
/** Copied shading would streak, so `over` this stretch it gives way by `share` to a lit cylinder's. */
const FADE = { share: 0.75, over: 0.45 };
/** Face and hands are ruddier than the rest of a limb, which is greyed by this share. */
const LESS_RUDDY = 0.12;
/** No worn cuff hangs past this position. */
const FURTHEST_CUFF = 2.6;
/** Cloth that ends further down a limb than this leaves too little of it to copy. */
export const MOST_COVERED = 1.4;

export interface LimbPlace {
  /** Runs on below 0 before the first joint. */
  position: number;
  /** From -1 at the inner edge to 1 at the outer. */
  across: number;
  /** Pixels from the outline; negative outside. */
  depth: number;
}

/** Gives a function that tells where a pixel lies on a limb. It is called for very many pixels. */
export function limbGauge(limb: Limb): (x: number, y: number) => LimbPlace {
  const [upper, lower] = [0, 1].map((bone) => ({
    ...frameAt(limb, bone + 0.5),
    from: limb.joints[bone],
    length: distance(limb.joints[bone], limb.joints[bone + 1]) || 1,
  }));
  return (x, y) => {
    let [position, offset, least] = [0, 0, Infinity];
    for (let bone = 0; bone < 2; bone++) {
      const { from, along, out, length } = bone ? lower : upper;
      const run = (x - from.x) * along.x + (y - from.y) * along.y;
      const aside = (x - from.x) * out.x + (y - from.y) * out.y;
      const beyond = run - clamp(run, 0, length);
      const away = Math.sqrt(aside * aside + beyond * beyond);
      if (away >= least) continue;
      least = away;
      // The limb is round at its first two joints, and runs straight on past the last.
      position = bone + (bone ? Math.max(run, 0) : Math.min(run, length)) / length;
      offset = position > 2 || position < 0 ? aside : Math.sign(aside) * away;
    }
    const outer = reachAt(limb, 'outer', position);
    const radius = (outer + reachAt(limb, 'inner', position)) / 2;
    const sideways = offset - outer + radius;
    const above = Math.min(position, 0) * upper.length;
    return {
      position,
      across: sideways / radius,
      depth: radius - Math.sqrt(sideways * sideways + above * above),
    };
  };
}

/** Gives a quick test that is true for every pixel on a limb or its cuff, and few others. */
export function limbReach({ joints, outer, inner }: Limb): (x: number, y: number) => boolean {
  const reach = Math.max(...outer, ...inner);
  const ends = [joints[0], joints[1], atIndex(joints, FURTHEST_CUFF)];
  const boxes = [0, 1].map((bone) => {
    const [from, to] = [ends[bone], ends[bone + 1]];
    return {
      x: (from.x + to.x) / 2,
      y: (from.y + to.y) / 2,
      halfWidth: Math.abs(from.x - to.x) / 2 + reach,
      halfHeight: Math.abs(from.y - to.y) / 2 + reach,
    };
  });
  const isIn = (box: (typeof boxes)[0], x: number, y: number) =>
    Math.abs(x - box.x) < box.halfWidth && Math.abs(y - box.y) < box.halfHeight;
  return (x, y) => isIn(boxes[0], x, y) || isIn(boxes[1], x, y);
}

/** Smooths colours sampled at `ACROSS` into a function of the place across the limb. */
function acrossLimb(colours: Rgb[]): (across: number) => Rgb {
  const [red, green, blue] = [0, 1, 2].map((k) =>
    smoothSeries(
      colours.map((colour) => colour[k]),
      1,
    ),
  );
  return (across) => {
    const index = ((across / 0.92 + 1) / 2) * (ACROSS.length - 1);
    return [valueAt(red, index), valueAt(green, index), valueAt(blue, index)];
  };
}

/** The colours across a limb: those of its bare part past `hem`, or else of a lit cylinder. */
export function limbColours(
  body: Body,
  limb: Limb,
  region: number,
  hem: number,
  sideLight: number,
): (place: LimbPlace) => Rgb {
  const towardsRight = Math.sign(frameAt(limb, 0.5).out.x);
  const seen = ACROSS.map((across) =>
    steps(hem + 0.1, hem + 0.45, 14).flatMap((position) => {
      const { centre, out } = frameAt(limb, position);
      const offset = mix(
        -reachAt(limb, 'inner', position),
        reachAt(limb, 'outer', position),
        (across + 1) / 2,
      );
      const p = stepFrom(centre, out, offset);
      return regionAt(body, p) === region ? [colourOf(body.photo, indexAt(body.photo, p))] : [];
    }),
  );
  // Hands, and shins in the shade of a skirt, say little about the rest of the limb.
  const isSeen = hem < MOST_COVERED && seen.flat().length > 40;
  const exposed = mixRgb(body.skinTone, tonesOf(body).open, 0.4);
  const litTone = mixRgb(exposed, [exposed[1], exposed[1], exposed[1]], isSeen ? 0 : LESS_RUDDY);
  const cylinder = (tone: Rgb, across: number) => {
    const towardsLight = sideLight * towardsRight;
    const round = 0.62 + 0.41 * Math.sqrt(1 - across * across);
    return shadeSkin(
      tone,
      round + 0.08 * bump(across - 0.3 * towardsLight, 0.28) + 0.16 * towardsLight * across,
    );
  };
  const tone = isSeen ? medianRgb(seen.flat()) : litTone;
  const near = acrossLimb(
    ACROSS.map((across, k) =>
      mixRgb(
        cylinder(tone, across),
        medianRgb(seen[k].length ? seen[k] : [tone]),
        isSeen && seen[k].length > 3 ? COPIED : 0,
      ),
    ),
  );
  const far = acrossLimb(ACROSS.map((across) => cylinder(mixRgb(tone, litTone, 0.5), across)));
  return ({ position, across }) =>
    mixRgb(near(across), far(across), FADE.share * smoothstep(hem, hem - FADE.over, position));
}

/** The distances from the bone to both edges of the given regions, if the limb is there. */
export function edgesAt(
  body: Body,
  limb: Pick<Limb, 'joints' | 'outward'>,
  position: number,
  regions: number[],
  limit: number,
) {
  const { centre, out } = frameAt(limb, position);
  const start = [0, 0.12, -0.12, 0.24, -0.24, 0.36, -0.36, 0.48, -0.48]
    .map((share) => share * limit)
    .find((offset) => regions.includes(regionAt(body, stepFrom(centre, out, offset))));
  if (start === undefined) return undefined;
  const edge = (sign: number) => {
    const { length, stoppedBy } = walk(
      body,
      stepFrom(centre, out, start),
      scale(out, sign),
      regions,
      limit,
    );
    return { reach: length + sign * start - 0.5, stoppedBy };
  };
  return { outer: edge(1), inner: edge(-1) };
}
