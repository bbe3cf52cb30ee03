import type { Clock } from '../clock.ts';
import { createClient } from './client.ts';
import { createConnector } from './connector.ts';
import type { Http } from './http.ts';
import type { ProxySettings } from './proxy.ts';
import { openRouter } from './routes.ts';

/** What a sender needs to call its provider. */
export interface ProviderAccess {
  providerHttp: Http;
  clock: Clock;
}

const MAX_REPLY_BYTES = 1024 * 1024;

/** The client for addresses that the operator sets. A call waits until its signal aborts, so long polls fit. */
export const createProviderHttp = (proxy?: ProxySettings) =>
  createClient(createConnector(openRouter(), proxy), MAX_REPLY_BYTES);
