import { LRUCache } from 'lru-cache';
import type { QuietHours } from '@multipush/contract/alerting';
import type { Escalation, Priority } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import type { Rule } from '@multipush/contract/rules';
import type { Language } from '@multipush/contract/text';
import { jsonStatement, type Connection } from '../db/database.ts';
import { PHONES_OF_ACCOUNT, type Phone } from './phones.ts';
import { RULES_OF_ACCOUNT } from './rules.ts';
import { TEAM_OF_ACCOUNT, type Team } from './teams.ts';

export interface Token {
  id: string;
  hash: string;
  name: string;
  defaultChannels: string[];
  defaultPriority: Priority;
  defaultFallback: string[];
  defaultEscalate: Escalation | null;
  defaultMustAcknowledge: boolean;
}

/** An instance, or a binding, which has an address in place of a code and settings. */
export interface Target {
  id: string;
  type: string;
  code: string | null;
  isDefault: boolean;
  problem: Reason | null;
  sealedSettings: string | null;
  address: string | null;
}

/** All that a user's sends are planned from and delivered with. Triggers move `version` with every change to it. */
export interface Account {
  id: string;
  version: number;
  isActive: boolean;
  language: Language;
  timeZone: string;
  quietHours: QuietHours | null;
  mutes: { sourceId: string; until: string | null }[];
  tagMutes: { tag: string; until: string | null }[];
  tokens: Token[];
  rules: Rule[];
  targets: Target[];
  /** Those that have registered for push. */
  devices: { id: string; enabled: boolean; sealedPush: string; registeredAt: string }[];
  phones: Phone[];
  team: Team | null;
  /** Of a team that is locked: the accounts of its members, less those that are closed. */
  people?: Account[];
}

const listOf = (query: string) => `(select coalesce(json_agg(item), '[]') from (${query}) as item)`;

const selectAccounts = jsonStatement<Account>(`
  select u.id, i.send_version as version, u.disabled_at is null and u.status = 'active' as "isActive",
    u.language, u.time_zone as "timeZone", u.quiet_hours as "quietHours", ${TEAM_OF_ACCOUNT} as team,
    ${RULES_OF_ACCOUNT} as rules,
    ${listOf('select source_id as "sourceId", until from mutes where user_id = u.id')} as mutes,
    ${listOf('select tag, until from tag_mutes where user_id = u.id')} as "tagMutes",
    ${listOf(`
      select id, token_hash as hash, name, default_channels as "defaultChannels", default_priority as "defaultPriority",
        default_fallback as "defaultFallback", default_escalate as "defaultEscalate",
        default_must_acknowledge as "defaultMustAcknowledge"
      from send_tokens where user_id = u.id and topic_id is null`)} as tokens,
    ${listOf(`
      select id, type, code, is_default as "isDefault", problem, sealed_settings as "sealedSettings", null as address
      from channel_instances where user_id = u.id
      union all
      select id, type, null, true, problem, null, target from channel_bindings where user_id = u.id`)} as targets,
    ${listOf(`
      select id, enabled, sealed_push as "sealedPush", push_registered_at as "registeredAt"
      from devices where user_id = u.id and push_hash is not null`)} as devices,
    ${listOf(PHONES_OF_ACCOUNT)} as phones
  from unnest($1::uuid[]) as wanted (id)
  join users u using (id)
  join inboxes i on i.user_id = wanted.id`);

const CACHED_ACCOUNTS = 25_000;

export type Accounts = ReturnType<typeof createAccounts>;

/** Gives the function that finds accounts, and reads only those that it does not have at the version asked for. */
export function createAccounts() {
  const cache = new LRUCache<string, Account>({ maxSize: CACHED_ACCOUNTS, sizeCalculation: () => 1 });

  return async (db: Connection, wanted: { userId: string; version: number }[], { keep = true } = {}) => {
    const found = new Map<string, Account>();
    const missing = new Set<string>();
    for (const { userId, version } of wanted) {
      const cached = cache.get(userId);
      if (cached?.version === version) found.set(userId, cached);
      else missing.add(userId);
    }
    for (const account of missing.size > 0 ? await selectAccounts(db, [...missing]) : []) {
      found.set(account.id, account);
      if (keep) cache.set(account.id, account);
    }
    return found;
  };
}
