import type { Deployment } from '../world/deployment.ts';
import type { Acknowledged } from './senders.ts';

export interface Evidence {
  database: Deployment['database'];
  acknowledged: Acknowledged[];
  clients: { userId: string; seen: string[] }[];
  taken: Map<string, number>;
}

/** Gives each broken promise with how often it was broken. */
export async function check({ database, acknowledged, clients, taken }: Evidence) {
  const entries = await database.query(
    'select e.message_id || e.user_id::text as entry from inbox_entries e join messages on id = message_id',
  );
  const stored = new Set(entries.map(({ entry }) => entry));
  const promised = new Set(acknowledged.map(({ id, userId }) => id + userId));
  const idsByUser = Map.groupBy(acknowledged, ({ userId }) => userId);
  const [{ unfinished }] = await database.query(
    "select count(*)::int as unfinished from deliveries where status <> 'delivered'",
  );
  const overClients = (count: (seen: string[], expected: Set<string>) => number) =>
    clients.reduce(
      (sum, { userId, seen }) => sum + count(seen, new Set(idsByUser.get(userId)?.map(({ id }) => id))),
      0,
    );

  const counts = {
    'acknowledged sends lost': promised.difference(stored).size,
    'inbox entries doubled': stored.difference(promised).size,
    'entries that a client missed': overClients((seen, expected) => expected.difference(new Set(seen)).size),
    'entries that a client got twice': overClients((seen) => seen.length - new Set(seen).size),
    'deliveries stuck or failed': unfinished as number,
    'sends that never reached their webhook': acknowledged.filter(({ id }) => !taken.has(id)).length,
  };
  return Object.entries(counts).flatMap(([promise, count]) => (count > 0 ? `${promise}: ${count}` : []));
}

/** Breaks each promise once, and says whether the checker notices all six. */
export async function noticesPlantedLosses(evidence: Evidence) {
  const { database, acknowledged, clients, taken } = evidence;
  const [lost, stuck] = acknowledged;
  await database.query('delete from inbox_entries where message_id = $1', [lost!.id]);
  await database.query('insert into inbox_entries (message_id, user_id, seq) values ($1, gen_random_uuid(), 1)', [
    stuck!.id,
  ]);
  await database.query("update deliveries set status = 'sending' where message_id = $1", [stuck!.id]);
  taken.delete(stuck!.id);
  clients[0]!.seen.copyWithin(0, 1, 2);
  return (await check(evidence)).length === 6;
}
