import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, StatusChip, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';

type Props = {
  coverKey: string | null;
  name: string;
  detail: string;
  warning?: string;
  children?: ReactNode;
};

/** A product's thumbnail, name and one detail, with `children` at the right. */
export function ItemRow({ coverKey, name, detail, warning, children }: Props) {
  return (
    <View style={styles.row}>
      <Picture thumbnail mediaKey={coverKey} label="" style={styles.picture} />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.under}>
          <Text variant="caption" color="muted" style={styles.detail}>
            {detail}
          </Text>
          {children}
        </View>
        {!!warning && <StatusChip tone="warning" label={warning} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  picture: { width: 48, height: 60, borderRadius: radius.sm },
  words: { flex: 1, gap: 2 },
  under: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  detail: { flexGrow: 1 },
});
