import {
  hangsFromShoulders,
  LENGTHS_BY_KIND,
  USUAL_CUT,
  type GarmentCut,
  type GarmentQuery,
} from '@ar-clothing/contract';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { invalidField } from '../../platform/errors.ts';
import { garments, type GarmentRow } from './tables.ts';

const CHOICES = ['kind', 'sleeve', 'length'] as const;

/** A garment's cut, without the choices that the engine has yet to suggest. */
export function settledChoices(garment: GarmentRow): Partial<GarmentCut> {
  const isSettled = (choice: keyof GarmentCut) =>
    garment.engineVersion !== null || !garment.leftOpen.includes(choice);
  return Object.fromEntries(CHOICES.filter(isSettled).map((choice) => [choice, garment[choice]]));
}

function guessCut(given: Partial<GarmentCut>, likely: GarmentCut): GarmentCut {
  const { kind = likely.kind } = given;
  const usual = kind === likely.kind ? likely : USUAL_CUT[kind];
  const { sleeve = usual.sleeve, length = usual.length } = given;
  if (!LENGTHS_BY_KIND[kind].includes(length)) {
    throw invalidField('tryOn.length', `Choose a length from: ${LENGTHS_BY_KIND[kind].join(', ')}`);
  }
  return { kind, sleeve, length };
}

/**
 * The garment that answers a request, locked; a new one if none does. `likely` stands for the
 * choices left open until the engine has suggested them. The caller holds the retailer's lock.
 */
export async function findOrAdd(
  tx: Db,
  { imageKey, corrections = {}, ...choices }: GarmentQuery,
  likely: GarmentCut,
  draftUntil: Date | null,
): Promise<GarmentRow> {
  const hasNoSleeves = choices.kind && !hangsFromShoulders(choices.kind);
  const given = hasNoSleeves ? ({ ...choices, sleeve: 'none' } as const) : choices;
  const cut = guessCut(given, likely);
  const leftOpen = CHOICES.filter((choice) => !given[choice]);

  const candidates = await tx
    .select()
    .from(garments)
    .where(and(eq(garments.imageKey, imageKey), eq(garments.corrections, corrections)))
    .orderBy(desc(garments.confirmed), sql`${garments.draftUntil} nulls first`)
    .for('no key update');
  const known = candidates.find((garment) =>
    CHOICES.every((choice) =>
      given[choice]
        ? settledChoices(garment)[choice] === given[choice]
        : garment.leftOpen.includes(choice),
    ),
  );
  const [garment] = await (
    known
      ? tx
          .update(garments)
          .set({ draftUntil: known.draftUntil && draftUntil })
          .where(eq(garments.id, known.id))
      : tx.insert(garments).values({ imageKey, corrections, ...cut, leftOpen, draftUntil })
  ).returning();
  return garment;
}
