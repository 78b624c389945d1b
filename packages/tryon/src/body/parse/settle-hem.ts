import { clamp } from '../../geometry/scalar.ts';
import { boundsOf, crop, eachInBox } from '../../raster/box.ts';
import { maskOfLabels } from '../../raster/create.ts';
import type { LabPlanes } from '../../raster/lab.ts';
import { dilate } from '../../raster/morphology.ts';
import { intersection, union } from '../../raster/sets.ts';
import type { Field, Mask } from '../../raster/types.ts';
import { Material } from './material.ts';
import type { Scene } from './scene.ts';

/** In spans: how far a pixel's vote carries over even cloth. */
const CARRY = 0.25;
/** In CIE76: a step of `grain` is no edge, and each `edge` beyond that weakens a vote by 1/e. */
const STEP = { grain: 1, edge: 4 };
/** A pixel votes with at most this lead in score, and keeps its label with a lead above the other. */
const LEAD = { vote: 6, sure: 9 };

/** For each pixel of cloth, the share of a vote that comes over from the pixel `stride` before it. */
function linksOf({ l, a, b }: LabPlanes, cloth: Mask, stride: number, span: number): Float32Array {
  const links = new Float32Array(cloth.data.length);
  for (let i = stride; i < links.length; i++) {
    const j = i - stride;
    if (!cloth.data[i] || !cloth.data[j] || (stride === 1 && i % cloth.width === 0)) continue;
    const squared =
      (l.data[i] - l.data[j]) ** 2 + (a.data[i] - a.data[j]) ** 2 + (b.data[i] - b.data[j]) ** 2;
    links[i] = Math.exp(
      -1 / (CARRY * span) - Math.max(0, Math.sqrt(squared) - STEP.grain) / STEP.edge,
    );
  }
  return links;
}

/** Adds to each vote those that reach it along its row or column. */
function spread(votes: Float32Array, links: Float32Array, stride: number): Float32Array {
  const [before, after] = [votes.slice(), votes.slice()];
  for (let i = stride; i < votes.length; i++) before[i] += links[i] * before[i - stride];
  for (let i = votes.length - stride - 1; i >= 0; i--)
    after[i] += links[i + stride] * after[i + stride];
  for (let i = 0; i < votes.length; i++) before[i] += after[i] - votes[i];
  return before;
}

/**
 * Lets each patch of even cloth vote on which garment it is, so that the two meet at an edge in the
 * picture, or else along a smooth line. `lead` is the top's score less the lower garment's. In place.
 */
export function settleHem({ colours, span }: Scene, labels: Mask, lead: Field): void {
  const [upper, lower] = [Material.Upper, Material.Lower].map((k) => maskOfLabels(labels, k));
  const box = boundsOf(intersection(dilate(upper, 1), lower), 2 * CARRY * span);
  if (!box) return;
  const cloth = crop(union(upper, lower), box);
  const inBox = { l: crop(colours.l, box), a: crop(colours.a, box), b: crop(colours.b, box) };
  const leads = crop(lead, box).data;
  let votes: Float32Array = leads.map((each) => clamp(each, -LEAD.vote, LEAD.vote));
  const passes = [1, box.width].map((stride) => ({
    stride,
    links: linksOf(inBox, cloth, stride, span),
  }));
  for (const { stride, links } of [...passes, passes[0]]) votes = spread(votes, links, stride);
  eachInBox(box, labels, (i, inScene) => {
    if (cloth.data[i] && Math.abs(leads[i]) < LEAD.sure)
      labels.data[inScene] = votes[i] > 0 ? Material.Upper : Material.Lower;
  });
}
