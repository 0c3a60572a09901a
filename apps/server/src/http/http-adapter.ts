import { createServer, IncomingMessage, ServerResponse } from 'node:http';

import type { NestApplicationOptions } from '@nestjs/common';
import { ExpressAdapter } from '@nestjs/platform-express';
import type { Express, Request, Response } from 'express';

/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/**
 * Has Node create each request and response with the prototype that Express gives it. Replacing the
 * prototype afterwards defeats V8's inline caches, which costs more than the rest of Express.
 */
export class HttpAdapter extends ExpressAdapter {
  override initHttpServer(options: NestApplicationOptions): void {
    super.initHttpServer(options);
    const express = this.getInstance<Express>();
    class HttpRequest extends IncomingMessage {}
    class HttpResponse extends ServerResponse {}
    express.request = Object.setPrototypeOf(HttpRequest.prototype, express.request) as Request;
    express.response = Object.setPrototypeOf(HttpResponse.prototype, express.response) as Response;
    this.httpServer = createServer(
      {
        IncomingMessage: HttpRequest,
        ServerResponse: HttpResponse as typeof ServerResponse,
        keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      },
      express,
    );
  }
}
