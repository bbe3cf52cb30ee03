import { statement, type Db } from '../../db/database.ts';
import { rulesOf } from '../rules/store.ts';

const selectAccount = statement(
  'select id, language, time_zone, quiet_hours, consent_at, created_at from users where id = $1',
);

/** Columns are named one by one, so that no secret is exported by being added to a table. A robot's URL is a secret too. */
const OF_EITHER = {
  tokens: `select id, name, topic_id, default_channels, default_priority, default_fallback, default_escalate,
    default_must_acknowledge, created_at, last_used_at from send_tokens where user_id = $1`,
  instances: 'select type, code, name, is_default, created_at from channel_instances where user_id = $1',
  heartbeats: `select id, name, slug, schedule, grace_seconds, channels, priority, fallback, escalate, must_acknowledge,
    state, last_ping_at from heartbeats where user_id = $1`,
  mutes: 'select source_id, until from mutes where user_id = $1',
  tagMutes: 'select tag, until from tag_mutes where user_id = $1',
};

const OF_A_PERSON = {
  signInMethods: `select kind, case when kind in ('email', 'phone') then subject end as address
    from sign_in_methods where user_id = $1`,
  devices: 'select name, platform, last_seen_at from devices where user_id = $1',
  apiKeys: 'select name, scopes, created_at, last_used_at from api_keys where user_id = $1',
  bindings: `select type, case when type in ('email', 'sms') then target end as address, created_at
    from channel_bindings where user_id = $1`,
  topics: `select id, name, description, category, schedule_note, visibility, status, subscriber_count, created_at
    from topics where owner_id = $1 and deleted_at is null`,
  teams: 'select id, teams.name, role, joined_at from team_members join teams on id = team_id where user_id = $1',
  subscriptions: `select topic_id, name, subscriptions.created_at
    from subscriptions join topics on id = topic_id where user_id = $1`,
};

const selectTeam = statement<object>(`
  select id, name, language, time_zone, ladder, rota, created_at from teams join users using (id) where id = $1`);

const OF_A_TEAM = {
  members: 'select user_id, name, role, handles, joined_at from team_members where team_id = $1',
  overrides: 'select starts_at, ends_at, user_id from overrides where team_id = $1',
};

export async function setupOf(db: Db, userId: string) {
  const [team] = await selectTeam(db, userId);
  const setup: Record<string, unknown> = team ? { team } : { account: (await selectAccount(db, userId))[0] };
  for (const [name, select] of Object.entries({ ...(team ? OF_A_TEAM : OF_A_PERSON), ...OF_EITHER }))
    setup[name] = await statement(`${select} order by 1`)(db, userId);
  return { ...setup, rules: (await rulesOf(db, userId)).items };
}
