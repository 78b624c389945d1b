import type { ComponentProps } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Icon, type IconName, Text, Touchable } from '@/components/ui';
import { colors, space } from '@/constants/theme';

type Tool = { label: string; icon: IconName; busy?: boolean; onPress: () => void };

type Props = { tools: Tool[]; main: ComponentProps<typeof Button> | undefined; disabled: boolean };

/** The small things to do with a result, beside its main action. */
export function ResultBar({ tools, main, disabled }: Props) {
  return (
    <View style={styles.bar}>
      {tools.map(({ label, icon, busy, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          disabled={disabled || busy}
          onPress={() => onPress()}
          style={[styles.tool, disabled && styles.disabled]}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name={icon} size={20} />
          )}
          <Text variant="caption">{label}</Text>
        </Touchable>
      ))}
      {main && <Button {...main} disabled={disabled} style={styles.main} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: space.sm },
  tool: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  disabled: { opacity: 0.35 },
  main: { flexGrow: 1, flexBasis: 112 },
});
