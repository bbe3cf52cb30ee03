import { sql } from 'kysely';
import * as routes from '@multipush/contract/alerts';
import { describeAlert } from '../../alerts/describe.ts';
import { alertWithId } from '../../alerts/store.ts';
import { anyOf, type Db } from '../../db/database.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { currentDate, SECOND } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { selectDeliveries, withHistory } from '../deliveries/queries.ts';
import { findWebPushDevice } from '../devices/reports.ts';
import { actingFor, teamIdsOf } from '../teams/acting.ts';
import { badgeOfTeam, nameOfMember } from '../teams/names.ts';
import { acknowledgeMessage, handOverMessage, resolveMessage } from './handle.ts';

const TIMELINE_LENGTH = 200;

/** Its owner is done with one that they have both acknowledged and deleted. */
const isStillWanted = sql<boolean>`(state = 'firing' or snoozed_until is not null
  or (select deleted_at is null from messages where id = alerts.message_id))`;

async function listOpen(db: Db, userId: string, now: Date, limit: number) {
  const teams = await teamIdsOf(db, userId).execute();
  const open = db
    .selectFrom('alerts')
    .where('alerts.userId', '=', anyOf([userId, ...teams.map(({ teamId }) => teamId)]))
    .where('openUntil', '>', now)
    .where(isStillWanted);
  const { total, firing } = await open
    .select([sql<number>`count(*)`.as('total'), sql<number>`count(*) filter (where state = 'firing')`.as('firing')])
    .executeTakeFirstOrThrow();
  const page = open
    .select(['id', 'messageId', 'userId'])
    .orderBy('state', 'desc')
    .orderBy('firedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit);
  const rows = await db
    .selectFrom(page.as('page'))
    .select((eb) => [
      alertWithId('page.id').$notNull().as('alert'),
      badgeOfTeam('page.userId').as('team'),
      eb.selectFrom('messages').select('source').whereRef('messages.id', '=', 'page.messageId').as('source'),
    ])
    .execute();
  const items = rows.map(({ alert, source, team }) => {
    const { key, title, priority, count, firedCount } = alert;
    return { ...describeAlert(alert), key, title, priority, source, team, count: count - firedCount + 1 };
  });
  return { items, total, firing };
}

async function timelineOf(db: Db, userId: string, messageId: string) {
  const { alert } = await db
    .selectFrom('messages')
    .select(alertWithId('messages.alertId').as('alert'))
    .where((eb) => eb.and({ id: messageId, userId }))
    .executeTakeFirstOrThrow(orFail('message_not_found'));
  if (!alert) throw new ApiError('not_an_alert');
  const events = await db
    .selectFrom('alertEvents')
    .select(['kind', 'createdAt', 'userId', 'via', 'note'])
    .select(nameOfMember(sql.val(userId), 'alertEvents.userId').as('name'))
    .select(nameOfMember(sql.val(userId), 'alertEvents.toUserId').as('toName'))
    .where('alertId', '=', alert.id)
    .orderBy('id', 'desc')
    .limit(TIMELINE_LENGTH)
    .execute();
  const latest = selectDeliveries(db).where('alertId', '=', alert.id).clearOrderBy().orderBy('id', 'desc');
  const deliveries = await withHistory(db, latest.limit(TIMELINE_LENGTH));
  return {
    alert: describeAlert(alert),
    steps: alert.steps,
    events: events.reverse(),
    deliveries: deliveries.reverse(),
  };
}

export function addAlerts(api: Api, needs: BatchNeeds & Pick<Parts, 'db' | 'worker'>) {
  const { db, clock } = needs;
  api.on(routes.listAlerts, ({ userId, query }) => listOpen(db, userId, currentDate(clock), query.limit));
  api.on(routes.getAlertTimeline, ({ userId, params }) => timelineOf(db, userId, params.id));
  api.on(routes.acknowledgeAlert, ({ userId, member, params }) =>
    acknowledgeMessage(needs, { userId, member }, params.id),
  );
  api.on(routes.acknowledgeFromWebPush, async ({ body }) => {
    const { userId } = await findWebPushDevice(db, body.reportKey);
    const acting = await actingFor(db, userId, 'message', body.messageId);
    await acknowledgeMessage(needs, { userId, ...acting, via: 'app' }, body.messageId);
  });
  api.on(routes.snoozeAlert, ({ userId, member, params, body }) =>
    acknowledgeMessage(needs, { userId, member }, params.id, clock.now() + body.seconds * SECOND),
  );
  api.on(routes.resolveAlert, ({ params, ...caller }) => resolveMessage(needs, caller, params.id));
  api.on(routes.handOverAlert, ({ params, body, ...caller }) => handOverMessage(needs, caller, params.id, body));
}
