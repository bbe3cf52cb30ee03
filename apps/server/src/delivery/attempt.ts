import { setTimeout as pause } from 'node:timers/promises';
import type { Reason } from '@multipush/contract/reasons';
import { isReadByPeople, type Adapter, type InstanceTarget, type Pace } from '../channels/channel.ts';
import { needsSignIn, type Letter, type TextFormat } from '../channels/letter.ts';
import type { Channels } from '../channels/registry.ts';
import type { Core } from '../core.ts';
import { isOutage } from '../db/database.ts';
import type { FileStore } from '../files/store.ts';
import type { Hub } from '../live/hub.ts';
import { oneAtATime } from '../one-at-a-time.ts';
import { currentTime } from '../outside/clock.ts';
import { delivered, retry } from '../outside/outcome.ts';
import type { Target } from './accounts.ts';
import { attachmentsOf } from './attachments.ts';
import { LOUDNESS, targetOf, type Claim, type Delivery } from './delivery.ts';
import { gatherDigest, gatherSummary } from './digest.ts';
import { callPaced } from './pacing.ts';
import { pageUrlOf, signInUrlOf } from './page-address.ts';
import { reportProblem } from './problems.ts';
import { endSummary } from './queue.ts';
import { isExhausted, type Answer, type Attempt } from './result.ts';
import { ringDevices } from './ring.ts';
import { findMember, handlesOf } from './teams.ts';

export type AttemptNeeds = Pick<Core, 'db' | 'preparedDb' | 'clock' | 'vault' | 'push' | 'settings' | 'report'> & {
  channels: Channels;
  files: FileStore;
  hub: Hub;
};

export type SilencePolicy = (claim: Claim, now: number) => Reason | undefined;

/** `alongside` are the other deliveries that went in the same digest, and share its outcome. */
type Attempted = Attempt & { alongside?: Delivery[] };

/** One target, ready to be called. */
interface Endpoint {
  format?: TextFormat;
  paces?: Pace[];
  callsFor?(letter: Letter): number | undefined;
  send(letter: Letter, signal: AbortSignal): Promise<Answer>;
}

/** A longer body can take milliseconds to render. */
const LONG_CONTENT = 5000;
const REST_MS = 4;

const refused = (reason: Reason): Attempted => ({ outcome: { kind: 'rejected', reason } });

/** A summary rings as its loudest message would, and otherwise waits until it may. */
const asSummary = (claim: Claim, summary: Letter): Claim => ({
  ...claim,
  delivery: { ...claim.delivery, cause: 'requested' },
  message: { ...claim.message, priority: summary.priority, sourceId: null, tags: undefined, resolved: false },
  alertState: null,
});

export function createAttempter(needs: AttemptNeeds, reasonForSilence: SilencePolicy) {
  const { db, preparedDb, clock, vault, channels, report } = needs;
  const inUsersTurn = oneAtATime();

  const through = <Address>(adapter: Adapter<Address>, address: Address, userId: string, target: Target): Endpoint => ({
    format: adapter.format?.(address),
    paces: adapter.paces?.(address),
    callsFor: (letter) => adapter.callsFor?.(letter, address),
    async send(letter, signal) {
      const outcome = await adapter.send(address, letter, signal);
      if (outcome.kind === 'gone') await reportProblem(db, userId, target, outcome.reason);
      return outcome;
    },
  });

  function endpointOf(claim: Claim): Endpoint | Reason {
    const [userId, { targetId }] = [claim.account.id, claim.delivery];
    const channel = channels.get(claim.delivery.channel);
    if (channel.setup === 'devices') return { send: (letter, signal) => ringDevices(needs, claim, letter, signal) };

    const target = claim.account.targets.find(({ id }) => id === targetId);
    if (target?.problem) return target.problem;
    if (channel.setup === 'instances') {
      const instance = target?.sealedSettings && vault.open<InstanceTarget>(target.sealedSettings);
      const { team } = claim.account;
      if (instance && team && channel.handle) instance.members = handlesOf(team, channel.type, clock.now());
      if (instance) return through(channel, instance, userId, target);
    } else if (!channel.available) {
      return { code: 'channel_unavailable' };
    } else if (target?.address) {
      return through(channel, { bindingId: target.id, userId, address: target.address }, userId, target);
    }
    // It was removed while the delivery waited.
    return { code: 'not_configured' };
  }

  async function call(claim: Claim, endpoint: Endpoint): Promise<Attempted> {
    const { delivery, message, account } = claim;
    const { id: deliveryId, userId, alertId, isPage } = delivery;
    const { language, timeZone } = account;
    // Providers deliver a low priority without a sound, and an escalation rings.
    const priority = message.priority === 'low' && delivery.cause === 'escalation' ? 'normal' : message.priority;
    const own: Letter = {
      ...message,
      ...attachmentsOf(needs, claim),
      priority,
      deliveryId,
      alertId,
      isPage,
      isAnswer: delivery.cause === 'answer',
      answerUrl: needsSignIn(message) ? signInUrlOf(needs, message.messageId) : undefined,
      language,
      timeZone,
      pageUrl: () => pageUrlOf(needs, deliveryId),
    };
    const startedAt = clock.now();
    let alongside: Delivery[] | undefined;

    async function sendSummary(signal: AbortSignal) {
      const summary = await gatherSummary(needs, delivery, own, endpoint.format);
      const silence = summary && reasonForSilence(asSummary(claim, summary), clock.now());
      if (silence) return retry(silence);
      const outcome = summary ? await endpoint.send(summary, signal) : delivered;
      if (outcome.kind === 'delivered') await endSummary(preparedDb, currentTime(clock), targetOf(delivery));
      return outcome;
    }

    async function send(signal: AbortSignal) {
      const { format } = endpoint;
      const digest = format && (await inUsersTurn(userId, () => gatherDigest(needs, delivery, own, format)));
      alongside = digest?.deliveries;
      // A user's long renderings go one at a time, and everyone else's work goes on between them.
      const isLong =
        own.content.length > LONG_CONTENT && isReadByPeople(delivery.channel) && delivery.channel !== 'app';
      if (digest || isLong) await inUsersTurn(userId, () => pause(REST_MS));
      const outcome = await endpoint.send(digest?.letter ?? own, signal);
      return digest && outcome.kind === 'delivered' ? { ...outcome, note: { code: 'in_digest' } as const } : outcome;
    }

    const caller = { userId, isUrgent: delivery.loudness === LOUDNESS.urgent, calls: endpoint.callsFor?.(own) };
    const sendOnce = delivery.status === 'failed' ? sendSummary : send;
    const outcome = await callPaced<Answer>(needs, endpoint.paces ?? [], caller, sendOnce);
    return { outcome, startedAt, alongside };
  }

  return async function attempt(claim: Claim): Promise<Attempted> {
    if (!claim.account.isActive) return refused({ code: 'account_closed' });
    if (claim.delivery.recipientId && !findMember(claim.owner.team, claim.account.id))
      return refused({ code: 'left_team' });
    if (isExhausted(claim.delivery)) return refused({ code: 'interrupted' });
    const note = claim.delivery.status !== 'failed' && reasonForSilence(claim, clock.now());
    if (note) return { outcome: claim.delivery.pushedDevices?.length ? delivered : { kind: 'delivered', note } };

    try {
      const endpoint = endpointOf(claim);
      return 'code' in endpoint ? refused(endpoint) : await call(claim, endpoint);
    } catch (error) {
      if (isOutage(error)) throw error;
      report(error, 'attempting a delivery');
      return { outcome: { kind: 'retry', reason: { code: 'server_fault' } }, startedAt: clock.now() };
    }
  };
}
