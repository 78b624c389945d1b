import { setTimeout as pause } from 'node:timers/promises';
import { idSchema } from '@ar-clothing/contract';
import { and, desc, eq, isNotNull, lt } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { shopTime, Table, type Decision, type OfficePage } from './office-page.tsx';
import { officeDecisions } from './tables.ts';

const DECISIONS_SHOWN = 100;
const WAIT_FOR_FIRST = { times: 50, everyMs: 100 };

type DecisionRow = typeof officeDecisions.$inferSelect;

const inWords = ({ did, personName }: DecisionRow) => [did, personName].filter(Boolean).join(' ');

const findDecision = async (db: Db, id: string) =>
  (await db.select().from(officeDecisions).where(eq(officeDecisions.id, id))).at(0);

/** Runs a form's action and records it. The same form sent again waits for that, and does nothing. */
export async function decideOnce(
  { db, clock }: Platform,
  form: Pick<DecisionRow, 'id' | 'adminEmail'>,
  act: () => Promise<Decision>,
): Promise<void> {
  const isThis = eq(officeDecisions.id, form.id);
  for (let waited = 0; waited < WAIT_FOR_FIRST.times; waited++) {
    const claimed = await db
      .insert(officeDecisions)
      .values({ ...form, decidedAt: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (claimed.length > 0) {
      const { did, person } = await act().catch(async (error: unknown) => {
        await db.delete(officeDecisions).where(isThis);
        throw error;
      });
      const record = { did, personId: person?.id, personName: person?.name };
      await db.update(officeDecisions).set(record).where(isThis);
      return;
    }
    if ((await findDecision(db, form.id))?.did) return;
    await pause(WAIT_FOR_FIRST.everyMs);
  }
  throw new ApiError('conflict', 'That was sent already. Check below whether it took effect');
}

export async function describeDecision(db: Db, id?: string): Promise<string | undefined> {
  const { data } = idSchema.safeParse(id);
  const decision = data && (await findDecision(db, data));
  return decision ? inWords(decision) : undefined;
}

/** The back office's part in deleting an account. */
export const decisionsDeletion = {
  async onErase(tx: Db, { id }: { id: string }) {
    await tx
      .update(officeDecisions)
      .set({ personId: null, personName: '(account deleted)' })
      .where(eq(officeDecisions.personId, id));
  },
};

export const decisionsPage = ({ db, settings }: Platform): OfficePage => ({
  slug: 'decisions',
  title: 'Past decisions',
  async render(query) {
    const before = Number(query.before);
    const isOlder = Number.isSafeInteger(before) ? lt(officeDecisions.seq, before) : undefined;
    const found = await db
      .select()
      .from(officeDecisions)
      .where(and(isNotNull(officeDecisions.did), isOlder))
      .orderBy(desc(officeDecisions.seq))
      .limit(DECISIONS_SHOWN + 1);
    return (
      <>
        <Table
          empty="Nothing has been decided yet."
          headings={['When', 'Decision', 'By']}
          rows={found
            .slice(0, DECISIONS_SHOWN)
            .map((row) => [shopTime(row.decidedAt, settings), inWords(row), row.adminEmail])}
        />
        {found.length > DECISIONS_SHOWN && (
          <p>
            <a href={`?before=${found[DECISIONS_SHOWN - 1].seq}`}>Older decisions</a>
          </p>
        )}
      </>
    );
  },
});
