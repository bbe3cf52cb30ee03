import type { PushRegistration } from '@multipush/contract/devices';
import { preview } from '@multipush/render';
import { notificationPictureOf } from '../channels/files.ts';
import { linkLabels, type Letter } from '../channels/letter.ts';
import type { Core } from '../core.ts';
import { delivered, rejected } from '../outside/outcome.ts';
import type { Claim } from './delivery.ts';
import { getsMessage, ringPhone, type PhoneNeeds } from './phones.ts';
import { disableDevice } from './problems.ts';

const NOTIFICATION_LENGTH = 300;

const BUTTON_WORDS = {
  en: { label: linkLabels.en.acknowledge, failed: 'Not acknowledged. Try again, or tap to open it.' },
  zh: { label: linkLabels.zh.acknowledge, failed: '未能确认，请重试或点按打开。' },
};

/** Gives the keys of those that rang. A phone gets a post, or what it has missed, by following the inbox. */
async function ringPhones(needs: PhoneNeeds, { delivery, account, message }: Claim) {
  const { id: deliveryId, messageId, cause, status, pushedDevices } = delivery;
  if (cause === 'broadcast' || status === 'failed') return [];
  const phones = account.phones.filter(
    (each) => getsMessage(each, message.tags) && !pushedDevices?.includes(each.keyId),
  );
  const rang = await Promise.all(phones.map((phone) => ringPhone(needs, phone, { deliveryId, messageId })));
  return phones.filter((_, at) => rang[at]).map(({ keyId }) => keyId);
}

/** The `app` channel: pushes to each device that this delivery has not yet rung. */
export async function ringDevices(
  needs: PhoneNeeds & Pick<Core, 'vault' | 'push'>,
  claim: Claim,
  letter: Letter,
  signal: AbortSignal,
) {
  const [{ db, vault, push }, { delivery, account, unread }] = [needs, claim];
  const [userId, { messageId }] = [account.id, delivery];
  const payload = {
    title: letter.title,
    body: preview(letter, NOTIFICATION_LENGTH),
    messageId,
    picture: notificationPictureOf(letter),
    alertId: letter.alertId ?? undefined,
    acknowledge: letter.isPage ? BUTTON_WORDS[letter.language] : undefined,
  };
  const pushedDevices = [...(delivery.pushedDevices ?? [])];
  const devices = account.devices.filter(({ id, enabled }) => enabled && !pushedDevices.includes(id));

  const pushing = Promise.all(
    devices.map(async ({ id, sealedPush, registeredAt }) => {
      const device = { ...vault.open<PushRegistration>(sealedPush), id, userId, registeredAt: new Date(registeredAt) };
      const outcome = await push.send(device, payload, { priority: letter.priority, badge: unread, signal });
      if (outcome.kind === 'delivered') pushedDevices.push(id);
      if (outcome.kind === 'gone') await disableDevice(db, device);
      return outcome;
    }),
  );
  const [outcomes, rungKeys] = await Promise.all([pushing, account.phones.length > 0 ? ringPhones(needs, claim) : []]);
  pushedDevices.push(...rungKeys);

  const toRetry = outcomes.filter((outcome) => outcome.kind === 'retry');
  const [longestWait] = toRetry.toSorted((a, b) => (b.afterMs ?? 0) - (a.afterMs ?? 0));
  const otherwise = pushedDevices.length > 0 ? delivered : rejected({ code: 'no_reachable_device' });
  return { ...(longestWait ?? outcomes.find(({ kind }) => kind === 'rejected') ?? otherwise), pushedDevices };
}
