import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { BlankState, OfflineBanner, SecondTapShield, ToastHost } from '@/components/ui';
import { settings } from '@/constants/settings';
import { useAppReady } from '@/hooks/app/use-app-ready';
import { useOnline } from '@/hooks/device/use-online';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';
import { CrashBoundary } from '@/providers/CrashBoundary';

function Shell() {
  const ready = useAppReady();
  const online = useOnline();
  if (!ready) return null;
  if (settings.apiProblem) {
    return (
      <BlankState
        icon="construct-outline"
        title="This build has no server"
        message={settings.apiProblem}
      />
    );
  }
  return (
    <View role="main" style={styles.shell}>
      <OfflineBanner offline={!online}>
        <View style={styles.shell}>
          <RootNavigator />
          <ToastHost />
        </View>
      </OfflineBanner>
      <SecondTapShield />
    </View>
  );
}

export function ArClothing() {
  return (
    <CrashBoundary>
      <AppProviders>
        <StatusBar style="dark" />
        <Shell />
      </AppProviders>
    </CrashBoundary>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
