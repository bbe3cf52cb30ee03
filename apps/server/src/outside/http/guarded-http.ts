import { createClient } from './client.ts';
import { createConnector } from './connector.ts';
import type { ProxySettings } from './proxy.ts';
import { createResolvers, type Resolve } from './resolve.ts';
import { guardedRouter } from './routes.ts';

interface GuardOptions {
  /** Ranges that may be called although they are not public. */
  allowCidrs: string[];
  proxy?: ProxySettings;
  resolve?: Resolve;
}

const MAX_REPLY_BYTES = 128 * 1024;

/** The client for every URL that a user supplies. */
export const createGuardedHttp = ({ allowCidrs, proxy, resolve = createResolvers().anyName }: GuardOptions) =>
  createClient(createConnector(guardedRouter(allowCidrs, resolve), proxy), MAX_REPLY_BYTES);
