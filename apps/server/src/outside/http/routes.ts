import { isIP } from 'node:net';
import { rejected } from '../outcome.ts';
import { addressGuard, isInRange } from './address-guard.ts';
import { CallError } from './network-reason.ts';
import { isInDomain } from './proxy.ts';
import { systemResolve, type Resolve } from './resolve.ts';

/** Where to connect: to the first of `hosts` that answers, and through `proxy` if there is one. */
interface Route {
  hosts: string[];
  proxy?: URL;
}

/** `proxy` is the one that the settings offer for this host. */
export type Router = (host: string, proxy?: URL) => Promise<Route>;

/** No user can point a name under these at a private address, so a proxy may resolve them. Local DNS often cannot. */
const PROVIDER_DOMAINS = [
  'api.telegram.org',
  'discord.com',
  'discordapp.com',
  'hooks.slack.com',
  'oapi.dingtalk.com',
  'open.feishu.cn',
  'open.larksuite.com',
  'qyapi.weixin.qq.com',
  'api.day.app',
  'ntfy.sh',
  'fcm.googleapis.com',
  'oauth2.googleapis.com',
  'push.apple.com',
  'push.services.mozilla.com',
  'notify.windows.com',
];

/** Clash, Surge and sing-box answer every name with an address from here. */
const FAKE_IPS = '198.18.0.0/15';

const isProvider = (host: string) => PROVIDER_DOMAINS.some((domain) => isInDomain(host, domain));
const isPublic = addressGuard([]);

/** IPv4 and IPv6 by turns, so that a dead family costs one attempt. IPv4 leads, since every proxy has it. */
function interleaved(addresses: string[]) {
  const ipv4 = addresses.filter((address) => isIP(address) === 4);
  const others = addresses.filter((address) => isIP(address) !== 4);
  return [...ipv4.flatMap((address) => [address, ...others.splice(0, 1)]), ...others];
}

const addressesOf = async (host: string, resolve: Resolve) => (isIP(host) ? [host] : interleaved(await resolve(host)));

/** For users' addresses. The route holds the very answers that were checked, so a name cannot change in between. */
export function guardedRouter(allowCidrs: string[], resolve: Resolve): Router {
  const mayCall = addressGuard(allowCidrs);
  return async (host, proxy) => {
    if (proxy && isProvider(host)) return { hosts: [host], proxy };
    const hosts = await addressesOf(host, resolve);
    if (hosts.length > 0 && hosts.every(mayCall)) return hosts.every(isPublic) ? { hosts, proxy } : { hosts };

    // The reason leaves out what a name resolved to, which would let a user map the operator's network.
    const isFake = !isIP(host) && hosts.some((address) => isInRange(address, FAKE_IPS));
    throw new CallError(rejected({ code: isFake ? 'fake_ip_dns' : 'address_not_public' }));
  };
}

/** For the operator's addresses. Only one on the private network passes the proxy by. */
export const openRouter =
  (resolve = systemResolve): Router =>
  async (host, proxy) => {
    if (!proxy) return { hosts: await addressesOf(host, resolve) };
    const hosts = isProvider(host) ? [] : await addressesOf(host, resolve).catch(() => []);
    return hosts.every(isPublic) ? { hosts: [host], proxy } : { hosts };
  };
