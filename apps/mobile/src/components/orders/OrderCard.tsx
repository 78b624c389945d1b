import { formatMoney, type Order, orderLabel } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface, StatusChip, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { counted, lineDetail, parcelNews, type Standpoint, statusLook } from '@/utils/orders';
import { formatMoment } from '@/utils/time';
import { ItemRow } from './ItemRow';

const LINES_SHOWN = 3;

type HeadingProps = { order: Order; standpoint: Standpoint };

export function OrderHeading({ order, standpoint }: HeadingProps) {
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
      <StatusChip {...statusLook(order, standpoint)} />
    </View>
  );
}

type Props = HeadingProps & {
  onPress: () => void;
  children?: ReactNode;
};

export function OrderCard({ order, standpoint, onPress, children }: Props) {
  const { lines, refund } = order;
  const { isRetailer } = standpoint;
  const party = isRetailer ? (order.addressSnapshot?.name ?? 'Deleted account') : order.shopName;
  const news = isRetailer && parcelNews(order);
  return (
    <Surface>
      <Touchable onPress={() => onPress()} style={styles.body}>
        <OrderHeading order={order} standpoint={standpoint} />
        {lines.slice(0, LINES_SHOWN).map((line) => (
          <ItemRow
            key={line.variantId}
            coverKey={line.coverKey}
            name={line.nameSnapshot}
            detail={lineDetail(line)}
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
        {!!news && <Text color="body">{news}</Text>}
      </Touchable>
      {children}
    </Surface>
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
