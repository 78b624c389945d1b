import { asc, type SQL } from 'drizzle-orm';
import type { Db } from '../../platform/database.ts';
import { payments, type PaymentRow } from './tables.ts';

/** Holds the matching payments until `tx` ends. Their unpaid orders change only under this lock. */
export const lockPayments = (tx: Db, where: SQL | undefined): Promise<PaymentRow[]> =>
  tx.select().from(payments).where(where).orderBy(asc(payments.ref)).for('no key update');
