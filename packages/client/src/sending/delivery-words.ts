import { type DeliveryStatus, deliveryTexts } from '@multipush/contract/deliveries';
import { explainFailure, type Explanation } from '../channels/failure-causes.ts';
import { defineWords, useLanguage } from '../i18n/words.ts';
import type { Tone } from '../theme.ts';

/** A delivery's status and its cause are keys here. */
export const useDeliveryWords = defineWords('deliveries', {
  en: {
    ...deliveryTexts,
    title: 'Delivery Detail',
    timeline: 'Timeline',
    openMessage: 'Open message',
    ofBroadcast: "A broadcast goes to each subscriber's inbox. Those deliveries are private to them.",
    queued: 'Queued',
    sending: 'Sending',
    delivered: 'Delivered',
    failed: 'Failed',
    fallback: 'Fallback',
    escalation: 'Escalation',
    attempts_one: '1 attempt',
    attempts_other: '{{count}} attempts',
    nextAttempt: 'Next try at {{time}}',
    retryTarget: 'Retry {{target}}',
    failedAgain: 'It failed again. Mend the cause, then retry.',
    unavailableHint: "Only the server's operator can turn this channel on.",
    setUp: 'Set up',
    setUpTarget: 'Set up {{target}}',

    sentEvent: 'Sent',
    deliveredEvent: 'Delivered to {{target}}',
    failedEvent: '{{target}} failed',
    dueEvent: 'Next try for {{target}}',
    fallbackEvent: 'Fell back to {{target}}',
    escalationPendingEvent: 'Escalates to {{target}} unless read',
    escalatedEvent: 'Still unread, so escalated to {{target}}',
    escalationCancelledEvent: 'Escalation to {{target}} cancelled',
    shownEvent: 'Shown on {{device}}',
    readEvent: 'Read',
    attemptTook: 'Attempt {{number}} · {{ms}} ms',
    outcome: '{{status}}: {{target}}',
    outcomeOfMany: '{{status}} ({{total}}): {{target}}',
    comma: ', ',
  },
  zh: {
    notConfigured: '渠道未配置',
    unknownInstance: '找不到该实例编码',
    channelUnavailable: '此服务器未开通该渠道',
    noReachableDevice: '没有可送达的设备',
    noPushDevice: '仅进入收件箱：没有设备开启推送',
    lowPriority: '仅进入收件箱：低优先级不响铃',
    quietHours: '仅进入收件箱：免打扰时段',
    muted: '仅进入收件箱：已静音',
    repeat: '仅进入收件箱：相同告警五分钟内已响过铃',
    overRate: '仅进入收件箱：超出令牌的发送频率',
    inDigest: '已合并在摘要中发送',
    title: '投递详情',
    timeline: '时间线',
    openMessage: '打开消息',
    ofBroadcast: '群发会进入每位订阅者的收件箱，投递结果仅订阅者本人可见。',
    queued: '排队中',
    sending: '发送中',
    delivered: '已送达',
    failed: '失败',
    fallback: '备用渠道',
    escalation: '升级通知',
    attempts_other: '尝试 {{count}} 次',
    nextAttempt: '{{time}} 再次尝试',
    retryTarget: '重试{{target}}',
    failedAgain: '仍然失败，请先排除原因再重试。',
    unavailableHint: '该渠道需由服务器管理员开通。',
    setUp: '去设置',
    setUpTarget: '去设置{{target}}',

    sentEvent: '已发送',
    deliveredEvent: '已送达：{{target}}',
    failedEvent: '投递失败：{{target}}',
    dueEvent: '下次尝试：{{target}}',
    fallbackEvent: '启用备用渠道：{{target}}',
    escalationPendingEvent: '届时仍未读则升级到：{{target}}',
    escalatedEvent: '仍未读，已升级到：{{target}}',
    escalationCancelledEvent: '已取消升级：{{target}}',
    shownEvent: '已在 {{device}} 上显示',
    readEvent: '已读',
    attemptTook: '第 {{number}} 次尝试 · {{ms}} 毫秒',
    outcome: '{{status}}：{{target}}',
    outcomeOfMany: '{{status}} {{total}} 个：{{target}}',
    comma: '、',
  },
});

export const statusTones: Record<DeliveryStatus, Tone> = {
  queued: 'warning',
  sending: 'accent',
  delivered: 'success',
  failed: 'danger',
};

const ourTexts = Object.keys(deliveryTexts) as (keyof typeof deliveryTexts)[];

/** Explains a delivery's error or note in the reader's language. */
export function useExplanation() {
  const t = useDeliveryWords();
  const language = useLanguage();
  return (remark: string | null | undefined): Explanation | undefined => {
    if (!remark) return undefined;
    const key = ourTexts.find((candidate) => deliveryTexts[candidate] === remark);
    return key ? { text: t(key) } : explainFailure(remark, language);
  };
}
