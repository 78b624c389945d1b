import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { colors, radius, shadow, size, space } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = ToastConfigParams<unknown> & { icon: IconName; background: string };

function Message({ isVisible, text1, text2, onPress, icon, background }: Props) {
  // The library only moves a finished toast off screen, where it would still be read out.
  if (!isVisible || !text1) return null;
  return (
    <View role="alert" style={styles.frame}>
      <Touchable onPress={onPress} style={[styles.toast, { backgroundColor: background }]}>
        <Icon name={icon} color="onAccent" />
        <View style={styles.words}>
          <Text variant="label" color="onAccent">
            {text1}
          </Text>
          {!!text2 && (
            <Text variant="caption" color="onAccent">
              {text2}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const config: ToastConfig = {
  success: (toast) => <Message {...toast} icon="checkmark-circle" background={colors.text} />,
  info: (toast) => <Message {...toast} icon="information-circle" background={colors.text} />,
  error: (toast) => <Message {...toast} icon="alert-circle" background={colors.accent} />,
};

export function ToastHost() {
  // Below the header, so that Back stays within reach.
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 56} visibilityTime={3000} />;
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: size.maxContent, paddingHorizontal: space.lg },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sm,
    ...shadow,
  },
  words: { flex: 1 },
});
