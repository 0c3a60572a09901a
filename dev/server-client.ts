import type {
  ClientToServerEvents,
  Route,
  RouteRequest,
  RoutesResponse,
  ServerToClientEvents,
} from '@virage/contracts';
import { io, type Socket } from 'socket.io-client';

import type { MailServer } from './mail-server.ts';

export type ClientSocket = Socket<ServerToClientEvents, ClientToServerEvents>;

interface RequestOptions {
  body?: unknown;
  query?: Record<string, string | number>;
  token?: string;
  /** Sent as `X-Forwarded-For`, which a server with `TRUST_PROXY=loopback` takes as the client's address. */
  clientAddress?: string;
}

interface ServerResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export interface SignedInUser {
  token: string;
  user: { id: string; nickname: string };
}

/** Calls the public API, for tests, benchmarks and simulated drivers. */
export class ServerClient {
  private readonly sockets: ClientSocket[] = [];

  constructor(readonly url: string) {}

  /** Resolves for every status. `body` is parsed JSON, or undefined for any other content. */
  async sendRequest<Body = unknown>(
    method: string,
    path: string,
    { body, query = {}, token, clientAddress }: RequestOptions = {},
  ): Promise<ServerResponse<Body>> {
    const url = new URL(path, this.url);
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));
    const response = await fetch(url, {
      method,
      headers: {
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(clientAddress && { 'X-Forwarded-For': clientAddress }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJson ? JSON.parse(text) : undefined) as Body,
    };
  }

  /** Returns the response body, and throws unless the status is 2xx. */
  async fetchBody<Body = unknown>(
    method: string,
    path: string,
    options?: RequestOptions,
  ): Promise<Body> {
    const { status, body } = await this.sendRequest<Body>(method, path, options);
    if (status >= 300)
      throw new Error(`${method} ${path} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  async fetchRoutes(body: RouteRequest): Promise<Route[]> {
    return (await this.fetchBody<RoutesResponse>('POST', '/routes', { body })).routes;
  }

  async fetchMainRoute(body: RouteRequest): Promise<Route> {
    return (await this.fetchRoutes(body))[0]!;
  }

  /** Signs in with the code that `mailServer` receives, and sets `nickname` if given. */
  async signIn(mailServer: MailServer, email: string, nickname?: string): Promise<SignedInUser> {
    await this.fetchBody('POST', '/auth/code', { body: { email } });
    const session = await this.fetchBody<SignedInUser>('POST', '/auth/verify', {
      body: { email, code: mailServer.getSignInCode(email) },
    });
    if (nickname === undefined) return session;
    const { user } = await this.fetchBody<SignedInUser>('PATCH', '/account', {
      token: session.token,
      body: { nickname },
    });
    return { token: session.token, user };
  }

  async connectSocket({
    token,
    clientAddress,
  }: Pick<RequestOptions, 'token' | 'clientAddress'> = {}): Promise<ClientSocket> {
    const socket: ClientSocket = io(this.url, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      auth: { token },
      extraHeaders: clientAddress ? { 'X-Forwarded-For': clientAddress } : {},
    });
    this.sockets.push(socket);
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return socket;
  }

  closeSockets(): void {
    for (const socket of this.sockets.splice(0)) socket.disconnect();
  }
}
