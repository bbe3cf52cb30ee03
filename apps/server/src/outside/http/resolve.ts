/**
 * The system's resolver has two threads, and a name that gets no answer holds one for many seconds. A few of those
 * would stall every call, so users' names go to DNS directly, which takes no thread.
 */
import { lookup, Resolver, SERVFAIL, TIMEOUT } from 'node:dns/promises';
import { existsSync, readFileSync } from 'node:fs';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { SECOND } from '../clock.ts';
import { isPublicDomain } from '../public-domain.ts';

/** Gives every IP address of a host name. */
export type Resolve = (hostname: string) => Promise<string[]>;

export const systemResolve: Resolve = async (hostname) =>
  (await lookup(hostname, { all: true })).map(({ address }) => address);

const HOSTS_FILE = '/etc/hosts';

function isInHostsFile(hostname: string) {
  const hosts = existsSync(HOSTS_FILE) ? readFileSync(HOSTS_FILE, 'utf8') : '';
  return hosts.toLowerCase().replace(/#.*/g, '').split(/\s+/).includes(hostname);
}

/** `servers` are the system's own unless given. */
export function createResolvers({ servers, system = systemResolve }: { servers?: string[]; system?: Resolve } = {}) {
  const [onOneThread, oneUnknownAtATime] = [pLimit(1), pLimit(1)];
  const known = new LRUCache<string, true>({ max: 1000 });
  const underway = new Map<string, Promise<string[]>>();

  /** A name that was found last time waits behind at most one that was not. */
  async function takeTurn(hostname: string) {
    const ask = () => onOneThread(system, hostname);
    const addresses = await (known.delete(hostname) ? ask() : oneUnknownAtATime(ask));
    known.set(hostname, true);
    return addresses;
  }

  function askSystem(hostname: string) {
    const answer = underway.get(hostname) ?? takeTurn(hostname).finally(() => underway.delete(hostname));
    underway.set(hostname, answer);
    return answer;
  }

  async function askDns(hostname: string) {
    // A new one each time follows changes to resolv.conf.
    const resolver = new Resolver({ timeout: 2 * SECOND, tries: 2 });
    if (servers) resolver.setServers(servers);
    const families = [resolver.resolve4(hostname), resolver.resolve6(hostname)] as const;
    const found = (await Promise.all(families.map((family) => family.catch(() => [])))).flat();
    return found.length > 0 ? found : families[0];
  }

  /** The system may still know it, by a search domain or a VPN's resolver. */
  const askDnsFirst: Resolve = (hostname) =>
    askDns(hostname).catch((error: NodeJS.ErrnoException) => {
      if (error.code === TIMEOUT || error.code === SERVFAIL) throw error;
      return askSystem(hostname);
    });

  const unlessListed =
    (resolve: Resolve): Resolve =>
    async (hostname) =>
      isInHostsFile(hostname) ? system(hostname) : resolve(hostname);

  return {
    anyName: unlessListed((hostname) => (isPublicDomain(hostname) ? askDnsFirst(hostname) : askSystem(hostname))),
    publicName: unlessListed(askDns),
  };
}
