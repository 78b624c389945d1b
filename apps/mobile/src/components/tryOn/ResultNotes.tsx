import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { radius, space, type Tone, tones } from '@/constants/theme';
import { keepsLimbsCovered, type Limbs, photoAdviceOf, type Result } from '@/utils/tryOn/looks';
import { limbWords, TIPS } from '@/utils/tryOn/wording';

type Props = {
  result: Result;
  /** The limbs that its garments leave uncovered. */
  limbs: Limbs[];
  /** Missing when no other picture can be asked for. */
  onBare: ((isBare: boolean) => void) | undefined;
  onNewPhoto: () => void;
  /** Missing when the uncropped photo is no longer at hand. */
  onRecrop: (() => void) | undefined;
};

type NoteProps = { tone: Tone; words: string; action: string; onPress: () => void };

function Note({ tone, words, action, onPress }: NoteProps) {
  return (
    <View style={[styles.note, { backgroundColor: tones[tone].background }]}>
      <Text variant="caption" style={styles.words}>
        {words}
      </Text>
      <Touchable onPress={() => onPress()} style={styles.action}>
        <Text variant="strong" color="accentDeep" centered>
          {action}
        </Text>
      </Touchable>
    </View>
  );
}

/** One tip for a better picture, and the choice of covered or bare limbs, each with its action. */
export function ResultNotes({ result, limbs, onBare, onNewPhoto, onRecrop }: Props) {
  const advice = photoAdviceOf(result);
  const recrop = advice === 'too_far' ? onRecrop : undefined;
  const shown = limbWords(limbs);
  const hasChoice = onBare && limbs.length > 0 && (result.bare || keepsLimbsCovered(result));
  return (
    <>
      {advice && (
        <Note
          tone="warning"
          words={TIPS[advice]}
          action={recrop ? 'Adjust crop' : 'Another photo'}
          onPress={recrop ?? onNewPhoto}
        />
      )}
      {hasChoice && (
        <Note
          tone="neutral"
          words={
            result.bare
              ? `Your ${shown} are shown bare, as you chose.`
              : 'What your photo covers stays covered.'
          }
          action={result.bare ? 'Keep covered' : `Show ${shown}`}
          onPress={() => onBare(!result.bare)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: radius.sm,
  },
  words: { flex: 1, paddingVertical: space.xs },
  action: { justifyContent: 'center', maxWidth: '50%', paddingHorizontal: space.xs },
});
