import fc from 'fast-check';
import { anchorOf, coverBox, hang, onStage, smoothed } from '../anchor';

const check = (...args) => fc.assert(fc.property(...args), { seed: 8 });
const within = (min, max) => fc.double({ min, max, noNaN: true });
const sizes = fc.record({ width: within(200, 2000), height: within(200, 2000) });
const anchors = fc.record({
  x: within(-100, 900),
  y: within(-100, 900),
  unit: within(10, 150),
  tilt: within(-0.3, 0.3),
});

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
  for (const key of Object.keys(expected)) expect(actual[key]).toBeCloseTo(expected[key], 5);
}

describe('the anchor', () => {
  it('lies below the mouth, wherever and however large the face is', () =>
    check(anchors, ({ x, y, unit }) => {
      const anchor = anchorOf(faceAt({ x, y, unit, tilt: 0 }));
      expectClose(anchor, { x, y: y + 1.2 * unit, unit, tilt: 0 });
    }));

  it('is the same whichever eye a detector names first', () =>
    check(anchors, (pose) => {
      const face = faceAt(pose);
      expectClose(anchorOf({ ...face, eyes: [face.eyes[1], face.eyes[0]] }), anchorOf(face));
    }));

  it('tilts less than the head, and the same way', () =>
    check(anchors, within(0.05, 0.7), (pose, tilt) => {
      const anchor = anchorOf(faceAt({ ...pose, tilt }));
      expect(anchor.tilt).toBeGreaterThan(0);
      expect(anchor.tilt).toBeLessThan(tilt / 2);
    }));

  it('stays behind a face that turns aside', () => {
    const turned = faceAt({ x: 100, y: 100, unit: 40, tilt: 0 }, [0.2, -0.4]);
    expect(anchorOf(turned).x).toBeLessThan(90);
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
    const anchor = { x: 300, y: 120, unit: 30, tilt: 0.1 };
    const shown = onStage(anchor, { width: 640, height: 480 }, { width: 400, height: 960 });
    expectClose(shown, { x: 240, y: 240, unit: 60, tilt: -0.1 });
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
    check(collars, fc.constantFrom('none', 'long'), anchors, (collar, sleeve, anchor) => {
      const { x, y, width, height, tilt } = hang(collar, sleeve, anchor);
      const zoom = width / collar.width;
      const across = ((collar.neckLeft.x + collar.neckRight.x - collar.width) / 2) * zoom;
      const down = (collar.neckLeft.y / collar.height - 0.5) * height;
      expect(zoom).toBeGreaterThan(0);
      expect(height / collar.height).toBeCloseTo(zoom * 1.12, 5);
      expectClose(anchor, {
        x: x + across * Math.cos(tilt) - down * Math.sin(tilt),
        y: y + across * Math.sin(tilt) + down * Math.cos(tilt),
      });
    }));

  it('is five to six faces wide at the shoulders, whatever the size of its picture', () =>
    check(collars, anchors, (collar, anchor) => {
      const zoom = hang(collar, 'short', anchor).width / collar.width;
      const faces = ((collar.shoulderRight.x - collar.shoulderLeft.x) * zoom) / anchor.unit;
      expect(faces).toBeGreaterThan(5);
      expect(faces).toBeLessThan(6);
    }));
});

describe('smoothing', () => {
  it('settles on a face that holds still', () =>
    check(anchors, anchors, (start, seen) => {
      expectClose(
        Array.from({ length: 80 }).reduce((now) => smoothed(now, seen), start),
        seen,
      );
    }));

  it('damps a tremor, but keeps up with a step aside', () => {
    const still = { x: 100, y: 100, unit: 40, tilt: 0 };
    expect(smoothed(still, { ...still, x: 103 }).x).toBeLessThan(101);
    expect(smoothed(still, { ...still, x: 180 }).x).toBe(180);
  });
});
