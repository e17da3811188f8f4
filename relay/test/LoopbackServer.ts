import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Returns a handler that sends `body` as JSON. A string is sent unchanged. */
export function respondWith(statusCode, body = {}) {
  return (_request, response) => {
    response.writeHead(statusCode, { 'content-type': 'application/json' });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  };
}

export function ignoreRequest() {}

/** An HTTP server that records each request and passes it to the replaceable `handler`. */
export class LoopbackServer {
  requests = [];

  static async start(handler) {
    const loopback = new LoopbackServer();
    loopback.handler = handler;
    loopback.server = createServer(async (request, response) => {
      const { url, headers } = request;
      loopback.requests.push({ url, headers, body: await text(request) });
      loopback.handler(request, response);
    });
    await once(loopback.server.listen(0, '127.0.0.1'), 'listening');
    loopback.url = `http://127.0.0.1:${loopback.server.address().port}`;
    return loopback;
  }

  /** Resolves to the unsent response of the next request. */
  interceptRequest() {
    return new Promise((resolve) => {
      this.handler = (_request, response) => resolve(response);
    });
  }

  async close() {
    const closed = new Promise((resolve) => this.server.close(resolve));
    this.server.closeAllConnections();
    await closed;
  }
}
