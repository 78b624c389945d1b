import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, timeColumn } from '../../platform/columns.ts';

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
