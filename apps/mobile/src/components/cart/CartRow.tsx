import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Picture, StatusChip, Text, Touchable } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';
import { type CartItem, hasNewPrice, mostUnits, shortage } from '@/utils/cart';
import { colourAndSize } from '@/utils/orders';

type StepProps = {
  icon: IconName;
  label: string;
  disabled?: boolean;
  repeatable?: boolean;
  onPress: () => void;
};

function Step({ icon, label, disabled, repeatable, onPress }: StepProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      repeatable={repeatable}
      onPress={() => onPress()}
      style={[styles.step, disabled && styles.disabled]}
    >
      <Icon name={icon} size={18} color="body" />
    </Touchable>
  );
}

type Props = {
  item: CartItem;
  money: (minor: number) => string;
  onChange: (qty: number) => void;
  onOpen: () => void;
};

export function CartRow({ item, money, onChange, onOpen }: Props) {
  const { name, size, qty, unitMinor } = item;
  const what = `${name}, size ${size}`;
  const problem = shortage(item);
  return (
    <View style={styles.row}>
      <Touchable aria-label={`Open ${name}`} onPress={() => onOpen()}>
        <Picture thumbnail mediaKey={item.coverKey} label="" style={styles.picture} />
      </Touchable>
      <View style={styles.details}>
        <View style={styles.top}>
          <View style={styles.words}>
            <Text variant="label" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="muted">
              {colourAndSize(item)} · {money(unitMinor)} each
            </Text>
          </View>
          <View style={styles.remove}>
            <Step icon="trash-outline" label={`Remove ${what}`} onPress={() => onChange(0)} />
          </View>
        </View>
        {!!problem && <StatusChip tone="danger" label={problem} />}
        {hasNewPrice(item) && (
          <StatusChip tone="warning" label={`Was ${money(item.seenUnitMinor)}`} />
        )}
        <View style={styles.bottom}>
          <View style={styles.stepper}>
            <View style={styles.outline} />
            <Step
              repeatable
              icon="remove"
              label={`Fewer of ${what}`}
              disabled={qty <= 1 || item.available === 0}
              onPress={() => onChange(Math.min(qty - 1, item.available))}
            />
            <Text variant="strong" aria-live="polite" centered style={styles.qty}>
              {qty}
            </Text>
            <Step
              repeatable
              icon="add"
              label={`More of ${what}`}
              disabled={qty >= mostUnits(item)}
              onPress={() => onChange(qty + 1)}
            />
          </View>
          <Text variant="strong">{money(unitMinor * qty)}</Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  picture: { width: 66, height: 88, borderRadius: radius.photo },
  details: { flex: 1, gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, gap: 2, minHeight: 44 },
  remove: { marginTop: -space.md, marginRight: -space.md },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // Drawn smaller than the buttons' touch targets.
  outline: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: 0,
    right: 0,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  step: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.35 },
  qty: { minWidth: space.xl },
});
