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
      {/* Only the edge swipes back, because tables, code and diagrams move sideways. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
        {/* Not a modal: iOS could present no dialog over one. */}
        <Stack.Screen name="diagram" options={{ animation: 'fade' }} />
      </Stack>
      <OverlayHost />
      <ToastHost />
    </ThemeProvider>
  );
}
