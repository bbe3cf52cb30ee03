import type { PushRegistration } from '@multipush/contract/devices';
import { preview } from '@multipush/render';
import type { Core } from '../core.ts';
import { reasonNotToRing } from '../alerts/silence.ts';
import { disableDevice } from '../features/devices/devices.ts';
import { withDeadline } from '../outside/clock.ts';
import { delivered, rejected } from '../outside/outcome.ts';
import type { Claim } from './claim.ts';

const NOTIFICATION_LENGTH = 300;

/** The `app` channel: pushes to each device that this delivery has not yet rung. */
export async function ringDevices({ db, clock, vault, push }: Core, claimed: Claim) {
  const code = !claimed.pushedDevices?.length && reasonNotToRing(claimed, clock.now());
  if (code) return { outcome: { kind: 'delivered', note: { code } } as const };

  const { userId, title, messageId, priority, unread } = claimed;
  const payload = { title, body: preview(claimed, NOTIFICATION_LENGTH), messageId };
  const devices = (claimed.devices ?? []).map(({ id, sealedPush, registeredAt }) => ({
    ...vault.open<PushRegistration>(sealedPush),
    id,
    userId,
    registeredAt: new Date(registeredAt),
  }));

  const pushedDevices = [...(claimed.pushedDevices ?? [])];
  const outcomes = await withDeadline(clock, (signal) =>
    Promise.all(
      devices.map(async (device) => {
        const outcome = await push.send(device, payload, { priority, badge: unread, signal });
        if (outcome.kind === 'delivered') pushedDevices.push(device.id);
        if (outcome.kind === 'gone') await disableDevice(db, device);
        return outcome;
      }),
    ),
  );

  const toRetry = outcomes.filter((outcome) => outcome.kind === 'retry');
  const [longestWait] = toRetry.toSorted((a, b) => (b.afterMs ?? 0) - (a.afterMs ?? 0));
  const otherwise = pushedDevices.length > 0 ? delivered : rejected({ code: 'no_reachable_device' });
  return { outcome: longestWait ?? outcomes.find(({ kind }) => kind === 'rejected') ?? otherwise, pushedDevices };
}
