import { PHOTO_ASPECT } from '@/constants/theme';

// The gestures run these functions on the UI thread, so each is a worklet and follows those it calls.

export type Size = { width: number; height: number };
export type Rect = Size & { originX: number; originY: number };

/** A distance across the frame, in frame heights. */
export type Offset = { x: number; y: number };

/** Which part of a picture fills the 3:4 frame. */
export type Crop = {
  /** Quarter turns clockwise, applied first. */
  turns: number;
  /** At 1, the frame holds as much of the picture as it can. */
  zoom: number;
  /** The frame's centre, as fractions of the turned picture's sides. */
  x: number;
  y: number;
};

export const MAX_ZOOM = 5;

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

/** The turned picture's size in frame heights. */
function spanOf(picture: Size, { turns, zoom }: Crop): Size {
  'worklet';
  const turned = turnedSize(picture, turns);
  const unit = frameWithin(turned).height / zoom;
  return { width: turned.width / unit, height: turned.height / unit };
}

/** Moves the picture by `offset`, as far as it can go without leaving a gap in the frame. */
export function panBy(picture: Size, crop: Crop, offset: Offset): Crop {
  'worklet';
  const span = spanOf(picture, crop);
  const halfWidth = PHOTO_ASPECT / 2 / span.width;
  const halfHeight = 1 / 2 / span.height;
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
  const zoom = clamp(crop.zoom * factor, 1, MAX_ZOOM);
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

export const WHOLE: Crop = { turns: 0, zoom: 1, x: 0.5, y: 0.5 };

/** A picture taller than the frame loses more of its foot than of its top, where the head is. */
export function startingCrop(picture: Size): Crop {
  const spare = spanOf(picture, WHOLE).height - 1;
  return panBy(picture, WHOLE, { x: 0, y: spare / 4 });
}

export const turnClockwise = (picture: Size, { turns, zoom, x, y }: Crop): Crop =>
  zoomBy(picture, { turns: (turns + 1) % 4, zoom, x: 1 - y, y: x }, 1);

/** What the frame shows, in whole pixels of the turned picture and never outside it. */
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
export function beforeTurns(picture: Size, turns: number, rect: Rect): Rect {
  if (turns === 0) return rect;
  return beforeTurns(picture, turns - 1, {
    originX: rect.originY,
    originY: turnedSize(picture, turns).width - rect.originX - rect.width,
    width: rect.height,
    height: rect.width,
  });
}
