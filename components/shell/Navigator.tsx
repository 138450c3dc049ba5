import { useFonts } from 'expo-font';
import { LocaleProvider, Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { INTERFACE_FONTS } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import { ICON_FONT } from '../ui/Icon';

const LAUNCH_FONTS = { ...INTERFACE_FONTS, ...ICON_FONT };

const FULL_SCREEN = {
  orientation: 'all',
  animation: 'fade',
  autoHideHomeIndicator: true,
  navigationBarHidden: true,
} as const;
// On iOS, swiping back would take the drags meant for sliders and for the pen.
const EDGE_SWIPE_ONLY = { fullScreenGestureEnabled: false };
const NO_SWIPE = { gestureEnabled: false };

export function Navigator() {
  const { colors, scheme } = useTheme();
  const [haveFontsLoaded, fontError] = useFonts(LAUNCH_FONTS);
  const isReady = haveFontsLoaded || fontError !== null;

  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <LocaleProvider direction="rtl">
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          orientation: 'portrait',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Screen name="index" />
        <Stack.Screen name="display" options={FULL_SCREEN} />
        <Stack.Screen name="display-setup" options={EDGE_SWIPE_ONLY} />
        <Stack.Screen name="compose/[poemId]" options={NO_SWIPE} />
      </Stack>
    </LocaleProvider>
  );
}
