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

/** Packages that ship without being among our own `dependencies`. */
const SHIPPED_INDIRECTLY = ['@fontsource/inter', 'lucide-static'];

const LICENSE_FILE = /^(licen[cs]e|copying|notice|third_party_notices)/i;

export const SHIPPED_PACKAGES = [...Object.keys(dependencies), ...SHIPPED_INDIRECTLY].sort();

function readLicense(path: string): License {
  const folder = join(__dirname, '../node_modules', path);
  const read = (file: string): string => readFileSync(join(folder, file), 'utf8').trim();
  const { name, version, license } = JSON.parse(read('package.json'));
  const texts = readdirSync(folder)
    .filter((file) => LICENSE_FILE.test(file))
    .map(read);
  return {
    name,
    version,
    license,
    text: texts.join('\n\n') || `Used under the ${license} licence.`,
  };
}

/** The source of a module whose default export lists them. A text that repeats is stored once. */
export function licensesModule(): string {
  const licenses = SHIPPED_PACKAGES.map(readLicense);
  const texts = [...new Set(licenses.map(({ text }) => text))];
  const rows = licenses.map((entry) => ({ ...entry, text: texts.indexOf(entry.text) }));
  return `const texts = ${JSON.stringify(texts)};
export default ${JSON.stringify(rows)}.map((row) => ({ ...row, text: texts[row.text] ?? '' }));
`;
}
