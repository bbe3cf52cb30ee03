import type { InstanceUse } from '@multipush/contract/instances';
import type { LiveSubject } from '@multipush/contract/live';
import { statement, type Db } from '../../db/database.ts';
import { announceChange } from '../../live/announce.ts';
import { changeEntries } from '../../live/entries.ts';

interface Place {
  kind: InstanceUse['kind'];
  table: string;
  /** The columns that identify and name a row to its owner. */
  shownAs: [id: string, name: string];
  /** Picks the rows of the user `given.owner` that can still send something at the time `given.time`. */
  rows: string;
  /** Columns of type text[]. */
  lists?: string[];
  /** Columns of JSON in which any string that reads as a target's name is one. */
  documents?: string[];
  /** What a screen that shows them listens for. */
  subject: LiveSubject;
}

// No index has a user's deliveries, but each of these has all that wait in one way.
const WAITING = ["due_at is not null and cause <> 'broadcast'", 'position is not null', 'needs_follow_up']
  .map((waits) => `select message_id from deliveries where user_id = given.owner and ${waits}`)
  .join(' union ');

/** Everywhere that a name such as `webhook:db` is stored for later. Whatever else comes to store one belongs here. */
const PLACES: Place[] = [
  {
    kind: 'token',
    table: 'send_tokens',
    shownAs: ['id', 'name'],
    rows: 'user_id = given.owner and topic_id is null',
    lists: ['default_channels', 'default_fallback'],
    documents: ['default_escalate'],
    subject: 'tokens',
  },
  {
    kind: 'heartbeat',
    table: 'heartbeats',
    shownAs: ['id', 'name'],
    rows: 'user_id = given.owner',
    lists: ['channels', 'fallback'],
    documents: ['escalate'],
    subject: 'alerting',
  },
  {
    kind: 'rule',
    table: 'rules',
    shownAs: ['id', "coalesce(nullif(name, ''), '#' || position)"],
    rows: 'user_id = given.owner',
    lists: ['channels', 'fallback'],
    documents: ['escalate'],
    subject: 'rules',
  },
  {
    kind: 'team',
    table: 'teams',
    shownAs: ['id', 'name'],
    rows: 'id = given.owner',
    documents: ['ladder'],
    subject: 'teams',
  },
  {
    kind: 'alert',
    table: 'alerts',
    shownAs: ['message_id', 'title'],
    rows: 'user_id = given.owner and open_until > given.time',
    documents: ['steps'],
    subject: 'alerts',
  },
  {
    kind: 'message',
    table: 'messages',
    shownAs: ['id', 'title'],
    rows: `id = any (array (${WAITING})) and fell_back_at is null`,
    lists: ['fallback'],
    subject: 'deliveries',
  },
  {
    kind: 'question',
    table: 'messages',
    shownAs: ['id', 'title'],
    rows: `user_id = given.owner and answer_to is not null and deleted_at is null
      and ((question ->> 'expiresAt')::timestamptz <= given.time) is not true`,
    lists: ['answer_to'],
    subject: 'answers',
  },
  {
    kind: 'scheduled',
    table: 'scheduled_sends',
    shownAs: ['id', 'title'],
    rows: 'user_id = given.owner',
    documents: ['targets'],
    subject: 'scheduled',
  },
];

const GIVEN = '(select $1::uuid as owner, $2::timestamptz as time) as given';

const places = PLACES.map(({ table, shownAs: [id, name], rows, lists = [], documents = [], ...place }) => {
  const quoted = (target: string) => `to_json(${target}::text)::text`;
  const names = (target: string) =>
    [
      ...lists.map((list) => `${target}::text = any (${list})`),
      ...documents.map((document) => `strpos(${document}::text, ${quoted(target)}) > 0`),
    ].join(' or ');
  const renamed = [
    ...lists.map((list) => `${list} = array_replace(${list}, $3::text, $4::text)`),
    ...documents.map((document) => `${document} = replace(${document}::text, ${quoted('$3')}, ${quoted('$4')})::json`),
  ];
  return {
    ...place,
    select: statement<Omit<InstanceUse, 'kind'>>(`
      select ${id} as id, ${name} as name, (${names('$3')}) is true as by_code from ${GIVEN}, ${table}
      where ${rows} and (${names('$3')} or ${names('$4')}) order by 1 limit 100`),
    rename: statement<{ id: string }>(`
      update ${table} set ${renamed.join(', ')} from ${GIVEN} where ${rows} and (${names('$3')}) returning ${id} as id`),
  };
});

interface Instance {
  userId: string;
  type: string;
  code: string;
  isDefault: boolean;
}

/** What names the instance by its code or, if it is the default, by its type alone. */
export async function listUses(db: Db, { userId, type, code, isDefault }: Instance, now: Date) {
  const uses: InstanceUse[] = [];
  for (const { kind, select } of places)
    for (const use of await select(db, userId, now, `${type}:${code}`, isDefault ? type : null))
      uses.push({ kind, ...use });
  return uses;
}

/** Makes all that names the instance follow it to a new code. Its owner must be locked. */
export async function renameUses(tx: Db, { userId, type, code }: Instance, newCode: string, now: Date) {
  for (const { kind, rename, subject } of places) {
    const changed = await rename(tx, userId, now, `${type}:${code}`, `${type}:${newCode}`);
    if (changed.length === 0) continue;
    await announceChange(tx, [userId], subject);
    // An alert's row in the inbox shows its next step.
    if (kind === 'alert') await changeEntries(tx, { messageIds: changed.map(({ id }) => id) });
  }
}
