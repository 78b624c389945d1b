import { between, point, subtract } from '../../geometry/point.ts';
import { across, blurred, clipped, curve, darker, fill, grain, group, lighter } from '../svg.ts';
import { mirrored, onBothSides, outline, oval, points, shifted, stroke } from '../svg.ts';
import { armOutline, edgesOf, placeOn, type Anatomy, type DrawnLimb } from './anatomy.ts';
import { skinShadow } from './head.ts';

const HAND =
  'M-11.5 -4C-12 8 -18 16 -20 28C-21 36 -23 44 -21 50C-17 52 -14 44 -12 35C-11 48 -12 62 -10 73C-8 77 -5 76 -4.5 73C-4 81 2 81 3 75C5 78 9 76 9.5 69C13 70 15 64 15.5 54C17 36 16 20 11.5 -4Z';
const SHOE =
  'M-16 0C-8 8 8 8 16 0C19 14 26 32 27 46C27 58 14 61 3 61C-10 61 -19 57 -19 46C-19 30 -17 14 -16 0Z';

/** A shape that darkens towards its edges, so that it looks round. */
function rounded(path: string, colour: string, shadow: string, ...marks: string[]): string {
  return fill(path, colour) + clipped(path, blurred(4.5, stroke(path, shadow, 11, 0.42), ...marks));
}

const centreLine = (limb: DrawnLimb, end: number) =>
  curve([0.05, end / 2, end].map((at) => placeOn(limb, at)));

export function arms(body: Anatomy, skin: string): string {
  const shadow = skinShadow(skin);
  const [, elbow, wrist] = body.arm.joints;
  const forearm = subtract(wrist, elbow);
  const tilt = (-Math.atan2(forearm.x, forearm.y) * 180) / Math.PI + 4;
  const { outer, inner } = edgesOf(body.arm, 2);
  const path = armOutline(body, 2);
  const roundness = blurred(
    4.5,
    stroke(curve(outer) + curve(inner.slice(1)), shadow, 11, 0.42),
    stroke(centreLine(body.arm, 1.8), lighter(skin, 0.3), 8, 0.4),
  );
  const hand = group(
    `translate(${wrist.x} ${wrist.y}) rotate(${tilt}) scale(${body.arm.radii[8] / 11.5} 1)`,
    fill(HAND, skin),
    clipped(HAND, blurred(4, stroke('M-11 -14L-21 30L-10 78H10L17 40L11 -14', shadow, 10, 0.4))),
    stroke('M-4.5 72L-4 46M3 74V47M9.5 68V46M-12 35L-11 26', shadow, 0.9, 0.6),
  );
  return onBothSides(hand + fill(path, skin) + clipped(path, roundness));
}

export function neck(body: Anatomy, skin: string): string {
  const shadow = skinShadow(skin);
  const side = [...points(21, 150, 21, 182), ...body.shoulderLine];
  const path = outline(side, [body.flank[0]], mirrored([body.flank[0]]), mirrored(side));
  const marks = blurred(
    3.5,
    oval(2, 172, 26, 14, shadow, 0.55),
    onBothSides(stroke('M22 160V190M8 216Q22 210 44 213', shadow, 4, 0.3)),
  );
  return fill(path, skin) + clipped(path, marks);
}

export function legs(body: Anatomy, skin: string): string {
  const { outer, inner } = edgesOf(body.leg, 2);
  const [, knee, ankle] = body.leg.joints;
  const path = outline(
    [...outer, point(ankle.x + 15, 950)],
    [point(ankle.x - 15, 950), ...inner.reverse()],
  );
  const shadow = skinShadow(skin);
  const shoe = group(
    `translate(${ankle.x} ${ankle.y + 4})`,
    rounded(SHOE, '#f6f3ee', '#77706a'),
    stroke('M-18 49C-12 60 20 61 26 49', '#b9a48a', 4),
    stroke('M-6 14H8M-6 20H10M-5 26H11', '#b5aea6', 1.6),
  );
  const shine = stroke(centreLine(body.leg, 1.8), lighter(skin, 0.3), 12, 0.4);
  return onBothSides(
    rounded(path, skin, shadow, shine, oval(knee.x, knee.y + 14, 12, 4, shadow, 0.3)) + shoe,
  );
}

/** Trousers or shorts that end at `end` along the leg. */
export function trousers(body: Anatomy, colour: string, end: number): string {
  const { outer, inner } = edgesOf(body.leg, end, (at) => 1 + 1.6 * at * at);
  const waist = shifted(body.flank.slice(3), -2, 0);
  const side = [...waist, ...outer];
  const inseam = [...inner.slice(1).reverse(), point(0, 524)];
  const path = outline(side, inseam, mirrored(inseam), mirrored(side));
  const shadow = darker(colour, 0.7);
  const knee = body.leg.joints[1];
  const creases = `M${knee.x - 18} 722l30 8M${knee.x - 12} 748l30 -6M${knee.x - 16} 890l28 10`;
  const wear = stroke(centreLine(body.leg, end), lighter(colour, 0.3), 22, 0.35);
  return [
    rounded(path, colour, shadow, onBothSides(wear + stroke(creases, shadow, 4, 0.4))),
    grain(path, 0.7, 0.4, 0.05),
    stroke('M0 440V524M11 440V492Q10 503 0 506', shadow, 1.2, 0.6),
    onBothSides(stroke(`M48 450Q56 478 ${outer[0].x - 4} 482`, shadow, 1.2, 0.6)),
  ].join('');
}

/** A fitted top whose sleeves end at `sleeveEnd` along the arm; 0 is sleeveless. */
export function top(body: Anatomy, colour: string, sleeveEnd: number): string {
  const [collar, slope, tip] = body.shoulderLine;
  const shadow = darker(colour, 0.55);
  const neckline = across([...points(0, 223, 19, 216), collar]);
  const hem = across([point(0, 470), point(45, 468), body.flank[5]]);
  const strap = between(slope, tip, 0.4);
  const sleeve = edgesOf(body.arm, sleeveEnd, () => 2.5);
  const armhole = [strap, point(strap.x - 2, 250), body.flank[0]];
  const underarm = [...sleeve.inner.filter((p) => p.y > 296).reverse(), body.flank[0]];
  const runs = sleeveEnd
    ? [shifted([collar, slope, tip], 0, -1).concat(sleeve.outer), underarm, body.flank]
    : [shifted([collar, slope, strap], 0, -1), armhole, body.flank];
  const path = outline(neckline, ...runs, hem.toReversed(), ...runs.map(mirrored).reverse());
  const folds = onBothSides(
    stroke('M66 284L50 304M60 372Q44 392 22 398M66 424Q44 438 18 440', shadow, 4, 0.25) +
      stroke('M58 300Q54 340 46 366', shadow, 14, 0.1) +
      stroke(`M${tip.x - 6} 246L${body.flank[0].x} 290`, shadow, 6, 0.35),
  );
  const seam = curve([tip, point(tip.x - 9, 250), body.flank[0]]);
  return [
    stroke(curve(shifted(hem.slice(1, -1), 0, 1)), '#000000', 3, 0.15),
    rounded(path, colour, shadow, folds),
    grain(path, 0.7, 0.7, 0.025),
    clipped(
      path,
      stroke(curve(neckline), darker(colour, 0.14), 10),
      stroke(curve(shifted(hem, 0, -7)), shadow, 0.8, 0.3),
      sleeveEnd ? onBothSides(stroke(seam, shadow, 0.9, 0.35)) : '',
    ),
  ].join('');
}
