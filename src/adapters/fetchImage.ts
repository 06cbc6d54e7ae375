import { toBase64 } from '@exodus/bytes/base64.js';
import { fetch } from 'expo/fetch';

const MAX_IMAGE_BYTES = 5 * 1024 * 1024;
const MAX_REDIRECTS = 5;
const TIMEOUT_MS = 30_000;
const IMAGE_TYPE = /^image\/[\w.+-]+/i;

/** Fetches one image over HTTPS, without cookies, as a `data:` URI. */
export async function fetchImage(url: string): Promise<string> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    const response = await getOverHttps(new URL(url), request.signal);
    const type = response.headers.get('content-type')?.match(IMAGE_TYPE)?.[0];
    if (!response.ok || !response.body || !type) throw new Error('The answer is not an image.');
    return `data:${type.toLowerCase()};base64,${toBase64(await readCapped(response.body))}`;
  } finally {
    clearTimeout(timer);
    // Natively, a body that nobody reads goes on filling memory until it is aborted.
    request.abort();
  }
}

/** Follows redirects itself, because the native client would follow one to plain HTTP. */
async function getOverHttps(url: URL, signal: AbortSignal, redirects = 0): Promise<Response> {
  if (url.protocol !== 'https:') throw new Error('Images are fetched over HTTPS only.');
  if (redirects > MAX_REDIRECTS) throw new Error('The image redirects too often.');

  const response = await fetch(url.href, { credentials: 'omit', redirect: 'manual', signal });
  const next = response.headers.get('location');
  return next && !response.ok ? getOverHttps(new URL(next, url), signal, redirects + 1) : response;
}

async function readCapped(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const bytes = new Uint8Array(MAX_IMAGE_BYTES);
  let length = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (length + chunk.value.length > MAX_IMAGE_BYTES) throw new Error('The image is too large.');
    bytes.set(chunk.value, length);
    length += chunk.value.length;
  }
  return bytes.subarray(0, length);
}
