import { CORRECTIONS } from '@ar-clothing/contract';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, IconButton, Text } from '@/components/ui';
import { size, space } from '@/constants/theme';
import type { CutoutTools, Nib, StageTool } from './use-cutout-tools';
import { hasRoomForEdit } from '@/utils/listing/corrections';

type Props = { tool: StageTool; tools: CutoutTools; hasArrows: boolean; onRotate: () => void };

const NIBS: { value: Nib; label: string }[] = [
  { value: 'part', label: 'Whole part' },
  { value: 'brush', label: 'Brush' },
  { value: 'wide', label: 'Wide brush' },
];

const ARROWS = [
  { label: 'Move left', icon: 'arrow-back', right: -1, down: 0 },
  { label: 'Move up', icon: 'arrow-up', right: 0, down: -1 },
  { label: 'Move down', icon: 'arrow-down', right: 0, down: 1 },
  { label: 'Move right', icon: 'arrow-forward', right: 1, down: 0 },
] as const;

function hintFor(tool: StageTool, { nib, paints, shown }: CutoutTools) {
  if (paints && !hasRoomForEdit(shown))
    return `That is all ${CORRECTIONS.edits} strokes. Undo one, or crop.`;
  const verb = nib === 'part' ? 'Tap' : 'Brush over';
  return {
    erase: `${verb} a hanger, tag or floor to remove it.`,
    keep: `${verb} missing cloth to bring it back.`,
    points: 'Drag a point, or pick it and tap its place.',
    crop: 'Drag a frame round one garment, and stand it upright.',
  }[tool];
}

export function ToolPanel({ tool, tools, hasArrows, onRotate }: Props) {
  const { paints, nib, handles, index } = tools;
  const thing = tool === 'crop' ? 'corner' : 'point';
  return (
    <View style={styles.panel}>
      <Text aria-live="polite" variant="caption" color="body" centered>
        {hintFor(tool, tools)}
      </Text>
      {paints ? (
        <View role="radiogroup" aria-label="What a touch covers" style={[styles.row, styles.nibs]}>
          {NIBS.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              selected={value === nib}
              onPress={() => tools.setNib(value)}
            />
          ))}
        </View>
      ) : (
        <View style={styles.row}>
          <IconButton
            repeatable
            icon="chevron-back"
            label={`Previous ${thing}`}
            disabled={handles.length === 0}
            onPress={() => tools.pickNext(-1)}
          />
          <Text aria-live="polite" variant="strong" centered style={styles.name}>
            {handles.at(index)?.label ?? 'No points yet'}
          </Text>
          <IconButton
            repeatable
            icon="chevron-forward"
            label={`Next ${thing}`}
            disabled={handles.length === 0}
            onPress={() => tools.pickNext(1)}
          />
          {tool === 'crop' && (
            <Button variant="text" icon="refresh" label="Rotate" onPress={onRotate} />
          )}
        </View>
      )}
      {hasArrows && (
        <View style={styles.row}>
          {ARROWS.map(({ right, down, ...arrow }) => (
            <IconButton
              repeatable
              key={arrow.label}
              {...arrow}
              onPress={() => tools.nudge(right, down)}
            />
          ))}
          {paints && (
            <Button
              variant="text"
              label={tool === 'keep' ? 'Keep here' : 'Erase here'}
              onPress={tools.paintAtCursor}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: size.maxContent,
    alignSelf: 'center',
    paddingTop: 6,
    paddingHorizontal: space.xs,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  nibs: { flexWrap: 'wrap', columnGap: space.sm },
  name: { flexShrink: 1, width: 140 },
});
