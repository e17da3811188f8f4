import { EventEmitter, once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { type ChatResponse, RELAY_PATHS, type TipResponse } from '@api/relayContract';

export const CHAT_RESPONSE: ChatResponse = {
  approach: 'Take her at her word tonight, and leave room to talk tomorrow.',
  sayLine: 'Sleep well. I am here if you feel like talking.',
};

export const TIP_RESPONSE: TipResponse = { text: 'Leave a short note where she will find it.' };

interface RecordedRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: Record<string, unknown>;
}

interface Reply {
  status: number;
  body: string;
}

const DEFAULT_REPLY_BY_PATH: Record<string, Reply> = {
  [RELAY_PATHS.chat]: { status: 200, body: JSON.stringify(CHAT_RESPONSE) },
  [RELAY_PATHS.tip]: { status: 200, body: JSON.stringify(TIP_RESPONSE) },
  [RELAY_PATHS.report]: { status: 204, body: '' },
};

const NOT_FOUND_REPLY: Reply = { status: 404, body: '' };

/** A loopback HTTP server that stands in for the relay and records every request. */
export class FakeRelayServer {
  readonly requests: RecordedRequest[] = [];

  private readonly events = new EventEmitter().setMaxListeners(0);
  private readonly server = createServer((request, response) => {
    // Reading the body rejects when the client aborts the request.
    this.handleRequest(request, response).catch(() => response.destroy());
  });
  private port = 0;
  private replyOverride: Reply | null = null;
  private isHoldingReplies = false;
  private isOffline = false;

  /** Returns a server that listens on an ephemeral port. */
  static async start(): Promise<FakeRelayServer> {
    const relay = new FakeRelayServer();
    await once(relay.server.listen(0, '127.0.0.1'), 'listening');
    relay.port = (relay.server.address() as AddressInfo).port;
    return relay;
  }

  get url(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  async stop(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  getRequests(path: string): RecordedRequest[] {
    return this.requests.filter((request) => request.path === path);
  }

  /** Resolves when at least `requestCount` requests have been recorded. */
  async waitForRequestCount(requestCount: number): Promise<void> {
    while (this.requests.length < requestCount) {
      await once(this.events, 'request');
    }
  }

  /** Answers later requests with status 200 and `body`. */
  replyWithJson(body: unknown): void {
    this.replyOverride = { status: 200, body: JSON.stringify(body) };
  }

  replyWithInvalidJson(): void {
    this.replyOverride = { status: 200, body: '{"approach":' };
  }

  refuseWithStatus(status: number, code?: string): void {
    this.replyOverride = {
      status,
      body: JSON.stringify({ code, message: `Refused with ${status}` }),
    };
  }

  /** Answers later requests with the fixed JSON of their path. */
  resetReplies(): void {
    this.replyOverride = null;
  }

  /** Delays replies until `releaseReplies`. A reply's content is fixed when its request arrives. */
  holdReplies(): void {
    this.isHoldingReplies = true;
  }

  releaseReplies(): void {
    this.isHoldingReplies = false;
    this.events.emit('release');
  }

  /** Drops open and later connections without recording their requests, until `goOnline`. */
  goOffline(): void {
    this.isOffline = true;
    this.server.closeAllConnections();
  }

  goOnline(): void {
    this.isOffline = false;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (this.isOffline) {
      response.destroy();
      return;
    }
    const path = request.url ?? '';
    const body = JSON.parse(await readText(request));
    const reply = this.replyOverride ?? DEFAULT_REPLY_BY_PATH[path] ?? NOT_FOUND_REPLY;
    this.requests.push({ path, headers: request.headers, body });
    this.events.emit('request');

    if (this.isHoldingReplies) {
      await once(this.events, 'release');
    }
    response.writeHead(reply.status, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(reply.body);
  }
}
