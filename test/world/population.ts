import { randomUUID } from 'node:crypto';
import { createSessionTokens } from '@multipush/server/features/sign-in/session-tokens';
import { mintToken } from '@multipush/server/features/tokens/tokens';
import { systemClock } from '@multipush/server/outside/clock';
import { createVault } from '@multipush/server/vault';
import type { Deployment } from './deployment.ts';

export interface Population {
  users: number;
  /** Gives each user a webhook for each of these addresses, with the codes w1, w2 and so on. */
  webhooks?: string[];
  /** Gives each user a device that is registered with JPush. */
  pushDevices?: boolean;
}

/** Signing up thousands of users through the API would take longer than the run that needs them. */
export async function seedUsers(
  { database, environment }: Deployment,
  { users, webhooks = [], pushDevices }: Population,
) {
  const vault = createVault(environment.SECRET_KEY);
  const sessionTokens = createSessionTokens({ vault, clock: systemClock });
  const people = Array.from({ length: users }, () => ({ id: randomUUID(), ...mintToken(vault) }));

  await database.query(
    `with person as (select * from json_to_recordset($1) as p (id uuid, "tokenHash" text, "sealedToken" text, last4 text)),
    u as (insert into users (id, language, time_zone, consent_at, created_at) select id, 'en', 'UTC', now(), now() from person),
    i as (insert into inboxes (user_id) select id from person),
    t as (
      insert into send_tokens (id, user_id, name, token_hash, sealed_token, last4, default_channels, created_at)
      select id, id, 'Default', "tokenHash", "sealedToken", last4, '{app}', now() from person),
    w as (
      insert into channel_instances (id, user_id, type, code, name, sealed_settings, is_default, created_at)
      select gen_random_uuid(), id, 'webhook', 'w' || n, 'Webhook', settings, n = 1, now()
      from person, unnest($2::text[]) with ordinality as hook (settings, n))
    insert into devices (id, user_id, name, platform, refreshed_at, last_seen_at, push_provider, push_hash, sealed_push, push_registered_at)
    select id, id, 'Phone', 'android', now(), now(), 'jpush', case when $3 then id end, $4, now() from person`,
    [
      JSON.stringify(people.map(({ id, stored }) => ({ id, ...stored }))),
      webhooks.map((url) => vault.seal({ url, secret: 'a signing secret', options: {} })),
      pushDevices,
      vault.seal({ provider: 'jpush', token: '1a0018970a8b2c3d4e5', environment: 'production' }),
    ],
  );
  return people.map(({ id, token }) => ({
    id,
    token,
    accessToken: () => sessionTokens.sign('access', { deviceId: id, generation: 0 }),
  }));
}

/** Turns seeded users into teams, whose members are on a weekly rota. */
export const seedTeams = ({ database }: Deployment, teams: { id: string; memberIds: string[] }[]) =>
  database.query(
    `with team as (select * from json_to_recordset($1) as team (id uuid, "memberIds" uuid[])),
    u as (update users set is_team = true where id in (select id from team)),
    t as (
      insert into teams (id, name, invite_hash, sealed_invite, ladder, rota)
      select id, 'Team', id, '', '[]',
        jsonb_build_object('userIds', "memberIds", 'shiftDays', 7, 'startsAt', '2020-01-06T09:00', 'timeZone', 'Europe/Berlin')
      from team)
    insert into team_members (team_id, user_id, name, role, feed_hash, sealed_feed, joined_at)
    select id, member, 'Member', 'admin', gen_random_uuid(), '', now() from team, unnest("memberIds") as member`,
    [JSON.stringify(teams)],
  );
