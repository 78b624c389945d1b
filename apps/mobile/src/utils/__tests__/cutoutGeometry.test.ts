import { garmentCorrectionsSchema } from '@ar-clothing/contract';
import fc from 'fast-check';
import { brushStroke, cropHandles, turnedClockwise, withEdit } from '../listing/corrections';
import { AT_REST, gazeMoved, viewportOf, WHOLE_IMAGE } from '../listing/viewport';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const spot = (min, max) => fc.record({ x: between(min, max), y: between(min, max) });
const extent = fc.record({ width: between(100, 1024), height: between(100, 1024) });
const framing = fc.record({
  image: extent,
  stage: extent,
  region: fc.constantFrom(WHOLE_IMAGE, { left: 0.2, top: 0.5, width: 0.3, height: 0.5 }),
  turn: fc.constantFrom(0, 90, 180, -90, 17),
});
const gaze = fc.record({ zoom: between(0, 9), centre: spot(-1, 2) });
const check = (property) => fc.assert(property, { seed: 1 });

test('a touch lands on the spot that is drawn under it, however the picture lies', () =>
  check(
    fc.property(framing, gaze, spot(0, 1), (frame, look, at) => {
      const { toImage, toStage } = viewportOf(frame, look);
      expect(toImage(toStage(at))).toEqual({ x: expect.closeTo(at.x), y: expect.closeTo(at.y) });
    }),
  ));

test('a clockwise turn brings the picture’s top to the right', () => {
  const square = { width: 128, height: 128 };
  const frame = { image: square, stage: square, region: WHOLE_IMAGE, turn: 90 };
  const top = viewportOf(frame, AT_REST).toStage({ x: 0.5, y: 0 });
  expect(top).toEqual({ x: expect.closeTo(114), y: expect.closeTo(64) });
});

test('a pinch keeps the spot between the fingers under them', () => {
  const square = { width: 128, height: 128 };
  const frame = { image: square, stage: square, region: WHOLE_IMAGE, turn: 90 };
  const [from, to] = [
    { x: 50, y: 60 },
    { x: 55, y: 70 },
  ];
  const held = viewportOf(frame, AT_REST).toImage(from);
  const after = viewportOf(frame, gazeMoved(frame, AT_REST, { from, to, factor: 3 }));
  expect(after.toStage(held)).toEqual({ x: expect.closeTo(to.x), y: expect.closeTo(to.y) });
});

test('whatever a finger does, the server accepts the corrections and the crop is on the picture', () => {
  const change = fc.oneof(
    fc.constant(turnedClockwise),
    fc.tuple(fc.nat(3), spot(-1, 2)).map(
      ([corner, to]) =>
        (made) =>
          cropHandles(made)[corner].movedTo(to),
    ),
    fc
      .tuple(between(0, 1), fc.array(spot(-1, 2), { minLength: 1, maxLength: 300, size: 'max' }))
      .map(
        ([radius, path]) =>
          (made) =>
            withEdit(made, brushStroke(false, radius, path)),
      ),
  );
  check(
    fc.property(fc.array(change, { maxLength: 8 }), (changes) => {
      const made = changes.reduce((before, apply) => apply(before), {});
      const { left, top, width, height } = garmentCorrectionsSchema.parse(made).crop ?? WHOLE_IMAGE;
      expect(Math.max(left + width, top + height)).toBeLessThan(1.0001);
    }),
  );
});
