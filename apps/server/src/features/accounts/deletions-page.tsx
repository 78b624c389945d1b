import { desc, eq } from 'drizzle-orm';
import type { Platform } from '../../platform/platform.ts';
import { ROWS_SHOWN, shopTime, Table, type OfficePage } from '../admin/office-page.tsx';
import { deletionRequests, users } from './tables.ts';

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
