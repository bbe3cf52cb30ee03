import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import { sql, type Selectable } from 'kysely';
import type { NewDevice } from '@multipush/contract/devices';
import type { Core } from '../../core.ts';
import { statement } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, MINUTE } from '../../outside/clock.ts';
import { addDevice, deleteDevice } from '../devices/devices.ts';
import { describeBrowser, readCookie, requireOwnOrigin, setCookie } from './cookie.ts';
import { createPasses, type Pass } from './passes.ts';
import { describeUser } from './users.ts';

/** Two tabs may refresh with the same token this far apart. */
const REFRESH_GRACE = MINUTE;
const UNNAMED_DEVICE: NewDevice = { name: 'API client', platform: 'web' };

const selectSession = statement<
  Selectable<Tables['devices'] & Pick<Tables['users'], 'status' | 'isReviewer' | 'isOperator'>>
>(
  `select d.*, status, is_reviewer or is_operator as is_reviewer, is_operator
  from devices d join users u on u.id = user_id where d.id = $1 and disabled_at is null`,
);

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions(core: Core) {
  const { db, clock, settings } = core;
  const passes = createPasses(core);

  async function sessionOf(deviceId: string) {
    const [session] = await selectSession(db, deviceId);
    if (!session) throw new ApiError('not_signed_in');
    return session;
  }

  async function open({ deviceId, generation }: Pass) {
    const session = await sessionOf(deviceId);
    if (generation > session.seenGeneration || clock.now() - session.lastSeenAt.getTime() > MINUTE) {
      const seenGeneration = sql<number>`greatest(seen_generation, ${generation})`;
      await db
        .updateTable('devices')
        .set({ seenGeneration, lastSeenAt: currentDate(clock) })
        .where('id', '=', deviceId)
        .execute();
    }
    const { userId, status, isReviewer, isOperator } = session;
    return { userId, deviceId, status, isReviewer, isOperator };
  }

  const issue = async (userId: string, pass: Pass) => ({
    accessToken: await passes.sign('access', pass),
    refreshToken: await passes.sign('refresh', pass),
    user: await describeUser(db, userId),
  });

  return {
    start: async (userId: string, device = UNNAMED_DEVICE) =>
      issue(userId, { deviceId: await addDevice(core, userId, device), generation: 0 }),

    /** The route must have called `requireOwnOrigin` before it spent the caller's proof. */
    async startInBrowser(userId: string, reply: FastifyReply) {
      const deviceId = await addDevice(core, userId, { name: describeBrowser(reply.request.headers), platform: 'web' });
      setCookie(reply, settings.PUBLIC_URL, await passes.sign('cookie', { deviceId, generation: 0 }));
      return describeUser(db, userId);
    },

    async refresh(refreshToken: string) {
      const { deviceId, generation } = await passes.read('refresh', refreshToken);
      await db
        .updateTable('devices')
        .set({ generation: generation + 1, refreshedAt: currentDate(clock) })
        .where('id', '=', deviceId)
        .where('generation', '=', generation)
        .execute();
      const session = await sessionOf(deviceId);

      const isRecent = clock.now() - session.refreshedAt.getTime() < REFRESH_GRACE;
      const replyWasLost = session.seenGeneration < session.generation;
      if (session.generation === generation + 1 && (isRecent || replyWasLost)) {
        return issue(session.userId, { deviceId, generation: session.generation });
      }
      // Two parties hold this sign-in, and we cannot tell which is the thief.
      await deleteDevice(db, session.userId, deviceId);
      throw new ApiError('not_signed_in');
    },

    byToken: async (accessToken: string) => open(await passes.read('access', accessToken)),

    async byCookie({ headers, method }: { headers: IncomingHttpHeaders; method?: string }) {
      const pass = await passes.read('cookie', readCookie(headers));
      // Browsers name no origin on a page's own GET.
      if (method !== 'GET' || headers.origin) requireOwnOrigin(headers, settings.PUBLIC_URL);
      return open(pass);
    },

    isAlive: async (deviceId: string) => (await selectSession(db, deviceId)).length > 0,
  };
}
