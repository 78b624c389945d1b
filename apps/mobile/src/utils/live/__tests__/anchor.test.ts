import fc from 'fast-check';
import { anchorOf, coverBox, hang, onStage, smoothed } from '../anchor';
import { adjusted, AS_GUESSED } from '../fit';

const check = (...args) => fc.assert(fc.property(...args), { seed: 8 });
const within = (min, max) => fc.double({ min, max, noNaN: true });
const sizes = fc.record({ width: within(200, 2000), height: within(200, 2000) });
const anchors = fc.record({
  x: within(-100, 900),
  y: within(-100, 900),
  span: within(40, 700),
  tilt: within(-0.3, 0.3),
  lean: within(-0.3, 0.3),
  guessed: fc.boolean(),
});
const poses = anchors.map(({ x, y, span, tilt }) => ({ x, y, unit: span / 4.6, tilt }));

const UPRIGHT = {
  eyes: [
    [-0.5, -1],
    [0.5, -1],
  ],
  mouth: [
    [-0.4, 0],
    [0.4, 0],
  ],
  nose: [0, -0.4],
};

/** A face whose mouth is at x, y, with its eyes `unit` apart. */
function faceAt({ x, y, unit, tilt }, nose = UPRIGHT.nose) {
  const place = ([across, down]) => ({
    x: x + unit * (across * Math.cos(tilt) - down * Math.sin(tilt)),
    y: y + unit * (across * Math.sin(tilt) + down * Math.cos(tilt)),
  });
  return { eyes: UPRIGHT.eyes.map(place), mouth: UPRIGHT.mouth.map(place), nose: place(nose) };
}

function expectClose(actual, expected) {
  for (const key of Object.keys(expected)) expect(+actual[key]).toBeCloseTo(+expected[key], 5);
}

describe('an anchor from shoulders', () => {
  const shouldersAt = ({ x, y, span, tilt }) =>
    [1, -1].map((side) => ({
      x: x + (side * span * Math.cos(tilt)) / 2,
      y: y + (side * span * Math.sin(tilt)) / 2,
    }));

  it('takes its width, tilt and middle from them, wherever the head is', () =>
    check(anchors, poses, (body, head) => {
      const face = faceAt({ ...head, unit: body.span / 5 });
      const { span, tilt, x, y, guessed } = anchorOf({ face, shoulders: shouldersAt(body) });
      expectClose({ span, tilt }, { span: body.span, tilt: body.tilt });
      expect((x - body.x) * Math.cos(tilt) + (y - body.y) * Math.sin(tilt)).toBeCloseTo(0, 5);
      expect(y).toBeLessThan(body.y);
      expect(guessed).toBe(false);
    }));

  it('hangs towards the hips when one shoulder drops', () =>
    check(anchors, (body) => {
      const face = faceAt({ ...body, unit: 5 });
      const hips = shouldersAt({ ...body, y: body.y + 300, tilt: 0 });
      expect(anchorOf({ face, shoulders: shouldersAt(body), hips }).lean).toBeCloseTo(0, 5);
    }));

  it('does not shrink to nothing when they turn side-on', () => {
    const body = { x: 100, y: 200, span: 10, tilt: 0 };
    const face = faceAt({ x: 100, y: 100, unit: 40, tilt: 0 });
    expect(anchorOf({ face, shoulders: shouldersAt(body) }).span).toBeGreaterThan(120);
  });
});

describe('an anchor from a face alone', () => {
  it('lies below the mouth, wherever and however large the face is', () =>
    check(poses, ({ x, y, unit }) => {
      const anchor = anchorOf({ face: faceAt({ x, y, unit, tilt: 0 }) });
      expectClose(anchor, { x, y: y + 1.2 * unit, span: 4.6 * unit, tilt: 0 });
      expect(anchor.guessed).toBe(true);
    }));

  it('is the same whichever eye a detector names first', () =>
    check(poses, (pose) => {
      const face = faceAt(pose);
      expectClose(
        anchorOf({ face: { ...face, eyes: [face.eyes[1], face.eyes[0]] } }),
        anchorOf({ face }),
      );
    }));

  it('tilts less than the head, and the same way', () =>
    check(poses, within(0.05, 0.7), (pose, tilt) => {
      const anchor = anchorOf({ face: faceAt({ ...pose, tilt }) });
      expect(anchor.tilt).toBeGreaterThan(0);
      expect(anchor.tilt).toBeLessThan(tilt / 2);
    }));

  it('stays behind a face that turns aside', () => {
    const face = faceAt({ x: 100, y: 100, unit: 40, tilt: 0 }, [0.2, -0.4]);
    expect(anchorOf({ face }).x).toBeLessThan(90);
  });

  it('cannot be dragged or pinched out of sight', () => {
    const changes = fc.record({ x: within(-9, 9), y: within(-9, 9), scale: within(0, 9) });
    check(fc.array(changes), (gestures) => {
      const { x, y, scale } = gestures.reduce(adjusted, AS_GUESSED);
      expect(Math.max(Math.abs(x), Math.abs(y), Math.abs(Math.log2(scale)))).toBeLessThan(1);
    });
  });
});

describe('the stage', () => {
  it('is covered by the camera picture, unstretched', () =>
    check(sizes, sizes, (picture, stage) => {
      const box = coverBox(picture, stage);
      expect(box.width / box.height).toBeCloseTo(picture.width / picture.height, 5);
      expect(Math.max(box.left, box.top)).toBeCloseTo(0, 5);
    }));

  it('shows the anchor as a mirror would', () => {
    const anchor = { x: 300, y: 120, span: 30, tilt: 0.1, lean: 0.2 };
    const shown = onStage(anchor, { width: 640, height: 480 }, { width: 400, height: 960 });
    expectClose(shown, { x: 240, y: 240, span: 60, tilt: -0.1, lean: -0.2 });
  });
});

describe('a hung cut-out', () => {
  const collars = fc
    .record({ size: sizes, x: within(100, 300), y: within(0, 60), half: within(60, 200) })
    .map(({ size, x, y, half }) => ({
      ...size,
      neckLeft: { x: x - half * 0.4, y },
      neckRight: { x: x + half * 0.4, y },
      shoulderLeft: { x: x - half, y: y + 20 },
      shoulderRight: { x: x + half, y: y + 20 },
    }));

  it('has its collar on the anchor, a little longer than laid flat and never mirrored', () =>
    check(collars, fc.constantFrom('none', 'long'), (collar, sleeve) => {
      const { x, y, width, height } = hang(collar, sleeve);
      const zoom = width / collar.width;
      expect(zoom).toBeGreaterThan(0);
      expect(height / collar.height).toBeCloseTo(zoom * 1.12, 5);
      expect(x + ((collar.neckLeft.x + collar.neckRight.x - collar.width) / 2) * zoom).toBeCloseTo(
        0,
        5,
      );
      expect(y + (collar.neckLeft.y / collar.height - 0.5) * height).toBeCloseTo(0, 5);
    }));

  it('has its seams just outside the joints, whatever the size of its picture', () =>
    check(collars, (collar) => {
      const zoom = hang(collar, 'short').width / collar.width;
      const spans = (collar.shoulderRight.x - collar.shoulderLeft.x) * zoom;
      expect(spans).toBeGreaterThan(1.05);
      expect(spans).toBeLessThan(1.3);
    }));
});

describe('smoothing', () => {
  const still = { x: 100, y: 100, span: 180, tilt: 0, lean: 0, guessed: false };

  it('settles on a wearer who holds still', () =>
    check(anchors, anchors, (start, seen) => {
      expectClose(
        Array.from({ length: 80 }).reduce((now) => smoothed(now, seen, 120), start),
        seen,
      );
    }));

  it('damps a tremor, but keeps up with a step aside', () => {
    expect(smoothed(still, { ...still, x: 103 }, 120).x).toBeLessThan(101);
    expect(smoothed(still, { ...still, x: 180 }, 120).x).toBe(180);
  });

  it('lags no longer when samples are slow', () => {
    const seen = { ...still, x: 103 };
    const quick = Array.from({ length: 5 }).reduce((now) => smoothed(now, seen, 100), still);
    expect(smoothed(still, seen, 500).x).toBeCloseTo(quick.x, 0);
  });
});
