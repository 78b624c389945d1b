import { type Body, Region } from '../../../body/types.ts';
import { maskOfLabels } from '../../../raster/create.ts';
import { open } from '../../../raster/morphology.ts';
import { eachCovered } from '../../../raster/runs.ts';
import { subset } from '../../../raster/sets.ts';
import { oncePerBody } from '../../once-per-body.ts';
import { colourOf, colourOfRegion, rgbGap } from '../pixels.ts';

/** In spans: nothing this thin near the ankle is part of a shoe. */
const THINNEST = 0.05;
/** In spans: a shoe's top is this wide, and curves down on both sides of its tongue. */
const SHOE_TOP = { halfWidth: 0.2, curve: 2 };
/** A boot's shaft is this many times nearer the shoe's colour than the hem's. */
const BOOT_LIKENESS = 2;

/** The body, with the bunched hem and shaded shin that passed for a shoe labelled as the lower garment. */
export const withTrueShoes = oncePerBody((body: Body): Body => {
  const { photo, regions, pose, span } = body;
  const { left, right } = pose.ankle;
  const shoes = maskOfLabels(regions, Region.Shoes);
  const [ofShoes, ofHem] = [Region.Shoes, Region.LowerCloth].map((region) =>
    colourOfRegion(body, region),
  );
  const fromAnkle = (x: number, y: number) => {
    const ankle = Math.abs(x - left.x) < Math.abs(x - right.x) ? left : right;
    return { aside: Math.abs(x - ankle.x) / span, below: (y - ankle.y) / span };
  };
  const likely = subset(shoes, (i, x, y) => {
    const { aside, below } = fromAnkle(x, y);
    if (aside > SHOE_TOP.halfWidth || below > SHOE_TOP.curve * aside * aside) return true;
    // Above the ankle, only a boot goes on in the shoe's own colour.
    const colour = colourOf(photo, i);
    return rgbGap(colour, ofHem) > BOOT_LIKENESS * rgbGap(colour, ofShoes);
  });
  const thick = open(likely, THINNEST * span);
  const labels = new Uint8Array(regions.data);
  eachCovered(shoes, (i, x, y) => {
    if (!thick.data[i] && fromAnkle(x, y).below < 2 * THINNEST) labels[i] = Region.LowerCloth;
  });
  return { ...body, regions: { ...regions, data: labels } };
});
