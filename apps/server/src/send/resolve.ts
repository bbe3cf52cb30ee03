import { splitTargetName } from '@multipush/contract/message';
import type { Reason, ReasonCode } from '@multipush/contract/reasons';
import type { Channel, Channels } from '../channels/registry.ts';

/** Where one user can be reached. */
export interface Reach {
  /** Instances, and bindings, which have no code. */
  targets: { id: string; type: string; code: string | null; isDefault: boolean; problem: Reason | null }[];
  /** Null if no device has registered for push, false if providers have disabled all that have. */
  canRing: boolean | null;
}

/** How a delivery begins. One with nothing to call is settled from the start. */
export interface Routed {
  channel: string;
  instanceCode: string | null;
  targetId: string | null;
  status: 'queued' | 'delivered' | 'failed';
  error: Reason | null;
  note: Reason | null;
}

export interface Routing {
  instanceCode?: string;
  /** Why `app` must not ring. */
  silence?: ReasonCode;
  /** Targets that have the message already. */
  except?: Place[];
}

export function resolveTarget(
  channel: Channel,
  { targets, canRing }: Reach,
  { instanceCode, silence }: Routing,
): Routed {
  const code = (channel.setup === 'instances' && instanceCode) || null;
  const routed: Routed = {
    channel: channel.type,
    instanceCode: code,
    targetId: null,
    status: 'queued',
    error: null,
    note: null,
  };
  const failed = (error: Reason): Routed => ({ ...routed, status: 'failed', error });

  if (channel.setup === 'devices') {
    if (silence || canRing === null)
      return { ...routed, status: 'delivered', note: { code: silence ?? 'no_push_device' } };
    return canRing ? routed : failed({ code: 'no_reachable_device' });
  }

  const ofType = targets.filter(({ type }) => type === channel.type);
  const target = ofType.find((candidate) => (code ? candidate.code === code : candidate.isDefault));
  if (!target) return failed(ofType.length > 0 ? { code: 'unknown_instance' } : { code: 'not_configured' });
  return { ...(target.problem ? failed(target.problem) : routed), instanceCode: target.code, targetId: target.id };
}

type Place = Pick<Routed, 'channel' | 'instanceCode'>;

const isAmong = (places: Place[], { channel, instanceCode }: Place) =>
  places.some((place) => place.channel === channel && place.instanceCode === instanceCode);

/** Names that reach the same target, such as `webhook` and `webhook:ops`, make one delivery. */
export function resolveTargets(channels: Channels, reach: Reach, names: string[], routing: Routing = {}) {
  const routes: Routed[] = [];
  for (const name of names) {
    const { channel, instanceCode = routing.instanceCode } = splitTargetName(name);
    const routed = resolveTarget(channels.get(channel), reach, { instanceCode, silence: routing.silence });
    if (!isAmong(routes, routed) && !isAmong(routing.except ?? [], routed)) routes.push(routed);
  }
  return routes;
}
