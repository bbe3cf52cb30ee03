import { splitTargetName, stepsOf, type Escalation } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import { reasonSentence } from '@multipush/contract/reasons/word';
import { channelsOf } from '../../alerts/ladder.ts';
import type { Db } from '../../db/database.ts';
import type { Parts } from '../../parts.ts';
import { findTarget } from '../../send/route.ts';
import { lockActiveSender } from '../../send/senders.ts';

const UNAVAILABLE: Reason = { code: 'channel_unavailable' };

/** For the transaction that saves these names. Throws at one that could never work, and warns of each that would fail now. */
export async function checkTargets(
  { accounts, channels }: Pick<Parts, 'accounts' | 'channels'>,
  tx: Db,
  userId: string,
  saved: { channels?: string[]; fallback?: string[]; escalate?: Escalation | null },
) {
  const names = [saved.channels ?? [], saved.fallback ?? [], channelsOf(stepsOf(saved.escalate))].flat();
  channels.checkTargetNames(names);
  const account = (await lockActiveSender(accounts, tx, userId))?.account;
  if (!account) return [];

  return [...new Set(names)].flatMap((name) => {
    const named = splitTargetName(name);
    const channel = channels.get(named.channel);
    const isAvailable = !('available' in channel) || channel.available;
    const problem = isAvailable ? findTarget(account, channel, named.instanceCode).problem : UNAVAILABLE;
    return problem ? `"${name}" is not ready: ${reasonSentence(problem)}` : [];
  });
}
