import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { ExpressionBuilder } from 'kysely';
import * as routes from '@multipush/contract/pairing';
import { spend } from '../../db/allowances.ts';
import { withUserLock, type Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { currentDate, dateIn, MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { fingerprint } from '../../vault.ts';

/** Long enough to add the app to an iPhone's Home Screen and scan again. */
const TIME_TO_CLAIM = 5 * MINUTE;
/** For the confirmation, and again for the phone to collect its sign-in. */
const TIME_FOR_NEXT_STEP = 2 * MINUTE;
const STARTS_PER_USER_A_MINUTE = 60;

/**
 * No lock applies here, as a stranger could set it off. None is needed: a code is one of a million million, and a
 * lucky guess gets no further than a question on the owner's screen.
 */
export function addPairing(api: Api, parts: Pick<Parts, 'db' | 'clock' | 'vault' | 'sessions'>) {
  const { db, clock, vault, sessions } = parts;
  const expired = orFail('pairing_expired');

  const unexpired = (eb: ExpressionBuilder<Tables, 'pairings'>) => eb('expiresAt', '>', currentDate(clock));

  const shownBy = (deviceId: string, id: string) => (eb: ExpressionBuilder<Tables, 'pairings'>) =>
    eb.and({ id, deviceId }).and(unexpired(eb));

  const findClaimed = (tx: Db, secret: string) =>
    tx
      .selectFrom('pairings')
      .where(unexpired)
      .where('secretHash', '=', fingerprint(secret))
      .innerJoin('devices', 'devices.id', 'deviceId')
      .select(['pairings.id', 'status', 'userId', 'phoneId'])
      .executeTakeFirstOrThrow(expired);

  api.on(routes.startPairing, async ({ userId, deviceId }) => {
    const waitMs = await spend(parts, { key: `pairings:${userId}`, max: STARTS_PER_USER_A_MINUTE, periodMs: MINUTE });
    if (waitMs) throw new ApiError('too_many_codes', { waitMs });

    const code = String(randomInt(1e12)).padStart(12, '0');
    const pairing = { id: randomUUID(), expiresAt: dateIn(clock, TIME_TO_CLAIM) };
    await db
      .insertInto('pairings')
      .values({ ...pairing, deviceId, codeDigest: vault.digest('pairing', code) })
      .execute();
    return { ...pairing, code };
  });

  api.on(routes.claimPairing, async ({ body: { code, phoneName } }) => {
    const secret = randomBytes(32).toString('base64url');
    const checkNumber = randomInt(10, 100);
    const expiresAt = dateIn(clock, TIME_FOR_NEXT_STEP);
    await db
      .updateTable('pairings')
      .set({ status: 'claimed', secretHash: fingerprint(secret), phoneName, checkNumber, expiresAt })
      .where((eb) => eb.and({ status: 'waiting', codeDigest: vault.digest('pairing', code) }))
      .where(unexpired)
      .returning('id')
      .executeTakeFirstOrThrow(expired);
    return { secret, checkNumber };
  });

  api.on(routes.getPairing, ({ deviceId, params }) =>
    db
      .selectFrom('pairings')
      .select(['status', 'phoneName', 'checkNumber'])
      .where(shownBy(deviceId, params.id))
      .executeTakeFirstOrThrow(expired),
  );

  api.on(routes.confirmPairing, async ({ deviceId, params }) => {
    await db
      .updateTable('pairings')
      .set({ status: 'confirmed', expiresAt: dateIn(clock, TIME_FOR_NEXT_STEP) })
      .where(shownBy(deviceId, params.id))
      .where('status', '=', 'claimed')
      .execute();
    // Confirming twice is no error.
    await db
      .selectFrom('pairings')
      .select('id')
      .where(shownBy(deviceId, params.id))
      .where('status', 'in', ['confirmed', 'paired'])
      .executeTakeFirstOrThrow(expired);
  });

  api.on(routes.declinePairing, async ({ deviceId, params }) => {
    await db
      .deleteFrom('pairings')
      .where(shownBy(deviceId, params.id))
      .where('status', '<>', 'paired')
      .returning('id')
      .executeTakeFirstOrThrow(expired);
  });

  api.on(routes.collectPairing, async ({ body }) => {
    const { status, userId } = await findClaimed(db, body.secret);
    if (status === 'claimed') return { session: null };

    // A phone that lost the answer asks again, and gets the same sign-in.
    const deviceId = await withUserLock(db, userId, async (tx) => {
      const pairing = await findClaimed(tx, body.secret);
      const phoneId = pairing.phoneId ?? (await sessions.register(userId, 'another_device', body.device, tx));
      await tx
        .updateTable('pairings')
        .set({ status: 'paired', phoneId })
        .where('id', '=', pairing.id)
        .returning('id')
        .executeTakeFirstOrThrow(expired);
      return phoneId;
    });
    return { session: await sessions.tokensOf(deviceId) };
  });
}
