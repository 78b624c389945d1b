import type { CollarPoints, Sleeve } from '@ar-clothing/contract';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** What both face detectors report, in the pixels of the picture. Pairs come in either order. */
export type Face = { eyes: [Point, Point]; mouth: [Point, Point]; nose: Point };

/** The base of the neck. `unit` is the size of the face, and `tilt` is clockwise, in radians. */
export type Anchor = Point & { unit: number; tilt: number };

/** Where a cut-out goes: its centre, its size and its turn about that centre. */
export type Placement = Point & Size & { tilt: number };

// An adult's proportions, in face units: the mean of eye to eye and eyes to mouth.
const MOUTH_TO_NECK = 1.2;
const SLEEVE_SEAMS_APART = 5.5;
const STRAPS_APART = 3.3;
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

/** Estimates where the shoulders meet the neck, from the face alone. */
export function anchorOf(face: Face): Anchor {
  const [left, right] = [...face.eyes].sort((a, b) => a.x - b.x);
  const eyes = middle(left, right);
  const mouth = middle(...face.mouth);
  const unit = (distance(left, right) + distance(eyes, mouth)) / 2;
  const roll = angle(left, right);
  const centre = middle(eyes, mouth);
  const noseAside =
    (face.nose.x - centre.x) * Math.cos(roll) + (face.nose.y - centre.y) * Math.sin(roll);
  const neck = offset(mouth, -NECK_DEPTH * noseAside, MOUTH_TO_NECK * unit, roll);
  return { ...neck, unit, tilt: roll * SHOULDER_TILT };
}

/** Damps the detector's jitter, yet keeps up with a real movement. */
export function smoothed(previous: Anchor | undefined, seen: Anchor): Anchor {
  if (!previous) return seen;
  const moved = (distance(previous, seen) + 4 * Math.abs(seen.unit - previous.unit)) / seen.unit;
  const share = Math.min(1, 0.25 + 0.6 * moved);
  const towards = (key: keyof Anchor) => previous[key] + (seen[key] - previous[key]) * share;
  return { x: towards('x'), y: towards('y'), unit: towards('unit'), tilt: towards('tilt') };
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
    x: box.left + (picture.width - anchor.x) * zoom,
    y: box.top + anchor.y * zoom,
    unit: anchor.unit * zoom,
    tilt: -anchor.tilt,
  };
}

/** Hangs a cut-out by its collar. It is never mirrored, so its print stays readable. */
export function hang(collar: CollarPoints, sleeve: Sleeve, anchor: Anchor): Placement {
  const seamsApart = distance(collar.shoulderLeft, collar.shoulderRight);
  // Without sleeves the shoulder points are the straps' outer edges, which vary with the design.
  const strapsApart = (seamsApart + distance(collar.neckLeft, collar.neckRight)) / 2;
  const zoom =
    anchor.unit *
    (sleeve === 'none' ? STRAPS_APART / strapsApart : SLEEVE_SEAMS_APART / seamsApart);
  const neck = middle(collar.neckLeft, collar.neckRight);
  const across = (collar.width / 2 - neck.x) * zoom;
  const down = (collar.height / 2 - neck.y) * zoom * WORN_STRETCH;
  return {
    ...offset(anchor, across, down, anchor.tilt),
    width: collar.width * zoom,
    height: collar.height * zoom * WORN_STRETCH,
    tilt: anchor.tilt,
  };
}
