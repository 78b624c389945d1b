import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { colors, radius, space } from '@/constants/theme';

type Props = { mark: 'waiting' | 'success' | 'failure'; title: string; message: string };

export function Outcome({ mark, title, message }: Props) {
  return (
    <View aria-live="polite" style={styles.centre}>
      <View style={[styles.disc, styles[mark]]}>
        {mark === 'waiting' ? (
          <ActivityIndicator aria-label="Waiting" size="large" color={colors.accentBright} />
        ) : (
          <Icon name={mark === 'success' ? 'checkmark' : 'close'} size={44} color="onAccent" />
        )}
      </View>
      <Text role="heading" variant="title" color="heading" centered>
        {title}
      </Text>
      <Text color="muted" centered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  disc: {
    width: 80,
    height: 80,
    marginBottom: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  waiting: { backgroundColor: colors.accentTint },
  success: { backgroundColor: colors.success },
  failure: { backgroundColor: colors.accent },
  message: { maxWidth: 320 },
});
