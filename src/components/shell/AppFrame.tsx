import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Backdrop, ConfirmHost, ToastHost } from '@/components/kit';
import { colors, fonts } from '@/theme';

// Not the package's own files, which draw Turkish ğ as g: see assets/fonts/mend.py.
const FONT_FILES = {
  [fonts.regular]: require('../../../assets/fonts/GolosText_400Regular.ttf'),
  [fonts.medium]: require('../../../assets/fonts/GolosText_500Medium.ttf'),
  [fonts.semibold]: require('../../../assets/fonts/GolosText_600SemiBold.ttf'),
  ...Ionicons.font,
};

/** What every screen stands on: fonts, gestures, dialogs and toasts. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  // A font that fails to load is no reason to keep anyone from their memories.
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <GestureHandlerRootView style={styles.frame}>
      <StatusBar style="dark" />
      {areFontsLoaded || fontError ? children : <Backdrop />}
      <ConfirmHost />
      <ToastHost />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, backgroundColor: colors.paper } });
