import { hangsFromShoulders } from '@ar-clothing/contract';
import { newMask } from '../../raster/create.ts';
import { paintRuns, runsOf, runsWithin } from '../../raster/runs.ts';
import { above } from '../../raster/sets.ts';
import type { Underlay, UnderlayRequest } from '../types.ts';
import type { Canvas } from './canvas.ts';
import { carryLowerUp } from './fill/carry-up.ts';
import { cleanEdges } from './fill/clean-edges.ts';
import { eraseToBackdrop } from './fill/erase.ts';
import { fillCracks } from './fill/fill-cracks.ts';
import { liftSleeves } from './fill/lift-sleeves.ts';
import { restoreStrands } from './fill/strands.ts';
import { inFrontOf } from './in-front.ts';
import { plainColoursOf } from './plain-colours.ts';
import { planUnderlay } from './plan.ts';
import { legPainter } from './skin/bare-legs.ts';
import { upperBodyPainter } from './skin/bare-upper.ts';
import { laySkin } from './skin/lay-skin.ts';
import { withEvenHem } from './worn/even-hem.ts';
import { measureHem } from './worn/new-hem.ts';
import { withScraps } from './worn/scraps.ts';
import { sortWorn } from './worn/sort-worn.ts';
import { withTrueShoes } from './worn/true-shoes.ts';
import { hoodOf } from './worn/worn-neck.ts';

/** The photo as it would be beneath the new garment. */
export function makeUnderlay(asked: UnderlayRequest): Underlay {
  const isUpper = hangsFromShoulders(asked.cut.kind);
  const sorted = { ...asked, body: isUpper ? withScraps(asked.body) : withEvenHem(asked.body) };
  const plan = planUnderlay(sorted);
  const body = plan.paintsLegs ? withTrueShoes(sorted.body) : sorted.body;
  const request = { ...asked, body };
  const hem = measureHem(request);
  const fates = sortWorn(request, plan, hem);
  const erased = runsOf(fates);
  const gone = paintRuns(newMask(fates), erased);
  const hidden = above(request.cover, 254);
  const canvas: Canvas = {
    picture: { ...body.photo, data: new Uint8Array(body.photo.data) },
    gone,
    bared: runsWithin(erased, hidden, false),
    hidden,
    backdrop: { ...gone, data: new Uint8Array(gone.data) },
    repainted: newMask(gone),
    paintedFront: newMask(gone),
  };

  eraseToBackdrop(canvas, body);
  if (!plan.keepsTail) carryLowerUp(canvas, request, fates, hem);
  if (isUpper && plan.keepsSleeves) liftSleeves(canvas, body, fates);
  const { cloth, underLayer } = plainColoursOf(request);
  if (plan.paintsLegs) laySkin(canvas, request, legPainter(request, underLayer));
  if (!plan.keepsNeck) {
    laySkin(canvas, request, upperBodyPainter(request, plan.paintedArms, underLayer));
  }
  if (isUpper) restoreStrands(canvas, request, plan);
  fillCracks(canvas, request, cloth);
  cleanEdges(canvas, body);
  const inFront = inFrontOf(request, fates, canvas.paintedFront);
  return {
    picture: canvas.picture,
    inFront,
    backdrop: canvas.backdrop,
    hood: plan.hoodIsOver ? hoodOf(body) : undefined,
  };
}
