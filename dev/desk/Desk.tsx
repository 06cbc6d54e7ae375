import './desk.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { schemes } from '@/theme/tokens';

import { Choice } from './Choice';
import { FolderControls } from './FolderControls';
import { SendFile } from './SendFile';

const SCREENS = {
  Phone: { width: 390, height: 844 },
  Small: { width: 320, height: 640 },
  Landscape: { width: 844, height: 390 },
  Tablet: { width: 820, height: 1180 },
};
type Screen = keyof typeof SCREENS;

/** A wide window: the app in a phone-sized frame, beside a panel that plays the other apps. */
export function Desk(): ReactNode {
  useFonts({ Inter_400Regular, Inter_600SemiBold });
  const [screen, setScreen] = useState<Screen>('Phone');
  const colors = schemes[useColorScheme() === 'light' ? 'light' : 'dark'];
  const tones = Object.entries(colors).map(([tone, color]) => [`--${tone}`, color]);

  return (
    <div className="desk" style={Object.fromEntries(tones)}>
      <main>
        <iframe title="Uncrease" src={location.href} style={SCREENS[screen]} />
      </main>
      <aside aria-label="The rest of the phone">
        <header>
          <img src="/favicon.png" alt="" />
          <h1>Uncrease</h1>
          <p>This panel plays the rest of the phone.</p>
        </header>
        <SendFile />
        <FolderControls />
        <section>
          <h2>Screen</h2>
          <Choice
            label="Screen"
            options={Object.keys(SCREENS) as Screen[]}
            value={screen}
            onChange={setScreen}
          />
        </section>
      </aside>
    </div>
  );
}
