import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { point } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { frameAt } from '../figure/limb.ts';
import { measureFigure } from '../figure/measure-figure.ts';
import { stepFrom } from '../figure/probe.ts';
import { readDazzle } from '../light/bloom.ts';
import { readScene } from '../light/scene.ts';
import { rgbGap } from '../underlay/pixels.ts';
import { planUnderlay } from '../underlay/plan.ts';
import { colourIn, complexionOf, lightOf } from '../underlay/skin/complexion.ts';
import { newLattice, paintOn } from '../underlay/skin/lattice.ts';
import { colourAt, COLOURS, dummyBody } from './dummy.ts';
import { isSkin, NO_FIT, requestOf, along, repainted, underlayOf } from './beneath.ts';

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

  it("has the person's own hue in the shade, where some of their skin shows it", () => {
    const coolShade = [130, 105, 100];
    const body = repainted(dummyBody(), (region) =>
      region === Region.LeftArm ? [region, coolShade] : undefined,
    );
    const [own, usual] = [body, dummyBody()].map((each) =>
      rgbGap(colourIn(complexionOf(each), lightOf(coolShade)), coolShade),
    );
    expect(own).toBeLessThan(usual / 2);
  });

  it('is shaded towards the armpit only while the arm hangs beside the trunk', () => {
    const innerOverOuter = (raise) => {
      const body = dummyBody({ wornSleeve: 1.95, raise });
      const { picture } = underlayOf(body, 'top', { scene: { ...readScene(body), sideLight: 0 } });
      const { centre, out } = frameAt(measureFigure(body).arms.left, 0.75);
      const [inner, outer] = [-8, 8].map((reach) => greenAt(picture, stepFrom(centre, out, reach)));
      return inner / outer;
    };
    expect(innerOverOuter(0.1)).toBeLessThan(innerOverOuter(0.5) - 0.04);
  });

  it('gives way to long worn sleeves and trousers against the light', () => {
    const body = dummyBody({ wornSleeve: 1.95 });
    const scene = { ...readScene(body), dazzle: readDazzle(body, 1) };
    const fit = { ...NO_FIT, hem: 1.5 };
    expect(planUnderlay(requestOf(body, 'dress', { fit }))).toMatchObject({
      keepsSleeves: false,
      paintsLegs: true,
    });
    expect(planUnderlay(requestOf(body, 'dress', { fit, scene }))).toMatchObject({
      keepsSleeves: true,
      paintsLegs: false,
    });
  });

  it('catches the light at its rim against a dazzling backdrop', () => {
    const body = dummyBody({ wornSleeve: 1.5, raise: 0.6 });
    const { centre, out } = frameAt(measureFigure(body).arms.left, 0.6);
    const [dull, lit] = [undefined, readDazzle(body, 1)].map((dazzle) => {
      const { picture } = underlayOf(body, 'top', { scene: { ...readScene(body), dazzle } });
      return [0, 10].map((reach) => greenAt(picture, stepFrom(centre, out, reach)));
    });
    expect(Math.abs(lit[0] - dull[0])).toBeLessThan(3);
    expect(lit[1]).toBeGreaterThan(dull[1] + 10);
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

  it('has a shaded crease, and no gap, in the crook of a bent elbow', () => {
    const body = dummyBody({ wornSleeve: 1.6, raise: 1.4, bend: 2 });
    const { picture } = underlayOf(body, 'top');
    const { elbow } = body.pose;
    const [crook, ...sides] = [0, -0.9, 0.9].map((turn) => {
      const angle = 1.4 + 1 + Math.PI / 2 + turn;
      return colourAt(picture, stepFrom(elbow.left, point(-Math.sin(angle), Math.cos(angle)), 14));
    });
    expect(isSkin(crook)).toBe(true);
    for (const side of sides) expect(crook[1]).toBeLessThan(side[1] - 10);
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
