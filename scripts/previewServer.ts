import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

import { printEndpoint } from '../dev/server/printEndpoint';
import { closePrinter } from '../dev/server/printWithChromium';
import { runExpo } from './expo';

export interface Preview {
  url: string;
  close(): Promise<void>;
}

/** Makes an optimised build of the dev entry and serves it on loopback. Port 0 is any free one. */
export async function startPreview(port = 0): Promise<Preview> {
  const build = mkdtempSync(join(tmpdir(), 'uncrease-preview-'));
  process.once('exit', () => rmSync(build, { recursive: true, force: true }));
  await runExpo('export', '--platform', 'web', '--output-dir', build, 'dev');

  const serveBuild = sirv(build, { single: true, dotfiles: true, etag: true });
  const server = createServer((request, response) =>
    printEndpoint(request, response, () => serveBuild(request, response)),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      closePrinter();
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
