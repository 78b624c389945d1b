import type { Amounts } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/components/ui';
import { colors, space } from '@/constants/theme';
import { useMoney } from '@/hooks/app/use-shop-config';

type Props = { amounts: Amounts & { currency?: string }; withTotal?: boolean };

/** What the lines above it come to. */
export function Sums({ amounts, withTotal }: Props) {
  const money = useMoney();
  const { itemsMinor, deliveryFeeMinor, totalMinor, currency } = amounts;
  return (
    <View style={styles.sums}>
      <AmountRow label="Subtotal" amount={money(itemsMinor, currency)} />
      <AmountRow label="Delivery" amount={money(deliveryFeeMinor, currency)} />
      {withTotal && <AmountRow total label="Total" amount={money(totalMinor, currency)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sums: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.track },
});
