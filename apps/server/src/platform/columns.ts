import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default, because every time comes from the injected clock. */
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Orders a list, and is its cursor. */
export const seqColumn = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();
