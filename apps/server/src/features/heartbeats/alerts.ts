import type { Language } from '@multipush/contract/text';
import { escapeHtml } from '@multipush/render';
import type { Draft } from '../../send/draft.ts';
import type { HeartbeatRow } from './tables.ts';

export type Turn = { to: 'silent' | 'up' } | { to: 'failed'; result: string; output: string };

const WORDS = {
  en: {
    silent: (name: string) => `${name} has gone silent`,
    failed: (name: string) => `${name} failed`,
    up: (name: string) => `${name} has recovered`,
    lastCall: (time: string) => `It last called on ${time}.`,
    neverCalled: 'It has never called.',
    exitStatus: (status: string) => `Its exit status was ${status}.`,
  },
  zh: {
    silent: (name: string) => `${name} 未按时上报`,
    failed: (name: string) => `${name} 运行失败`,
    up: (name: string) => `${name} 已恢复`,
    lastCall: (time: string) => `最近一次上报：${time}。`,
    neverCalled: '从未收到过它的上报。',
    exitStatus: (status: string) => `退出码：${status}。`,
  },
};

export function wordAlert(
  { name, lastPingAt, channels, priority }: HeartbeatRow,
  turn: Turn,
  reader: { language: Language; timeZone: string },
): Draft {
  const { language, timeZone } = reader;
  const words = WORDS[language];
  const time = lastPingAt?.toLocaleString(language, { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  const facts = [time ? words.lastCall(time) : words.neverCalled];
  if (turn.to === 'failed' && turn.result !== 'fail') facts.unshift(words.exitStatus(turn.result));
  const output = turn.to === 'failed' && turn.output ? `<pre>${escapeHtml(turn.output)}</pre>` : '';
  return {
    title: words[turn.to](name),
    content: `<p>${facts.join(' ')}</p>${output}`,
    contentType: 'html',
    channels,
    // Good news wakes nobody.
    priority: turn.to === 'up' && priority !== 'low' ? 'normal' : priority,
  };
}
