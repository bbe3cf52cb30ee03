import { type ShownPush, TEST_PUSH_PREFIX } from '@multipush/contract/devices';
import type { Core } from '../../core.ts';
import { statement, type Db } from '../../db/database.ts';
import { orFail } from '../../http/api-error.ts';
import type { SignedIn } from '../../http/api.ts';
import { announceChange } from '../../live/announce.ts';
import { currentDate } from '../../outside/clock.ts';

// A post is left out, as its owner may not learn who reads it. The phone's clock is believed only within reason.
// The lock skips a message that is being erased, which would otherwise fail the foreign key.
const insertReports = statement<{ userId: string }>(`
  insert into push_reports (message_id, device_id, device_name, shown_at)
  select m.id, d.id, d.name, greatest(m.created_at, least(shown."shownAt", $3))
  from rows($2) as shown ("messageId" uuid, "shownAt" timestamptz)
  join messages m on m.id = shown."messageId" and m.topic_id is null
  join devices d on d.id = $1 and (
    d.user_id = m.user_id or exists (select from team_members where team_id = m.user_id and user_id = d.user_id))
  for key share of m
  on conflict do nothing
  returning (select user_id from messages where id = message_id)`);

/** A service worker holds no sign-in, and is known by the key that came in its push. */
export const findWebPushDevice = (db: Db, reportKey: string) =>
  db
    .selectFrom('devices')
    .select(['userId', 'id as deviceId'])
    .where((eb) => eb.and({ pushProvider: 'webpush', pushHash: reportKey }))
    .executeTakeFirstOrThrow(orFail('device_not_found'));

const isTest = ({ messageId }: ShownPush) => messageId.startsWith(TEST_PUSH_PREFIX);

/** Takes them oldest first. Reporting one again changes nothing. */
export async function recordShown(
  { db, clock }: Pick<Core, 'db' | 'clock'>,
  { userId, deviceId }: SignedIn,
  shown: ShownPush[],
) {
  const test = shown.findLast(isTest);
  if (test) {
    await db.updateTable('devices').set({ shownTestId: test.messageId }).where('id', '=', deviceId).execute();
    await announceChange(db, [userId], 'devices');
  }
  const messages = shown.filter((push) => !isTest(push));
  const added = await insertReports(db, deviceId, messages, currentDate(clock));
  await announceChange(
    db,
    added.map((owner) => owner.userId),
    'deliveries',
  );
}

export const pushReportsOf = (db: Db, messageId: string) =>
  db
    .selectFrom('pushReports')
    .select(['deviceName', 'shownAt'])
    .where('messageId', '=', messageId)
    .orderBy('shownAt')
    .execute();
