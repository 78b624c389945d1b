import { Picker as SystemPicker } from '@react-native-picker/picker';
import { useField } from 'formik';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, fonts, radius, size, space } from '@/constants/theme';
import { useFieldError } from './Field';
import { Icon } from './Icon';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<T extends string> = { value: T; label: string };

type Props<T extends string> = LabelledProps & {
  options: readonly Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Shown until something is chosen. */
  placeholder?: string;
};

// iOS draws its picker as a tall wheel, so there it stays folded behind a row until tapped.
const IS_WHEEL = Platform.OS === 'ios';

export function Picker<T extends string>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...frame
}: Props<T>) {
  const [unfolded, setUnfolded] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled {...frame}>
      <View style={[boxStyles.box, !!frame.error && boxStyles.invalid]}>
        {IS_WHEEL && (
          <Touchable
            aria-label={frame.label}
            aria-expanded={unfolded}
            aria-valuetext={chosen?.label ?? placeholder}
            onPress={() => setUnfolded(!unfolded)}
            style={styles.row}
          >
            <Text variant="label" color={chosen ? 'text' : 'muted'} style={styles.value}>
              {chosen?.label ?? placeholder}
            </Text>
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="muted" />
          </Touchable>
        )}
        {(!IS_WHEEL || unfolded) && (
          <SystemPicker<T | ''>
            accessibilityLabel={frame.label}
            mode="dropdown"
            selectedValue={chosen?.value ?? ''}
            onValueChange={(next) => next !== '' && onChange(next)}
            itemStyle={styles.wheelItem}
            style={!IS_WHEEL && [styles.menu, !chosen && styles.empty]}
          >
            {!chosen && <SystemPicker.Item value="" label={placeholder} />}
            {options.map((option) => (
              <SystemPicker.Item key={option.value} {...option} />
            ))}
          </SystemPicker>
        )}
      </View>
    </Labelled>
  );
}

type FieldProps<T extends string> = Omit<Props<T>, 'value' | 'onChange'> & { name: string };

/** A picker of the surrounding Formik form. */
export function PickerField<T extends string>({ name, ...picker }: FieldProps<T>) {
  const [{ value }, , { setValue }] = useField<T>(name);
  const error = useFieldError(name);
  return (
    <Picker {...picker} value={value} onChange={(next) => void setValue(next)} error={error} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.field - 2,
    paddingHorizontal: space.md,
  },
  value: { flex: 1 },
  wheelItem: { fontFamily: fonts.medium, fontSize: 18, color: colors.text },
  menu: {
    minHeight: size.field - 2,
    marginRight: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 0,
    borderRadius: radius.photo,
    backgroundColor: colors.card,
    fontFamily: fonts.medium,
    fontSize: 14,
    color: colors.text,
  },
  empty: { color: colors.muted },
});
