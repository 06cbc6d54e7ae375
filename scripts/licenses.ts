// The licences of what ships in the app and the page. checkBundles.ts keeps the lists true.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { dependencies } from '../package.json';

interface License {
  name: string;
  version: string;
  license: string;
  text: string;
}

// What ships besides our own `dependencies`, by path in node_modules. Following the dependencies
// of those instead would list the whole toolchain, which Expo and React Native depend on.
const IN_THE_PAGE = ['@fontsource/inter', '@mermaid-js/core', 'lucide-static'];
const LINKED_NATIVELY = [
  '@expo/dom-webview',
  '@expo/log-box',
  'expo-keep-awake',
  'expo-modules-jsi',
];
const IN_THE_BUNDLE = [
  '@expo-google-fonts/material-symbols',
  '@radix-ui/react-compose-refs',
  '@radix-ui/react-slot',
  '@radix-ui/react-slot/node_modules/@radix-ui/utils',
  '@react-native-masked-view/masked-view',
  '@react-native/assets-registry',
  '@react-native/js-polyfills',
  '@react-native/normalize-colors',
  '@react-native/virtualized-lists',
  '@ungap/structured-clone',
  'abort-controller',
  'base64-js',
  'color',
  'color-convert',
  'color-name',
  'color-string',
  'decode-uri-component',
  'escape-string-regexp',
  'event-target-shim',
  'expo-modules-core',
  'expo-symbols',
  'fast-deep-equal',
  'filter-obj',
  'flow-enums-runtime',
  'hoist-non-react-statics',
  'hoist-non-react-statics/node_modules/react-is',
  'invariant',
  'memoize-one',
  'metro/node_modules/metro-runtime',
  'nanoid',
  'nullthrows',
  'promise',
  'query-string',
  'react-freeze',
  'react-is',
  'react-native-haptic-feedback',
  'react-native-is-edge-to-edge',
  'react-native-reanimated/node_modules/semver',
  'regenerator-runtime',
  'scheduler',
  'simple-swizzle',
  'simple-swizzle/node_modules/is-arrayish',
  'split-on-first',
  'standard-navigation',
  'strict-uri-encode',
  'tslib',
  'warn-once',
  'whatwg-fetch',
  'whatwg-url-minimum',
];

const LICENSE_FILE = /^(licen[cs]e|copying|notice|third_party_notices)/i;

export const SHIPPED_PACKAGES = [
  ...Object.keys(dependencies),
  ...IN_THE_PAGE,
  ...LINKED_NATIVELY,
  ...IN_THE_BUNDLE,
];

function readLicense(path: string): License {
  const folder = join(__dirname, '../node_modules', path);
  const read = (file: string): string => readFileSync(join(folder, file), 'utf8').trim();
  const { name, version, license, homepage, repository } = JSON.parse(read('package.json'));
  const texts = readdirSync(folder)
    .filter((file) => LICENSE_FILE.test(file))
    .map(read);
  const pointer = `Used under the ${license} licence, as published at ${homepage ?? repository?.url}`;
  return { name, version, license, text: texts.join('\n\n') || pointer };
}

/** The source of a module whose default export lists them. A text that repeats is stored once. */
export function licensesModule(): string {
  const licenses = SHIPPED_PACKAGES.map(readLicense).sort((a, b) =>
    a.name.localeCompare(b.name, 'en'),
  );
  const texts = [...new Set(licenses.map(({ text }) => text))];
  const rows = licenses.map((entry) => ({ ...entry, text: texts.indexOf(entry.text) }));
  return `const texts = ${JSON.stringify(texts)};
export default ${JSON.stringify(rows)}.map((row) => ({ ...row, text: texts[row.text] ?? '' }));
`;
}
