import { limits } from '@multipush/contract/limits';
import type { Priority } from '@multipush/contract/message';
import type { Language } from '@multipush/contract/text';
import { clip } from '@multipush/render';
import type { Alert } from '../../alerts/alert.ts';
import type { Db } from '../../db/database.ts';
import type { Account } from '../../delivery/accounts.ts';
import { sendFromServer, type BatchNeeds } from '../../send/batch.ts';
import { NOTICE, otherChannelsOf } from '../../send/notices.ts';
import { isPersonal } from '../../send/route.ts';
import type { TeamAccount } from './lock.ts';

interface Notice {
  title: string;
  content: string;
  priority?: Priority;
}

const LISTED_ALERTS = 20;

/** In a team's message, an instance's name would mean the team's own. */
const channelsFor = ({ channels }: BatchNeeds, person: Account) =>
  person.devices.some(({ enabled }) => enabled)
    ? ['app']
    : otherChannelsOf(person).filter((name) => isPersonal(channels, name));

/** Sends each of these members a message of the team's that no other member sees, worded for them. */
export async function tellMembers(
  needs: BatchNeeds,
  tx: Db,
  { id, people }: TeamAccount,
  userIds: string[],
  word: (person: Account) => Notice,
) {
  for (const person of people.filter((each) => userIds.includes(each.id))) {
    const notice = word(person);
    const title = clip(notice.title, { max: limits.title, unit: 'characters' });
    const draft = { ...notice, title, contentType: 'text', channels: channelsFor(needs, person) } as const;
    await sendFromServer(needs, tx, id, draft, { ...NOTICE, onlyTo: person.id });
  }
}

const STATES = {
  en: { firing: 'firing', acknowledged: 'acknowledged', resolved: 'resolved' },
  zh: { firing: '告警中', acknowledged: '已确认', resolved: '已恢复' },
};

function listAlerts(language: Language, open: Alert[]) {
  if (open.length === 0) return { en: 'No alerts are open.', zh: '当前没有未结束的告警。' }[language];
  const lines = open
    .slice(0, LISTED_ALERTS)
    .map(({ title, state, holderName }) =>
      ['• ' + title, STATES[language][state], holderName].filter(Boolean).join(' · '),
    );
  return [{ en: `Open alerts (${open.length}):`, zh: `未结束的告警（${open.length}）：` }[language], ...lines].join(
    '\n',
  );
}

/** It passes quiet hours if an alert is waiting for someone. */
export function shiftNotice({ language, timeZone }: Account, team: string, until: number | undefined, open: Alert[]) {
  const end =
    until && new Intl.DateTimeFormat(language, { timeZone, dateStyle: 'full', timeStyle: 'short' }).format(until);
  const { title, lasting } = {
    en: { title: `You are on call for ${team}`, lasting: `Until ${end} (${timeZone}).\n\n` },
    zh: { title: `轮到你为“${team}”值班`, lasting: `值班至 ${end}（${timeZone}）。\n\n` },
  }[language];
  const isAwaited = open.some(
    ({ state, priority, heldUntil }) => state === 'firing' && priority !== 'low' && !heldUntil,
  );
  const content = (end ? lasting : '') + listAlerts(language, open);
  return { title, content, priority: isAwaited ? 'urgent' : 'normal' } satisfies Notice;
}

export function departureNotice(
  language: Language,
  { team, name, wasAdmin, newAdmin }: { team: string; name: string; wasAdmin: boolean; newAdmin?: string },
): Notice {
  const { title, lines } = {
    en: {
      title: `${name} is no longer in ${team}`,
      lines: [
        'They get nothing more from the team, and are off its rota. The invite code has been replaced.',
        newAdmin && `${newAdmin} is now an admin.`,
        wasAdmin && "As an admin, they could see the team's tokens and robots. Replace any that they may have kept.",
      ],
    },
    zh: {
      title: `${name} 已不在“${team}”中`,
      lines: [
        '对方不会再收到团队的消息，也已从值班表中移除。邀请码已更换。',
        newAdmin && `${newAdmin} 现在是管理员。`,
        wasAdmin && '对方曾是管理员，能看到团队的令牌和机器人地址，如有必要请更换。',
      ],
    },
  }[language];
  return { title, content: lines.filter(Boolean).join('\n\n') };
}

/** A message of the member's own, as the team's go with it. */
export const deletionNotice = (language: Language, team: string) =>
  ({
    en: { title: `The team ${team} was deleted`, content: 'Its tokens and heartbeats no longer alert anyone.' },
    zh: { title: `团队“${team}”已被删除`, content: '它的令牌和心跳监控不会再通知任何人。' },
  })[language];
