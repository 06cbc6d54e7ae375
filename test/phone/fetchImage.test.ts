import './fakes';
import { serve } from './fakes/network';

import { Buffer } from 'node:buffer';
import { once } from 'node:events';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

import { fetchImage } from '@/adapters/fetchImage';

const PNG = { 'Content-Type': 'image/png' };

let requests: IncomingHttpHeaders[];
let answers: Record<string, (response: ServerResponse) => unknown>;
let stop: () => void;

const redirectTo = (location) => (response) => response.writeHead(302, { location }).end();

beforeEach(async () => {
  requests = [];
  answers = { 'https://images.test/a.png': (response) => response.writeHead(200, PNG).end('png') };
  stop = await serve(({ headers }, response) => {
    requests.push(headers);
    answers[headers['x-url'] as string]!(response);
  });
});
afterEach(() => stop());

test('an image comes back as data, asked for without cookies', async () => {
  expect(await fetchImage('https://images.test/a.png')).toBe('data:image/png;base64,cG5n');
  expect(requests[0]).not.toHaveProperty('cookie');
});

test('redirects within HTTPS are followed', async () => {
  answers['https://short.test/a'] = redirectTo('https://images.test/old/a.png');
  answers['https://images.test/old/a.png'] = redirectTo('../a.png');

  expect(await fetchImage('https://short.test/a')).toBe('data:image/png;base64,cG5n');
});

test.each(['http://images.test/a.png', 'file:///a.png', 'content://media/1'])(
  '%s is never requested, directly or through a redirect',
  async (url) => {
    answers['https://short.test/a'] = redirectTo(url);

    await expect(fetchImage(url)).rejects.toThrow('HTTPS');
    await expect(fetchImage('https://short.test/a')).rejects.toThrow('HTTPS');
    expect(requests.map((headers) => headers['x-url'])).toEqual(['https://short.test/a']);
  },
);

test('a loop of redirects ends', async () => {
  answers['https://short.test/a'] = redirectTo('/a');
  await expect(fetchImage('https://short.test/a')).rejects.toThrow('redirects');
});

test('an endless image is cut off', async () => {
  let closed;
  answers['https://images.test/a.png'] = (response) => {
    closed = once(response, 'close');
    const endless = new Readable({ read: (size) => void endless.push(Buffer.alloc(size)) });
    endless.pipe(response.writeHead(200, PNG));
  };

  await expect(fetchImage('https://images.test/a.png')).rejects.toThrow('too large');
  await closed;
});

test.each([
  [200, 'text/html'],
  [404, 'image/png'],
])('a %i of type %s is refused', async (status, type) => {
  answers['https://images.test/a.png'] = (response) =>
    response.writeHead(status, { 'Content-Type': type }).end('x');
  await expect(fetchImage('https://images.test/a.png')).rejects.toThrow('not an image');
});

test("nothing of a server's header but the type reaches the page", async () => {
  answers['https://images.test/a.png'] = (response) =>
    response.writeHead(200, { 'Content-Type': 'Image/SVG+xml" onerror="x' }).end('png');
  expect(await fetchImage('https://images.test/a.png')).toBe('data:image/svg+xml;base64,cG5n');
});
