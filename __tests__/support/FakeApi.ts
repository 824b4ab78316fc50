import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface FakeRequest {
  /** The method and the path, such as `GET /players`. */
  route: string;
  query: Record<string, string>;
  bearerToken: string | undefined;
  body: unknown;
}

/** `disconnect` closes the connection without a response. */
export type FakeResponse = { status: number; body: unknown } | 'disconnect';

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createResponse(body?: unknown): FakeResponse {
  return { status: body === undefined ? 204 : 200, body };
}

export function createErrorResponse(
  status: number,
  code: string,
  retryAt?: string,
): FakeResponse {
  return { status, body: { code, message: code, retryAt } };
}

/** A loopback HTTP server with scripted routes. It refuses every WebSocket. */
export class FakeApi {
  url = '';
  private requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, Handler>();

  private readonly server = createServer(async (message, response) => {
    const result = await this.handleMessage(message);
    if (result === 'disconnect') {
      response.destroy();
    } else {
      response.writeHead(result.status, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(result.body));
    }
  }).on('upgrade', (_message, socket) => socket.destroy());

  async start(): Promise<void> {
    this.requests = [];
    this.handlers.clear();
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const { port } = this.server.address() as AddressInfo;
    this.url = `http://127.0.0.1:${port}`;
  }

  async stop(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  setHandler(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  setResponse(route: string, body?: unknown): void {
    this.setHandler(route, () => createResponse(body));
  }

  setError(route: string, ...error: Parameters<typeof createErrorResponse>) {
    this.setHandler(route, () => createErrorResponse(...error));
  }

  /** Resolves at the next request to `route`, to a function that answers it. */
  interceptRequest(route: string): Promise<(response: FakeResponse) => void> {
    return new Promise(onRequest =>
      this.setHandler(route, () => new Promise(onRequest)),
    );
  }

  getRequests(route?: string): FakeRequest[] {
    return this.requests.filter(request => !route || request.route === route);
  }

  private async handleMessage(message: IncomingMessage): Promise<FakeResponse> {
    const url = new URL(message.url ?? '', this.url);
    const json = await text(message).catch(() => '');
    const request = {
      route: `${message.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      bearerToken: message.headers.authorization?.replace('Bearer ', ''),
      body: json ? JSON.parse(json) : undefined,
    };
    this.requests.push(request);
    const handler = this.handlers.get(request.route);
    return handler ? handler(request) : createErrorResponse(404, 'not_found');
  }
}
