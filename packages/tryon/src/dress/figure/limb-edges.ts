import { type Body, isArm, Layer, Region } from '../../body/types.ts';
import { distance } from '../../geometry/point.ts';
import { clamp, smoothstep } from '../../geometry/scalar.ts';
import { bridge, smoothSeries } from '../../geometry/series.ts';
import { BARE_FROM, type LimbShape, POSITIONS, usualEdge, usualRadius } from './anatomy.ts';
import { bendOf, frameAt } from './limb.ts';
import { cutAcross, OUT_OF_FRAME, wornLayerAt } from './probe.ts';
import type { Bones, Edge } from './types.ts';

/** Regions that hide a limb's edge. */
const HIDING = [undefined, OUT_OF_FRAME, Region.Hair, Region.Face, Region.Scarf, Region.Carried];
/** The crook of a right-angled joint reaches this many radii along each bone. */
const CROOK = 1.7;
/** A cuff slants over this much of a bone. */
const SLANT = 0.12;
/** Bare skin that shows less than this share of its width is half hidden by cloth. */
const HALF_HIDDEN = 0.8;
/** A wider stretch of skin than this, with cloth beside it, is both arms. */
const MOST_OVER_CLOTH = 1.5;
/** Up to this position the outline is the shoulder's or the hip's. */
const ROOT = 0.15;
/** In spans: the thickness of worn cloth. */
const THICKNESS = 0.014;
/** In radii: how much thicker than expected, and how far off its bone, skin and close cloth may show a limb to be. */
const MOST = { skin: { swell: 0.5, shift: 1 }, cloth: { swell: 0.22, shift: 0.4 } };
/** Cloth that stands this many radii off a limb goes from telling its shape to telling nothing. */
const LOOSE = { from: 0.35, to: 0.75 };

/** A limb, and what it wears. */
export interface WornLimb {
  bones: Bones;
  shape: LimbShape;
  skin: number;
  cloth: number[];
  /** Where its cloth ends. */
  hem: number;
}

/** From the bone to each edge that can be seen, in pixels. */
export interface Sighting extends Partial<Record<Edge, number>> {
  isBare: boolean;
  /** The cloth here is a coat's, or ends above bare skin, which tells more. */
  isLoose: boolean;
}

function sightAt(body: Body, { bones, shape, skin, cloth, hem }: WornLimb, at: number): Sighting {
  const frame = frameAt(bones, at);
  const radius = body.span * usualRadius(shape, at);
  const isBare = at > hem + SLANT / 2;
  const isLoose = (hem < BARE_FROM && at > ROOT) || wornLayerAt(body, frame.centre) === Layer.Coat;
  const cut = cutAcross(body, frame, isBare ? [skin] : [skin, ...cloth], radius);
  if (!cut) return { isBare, isLoose };
  const { angle, inside } = bendOf(bones);
  const isInCrook = distance(frame.centre, bones.joints[1]) < CROOK * radius * Math.tan(angle / 2);
  const radii = (cut.outer.length + cut.inner.length) / (2 * radius);
  const isWhole = at > hem + SLANT && radii > HALF_HIDDEN;
  const seen = (edge: Edge) => {
    const { length, stoppedBy } = cut[edge];
    if (isInCrook && edge === inside) return undefined;
    if (stoppedBy === Region.Background) return isBare ? length : length - THICKNESS * body.span;
    // Where two limbs touch, the line between them is a guess.
    const isSure = !HIDING.includes(stoppedBy) && !(stoppedBy !== undefined && isArm(stoppedBy));
    return isBare && isWhole && isSure && radii < MOST_OVER_CLOTH ? length : undefined;
  };
  return { outer: seen('outer'), inner: seen('inner'), isBare, isLoose };
}

/** What the photo shows of a limb at each of the `POSITIONS`. */
export const sightLimb = (body: Body, limb: WornLimb): Sighting[] =>
  POSITIONS.map((position) => sightAt(body, limb, position));

/** In radii: how much thicker than expected one sighting shows a limb to be, and how far outwards of its bone. */
function departure({ outer, inner, isBare, isLoose }: Sighting, model: Record<Edge, number>) {
  const radius = (model.outer + model.inner) / 2;
  const out = outer === undefined ? undefined : (outer - model.outer) / radius;
  const inward = inner === undefined ? undefined : (inner - model.inner) / radius;
  const only = out ?? inward;
  if (only === undefined) return undefined;
  const most = MOST[isBare ? 'skin' : 'cloth'];
  // One edge alone cannot tell a thin limb from one that lies off its bone.
  const [swell, shift] =
    out !== undefined && inward !== undefined
      ? [(out + inward) / 2, (out - inward) / 2]
      : isBare || only < 0
        ? [0, out === undefined ? -only : only]
        : [only, 0];
  const closeness = isBare ? 1 : smoothstep(LOOSE.to, LOOSE.from, swell);
  if (closeness === 0 || (isLoose && !isBare)) return undefined;
  return {
    swell: closeness * clamp(swell, -0.3, most.swell),
    shift: closeness * clamp(shift, -most.shift, most.shift),
  };
}

/** An average limb of this girth, bent to follow its skin, and its cloth where that is close. */
export function fleshOut(
  { span }: Body,
  { shape, hem }: WornLimb,
  sightings: Sighting[],
  girth: number,
): Record<Edge, number[]> {
  const models = POSITIONS.map((at) => ({
    outer: girth * span * usualEdge(shape, 'outer', at),
    inner: girth * span * usualEdge(shape, 'inner', at),
  }));
  const departures = sightings.map((sighting, i) => departure(sighting, models[i]));
  const [swells, shifts] = (['swell', 'shift'] as const).map((part) => {
    const seen = bridge(
      departures.map((each) => each?.[part]),
      0,
    );
    const [close, broad] = [smoothSeries(seen, 4), smoothSeries(seen, hem < BARE_FROM ? 4 : 40)];
    // A worn sleeve's wrinkles are not the limb's.
    return smoothSeries(
      sightings.map(({ isBare }, i) => (isBare ? close[i] : broad[i])),
      3,
    );
  });
  const edge = (name: Edge, sign: number) =>
    smoothSeries(
      models.map(
        (model, i) =>
          model[name] + ((model.outer + model.inner) / 2) * (swells[i] + sign * shifts[i]),
      ),
      2,
    );
  return { outer: edge('outer', 1), inner: edge('inner', -1) };
}
