import { StyleSheet, View } from 'react-native';
import { Icon, type IconName, Text, Touchable } from '@/components/ui';
import { colors, size, space } from '@/constants/theme';
import type { StageTool } from './use-cutout-tools';

export type Tool = StageTool | 'choices' | 'preview';

const TOOLS: { value: Tool; label: string; icon: IconName }[] = [
  { value: 'erase', label: 'Erase', icon: 'remove-circle-outline' },
  { value: 'keep', label: 'Keep', icon: 'add-circle-outline' },
  { value: 'points', label: 'Points', icon: 'git-commit-outline' },
  { value: 'crop', label: 'Crop', icon: 'crop-outline' },
  { value: 'choices', label: 'Kind', icon: 'shirt-outline' },
  { value: 'preview', label: 'Preview', icon: 'body-outline' },
];

export function ToolTabs({ tool, onChange }: { tool: Tool; onChange: (tool: Tool) => void }) {
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Tool" style={styles.tools}>
        {TOOLS.map(({ value, label, icon }) => {
          const color = value === tool ? 'accent' : 'body';
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={label}
              aria-checked={value === tool}
              onPress={() => onChange(value)}
              style={[styles.tool, value === tool && styles.chosen]}
            >
              <Icon name={icon} size={20} color={color} />
              <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tools: { flexDirection: 'row', width: '100%', maxWidth: size.maxContent },
  tool: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderTopWidth: 2,
    borderColor: colors.card,
  },
  chosen: { borderColor: colors.accent },
});
