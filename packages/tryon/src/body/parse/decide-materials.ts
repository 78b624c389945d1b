import { boxBlur } from '../../raster/blur.ts';
import { keepComponents } from '../../raster/components.ts';
import { fieldOf, maskOfLabels, newMask } from '../../raster/create.ts';
import { distanceTo } from '../../raster/distance.ts';
import { fillUnknown } from '../../raster/fill.ts';
import { toLab } from '../../raster/lab.ts';
import { erode } from '../../raster/morphology.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { claimsOf } from './claims.ts';
import { dropIslands } from './drop-islands.ts';
import type { Evidence } from './gather-evidence.ts';
import { reclaimLostCorners } from './lost-corners.ts';
import { Material, MATERIALS, UNDECIDED } from './material.ts';
import { paletteOf } from './palette.ts';
import type { Scene } from './scene.ts';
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

/** Pixels that one material alone claims. */
function sureLabels(scene: Scene, claims: Field[]): Mask {
  const labels = newMask(scene);
  for (let i = 0; i < labels.data.length; i++) {
    let [sure, claimants] = [UNDECIDED, 0];
    for (let k = 0; k < claims.length; k++) {
      if (claims[k].data[i] > 0) claimants++;
      if (claims[k].data[i] > 1.5) sure = k;
    }
    const isDoubtful = sure === Material.Background && scene.outline.data[i] > 0;
    labels.data[i] = claimants === 1 && !isDoubtful ? sure : UNDECIDED;
  }
  return labels;
}

function scoreMaterial(
  scene: Scene,
  material: number,
  claim: Field,
  sure: Mask,
  { skin, likeness }: Evidence,
) {
  const { bins, span } = scene;
  if (!sure.data.includes(material)) return fieldOf(scene, () => -Infinity);
  const patches = keepComponents(
    maskOfLabels(sure, material),
    ({ area }) => area > LEAST_PATCH * span * span,
  );
  const palette = paletteOf(bins, (i) => patches.data[i] > 0);
  const unseen = COLOUR_WEIGHT * Math.log(LEAST_SHARE);
  for (let bin = 0; bin < palette.length; bin++)
    palette[bin] = palette[bin]
      ? COLOUR_WEIGHT * Math.log(LEAST_SHARE + Math.min(palette[bin], MOST_SHARE))
      : unseen;
  const away = distanceTo(patches).data;
  const isSkin = material === Material.Skin;

  const score = fieldOf(scene, (i) => {
    const colour = palette[bins[i]] + (isSkin ? 4 * skin.data[i] - 1.5 : 0);
    // Backdrop, and what looks like skin, may show far from any that is sure.
    const reach =
      material === Material.Background || (isSkin && likeness.data[i] > 0.05) ? 0.15 : 1;
    return claim.data[i] + colour - DISTANCE_COST * Math.min(away[i] / span, reach);
  });
  return boxBlur(score, 1);
}

/** Opens the gaps beside arms and between legs, which every model tends to bridge. */
function favourBackdrop(scene: Scene, sure: Mask, person: Field, score: Float32Array): void {
  const { picture, colours } = scene;
  const expected = toLab(fillUnknown(picture, erode(maskOfLabels(sure, Material.Background), 2)));
  const misfit = boxBlur(
    fieldOf(scene, (i) => {
      const l = colours.l.data[i] - expected.l.data[i];
      const a = colours.a.data[i] - expected.a.data[i];
      const b = colours.b.data[i] - expected.b.data[i];
      return Math.min((l * l + a * a + b * b) / BACKDROP.spread ** 2, 8);
    }),
    1,
  );
  for (let i = 0; i < score.length; i++) {
    const fit = Math.exp(-misfit.data[i] / 2);
    score[i] += BACKDROP.bonus * fit - BACKDROP.penalty;
    if (person.data[i] > 0 && fit < ON_PERSON.fit) score[i] -= ON_PERSON.penalty;
  }
}

/** Gives each pixel the material with the best sum of claim, colour and nearness. */
export function decideMaterials(scene: Scene, evidence: Evidence): Mask {
  const claims = claimsOf(scene, evidence);

  const sure = sureLabels(scene, claims);
  const scores = MATERIALS.map((k) => scoreMaterial(scene, k, claims[k], sure, evidence).data);
  favourBackdrop(scene, sure, evidence.person, scores[Material.Background]);
  const labels = newMask(scene);
  for (let i = 0; i < labels.data.length; i++) {
    let best = 0;
    for (let k = 1; k < scores.length; k++) if (scores[k][i] > scores[best][i]) best = k;
    labels.data[i] = best;
  }
  dropIslands(scene, labels, claims, evidence.likeness);
  reclaimLostCorners(scene, labels);
  claimWaistband(scene, labels, claims[Material.Upper]);
  return labels;
}
