import { describe, expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { between } from '../../geometry/point.ts';
import { steps } from '../../geometry/series.ts';
import { isSkin, NO_FIT, repainted, underlayOf } from './beneath.ts';
import { colourAt, COLOURS, dummyBody } from './dummy.ts';

/** The colour at a position down the middle of a leg, below the hem of shorts. */
function belowShorts(body, hem = 0.65) {
  const { picture } = underlayOf(body, 'trousers', { fit: { ...NO_FIT, hem } });
  const { hip, knee, ankle } = body.pose;
  return (position, side = 'left') =>
    colourAt(
      picture,
      position < 1
        ? between(hip[side], knee[side], position)
        : between(knee[side], ankle[side], position - 1),
    );
}

describe('a painted leg', () => {
  it('lies in the shadow of the new hem', () => {
    const [under, clear] = [0.75, 0.52].map((hem) => belowShorts(dummyBody(), hem)(0.77)[1]);
    expect(under).toBeLessThan(0.85 * clear);
  });

  it('has a knee that is no shinier than its shin', () => {
    const at = belowShorts(dummyBody());
    for (const position of [0.95, 0.98, 1.01, 1.06])
      expect(at(position)[1]).toBeLessThan(1.05 * at(1.35)[1]);
  });

  it('is less orange than a sunburnt face', () => {
    const SUNBURNT = [200, 115, 75];
    const plain = dummyBody();
    const body = repainted({ ...plain, skinTone: SUNBURNT }, (region, p) =>
      colourAt(plain.photo, p)[0] === COLOURS.skin[0] ? [region, SUNBURNT] : undefined,
    );
    const [red, , blue] = belowShorts(body)(1.4);
    expect(blue / red).toBeGreaterThan(1.15 * (SUNBURNT[2] / SUNBURNT[0]));
  });

  it('is hairy only below a beard', () => {
    const bearded = repainted(dummyBody(), (region, { y }) =>
      region === Region.Face && y > 84 ? [region, COLOURS.hair] : undefined,
    );
    const [hairy, smooth] = [bearded, dummyBody()].map((body) => {
      const at = belowShorts(body);
      const levels = steps(1.3, 1.6, 30).map((position) => at(position)[1]);
      return levels.slice(1).reduce((sum, level, n) => sum + Math.abs(level - levels[n]), 0);
    });
    expect(hairy).toBeGreaterThan(1.5 * smooth);
  });

  it('is darker where the worn trouser leg lay in shade', () => {
    const body = repainted(dummyBody(), (region, { x }) =>
      region === Region.LowerCloth
        ? [region, x < 240 ? [90, 90, 100] : [160, 160, 175]]
        : undefined,
    );
    const at = belowShorts(body);
    expect(at(1.4, 'left')[1]).toBeLessThan(0.85 * at(1.4, 'right')[1]);
  });
});

describe('a painted ankle', () => {
  it("goes into its own shoe, and not the other foot's that is raised beside it", () => {
    const body = repainted(dummyBody(), (_, { x, y }) => {
      const isOwn = Math.abs(x - 212) < 12 && y > 527;
      const isOthers = x > 221 && x < 245 && y > 498 && y < 540;
      return isOwn || isOthers ? [Region.Shoes, [150, 20, 20]] : undefined;
    });
    expect(isSkin(belowShorts(body)(1.9))).toBe(true);
  });
});
