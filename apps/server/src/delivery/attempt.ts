import { deliveryTexts } from '@multipush/contract/deliveries';
import type { InstanceTarget } from '../channels/channel.ts';
import type { Letter } from '../channels/letter.ts';
import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { pageUrlOf } from '../features/hosted-page/address.ts';
import { setProblem } from '../features/targets/problems.ts';
import { rejected, type Outcome } from '../outside/outcome.ts';
import type { Claim } from './claim.ts';
import { callPaced, type Paced } from './pacing.ts';
import { ringDevices } from './ring.ts';

export interface Attempted {
  outcome: Outcome | Paced;
  pushedDevices?: string[];
}

function callTarget(core: Core, channels: Channels, claimed: Claim) {
  const { userId, targetId, sealedSettings, address, problem } = claimed;
  if (problem) return rejected(problem);
  const channel = channels.get(claimed.channel);
  const letter: Letter = {
    ...claimed,
    get pageUrl() {
      return pageUrlOf(core, claimed.deliveryId);
    },
  };

  if (channel.setup === 'instances' && sealedSettings) {
    const target = core.vault.open<InstanceTarget>(sealedSettings);
    return callPaced(core, channel.paces?.(target) ?? [], (signal) => channel.send(target, letter, signal));
  }
  if ('available' in channel && targetId && address) {
    if (!channel.available) return rejected(deliveryTexts.channelUnavailable);
    const target = { bindingId: targetId, userId, address };
    return callPaced(core, channel.paces?.(target) ?? [], (signal) => channel.send(target, letter, signal));
  }
  // Its instance or binding was removed while it waited.
  return rejected(deliveryTexts.notConfigured);
}

export async function attemptDelivery(core: Core, channels: Channels, claimed: Claim): Promise<Attempted> {
  if (claimed.channel === 'app') return ringDevices(core, claimed);
  const outcome = await callTarget(core, channels, claimed);
  if (outcome.kind === 'gone' && claimed.targetId)
    await setProblem(core.db, claimed.userId, [claimed.targetId], outcome.reason);
  return { outcome };
}
