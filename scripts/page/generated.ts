// The page and its bundles reach the app as modules that each export one string.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { PageBundle } from '../../src/core/pageMessages';

const BEFORE = 'export default ';
const AFTER = ' as string;\n';

const escapeUnit = (unit: string): string =>
  `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

export function stringModule(text: string): string {
  return BEFORE + JSON.stringify(text).replace(/[^ -~]/g, escapeUnit) + AFTER;
}

/** Reads a module's string back, without the cost of compiling megabytes of it. */
export async function readGenerated(name: PageBundle | 'page'): Promise<string> {
  const source = await readFile(join(__dirname, `../../src/generated/${name}.ts`), 'utf8');
  return JSON.parse(source.slice(BEFORE.length, -AFTER.length)) as string;
}
