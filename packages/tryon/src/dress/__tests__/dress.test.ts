import { describe, expect, it } from 'vitest';
import { between, point, SIDES } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { median } from '../../geometry/series.ts';
import { colourDistance, rgbToLab } from '../../raster/__tests__/colour-distance.ts';
import { boundsOf } from '../../raster/box.ts';
import { maskWhere } from '../../raster/create.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment, isCloth, isPrint, tryOn } from './dummy.ts';

const onArm = ({ pose }, side, position) =>
  atIndex([pose.shoulder[side], pose.elbow[side], pose.wrist[side], pose.knuckles[side]], position);
const where = (picture, test) =>
  maskWhere(picture, (i) => test([...picture.data.subarray(4 * i, 4 * i + 3)]));
const refusal = (code) => expect.objectContaining({ code });

describe('dressing a body', () => {
  const body = dummyBody();
  const picture = tryOn(body, dummyGarment());

  it('leaves face, hair, hands, legs and background exactly as they were', () => {
    const hands = SIDES.map((side) => onArm(body, side, 2.8));
    const lockOnChest = point(268, 155);
    for (const p of [body.pose.nose, lockOnChest, ...hands, body.pose.knee.left, point(60, 200)]) {
      expect(colourAt(picture, p)).toEqual(colourAt(body.photo, p));
    }
  });

  it('does not change the remembered photo', () => {
    expect(Buffer.compare(body.photo.data, dummyBody().photo.data)).toBe(0);
  });

  it('keeps the colour true', () => {
    const cloth = where(picture, isCloth).data;
    const channel = (k) => picture.data.filter((_, i) => i % 4 === k && cloth[i >> 2]);
    const usual = [0, 1, 2].map((k) => median(channel(k)));
    expect(colourDistance(rgbToLab(usual), rgbToLab(COLOURS.cloth))).toBeLessThan(3);
  });

  it.each([40, 52, 64])('keeps a print round and unmirrored on a body %i wide', (halfWidth) => {
    const disc = boundsOf(
      where(tryOn(dummyBody({ halfWidth, raise: 1 }), dummyGarment()), isPrint),
    );
    expect(disc.width / disc.height).toBeGreaterThan(0.87);
    expect(disc.width / disc.height).toBeLessThan(1.15);
    expect(disc.left + disc.width / 2).toBeLessThan(237);
  });

  it.each([
    ['short', 0.3, 1.2],
    ['three_quarter', 1.2, 1.8],
    ['long', 1.85, 2.7],
  ])('ends a %s sleeve where the retailer said', (sleeve, covered, bare) => {
    const result = tryOn(body, dummyGarment({ sleeve }));
    for (const side of SIDES) {
      expect(isCloth(colourAt(result, onArm(body, side, covered)))).toBe(true);
      expect(colourAt(result, onArm(body, side, bare))).toEqual(COLOURS.skin);
    }
  });

  it('keeps bare forearms in front of the cloth that they cross', () => {
    const crossed = dummyBody({ raise: 0.1, bend: -1.3 });
    const result = tryOn(crossed, dummyGarment({ sleeve: 'short' }));
    expect(colourAt(result, onArm(crossed, 'left', 1.5))).toEqual(COLOURS.skin);
  });

  it('hangs a dress to its declared length', () => {
    const result = tryOn(body, dummyGarment({ kind: 'dress', length: 'knee', hemY: 330 }));
    const { hip, knee, ankle } = body.pose;
    expect(isCloth(colourAt(result, between(hip.left, knee.left, 0.85)))).toBe(true);
    expect(isCloth(colourAt(result, between(knee.left, ankle.left, 0.3)))).toBe(false);
  });

  it('puts the middle of the garment near the front of a body seen from the side', () => {
    const turned = dummyBody({ raise: 1, halfWidth: 60 });
    turned.pose.shoulder.left.z = 600;
    const disc = boundsOf(where(tryOn(turned, dummyGarment()), isPrint));
    expect(disc.left + disc.width / 2).toBeLessThan(180 + 0.25 * 120);
  });

  it('clips the garment at the frame of a close selfie', () => {
    const result = tryOn(dummyBody({ height: 200 }), dummyGarment());
    expect(isCloth(colourAt(result, point(270, 199)))).toBe(true);
  });

  it('refuses a top when the shoulders are out of frame', () => {
    expect(() => tryOn(dummyBody({ height: 120 }), dummyGarment())).toThrow(
      refusal('body_not_visible'),
    );
  });

  it.each([560, 160])(
    'refuses a garment that would leave the chest bare, in a frame %i high',
    (height) => {
      expect(() =>
        tryOn(dummyBody({ height }), dummyGarment({ sleeve: 'none', neckDepth: 190 })),
      ).toThrow(refusal('garment_unusable'));
    },
  );
});
