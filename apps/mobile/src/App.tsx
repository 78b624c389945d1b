import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner, ToastHost } from '@/components/ui';
import { useAppReady } from '@/hooks/use-app-ready';
import { useOnline } from '@/hooks/use-online';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppProviders } from '@/providers/AppProviders';

function Shell() {
  const ready = useAppReady();
  const online = useOnline();
  if (!ready) return null;
  return (
    <View role="main" style={styles.shell}>
      <OfflineBanner offline={!online}>
        <RootNavigator />
      </OfflineBanner>
      <ToastHost />
    </View>
  );
}

export function App() {
  return (
    <AppProviders>
      <StatusBar style="dark" />
      <Shell />
    </AppProviders>
  );
}

const styles = StyleSheet.create({ shell: { flex: 1 } });
