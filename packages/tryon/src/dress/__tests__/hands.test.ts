import { describe, expect, it } from 'vitest';
import { ARM_REGION, Region } from '../../body/types.ts';
import { between, SIDES } from '../../geometry/point.ts';
import { pointOf } from '../../raster/resample.ts';
import { putOn as dress } from '../dress.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { fitUpper } from '../upper/fit-upper.ts';
import { colourAt, COLOURS, dummyBody, dummyGarment, isCloth } from './dummy.ts';

describe('long sleeves on folded arms', () => {
  const folded = () => dummyBody({ raise: 0, bend: -1.57 });
  const handOf = ({ pose }) => between(pose.wrist.left, pose.knuckles.left, 0.9);

  it('cover hands that are tucked out of sight', () => {
    const body = folded();
    for (const side of SIDES) body.pose.knuckles[side].visibility = 0.2;
    expect(isCloth(colourAt(dress(body, dummyGarment()), handOf(body)))).toBe(true);
  });

  it('leave a hand that rests on the other arm, whichever arm its skin was given to', () => {
    const body = folded();
    body.regions.data.forEach((region, i) => {
      if (region === ARM_REGION.left && pointOf(body.regions, i).x > 275)
        body.regions.data[i] = ARM_REGION.right;
    });
    expect(colourAt(dress(body, dummyGarment()), handOf(body))).toEqual(COLOURS.skin);
  });
});

it('puts a sleeve behind the trunk where the bare wrist goes into the worn clothes', () => {
  const body = dummyBody({ raise: 0.3, bend: -0.7, halfWidth: 60 });
  expect(measureFigure(body).arms.left.isBehind).toBe(false);
  body.regions.data.forEach((region, i) => {
    if (region === ARM_REGION.left && pointOf(body.regions, i).y > 262)
      body.regions.data[i] = Region.LowerCloth;
  });
  expect(measureFigure(body).arms.left.isBehind).toBe(true);
  const garment = dummyGarment();
  const { sleeveEnd } = fitUpper(body, measureFigure(body), garment, garment.shape);
  expect(sleeveEnd.left).toBeGreaterThan(sleeveEnd.right + 0.3);
});

it('keeps a forearm that the worn sleeve covered in front of its own new short sleeve', () => {
  const body = dummyBody({ raise: 1.5, bend: 2.9, wornSleeve: 1.9 });
  const { elbow, wrist } = body.pose;
  const picture = dress(body, dummyGarment({ sleeve: 'short' }));
  for (const along of [0.72, 0.76, 0.8]) {
    expect(isCloth(colourAt(picture, between(elbow.left, wrist.left, along)))).toBe(false);
  }
});
