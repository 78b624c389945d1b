import { formatMoney } from '@ar-clothing/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Piece } from '@/utils/tryOn/looks';

type Props = { piece: Piece; onOpen: () => void; children?: ReactNode };

/** A garment's name and price, which lead to its product, with `children` at the right. */
export function PieceRow({ piece: { name, product }, onOpen, children }: Props) {
  const price = product ? formatMoney(product.priceMinor, product.currency) : 'No longer on sale';
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`View ${name}, ${price}`}
        disabled={!product}
        onPress={() => onOpen()}
        style={styles.words}
      >
        <View style={styles.name}>
          <Text variant="strong" color="heading" numberOfLines={1} style={styles.shrunk}>
            {name}
          </Text>
          {product && <Icon name="chevron-forward" size={14} color="muted" />}
        </View>
        <Text variant="strong" color={product ? 'accent' : 'muted'}>
          {price}
        </Text>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', paddingRight: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrunk: { flexShrink: 1 },
});
