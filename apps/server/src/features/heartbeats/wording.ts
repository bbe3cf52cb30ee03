import type { Language } from '@multipush/contract/text';
import { escapeHtml } from '@multipush/render';
import { HOUR, MINUTE, SECOND } from '../../outside/clock.ts';
import type { News } from './states.ts';
import type { Call, HeartbeatRow } from './tables.ts';

const WORDS = {
  en: {
    silent: (name: string) => `${name} has gone silent`,
    stuck: (name: string) => `${name} has not finished`,
    failed: (name: string) => `${name} failed`,
    up: (name: string) => `${name} has recovered`,
    deleted: (name: string) => `${name} is no longer watched`,
    started: (time: string) => `A run started on ${time} and has not ended.`,
    lastCall: (time: string) => `It last called on ${time}.`,
    neverCalled: 'It has never called.',
    exitStatus: (status: number) => `Its exit status was ${status}.`,
    away: (span: string) => `This server was away for ${span} while the call was awaited, and may have missed it.`,
    reminder: 'It is still down. To put off these reminders, snooze this alert or pause the heartbeat.',
  },
  zh: {
    silent: (name: string) => `${name} 未按时上报`,
    stuck: (name: string) => `${name} 运行超时`,
    failed: (name: string) => `${name} 运行失败`,
    up: (name: string) => `${name} 已恢复`,
    deleted: (name: string) => `${name} 已不再监控`,
    started: (time: string) => `任务于 ${time} 开始运行，至今未结束。`,
    lastCall: (time: string) => `最近一次上报：${time}。`,
    neverCalled: '从未收到过它的上报。',
    exitStatus: (status: number) => `退出码：${status}。`,
    away: (span: string) => `等待上报期间本服务器曾中断 ${span}，上报可能因此丢失。`,
    reminder: '它仍未恢复。如暂时不想收到提醒，请暂缓这条告警，或暂停该心跳监控。',
  },
};

function spanText(ms: number, language: Language) {
  const [unit, length] = ms < 2 * MINUTE ? ['second', SECOND] : ms < 2 * HOUR ? ['minute', MINUTE] : ['hour', HOUR];
  return Math.ceil(ms / length).toLocaleString(language, { style: 'unit', unit, unitDisplay: 'long' });
}

type Facts = News & Partial<Pick<Call, 'exitStatus' | 'output'>> & { isReminder?: boolean };

export function wordNews(
  { name, lastPingAt }: HeartbeatRow,
  { kind, startedAt, awayMs, exitStatus, output, isReminder }: Facts,
  { language, timeZone }: { language: Language; timeZone: string },
) {
  const words = WORDS[language];
  const timeText = (time: Date) => time.toLocaleString(language, { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  const lastCall = lastPingAt ? words.lastCall(timeText(lastPingAt)) : words.neverCalled;
  const facts = [
    exitStatus && words.exitStatus(exitStatus),
    startedAt ? words.started(timeText(new Date(startedAt))) : lastCall,
    awayMs && words.away(spanText(awayMs, language)),
    isReminder && words.reminder,
  ];
  return {
    title: words[kind](name),
    content: `<p>${facts.filter(Boolean).join(' ')}</p>${output ? `<pre>${escapeHtml(output)}</pre>` : ''}`,
    contentType: 'html',
  } as const;
}
