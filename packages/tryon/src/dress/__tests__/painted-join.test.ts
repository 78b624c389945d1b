import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { scatter } from '../../geometry/noise.ts';
import { add, distance, point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { indexAt } from '../../raster/resample.ts';
import { frameAt, reachAt } from '../figure/limb.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { stepFrom } from '../figure/probe.ts';
import { bareArmsOf } from '../underlay/skin/bare-arm.ts';
import { along, isSkin, repainted, underlayOf } from './beneath.ts';
import { colourAt, COLOURS, dummyBody } from './dummy.ts';

const withLeftArm = (body, colourOf) =>
  repainted(body, (region, p) => (region === Region.LeftArm ? [region, colourOf(p)] : undefined));
const upperArm = (body, share) => along(body, 'shoulder', 'elbow', share);
const biggestStep = (values) => Math.max(...values.slice(1).map((v, i) => Math.abs(v - values[i])));

describe('painted skin that meets the real arm', () => {
  it.each([
    ['darker', [160, 112, 86]],
    ['yellower', [214, 176, 120]],
  ])('takes its tone where that is %s than the face', (_, tone) => {
    const body = withLeftArm(dummyBody({ raise: 0.8 }), () => tone);
    const { picture } = underlayOf(body, 'top');
    const colours = steps(0.35, 0.75, 12).map((share) => colourAt(picture, upperArm(body, share)));
    for (const k of [0, 1, 2]) {
      expect(biggestStep(colours.map((colour) => colour[k]))).toBeLessThan(6);
      expect(Math.abs(colours[3][k] - tone[k])).toBeLessThan(12);
    }
  });

  it('is as uneven as the real skin', () => {
    const roughnessAt = (grain) => {
      const body = repainted(
        dummyBody({ raise: Math.PI / 2, wornSleeve: 0.9 }),
        (region, { x, y }) =>
          [Region.LeftArm, Region.RightArm].includes(region)
            ? [region, COLOURS.skin.map((level) => level + grain * scatter(x, y))]
            : undefined,
      );
      const { picture } = underlayOf(body, 'top');
      const greens = steps(0.3, 0.75, 38).map((at) => colourAt(picture, upperArm(body, at))[1]);
      return greens
        .slice(2)
        .reduce((sum, v, i) => sum + Math.abs(v + greens[i] - 2 * greens[i + 1]), 0);
    };
    expect(roughnessAt(4)).toBeGreaterThan(2 * roughnessAt(0));
  });

  it.each([-8, 8])('has one smooth outline though the elbow was found %d pixels off', (off) => {
    const body = dummyBody({ raise: 0.9, bend: -1.5, wornSleeve: 0.75 });
    const bones = {
      joints: [body.pose.shoulder.left, body.pose.elbow.left, body.pose.wrist.left],
      outward: 1,
    };
    body.pose.elbow.left = { ...body.pose.elbow.left, ...add(bones.joints[1], point(off, 0)) };
    expect(
      distance(bareArmsOf(body, measureFigure(body)).left.joints[1], bones.joints[1]),
    ).toBeLessThan(3);

    const { picture } = underlayOf(body, 'top');
    const reaches = steps(0.45, 0.98, 16).map((position) => {
      const { centre, out } = frameAt(bones, position);
      return steps(0, 30, 61).find(
        (reach) => !isSkin(colourAt(picture, stepFrom(centre, out, reach))),
      );
    });
    expect(biggestStep(reaches)).toBeLessThanOrEqual(1.5);
  });

  it('widens into a hand that the cuff half covered, and leaves that hand whole', () => {
    const body = dummyBody({ raise: Math.PI / 2, wornSleeve: 2.15 });
    const { x, y } = body.pose.wrist.left;
    const isHand = (p) => p.x < x - 4 && p.x > x - 30 && p.y > y - 8 && p.y < y + 20;
    repainted(body, (_, p) => {
      if (isHand(p)) return [Region.LeftArm, COLOURS.skin];
      const isCuff = p.x >= x - 4 && p.x < x + 30 && p.y > y - 10 && p.y < y + 22;
      return isCuff ? [Region.UpperCloth, COLOURS.top] : undefined;
    });
    const { picture } = underlayOf(body, 'top');
    const widthAt = (column) =>
      steps(y - 20, y + 30, 51).filter((row) => isSkin(colourAt(picture, point(column, row))))
        .length;
    const widths = steps(x - 16, x + 16, 17).map(widthAt);
    expect(Math.min(...widths.slice(0, 6))).toBeGreaterThanOrEqual(26);
    expect(widths.at(-1)).toBeLessThan(20);
    expect(biggestStep(widths)).toBeLessThanOrEqual(4);
  });

  it('spares a hand that rests on it', () => {
    const body = dummyBody({ raise: 0.8 });
    const [hand, tone] = [upperArm(body, 0.6), [230, 190, 165]];
    repainted(body, (_, p) => (distance(p, hand) < 8 ? [Region.RightArm, tone] : undefined));
    expect(colourAt(underlayOf(body, 'top').picture, upperArm(body, 0.56))).toEqual(tone);
  });

  it('leaves no speck of a seam that passed for skin', () => {
    const body = dummyBody();
    const speck = point(203, 117);
    repainted(body, (_, p) =>
      distance(p, speck) < 1.5 ? [Region.TorsoSkin, [170, 120, 100]] : undefined,
    );
    expect(colourAt(underlayOf(body, 'top').picture, speck)[2]).toBeGreaterThan(200);
  });
});

describe('a painted arm', () => {
  it('runs at full width out of the frame of a selfie that shows no bare arm', () => {
    const body = dummyBody({ wornSleeve: 1.95, height: 200 });
    const { picture } = underlayOf(body, 'top');
    const { x, y } = upperArm(body, 0.7);
    for (const aside of [-9, 0, 9])
      expect(isSkin(colourAt(picture, point(x + aside, y)))).toBe(true);
  });

  it('tapers inside the outline where the real one goes behind the trunk', () => {
    const body = dummyBody({ raise: 0.05, halfWidth: 54, wornSleeve: 0.3 });
    repainted(body, (region, { x, y }) => {
      if (region !== Region.LeftArm) return undefined;
      if (x > 186) return [Region.UpperCloth, COLOURS.top];
      return y > 205 ? [Region.Background, COLOURS.ground] : undefined;
    });
    const arm = bareArmsOf(body, measureFigure(body)).left;
    const edges = [1.1, 1.3, 1.5].map((position) => {
      const { centre, out } = frameAt(arm, position);
      return stepFrom(centre, out, reachAt(arm, 'outer', position)).x;
    });
    expect(Math.min(...edges)).toBeGreaterThan(184);
  });

  it("stays under the garment's shoulder when it is raised", () => {
    const body = dummyBody({ raise: 1.6, wornSleeve: 0.7 });
    const cover = { ...body.regions, data: body.regions.data.map(() => 255) };
    const { inFront } = underlayOf(body, 'top', { cover });
    const onTop = (share) =>
      inFront.data[indexAt(inFront, add(upperArm(body, share), point(0, -7)))];
    expect([onTop(0.05), onTop(0.5)]).toEqual([0, 255]);
  });
});
