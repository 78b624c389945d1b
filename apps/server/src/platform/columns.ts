import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const idColumn = () => uuid().primaryKey().defaultRandom();

/** Has no default, because every time comes from the injected clock. */
export const timeColumn = () => timestamp({ withTimezone: true, precision: 3 });

/** Orders a list, and is its cursor. */
export const seqColumn = () => bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity();

/** A sum in minor units. The largest cart is far past 32 bits, and well within a safe number. */
export const amountColumn = () => bigint({ mode: 'number' }).notNull();
