import { limits } from '@multipush/contract/limits';
import type { Reason } from '@multipush/contract/reasons';
import { reasonNotice } from '@multipush/contract/reasons/word';
import type { Language } from '@multipush/contract/text';
import { clip } from '@multipush/render';
import { isReadByPeople } from '../channels/channel.ts';
import type { Account } from '../delivery/accounts.ts';
import type { Draft } from './draft.ts';

type Words = Pick<Draft, 'title' | 'content'>;
type Excess = Record<'isKept' | 'isUrgent', boolean>;

export const NOTICE = { source: 'Multipush', isNotice: true };

/** For someone whose devices cannot ring: the channels on which they read, short of a phone call. */
export const otherChannelsOf = ({ targets }: Account, exceptId?: string | null) =>
  targets
    .filter(({ id, isDefault, problem }) => id !== exceptId && isDefault && !problem)
    .filter(({ type }) => isReadByPeople(type) && type !== 'voice')
    .map(({ type }) => type);

/** One about an urgent message passes quiet hours, as that would have. */
const notice = (language: Language, isUrgent: boolean, words: Record<Language, Words>): Draft => ({
  ...words[language],
  contentType: 'text',
  priority: isUrgent ? 'urgent' : 'high',
});

export const rateNotice = (language: Language, tokenName: string, limit: number, { isKept, isUrgent }: Excess) =>
  notice(language, isUrgent, {
    en: {
      title: `Token “${tokenName}” is sending too fast`,
      content: `It has passed ${limit} sends a minute. Those beyond that are ${isKept ? 'kept in the inbox, and only alerts among them are delivered, a minute late' : 'refused'}. You will not be told again until it has kept to the limit for an hour.`,
    },
    zh: {
      title: `令牌“${tokenName}”发送过快`,
      content: `已超过每分钟 ${limit} 条的限制，超出的消息${isKept ? '会保存到收件箱，其中只有告警会在一分钟后投递' : '会被拒绝'}。在它连续一小时不再超限之前，不会再次提醒。`,
    },
  });

export const failureNotice = (language: Language, target: string, error: Reason, isUrgent: boolean) =>
  notice(language, isUrgent, {
    en: {
      title: `Deliveries to ${target} are failing`,
      content: `The latest reason: ${reasonNotice(error).en}.\n\nPut it right under Channels, then retry the failed deliveries. You will not be told again until one has got through.`,
    },
    zh: {
      title: `发往 ${target} 的消息投递失败`,
      content: `最近一次的原因：${reasonNotice(error).zh}。\n\n请在“渠道”中修正，再重试失败的投递。在恢复投递之前，不会再次提醒。`,
    },
  });

export const resolutionNotice = (language: Language, title: string): Draft => ({
  title: clip({ en: `Resolved: ${title}`, zh: `已恢复：${title}` }[language], {
    max: limits.title,
    unit: 'characters',
  }),
  content: '',
  contentType: 'text',
});
