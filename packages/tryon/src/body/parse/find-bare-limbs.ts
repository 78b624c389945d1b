import { add, distance, type Point, scale, subtract, turned, unit } from '../../geometry/point.ts';
import { atIndex } from '../../geometry/polyline.ts';
import { steps } from '../../geometry/series.ts';
import { inFrame } from '../../raster/resample.ts';
import type { Field } from '../../raster/types.ts';
import { onTorso } from '../skeleton.ts';
import type { Joint } from '../types.ts';
import { chestPoints } from './find-top.ts';
import { absent } from './logits.ts';
import { readAt, type Scene } from './scene.ts';

/** Skin is sought this many spans to either side of a bone, which may be a little misplaced. */
const SEARCH_REACH = { seen: 0.15, hidden: 0.27 };
const STEP = 0.05;
/** A place counts towards a bare stretch when its skin likeness is above this. */
const BARE_LIKENESS = 0.4;
/** The least total excess over that: less is a print or a glint. */
const LEAST_EVIDENCE = 0.7;

interface Place {
  at: number;
  centre: Point;
  where: Point;
  likeness: number;
}

export interface BareStretch {
  /** Where along the bones the skin starts. */
  from: number;
  points: Point[];
  /** A point on the cloth just before it. */
  cloth?: Point;
}

/** The run of places with the most evidence, and then the best runs to either side of it. */
function stretchesOf(places: Place[]): BareStretch[] {
  let best = { first: 0, last: 0, evidence: 0 };
  for (let last = 0, first = 0, evidence = 0; last < places.length; last++) {
    if (evidence <= 0) [first, evidence] = [last, 0];
    evidence += places[last].likeness - BARE_LIKENESS;
    if (evidence > best.evidence) best = { first, last, evidence };
  }
  if (best.evidence < LEAST_EVIDENCE) return [];
  const bare = places.slice(best.first, best.last + 1).filter((p) => p.likeness > BARE_LIKENESS);
  const before = places[best.first - 4];
  const picks = steps(0.12, 0.88, Math.min(5, Math.ceil(bare.length / 6)) + 1);
  const points = picks.map((share) => bare[Math.floor(share * bare.length)].where);
  return [
    ...stretchesOf(places.slice(0, best.first)),
    {
      from: places[best.first].at,
      points,
      cloth: before?.likeness < 0.1 ? before.centre : undefined,
    },
    ...stretchesOf(places.slice(best.last + 1)),
  ];
}

/** The stretches of a limb, between two places on it, that look like skin. */
export function findBareStretches(
  scene: Scene,
  skin: Field,
  bones: Joint[],
  [start, end]: [number, number],
): BareStretch[] {
  const reach = bones[1].visibility > 0.5 ? SEARCH_REACH.seen : SEARCH_REACH.hidden;
  const places = steps(start, end, Math.round((end - start) / STEP) + 1).map((at) => {
    const centre = atIndex(bones, at);
    const across = turned(unit(subtract(atIndex(bones, at + STEP), centre)));
    const [best] = steps(-1, 1, 17)
      .map((offset) => {
        const where = add(centre, scale(across, offset * reach * scene.span));
        const likeness = inFrame(scene, where) ? readAt(skin, where) : 0;
        return { at, centre, where, likeness: likeness * (1 - 0.25 * offset * offset) };
      })
      .sort((a, b) => b.likeness - a.likeness);
    return best;
  });

  return stretchesOf(places);
}

export async function segmentBare(scene: Scene, stretches: BareStretch[]): Promise<Field> {
  const inside = stretches.flatMap(({ points }) => points);
  if (inside.length === 0) return absent(scene);
  const outside = [...chestPoints(scene).slice(0, 1), onTorso(scene.pose, 0, 1)].filter((cloth) =>
    inside.every((skin) => distance(skin, cloth) > 0.3 * scene.span),
  );
  const cuffs = stretches.flatMap(({ cloth }) => cloth ?? []);
  return scene.segment({ inside, outside: [...outside, ...cuffs] });
}
