import { hangsFromShoulders } from '@ar-clothing/contract';
import { type Body, Region } from '../../body/types.ts';
import { between, distance, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { indexAt, inFrame } from '../../raster/resample.ts';
import { bendOf } from '../figure/limb.ts';
import { regionAt, SIGN } from '../figure/probe.ts';
import { fromShoulders, onTrunk } from '../figure/trunk.ts';
import type { UnderlayRequest } from '../types.ts';
import { type BareArm, bareArmsOf } from './skin/bare-arm.ts';
import { neckOf } from './worn/worn-neck.ts';
import { keepsTail } from './worn/worn-tail.ts';

/** A worn sleeve that ends before this leaves enough bare arm to paint the rest from. */
const SHORT_SLEEVE = 1.2;
/** A worn sleeve or trouser leg that ends past this leaves no bare limb to paint from. */
const FULL_LENGTH = 1.6;
/** A worn sleeve that ends past this shows no forearm. */
const TO_WRIST = 1.75;
/** With nothing to paint from, a longer stretch of limb than this looks worse than a layer of cloth. */
const LONGEST_GUESS = 0.7;
/** In square spans: less of a worn collar than this reads as a scrap, and not as a layer. */
const LEAST_COLLAR = 0.035;
/** In square spans: a neckline that shows this much of a hood has room for it. */
const ROOM_FOR_HOOD = 0.09;
/** A neckline this many chest widths deep is a cardigan's or a jacket's. */
const OPEN_FRONT = 0.62;
/** In radians: a painted knee that is bent further than this does not look real. */
const MOST_BEND = 0.95;
/** A standing person's thigh looks at least this share as long as their shin. */
const LEAST_THIGH = 0.8;
/** In spans: trouser legs that are this far apart have a gap between them. */
const SHINS_APART = 0.55;
/** A hem below this level shows no leg. */
const ANKLE = 1.8;

/** What becomes of the worn clothes. Each part is either kept whole or replaced whole. */
export interface Plan {
  /** The worn sleeves stay, as a layer beneath shorter ones. */
  keepsSleeves: boolean;
  /** Bare arms that replace the worn sleeves beyond the new ones. */
  paintedArms: BareArm[];
  /** The worn top stays wherever the new neckline shows it. */
  keepsNeck: boolean;
  /** A raised hood lies over a new neckline that is too close to show it whole. */
  hoodIsOver: boolean;
  /** What the worn top shows below the new hem stays. */
  keepsTail: boolean;
  /** Bare legs replace the worn trousers or skirt below the new hem. */
  paintsLegs: boolean;
}

/** How much of the worn top the new neckline shows, in square spans. */
function collarArea({ body, figure, cover }: UnderlayRequest): number {
  const step = 0.02;
  const showing = steps(-0.3, 0.3, 31).flatMap((across) =>
    steps(-0.5, 0.4, 46).filter((depth) => {
      const p = onTrunk(figure.trunk, across * body.span, depth * body.span);
      return regionAt(body, p) === Region.UpperCloth && cover.data[indexAt(cover, p)] < 128;
    }),
  );
  return showing.length * step * step;
}

/** Such a garment is worn over a top, so the worn one stays in its opening. */
function hasOpenFront({ garment: { shape }, cut }: UnderlayRequest): boolean {
  if (shape.hangsFrom !== 'shoulders' || cut.sleeve === 'none') return false;
  const { neck, neckFront, seam } = shape.torso;
  return neckFront.y - neck.left.y > OPEN_FRONT * distance(seam.left[0], seam.right[0]);
}

const isLongGuess = (wornEnd: number, newEnd: number) =>
  wornEnd > FULL_LENGTH && Math.min(wornEnd, 2) - newEnd > LONGEST_GUESS;

/**
 * Under a sleeved garment, long worn sleeves make a clean layer, which looks better than a whole
 * painted arm. So they do under any garment against the light, which paint cannot match.
 */
const makesLayer = ({ body, cut, fit, scene }: UnderlayRequest) =>
  (cut.sleeve !== 'none' || scene.dazzle !== undefined) &&
  SIDES.every(
    (side) =>
      body.wornSleeve[side] > TO_WRIST && isLongGuess(body.wornSleeve[side], fit.sleeveEnd[side]),
  );

/** A whole arm is painted only if it ends in a hand that shows, and does not cross the other arm. */
function canPaint({ body, figure }: UnderlayRequest, { side, joints, isSeen }: BareArm): boolean {
  const cuff = body.wornSleeve[side];
  if (cuff < SHORT_SLEEVE) return true;
  const isCrossed = SIGN[side] * fromShoulders(figure.trunk, joints[2]).across < 0;
  const endsInFrame = inFrame(body.photo, atIndex(joints, Math.min(2, cuff)));
  return (isSeen || !endsInFrame) && !isCrossed;
}

/** Painted legs are modelled standing; a seated person's thighs look short, or meet the shins at an angle. */
const isStanding = ({ pose: { hip, knee, ankle }, photo }: Body) =>
  SIDES.every((side) => {
    if (!inFrame(photo, knee[side])) return true;
    const { angle } = bendOf({ joints: [hip[side], knee[side], ankle[side]], outward: 1 });
    return (
      angle < MOST_BEND &&
      distance(hip[side], knee[side]) > LEAST_THIGH * distance(knee[side], ankle[side])
    );
  });

/** Cloth fills the space between the shins, which are well apart. */
const wearsLongSkirt = (body: Body) => {
  const { knee, ankle } = body.pose;
  return [0, 0.15, 0.3].every((down) => {
    const [left, right] = SIDES.map((side) => between(knee[side], ankle[side], down));
    const across = steps(0, 1, 20).map((share) => regionAt(body, between(left, right, share)));
    return (
      distance(left, right) > SHINS_APART * body.span &&
      across.every((region) => region === Region.LowerCloth)
    );
  });
};

function paintsLegs({ body, cut, fit }: UnderlayRequest, keepsSleeves = false): boolean {
  // Whoever covers their neck altogether is not shown with more skin than they chose to show.
  if (cut.kind === 'top' || neckOf(body) === 'covered' || !isStanding(body)) return false;
  const wornHem = Math.max(body.wornHem.left, body.wornHem.right);
  // A dress or a skirt can be worn over trousers. Shorts cannot, and nothing can over a longer skirt.
  // Where the worn sleeves stay the trousers do too, so that the whole outfit reads as a layer.
  const isLayered = isLongGuess(wornHem, fit.hem) || (keepsSleeves && wornHem > FULL_LENGTH);
  const isOverTrousers = cut.kind !== 'trousers' && isLayered && !wearsLongSkirt(body);
  return !isOverTrousers && fit.hem < Math.min(ANKLE, wornHem + 0.1);
}

export function planUnderlay(request: UnderlayRequest): Plan {
  const { body, figure, cut, fit } = request;
  if (!hangsFromShoulders(cut.kind)) {
    return {
      keepsSleeves: true,
      paintedArms: [],
      keepsNeck: true,
      hoodIsOver: false,
      keepsTail: true,
      paintsLegs: paintsLegs(request),
    };
  }

  const arms = Object.values(bareArmsOf(body, figure));
  const baresArms =
    cut.sleeve === 'none' || SIDES.some((side) => body.wornSleeve[side] > fit.sleeveEnd[side]);
  const keepsSleeves =
    baresArms &&
    (neckOf(body) !== 'bare' ||
      makesLayer(request) ||
      !arms.every((arm) => canPaint(request, arm)));
  return {
    keepsSleeves,
    paintedArms: keepsSleeves
      ? []
      : arms.filter(
          ({ shown, peepsOut, side }) =>
            baresArms || peepsOut || (shown < Infinity && fit.sleeveEnd[side] < FULL_LENGTH),
        ),
    keepsNeck:
      neckOf(body) !== 'bare' ||
      hasOpenFront(request) ||
      (keepsSleeves && (cut.sleeve === 'none' || collarArea(request) > LEAST_COLLAR)),
    hoodIsOver: neckOf(body) === 'hooded' && collarArea(request) < ROOM_FOR_HOOD,
    keepsTail: keepsTail(request, keepsSleeves),
    paintsLegs: paintsLegs(request, keepsSleeves),
  };
}
