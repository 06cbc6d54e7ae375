import './fakes';
import { serve } from './fakes/network';

import { Buffer } from 'node:buffer';
import { EventEmitter, once } from 'node:events';

import { AppState } from 'react-native';

import { createDiagnostics, postTo } from '@/adapters/diagnostics';
import { Failure } from '@/core/failure';

const APP = { version: '1.0.0', system: 'android' };

function enabled(...options: Parameters<typeof createDiagnostics>) {
  const diagnostics = createDiagnostics(...options);
  diagnostics.setEnabled(true);
  return diagnostics;
}

describe('the queue', () => {
  const send = jest.fn();
  const batches = () => send.mock.calls.map(([events]) => events.map(({ name }) => name));

  beforeEach(() => {
    jest.useFakeTimers();
    send.mockReset().mockResolvedValue(undefined);
  });
  afterEach(() => jest.useRealTimers());

  test('sends events together, after a while', async () => {
    const diagnostics = enabled(send);
    diagnostics.track('app_installed', {});
    diagnostics.track('export_pdf', {});
    expect(batches()).toEqual([]);

    await jest.runAllTimersAsync();
    expect(batches()).toEqual([['app_installed', 'export_pdf']]);
  });

  test('sends at once on an error, and when the app is left', async () => {
    const diagnostics = enabled(send);
    diagnostics.recordError(new Error());
    await jest.advanceTimersByTimeAsync(0);
    diagnostics.track('find_open', {});
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');

    expect(batches()).toEqual([['error'], ['find_open']]);
  });

  test('sends a full queue at once, so that an error after it is not dropped', async () => {
    const diagnostics = enabled(send);
    for (let count = 0; count < 100; count++) diagnostics.track('task_toggle', {});
    diagnostics.recordError(new Error());

    await jest.advanceTimersByTimeAsync(0);
    expect(batches()).toEqual([Array(100).fill('task_toggle'), ['error']]);
  });

  test('is off until the setting is known, and drops what it holds when turned off', async () => {
    const diagnostics = createDiagnostics(send);
    diagnostics.recordError(new Error());
    diagnostics.setEnabled(true);
    diagnostics.track('find_open', {});
    diagnostics.setEnabled(false);
    diagnostics.track('code_copy', {});
    diagnostics.setEnabled(true);
    diagnostics.track('export_pdf', {});

    await jest.runAllTimersAsync();
    expect(batches()).toEqual([['export_pdf']]);
  });

  test('stays bounded behind a slow request, and never sends a failed batch again', async () => {
    send.mockImplementationOnce(() => new Promise((_, reject) => setTimeout(reject, 60_000)));
    const diagnostics = enabled(send);
    for (let count = 0; count < 1000; count++) diagnostics.recordError('broken');

    await jest.runAllTimersAsync();
    expect(batches().map((batch) => batch.length)).toEqual([1, 100]);
  });

  test.each([undefined, ''])('does nothing when the endpoint is %j', (endpoint) => {
    enabled(postTo(endpoint, APP)).track('app_installed', {});
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('on the wire', () => {
  const server = new EventEmitter();
  const post = postTo('https://diagnostics.test/events', APP)!;
  let status: number | 'never';
  let stop: () => void;

  beforeEach(async () => {
    status = 204;
    stop = await serve(async (request, response) => {
      const body = Buffer.concat(await request.toArray()).toString();
      server.emit('request', { headers: request.headers, body });
      if (status !== 'never') response.writeHead(status).end();
    });
  });
  afterEach(() => {
    stop();
    jest.useRealTimers();
  });

  async function report(error: unknown) {
    enabled(post).recordError(error);
    const [{ body }] = await once(server, 'request');
    return body as string;
  }

  test('a batch holds its events, the version and the system, and no identifier', async () => {
    enabled(post, 0).track('file_receive', { source: 'whatsapp' });
    const [{ headers, body }] = await once(server, 'request');

    expect(JSON.parse(body)).toEqual({
      ...APP,
      events: [{ name: 'file_receive', params: { source: 'whatsapp' } }],
    });
    expect(headers['content-type']).toBe('application/json');
    expect(headers).not.toHaveProperty('cookie');
  });

  test("an error is its type and the positions in Hermes's stack", async () => {
    const error = new TypeError('No access\n    at lookAlike (index.android.bundle:9:9)');
    error.stack = [
      `TypeError: ${error.message}`,
      '    at open (address at index.android.bundle:1:48211)',
      '    at forEach (native)',
      '    at tryCallOne (address at InternalBytecode.js:1:1180)',
      '    at anonymous (address at /var/containers/Bundle/Application/9F2A/Uncrease.app/main.jsbundle:1:7)',
    ].join('\n');

    expect(JSON.parse(await report(error)).events).toEqual([
      {
        name: 'error',
        type: 'TypeError',
        frames: [
          { line: 1, column: 48211 },
          { line: 1, column: 7 },
        ],
      },
    ]);
  });

  const PRIVATE = [
    'content://com.google.android.gm.sapi/secret@example.com/secret.md',
    '    at secretFolder (file:///secret/index.android.bundle:5550123:1)',
    'secretText@secret.md:5550123:2',
    'secret:5550123:3',
  ].join('\n');

  test.each([
    ['its message, which looks like frames', () => new Error(PRIVATE)],
    ['its name', () => Object.assign(new Error(), { name: 'secretError' })],
    ['its cause', () => new Failure('unreadable', { cause: new Error(PRIVATE) })],
    ['a message since replaced', () => Object.assign(new Error(PRIVATE), { message: 'Failed' })],
    ['a message since cut short', () => Object.assign(new Error(PRIVATE), { message: 'content' })],
    ['a message since emptied', () => Object.assign(new Error(PRIVATE), { message: '' })],
    ['a function named after a file', () => ({ 'secret.md': () => new Error() })['secret.md']()],
    ['being a string', () => PRIVATE],
    ['being an object', () => ({ name: 'secret', stack: PRIVATE })],
  ])('an error leaks nothing through %s', async (_, makeError) => {
    const body = await report(makeError());

    expect(JSON.parse(body).events).toMatchObject([{ name: 'error' }]);
    expect(body).not.toMatch(/secret|content:|file:|5550123/);
  });

  test.each([500, 'never'] as const)(
    'after the answer %s, only newer events are sent',
    async (answer) => {
      jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
      status = answer;
      const diagnostics = enabled(post);
      diagnostics.recordError(new RangeError());
      await once(server, 'request');

      diagnostics.recordError(new TypeError());
      jest.advanceTimersByTime(10_000);
      const [{ body }] = await once(server, 'request');
      expect(JSON.parse(body).events).toMatchObject([{ type: 'TypeError' }]);
    },
  );
});
