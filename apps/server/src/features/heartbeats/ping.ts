import type { FastifyRequest } from 'fastify';
import { PingPath, pingRoutes } from '@multipush/contract/heartbeats';
import { limits } from '@multipush/contract/limits';
import { printable } from '@multipush/contract/text';
import { spend } from '../../db/allowances.ts';
import { isOutage, withUserLock } from '../../db/database.ts';
import { ApiError, orFail, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { readText } from '../../http/body.ts';
import { receiveBody } from '../../http/receive.ts';
import { MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import type { Turn } from './alerts.ts';
import type { Uptime } from './uptime.ts';
import { heartbeatsOf, type Watch } from './watch.ts';

const OUTPUT_CHARACTERS = 4000;
const Path = PingPath.partial({ result: true });

/** The end of a job's log. One that is too long or cannot be read must not cost the alert. */
async function readOutput(request: FastifyRequest, userId: string) {
  try {
    await receiveBody(request, userId);
    const log = printable(readText(request, { isLossy: true })).trimEnd();
    return Array.from(log.slice(-2 * OUTPUT_CHARACTERS))
      .slice(-OUTPUT_CHARACTERS)
      .join('')
      .trimStart();
  } catch (error) {
    if (error instanceof ApiError) return `[The output was not kept: ${error.message}]`;
    throw error;
  }
}

export function addPings(api: Api, parts: Parts, watch: Watch, uptime: Uptime) {
  const { db, settings, worker } = parts;

  async function ping(request: FastifyRequest) {
    const { key, result = '0' } = parseInput(Path, request.params);
    const { id, userId } = await db
      .selectFrom('heartbeats')
      .select(['id', 'userId'])
      .where('keyHash', '=', fingerprint(key))
      .executeTakeFirstOrThrow(orFail('heartbeat_not_found'));
    const waitMs = await spend(parts, {
      key: `pings:${userId}:${id}`,
      max: settings.SEND_RATE_PER_MINUTE,
      periodMs: MINUTE,
    });
    if (waitMs) throw new ApiError('rate_limited', { waitMs, message: 'too many calls to this heartbeat' });

    const output = await readOutput(request, userId);
    const turn: Turn = Number(result) === 0 ? { to: 'up' } : { to: 'failed', result, output };
    await withUserLock(db, userId, async (tx) => {
      const heartbeat = await heartbeatsOf(tx, userId).where('id', '=', id).executeTakeFirst();
      if (heartbeat) await watch.hear(tx, heartbeat, turn);
    });
    worker.wake();
  }

  async function answer({ request }: { request: FastifyRequest }) {
    try {
      await ping(request);
    } catch (error) {
      if (isOutage(error)) uptime.noteLostCall();
      throw error;
    }
    return 'OK';
  }

  // `curl -I` and `wget --spider` call with HEAD. A link preview would call with GET anyway.
  const options = { exposeHeadRoute: true, leavesBodyUnread: true, bodyLimit: limits.requestBytes } as const;
  for (const route of pingRoutes) api.raw(route, answer, options);
}
