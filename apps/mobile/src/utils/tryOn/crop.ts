import { PICTURE } from '@ar-clothing/contract';
import { PHOTO_ASPECT } from '@/constants/theme';

// The gestures run these functions on the UI thread, so each is a worklet and follows those it calls.

export type Size = { width: number; height: number };
export type Rect = Size & { originX: number; originY: number };

/** A distance across the frame, in frame heights. */
export type Offset = { x: number; y: number };

/** Which part of a picture is in the 3:4 frame. */
export type Crop = {
  /** Quarter turns clockwise, applied first. */
  turns: number;
  /** At 1 the picture just fills the frame. Below that there is padding at two of its sides. */
  zoom: number;
  /** The frame's centre, as fractions of the turned picture's sides. */
  x: number;
  y: number;
};

export const MAX_ZOOM = 5;
export const PORTRAIT_QUALITY = 0.9;

export function clamp(value: number, min: number, max: number) {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export function turnedSize({ width, height }: Size, turns: number): Size {
  'worklet';
  return turns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** The largest 3:4 size inside an area. */
export function frameWithin({ width, height }: Size): Size {
  'worklet';
  const tall = Math.min(height, width / PHOTO_ASPECT);
  return { width: tall * PHOTO_ASPECT, height: tall };
}

/** The zoom at which all of the picture is in the frame. */
function leastZoom(picture: Size, turns: number) {
  'worklet';
  const { width, height } = turnedSize(picture, turns);
  const aspects = width / height / PHOTO_ASPECT;
  return Math.min(aspects, 1 / aspects);
}

/** The turned picture's size in frame heights. */
function spanOf(picture: Size, { turns, zoom }: Crop): Size {
  'worklet';
  const turned = turnedSize(picture, turns);
  const unit = frameWithin(turned).height / zoom;
  return { width: turned.width / unit, height: turned.height / unit };
}

/** Moves the picture by `offset`, until its edge meets the frame's. Between padding it stays centred. */
export function panBy(picture: Size, crop: Crop, offset: Offset): Crop {
  'worklet';
  const span = spanOf(picture, crop);
  const halfWidth = Math.min(1, PHOTO_ASPECT / span.width) / 2;
  const halfHeight = Math.min(1, 1 / span.height) / 2;
  return {
    turns: crop.turns,
    zoom: crop.zoom,
    x: clamp(crop.x - offset.x / span.width, halfWidth, 1 - halfWidth),
    y: clamp(crop.y - offset.y / span.height, halfHeight, 1 - halfHeight),
  };
}

/** Zooms so that what lies at `focus`, measured from the frame's centre, stays there. */
export function zoomBy(picture: Size, crop: Crop, factor: number, focus?: Offset): Crop {
  'worklet';
  const zoom = clamp(crop.zoom * factor, leastZoom(picture, crop.turns), MAX_ZOOM);
  const drift = 1 - zoom / crop.zoom;
  const offset = { x: (focus?.x ?? 0) * drift, y: (focus?.y ?? 0) * drift };
  return panBy(picture, { turns: crop.turns, zoom, x: crop.x, y: crop.y }, offset);
}

/** Draws a picture, laid out at `layoutSize` in the frame's centre, as the crop shows it. */
export function placement(picture: Size, crop: Crop, frameHeight: number) {
  'worklet';
  const span = spanOf(picture, crop);
  return {
    translateX: (0.5 - crop.x) * span.width * frameHeight,
    translateY: (0.5 - crop.y) * span.height * frameHeight,
    scale:
      (crop.zoom * frameWithin(picture).height) /
      frameWithin(turnedSize(picture, crop.turns)).height,
    degrees: 90 * crop.turns,
  };
}

/** The size at which the unturned picture just covers the frame. */
export function layoutSize(picture: Size, frameHeight: number): Size {
  const scale = frameHeight / frameWithin(picture).height;
  return { width: picture.width * scale, height: picture.height * scale };
}

export const FILLED: Crop = { turns: 0, zoom: 1, x: 0.5, y: 0.5 };

export const wholeCrop = (picture: Size, turns = 0): Crop => ({
  ...FILLED,
  turns,
  zoom: leastZoom(picture, turns),
});

export const isSameCrop = (a: Crop, b: Crop) =>
  a.turns === b.turns && Math.hypot(a.zoom - b.zoom, a.x - b.x, a.y - b.y) < 1e-6;

/** A picture that was all in view stays so. */
export function turnClockwise(picture: Size, crop: Crop): Crop {
  const turns = (crop.turns + 1) % 4;
  if (isSameCrop(crop, wholeCrop(picture, crop.turns))) return wholeCrop(picture, turns);
  return zoomBy(picture, { turns, zoom: crop.zoom, x: 1 - crop.y, y: crop.x }, 1);
}

/** What the frame shows, in whole pixels of the turned picture. Padding is no part of it. */
export function cropRect(picture: Size, crop: Crop): Rect {
  const turned = turnedSize(picture, crop.turns);
  const frame = frameWithin(turned);
  const width = clamp(Math.round(frame.width / crop.zoom), 1, turned.width);
  const height = clamp(Math.round(frame.height / crop.zoom), 1, turned.height);
  return {
    originX: clamp(Math.round(crop.x * turned.width - width / 2), 0, turned.width - width),
    originY: clamp(Math.round(crop.y * turned.height - height / 2), 0, turned.height - height),
    width,
    height,
  };
}

/** Where a part of the turned picture lay before the turns. */
function beforeTurns(picture: Size, turns: number, rect: Rect): Rect {
  if (turns === 0) return rect;
  return beforeTurns(picture, turns - 1, {
    originX: rect.originY,
    originY: turnedSize(picture, turns).width - rect.originX - rect.width,
    width: rect.height,
    height: rect.width,
  });
}

/** The same shape in whole pixels, with the long side that the server keeps. */
export function atLongSide({ width, height }: Size): Size {
  const scaled = (side: number) =>
    Math.max(1, Math.round((side * PICTURE.longSide) / Math.max(width, height)));
  return { width: scaled(width), height: scaled(height) };
}

/** The part of the unturned picture to send, and the size to send it at. */
export function cutOf(picture: Size, crop: Crop) {
  const rect = beforeTurns(picture, crop.turns, cropRect(picture, crop));
  return { rect, output: atLongSide(rect) };
}
