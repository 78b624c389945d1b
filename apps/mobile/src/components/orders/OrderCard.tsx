import { formatMoney, type Order, orderLabel } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, StatusChip, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { counted, STATUS_LOOK } from '@/utils/orders';
import { formatMoment } from '@/utils/time';
import { ItemRow } from './ItemRow';

const LINES_SHOWN = 3;

export function OrderHeading({ order }: { order: Order }) {
  return (
    <View style={styles.spread}>
      <View>
        <Text variant="heading" color="heading">
          Order {orderLabel(order.id)}
        </Text>
        <Text variant="caption" color="muted">
          {formatMoment(order.createdAt)}
        </Text>
      </View>
      <StatusChip {...STATUS_LOOK[order.status]} />
    </View>
  );
}

type Props = {
  order: Order;
  /** Who is on the other side: the shop, or the customer. */
  party: string;
  onPress: () => void;
  children?: ReactNode;
};

export function OrderCard({ order, party, onPress, children }: Props) {
  const { lines, refund } = order;
  return (
    <Card>
      <Touchable onPress={() => onPress()} style={styles.body}>
        <OrderHeading order={order} />
        {lines.slice(0, LINES_SHOWN).map(({ variantId, coverKey, nameSnapshot, size, qty }) => (
          <ItemRow
            key={variantId}
            coverKey={coverKey}
            name={nameSnapshot}
            detail={`Size ${size} · Qty ${qty}`}
          />
        ))}
        {lines.length > LINES_SHOWN && (
          <Text color="muted">and {counted(lines.length - LINES_SHOWN, 'more item')}</Text>
        )}
        <View style={styles.foot}>
          <Text color="body" numberOfLines={1} style={styles.party}>
            {party}
          </Text>
          <Text variant="strong">{formatMoney(order.totalMinor, order.currency)}</Text>
        </View>
        {refund && (
          <Text variant="caption" color="muted" style={styles.refund}>
            {refund.status === 'refunded' ? 'Refunded' : 'Refund in progress'}
          </Text>
        )}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  foot: { flexDirection: 'row', gap: space.lg },
  party: { flex: 1 },
  refund: { marginTop: -space.md, textAlign: 'right' },
});
