// Builds the modules in src/generated, which the app imports and git ignores.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { licensesModule } from './licenses';
import { pageModules } from './page/buildPage';

const FOLDER = join(__dirname, '../src/generated');

/** An unchanged module is left alone, so that a running Metro does not reload. */
async function writeModule(name: string, source: string): Promise<void> {
  const path = join(FOLDER, `${name}.ts`);
  const current = await readFile(path, 'utf8').catch(() => null);
  if (current !== source) await writeFile(path, source);
}

async function generate(): Promise<void> {
  const modules: Record<string, string> = { licenses: licensesModule(), ...(await pageModules()) };
  await mkdir(FOLDER, { recursive: true });
  await Promise.all(Object.entries(modules).map(([name, source]) => writeModule(name, source)));
}

void generate();
