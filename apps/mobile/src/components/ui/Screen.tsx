import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactNode, type Ref, useContext, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/ui/use-pull-to-refresh';
import { Header } from './Header';

/** What every tab's header shows at its far end. */
export const TabHeaderCorner = createContext<ReactNode>(null);

type Props = {
  /** Without a title there is no header. Outside the tabs, the header has a Back button. */
  title?: string;
  headerRight?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself (a list) or must not (a camera); it then has no padding. */
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
};

export function Screen({
  title,
  headerRight,
  footer,
  scroll = true,
  padded = true,
  onRefresh,
  scrollRef,
  children,
}: Props) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const corner = useContext(TabHeaderCorner);
  const refresh = usePullToRefresh(onRefresh);
  const onBack = !inTabs && navigation.canGoBack() ? () => navigation.goBack() : undefined;

  // The Offline banner moves the screen down, and the keyboard's position is in window terms.
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);

  return (
    <View
      ref={frame}
      onLayout={() => frame.current?.measure((_x, _y, _w, _h, _pageX, pageY) => setTop(pageY))}
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: inTabs ? 0 : insets.bottom },
        !!footer && styles.underFooter,
      ]}
    >
      <View style={[styles.statusBar, { height: insets.top }]} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.page}>
        {title !== undefined && (
          <Header
            title={title}
            onBack={onBack}
            right={
              <>
                {headerRight}
                {corner}
              </>
            }
          />
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            // A keyboard can only scroll what it can focus.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.content, padded && styles.padded]}
            refreshControl={onRefresh && <RefreshControl {...refresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footerBar}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  underFooter: { backgroundColor: colors.card },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.maxContent, alignSelf: 'center' },
  content: { flexGrow: 1 },
  padded: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
