import type { Approval } from '@ar-clothing/contract';
import { and, asc, desc, eq, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { ApiError } from '../../platform/errors.ts';
import type { Platform, ShopSettings } from '../../platform/platform.ts';
import { Action, ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import type { DeletionPart } from './deletion.ts';
import { users, type UserRow } from './tables.ts';

const isApplicant = and(ne(users.role, 'customer'), isNull(users.closedAt));
const isWaiting = and(isApplicant, eq(users.approval, 'pending'));

const mentions = (text: string) =>
  sql`strpos(lower(concat_ws(' ', ${users.email}, ${users.name}, ${users.shopName})), lower(${text})) > 0`;

const listUsers = (db: Db, filter: SQL | undefined, order: SQL) =>
  db.select().from(users).where(filter).orderBy(order).limit(ROWS_SHOWN);

const HEADINGS = ['Name', 'E-mail', 'Role', 'Signed up'];
const cellsOf = ({ name, email, role, createdAt }: UserRow, settings: ShopSettings) => [
  name,
  email,
  role,
  shopTime(createdAt, settings),
];

const decide =
  (db: Db, from: Approval, to: Approval, did: string, ending: DeletionPart[] = []) =>
  (id: string) =>
    db.transaction(async (tx) => {
      const [user] = await tx
        .update(users)
        .set({ approval: to })
        .where(and(eq(users.id, id), eq(users.approval, from), isApplicant))
        .returning();
      if (!user) {
        const state = from === 'pending' ? 'waiting' : from;
        throw new ApiError('conflict', `That account is no longer ${state}`);
      }
      for (const part of ending) await part.onRequest?.(tx, user);
      return { did: `${did} the ${user.role}`, person: { id, name: user.name } };
    });

export const approvalsPage = ({ db, settings }: Platform): OfficePage => ({
  slug: 'approvals',
  title: 'Approvals',
  waiting: () => db.$count(users, isWaiting),
  actions: {
    approve: decide(db, 'pending', 'approved', 'Approved'),
    reject: decide(db, 'pending', 'rejected', 'Rejected'),
  },
  async render() {
    const waiting = await listUsers(db, isWaiting, asc(users.createdAt));
    return (
      <>
        <Table
          empty="No account is waiting for approval."
          headings={[...HEADINGS, 'Decision']}
          rows={waiting.map((user) => [
            ...cellsOf(user, settings),
            <>
              <Action name="approve" id={user.id} label="Approve" />
              <Action name="reject" id={user.id} label="Reject" secondary />
            </>,
          ])}
        />
        <p>
          A decision can be reversed under <a href="/admin/accounts">Accounts</a>.
        </p>
      </>
    );
  },
});

/** A withdrawn account's trade ends as a deleted one's does, through the first step of `trade`. */
export const accountsPage = ({ db, settings }: Platform, trade: DeletionPart[]): OfficePage => ({
  slug: 'accounts',
  title: 'Accounts',
  actions: {
    withdraw: decide(db, 'approved', 'rejected', 'Withdrew the approval of', trade),
    reconsider: decide(db, 'rejected', 'approved', 'Reversed the rejection of'),
  },
  async render({ q = '' }) {
    const filter = and(isApplicant, ne(users.approval, 'pending'), mentions(q));
    const decided = await listUsers(db, filter, desc(users.createdAt));
    return (
      <>
        <p>
          Withdrawing a retailer's approval archives their products, and cancels and refunds their
          orders that are not yet picked up. A partner's job goes to Deliveries.
        </p>
        <form role="search">
          <p>
            <input
              type="search"
              name="q"
              value={q}
              aria-label="Name or e-mail"
              placeholder="Name or e-mail"
            />{' '}
            <button class="secondary">Find</button>
          </p>
        </form>
        <Table
          empty={q ? 'No account matches.' : 'No retailer or partner has been decided on yet.'}
          headings={[...HEADINGS, 'Status', 'Reverse']}
          rows={decided.map((user) => [
            ...cellsOf(user, settings),
            user.approval,
            user.approval === 'approved' ? (
              <Action name="withdraw" id={user.id} label="Withdraw approval" secondary />
            ) : (
              <Action name="reconsider" id={user.id} label="Approve after all" secondary />
            ),
          ])}
        />
      </>
    );
  },
});
