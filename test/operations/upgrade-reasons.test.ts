import { readdir, readFile } from 'node:fs/promises';
import { expect, onTestFinished, test } from 'vitest';
import { lateFailures } from '@multipush/server/channels/wechat/refusals';
import { createScratchDatabase } from '../world/database.ts';

const MIGRATIONS = new URL('../../apps/server/migrations/', import.meta.url);

const REASONS = {
  'channel not configured': { code: 'not_configured' },
  "inbox only: past the token's rate": { code: 'over_rate' },
  'No answer in time': { code: 'timeout' },
  'The host name was not found (ENOTFOUND)': { code: 'host_not_found', providerCode: 'ENOTFOUND' },
  'the webhook answered HTTP 502': { code: 'http_fault', value: '502' },
  'your daily SMS quota of 20 is used up': { code: 'user_quota_spent', provider: 'SMS', value: '20' },
  'Slack does not know this webhook: paste its address again (no_service)': {
    code: 'unknown_webhook',
    provider: 'Slack',
    providerCode: 'no_service',
  },
  'WeCom refused the message (40008 is busy (really))': {
    code: 'refused',
    provider: 'WeCom',
    providerCode: '40008',
    providerText: 'is busy (really)',
  },
  'Aliyun refused the SMS: isv.AMOUNT_NOT_ENOUGH 余额不足': {
    code: 'refused',
    provider: 'Aliyun',
    providerCode: 'isv.AMOUNT_NOT_ENOUGH',
    providerText: '余额不足',
  },
  'The bot is no longer your QQ friend: add it again to resume': { code: 'disconnected', provider: 'QQ' },
  "You have turned off this account's messages in WeChat: turn them on in its settings (failed:user block)":
    lateFailures.blocked.reason,
  'WeChat accepted the message, then failed to deliver it (failed: system failed)': lateFailures.system.reason,
  'APNs has "odd" news': { code: 'legacy', value: 'APNs has "odd" news' },
};

test('sentences stored before there were codes become reasons, wherever they wait', async () => {
  const { query, drop } = await createScratchDatabase('template1');
  onTestFinished(drop);
  const run = async (name) => query(await readFile(new URL(name, MIGRATIONS), 'utf8'));
  for (const name of await readdir(MIGRATIONS)) if (name < '013') await run(name);

  await query(
    `insert into delivery_attempts (delivery_id, started_at, claim, duration_ms, error)
     select gen_random_uuid(), now(), place, 1, sentence from unnest($1::text[]) with ordinality as old (sentence, place)`,
    [Object.keys(REASONS)],
  );
  await query(`
    alter table idempotency_keys drop constraint idempotency_keys_token_id_fkey;
    insert into idempotency_keys values
      (gen_random_uuid(), 'post', '', '{"id": "1"}', now()),
      (gen_random_uuid(), 'send', '', '{"deliveries": [{"error": "no reachable device", "note": null}]}', now());
    create schema pgboss;
    create table pgboss.job as select text 'wechat-failures' as name,
      jsonb '{"holds": 1, "failure": {"outcome": {"kind": "retry", "reason": "WeChat accepted…"}}}' as data`);
  await run('013-reasons.sql');

  const attempts = await query('select error from delivery_attempts order by claim');
  expect(attempts.map(({ error }) => error)).toEqual(Object.values(REASONS));
  const code = 'no_reachable_device';
  const delivery = { error: 'no reachable device', errorCode: code, note: null, noteCode: null, reason: { code } };
  expect(await query('select reply from idempotency_keys order by key')).toEqual([
    { reply: { id: '1' } },
    { reply: { deliveries: [delivery] } },
  ]);
  expect(await query('select data from pgboss.job')).toEqual([
    { data: { holds: 1, failure: { outcome: lateFailures.system } } },
  ]);
});
