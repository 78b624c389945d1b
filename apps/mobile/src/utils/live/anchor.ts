import type { CollarPoints, Sleeve } from '@ar-clothing/contract';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** What both face detectors report, in the pixels of the picture. Pairs come in either order. */
export type Face = { eyes: [Point, Point]; mouth: [Point, Point]; nose: Point };

/** Shoulders and hips are the joints, and are there only where the detector sees both of a pair. */
export type Wearer = { face: Face; shoulders?: [Point, Point]; hips?: [Point, Point] };

/**
 * The base of the neck. `span` is the distance between the shoulder joints. `tilt` is their
 * line's turn and `lean` the trunk's, both clockwise in radians. It is `guessed` when there was only a face to go by.
 */
export type Anchor = Point & { span: number; tilt: number; lean: number; guessed: boolean };

/** Where a cut-out's centre lies from the anchor, and its size; all in spans. */
export type Placement = Point & Size;

// An adult's proportions, in spans.
const JOINTS_TO_NECK = 0.27;
const SLEEVE_SEAMS_APART = 1.14;
const STRAPS_APART = 0.68;
// And in face units: the mean of eye to eye and eyes to mouth.
const MOUTH_TO_NECK = 1.2;
const SPAN = 4.6;
/** Turned shoulders look narrow, but the body is no smaller for it. */
const NARROWEST_SPAN = 3.4;
/** Worn cloth wraps round the body, so it looks longer for its width than when laid flat. */
const WORN_STRETCH = 1.12;
/** How far the neck lies behind the face, as a multiple of how far the nose stands before it. */
const NECK_DEPTH = 3;
/** Shoulders follow only a little of a tilt of the head. */
const SHOULDER_TILT = 0.15;

const middle = (a: Point, b: Point) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const angle = (from: Point, to: Point) => Math.atan2(to.y - from.y, to.x - from.x);

/** The point reached from `origin` by `across` and `down`, along axes turned by `tilt`. */
function offset(origin: Point, across: number, down: number, tilt: number): Point {
  const [cos, sin] = [Math.cos(tilt), Math.sin(tilt)];
  return { x: origin.x + across * cos - down * sin, y: origin.y + across * sin + down * cos };
}

const leftFirst = (pair: [Point, Point]) => [...pair].sort((a, b) => a.x - b.x);

const unitOf = ({ eyes, mouth }: Face) =>
  (distance(...eyes) + distance(middle(...eyes), middle(...mouth))) / 2;

function guessFrom(face: Face): Anchor {
  const [left, right] = leftFirst(face.eyes);
  const mouth = middle(...face.mouth);
  const unit = unitOf(face);
  const roll = angle(left, right);
  const centre = middle(middle(left, right), mouth);
  const noseAside =
    (face.nose.x - centre.x) * Math.cos(roll) + (face.nose.y - centre.y) * Math.sin(roll);
  const neck = offset(mouth, -NECK_DEPTH * noseAside, MOUTH_TO_NECK * unit, roll);
  const tilt = roll * SHOULDER_TILT;
  return { ...neck, span: SPAN * unit, tilt, lean: tilt, guessed: true };
}

export function anchorOf({ face, shoulders, hips }: Wearer): Anchor {
  if (!shoulders) return guessFrom(face);
  const [left, right] = leftFirst(shoulders);
  const span = Math.max(distance(left, right), NARROWEST_SPAN * unitOf(face));
  const tilt = angle(left, right);
  const chest = middle(left, right);
  // A dropped shoulder does not swing the hem aside, as leaning does.
  const lean = hips ? angle(chest, middle(...hips)) - Math.PI / 2 : tilt / 2;
  const neck = offset(chest, 0, -JOINTS_TO_NECK * span, tilt);
  return { ...neck, span, tilt, lean, guessed: false };
}

/** What is left of a small movement halves in this time. */
const HALF_LIFE_MS = 300;

/** Damps the detector's jitter, yet keeps up with a real movement, however far apart samples are. */
export function smoothed(previous: Anchor | undefined, seen: Anchor, afterMs: number): Anchor {
  if (previous?.guessed !== seen.guessed) return seen;
  const moved = (distance(previous, seen) + Math.abs(seen.span - previous.span)) / seen.span;
  const share = Math.min(1, 1 - 0.5 ** (afterMs / HALF_LIFE_MS) + 3 * moved);
  const towards = (key: Exclude<keyof Anchor, 'guessed'>) =>
    previous[key] + (seen[key] - previous[key]) * share;
  return {
    ...seen,
    x: towards('x'),
    y: towards('y'),
    span: towards('span'),
    tilt: towards('tilt'),
    lean: towards('lean'),
  };
}

/** The box that a picture fills when it covers the stage, as the camera preview does. */
export function coverBox(picture: Size, stage: Size) {
  const zoom = Math.max(stage.width / picture.width, stage.height / picture.height);
  const [width, height] = [picture.width * zoom, picture.height * zoom];
  return { left: (stage.width - width) / 2, top: (stage.height - height) / 2, width, height };
}

/** Moves an anchor from a camera picture onto the stage, which shows that picture mirrored. */
export function onStage(anchor: Anchor, picture: Size, stage: Size): Anchor {
  const box = coverBox(picture, stage);
  const zoom = box.width / picture.width;
  return {
    ...anchor,
    x: box.left + (picture.width - anchor.x) * zoom,
    y: box.top + anchor.y * zoom,
    span: anchor.span * zoom,
    tilt: -anchor.tilt,
    lean: -anchor.lean,
  };
}

/** Hangs a cut-out by its collar. It is never mirrored, so its print stays readable. */
export function hang(collar: CollarPoints, sleeve: Sleeve): Placement {
  const seamsApart = distance(collar.shoulderLeft, collar.shoulderRight);
  // Without sleeves the shoulder points are the straps' outer edges, which vary with the design.
  const strapsApart = (seamsApart + distance(collar.neckLeft, collar.neckRight)) / 2;
  const zoom = sleeve === 'none' ? STRAPS_APART / strapsApart : SLEEVE_SEAMS_APART / seamsApart;
  const centre = middle(collar.shoulderLeft, collar.shoulderRight).x;
  const top = middle(collar.neckLeft, collar.neckRight).y;
  return {
    x: (collar.width / 2 - centre) * zoom,
    y: (collar.height / 2 - top) * zoom * WORN_STRETCH,
    width: collar.width * zoom,
    height: collar.height * zoom * WORN_STRETCH,
  };
}
