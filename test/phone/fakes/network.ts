// After the NativeRequest and NativeResponse behind expo/fetch, on Node's own HTTP client.
// Whatever host a request names, it reaches only the loopback server that the test started.
import { EventEmitter, once } from 'node:events';
import * as http from 'node:http';
import type { AddressInfo } from 'node:net';

let port: number | undefined;

/** Plays every host, and finds the URL that was asked for in the `x-url` header. */
export async function serve(listener: http.RequestListener) {
  const server = http.createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  ({ port } = server.address() as AddressInfo);
  return function stop() {
    port = undefined;
    server.close().closeAllConnections();
  };
}

class NativeResponse extends EventEmitter {
  message!: http.IncomingMessage;

  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  async startStreaming() {
    this.message
      .on('data', (chunk) => this.emit('didReceiveResponseData', new Uint8Array(chunk)))
      .on('end', () => this.emit('didComplete'))
      .on('error', (error) => this.emit('didFailWithError', error.message));
    return null;
  }
}

class NativeRequest {
  private call?: http.ClientRequest;

  constructor(private readonly response: NativeResponse) {}

  async start(url: string, init, body: Uint8Array | null) {
    if (!port) throw new Error('Unable to resolve host');
    const headers = { ...Object.fromEntries(init.headers), 'x-url': url };
    if (init.credentials === 'include') headers.cookie = 'session=1';

    this.call = http.request({
      host: '127.0.0.1',
      port,
      method: init.method,
      headers,
      agent: false,
    });
    this.call.on('error', () => {}).end(body);
    const [message] = await once(this.call, 'response');

    const { location } = message.headers;
    if (location && init.redirect === 'error') throw new Error('Redirect is not allowed');
    // Both clients follow a redirect from HTTPS to HTTP.
    if (location && init.redirect === 'follow') return this.start(location, init, body);
    this.response.message = message;
  }

  cancel() {
    this.call?.destroy();
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
