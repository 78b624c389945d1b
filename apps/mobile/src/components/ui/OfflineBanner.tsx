import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Puts a slim banner above its children, which then no longer need to avoid the status bar. */
export function OfflineBanner({ offline, children }: { offline: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      {offline && (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top + space.sm }]}>
          <Icon name="cloud-offline-outline" size={16} />
          <Text variant="badge">Offline</Text>
        </View>
      )}
      <SafeAreaInsetsContext value={offline ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
    backgroundColor: colors.warningTint,
  },
});
