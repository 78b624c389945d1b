import { smoothstep } from '../../geometry/scalar.ts';
import { piecesOf } from '../../raster/components.ts';
import { invert, maskOfLabels, newMask } from '../../raster/create.ts';
import { dilate } from '../../raster/morphology.ts';
import { paintRuns } from '../../raster/runs.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { ALL_PARTS, GARMENTS, Part } from '../parser/parts.ts';
import { spanOf, spineAxes } from '../skeleton.ts';
import type { Pose } from '../types.ts';
import { bestBy, eachAcrossBorder, type Piece, piecesOfLabels, spreadOver } from './pieces.ts';

/** In spans: how deep a strip of cells, each e times likelier, it takes to hold a border. */
const BORDER_COST = { sharp: 0.008, vague: 0.03, onCloth: 0.3, atHem: 0.7, layered: 1.5 };
/** How far the chances swing within two cells either side of a border. */
const SWING = { vague: 0.35, sharp: 0.8 };
/** A false bag stays as a scrap over the new garment, so cloth starts this far ahead of one. */
const CLOTH_OVER_CARRIED = 0.7;
const HANGING: number[] = [Part.Hair, Part.Scarf];
/** Down the spine: those hang from at least this high. */
const HANGS_FROM = 0.1;
/** In spans: what lies further than this from the person is not theirs. */
const APART = 0.06;
const ROUNDS = 3;
const MOST_SAMPLES = 300;

const isGarment = (part: number) => GARMENTS.includes(part);

/** A cell's likeliest garment, and the chance that it is any. */
function clothAt(chances: Field[], i: number): { garment: number; chance: number } {
  let [garment, chance] = [GARMENTS[0], 0];
  for (const part of GARMENTS) {
    chance += chances[part].data[i];
    if (chances[part].data[i] > chances[garment].data[i]) garment = part;
  }
  return { garment, chance };
}

/** Cloth competes as one, since the parser is often surer of it than of which garment it is. */
function likeliestParts(chances: Field[]): Mask {
  const parts = newMask(chances[0]);
  for (let i = 0; i < parts.data.length; i++) {
    if (chances[Part.Background].data[i] > 0.5) continue;
    const { garment, chance } = clothAt(chances, i);
    let best = chance;
    parts.data[i] = garment;
    for (const part of ALL_PARTS) {
      if (chances[part].data[i] <= best) continue;
      best = chances[part].data[i];
      parts.data[i] = part;
    }
  }
  return parts;
}

function vagueBorderCost(own: number, other: number): number {
  if (!isGarment(other)) return BORDER_COST.vague;
  if (own === Part.Carried || own === Part.Scarf) return BORDER_COST.onCloth;
  if (!isGarment(own)) return BORDER_COST.vague;
  return own === Part.Lower || other === Part.Lower ? BORDER_COST.atHem : BORDER_COST.layered;
}

/** A piece keeps its part only if its cells' lead pays for its border with each neighbour. */
function partFor(piece: Piece, parts: Mask, chances: Field[], pose: Pose): number {
  const [span, own] = [spanOf(pose), chances[piece.label].data];
  const isCarried = piece.label === Part.Carried;
  const savings = new Map<number, number>();
  eachAcrossBorder(piece, parts, (inside, step, other) => {
    const theirs = chances[other].data;
    const shareAt = (i: number) => own[i] / (own[i] + theirs[i] + 1e-9);
    const swing = shareAt(inside - step) - shareAt(inside + 2 * step) || 0;
    const vague = vagueBorderCost(piece.label, other);
    const cost = BORDER_COST.sharp + vague * smoothstep(SWING.sharp, SWING.vague, swing);
    savings.set(other, (savings.get(other) ?? 0) + cost * span);
  });
  const [{ from, y }] = piece.runs;
  const isAdrift = HANGING.includes(piece.label) && spineAxes(pose).down(from, y) > HANGS_FROM;
  const sampled = spreadOver(piece, parts.width, MOST_SAMPLES);
  const merit = (part: number) => {
    if (part === piece.label && isAdrift) return -Infinity;
    // Against anything but another garment, a garment has the chance of all cloth.
    const isPooled = isGarment(part) && !isGarment(piece.label);
    const lead = isCarried && isPooled ? CLOTH_OVER_CARRIED : 0;
    const sum = sampled.reduce(
      (total, i) =>
        total + Math.log(1e-3 + (isPooled ? clothAt(chances, i).chance : chances[part].data[i])),
      0,
    );
    return (savings.get(part) ?? 0) + piece.area * (lead + sum / sampled.length);
  };
  return bestBy([piece.label, ...savings.keys()], merit)!;
}

/** Gives each cell a part, so that worn things come out whole. Changes `chances` to agree. */
export function settlePieces(chances: Field[], pose: Pose): Mask {
  const parts = likeliestParts(chances);
  const first = parts.data.slice();
  const { data } = parts;
  for (let round = 0; round < ROUNDS; round++) {
    for (const piece of piecesOfLabels(parts, ALL_PARTS).filter(
      ({ label, touchesFrame }) => label !== Part.Background || !touchesFrame,
    )) {
      paintRuns(parts, piece.runs, partFor(piece, parts, chances, pose));
    }
  }
  const islands = piecesOf(
    dilate(invert(maskOfLabels(parts, Part.Background)), APART * spanOf(pose)),
  );
  const largest = Math.max(...islands.map(({ area }) => area));
  for (const { runs, area } of islands)
    if (area < largest / 4) paintRuns(parts, runs, Part.Background);

  const move = (i: number, from: number, to: number) => {
    if (from === to) return;
    chances[to].data[i] += chances[from].data[i];
    chances[from].data[i] = 0;
  };
  for (let i = 0; i < data.length; i++) {
    if (first[i] === Part.Background && chances[Part.Background].data[i] > 0.99) continue;
    move(i, first[i], data[i]);
    const garment = isGarment(data[i]) ? data[i] : clothAt(chances, i).garment;
    for (const part of GARMENTS) move(i, part, garment);
  }
  return parts;
}
