import { useState } from 'react';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { BlankState } from '@/components/ui';
import { colors } from '@/constants/theme';
import { appLinkOf, endingAt, type PaymentPageProps, staysInPage } from '@/utils/paymentPage';
import { toast } from '@/utils/toast';

// Every link comes to `mayLoad`; the library would hand any other scheme to the system unchecked.
const ANY_ORIGIN = ['*'];

function mayLoad({ url }: { url: string }) {
  if (staysInPage(url)) return true;
  const link = appLinkOf(url);
  if (link) {
    Linking.openURL(link).catch(() => toast.error('That app is not installed. Pay another way.'));
  }
  return false;
}

export function PaymentPage({ url, onEnded }: PaymentPageProps) {
  const [attempt, setAttempt] = useState(0);
  const reload = () => setAttempt(attempt + 1);
  return (
    <WebView
      key={attempt}
      source={{ uri: url }}
      originWhitelist={ANY_ORIGIN}
      onShouldStartLoadWithRequest={mayLoad}
      // Unlike `mayLoad`, this also hears of route changes within the page.
      onNavigationStateChange={(page) => {
        const ending = endingAt(page.url, url);
        if (ending) onEnded(ending);
      }}
      // The system may end the page's process while a bank's app is in front.
      onContentProcessDidTerminate={reload}
      onRenderProcessGone={reload}
      startInLoadingState
      renderLoading={() => (
        <View style={styles.cover}>
          <ActivityIndicator aria-label="Loading" size="large" color={colors.accentBright} />
        </View>
      )}
      renderError={() => (
        <View style={styles.cover}>
          <BlankState
            icon="cloud-offline-outline"
            title="Couldn't load the page"
            message="If you have already paid, this screen will show it shortly."
            action={{ label: 'Retry', onPress: reload }}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: colors.page },
});
