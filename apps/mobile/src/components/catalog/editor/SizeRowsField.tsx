import { PRODUCT } from '@ar-clothing/contract';
import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { Button, Field, IconButton, Labelled, Text, useFieldError } from '@/components/ui';
import { size, space } from '@/constants/theme';
import { blankSizeRow, type SizeRow } from '@/utils/productForm';

export function SizeRowsField() {
  const [{ value: rows }, , { setValue }] = useField<SizeRow[]>('variants');
  return (
    <View>
      <Labelled hideLabel label="Sizes" error={useFieldError('variants')}>
        <View style={[styles.row, styles.headings]}>
          <Text variant="label" style={styles.cell}>
            Size
          </Text>
          <Text variant="label" style={styles.cell}>
            Stock
          </Text>
        </View>
        {rows.map((row, index) => (
          <View key={row.rowKey} style={styles.row}>
            <Field
              hideLabel
              name={`variants.${index}.size`}
              label={`Size ${index + 1}`}
              placeholder="S, M, 32…"
              autoCapitalize="characters"
              autoCorrect={false}
              style={styles.cell}
            />
            <Field
              hideLabel
              name={`variants.${index}.stock`}
              label={`Stock ${index + 1}`}
              placeholder="Units"
              inputMode="numeric"
              style={styles.cell}
            />
            <IconButton
              icon="remove-circle-outline"
              color="body"
              label={`Remove size ${index + 1}`}
              onPress={() => void setValue(rows.filter((other) => other !== row))}
              style={styles.remove}
            />
          </View>
        ))}
      </Labelled>
      {rows.length < PRODUCT.maxSizes && (
        <Button
          variant="text"
          icon="add"
          label="Add size"
          onPress={() => void setValue([...rows, blankSizeRow(rows)])}
          style={styles.add}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  headings: { paddingRight: size.touch + space.sm },
  cell: { flex: 1 },
  remove: { height: size.field },
  add: { alignSelf: 'flex-start' },
});
