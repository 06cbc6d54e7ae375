import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { build, type Plugin } from 'esbuild';

import type { PageBundle } from '../../src/core/pageMessages';
import { stringModule } from './generated';
import { bundleStyles, OLDEST_WEB_VIEWS, PAGE_FOLDER, pageStyles } from './styles';

const BUNDLES: PageBundle[] = ['mermaid', 'maths', 'highlight', 'emoji'];

const stylesAsText: Plugin = {
  name: 'styles-as-text',
  setup(builder) {
    builder.onLoad({ filter: /\.css$/ }, async ({ path }) => ({
      contents: await bundleStyles(path),
      loader: 'text',
    }));
  },
};

async function bundleScript(path: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: OLDEST_WEB_VIEWS,
    legalComments: 'none',
    plugins: [stylesAsText],
  });
  return outputFiles[0]?.text ?? '';
}

/** Only this one script may run, and nothing may be fetched, framed or submitted. */
function securityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    "style-src 'unsafe-inline'",
    'img-src data:',
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** A page with the document's styles, that runs the program at `entry`. */
export async function buildHtml(entry: string): Promise<string> {
  const [bundled, styles] = await Promise.all([bundleScript(entry), pageStyles()]);
  // After these characters an HTML parser can miss the end of the script.
  const script = bundled.replaceAll('<!--', '\\x3C!--');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${securityPolicy(script)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=0.5, maximum-scale=5">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<title>Document</title>
<style>${styles}</style>
</head>
<body><main><article></article></main><script>${script}</script></body>
</html>`;
}

/** The source of each generated module, by its name. */
export async function pageModules(): Promise<Record<string, string>> {
  const entries = await Promise.all([
    buildHtml(join(PAGE_FOLDER, 'main.ts')).then((html) => ['page', stringModule(html)]),
    ...BUNDLES.map(async (name) => {
      const script = await bundleScript(join(PAGE_FOLDER, `bundles/${name}.ts`));
      // react-native-webview asks that an injected script end in a plain value.
      return [name, stringModule(`${script}true;`)];
    }),
  ]);
  return Object.fromEntries(entries);
}
