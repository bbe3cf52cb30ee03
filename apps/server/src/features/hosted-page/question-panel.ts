import type { QuestionState } from '@multipush/contract/actions';
import type { Language } from '@multipush/contract/text';
import { escapeHtml } from '@multipush/render';
import { linkLabels } from '../../channels/letter.ts';

const WORDS = {
  en: {
    open: ['Waiting for an answer', 'Answer in the Multipush app, or sign in here.'],
    answered: ['Answered', 'Nothing more is needed.'],
    expired: ['Expired', 'This question can no longer be answered.'],
  },
  zh: {
    open: ['等待回答', '请在 Multipush 应用中回答，或在此登录。'],
    answered: ['已回答', '无需再做处理。'],
    expired: ['已过期', '这个问题已无法回答。'],
  },
} as const;

export interface QuestionPanel {
  state: QuestionState;
  signInUrl: string;
}

/** Anyone in a group chat can open the page, so it neither takes an answer nor shows one. */
export function questionPanel({ state, signInUrl }: QuestionPanel, language: Language) {
  const [name, meaning] = WORDS[language][state];
  const signIn = `<a class="open" href="${escapeHtml(signInUrl)}">${linkLabels[language].answer}</a>`;
  return `<section class="alert question-${state}"><p role="status"><b>${name}</b>${meaning}</p>${state === 'open' ? signIn : ''}</section>`;
}
