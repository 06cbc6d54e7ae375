import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Clock from 'lucide-react-native/icons/clock';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { BottomBar } from '@/ui/BottomBar';

import { useIncomingFiles } from './useIncomingFiles';
import { useWarmReader } from './useWarmReader';

const TABS = [
  { route: 'index', label: 'Library', glyph: LibraryBig },
  { route: 'recents', label: 'Recents', glyph: Clock },
  { route: 'settings', label: 'Settings', glyph: Settings },
];

/** The foot of the stack. It is always mounted, so it also looks after the Reader above it. */
export function AppTabs(): ReactElement {
  useIncomingFiles();
  useWarmReader();
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement | null {
  const current = state.routes[state.index];
  // The one style that a screen gives the bar is to hide it.
  if (!current || descriptors[current.key]?.options.tabBarStyle) return null;
  return (
    <BottomBar
      selectedIndex={TABS.findIndex(({ route }) => route === current.name)}
      items={TABS.map(({ route, ...look }) => ({
        ...look,
        tone: route === current.name ? 'accent' : 'faint',
        onPress: () => navigation.navigate(route),
      }))}
    />
  );
}
