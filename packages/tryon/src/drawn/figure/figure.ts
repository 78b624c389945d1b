import type { GarmentLength, Sleeve } from '@ar-clothing/contract';
import { between, point, type Pair, type Point } from '../../geometry/point.ts';
import { backdrop, blurred, CANVAS, darker, flip, group, oval, toPng } from '../svg.ts';
import { anatomyOf, placeOn, type Anatomy, type ArmPose, type Build } from './anatomy.ts';
import { arms, legs, neck, top, trousers } from './body.ts';
import { face, FACE, hairBehind, hairInFront } from './head.ts';

export const SKIN_TONES = { light: '#f0c8ac', medium: '#d09d76', dark: '#7d4e34' };

const SLEEVE_ENDS: Record<Sleeve, number> = {
  none: 0,
  short: 0.55,
  three_quarter: 1.4,
  long: 1.96,
};
const TROUSER_ENDS = { thigh: 0.55, knee: 1, calf: 1.5, ankle: 1.98 } satisfies Partial<
  Record<GarmentLength, number>
>;
const ZOOM = { full: 1, half: 1.6 };

/** Colours are `#rrggbb`. */
export interface FigureOptions {
  skin?: keyof typeof SKIN_TONES;
  /** `half` ends at the upper thigh. */
  framing?: keyof typeof ZOOM;
  arms?: ArmPose;
  build?: Build;
  /** `long` falls in front of both shoulders. */
  hair?: 'tied' | 'long';
  wornSleeve?: Sleeve;
  wornLength?: keyof typeof TROUSER_ENDS;
  hairColour?: string;
  topColour?: string;
  trouserColour?: string;
  ground?: string;
}

const DEFAULTS: Required<FigureOptions> = {
  skin: 'medium',
  framing: 'full',
  arms: 'down',
  build: 'average',
  hair: 'tied',
  wornSleeve: 'short',
  wornLength: 'ankle',
  hairColour: '#2e1d16',
  topColour: '#7fa39a',
  trouserColour: '#34496b',
  ground: '#eeeae6',
};

export interface DrawnFigure {
  /** A PNG. */
  image: Buffer;
  width: number;
  height: number;
  /** In pixels. With `half` framing, the legs' points lie below the picture. */
  points: ReturnType<typeof knownPoints>;
  colours: { skin: string; hair: string; top: string; trousers: string; ground: string };
}

function knownPoints({ arm, leg }: Anatomy, zoom: number) {
  const place = (p: Point) =>
    point(Math.round(CANVAS.width / 2 + p.x * zoom), Math.round(p.y * zoom));
  const pair = (p: Point): Pair<Point> => ({ left: place(flip(p)), right: place(p) });
  return {
    nose: place(FACE.nose),
    chin: place(FACE.chin),
    eye: pair(FACE.eye),
    cheek: pair(between(FACE.eye, point(28, 150))),
    neck: place(point(0, 196)),
    /** On the hair when it is `long`, and on the top otherwise. */
    lock: pair(point(52, 255)),
    chest: place(point(0, 295)),
    belly: place(point(0, 410)),
    shoulder: pair(arm.joints[0]),
    upperArm: pair(placeOn(arm, 0.35)),
    elbow: pair(arm.joints[1]),
    forearm: pair(placeOn(arm, 1.6)),
    wrist: pair(arm.joints[2]),
    hand: pair(placeOn(arm, 2.22)),
    hip: pair(leg.joints[0]),
    thigh: pair(placeOn(leg, 0.35)),
    knee: pair(leg.joints[1]),
    shin: pair(placeOn(leg, 1.65)),
    ankle: pair(leg.joints[2]),
    shoe: pair(placeOn(leg, 2.2)),
  };
}

/** Draws a person who stands facing the camera in a fitted top and trousers. */
export async function drawFigure(options: FigureOptions = {}): Promise<DrawnFigure> {
  const look = { ...DEFAULTS, ...options };
  const body = anatomyOf(look.build, look.arms);
  const skin = SKIN_TONES[look.skin];
  const zoom = ZOOM[look.framing];
  const longHair = look.hair === 'long';
  const image = await toPng(
    backdrop(look.ground),
    group(
      `translate(${CANVAS.width / 2} 0) scale(${zoom})`,
      blurred(4, oval(0, 984, 120, 16, darker(look.ground, 0.5), 0.3)),
      hairBehind(look.hairColour, longHair),
      legs(body, skin),
      trousers(body, look.trouserColour, TROUSER_ENDS[look.wornLength]),
      arms(body, skin),
      neck(body, skin),
      top(body, look.topColour, SLEEVE_ENDS[look.wornSleeve]),
      face(skin, look.hairColour),
      hairInFront(look.hairColour, longHair),
    ),
  );
  return {
    image,
    ...CANVAS,
    points: knownPoints(body, zoom),
    colours: {
      skin,
      hair: look.hairColour,
      top: look.topColour,
      trousers: look.trouserColour,
      ground: look.ground,
    },
  };
}
