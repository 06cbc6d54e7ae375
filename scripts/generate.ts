// Builds the files in src/generated, which the app imports and git ignores.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { licensesModule } from './licenses';
import { monoFont } from './monoFont';
import { pageModules } from './page/buildPage';

const FOLDER = join(__dirname, '../src/generated');

/** An unchanged file is left alone, so that a running Metro does not reload. */
async function write(name: string, content: Buffer): Promise<void> {
  const path = join(FOLDER, name);
  const current = await readFile(path).catch(() => null);
  if (!current?.equals(content)) await writeFile(path, content);
}

async function generate(): Promise<void> {
  const modules: Record<string, string> = { licenses: licensesModule(), ...(await pageModules()) };
  await mkdir(FOLDER, { recursive: true });
  for (const [name, source] of Object.entries(modules))
    await write(`${name}.ts`, Buffer.from(source));
  await write('mono.ttf', await monoFont());
}

void generate();
