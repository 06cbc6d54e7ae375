import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';

import { useLibrary, useLibraryState } from '@/features/shared/useLibrary';
import { useServices } from '@/services';
import { fontFiles } from '@/theme/fontFiles';

import { TroubleScreen } from './TroubleScreen';

/** Holds the splash until the fonts and the library have loaded. */
export function StartUp({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const library = useLibrary();
  const status = useLibraryState((state) => state.status);
  const [hasFonts, fontError] = useFonts(fontFiles);
  const isLoading = status === 'loading' || !(hasFonts || fontError);

  useEffect(() => void library.load(), [library]);
  useEffect(() => {
    if (!isLoading) device.hideSplash();
  }, [device, isLoading]);

  if (isLoading) return null;
  if (status === 'ready') return children;
  return (
    <TroubleScreen
      title="Couldn't read your library"
      hint="Nothing was changed or deleted. If your phone is full, free some space first."
      action={{ label: 'Try again', onPress: () => library.load() }}
    />
  );
}
