import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, seqColumn, timeColumn } from '../../platform/columns.ts';

export const admins = pgTable('admins', {
  id: idColumn(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
});

export const adminSessions = pgTable('admin_sessions', {
  tokenHash: text().primaryKey(),
  adminId: uuid()
    .notNull()
    .references(() => admins.id, { onDelete: 'cascade' }),
  expiresAt: timeColumn().notNull(),
});

/** One row for each form sent, written before its action runs. The id is the form's own. */
export const officeDecisions = pgTable(
  'office_decisions',
  {
    id: uuid().primaryKey(),
    seq: seqColumn(),
    decidedAt: timeColumn().notNull(),
    adminEmail: text().notNull(),
    /** Null until the action has succeeded. */
    did: text(),
    personId: uuid(),
    personName: text(),
  },
  (table) => [index().on(table.seq), index().on(table.personId)],
);
