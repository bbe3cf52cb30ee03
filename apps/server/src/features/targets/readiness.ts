import { isAudience, splitTargetName, stepsOf, type Escalation } from '@multipush/contract/message';
import type { Reason } from '@multipush/contract/reasons';
import { reasonSentence } from '@multipush/contract/reasons/word';
import { channelsOf } from '../../alerts/ladder.ts';
import type { Db } from '../../db/database.ts';
import { findMember } from '../../delivery/teams.ts';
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

  const unready = [...new Set(names)].flatMap((name) => {
    const named = splitTargetName(name);
    const channel = channels.get(named.channel);
    const isAvailable = !('available' in channel) || channel.available;
    const owners = (channel.setup !== 'instances' && account.people) || [account];
    const problems = owners.map((owner) => findTarget(owner, channel, named.instanceCode).problem);
    const problem = isAvailable ? problems.every(Boolean) && problems[0] : UNAVAILABLE;
    return problem ? `"${name}" is not ready: ${reasonSentence(problem)}` : [];
  });
  const strangers = stepsOf(saved.escalate).flatMap(({ to = 'oncall' }) =>
    isAudience(to) || findMember(account.team, to) ? [] : `"${to}" is no member of the team`,
  );
  return [...unready, ...strangers];
}
