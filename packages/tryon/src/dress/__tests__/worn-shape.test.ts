import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { distance, point } from '../../geometry/point.ts';
import { colourDistance, rgbToLab } from '../../raster/lab.ts';
import { pointOf } from '../../raster/resample.ts';
import { putOn as dress } from '../dress.ts';
import { reachAt } from '../figure/limb.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { fitUpper } from '../upper/fit-upper.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment, isCloth } from './dummy.ts';

/** The body, with the worn top spread over every point that passes the test. */
function withTopOver(body, test) {
  body.regions.data.forEach((_, i) => {
    if (!test(pointOf(body.regions, i))) return;
    body.regions.data[i] = Region.UpperCloth;
    body.photo.data.set(COLOURS.top, 4 * i);
  });
  return body;
}

describe('a loose worn top that hangs over the arms', () => {
  const hanging = { raise: 0.12, bend: -0.12 };
  const body = withTopOver(
    dummyBody(hanging),
    ({ x, y }) => Math.abs(x - 240) < 66 && y > 190 && y < 280,
  );

  it('is told from one that leaves them whole', () => {
    expect(measureFigure(body).arms.left.peepsOut).toBe(true);
    expect(measureFigure(dummyBody(hanging)).arms.left.peepsOut).toBe(false);
  });

  it('gives way to the arm, and the new top takes the width of the body', () => {
    const picture = dress(body, dummyGarment({ sleeve: 'short' }));
    const forearm = colourAt(picture, point(body.pose.wrist.left.x, 250));
    expect(colourDistance(rgbToLab(forearm), rgbToLab(COLOURS.skin))).toBeLessThan(15);
    expect(isCloth(colourAt(picture, point(200, 250)))).toBe(true);
  });
});

describe('a worn sleeve that ends in a trouser pocket', () => {
  const body = dummyBody({ raise: 0, bend: -0.45, halfWidth: 75, wornSleeve: 3.1 });
  const wrist = body.pose.wrist.left;
  const mouth = point(wrist.x - 12, 300);
  body.regions.data.forEach((region, i) => {
    if (region === Region.UpperCloth && pointOf(body.regions, i).y >= 280)
      body.regions.data[i] = Region.LowerCloth;
  });
  withTopOver(body, ({ x, y }) => Math.abs(x - mouth.x) < 12 && y >= 280 && y <= mouth.y);

  it('moves the unseen wrist to the pocket', () => {
    const { endsInPocket, joints } = measureFigure(body).arms.left;
    expect(endsInPocket).toBe(true);
    expect(distance(joints[2], mouth)).toBeLessThan(4);
  });

  it('ends the new sleeve at that pocket, below the new hem', () => {
    const picture = dress(body, dummyGarment());
    expect(isCloth(colourAt(picture, point(mouth.x, mouth.y - 9)))).toBe(true);
    expect(isCloth(colourAt(picture, point(mouth.x, mouth.y + 4)))).toBe(false);
    expect(isCloth(colourAt(picture, point(180, mouth.y - 6)))).toBe(false);
  });
});

it('does not take the flare of a worn short sleeve for the arm', () => {
  const flared = withTopOver(
    dummyBody({ raise: 0 }),
    ({ x, y }) => x > 166 && x < 190 && y > 140 && y < 182,
  );
  const [plain, wide] = [dummyBody({ raise: 0 }), flared].map((body) =>
    reachAt(measureFigure(body).arms.left, 'outer', 0.3),
  );
  expect(wide - plain).toBeLessThan(2.5);
});

it('lets a long top fall lower on full hips', () => {
  const tunic = dummyGarment({ hemY: 320 });
  const [slim, full] = [46, 82].map((halfWidth) => {
    const body = dummyBody({ halfWidth, raise: 1 });
    return fitUpper(body, measureFigure(body), tunic, tunic.shape).hem;
  });
  expect(slim).toBeCloseTo(0.1);
  expect(full).toBeGreaterThan(0.3);
});
