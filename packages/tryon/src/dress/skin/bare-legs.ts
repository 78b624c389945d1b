import { Region } from '../../body/types.ts';
import { noise } from '../../geometry/noise.ts';
import { type Side, SIDES } from '../../geometry/point.ts';
import { smoothstep } from '../../geometry/scalar.ts';
import { coarseAt } from '../../raster/coarse.ts';
import { mixRgb, type Rgb, scaleRgb } from '../../raster/colour.ts';
import { PixelSet } from '../../raster/pixel-set.ts';
import { SIGN } from '../figure/probe.ts';
import { addLimb } from '../figure/shapes.ts';
import { oncePerBody } from '../once-per-body.ts';
import type { Fit, Fitting } from '../types.ts';
import { liningOf } from '../underlay/lining.ts';
import { limbForms } from './limb-forms.ts';
import { limbGauge, type LimbPlace, MOST_COVERED } from './limb-gauge.ts';
import { LEG_MARKS } from './marks.ts';
import type { Painter } from './painter.ts';
import { colourOn, skinLamp } from './skin-lamp.ts';
import { softRegions } from './soft-regions.ts';

/** Skin is painted below this position and no higher. Above it the lining shows. */
const MID_THIGH = 0.5;
/** The leg runs on into the shoe, this far past the ankle. */
const INTO_SHOE = 0.25;
/** How dark the leg is inside the shoe, and how many spans that shade reaches up the ankle. */
const IN_SHOE = { shade: 0.6, reach: 0.035 };
/** Legs see less sun than the face and hands that give them their hue: they keep this share of any saturation above `most`. */
const SATURATION = { most: 0.3, kept: 0.55 };
/** The share of the light that is lost just under the new hem, and the stretch over which it returns. */
const UNDER_HEM = { shade: 0.5, from: 0.02, to: 0.2 };
/** The share of the light that is lost near the floor. */
const FLOOR = 0.1;
/** Skin is uneven by a share of `light`, in patches of each size `along` the leg and `across` it. */
const PATCHES = [
  { along: 0.13, across: 0.6, light: 0.04 },
  { along: 0.03, across: 0.18, light: 0.045 },
];

const shoeShadowOf = oncePerBody((body) => softRegions(body, [Region.Shoes], IN_SHOE.reach));

/** Skin's colour as it is on legs, from that of the face and hands. */
function onLeg(colour: Rgb): Rgb {
  const [red, green, blue] = colour;
  const grey = 0.5 * (red + green);
  const lost =
    (1 - SATURATION.kept) * Math.max(0, 1 - (SATURATION.most * red) / Math.max(1, red - blue));
  return mixRgb(colour, [grey, grey, grey], lost);
}

/** The share of the usual light that reaches a place on a leg. */
const lightBelow =
  (hem: number, side: Side) =>
  ({ position, across }: LimbPlace) =>
    PATCHES.reduce(
      (light, patch) =>
        light *
        (1 + patch.light * noise(position / patch.along, (across + 3 * SIGN[side]) / patch.across)),
      (1 - FLOOR * smoothstep(0.6, 2.1, position)) *
        (1 -
          UNDER_HEM.shade *
            smoothstep(UNDER_HEM.to, UNDER_HEM.from, position - hem + 0.03 * across * across)),
    );

/** The legs as they would be without the worn trousers or skirt. */
export function legPainter(fitting: Fitting, { garment, hem }: Fit): Painter {
  const { body, figure, ambience } = fitting;
  const { span, pose, wornHem } = body;
  const [lamp, lining, shoes] = [
    skinLamp(body, ambience),
    liningOf(fitting, garment),
    shoeShadowOf(body),
  ];
  const reach = new PixelSet(body.photo);
  const [near, far] = SIDES.toSorted((a, b) => pose.knee[a].z - pose.knee[b].z).map((side) => {
    const leg = figure.legs[side];
    const skin = {
      region: Region.LegSkin,
      hem: wornHem[side],
      marks: LEG_MARKS,
      reached: lightBelow(hem, side),
    };
    addLimb(reach, leg, 0, 2 + INTO_SHOE, () => 2);
    return {
      placeOf: limbGauge(leg),
      formAt: limbForms(body, leg, skin, lamp),
      isSeen: wornHem[side] < MOST_COVERED,
    };
  });
  return {
    reach,
    paintAt(x, y) {
      const [onNear, onFar] = [near.placeOf(x, y), far.placeOf(x, y)];
      const [leg, place] = onNear.depth > Math.min(0, onFar.depth) ? [near, onNear] : [far, onFar];
      if (place.depth < -0.12 * span) return undefined;
      const depth = Math.max(onNear.depth, onFar.depth);
      if (place.position < MID_THIGH)
        return {
          colour: scaleRgb(lining, 1 - 0.25 * place.across ** 2),
          depth,
          clothed: 1,
          arm: undefined,
        };
      const skin = colourOn(lamp, leg.formAt(place));
      const colour = scaleRgb(
        leg.isSeen ? skin : onLeg(skin),
        1 - IN_SHOE.shade * coarseAt(shoes, x, y),
      );
      return { colour, depth, clothed: 0, arm: undefined };
    },
  };
}
