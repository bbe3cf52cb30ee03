import { randomBytes, randomUUID } from 'node:crypto';
import { sql, type ExpressionBuilder } from 'kysely';
import * as routes from '@multipush/contract/web-login';
import { spend } from '../../db/allowances.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { networkOf } from '../../http/network.ts';
import { currentDate, dateIn, MINUTE, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';
import { sweepExpired } from '../housekeeping/housekeeping.ts';
import { describeBrowser, requireOwnOrigin } from '../sign-in/cookie.ts';

type Needs = Pick<Parts, 'db' | 'clock' | 'settings' | 'sessions' | 'jobs'>;

const LIFETIME = 120 * SECOND;
/** A confirmation in the code's last moment must still reach a browser that polls. */
const TIME_TO_COLLECT = 15 * SECOND;
/** A phone whose confirmation went unanswered repeats it, and is told that it worked. */
const TIME_TO_CONFIRM_AGAIN = 10 * MINUTE;
/** An open login page renews its code every two minutes, so this serves 240 of them behind one address. */
const STARTS_PER_NETWORK_A_MINUTE = 120;

export function addWebLogin(api: Api, parts: Needs) {
  const { db, clock, sessions, settings } = parts;
  sweepExpired(parts, 'web-logins', ['webLoginSessions']);

  const unexpired = (id: string) => (eb: ExpressionBuilder<Tables, 'webLoginSessions'>) =>
    eb('webLoginSessions.id', '=', id).and('expiresAt', '>', currentDate(clock));

  const scannedBy = (deviceId: string) => (eb: ExpressionBuilder<Tables, 'webLoginSessions'>) =>
    eb.and({ status: 'scanned', deviceId });

  api.on(routes.startWebLogin, async ({ request }) => {
    const key = `web-logins-from:${networkOf(request.ip)}`;
    const waitMs = await spend(parts, { key, max: STARTS_PER_NETWORK_A_MINUTE, periodMs: MINUTE });
    if (waitMs) throw new ApiError('too_many_codes', { waitMs });

    const secret = randomBytes(32).toString('base64url');
    const login = { id: randomUUID(), expiresAt: dateIn(clock, LIFETIME) };
    await db
      .insertInto('webLoginSessions')
      .values({ ...login, secretHash: fingerprint(secret), clientInfo: describeBrowser(request.headers) })
      .execute();
    return { ...login, secret };
  });

  api.on(routes.collectWebLogin, async ({ params, body, request, reply }) => {
    requireOwnOrigin(request.headers, settings.PUBLIC_URL);
    const login = await db
      .selectFrom('webLoginSessions')
      .where(unexpired(params.id))
      .where('secretHash', '=', fingerprint(body.secret))
      .leftJoin('devices', 'devices.id', 'deviceId')
      .select(['status', 'userId'])
      .executeTakeFirst();
    if (login?.status === 'waiting' || login?.status === 'scanned') return { status: login.status, user: null };

    // Of two requests at once, the one that changes the row gets the cookie.
    const take = db
      .updateTable('webLoginSessions')
      .set({ status: 'collected', expiresAt: dateIn(clock, TIME_TO_CONFIRM_AGAIN) })
      .where((eb) => eb.and({ id: params.id, status: 'confirmed' }))
      .returning('id');
    const userId = login?.userId;
    if (!userId || !(await take.executeTakeFirst())) return { status: 'expired' as const, user: null };
    return {
      status: 'confirmed' as const,
      ...(await sessions.startInBrowser(reply, 'another_device', async () => userId)),
    };
  });

  api.on(routes.scanWebLogin, ({ params, deviceId }) =>
    db
      .updateTable('webLoginSessions')
      .set({ status: 'scanned', deviceId })
      .where(unexpired(params.id))
      .where((eb) => eb('status', '=', 'waiting').or(scannedBy(deviceId)(eb)))
      .returning('clientInfo')
      .executeTakeFirstOrThrow(orFail('qr_expired')),
  );

  api.on(routes.confirmWebLogin, async ({ params, deviceId }) => {
    const confirmed = await db
      .selectFrom('webLoginSessions')
      .select('id')
      .where(unexpired(params.id))
      .where('deviceId', '=', deviceId)
      .where('status', 'in', ['confirmed', 'collected'])
      .executeTakeFirst();
    if (confirmed) return;
    await db
      .updateTable('webLoginSessions')
      .set({ status: 'confirmed', expiresAt: sql`greatest(expires_at, ${dateIn(clock, TIME_TO_COLLECT)})` })
      .where(unexpired(params.id))
      .where(scannedBy(deviceId))
      .returning('id')
      .executeTakeFirstOrThrow(orFail('qr_expired'));
  });

  api.on(routes.cancelWebLogin, async ({ params, deviceId }) => {
    await db
      .deleteFrom('webLoginSessions')
      .where(unexpired(params.id))
      .where(scannedBy(deviceId))
      .returning('id')
      .executeTakeFirstOrThrow(orFail('qr_expired'));
  });
}
