import { describe, expect, it } from 'vitest';
import { point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { readScene } from '../light/scene.ts';
import { colourIn, complexionOf } from '../underlay/skin/complexion.ts';
import { newLattice, paintOn } from '../underlay/skin/lattice.ts';
import { colourAt, COLOURS, dummyBody } from './dummy.ts';
import { isSkin, along, underlayOf } from './beneath.ts';

describe('painted skin', () => {
  const greenAt = (picture, p) => colourAt(picture, p)[1];

  it.each([-1, 1])('is brighter on the side that the light comes from, %d', (sideLight) => {
    const body = dummyBody({ wornSleeve: 1.95 });
    const { picture } = underlayOf(body, 'top', { scene: { ...readScene(body), sideLight } });
    const { x, y } = along(body, 'elbow', 'wrist', 0.3);
    expect(greenAt(picture, point(x + 6 * sideLight, y))).toBeGreaterThan(
      greenAt(picture, point(x - 6 * sideLight, y)) + 8,
    );
  });

  it('turns redder in the shade, and not grey', () => {
    const complexion = complexionOf(dummyBody());
    const [red, green, blue] = colourIn(complexion, 0.55 * complexion.open).map(
      (value, k) => value / COLOURS.skin[k],
    );
    expect(red).toBeGreaterThan(green + 0.05);
    expect(blue).toBeLessThan(green);
  });

  it('has no hole round the outside of an elbow that is bent double', () => {
    const body = dummyBody({ wornSleeve: 1.6, raise: 1.4, bend: 2.3 });
    const { picture } = underlayOf(body, 'top');
    const { x, y } = body.pose.elbow.left;
    const round = steps(0, 2 * Math.PI, 24).map((turn) =>
      point(x + 5 * Math.cos(turn), y + 5 * Math.sin(turn)),
    );
    expect(round.filter((at) => !isSkin(colourAt(picture, at)))).toEqual([]);
  });

  it('keeps a sharp edge when it is painted on a lattice', () => {
    const paintAt = (x, y) => ({
      colour: [0, x > 9 ? 200 : y, 0],
      depth: x,
      clothed: 0,
      sureness: 1,
    });
    const lattice = newLattice(paintAt, { left: 0, top: 0, width: 20, height: 20 }, 4);
    for (const x of steps(0, 19, 20)) expect(paintOn(lattice, x, 7)).toEqual(paintAt(x, 7));
  });
});
