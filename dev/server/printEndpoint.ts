import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { printWithChromium } from './printWithChromium';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** Any site open in the same browser can post to loopback, so the origin is checked too. */
function isFromOwnPage({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

function refuse(response: ServerResponse, status: number, reason: string): void {
  response.writeHead(status, { 'Content-Type': 'text/plain' }).end(reason);
}

/** Middleware that answers `POST /dev/print`: HTML in, PDF out. */
export function printEndpoint(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.method !== 'POST' || request.url !== '/dev/print') return next();
  if (!isFromOwnPage(request)) return refuse(response, 403, 'Only the app itself may print.');

  text(request)
    .then(printWithChromium)
    .then(
      (pdf) => response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
      (error: unknown) => refuse(response, 500, String(error)),
    );
}
