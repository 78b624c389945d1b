import fc from 'fast-check';
import {
  cropRect,
  cutOf,
  FILLED,
  layoutSize,
  MAX_ZOOM,
  panBy,
  placement,
  turnClockwise,
  turnedSize,
  wholeCrop,
  zoomBy,
} from '../crop';

const FRAME = { width: 300, height: 400 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const offset = (reach) => fc.record({ x: between(-reach, reach), y: between(-reach, reach) });
const side = fc.integer({ min: 160, max: 9000 });

const move = fc.oneof(
  offset(3).map((by) => (picture, crop) => panBy(picture, crop, by)),
  fc
    .tuple(between(0.1, 8), offset(0.5))
    .map((how) => (picture, crop) => zoomBy(picture, crop, ...how)),
  fc.constant(turnClockwise),
);

/** A picture, and its crop after any run of gestures. */
const framed = fc
  .tuple(fc.record({ width: side, height: side }), fc.array(move, { maxLength: 12 }))
  .map(([picture, moves]) => ({
    picture,
    crop: moves.reduce((crop, next) => next(picture, crop), wholeCrop(picture)),
  }));

const holds = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 500 });

/** Where the screen draws a pixel of the unturned picture, from the frame's centre. */
function drawnAt(picture, crop, pixel) {
  const { translateX, translateY, scale, degrees } = placement(picture, crop, FRAME.height);
  const laidOut = layoutSize(picture, FRAME.height);
  const x = (pixel.x / picture.width - 0.5) * laidOut.width * scale;
  const y = (pixel.y / picture.height - 0.5) * laidOut.height * scale;
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  return { x: translateX + x * cos - y * sin, y: translateY + x * sin + y * cos };
}

/** The pixel of the unturned picture that clockwise turns bring to this place. */
const unturned = (picture, turns, { x, y }) =>
  turns === 0
    ? { x, y }
    : unturned(picture, turns - 1, { x: y, y: turnedSize(picture, turns).width - x });

const centreOf = (picture, { turns, x, y }) => {
  const { width, height } = turnedSize(picture, turns);
  return unturned(picture, turns, { x: x * width, y: y * height });
};

test('the cut is whole pixels, inside the turned picture, and 3:4 unless it is padded', () =>
  holds(framed, ({ picture, crop }) => {
    const rect = cropRect(picture, crop);
    const turned = turnedSize(picture, crop.turns);
    expect(Object.values(rect).every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
    expect(rect.originX + rect.width).toBeLessThanOrEqual(turned.width);
    expect(rect.originY + rect.height).toBeLessThanOrEqual(turned.height);
    if (crop.zoom >= 1) expect(Math.abs(rect.width - 0.75 * rect.height)).toBeLessThan(1);
    else expect(rect.width === turned.width || rect.height === turned.height).toBe(true);
    expect(crop.zoom).toBeLessThanOrEqual(MAX_ZOOM);
  }));

test('the cut is drawn in the middle of the frame and touches two of its sides, to a pixel', () =>
  holds(framed, ({ picture, crop }) => {
    const { originX, originY, width, height } = cropRect(picture, crop);
    const [first, last] = [0, 1].map((end) => {
      const corner = { x: originX + end * width, y: originY + end * height };
      return drawnAt(picture, crop, unturned(picture, crop.turns, corner));
    });
    const pixel = (last.y - first.y) / height;
    expect(Math.max(Math.abs(first.x + last.x), Math.abs(first.y + last.y))).toBeLessThan(
      2 * pixel,
    );
    const room = Math.min(FRAME.width / 2 - last.x, FRAME.height / 2 - last.y);
    expect(Math.abs(room)).toBeLessThan(pixel);
  }));

test('the cut before the turns holds the same pixels', () =>
  holds(framed, ({ picture, crop }) => {
    const cornersOf = ({ originX, originY, width, height }) =>
      [originX, originX + width].flatMap((x) => [originY, originY + height].map((y) => ({ x, y })));
    const rect = cropRect(picture, crop);
    expect(new Set(cornersOf(cutOf(picture, crop).rect))).toEqual(
      new Set(cornersOf(rect).map((corner) => unturned(picture, crop.turns, corner))),
    );
  }));

test('zooming in keeps what is under the fingers there', () =>
  holds(framed, between(1, 3), ({ picture, crop: padded }, factor) => {
    const crop = zoomBy(picture, padded, Math.max(1, 1 / padded.zoom));
    const centre = centreOf(picture, crop);
    const reach = cropRect(picture, crop).width / 4;
    const pixel = { x: centre.x + reach, y: centre.y - reach };
    const before = drawnAt(picture, crop, pixel);
    const focus = { x: before.x / FRAME.height, y: before.y / FRAME.height };
    const after = drawnAt(picture, zoomBy(picture, crop, factor, focus), pixel);
    expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(1e-6);
  }));

test('away from the edges, the picture follows a drag exactly and turns about the frame’s centre', () =>
  holds(framed, offset(0.5), ({ picture, crop: { turns } }, by) => {
    const crop = { ...FILLED, turns, zoom: 4 };
    const moved = panBy(picture, crop, by);
    const { x, y } = drawnAt(picture, moved, centreOf(picture, crop));
    expect(Math.hypot(x - by.x * FRAME.height, y - by.y * FRAME.height)).toBeLessThan(1e-6);
    const turned = drawnAt(picture, turnClockwise(picture, moved), centreOf(picture, moved));
    expect(Math.hypot(turned.x, turned.y)).toBeLessThan(1e-6);
  }));

test('a photo of any shape opens whole, stays whole as it is turned, and is sent unpadded', () =>
  holds(framed, ({ picture }) => {
    let crop = wholeCrop(picture);
    for (let turn = 0; turn < 4; turn++, crop = turnClockwise(picture, crop)) {
      const { rect, output } = cutOf(picture, crop);
      expect(rect).toEqual({ originX: 0, originY: 0, ...picture });
      expect(Math.max(output.width, output.height)).toBe(1024);
    }
  }));
