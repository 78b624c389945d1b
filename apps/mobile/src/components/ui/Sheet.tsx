import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '@/constants/theme';
import { IconButton } from './IconButton';
import { admitTap, SecondTapShield } from './secondTap';
import { Text } from './Text';

export type SheetProps = {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** Runs once the sheet has gone. iOS opens no other sheet or system picker before then. */
  onClosed?: () => void;
  children?: ReactNode;
};

const RISE = 80;

export function Sheet({ visible, title, onClose, onClosed, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(RISE));
  // Android's modal reports no dismissal, and needs no wait.
  const reportClosed = useEffectEvent(() => Platform.OS === 'android' && onClosed?.());

  useEffect(() => {
    if (!visible) return;
    offset.setValue(RISE);
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(offset, { toValue: 0, duration: 250, useNativeDriver }).start();
    return () => void reportClosed();
  }, [visible, offset]);

  return (
    <Modal
      aria-label={title}
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => admitTap(event) && onClose()}
          style={styles.outside}
        />
        <Animated.View
          style={[
            styles.panel,
            { paddingBottom: insets.bottom, transform: [{ translateY: offset }] },
          ]}
        >
          <View style={styles.head}>
            <Text role="heading" variant="heading" color="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
      <SecondTapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: 72 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxContent,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.lg },
});
