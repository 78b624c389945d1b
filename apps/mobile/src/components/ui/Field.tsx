import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors, fonts, radius, size, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { boxStyles, Labelled, type LabelledProps } from './Labelled';

type Props = Omit<LabelledProps, 'error'> &
  Omit<TextInputProps, 'style' | 'value'> & { name: string };

/** A field's error, held back until the first submit so that nobody is scolded while typing. */
export function useFieldError(name: string) {
  const { submitCount, getFieldMeta } = useFormikContext();
  const { error } = getFieldMeta(name);
  return submitCount > 0 && typeof error === 'string' ? error : undefined;
}

/** A text field of the surrounding Formik form. */
export function Field({ name, label, hideLabel, hint, style, secureTextEntry, ...input }: Props) {
  const [{ value }, , { setValue }] = useField<string>(name);
  const error = useFieldError(name);
  const [revealed, setRevealed] = useState(false);
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          value={value}
          onChangeText={(text) => void setValue(text)}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          style={[
            boxStyles.box,
            styles.input,
            input.multiline && styles.multiline,
            secureTextEntry && styles.besideEye,
            !!error && boxStyles.invalid,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            color="muted"
            onPress={() => setRevealed(!revealed)}
            style={styles.eye}
          />
        )}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: space.md,
    borderRadius: radius.photo,
    fontFamily: fonts.medium,
    fontSize: 14,
    color: colors.text,
  },
  multiline: { minHeight: 100, paddingVertical: space.md, textAlignVertical: 'top' },
  besideEye: { paddingRight: size.touch + space.xs },
  eye: { position: 'absolute', top: 0, bottom: 0, right: space.xs },
});
