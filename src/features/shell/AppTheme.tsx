import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useLibraryState } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { schemes } from '@/theme/tokens';
import { SchemeContext } from '@/theme/useTheme';

/** Applies the theme setting to the app, and to all that the system draws for it. */
export function AppTheme({ children }: { children: ReactNode }): ReactElement {
  const { device } = useServices();
  const theme = useLibraryState((state) => state.settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  const backgroundColor = schemes[scheme].canvas;

  useEffect(() => device.applyTheme(theme, backgroundColor), [backgroundColor, device, theme]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor }}>{children}</View>
    </SchemeContext>
  );
}
