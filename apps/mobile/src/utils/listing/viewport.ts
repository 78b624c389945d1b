import type { GarmentCorrections, ImageSpot } from '@ar-clothing/contract';

export type Extent = { width: number; height: number };
/** In points, from the stage's top left corner. */
export type StagePoint = { x: number; y: number };
export type Region = NonNullable<GarmentCorrections['crop']>;
/** How closely the retailer looks, and at which spot. */
export type Gaze = { zoom: number; centre: ImageSpot };

export const WHOLE_IMAGE: Region = { left: 0, top: 0, width: 1, height: 1 };
export const AT_REST: Gaze = { zoom: 1, centre: { x: 0.5, y: 0.5 } };
export const MAX_ZOOM = 6;
/** Keeps a handle on the picture's edge within a finger's reach. */
const MARGIN = 14;

export const within = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

function turned({ x, y }: StagePoint, degrees: number): StagePoint {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function turnedExtent({ width, height }: Extent, degrees: number): Extent {
  const [across, down] = [
    turned({ x: width, y: 0 }, degrees),
    turned({ x: 0, y: height }, degrees),
  ];
  return {
    width: Math.abs(across.x) + Math.abs(down.x),
    height: Math.abs(across.y) + Math.abs(down.y),
  };
}

export type Framing = { image: Extent; stage: Extent; region: Region; turn: number };

/** Lays a region of the image on the stage, turned and zoomed, and never leaves it out of sight. */
export function viewportOf({ image, stage, region, turn }: Framing, gaze: Gaze) {
  const room = { width: stage.width - 2 * MARGIN, height: stage.height - 2 * MARGIN };
  const fitted = turnedExtent(
    { width: region.width * image.width, height: region.height * image.height },
    turn,
  );
  const zoom = within(gaze.zoom, 1, MAX_ZOOM);
  /** Points of the stage for one pixel of the image. */
  const scale = zoom * Math.min(room.width / fitted.width, room.height / fitted.height);
  const whole = { width: image.width * scale, height: image.height * scale };

  const seen = turnedExtent(room, -turn);
  const hold = (at: number, start: number, length: number, inView: number) => {
    const half = Math.min(inView, length) / 2;
    return within(at, start + half, start + length - half);
  };
  const centre = {
    x: hold(gaze.centre.x, region.left, region.width, seen.width / whole.width),
    y: hold(gaze.centre.y, region.top, region.height, seen.height / whole.height),
  };

  return {
    image,
    stage,
    turn,
    zoom,
    scale,
    centre,
    toStage(spot: ImageSpot): StagePoint {
      const offset = {
        x: (spot.x - centre.x) * whole.width,
        y: (spot.y - centre.y) * whole.height,
      };
      const { x, y } = turned(offset, turn);
      return { x: stage.width / 2 + x, y: stage.height / 2 + y };
    },
    /** Beyond 0 to 1 beside the picture. */
    toImage(point: StagePoint): ImageSpot {
      const offset = { x: point.x - stage.width / 2, y: point.y - stage.height / 2 };
      const { x, y } = turned(offset, -turn);
      return { x: centre.x + x / whole.width, y: centre.y + y / whole.height };
    },
  };
}

export type Viewport = ReturnType<typeof viewportOf>;

/** Zooms by `factor`, and brings what was under `from` under `to`. */
export function gazeMoved(
  framing: Framing,
  gaze: Gaze,
  { from, to, factor }: { from: StagePoint; to: StagePoint; factor: number },
): Gaze {
  const before = viewportOf(framing, gaze);
  const { zoom, centre, toImage } = viewportOf(framing, { ...before, zoom: before.zoom * factor });
  const [held, under] = [before.toImage(from), toImage(to)];
  return { zoom, centre: { x: centre.x + held.x - under.x, y: centre.y + held.y - under.y } };
}
