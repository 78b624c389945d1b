import { ARM_REGION, Region, type Body } from '../../body/types.ts';
import { OTHER_SIDE, point, type Point, type Side } from '../../geometry/point.ts';
import { nearestOn } from '../../geometry/polyline.ts';
import { median, quantile, steps } from '../../geometry/series.ts';
import { regionAt } from './probe.ts';

/** A hand that the pose model gives less visibility than this is hidden. */
const LEAST_VISIBILITY = 0.45;
/** In spans: how far from the pose's knuckles their skin may lie. */
const NEAR_KNUCKLES = steps(-0.1, 0.1, 5);
/** In spans: a hidden hand this near the other upper arm is under it. */
const UNDER_ARM = 0.4;
/** In spans from the guessed wrist: where the worn cuff is looked for. */
const SEARCH = { across: steps(-0.5, 0.5, 41), down: steps(-0.2, 0.7, 61) };
/** In spans: a cuff hangs at least `drop` below the worn hem, and is between these widths. */
const CUFF = { drop: 0.05, least: 0.12, most: 0.45 };

/**
 * Where a worn sleeve hangs below the worn hem and ends in a trouser pocket. With no hand to see,
 * the pose only guesses the wrist.
 */
export function findPocket(body: Body, wrist: Point): Point | undefined {
  const { span } = body;
  const hem = SEARCH.across.flatMap((across) => {
    const column = SEARCH.down.map((down) => point(wrist.x + across * span, wrist.y + down * span));
    const last = column.findLastIndex((p) => regionAt(body, p) === Region.UpperCloth);
    const below = column.at(last + 2);
    return last >= 0 && below && regionAt(body, below) === Region.LowerCloth ? [column[last]] : [];
  });
  // Over a whole row of trousers, the arm is in front of the body and has no outline of its own.
  if (hem.length < 0.8 * SEARCH.across.length) return undefined;
  const level = quantile(
    hem.map(({ y }) => y),
    0.4,
  );
  const cuff = hem.filter(({ y }) => y > level + CUFF.drop * span);
  const width = cuff.length ? (cuff[cuff.length - 1].x - cuff[0].x) / span : 0;
  if (width < CUFF.least || width > CUFF.most) return undefined;
  return point(median(cuff.map(({ x }) => x)), median(cuff.map(({ y }) => y)));
}

/** Tells whether a hand is tucked under the other arm, as when arms are folded. */
export function isTucked({ pose, span }: Body, side: Side): boolean {
  const other = OTHER_SIDE[side];
  const hand = pose.knuckles[side];
  const { distance } = nearestOn([pose.shoulder[other], pose.elbow[other]], hand);
  return hand.visibility < LEAST_VISIBILITY && distance < UNDER_ARM * span;
}

/** Finds a hand that is bent away from the line of its forearm. */
export function showsKnuckles(body: Body, side: Side): boolean {
  const { x, y, visibility } = body.pose.knuckles[side];
  const isSkin = (across: number, down: number) =>
    regionAt(body, point(x + across * body.span, y + down * body.span)) === ARM_REGION[side];
  return (
    visibility >= LEAST_VISIBILITY &&
    NEAR_KNUCKLES.some((across) => NEAR_KNUCKLES.some((down) => isSkin(across, down)))
  );
}
