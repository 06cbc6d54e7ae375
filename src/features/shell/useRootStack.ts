import { useNavigation, type NativeStackNavigationProp } from 'expo-router';

import type { ReaderParams } from '@/features/shared/navigation';

export type RootStack = NativeStackNavigationProp<{ '(tabs)': undefined; reader: ReaderParams }>;

/** For the tabs' layout, which is a screen of the root stack. */
export function useRootStack(): RootStack {
  return useNavigation<RootStack>();
}

/** The key of the Reader that is on the stack, or is waiting warm beside it. */
export function readerKey(stack: RootStack): string | undefined {
  const { routes, preloadedRoutes } = stack.getState();
  return [...routes, ...preloadedRoutes].find(({ name }) => name === 'reader')?.key;
}
