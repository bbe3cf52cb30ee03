import { readFile } from 'node:fs/promises';
import { createVault } from '@multipush/server/vault';
import held from './0.3.0.held.json' with { type: 'json' };

const SQL_TIME = /(?<!(?:FROM|TO) \(')\d{4}-\d\d-\d\d [\d:.]+\+00/g;
const EPOCH_MILLISECONDS = /\b1772\d{9}\b/g;

const movedBy = (dump: string, ms: number) =>
  dump
    .replace(SQL_TIME, (time) => new Date(Date.parse(time) + ms).toISOString())
    .replace(EPOCH_MILLISECONDS, (time) => String(Number(time) + ms));

/**
 * Replaces a database with that of a version 0.3.0 that was killed at `stoppedAt`, in the middle of its work.
 * The fakes that it called are gone, so each of its addresses is given the origin of `receiverUrl`.
 */
export async function restoreRelease(database, receiverUrl: string, stoppedAt = Date.parse(held.stoppedAt)) {
  const dump = await readFile(new URL('0.3.0.sql', import.meta.url), 'utf8');
  await database.query('drop schema public, pgboss cascade; create schema public');
  await database.query(movedBy(dump, stoppedAt - Date.parse(held.stoppedAt)));

  const vault = createVault(held.secretKey);
  const redirect = (sealed: string) =>
    vault.seal(JSON.parse(JSON.stringify(vault.open(sealed)).replace(/http:\/\/127\.0\.0\.1:\d+/g, receiverUrl)));
  for (const [table, column] of [
    ['channel_instances', 'sealed_settings'],
    ['clawbot_sessions', 'sealed_bot'],
  ]) {
    const stored = (await database.query(`select ${column} as sealed from ${table}`)).map(({ sealed }) => sealed);
    await database.query(`update ${table} set ${column} = ($2::text[])[array_position($1::text[], ${column})]`, [
      stored,
      stored.map(redirect),
    ]);
  }
}
