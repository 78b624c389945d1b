import { PRODUCT } from '@ar-clothing/contract';
import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { Button, Field, IconButton, Labelled, Text, useFieldError } from '@/components/ui';
import { size, space } from '@/constants/theme';
import {
  blankSizeRow,
  hasNoSizes,
  openedSize,
  type SizeRow,
  usualSizeRows,
  withStock,
} from '@/utils/productForm';

function HeldUnits({ row, onKeepAtZero }: { row: SizeRow; onKeepAtZero: () => void }) {
  const opened = openedSize(row);
  if (!opened?.held) return null;
  const isZero = row.stock.trim() === '0';
  const isWithdrawn = isZero && (opened.stock > 0 || row.staysAtZero);
  return (
    <View style={styles.held}>
      <Text variant="caption" color="muted" style={styles.cell}>
        {`${opened.held} more held in unpaid checkouts. If not paid for, ${
          isWithdrawn ? 'the stock stays at 0' : 'they go back on sale'
        }.`}
      </Text>
      {isZero && !isWithdrawn && <Button variant="text" label="Keep at 0" onPress={onKeepAtZero} />}
    </View>
  );
}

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
          <View key={row.rowKey}>
            <View style={styles.row}>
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
                onChangeText={(stock) => void setValue(withStock(rows, index, stock))}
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
            <HeldUnits
              row={row}
              onKeepAtZero={() =>
                void setValue(
                  rows.map((other) => (other === row ? { ...row, staysAtZero: true } : other)),
                )
              }
            />
          </View>
        ))}
      </Labelled>
      <View style={styles.adding}>
        {rows.length < PRODUCT.maxSizes && (
          <Button
            variant="text"
            icon="add"
            label="Add size"
            onPress={() => void setValue([...rows, blankSizeRow(rows)])}
          />
        )}
        {hasNoSizes(rows) && (
          <Button
            variant="text"
            icon="flash-outline"
            label="Add S to XL"
            onPress={() => void setValue(usualSizeRows())}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  headings: { paddingRight: size.touch + space.sm },
  cell: { flex: 1 },
  remove: { height: size.field },
  held: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.xs },
  adding: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl },
});
