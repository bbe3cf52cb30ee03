import type { Language } from '@multipush/contract/text';
import { escapeHtml } from '@multipush/render';
import { linkLabels } from '../../channels/letter.ts';

const WORDS = {
  en: {
    firing: ['Firing', 'Nobody has acknowledged this alert yet.'],
    firedAgain: ['Firing again', 'There is news since this message, which its link cannot acknowledge.'],
    acknowledged: ['Acknowledged', 'It pages nobody more until there is news.'],
    snoozed: ['Snoozed', 'It will ring again unless it is resolved.'],
    resolved: ['Resolved', 'This alert is over.'],
    signIn: 'Sign in to acknowledge',
  },
  zh: {
    firing: ['告警中', '还没有人确认这条告警。'],
    firedAgain: ['再次告警', '此后又有新情况，这条消息的链接无法确认它。'],
    acknowledged: ['已确认', '除非有新情况，不会再通知任何人。'],
    snoozed: ['已暂缓', '到时仍未恢复会再次响铃。'],
    resolved: ['已恢复', '这条告警已经结束。'],
    signIn: '登录后确认',
  },
} as const;

export interface AlertPanel {
  state: Exclude<keyof typeof WORDS.en, 'signIn'>;
  /** Set if the link is enough to acknowledge it. */
  acknowledgeUrl?: string;
  /** Set if that takes a sign-in. */
  signInUrl?: string;
}

/** The button posts a form, as previews and mail scanners follow links and may run scripts. */
export function alertPanel({ state, acknowledgeUrl, signInUrl }: AlertPanel, language: Language) {
  const [name, meaning] = WORDS[language][state];
  const form =
    acknowledgeUrl &&
    `<form method="post" action="${escapeHtml(acknowledgeUrl)}"><button class="open">${linkLabels[language].acknowledge}</button></form>`;
  const signIn = signInUrl && `<a class="open" href="${escapeHtml(signInUrl)}">${WORDS[language].signIn}</a>`;
  return `<section class="alert ${state}"><p role="status"><b>${name}</b>${meaning}</p>${form ?? signIn ?? ''}</section>`;
}
