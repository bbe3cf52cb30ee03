import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { PingPath, pingRoutes } from '@multipush/contract/heartbeats';
import { printable } from '@multipush/contract/text';
import { spend } from '../../db/allowances.ts';
import { isOutage, withUserLock } from '../../db/database.ts';
import { ApiError, orFail, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { bodyBytes } from '../../http/body.ts';
import { hearOut } from '../../http/errors.ts';
import { MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import type { Turn } from './alerts.ts';
import type { Uptime } from './uptime.ts';
import { heartbeatsOf, type Watch } from './watch.ts';

const OUTPUT_BYTES = 4000;
const Path = PingPath.partial({ result: true });

export function addPings(api: Api, parts: Parts, watch: Watch, uptime: Uptime) {
  const { db, settings, worker } = parts;

  async function ping(key: string, turn: Turn) {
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

    await withUserLock(db, userId, async (tx) => {
      const heartbeat = await heartbeatsOf(tx, userId).where('id', '=', id).executeTakeFirst();
      if (heartbeat) await watch.hear(tx, heartbeat, turn);
    });
    worker.wake();
  }

  async function answer({ request }: { request: FastifyRequest }) {
    const { key, result = '0' } = parseInput(Path, request.params);
    // A log in another encoding must not cost the alert.
    const output = printable(bodyBytes(request).subarray(-OUTPUT_BYTES).toString()).trim();
    try {
      await ping(key, Number(result) === 0 ? { to: 'up' } : { to: 'failed', result, output });
    } catch (error) {
      if (isOutage(error)) uptime.noteLostCall();
      throw error;
    }
    return 'OK';
  }

  /** Nor must a log that is too long to take: the call counts without it. */
  async function errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    if (error.statusCode !== 413) throw error;
    return hearOut(reply)
      .code(200)
      .send(await answer({ request }));
  }

  // `curl -I` and `wget --spider` call with HEAD. A link preview would call with GET anyway.
  const options = { errorHandler, exposeHeadRoute: true };
  for (const route of pingRoutes) api.raw(route, answer, options);
}
