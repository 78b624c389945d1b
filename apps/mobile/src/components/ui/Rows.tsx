import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Surface } from './Surface';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type AmountRowProps = { label: string; amount: string; total?: boolean };

export function AmountRow({ label, amount, total }: AmountRowProps) {
  return (
    <View style={styles.amountRow}>
      <Text
        variant={total ? 'heading' : 'body'}
        color={total ? 'heading' : 'body'}
        style={styles.amountLabel}
      >
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'label'} style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

type WordsProps = { label: string; detail?: string; danger?: boolean };

function Words({ label, detail, danger }: WordsProps) {
  return (
    <View style={styles.words}>
      <Text variant="label" color={danger ? 'accent' : 'text'}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

type MenuRowProps = WordsProps & { icon: IconName; onPress: () => void };

export function MenuRow({ icon, onPress, ...words }: MenuRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} size={22} color={words.danger ? 'accent' : 'body'} />
      <Words {...words} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

type SwitchRowProps = Omit<WordsProps, 'danger'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

// The browser's switch takes the colour of its thumb when on from a prop of its own.
const THUMB = { thumbColor: colors.card, activeThumbColor: colors.card };

export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps) {
  return (
    // The whole row is the thumb's target; assistive technology finds the switch itself.
    <View style={styles.switchRow}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => !disabled && onChange(!value)}
        style={[styles.row, styles.words]}
      >
        <Words {...words} />
      </Touchable>
      <Switch
        accessibilityLabel={words.label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.muted, true: colors.accent }}
        {...THUMB}
      />
    </View>
  );
}

/** Menu and switch rows in one card, with a line between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      {!!title && (
        <Text role="heading" variant="label" color="muted">
          {title}
        </Text>
      )}
      <Surface style={styles.groupCard}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  amountRow: { flexDirection: 'row', justifyContent: 'space-between', gap: space.lg },
  amountLabel: { flexShrink: 1 },
  amount: { maxWidth: '65%', textAlign: 'right' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  switchRow: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  words: { flex: 1 },
  group: { gap: space.sm },
  groupCard: { padding: 0, gap: 0 },
  divider: { height: 1, marginLeft: space.lg, backgroundColor: colors.track },
});
