import type { QuietHours } from '@multipush/contract/alerting';
import type { DeliveryStatus } from '@multipush/contract/deliveries';
import type { Reason } from '@multipush/contract/reasons';
import type { Letter } from '../channels/letter.ts';
import { statement, type Db } from '../db/database.ts';
import type { DeliveryCause } from '../db/tables.ts';
import type { Turn } from './queue.ts';

/** A delivery that this process may attempt, with all that the attempt needs. */
export interface Claim extends Omit<Letter, 'pageUrl'> {
  turn: number;
  claim: number;
  userId: string;
  cause: DeliveryCause;
  channel: string;
  /** Already `delivered` when a push has reached some devices and others are being retried. */
  status: DeliveryStatus;
  attempts: number;
  error: Reason | null;
  targetId: string | null;
  sealedSettings: string | null;
  address: string | null;
  problem: Reason | null;
  hasFallback: boolean;
  /** Whether its owner has been told that this target fails. */
  isFailing: boolean;
  isMuted: boolean;
  quietHours: QuietHours | null;
  unread: number;
  pushedDevices: string[] | null;
  /** Those still to ring. */
  devices: { id: string; sealedPush: string; registeredAt: string }[] | null;
}

type ClaimAsJson = Omit<Claim, 'createdAt'> & { createdAt: string };

/** Gives the claims by delivery. They travel as one JSON value, which Node reads much faster than so many columns. */
function claimsOf(deliveries: string) {
  const select = statement<{ claims: ClaimAsJson[] | null }>(`
    with d as materialized (${deliveries})
    select json_agg(claimed) as claims from (
      select d.id as "deliveryId", d.message_id as "messageId", d.user_id as "userId", d.target_id as "targetId",
        d.turn, d.claim, d.cause, d.channel, d.status, d.attempts, d.error, d.pushed_devices as "pushedDevices",
        m.title, m.content, m.content_type as "contentType", m.url, coalesce(m.params, '{}') as params, m.priority,
        m.created_at as "createdAt", m.fallback is not null as "hasFallback",
        u.language, u.time_zone as "timeZone", u.quiet_hours as "quietHours",
        exists (select from failing_targets where target_id = coalesce(d.target_id, d.user_id)) as "isFailing",
        d.channel = 'app' and exists (
          select from mutes
          where user_id = d.user_id and source_id = coalesce(m.topic_id, m.token_id) and (until is null or until > $1)
        ) as "isMuted",
        i.sealed_settings as "sealedSettings", b.target as address, coalesce(i.problem, b.problem) as problem,
        case when d.channel = 'app' then (select unread from inboxes where user_id = d.user_id) else 0 end as unread,
        case when d.channel = 'app' then (
          select json_agg(json_build_object('id', id, 'sealedPush', sealed_push, 'registeredAt', push_registered_at))
          from devices
          where user_id = d.user_id and push_hash is not null and enabled and id <> all(coalesce(d.pushed_devices, '{}'))
        ) end as devices
      from d
      join messages m on m.id = d.message_id
      join users u on u.id = d.user_id
      left join channel_instances i on i.id = d.target_id
      left join channel_bindings b on b.id = d.target_id
    ) as claimed`);

  return async (db: Db, now: Date, ...parameters: unknown[]) => {
    const claims = (await select(db, now.toISOString(), ...parameters))[0]?.claims ?? [];
    return new Map<string, Claim>(
      claims.map((claimed) => [claimed.deliveryId, { ...claimed, createdAt: new Date(claimed.createdAt) }]),
    );
  };
}

const claim = claimsOf(`
  update deliveries d set
    claim = claim + 1,
    status = case status when 'delivered' then status else 'sending' end,
    next_attempt_at = null,
    is_paced = false,
    updated_at = $1
  from unnest($2::uuid[], $3::int[]) as job (delivery_id, turn)
  where d.id = job.delivery_id and d.turn = job.turn
  returning d.*`);

/** These were stored as claimed. `is true` keeps the plan off the index of all such deliveries. */
export const loadExpressClaims: (db: Db, now: Date, ids: string[]) => Promise<Map<string, Claim>> = claimsOf(
  `select * from deliveries where id = any ($2) and (status = 'sending' and claim = 0) is true`,
);

export const byDeliveryId = (a: { deliveryId: string }, b: { deliveryId: string }) =>
  a.deliveryId < b.deliveryId ? -1 : 1;

/** A delivery that has moved on to another turn gets no claim. */
export function claimDeliveries(db: Db, turns: Turn[], now: Date) {
  const wanted = turns.toSorted(byDeliveryId);
  return claim(
    db,
    now,
    wanted.map(({ deliveryId }) => deliveryId),
    wanted.map(({ turn }) => turn),
  );
}
