import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { colourDistance, rgbToLab } from '../../raster/lab.ts';
import { pointOf } from '../../raster/resample.ts';
import { dress } from '../dress.ts';
import { measureFigure } from '../figure/measure-figure.ts';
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
