import { type PushRegistration, TEST_PUSH_PREFIX } from '@multipush/contract/devices';
import { reasonSentence } from '@multipush/contract/reasons/word';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { newId } from '../../db/ids.ts';
import { disableDevice } from '../../delivery/problems.ts';
import { ApiError, orFail } from '../../http/api-error.ts';
import { MINUTE, withDeadline } from '../../outside/clock.ts';

const TESTS_PER_MINUTE = 10;

const WORDS = {
  en: { title: 'Multipush can reach you', body: 'This is a test. Your alerts will arrive like this.' },
  zh: { title: 'Multipush 已能通知到你', body: '这是一条测试通知，今后的告警也会这样送达。' },
};

const RESULTS = { delivered: 'accepted', retry: 'unreachable', rejected: 'refused', gone: 'unregistered' } as const;

/** One attempt through the device's real provider, outside the inbox and the stats. */
export async function sendTestPush(
  { db, clock, vault, push }: Pick<Core, 'db' | 'clock' | 'vault' | 'push'>,
  userId: string,
  deviceId: string,
) {
  const { sealedPush, registeredAt, language, unread } = await db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .innerJoin('inboxes', 'inboxes.userId', 'users.id')
    .select(['sealedPush', 'pushRegisteredAt as registeredAt', 'language', 'unread'])
    .where((eb) => eb.and({ 'devices.id': deviceId, 'users.id': userId }))
    .executeTakeFirstOrThrow(orFail('device_not_found'));

  const id = TEST_PUSH_PREFIX + newId();
  if (!sealedPush || !registeredAt) return { id, result: RESULTS.gone, error: null };
  const waitMs = await spend({ db, clock }, { key: `test-pushes:${userId}`, max: TESTS_PER_MINUTE, periodMs: MINUTE });
  if (waitMs) throw new ApiError('too_many_tests', { waitMs });

  const device = { ...vault.open<PushRegistration>(sealedPush), id: deviceId, userId, registeredAt };
  const outcome = await withDeadline(clock, (signal) =>
    push.send(device, { ...WORDS[language], messageId: id }, { priority: 'normal', badge: unread, signal }),
  );
  if (outcome.kind === 'gone') await disableDevice(db, device);
  const reason = outcome.kind === 'delivered' ? undefined : outcome.reason;
  return { id, result: RESULTS[outcome.kind], error: reason ? reasonSentence(reason) : null, reason };
}
