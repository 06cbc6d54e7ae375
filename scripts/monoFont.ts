import { readFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const FONT = '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';

/** All of JetBrains Mono but its ligatures, which no style can turn off in an iOS text input. */
export async function monoFont(): Promise<Buffer> {
  const onlyAccentPlacing = {
    targetFormat: 'sfnt' as const,
    keepAllGlyphs: true,
    keepFeatures: ['ccmp', 'mark', 'mkmk'],
  };
  return subsetFont(await readFile(require.resolve(FONT)), '', onlyAccentPlacing);
}
