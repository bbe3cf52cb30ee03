import type { Adapter, InstanceTarget } from '../channels/channel.ts';
import type { Letter } from '../channels/letter.ts';
import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { pageUrlOf } from './page-address.ts';
import { setProblem } from './problems.ts';
import { rejected, type Outcome } from '../outside/outcome.ts';
import type { Claim } from './claim.ts';
import { gatherDigest } from './digest.ts';
import { callPaced, type Paced } from './pacing.ts';
import type { DeliveryQueue } from './queue.ts';
import { ringDevices } from './ring.ts';
import type { Standing } from './verdict.ts';

export interface Attempted {
  outcome: Outcome | Paced;
  pushedDevices?: string[];
  /** Other deliveries that went in the same digest, and share its outcome. */
  passengers?: Standing[];
}

const wasEditedSince = ({ db }: Core, { targetId, sealedSettings }: Claim) =>
  db
    .selectFrom('channelInstances')
    .select('id')
    .where('id', '=', targetId)
    .where('sealedSettings', '<>', sealedSettings)
    .executeTakeFirst();

export function createAttempter(core: Core, channels: Channels, queue: DeliveryQueue) {
  async function callAdapter<Target>(
    adapter: Adapter<Target>,
    target: Target,
    targetId: string,
    claimed: Claim,
  ): Promise<Attempted> {
    const letter: Letter = { ...claimed, pageUrl: () => pageUrlOf(core, claimed.deliveryId) };
    const format = adapter.format?.(target);
    let passengers: Standing[] | undefined;

    const outcome = await callPaced(core, adapter.paces?.(target) ?? [], async (signal) => {
      const digest = format && (await gatherDigest(core, queue, targetId, letter, format));
      passengers = digest?.passengers;
      const result = await adapter.send(target, digest?.letter ?? letter, signal);
      return digest && result.kind === 'delivered' ? { ...result, note: { code: 'in_digest' } } : result;
    });
    if (outcome.kind === 'gone' && !(await wasEditedSince(core, claimed))) {
      await setProblem(core.db, claimed.userId, [targetId], outcome.reason);
    }
    return { outcome, passengers };
  }

  return async function attemptDelivery(claimed: Claim): Promise<Attempted> {
    const { userId, targetId, sealedSettings, address, problem } = claimed;
    const channel = channels.get(claimed.channel);
    if (channel.setup === 'devices') return ringDevices(core, claimed);
    if (problem) return { outcome: rejected(problem) };

    if (channel.setup === 'instances') {
      if (targetId && sealedSettings)
        return callAdapter(channel, core.vault.open<InstanceTarget>(sealedSettings), targetId, claimed);
    } else if (!channel.available) {
      return { outcome: rejected({ code: 'channel_unavailable' }) };
    } else if (targetId && address) {
      return callAdapter(channel, { bindingId: targetId, userId, address }, targetId, claimed);
    }
    // Its instance or binding was removed while it waited.
    return { outcome: rejected({ code: 'not_configured' }) };
  };
}
