import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';
import { Button, Text } from '@/components/ui';
import { colors, radius, shadow, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

type WaitPhase = 'sending' | 'queued' | 'processing' | 'loading';

type Props = {
  phase: WaitPhase;
  sent?: number;
  isUnanswered?: boolean;
  frameHeight: number;
  onCancel?: () => void;
};

const STEPS: Record<WaitPhase, { step: number; words: string }> = {
  sending: { step: 0, words: 'Sending your photo' },
  queued: { step: 1, words: 'Queued for fitting' },
  processing: { step: 2, words: 'Fitting the garment' },
  loading: { step: 3, words: 'Fetching your picture' },
};

const BAND_HEIGHT = 140;
const BAND_COLOURS = [
  'rgba(255, 255, 255, 0)',
  'rgba(255, 255, 255, 0.5)',
  'rgba(255, 255, 255, 0)',
] as const;

function PassingLight({ frameHeight }: { frameHeight: number }) {
  // A keyframe animation, so that the browser runs no script for each frame.
  const style: CSSAnimationProperties = {
    animationName: {
      from: { transform: [{ translateY: 0 }] },
      to: { transform: [{ translateY: frameHeight + BAND_HEIGHT }] },
    },
    animationDuration: 1800,
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  };
  return (
    <Animated.View style={[styles.band, style]}>
      <LinearGradient colors={BAND_COLOURS} style={styles.fill} />
    </Animated.View>
  );
}

/** How far the try-on has come, over the shopper's own photo. Cancel lies clear of what started it. */
export function WaitOverlay({ phase, sent, isUnanswered, frameHeight, onCancel }: Props) {
  const { step, words } = STEPS[phase];
  const status = isUnanswered ? 'Reconnecting. Your try-on carries on.' : words;
  const percent = phase === 'sending' && sent !== undefined ? Math.round(100 * sent) : undefined;
  const isStill = useReducedMotion();
  useAnnouncement(status);

  return (
    <View style={styles.cover}>
      {!isStill && <PassingLight frameHeight={frameHeight} />}
      <View style={styles.card}>
        <View style={styles.line}>
          <ActivityIndicator aria-hidden color={colors.accentBright} />
          <Text role="status" variant="strong" style={styles.fill}>
            {status}
          </Text>
          {percent !== undefined && (
            <Text variant="label" color="muted">
              {percent}%
            </Text>
          )}
          {onCancel && (
            <Button variant="text" label="Cancel" onPress={onCancel} style={styles.cancel} />
          )}
        </View>
        <View
          accessible
          role="progressbar"
          aria-label="Try-on progress"
          aria-valuetext={percent === undefined ? words : `${percent}% sent`}
          style={styles.line}
        >
          {[0, 1, 2].map((index) => (
            <View key={index} style={[styles.track, index === step && styles.current]}>
              <View
                style={[
                  styles.done,
                  { width: `${index < step ? 100 : index === 0 ? (percent ?? 0) : 0}%` },
                ]}
              />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', padding: space.md },
  band: { position: 'absolute', top: -BAND_HEIGHT, left: 0, right: 0, height: BAND_HEIGHT },
  fill: { flex: 1 },
  cancel: { marginVertical: -space.md },
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...shadow,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  current: { backgroundColor: colors.accentSoft },
  done: { height: '100%', backgroundColor: colors.accent },
});
