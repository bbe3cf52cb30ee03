import { FormData } from 'undici';
import { digestOf, noise } from '../files/samples.ts';
import type { Evidence } from './checker.ts';
import { chance } from './options.ts';

const SHARE = 0.02;
/** Three pieces. */
const LARGEST = 600_000;

/** The file that the send with this title carries, if it has one. */
export const fileOf = (title: string) =>
  chance(`has a file ${title}`) < SHARE ? noise(1 + Math.floor(chance(`size ${title}`) * LARGEST), title) : undefined;

export function formWith(file: Buffer, fields: object) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, String(value));
  form.append('file', new Blob([new Uint8Array(file)]), 'a.bin');
  return form;
}

export async function countFileBreaches({ database }: Evidence) {
  const messages = await database.query(`
    select title, (
      select encode(sha256(string_agg(bytes, '' order by p.position)), 'hex')
      from files f join file_pieces p on file_id = f.id where message_id = m.id and state = 'stored' and erase_at is null
    ) as digest from messages m where not is_notice`);
  const [{ unswept, miscounted }] = await database.query(`select
    (select count(*)::int from files where message_id is null and erase_at is null) as unswept,
    (select count(*)::int from file_usage u
      where used <> (select coalesce(sum(size), 0) from files where user_id = u.user_id and state = 'stored')) as miscounted`);
  const isWrong = ({ title, digest }: any, file = fileOf(title)) => digest !== (file ? digestOf(file) : null);
  return {
    'files lost or changed': messages.filter((message) => isWrong(message)).length,
    'unattached files that no sweep would erase': unswept as number,
    'accounts whose room is miscounted': miscounted as number,
  };
}

export async function plantFileFaults({ database }: Evidence) {
  await database.query('delete from file_pieces where position = 0');
  await database.query("insert into files (id, user_id, name, type) select id, id, '', '' from users limit 1");
  await database.query('update file_usage set used = used + 1');
}
