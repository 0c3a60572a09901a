import { createHmac } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { Injectable } from '@nestjs/common';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import proxyAddress from 'proxy-addr';

import { ServerConfig } from '../config/server-config.ts';

/** The result is cached, because `proxy-addr` parses the proxy's address anew on each request. */
function compileTrustedNetworks(networks: string[]): (address: string) => boolean {
  const isTrusted = proxyAddress.compile(networks);
  const cache = new LRUCache<string, boolean>({
    max: 1000,
    memoMethod: (address) => isTrusted(address, 0),
  });
  return (address) => cache.memo(address);
}

/** Identifies the client of an HTTP request or a socket handshake, behind the trusted proxies. */
@Injectable()
export class ClientKeyService {
  private readonly isProxyTrusted: (address: string, hopIndex: number) => boolean;
  private readonly keyByAddress = new LRUCache<string, string>({
    max: 20_000,
    memoMethod: (address) => this.hashAddress(address),
  });

  constructor(private readonly config: ServerConfig) {
    const trust = config.settings.TRUST_PROXY;
    this.isProxyTrusted = Array.isArray(trust)
      ? compileTrustedNetworks(trust)
      : (_address, hopIndex) => trust === true || hopIndex < Number(trust);
  }

  /** Returns a keyed hash of the IPv4 address, or of the IPv6 /64 network, which one subscriber holds whole. */
  getClientKey(request: IncomingMessage): string {
    return this.keyByAddress.memo(proxyAddress(request, this.isProxyTrusted));
  }

  private hashAddress(addressText: string): string {
    const networkBytes = ipaddr.isValid(addressText)
      ? ipaddr.process(addressText).toByteArray().slice(0, 8)
      : [];
    return createHmac('sha256', this.config.settings.JWT_SECRET)
      .update(`client:${networkBytes.join('.')}`)
      .digest('base64url')
      .slice(0, 16);
  }
}
