import { and, asc, desc, eq, isNull } from 'drizzle-orm';
import { ApiError } from '../../platform/errors.ts';
import type { Platform } from '../../platform/platform.ts';
import { Action, ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import { deletionRequests, users } from './tables.ts';

const isWaiting = and(eq(users.approval, 'pending'), isNull(users.closedAt));

export function approvalsPage({ db, settings }: Platform): OfficePage {
  const decide = (approval: 'approved' | 'rejected') => async (id: string) => {
    const decided = await db
      .update(users)
      .set({ approval })
      .where(and(eq(users.id, id), isWaiting))
      .returning({ id: users.id });
    if (decided.length === 0) throw new ApiError('conflict', 'That account is no longer waiting');
  };

  return {
    slug: 'approvals',
    title: 'Approvals',
    waiting: () => db.$count(users, isWaiting),
    actions: { approve: decide('approved'), reject: decide('rejected') },
    async render() {
      const waiting = await db
        .select()
        .from(users)
        .where(isWaiting)
        .orderBy(asc(users.createdAt))
        .limit(ROWS_SHOWN);
      return (
        <Table
          empty="No account is waiting for approval."
          headings={['Name', 'E-mail', 'Role', 'Signed up', 'Decision']}
          rows={waiting.map(({ id, name, email, role, createdAt }) => [
            name,
            email,
            role,
            shopTime(createdAt, settings),
            <>
              <Action name="approve" id={id} label="Approve" />
              <Action name="reject" id={id} label="Reject" secondary />
            </>,
          ])}
        />
      );
    },
  };
}

export const deletionsPage = ({ db, settings }: Platform): OfficePage => ({
  slug: 'deletions',
  title: 'Deletion requests',
  async render() {
    const requests = await db
      .select({ request: deletionRequests, user: users })
      .from(deletionRequests)
      .innerJoin(users, eq(users.id, deletionRequests.userId))
      .orderBy(desc(deletionRequests.status), desc(deletionRequests.requestedAt))
      .limit(ROWS_SHOWN);
    return (
      <Table
        empty="Nobody has asked for deletion."
        headings={['Account', 'Role', 'Asked', 'Status']}
        rows={requests.map(({ request, user }) => [
          request.status === 'open' ? user.email : user.name,
          user.role,
          shopTime(request.requestedAt, settings),
          request.status,
        ])}
      />
    );
  },
});
