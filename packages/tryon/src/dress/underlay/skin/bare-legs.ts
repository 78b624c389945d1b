import { type Body, Region } from '../../../body/types.ts';
import { between, type Pair, type Side, SIDES } from '../../../geometry/point.ts';
import { clamp, mix, smoothstep } from '../../../geometry/scalar.ts';
import { interpolate, median, smoothSeries, steps } from '../../../geometry/series.ts';
import { boxAround } from '../../../raster/box.ts';
import { coarseAt } from '../../../raster/coarse.ts';
import type { Rgb } from '../../../raster/lab.ts';
import { inFrame } from '../../../raster/resample.ts';
import type { Bones, Edge } from '../../figure/limb.ts';
import { regionAt, stepFrom } from '../../figure/probe.ts';
import { sliceAt } from '../../figure/trunk.ts';
import type { Figure, Limb } from '../../figure/types.ts';
import { type Leg, measureLegs } from '../../lower/legs.ts';
import { oncePerBody } from '../../once-per-body.ts';
import type { UnderlayRequest } from '../../types.ts';
import { edgesAt, limbGauge, type LimbPlace, MOST_COVERED } from '../limb-gauge.ts';
import { mixRgb } from '../pixels.ts';
import { POSITIONS, usualRadius, usualReach } from './anatomy.ts';
import { ANKLE, LEG } from './leg-anatomy.ts';
import { legLights } from './leg-light.ts';
import { limbColours } from './limb-colours.ts';
import type { Painter } from './painter.ts';
import { skinLamp } from './skin-lamp.ts';
import { softRegions } from './soft-regions.ts';

/** Skin is painted below this position and no higher. Above it a plain under-layer shows. */
const MID_THIGH = 0.5;
/** Legs run from this much thinner to this much thicker than the average. */
const GIRTH = { least: 0.72, most: 1.55 };
/** In spans: the width of the hips that go with average legs. */
const HIPS = 1.08;
/** How dark the leg is inside the shoe. */
const IN_SHOE = 0.6;
/** Legs see less sun than the face and hands that give them their hue: they keep this share of any saturation above `most`. */
const SATURATION = { most: 0.3, kept: 0.55 };
/** Legs of a ruddy person are this `share` of the way to the usual hue, whose `green` lies so far from its blue to its red. */
const HUE = { green: 0.42, share: 0.6 };
/** Where the real ankle or the top of the shoe is looked for. */
const SHOE_TOPS = steps(1.85, 2.15, 11);
/** In spans: the least radius of an ankle. */
const LEAST_ANKLE = 0.075;
/** In spans: a shoe that lies further off a shin's bone than this is the other foot's. */
const OFF_BONE = 0.02;
/** In spans: the furthest that a leg's edge is steered to meet the real one. */
const MOST_STEERED = 0.14;
/** Knee and calf stand out less on a stout leg, so its outline gets more passes of smoothing. */
const SMOOTHING = { girth: [1, 1.5], passes: [1, 55] };
/** The leg runs on into the shoe, this far past the ankle. */
const INTO_SHOE = 0.4;
/** In spans: how far the shade inside a shoe reaches up the ankle. */
const SHOE_SHADE = 0.035;

const shoeShadowOf = oncePerBody((body) => softRegions(body, [Region.Shoes], SHOE_SHADE));

/** How much thicker than the model the legs are: in keeping with the hips, and inside the trousers. */
function girthOf(body: Body, { trunk }: Figure, worn: Pair<Leg>): number {
  const { span } = body;
  const { reach } = sliceAt(trunk, trunk.depth.hip);
  const room = SIDES.flatMap((side) =>
    steps(0.4, 1.4, 11)
      .filter((at) => at < 0.55 || inFrame(body.photo, worn[side](at).centre))
      .map(
        (at) => (worn[side](at).outer + worn[side](at).inner) / (2 * span * usualRadius(LEG, at)),
      ),
  );
  const byHips = (reach.left + reach.right) / (HIPS * span);
  // A skirt says nothing about the legs inside it.
  const isSkirt =
    [0.7, 0.9, 1.1].every(
      (at) =>
        regionAt(body, between(worn.left(at).centre, worn.right(at).centre)) === Region.LowerCloth,
    ) && byHips > 1.1 * median(room);
  return clamp(
    isSkirt ? 0.85 * byHips : Math.min(byHips, 0.92 * median(room)),
    GIRTH.least,
    GIRTH.most,
  );
}

type Sighting = Record<Edge | 'position', number>;

function edgesOfSkin(body: Body, bones: Bones, position: number): Sighting | undefined {
  const edges = edgesAt(body, bones, position, [Region.LegSkin, Region.Shoes], 0.3 * body.span);
  return edges && { position, outer: edges.outer.reach, inner: edges.inner.reach };
}

/** An ankle of about its usual radius, moved and narrowed just enough to fit into the shoe. */
function edgesOfAnkle(body: Body, bones: Bones, usual: number): Sighting | undefined {
  const least = LEAST_ANKLE * body.span;
  // The first sight of a shoe is only the tip of its tongue.
  const shoe = SHOE_TOPS.map((position) => edgesOfSkin(body, bones, position)).find(
    (edges) =>
      edges &&
      edges.outer + edges.inner > 2 * least &&
      Math.min(edges.outer, edges.inner) > -OFF_BONE * body.span,
  );
  if (!shoe) return undefined;
  const radius = Math.min(usual, (shoe.outer + shoe.inner) / 2);
  const middle = clamp(0, radius - shoe.inner, shoe.outer - radius);
  return { position: ANKLE, outer: radius + middle, inner: radius - middle };
}

/** The leg in the middle of the worn cloth, steered into the real skin where that shows. */
function bareLeg(body: Body, side: Side, worn: Leg, girth: number): Limb {
  const middleAt = (position: number) => {
    const { centre, out, outer, inner } = worn(position);
    return stepFrom(centre, out, (outer - inner) / 2);
  };
  const joints: Limb['joints'] = [middleAt(0), middleAt(1), middleAt(2)];
  const bones = { joints, outward: side === 'left' ? 1 : -1 } as const;
  const cuff = body.wornHem[side];
  const seen =
    cuff < MOST_COVERED
      ? edgesOfSkin(body, bones, cuff + 0.05)
      : edgesOfAnkle(body, bones, girth * body.span * usualRadius(LEG, ANKLE));
  const passes = Math.round(interpolate(SMOOTHING.girth, SMOOTHING.passes, girth));
  const edgeOf = (edge: Edge) => {
    const model = (position: number) => girth * body.span * usualReach(LEG, edge, position);
    if (!seen) return smoothSeries(POSITIONS.map(model), passes);
    const most = MOST_STEERED * body.span;
    const error = clamp(seen[edge] - model(seen.position), -most, most);
    const steered = (at: number) => error * smoothstep(seen.position - 0.65, seen.position, at);
    return smoothSeries(
      POSITIONS.map((at) => model(at) + steered(at)),
      passes,
    );
  };
  return { ...bones, outer: edgeOf('outer'), inner: edgeOf('inner') };
}

/** Skin's colour as it is on legs, from that of the face and hands. */
function onLeg([red, green, blue]: Rgb): Rgb {
  const chroma = Math.max(1, red - blue);
  const turned: Rgb = [
    red,
    Math.max(green, mix(green, blue + HUE.green * chroma, HUE.share)),
    blue,
  ];
  const grey = 0.5 * (red + green);
  const lost = (1 - SATURATION.kept) * Math.max(0, 1 - (SATURATION.most * red) / chroma);
  return mixRgb(turned, [grey, grey, grey], lost);
}

/** The legs as they would be without the worn trousers or skirt. */
export function legPainter(
  { body, figure, scene, fit }: UnderlayRequest,
  underLayer: Rgb,
): Painter {
  const { photo, span, pose } = body;
  const worn = measureLegs(body, figure);
  const girth = girthOf(body, figure, worn);
  const lights = legLights(body, worn, fit.hem, skinLamp(body, scene));
  const nearFirst = SIDES.toSorted((a, b) => pose.knee[a].z - pose.knee[b].z);
  const legs = nearFirst.map((side) => {
    const limb = bareLeg(body, side, worn[side], girth);
    const colours = limbColours(
      body,
      limb,
      { region: Region.LegSkin, hem: body.wornHem[side], marks: LEG.marks, reached: lights[side] },
      scene,
    );
    return {
      joints: limb.joints,
      placeOf: limbGauge(limb),
      colours:
        body.wornHem[side] < MOST_COVERED ? colours : (place: LimbPlace) => onLeg(colours(place)),
    };
  });
  const shoes = shoeShadowOf(body);
  return {
    box: boxAround(
      legs.flatMap(({ joints }) => joints),
      0.5 * span,
      photo,
    ),
    paintAt(x, y) {
      const [near, far] = legs.map(({ placeOf }) => placeOf(x, y));
      const isNear = near.depth > 0 || near.depth > far.depth;
      const place = isNear ? near : far;
      if (place.depth < -0.12 * span || place.position > 2 + INTO_SHOE) return undefined;
      const isBare = place.position > MID_THIGH;
      const colour = isBare
        ? mixRgb(legs[isNear ? 0 : 1].colours(place), [0, 0, 0], IN_SHOE * coarseAt(shoes, x, y))
        : mixRgb(underLayer, [0, 0, 0], 0.25 * place.across ** 2);
      const trims = place.position < 1.9 ? Region.LegSkin : undefined;
      return {
        colour,
        depth: Math.max(near.depth, far.depth),
        clothed: isBare ? 0 : 1,
        trims,
        sureness: 1,
      };
    },
  };
}
