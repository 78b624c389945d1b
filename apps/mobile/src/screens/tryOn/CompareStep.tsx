import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionRow } from '@/components/tryOn/ActionRow';
import { Picture, Screen, StatusChip, Text, Touchable } from '@/components/ui';
import { colors, PHOTO_ASPECT, radius, space } from '@/constants/theme';
import { usePieces } from '@/hooks/tryOn/use-pieces';
import { useStepBack } from '@/hooks/tryOn/use-step-back';
import { outfitName, type Result } from '@/utils/tryOn/looks';
import { PREVIEW_NOTE } from '@/utils/tryOn/wording';
import { PieceList } from './PieceList';

type Props = {
  left: Result;
  /** The other results on the same photo, at least one. The first starts on the right. */
  others: Result[];
  onChoose: (result: Result) => void;
  onBack: () => void;
};

function Side({ result }: { result: Result }) {
  const pieces = usePieces({ ...result, job: result });
  const [aspectRatio, setAspectRatio] = useState(PHOTO_ASPECT);
  return (
    <View style={styles.side}>
      <Picture
        personal
        mediaKey={result.resultKey}
        label={`You, wearing ${outfitName(result)}`}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.picture, { aspectRatio }]}
      />
      <PieceList pieces={pieces} />
      {result.advice.length > 0 && <StatusChip tone="warning" label="Rough preview" />}
    </View>
  );
}

export function CompareStep({ left, others, onChoose, onBack }: Props) {
  const [rightId, setRightId] = useState<string>();
  const right = others.find(({ id }) => id === rightId) ?? others[0];
  useStepBack(onBack);

  return (
    <Screen
      title="Compare"
      footer={
        <ActionRow
          actions={[
            { variant: 'outline', label: 'Choose left', onPress: () => onChoose(left) },
            { variant: 'outline', label: 'Choose right', onPress: () => onChoose(right) },
          ]}
        />
      }
    >
      <View style={styles.pair}>
        <Side result={left} />
        <Side result={right} />
      </View>
      {others.length > 1 && (
        <View role="radiogroup" aria-label="Compare with" style={styles.choices}>
          <Text role="heading" variant="strong">
            Compare with
          </Text>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.bleed}
            contentContainerStyle={styles.row}
          >
            {others.map((other) => (
              <Touchable
                key={other.id}
                role="radio"
                aria-checked={other.id === right.id}
                onPress={() => setRightId(other.id)}
                style={styles.choice}
              >
                <Picture
                  thumbnail
                  personal
                  mediaKey={other.resultKey}
                  label=""
                  style={[styles.thumbnail, other.id === right.id && styles.chosen]}
                />
                <Text variant="caption" numberOfLines={2} centered>
                  {outfitName(other)}
                </Text>
              </Touchable>
            ))}
          </ScrollView>
        </View>
      )}
      <Text variant="caption" color="muted" centered>
        {PREVIEW_NOTE}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  side: { flex: 1, gap: space.xs },
  picture: { borderRadius: radius.photo },
  choices: { gap: space.sm },
  bleed: { marginHorizontal: -space.lg },
  row: { gap: space.sm, paddingHorizontal: space.lg },
  choice: { width: 84, gap: space.xs },
  thumbnail: {
    aspectRatio: PHOTO_ASPECT,
    borderRadius: radius.photo,
    borderWidth: 2,
    borderColor: colors.track,
  },
  chosen: { borderColor: colors.accentBright },
});
