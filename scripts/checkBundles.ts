// Builds the Android and iOS bundles as Hermes bytecode, and checks what went into them.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build as esbuild } from 'esbuild';

import { runExpo } from './expo';
import { SHIPPED_PACKAGES } from './licenses';

const SYSTEMS = ['android', 'ios'];

/** `/node_modules/a/node_modules/@b/c/index.js` is in `a/node_modules/@b/c`. */
const PACKAGE_PATH = /^\/?node_modules\/((?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+)/;

async function sourcesOf(build: string, system: string): Promise<string[]> {
  const { fileMetadata } = JSON.parse(await readFile(join(build, 'metadata.json'), 'utf8'));
  const { bundle } = fileMetadata[system];
  assert.match(bundle, /\.hbc$/, `The ${system} bundle is not Hermes bytecode.`);
  return JSON.parse(await readFile(join(build, `${bundle}.map`), 'utf8')).sources;
}

async function sourcesOfPage(): Promise<string[]> {
  const { metafile } = await esbuild({
    entryPoints: ['page/main.ts', 'page/bundles/*.ts', 'page/**/*.css'],
    loader: { '.svg': 'empty', '.ttf': 'empty', '.woff': 'empty', '.woff2': 'empty' },
    bundle: true,
    metafile: true,
    write: false,
    outdir: 'dist',
  });
  return Object.keys(metafile.inputs);
}

function assertNone(found: string[], problem: string): void {
  assert.ok(found.length === 0, `${problem}:\n${[...new Set(found)].join('\n')}`);
}

function checkSources(sources: string[], bundle: string): void {
  assert.ok(
    sources.some((source) => PACKAGE_PATH.test(source)),
    `The ${bundle} bundle's paths have a new form.`,
  );
  assertNone(
    sources.filter((source) => /^\/?(dev|test|bench|scripts)\//.test(source)),
    `The ${bundle} bundle holds files that must not ship`,
  );
  assertNone(
    sources
      .flatMap((source) => PACKAGE_PATH.exec(source)?.[1] ?? [])
      // Mermaid's parts share its licence, and it and its core carry their notices.
      .filter((path) => !SHIPPED_PACKAGES.includes(path) && !path.startsWith('@mermaid-js/')),
    `The ${bundle} bundle holds packages that scripts/licenses.ts does not list`,
  );
}

async function checkBundles(): Promise<void> {
  checkSources(await sourcesOfPage(), 'page');
  const build = await mkdtemp(join(tmpdir(), 'uncrease-bundles-'));
  try {
    await runExpo('export', '--source-maps', '--output-dir', build);
    for (const system of SYSTEMS) checkSources(await sourcesOf(build, system), system);
    console.log('The bundles hold only the app, and packages whose licences it shows.');
  } finally {
    await rm(build, { recursive: true, force: true });
  }
}

void checkBundles();
