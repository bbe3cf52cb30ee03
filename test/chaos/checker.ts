import type { Deployment } from '../world/deployment.ts';
import { countFileBreaches, plantFileFaults } from './files.ts';
import type { Acknowledged } from './senders.ts';

export interface Evidence {
  database: Deployment['database'];
  acknowledged: Acknowledged[];
  unconfirmed: Set<string>;
  clients: { userId: string; seen: string[]; removed: Set<string> }[];
  /** Each call to the webhook, oldest first, and whether it was answered 200. */
  arrivals: { id: string; wasTaken: boolean }[];
}

export const OVERTAKEN = 'messages that a newer one of their key overtook';

/** How many arrivals came after that of a newer message with the same key. */
function countOvertaken({ acknowledged, arrivals }: Evidence) {
  const sends = new Map(acknowledged.map(({ id, key }, place) => [id, { key, place }]));
  const newestByKey = new Map<string, number>();
  let overtaken = 0;
  for (const { key, place } of arrivals.flatMap(({ id }) => sends.get(id) ?? [])) {
    if (!key) continue;
    if (place < (newestByKey.get(key) ?? 0)) overtaken++;
    else newestByKey.set(key, place);
  }
  return overtaken;
}

async function countBreaches(evidence: Evidence) {
  const { database, acknowledged, unconfirmed, clients, arrivals } = evidence;
  const waiting = await database.query('select id from scheduled_sends');
  const entries = await database.query(
    'select id, e.user_id as "userId", e.team_id as "teamId", e.state, title, key, created_at as "createdAt" from inbox_entries e join messages on id = message_id',
  );
  const [{ unfinished }] = await database.query(
    "select count(*)::int as unfinished from deliveries where status <> 'delivered'",
  );
  const [{ unshared }] = await database.query(`
    select count(*)::int as unshared from messages m join team_members t on t.team_id = m.user_id
    where not exists (select from inbox_entries where message_id = m.id and user_id = t.user_id)`);
  const taken = new Set(arrivals.flatMap(({ id, wasTaken }) => (wasTaken ? id : [])));
  const promised = new Set(acknowledged.map(({ id, userId }) => id + userId));
  const stored = new Set(entries.map(({ id, userId }) => id + userId));
  const unpromised = entries
    .filter(({ id, userId, teamId }) => !teamId && !promised.has(id + userId))
    .map(({ title }) => title);
  const times = new Map(acknowledged.map(({ id, sendAt }) => [id, sendAt ? Date.parse(sendAt) : 0]));
  const listed = entries.filter(({ state }) => state === 'listed');
  const listedKeys = listed.flatMap(({ key, userId }) => (key ? key + userId : []));
  const listedByUser = Map.groupBy(listed, ({ userId }) => userId);
  const overClients = (count: (client: Evidence['clients'][number], inbox: Set<string>) => number) =>
    clients.reduce(
      (sum, client) => sum + count(client, new Set(listedByUser.get(client.userId)?.map(({ id }) => id))),
      0,
    );

  return {
    'acknowledged sends lost': promised.difference(stored).size,
    'inbox entries doubled': unpromised.length - unconfirmed.intersection(new Set(unpromised)).size,
    'delayed sends that went out early': entries.filter(({ id, createdAt }) => createdAt < (times.get(id) ?? 0)).length,
    "teams' messages that a member lacks": unshared as number,
    'keys with more than one inbox row': listedKeys.length - new Set(listedKeys).size,
    'entries that a client missed': overClients(({ seen }, inbox) => inbox.difference(new Set(seen)).size),
    'entries that a client got twice': overClients(({ seen }) => seen.length - new Set(seen).size),
    'folded entries that a client kept': overClients(
      ({ seen, removed }, inbox) => new Set(seen).difference(removed).difference(inbox).size,
    ),
    'sends or deliveries stuck or failed': waiting.length + (unfinished as number),
    'messages that never reached their webhook': new Set(entries.map(({ id }) => id)).difference(taken).size,
    ...(await countFileBreaches(evidence)),
    [OVERTAKEN]: countOvertaken(evidence),
  };
}

/** Gives each broken promise with how often it was broken. */
export const check = async (evidence: Evidence) =>
  Object.entries(await countBreaches(evidence)).flatMap(([promise, count]) =>
    count > 0 ? `${promise}: ${count}` : [],
  );

/** Breaks each promise once, and gives those whose breach the checker then overlooks. */
export async function overlookedFaults(evidence: Evidence) {
  const { database, acknowledged, clients } = evidence;
  const [lost, stuck] = acknowledged.filter(({ key }) => !key);
  const byKey = Map.groupBy(acknowledged, ({ key }) => key);
  const [older] = byKey.values().find(([first, second]) => first?.key && second)!;
  await database.query('delete from inbox_entries where message_id = $1', [lost!.id]);
  await database.query('insert into inbox_entries (message_id, user_id, seq) values ($1, gen_random_uuid(), 1)', [
    stuck!.id,
  ]);
  await database.query("update inbox_entries set state = 'listed' where message_id = $1", [older!.id]);
  await database.query("update deliveries set status = 'failed' where message_id = $1", [stuck!.id]);
  await plantFileFaults(evidence);
  const early = acknowledged.findLast(({ sendAt }) => sendAt);
  await database.query("update messages set created_at = 'epoch' where id = $1", [early!.id]);
  await database.query(
    'delete from inbox_entries where ctid = (select ctid from inbox_entries where team_id is not null limit 1)',
  );
  clients[0]!.seen = ['no longer listed', 'no longer listed'];
  const arrivals = [...evidence.arrivals.filter(({ id }) => id !== stuck!.id), { id: older!.id, wasTaken: true }];
  return Object.entries(await countBreaches({ ...evidence, arrivals })).flatMap(([promise, count]) =>
    count > 0 ? [] : promise,
  );
}
