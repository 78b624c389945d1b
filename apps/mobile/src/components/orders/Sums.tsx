import type { Amounts } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/components/ui';
import { colors, space } from '@/constants/theme';

type Props = { amounts: Amounts; money: (minor: number) => string; withTotal?: boolean };

/** What the lines above it come to. */
export function Sums({ amounts, money, withTotal }: Props) {
  const { itemsMinor, deliveryFeeMinor, totalMinor } = amounts;
  return (
    <View style={styles.sums}>
      <AmountRow label="Subtotal" amount={money(itemsMinor)} />
      <AmountRow label="Delivery" amount={money(deliveryFeeMinor)} />
      {withTotal && <AmountRow total label="Total" amount={money(totalMinor)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sums: { gap: space.xs, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.track },
});
