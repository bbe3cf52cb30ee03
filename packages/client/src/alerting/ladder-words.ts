import { defineWords } from '../i18n/words.ts';

export const useLadderWords = defineWords('ladder', {
  en: {
    escalation: 'Escalation',
    hint: 'Keeps trying until the alert is acknowledged or resolved.',
    stepsHint: 'Steps are timed from the start of the alert. Repeats end after a day.',
    preset: 'Ring me every minute, and text me after five',
    add: 'Add step',
    step: 'Step {{number}}',
    remove: 'Remove step {{number}}',
    sendTo: 'Send to',
    after: 'After (min)',
    repeat: 'Repeat (min)',
    once: 'Once',
    mustAcknowledge: 'Must be acknowledged',
    mustAcknowledgeHint: 'Opening or deleting the message is not enough.',
  },
  zh: {
    escalation: '升级通知',
    hint: '持续通知，直到告警被确认或恢复。',
    stepsHint: '各步骤从告警开始时计时，重复最多持续一天。',
    preset: '每分钟响铃，5 分钟后发短信',
    add: '添加步骤',
    step: '第 {{number}} 步',
    remove: '移除第 {{number}} 步',
    sendTo: '发往',
    after: '等待（分钟）',
    repeat: '重复（分钟）',
    once: '不重复',
    mustAcknowledge: '必须手动确认',
    mustAcknowledgeHint: '仅打开或删除消息不算确认。',
  },
});
