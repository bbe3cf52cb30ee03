import { sql, type Compilable } from 'kysely';
import * as routes from '@multipush/contract/alerting';
import { tagKey, tagLimits } from '@multipush/contract/tags';
import { statement, withUserLock, type Db } from '../../db/database.ts';
import { invalidField, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate, currentTime } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { lockActiveSender } from '../../send/senders.ts';
import { teamIdsOf } from '../teams/acting.ts';
import { runDueAlerts } from './steps.ts';

const makeFiringDue = statement(
  "update alerts set due_at = $1 where user_id = $2 and open_until > $1 and source_id = $3 and state = 'firing'",
);

export function addMutesAndQuietHours(api: Api, needs: BatchNeeds & Pick<Parts, 'db'>) {
  const { db, clock, accounts } = needs;
  const sourcesOf = (userId: string) =>
    db
      .selectFrom('sendTokens')
      .select('id')
      .where((eb) =>
        eb('userId', '=', userId).or('userId', '=', eb.fn.any(sql<string[]>`array ${teamIdsOf(db, userId)}`)),
      )
      .unionAll(
        db
          .selectFrom('heartbeats')
          .innerJoin('teams', 'teams.id', 'userId')
          .select('heartbeats.id')
          .where('userId', '=', userId),
      )
      .unionAll(db.selectFrom('subscriptions').select('topicId as id').where('userId', '=', userId));

  const tagMutesOf = (userId: string) =>
    db
      .selectFrom('tagMutes')
      .select(['tag', 'until'])
      .where('userId', '=', userId)
      .where((eb) => eb('until', 'is', null).or('until', '>', currentDate(clock)))
      .orderBy('tag')
      .execute();

  async function describe(userId: string) {
    const user = await db
      .selectFrom('users')
      .select(['quietHours', 'lastQuietHours', 'timeZone'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    const mutes = await db
      .selectFrom('mutes')
      .select(['sourceId', 'until'])
      .where('userId', '=', userId)
      .where('sourceId', 'in', sourcesOf(userId))
      .where((eb) => eb('until', 'is', null).or('until', '>', currentDate(clock)))
      .execute();
    return { ...user, mutes, tagMutes: await tagMutesOf(userId) };
  }

  /** A team's firing alerts wait for the end of a new mute, and page once it is lifted. The poll does all but the first. */
  async function followMute(tx: Db, userId: string, sourceId: string) {
    const account = (await lockActiveSender(accounts, tx, userId))?.account;
    if (!account?.team) return;
    await makeFiringDue(tx, currentTime(clock), userId, sourceId);
    await runDueAlerts(needs, tx, account);
  }

  async function change(userId: string, queries: Compilable[], mutedId?: string) {
    await withUserLock(db, userId, async (tx) => {
      for (const query of queries) await tx.executeQuery(query);
      if (mutedId) await followMute(tx, userId, mutedId);
    });
    await announceChange(db, [userId], 'alerting');
    return describe(userId);
  }

  const setQuietHours = (userId: string, quietHours: string | null) =>
    change(userId, [
      db
        .updateTable('users')
        .set({ quietHours, lastQuietHours: quietHours ?? undefined })
        .where('id', '=', userId),
    ]);

  api.on(routes.getAlerting, ({ userId }) => describe(userId));
  api.on(routes.setQuietHours, ({ userId, body }) => setQuietHours(userId, JSON.stringify(body)));
  api.on(routes.clearQuietHours, ({ userId }) => setQuietHours(userId, null));

  api.on(routes.mute, async ({ userId, params, body }) => {
    const { id: sourceId } = await db
      .selectFrom(sourcesOf(userId).as('source'))
      .select('id')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(orFail('source_not_found'));
    const until = body.until ? new Date(body.until) : null;
    const upsert = db
      .insertInto('mutes')
      .values({ userId, sourceId, until })
      .onConflict((conflict) => conflict.columns(['userId', 'sourceId']).doUpdateSet({ until }));
    return change(userId, [upsert], sourceId);
  });

  api.on(routes.unmute, ({ userId, params }) =>
    change(userId, [db.deleteFrom('mutes').where((eb) => eb.and({ userId, sourceId: params.id }))], params.id),
  );

  api.on(routes.muteTag, async ({ userId, body }) => {
    const [tag, until] = [tagKey(body.tag), body.until ? new Date(body.until) : null];
    const others = (await tagMutesOf(userId)).filter((other) => other.tag !== tag);
    if (others.length >= tagLimits.muted)
      throw invalidField(
        'tag',
        `would be one more than the ${tagLimits.muted} that can be muted; unmute another first`,
      );
    const lapsed = db.deleteFrom('tagMutes').where('userId', '=', userId).where('until', '<=', currentDate(clock));
    const upsert = db
      .insertInto('tagMutes')
      .values({ userId, tag, until })
      .onConflict((conflict) => conflict.columns(['userId', 'tag']).doUpdateSet({ until }));
    return change(userId, [lapsed, upsert]);
  });

  api.on(routes.unmuteTag, ({ userId, query }) =>
    change(userId, [db.deleteFrom('tagMutes').where((eb) => eb.and({ userId, tag: tagKey(query.tag) }))]),
  );
}
