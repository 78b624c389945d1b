import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlankState } from '@/components/ui';
import { colors } from '@/constants/theme';
import { reportCrash } from '@/services/device/crashReports';

/** Reports a screen that fails to draw, and offers a fresh start in place of a blank app. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    reportCrash(error);
    SplashScreen.hide();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View role="main" style={styles.page}>
        <BlankState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your cart and orders are safe."
          action={{ label: 'Start again', onPress: () => this.setState({ crashed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });
