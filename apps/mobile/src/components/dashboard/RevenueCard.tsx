import { type Dashboard, ORDER } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { counted } from '@/utils/orders';

type Props = Pick<Dashboard, 'today' | 'last30Days'> & { money: (minor: number) => string };

export function RevenueCard({ today, last30Days, money }: Props) {
  return (
    <View style={styles.card}>
      <View accessible style={styles.today}>
        <Text color="onMoneyMuted">Revenue today</Text>
        <Text variant="display" color="onMoney" centered>
          {money(today.revenueMinor)}
        </Text>
        <Text color="onMoneyMuted">{counted(today.orderCount, 'order')}</Text>
      </View>
      <View accessible style={styles.month}>
        <View>
          <Text variant="label" color="onMoney">
            Last {ORDER.dashboardDays} days
          </Text>
          <Text variant="caption" color="onMoneyMuted">
            {counted(last30Days.orderCount, 'order')}
          </Text>
        </View>
        <Text variant="heading" color="onMoney">
          {money(last30Days.revenueMinor)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, gap: space.lg, borderRadius: 28, backgroundColor: colors.money },
  today: { alignItems: 'center', gap: space.xs, paddingTop: space.sm },
  month: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colors.accentDeep,
  },
});
