import {
  CORRECTIONS,
  type CutoutEdit,
  GARMENT_POINTS,
  type GarmentCorrections,
  type GarmentPoint,
  type GarmentPoints,
  type ImageSpot,
} from '@ar-clothing/contract';
import { type Region, WHOLE_IMAGE, within } from './viewport';

const round = (share: number) => Math.round(share * 10_000) / 10_000;

export const isOnImage = ({ x, y }: ImageSpot) => x >= 0 && x <= 1 && y >= 0 && y <= 1;

export const ontoImage = ({ x, y }: ImageSpot): ImageSpot => ({
  x: round(within(x, 0, 1)),
  y: round(within(y, 0, 1)),
});

/** A stroke within the server's limits, however long or fine it was drawn. */
export function brushStroke(keep: boolean, radius: number, drawn: ImageSpot[]): CutoutEdit {
  const { least, most } = CORRECTIONS.brushRadius;
  const count = Math.min(drawn.length, CORRECTIONS.strokePoints);
  const step = (drawn.length - 1) / Math.max(1, count - 1);
  const path = Array.from({ length: count }, (_, index) =>
    ontoImage(drawn[Math.round(index * step)]),
  );
  return { tool: 'brush', keep, radius: round(within(radius, least, most)), path };
}

export const hasRoomForEdit = ({ edits = [] }: GarmentCorrections) =>
  edits.length < CORRECTIONS.edits;

export const withEdit = (
  corrections: GarmentCorrections,
  edit: CutoutEdit,
): GarmentCorrections => ({
  ...corrections,
  edits: [...(corrections.edits ?? []), edit],
});

/** For corrections that were saved, whose order is not known: strokes first, the frame last. */
export function withOneLess({ edits = [], points, ...frame }: GarmentCorrections) {
  if (edits.length > 0) {
    return { ...frame, points, edits: edits.length > 1 ? edits.slice(0, -1) : undefined };
  }
  if (points) return frame;
  return frame.crop || frame.turn ? {} : undefined;
}

/** A turn changes which side is left, so points that were moved are found afresh. */
export function turnedClockwise({ turn = 0, ...rest }: GarmentCorrections): GarmentCorrections {
  const next = turn > 90 ? turn - 270 : turn + 90;
  return { ...rest, turn: next || undefined, points: undefined };
}

/** Something that the retailer can move: a point of the garment, or a corner of the crop. */
export type Handle = {
  label: string;
  at: ImageSpot;
  movedTo: (spot: ImageSpot) => GarmentCorrections;
};

const POINT_LABELS: Record<GarmentPoint, string> = {
  neckFront: 'Front of neck',
  neckLeft: 'Left of neck',
  neckRight: 'Right of neck',
  shoulderLeft: 'Left shoulder',
  shoulderRight: 'Right shoulder',
  armpitLeft: 'Left armpit',
  armpitRight: 'Right armpit',
  cuffOuterLeft: 'Left cuff, outer',
  cuffOuterRight: 'Right cuff, outer',
  cuffInnerLeft: 'Left cuff, inner',
  cuffInnerRight: 'Right cuff, inner',
  hemLeft: 'Left of hem',
  hemRight: 'Right of hem',
  waistLeft: 'Left of waist',
  waistRight: 'Right of waist',
  crotch: 'Crotch',
};

export const pointHandles = (corrections: GarmentCorrections, found: GarmentPoints): Handle[] =>
  GARMENT_POINTS.flatMap((name) => {
    const at = found[name];
    if (!at) return [];
    const movedTo = (spot: ImageSpot) => ({
      ...corrections,
      points: { ...corrections.points, [name]: ontoImage(spot) },
    });
    return { label: POINT_LABELS[name], at: corrections.points?.[name] ?? at, movedTo };
  });

/** The lines between points that sketch the garment as the engine takes it to be. */
export function seamsOf(points: GarmentPoints): [ImageSpot, ImageSpot][] {
  const lines = (['Left', 'Right'] as const).flatMap((side): GarmentPoint[][] => [
    ['neckFront', `neck${side}`, `shoulder${side}`, `armpit${side}`, `hem${side}`],
    [`shoulder${side}`, `cuffOuter${side}`, `cuffInner${side}`, `armpit${side}`],
    [`waist${side}`, `hem${side}`],
    points.crotch ? [`hem${side}`, `cuffInner${side}`, 'crotch'] : [],
  ]);
  lines.push(['waistLeft', 'waistRight'], points.crotch ? [] : ['hemLeft', 'hemRight']);
  return lines.flatMap((names) =>
    names.slice(1).flatMap((name, index): [ImageSpot, ImageSpot][] => {
      const [from, to] = [points[names[index]], points[name]];
      return from && to ? [[from, to]] : [];
    }),
  );
}

/** Clockwise from the top left of the uploaded image. */
const CORNERS = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
const CORNER_LABELS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

export const cornersOf = ({ left, top, width, height }: Region): ImageSpot[] =>
  CORNERS.map(({ x, y }) => ({ x: left + x * width, y: top + y * height }));

/** One side of a crop, with its start or its end moved to `to`. */
function resized(start: number, length: number, movesEnd: boolean, to: number) {
  const fixed = movesEnd ? start : start + length;
  const next = round(Math.max(CORRECTIONS.leastCrop, movesEnd ? to - fixed : fixed - to));
  return [movesEnd ? start : round(Math.max(0, fixed - next)), next];
}

/** A crop between two opposite corners; none if it is too small to be meant. */
export function withFrame(corrections: GarmentCorrections, ...corners: [ImageSpot, ImageSpot]) {
  const [from, to] = corners.map(ontoImage);
  const [width, height] = [round(Math.abs(to.x - from.x)), round(Math.abs(to.y - from.y))];
  if (Math.min(width, height) < CORRECTIONS.leastCrop) return undefined;
  const crop = { left: Math.min(from.x, to.x), top: Math.min(from.y, to.y), width, height };
  return { ...corrections, crop };
}

export function cropHandles(corrections: GarmentCorrections): Handle[] {
  const { crop = WHOLE_IMAGE, turn = 0 } = corrections;
  return cornersOf(crop).map((at, corner) => ({
    label: `${CORNER_LABELS[(corner + 4 + Math.round(turn / 90)) % 4]} corner`,
    at,
    movedTo(spot) {
      const to = ontoImage(spot);
      const [left, width] = resized(crop.left, crop.width, CORNERS[corner].x === 1, to.x);
      const [top, height] = resized(crop.top, crop.height, CORNERS[corner].y === 1, to.y);
      return { ...corrections, crop: { left, top, width, height } };
    },
  }));
}
