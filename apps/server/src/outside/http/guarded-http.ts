import { lookup } from 'node:dns/promises';
import { isIP, type LookupFunction } from 'node:net';
import { LRUCache } from 'lru-cache';
import { Agent } from 'undici';
import { addressGuard } from './address-guard.ts';
import { createClient, Refusal } from './client.ts';
import type { Http } from './http.ts';

interface GuardOptions {
  /** Ranges that may be called although they are not public. */
  allowCidrs: string[];
  /** Gives every IP address of a host name. */
  resolve?: (hostname: string) => Promise<string[]>;
}

const MAX_REPLY_BYTES = 128 * 1024;
// It leaves out what a name resolved to, which would let a user map the operator's network.
const NOT_PUBLIC = 'address_not_public';

const systemResolve = async (hostname: string) => (await lookup(hostname, { all: true })).map(({ address }) => address);

/** The client for every URL that a user supplies. */
export function createGuardedHttp({ allowCidrs, resolve = systemResolve }: GuardOptions): Http {
  const verdicts = new LRUCache<string, boolean>({ max: 1000, memoMethod: addressGuard(allowCidrs) });
  const mayCall = (ip: string) => verdicts.memo(ip);

  // The socket gets the very answers that were checked, so a name cannot change its address in between.
  const checkedLookup: LookupFunction = (hostname, _options, done) => {
    resolve(hostname).then(
      (addresses) => {
        const answers = addresses.map((address) => ({ address, family: isIP(address) }));
        if (addresses.length > 0 && addresses.every(mayCall)) done(null, answers);
        else done(new Refusal(NOT_PUBLIC), []);
      },
      (error: Error) => done(error, []),
    );
  };

  return createClient({
    // With autoSelectFamily, the socket always asks the lookup for a list.
    agent: new Agent({ connect: { lookup: checkedLookup, autoSelectFamily: true } }),
    maxReplyBytes: MAX_REPLY_BYTES,
    checkUrl({ hostname }) {
      // An IP address is never looked up.
      const host = hostname.startsWith('[') ? hostname.slice(1, -1) : hostname;
      if (isIP(host) && !mayCall(host)) throw new Refusal(NOT_PUBLIC);
    },
  });
}
