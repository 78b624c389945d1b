import { boxBlur } from '../../raster/blur.ts';
import { boundsOf, type Box, crop, paste } from '../../raster/box.ts';
import { keepComponents } from '../../raster/components.ts';
import { maskOfLabels, newField, newMask } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { type LabPlanes, toLab } from '../../raster/lab.ts';
import { erode } from '../../raster/morphology.ts';
import { runsOf } from '../../raster/runs.ts';
import type { Field, Mask, Size } from '../../raster/types.ts';
import { openArmGaps } from './arm-gaps.ts';
import { claimsOf, reachOf } from './claims.ts';
import { dropIslands } from './drop-islands.ts';
import type { Evidence } from './gather-evidence.ts';
import { findGapsByHead } from './head-gaps.ts';
import { absent } from './logits.ts';
import { reclaimLostCorners } from './lost-corners.ts';
import { Material, MATERIALS, UNDECIDED } from './material.ts';
import { paletteOf } from './palette.ts';
import type { Scene } from './scene.ts';
import { settleHem } from './settle-hem.ts';
import { findSkinLobes } from './skin-lobes.ts';
import { claimWaistband } from './waistband.ts';

/** Score for having just the colour that the backdrop should have there, and its spread in CIE76. */
const BACKDROP = { bonus: 8, penalty: 1.5, spread: 2.2 };
/** Score lost by backdrop of quite another colour than that, where the person's prompt reached. */
const ON_PERSON = { penalty: 4, fit: 0.03 };
/** The score of a colour is the log of its share in a palette, held between these. */
const LEAST_SHARE = 0.0005;
const MOST_SHARE = 0.15;
const COLOUR_WEIGHT = 1.1;
/** Score lost for each span between a pixel and the nearest sure one of a material. */
const DISTANCE_COST = 14;
/** Sure patches smaller than this, in square spans, are noise. */
const LEAST_PATCH = 0.004;

/** In spans: no material is sought further than this from where it is sure. */
const FURTHEST = 0.6;

/** Pixels that one material alone claims. */
function sureLabels(scene: Scene, claims: Field[], reach: Mask): Mask {
  const labels = newMask(scene);
  for (const { y, from, to } of runsOf(reach)) {
    for (let x = from, i = y * reach.width + from; x < to; x++, i++) {
      let sure: number = UNDECIDED;
      let claimants = 0;
      for (let k = 0; k < claims.length; k++) {
        if (claims[k].data[i] > 0) claimants++;
        if (claims[k].data[i] > 1.5) sure = k;
      }
      const isDoubtful = sure === Material.Background && scene.outline.data[i] > 0;
      labels.data[i] = claimants === 1 && !isDoubtful ? sure : UNDECIDED;
    }
  }
  return labels;
}

/** A material's score in a box, beyond which it has none. */
interface Score {
  box: Box;
  values: Float32Array;
}

function scoreMaterial(
  scene: Scene,
  material: number,
  claim: Field,
  sure: Mask,
  { skin, likeness }: Evidence,
  frame: Box,
): Score | undefined {
  const { bins, span, width } = scene;
  const patches = keepComponents(
    maskOfLabels(sure, material),
    ({ area }) => area > LEAST_PATCH * span * span,
  );
  const isSkin = material === Material.Skin;
  const isBackdrop = material === Material.Background;
  const box = isSkin || isBackdrop ? frame : boundsOf(patches, FURTHEST * span);
  if (!box) return undefined;
  const palette = paletteOf(bins, patches);
  const colourScores = new Float32Array(palette.length);
  const score = distanceTo(crop(patches, box));
  const values = score.data;
  for (let y = 0, at = 0; y < box.height; y++) {
    for (let i = (box.top + y) * width + box.left, end = i + box.width; i < end; i++, at++) {
      const bin = bins[i];
      colourScores[bin] ||=
        COLOUR_WEIGHT * Math.log(LEAST_SHARE + Math.min(palette[bin], MOST_SHARE));
      const colour = colourScores[bin] + (isSkin ? 4 * skin.data[i] - 1.5 : 0);
      // Backdrop, and what looks like skin, may show far from any that is sure.
      const reach = isBackdrop || (isSkin && likeness.data[i] > 0.05) ? 0.15 : 1;
      values[at] = claim.data[i] + colour - DISTANCE_COST * Math.min(values[at] / span, reach);
    }
  }
  return { box, values: boxBlur(score, 1).data };
}

/** Opens the gaps beside arms and between legs, which every model tends to bridge. */
function favourBackdrop(
  scene: Scene,
  wall: LabPlanes,
  person: Field,
  { box, values }: Score,
): void {
  const { colours } = scene;
  const misfits = newField(scene);
  for (let i = 0; i < misfits.data.length; i++) {
    const l = colours.l.data[i] - wall.l.data[i];
    const a = colours.a.data[i] - wall.a.data[i];
    const b = colours.b.data[i] - wall.b.data[i];
    misfits.data[i] = Math.min((l * l + a * a + b * b) / BACKDROP.spread ** 2, 8);
  }
  const misfit = boxBlur(crop(misfits, box), 1).data;
  const someone = crop(person, box).data;
  for (let i = 0; i < values.length; i++) {
    const fit = misfit[i] > 7.9 ? 0.02 : Math.exp(-misfit[i] / 2);
    values[i] += BACKDROP.bonus * fit - BACKDROP.penalty;
    if (someone[i] > 0 && fit < ON_PERSON.fit) values[i] -= ON_PERSON.penalty;
  }
}

/** Gives the pixels within `reach` their best material. In place. */
function labelBest(labels: Mask, scores: (Score | undefined)[], reach: Mask): void {
  const best = absent(reach, -Infinity).data;
  for (const [material, score] of scores.entries()) {
    if (!score) continue;
    const { box, values } = score;
    for (let y = 0, at = 0; y < box.height; y++) {
      for (
        let i = (box.top + y) * reach.width + box.left, end = i + box.width;
        i < end;
        i++, at++
      ) {
        if (!reach.data[i] || values[at] <= best[i]) continue;
        best[i] = values[at];
        labels.data[i] = material;
      }
    }
  }
}

/** One score less another. */
function leadOf(size: Size, ...pair: (Score | undefined)[]): Field {
  const [lead, other] = pair.map((score) =>
    score
      ? paste(absent(size, -100), { ...score.box, data: score.values }, score.box)
      : absent(size, -100),
  );
  for (let i = 0; i < lead.data.length; i++) lead.data[i] -= other.data[i];
  return lead;
}

/** Gives each pixel the material with the best sum of claim, colour and nearness. */
export function decideMaterials(scene: Scene, evidence: Evidence): Mask {
  const reach = reachOf(scene, evidence);
  const claims = claimsOf(scene, evidence, reach);
  const sure = sureLabels(scene, claims, reach);
  const frame = boundsOf(reach, 1)!;
  const scores = MATERIALS.map((k) => scoreMaterial(scene, k, claims[k], sure, evidence, frame));
  const wall = toLab(fillUnknown(scene.picture, erode(maskOfLabels(sure, Material.Background), 2)));
  favourBackdrop(scene, wall, evidence.person, scores[Material.Background]!);
  const labels = newMask(scene);
  labelBest(labels, scores, reach);
  labelBest(labels, scores.with(Material.Skin, undefined), findSkinLobes(scene, labels, evidence));
  const byHead = [scores[Material.Background], scores[Material.Hair]];
  labelBest(labels, byHead, findGapsByHead(scene, labels, evidence.top));
  settleHem(scene, labels, leadOf(scene, scores[Material.Upper], scores[Material.Lower]));
  dropIslands(scene, labels, claims, evidence.likeness);
  openArmGaps(scene, labels, evidence.top, wall);
  reclaimLostCorners(scene, labels);
  claimWaistband(scene, labels, claims[Material.Upper]);
  return labels;
}
