import { once } from 'node:events';
import { request as httpRequest, type IncomingMessage } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { isIP, isIPv6, type Socket } from 'node:net';
import { unescape } from 'node:querystring';
import { z } from 'zod';
import { retry } from '../outcome.ts';
import { isCidr, isInRange } from './address-guard.ts';
import { basicAuth } from './basic-auth.ts';
import { CallError, networkReason } from './network-reason.ts';

const ProxyUrl = z
  .string()
  // As curl does, take host:port for an HTTP proxy.
  .overwrite((address) => (address.includes('://') ? address : `http://${address}`))
  .pipe(
    z.url({
      protocol: /^https?$/,
      error: 'must be an HTTP proxy such as http://127.0.0.1:7890; SOCKS is not supported',
    }),
  )
  .optional();

/** Shells and Docker set these in either case. */
export const ProxySettings = z.object({
  HTTPS_PROXY: ProxyUrl,
  https_proxy: ProxyUrl,
  NO_PROXY: z.string().optional(),
  no_proxy: z.string().optional(),
});
export type ProxySettings = z.infer<typeof ProxySettings>;

const authorityOf = (host: string, port: number) => `${isIPv6(host) ? `[${host}]` : host}:${port}`;

export const isInDomain = (host: string, domain: string) => host === domain || host.endsWith(`.${domain}`);

/** The proxy for an HTTPS call, unless there is none or NO_PROXY lists the host. */
export function proxyFor(settings: ProxySettings, host: string, port: number) {
  const proxy = settings.HTTPS_PROXY ?? settings.https_proxy;
  if (!proxy) return undefined;
  const exceptions = (settings.NO_PROXY ?? settings.no_proxy ?? '').toLowerCase().match(/[^\s,]+/g) ?? [];
  const isListed = exceptions.some((entry) => {
    if (isCidr(entry)) return isInRange(host, entry);
    const domain = entry.replace(/^\*?\./, '');
    return entry === '*' || isInDomain(host, domain) || isInDomain(authorityOf(host, port), domain);
  });
  return isListed ? undefined : new URL(proxy);
}

const proxyFailed = (providerCode?: string) => new CallError(retry({ code: 'proxy_failed', providerCode }));

/** Has the proxy open a connection, through which TLS then runs from end to end. */
export async function tunnel(
  { protocol, origin, hostname, username, password }: URL,
  host: string,
  port: number,
  signal: AbortSignal,
) {
  const path = authorityOf(host, port);
  const headers = {
    host: path,
    ...(username && { 'proxy-authorization': basicAuth(unescape(username), unescape(password)) }),
  };
  const request = protocol === 'https:' ? httpsRequest : httpRequest;
  // Without a name of its own, the proxy's certificate would be checked against the Host header.
  const servername = isIP(hostname.replace(/^\[|\]$/g, '')) ? '' : hostname;
  const call = request(origin, { method: 'CONNECT', path, headers, servername, agent: false }).end();

  const [{ statusCode }, socket] = (await once(call, 'connect', { signal }).catch((error: unknown) => {
    call.on('error', () => {}).destroy();
    throw proxyFailed(networkReason(error, signal).providerCode);
  })) as [IncomingMessage, Socket];
  if (statusCode === 200) return socket;
  socket.destroy();
  throw proxyFailed(`HTTP ${statusCode}`);
}
