import { randomInt, randomUUID } from 'node:crypto';
import {
  DELIVERY,
  type AddressSnapshot,
  type CartGroup,
  type CartLine,
} from '@ar-clothing/contract';
import type { Db } from '../../platform/database.ts';
import { orderEvents, orderLines, orders, type PaymentRow } from './tables.ts';

const status = 'pending_payment' as const;

const newDeliveryCode = () =>
  String(randomInt(10 ** DELIVERY.codeLength)).padStart(DELIVERY.codeLength, '0');

/** Writes one unpaid order for each retailer's part of a cart. */
export async function placeOrders(
  tx: Db,
  at: Date,
  { ref, customerId, currency }: PaymentRow,
  groups: CartGroup<CartLine>[],
  addressSnapshot: AddressSnapshot,
): Promise<void> {
  const shared = { customerId, currency, addressSnapshot, status, createdAt: at, updatedAt: at };
  const placed = groups.map((group) => ({
    ...group,
    ...shared,
    id: randomUUID(),
    paymentRef: ref,
    deliveryCode: newDeliveryCode(),
  }));

  const events = placed.map(({ id }) => ({ orderId: id, status, at }));
  const lines = placed.flatMap((order) =>
    order.lines.map((line, sort) => ({
      ...line,
      orderId: order.id,
      sort,
      nameSnapshot: line.name,
    })),
  );

  await tx
    .with(
      tx.$with('placed').as(tx.insert(orders).values(placed)),
      tx.$with('logged').as(tx.insert(orderEvents).values(events)),
    )
    .insert(orderLines)
    .values(lines);
}
