import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { restoreSession, useSessionStore } from '@/stores/session';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the fonts, the session and the cache are loaded. */
export function useAppReady() {
  const [fontsLoaded, fontError] = useFonts({
    DMSans_400Regular,
    DMSans_500Medium,
    DMSans_600SemiBold,
    DMSans_700Bold,
    ...Ionicons.font,
  });
  const sessionRestored = useSessionStore(({ restored }) => restored);
  const cacheRestored = !useIsRestoring();
  const ready = (fontsLoaded || fontError !== null) && sessionRestored && cacheRestored;

  useEffect(() => void restoreSession(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return ready;
}
