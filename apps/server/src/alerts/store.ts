// An alert is read and written only under its owner's lock.
import { sql } from 'kysely';
import { jsonStatement, statement, type Connection } from '../db/database.ts';
import { announcing } from '../live/announce.ts';
import { changeEntries } from '../live/entries.ts';
import { LAPSE, type Alert } from './alert.ts';
import { nextStepTime } from './ladder.ts';

const TYPES: Record<Exclude<keyof Alert, 'events' | 'holderName'> | 'dueAt' | 'openUntil', string> = {
  id: 'uuid',
  userId: 'uuid',
  sourceId: 'uuid',
  key: 'text',
  state: 'text',
  isTracked: 'boolean',
  isTaken: 'boolean',
  mustAcknowledge: 'boolean',
  messageId: 'uuid',
  title: 'text',
  priority: 'text',
  bodyHash: 'text',
  members: 'text[]',
  count: 'int',
  firedCount: 'int',
  newsCount: 'int',
  changedCount: 'int',
  paged: 'jsonb',
  steps: 'jsonb',
  rule: 'jsonb',
  firedAt: 'timestamptz',
  occurredAt: 'timestamptz',
  ladderAt: 'timestamptz',
  steppedAt: 'timestamptz',
  remindAt: 'timestamptz',
  snoozedUntil: 'timestamptz',
  acknowledgedAt: 'timestamptz',
  acknowledgedBy: 'uuid',
  resolvedAt: 'timestamptz',
  handedTo: 'uuid',
  handoverNote: 'text',
  heldUntil: 'timestamptz',
  endsAt: 'timestamptz',
  dueAt: 'timestamptz',
  openUntil: 'timestamptz',
};

const each = (write: (field: string, column: string, type: string) => string) =>
  Object.entries(TYPES)
    .map(([field, type]) => write(`"${field}"`, field.replace(/[A-Z]/g, '_$&').toLowerCase(), type))
    .join(', ');

const COLUMNS = each((field, column, type) =>
  type === 'timestamptz' ? `round(date_part('epoch', a.${column}) * 1000) as ${field}` : `a.${column} as ${field}`,
);

const FIELDS = `${COLUMNS},
  (select name from team_members where team_id = a.user_id and user_id = coalesce(a.acknowledged_by, a.handed_to))
    as "holderName"`;

/** The alert with the id in this column, for a query that the builder writes. */
export const alertWithId = (column: string) => sql<Alert | null>`(
  select to_json(alert) from (select ${sql.raw(FIELDS)} from alerts a where a.id = ${sql.ref(column)}) as alert)`;

export const findAlerts = jsonStatement<Alert>(`select ${FIELDS} from alerts a where id = any ($1)`);

/** With those whose inbox counts its latest occurrence as unread. */
export type ListedAlert = Alert & { unreadBy: string[] };

export const findAlertsByKey = jsonStatement<ListedAlert>(`
  select ${COLUMNS},
    array (select user_id from inbox_entries where message_id = a.message_id and state = 'listed' and read_at is null)
      as "unreadBy"
  from rows($1) as wanted ("sourceId" uuid, key text) join alerts a on source_id = "sourceId" and a.key = wanted.key`);

export const findDueAlerts = jsonStatement<Alert>(
  `select ${FIELDS} from alerts a where user_id = $1 and due_at <= $2 order by due_at limit 100`,
);

export const findOpenAlerts = jsonStatement<Alert>(
  `select ${FIELDS} from alerts a where user_id = $1 and open_until > $2 order by state desc, fired_at desc`,
);

const save = statement(`
  with alert as materialized (
    select * from rows($2) as alert (
      ${each((field, _column, type) => `${field} ${type}`)}, events jsonb)
  ), saved as (
    insert into alerts (${each((_field, column) => column)})
    select ${each((field) => field)} from alert
    on conflict (id) do update set ${each((_field, column) => `${column} = excluded.${column}`)}
  ), noted as (
    insert into alert_events (alert_id, created_at, message_id, kind, user_id, via, to_user_id, note)
    select id, $1, event.* from alert, jsonb_to_recordset(events) as event (
      "messageId" uuid, kind text, "userId" uuid, via text, "toUserId" uuid, note text)
  )
  ${announcing('(select "userId" from alert where "isTracked") as owner (user_id)', { type: 'changed', subject: 'alerts' })}`);

/** One that nobody will ever resolve leaves the list some time after it is acknowledged. */
function openUntilOf({ isTracked, state, members, snoozedUntil, occurredAt, acknowledgedAt }: Alert) {
  if (!isTracked || state === 'resolved') return null;
  return state === 'firing' || members || snoozedUntil ? 'infinity' : Math.max(occurredAt, acknowledgedAt ?? 0) + LAPSE;
}

function earliest(...times: (number | null | undefined)[]) {
  const first = Math.min(...times.map((time) => time ?? Infinity));
  return Number.isFinite(first) ? first : null;
}

const dueTimeOf = (alert: Alert) =>
  earliest(alert.endsAt, alert.heldUntil ?? earliest(nextStepTime(alert), alert.snoozedUntil, alert.remindAt));

export function saveAlerts(tx: Connection, now: string, alerts: Alert[]) {
  const rows = alerts.map((alert) => Object.assign(alert, { dueAt: dueTimeOf(alert), openUntil: openUntilOf(alert) }));
  return save(tx, now, rows);
}

/** For a change that brings no new message: the inbox rows that show these alerts are reported again. */
export async function updateAlerts(tx: Connection, now: string, alerts: Alert[]) {
  await saveAlerts(tx, now, alerts);
  await changeEntries(tx, { messageIds: alerts.map(({ messageId }) => messageId) });
}
