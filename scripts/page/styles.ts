import { join } from 'node:path';

import { build } from 'esbuild';

import { motion, radius, schemes, size, typography, wash } from '../../src/theme/tokens';

export const PAGE_FOLDER = join(__dirname, '../../page');
export const OLDEST_WEB_VIEWS = ['chrome100', 'ios16.4'];

function variables(values: Record<string, string | number>): string {
  return Object.entries(values)
    .map(([name, value]) => `--${name.replace(/[A-Z]/g, '-$&').toLowerCase()}:${value};`)
    .join('');
}

function tokenStyles(): string {
  const { prose, code } = typography;
  const shared = variables({
    proseSize: `${prose.fontSize}px`,
    proseLeading: prose.lineHeight / prose.fontSize,
    codeSize: `${code.fontSize / prose.fontSize}rem`,
    codeLeading: code.lineHeight / code.fontSize,
    radiusTile: `${radius.tile}px`,
    radiusBlock: `${radius.block}px`,
    touch: `${size.touch}px`,
    column: `${size.column}px`,
    quickly: `${motion.short}ms cubic-bezier(${motion.curve.join()})`,
  });
  const themes = Object.entries(schemes).map(([scheme, colors]) => {
    const washes = { accentWash: wash(colors.accent, 0.35), starWash: wash(colors.star, 0.3) };
    return `html[data-scheme=${scheme}]{color-scheme:${scheme};${variables({ ...colors, ...washes })}}`;
  });
  return `html{${shared}}${themes.join('')}`;
}

/** A style sheet and its imports as one text, with fonts and icons embedded. */
export async function bundleStyles(path: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path],
    bundle: true,
    minify: true,
    write: false,
    target: OLDEST_WEB_VIEWS,
    loader: { '.woff2': 'dataurl', '.woff': 'empty', '.ttf': 'dataurl', '.svg': 'dataurl' },
  });
  // Every WebView reads WOFF2, so the formats listed after it are dead weight.
  return (outputFiles[0]?.text ?? '').replace(
    /(format\("woff2"\))(?:,url\([^)]*\) ?format\([^)]*\))+/g,
    '$1',
  );
}

export async function pageStyles(): Promise<string> {
  return tokenStyles() + (await bundleStyles(join(PAGE_FOLDER, 'styles/index.css')));
}
