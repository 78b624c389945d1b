import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = { title: string; onBack?: () => void; right?: ReactNode };

export function Header({ title, onBack, right }: Props) {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      <Text role="heading" variant="heading" color="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.right]}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.sm },
  side: { flex: 1, flexDirection: 'row', minWidth: size.touch },
  right: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
