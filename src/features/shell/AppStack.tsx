import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { useTheme } from '@/theme/useTheme';
import { OverlayHost } from '@/ui/overlays';
import { ToastHost } from '@/ui/toast';

export function AppStack(): ReactElement {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.canvas } };
  }, [colors, scheme]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* Only the edge swipes back, because tables and code scroll sideways. */}
        <Stack.Screen name="reader" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="editor" options={{ fullScreenGestureEnabled: false }} />
        {/* The Reader stays laid out beneath, so it cannot lose its place. */}
        <Stack.Screen
          name="diagram"
          options={{ presentation: 'transparentModal', animation: 'fade' }}
        />
      </Stack>
      <OverlayHost />
      <ToastHost />
    </ThemeProvider>
  );
}
