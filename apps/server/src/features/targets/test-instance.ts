import type { InstanceSettings } from '@multipush/contract/instances';
import { reasonSentence } from '@multipush/contract/reasons/word';
import type { InstanceTarget } from '../../channels/channel.ts';
import type { Letter } from '../../channels/letter.ts';
import { sampleParamsFor } from '../../channels/webhook/template.ts';
import { previewRequest } from '../../channels/webhook/request.ts';
import { spend } from '../../db/allowances.ts';
import { newId } from '../../db/ids.ts';
import { callPaced } from '../../delivery/pacing.ts';
import { ApiError } from '../../http/api-error.ts';
import { currentDate, MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import { preferencesOf } from '../sign-in/users.ts';
import { toTarget } from './instance-settings.ts';
import { findInstance } from './instances.ts';

type Needs = Pick<Parts, 'db' | 'preparedDb' | 'clock' | 'vault' | 'settings' | 'channels'>;

const TESTS_PER_MINUTE = 20;

const TEST_MESSAGE = {
  en: { title: 'Test from Multipush', content: 'If you can read this, the channel **works**.' },
  zh: { title: '来自 Multipush 的测试', content: '看到这条消息，说明渠道**已接通**。' },
};

type Typed = InstanceSettings & { type: string; id?: string };

async function readSettings(
  { db, vault, channels }: Pick<Parts, 'db' | 'vault' | 'channels'>,
  userId: string,
  typed: Typed,
) {
  const channel = channels.withInstances(typed.type);
  const stored = typed.id ? await findInstance(db, userId, typed.id) : undefined;
  if (stored && stored.type !== typed.type) throw new ApiError('instance_not_found');
  const target = toTarget(channel, typed, stored && vault.open<InstanceTarget>(stored.sealedSettings));
  return { channel, target };
}

async function testLetter(
  { db, clock, settings }: Pick<Parts, 'db' | 'clock' | 'settings'>,
  userId: string,
  { options }: InstanceTarget,
): Promise<Letter> {
  const preferences = await preferencesOf(db, userId);
  return {
    ...TEST_MESSAGE[preferences.language],
    ...preferences,
    deliveryId: newId(),
    messageId: newId(),
    contentType: 'markdown',
    url: null,
    params: sampleParamsFor(options.body),
    priority: 'normal',
    createdAt: currentDate(clock),
    pageUrl: () => settings.PUBLIC_URL,
  };
}

/** What a test would send. */
export async function previewWebhook(
  needs: Pick<Parts, 'db' | 'clock' | 'settings' | 'vault' | 'channels'>,
  userId: string,
  typed: Omit<Typed, 'type'>,
) {
  const { target } = await readSettings(needs, userId, { ...typed, type: 'webhook' });
  return { request: previewRequest(target, await testLetter(needs, userId, target), needs.clock.now()) };
}

/** One attempt, outside the inbox and the stats but inside the robot's pace. */
export async function tryInstance(parts: Needs, userId: string, typed: Typed) {
  const { channel, target } = await readSettings(parts, userId, typed);
  // It shows whether the chosen people's handles work, and disturbs nobody else.
  target.options.mentionFrom = target.options.mention === 'people' ? 'low' : undefined;

  const waitMs = await spend(parts, { key: `tests:${userId}`, max: TESTS_PER_MINUTE, periodMs: MINUTE });
  if (waitMs) throw new ApiError('too_many_tests', { waitMs });

  const letter = await testLetter(parts, userId, target);
  const send = (signal: AbortSignal) => channel.send(target, letter, signal);
  const outcome = await callPaced(parts, channel.paces?.(target) ?? [], { userId, isUrgent: false }, send);
  if (outcome.kind === 'paced') throw new ApiError('too_many_tests', { waitMs: outcome.afterMs });
  return outcome.kind === 'delivered'
    ? { ok: true, error: null }
    : { ok: false, error: reasonSentence(outcome.reason), reason: outcome.reason };
}
