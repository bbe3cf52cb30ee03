import { sql } from 'kysely';
import * as routes from '@multipush/contract/dialects/probes';
import type { Api } from '../http/api.ts';
import type { Parts } from '../parts.ts';
import { unixTime } from './shared/dialect.ts';

/** Answers what other services' senders ask before they send, or when their Test button is pressed. */
export function addProbes(api: Api, { db, clock }: Pick<Parts, 'db' | 'clock'>) {
  async function ifHealthy<const Reply>(reply: Reply) {
    await sql`select`.execute(db);
    return reply;
  }

  // Each version is that of the API which we speak.
  api.on(routes.getGotifyVersion, () => ({ version: '2.0.0', commit: 'multipush', buildDate: 'unknown' }));
  api.on(routes.getBarkInfo, () => ({ version: 'v2.0.0', commit: 'multipush', build: 'unknown' }));
  api.on(routes.checkGotifyHealth, () => ifHealthy({ health: 'green', database: 'green' }));
  api.on(routes.checkNtfyHealth, () => ifHealthy({ healthy: true }));
  api.on(routes.checkBarkHealth, () => ifHealthy('ok'));
  api.on(routes.pingBark, () => ({ code: 200, message: 'pong', timestamp: unixTime(clock) }));
}
