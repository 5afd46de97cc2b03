import { GolosText_400Regular } from '@expo-google-fonts/golos-text/400Regular';
import { GolosText_500Medium } from '@expo-google-fonts/golos-text/500Medium';
import { GolosText_600SemiBold } from '@expo-google-fonts/golos-text/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Backdrop, ConfirmHost, ToastHost } from '@/components/kit';
import { colors, fonts } from '@/theme';

const FONT_FILES = {
  [fonts.regular]: GolosText_400Regular,
  [fonts.medium]: GolosText_500Medium,
  [fonts.semibold]: GolosText_600SemiBold,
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
