import { hash } from 'node:crypto';
import type { Attachment } from '@multipush/contract/attachments';
import type { Language } from '@multipush/contract/text';
import { isLongTitle } from '@multipush/contract/title';
import { bodyScript, escapeHtml, parseBody, toHtml } from '@multipush/render';
import { badgeOf, sentAtOf } from '../../channels/heading.ts';
import { linkLabels, paramsOf, withCopies, type Letter } from '../../channels/letter.ts';
import { alertPanel, type AlertPanel } from './alert-panel.ts';
import { fileList } from './file-list.ts';
import { questionPanel, type QuestionPanel } from './question-panel.ts';
import { pageStyles } from './styles.ts';

type HostedMessage = Omit<Letter, 'deliveryId' | 'pageUrl' | 'params' | 'files'> & {
  files: Attachment[];
  params: Letter['params'] | null;
  reportsRead: boolean;
  addressOf: (url: string) => string;
};

const WORDS = {
  en: {
    locale: 'en',
    imageFailed: "Image didn't load",
    close: 'Close',
    footer: 'Sent with Multipush',
    gone: 'This message is no longer here',
    whyGone: 'A link works for 30 days, or until its message is deleted. If it is yours, look in your Multipush inbox.',
  },
  zh: {
    locale: 'zh-CN',
    imageFailed: '图片加载失败',
    close: '关闭',
    footer: '由 Multipush 发送',
    gone: '这条消息已无法查看',
    whyGone: '链接在 30 天后或消息被删除后失效。如果这是你的消息，请到 Multipush 收件箱查看。',
  },
};

/** A link scanner runs no script, and a page that is loaded ahead of time or in the background is not visible. */
const readScript = `(() => {
  const reportIfShown = () => {
    if (document.visibilityState !== 'visible') return;
    document.removeEventListener('visibilitychange', reportIfShown);
    requestAnimationFrame(() => fetch(location.pathname.replace(/\\/?$/, '/read'), { method: 'POST', keepalive: true }));
  };
  document.addEventListener('visibilitychange', reportIfShown);
  reportIfShown();
})();`;

const sourceOf = (inline: string) => `'sha256-${hash('sha256', inline, 'base64')}'`;

const policyFor = (scripts: string[], hasForm: boolean) =>
  [
    "default-src 'none'",
    `script-src ${scripts.map(sourceOf).join(' ') || "'none'"}`,
    // A body keeps its style attributes, which no hash could cover.
    "style-src 'unsafe-inline'",
    `style-src-elem ${sourceOf(pageStyles)}`,
    'img-src https: http: data:',
    `connect-src ${scripts.includes(readScript) ? "'self'" : "'none'"}`,
    "base-uri 'none'",
    `form-action ${hasForm ? "'self'" : "'none'"}`,
    "frame-ancestors 'none'",
  ].join('; ');

function page(language: Language, title: string, main: string, scripts: string[] = [], hasForm = false) {
  const { locale, imageFailed, close, footer } = WORDS[language];
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': policyFor(scripts, hasForm),
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-dns-prefetch-control': 'off',
    'x-robots-tag': 'noindex, nofollow',
  };
  const html = `<!doctype html>
<html lang="${locale}"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="data:,">
<style>${pageStyles}</style>
</head><body data-image-failed="${escapeHtml(imageFailed)}" data-close="${close}">
${main}
<footer>${footer}</footer>
${scripts.map((script) => `<script>${script}</script>`).join('')}
</body></html>`;
  return { headers, html };
}

function heading(message: HostedMessage) {
  const badge = badgeOf(message);
  const time = `<time datetime="${message.createdAt.toISOString()}">${sentAtOf(message)}</time>`;
  const facts = badge ? `<b class="${badge.tone}">${badge.label}</b>${time}` : time;
  const size = isLongTitle(message.title) ? ' class="long"' : '';
  return `<header><h1${size}>${escapeHtml(message.title)}</h1><p>${facts}</p></header>`;
}

function paramList(message: HostedMessage) {
  const rows = Object.entries(paramsOf({ ...message, params: message.params ?? {} })).map(
    ([name, value]) => `<dt>${escapeHtml(name)}</dt><dd>${escapeHtml(value)}</dd>`,
  );
  return rows.length > 0 ? `<dl class="params">${rows.join('')}</dl>` : '';
}

const openLink = ({ url, language }: HostedMessage) =>
  url ? `<a class="open" href="${escapeHtml(url)}" rel="noreferrer nofollow">${linkLabels[language].open}</a>` : '';

export function messagePage(message: HostedMessage, panel?: AlertPanel, question?: QuestionPanel) {
  const { language, title, reportsRead } = message;
  // Answering acknowledges too, so one button serves both.
  const sharesButton = question?.state === 'open' && question.signInUrl === panel?.signInUrl;
  const alert = panel ? alertPanel(sharesButton ? { state: panel.state } : panel, language) : '';
  const top = heading(message) + alert + (question ? questionPanel(question, language) : '');
  const body = toHtml(withCopies(parseBody(message), message, message.addressOf));
  const main = `<main>${top}${body}${fileList(message.files, language, message.addressOf)}${paramList(message)}${openLink(message)}</main>`;
  const scripts = reportsRead ? [bodyScript, readScript] : [bodyScript];
  return page(language, title, main, scripts, Boolean(panel?.acknowledgeUrl));
}

export function gonePage(language: Language) {
  const { gone, whyGone } = WORDS[language];
  return page(language, gone, `<main><header><h1>${gone}</h1></header><p class="why">${whyGone}</p></main>`);
}
