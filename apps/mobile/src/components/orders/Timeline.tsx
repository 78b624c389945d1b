import type { Order, OrderStatus } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { isCalledOff, stepsAhead } from '@/utils/orders';
import { formatMoment } from '@/utils/time';

const STEP_NAMES: Record<OrderStatus, string> = {
  pending_payment: 'Order placed',
  paid: 'Payment received',
  accepted: 'Accepted by the shop',
  ready: 'Packed for pickup',
  picked_up: 'Collected by the delivery partner',
  delivered: 'Parcel delivered',
  rejected: 'Rejected by the shop',
  cancelled: 'Order cancelled',
};

type StepProps = { status: OrderStatus; at?: string; last: boolean };

function Step({ status, at, last }: StepProps) {
  const name = STEP_NAMES[status];
  const stopped = isCalledOff(status);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${at ? formatMoment(at) : 'not yet'}`}
      style={styles.step}
    >
      <View style={styles.rail}>
        <View style={[styles.disc, !!at && styles.reached, stopped && styles.stopped]}>
          {!!at && <Icon name={stopped ? 'close' : 'checkmark'} size={13} color="onAccent" />}
        </View>
        {!last && <View style={styles.link} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant={at ? 'label' : 'body'} color={at ? 'text' : 'muted'}>
          {name}
        </Text>
        {!!at && (
          <Text variant="caption" color="muted">
            {formatMoment(at)}
          </Text>
        )}
      </View>
    </View>
  );
}

/** What has happened to an order, then what is still to come. */
export function Timeline({ order }: { order: Order }) {
  const steps = [...order.timeline, ...stepsAhead(order).map((status) => ({ status }))];
  return (
    <View role="list">
      {steps.map((step, index) => (
        <Step key={step.status} {...step} last={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  disc: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.fieldBorder,
  },
  reached: { borderColor: colors.accent, backgroundColor: colors.accent },
  stopped: { borderColor: colors.body, backgroundColor: colors.body },
  link: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    borderRadius: 1,
    backgroundColor: colors.accentSoft,
  },
  words: { flex: 1 },
  spaced: { paddingBottom: space.lg },
});
