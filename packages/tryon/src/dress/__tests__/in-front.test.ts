import { expect, it } from 'vitest';
import { Region } from '../../body/types.ts';
import { add, distance, point } from '../../geometry/point.ts';
import { invert, newMask } from '../../raster/create.ts';
import { indexAt } from '../../raster/resample.ts';
import { along, repainted, underlayOf } from './beneath.ts';
import { dummyBody } from './dummy.ts';

it('keeps the shade on a forearm in front where the trousers beside it are darker still', () => {
  // Just outside the usual width of a forearm.
  const shade = add(along(dummyBody(), 'elbow', 'wrist', 0.5), point(-16, 0));
  const body = repainted(dummyBody(), (_, p) => {
    if (Math.abs(p.x - shade.x) > 14 || Math.abs(p.y - shade.y) > 14) return undefined;
    if (distance(p, shade) < 5) return [Region.LeftArm, [90, 58, 40]];
    return p.y > shade.y + 4 ? [Region.LowerCloth, [12, 12, 12]] : undefined;
  });
  const cover = invert(newMask(body.photo));
  const { inFront } = underlayOf(body, 'top', { cover });
  expect(inFront.data[indexAt(inFront, shade)]).toBe(255);
});
