import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyReply } from 'fastify';
import { sql, type Selectable } from 'kysely';
import type { NewDevice } from '@multipush/contract/devices';
import type { ReplyOf } from '@multipush/contract/route';
import type { explainSignOut } from '@multipush/contract/sign-in';
import type { Core } from '../../core.ts';
import { statement } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Unsent } from '../../http/api.ts';
import { currentDate, DAY, MINUTE, SECOND } from '../../outside/clock.ts';
import { addDevice, deleteDevice } from '../devices/devices.ts';
import { describeBrowser, readCookie, requireOwnOrigin, setCookie } from './cookie.ts';
import { createSessionTokens, LIFETIMES, type Claims } from './session-tokens.ts';
import { describeUser } from './users.ts';

/** Two tabs may refresh with the same token this far apart. */
const REFRESH_GRACE = MINUTE;
const UNNAMED_DEVICE: NewDevice = { name: 'API client', platform: 'web' };

type SignInProof = 'code' | 'provider' | 'link' | 'password' | 'another_device';
/** A borrowed phone can sign a browser in, and a browser a phone, so neither may lead to a new password. */
const MAY_RESET_PASSWORD: SignInProof[] = ['code', 'provider', 'link'];

const selectSession = statement<
  Selectable<Tables['devices'] & Pick<Tables['users'], 'status' | 'isReviewer' | 'isOperator'>>
>(
  `select d.*, status, is_reviewer or is_operator as is_reviewer, is_operator
  from devices d join users u on u.id = user_id where d.id = $1 and disabled_at is null`,
);

export type Sessions = ReturnType<typeof createSessions>;

export function createSessions(core: Pick<Core, 'db' | 'clock' | 'vault' | 'settings' | 'push'>) {
  const { db, clock, settings } = core;
  const sessionTokens = createSessionTokens(core);

  const isAlive = async (deviceId: string) => (await selectSession(db, deviceId)).length > 0;

  async function sessionOf(deviceId: string) {
    const [session] = await selectSession(db, deviceId);
    if (!session) throw new ApiError('not_signed_in');
    return session;
  }

  async function open({ deviceId, generation }: Claims) {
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

  const issue = async (userId: string, claims: Claims) => ({
    accessToken: await sessionTokens.sign('access', claims),
    refreshToken: await sessionTokens.sign('refresh', { ...claims, userId }),
    user: await describeUser(db, userId),
  });

  async function register(userId: string, by: SignInProof, device = UNNAMED_DEVICE, tx = db) {
    const deviceId = await addDevice({ ...core, db: tx }, userId, device);
    if (MAY_RESET_PASSWORD.includes(by)) {
      await tx
        .updateTable('devices')
        .set({ provenAt: currentDate(clock) })
        .where('id', '=', deviceId)
        .execute();
    }
    return deviceId;
  }

  async function tokensOf(deviceId: string) {
    const { userId, generation } = await sessionOf(deviceId);
    return issue(userId, { deviceId, generation });
  }

  return {
    register,
    tokensOf,
    start: async (userId: string, by: SignInProof, device?: NewDevice) => tokensOf(await register(userId, by, device)),

    /** `admit` spends the caller's proof and gives their id. It is not called for another site's page. */
    async startInBrowser(reply: FastifyReply, by: SignInProof, admit: () => Promise<string>) {
      const { headers } = reply.request;
      requireOwnOrigin(headers, settings.PUBLIC_URL);
      const userId = await admit();
      const deviceId = await register(userId, by, { name: describeBrowser(headers), platform: 'web' });
      setCookie(reply, settings.PUBLIC_URL, await sessionTokens.sign('cookie', { deviceId, generation: 0, userId }));
      return { user: await describeUser(db, userId) };
    },

    /** Once a day, so that a console in use is never signed out. */
    async renewCookie(reply: FastifyReply, userId: string) {
      const { deviceId, generation, exp = 0 } = await sessionTokens.read('cookie', readCookie(reply.request.headers));
      if (exp * SECOND - clock.now() > LIFETIMES.cookie - DAY) return;
      setCookie(reply, settings.PUBLIC_URL, await sessionTokens.sign('cookie', { deviceId, generation, userId }));
    },

    async explainEnd(kind: 'refresh' | 'cookie', token?: string): Promise<Unsent<ReplyOf<typeof explainSignOut>>> {
      const claims = await sessionTokens.read(kind, token).catch(() => undefined);
      if (!claims) return { reason: token ? 'expired' : null };
      if (await isAlive(claims.deviceId)) return { reason: null };
      if (!claims.userId) return { reason: 'removed' };
      const user = await db
        .selectFrom('users')
        .select(['disabledAt', 'purgeAt'])
        .where('id', '=', claims.userId)
        .executeTakeFirst();
      if (!user) return { reason: 'deleted' };
      if (user.disabledAt) return { reason: 'disabled' };
      return user.purgeAt ? { reason: 'deleting', purgeAt: user.purgeAt } : { reason: 'removed' };
    },

    async refresh(refreshToken: string) {
      const { deviceId, generation } = await sessionTokens.read('refresh', refreshToken);
      await db
        .updateTable('devices')
        .set({ generation: generation + 1, refreshedAt: currentDate(clock) })
        .where('id', '=', deviceId)
        // A database that was restored from a backup is behind the tokens that it gave out.
        .where('generation', '<=', generation)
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

    byToken: async (accessToken: string) => open(await sessionTokens.read('access', accessToken)),

    async byCookie({ headers, method }: { headers: IncomingHttpHeaders; method?: string }) {
      const claims = await sessionTokens.read('cookie', readCookie(headers));
      // Browsers name no origin on a page's own GET.
      if (method !== 'GET' || headers.origin) requireOwnOrigin(headers, settings.PUBLIC_URL);
      return open(claims);
    },

    isAlive,
  };
}
