import { StyleSheet, View } from 'react-native';
import { colors, radius, shadow, space } from '@/constants/theme';
import type { Option } from './Picker';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<T extends string> = {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
};

export function Segments<T extends string>({ label, options, value, onChange }: Props<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.pill, selected && styles.selected]}>
              <Text variant={selected ? 'strong' : 'label'} color={selected ? 'text' : 'body'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.round, backgroundColor: colors.track },
  target: { flex: 1, padding: space.xs },
  pill: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  selected: { backgroundColor: colors.card, ...shadow },
});
