import type { QuietHours } from '@multipush/contract/alerting';
import type { DeliveryStatus } from '@multipush/contract/deliveries';
import type { Letter } from '../channels/letter.ts';
import { statement, type Db } from '../db/database.ts';
import type { DeliveryCause } from '../db/tables.ts';
import type { Turn } from './queue.ts';

/** A delivery that this process may attempt, with all that the attempt needs. */
export interface Claim extends Omit<Letter, 'pageUrl'> {
  claim: number;
  userId: string;
  cause: DeliveryCause;
  channel: string;
  /** Already `delivered` when a push has reached some devices and others are being retried. */
  status: DeliveryStatus;
  attempts: number;
  error: string | null;
  targetId: string | null;
  sealedSettings: string | null;
  address: string | null;
  problem: string | null;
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

const claim = statement<Claim>(`
  with claimed as (
    update deliveries d set
      claim = claim + 1,
      status = case status when 'delivered' then status else 'sending' end,
      next_attempt_at = null,
      is_paced = false,
      updated_at = $3
    from unnest($1::uuid[], $2::int[]) as job (delivery_id, turn)
    where d.id = job.delivery_id and d.turn = job.turn
    returning d.*
  )
  select d.id as delivery_id, d.message_id, d.claim, d.user_id, d.cause, d.channel, d.status, d.attempts, d.error,
    d.target_id, d.pushed_devices,
    m.title, m.content, m.content_type, m.url, coalesce(m.params, '{}') as params, m.priority, m.created_at,
    u.language, u.time_zone, u.quiet_hours,
    m.fallback is not null as has_fallback,
    exists (select from failing_targets where target_id = coalesce(d.target_id, d.user_id)) as is_failing,
    d.channel = 'app' and exists (
      select from mutes
      where user_id = d.user_id and source_id = coalesce(m.topic_id, m.token_id) and (until is null or until > $3)
    ) as is_muted,
    i.sealed_settings, b.target as address, coalesce(i.problem, b.problem) as problem,
    case when d.channel = 'app' then (select unread from inboxes where user_id = d.user_id) else 0 end as unread,
    case when d.channel = 'app' then (
      select json_agg(json_build_object('id', id, 'sealedPush', sealed_push, 'registeredAt', push_registered_at))
      from devices
      where user_id = d.user_id and push_hash is not null and enabled and id <> all(coalesce(d.pushed_devices, '{}'))
    ) end as devices
  from claimed d
  join messages m on m.id = d.message_id
  join users u on u.id = d.user_id
  left join channel_instances i on i.id = d.target_id
  left join channel_bindings b on b.id = d.target_id`);

export const byDeliveryId = (a: { deliveryId: string }, b: { deliveryId: string }) =>
  a.deliveryId < b.deliveryId ? -1 : 1;

/** Gives the claims by delivery. One that has moved on to another turn has none. */
export async function claimDeliveries(db: Db, turns: Turn[], now: Date) {
  const wanted = turns.toSorted(byDeliveryId);
  const claims = await claim(
    db,
    wanted.map(({ deliveryId }) => deliveryId),
    wanted.map(({ turn }) => turn),
    now,
  );
  return new Map(claims.map((claimed) => [claimed.deliveryId, claimed]));
}
