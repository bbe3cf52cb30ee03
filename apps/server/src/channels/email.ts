import { deliveryTexts } from '@multipush/contract/deliveries';
import { escapeHtml, toEmailHtml } from '@multipush/render';
import type { EmailSender } from '../outside/email/email-sender.ts';
import { rejected } from '../outside/outcome.ts';
import type { BoundChannel } from './channel.ts';
import { bodyOf, linkLabels, textOf, type Letter, type TextFormat } from './letter.ts';

/** Room for the longest body, however much its tables and links grow when written out. */
const TEXT_PART: TextFormat = { flavor: 'text', limit: { max: 200_000, unit: 'characters' } };

const FONTS = `-apple-system,'Segoe UI',Roboto,'PingFang SC','Microsoft YaHei','Noto Sans CJK SC',sans-serif`;
const [INK, MUTED, BORDER, ACCENT] = ['#10262b', '#4c646a', '#d5e0e2', '#0a6670'];

const WORDS = {
  en: { view: 'View in browser', why: 'You bound this address in Multipush. To stop, unbind it under Channels.' },
  zh: { view: '在浏览器中查看', why: '你在 Multipush 中绑定了此邮箱。如需停止接收，请在“渠道”中解绑。' },
};

const BADGES = {
  high: { en: 'High priority', zh: '高优先级', look: 'color:#80500a;background:#fbf0d9' },
  urgent: { en: 'Urgent', zh: '紧急', look: 'color:#ae2a22;background:#fbe6e3' },
};

function priorityBadge({ priority, language }: Letter) {
  if (priority !== 'high' && priority !== 'urgent') return '';
  const badge = BADGES[priority];
  return `<span style="margin-right:6px;padding:2px 8px;border-radius:6px;font-weight:600;${badge.look}">${badge[language]}</span> `;
}

function paramsTable({ params }: Letter) {
  const cell = `padding:8px 0;border-top:1px solid ${BORDER};vertical-align:top;word-break:break-word`;
  const rows = Object.entries(params).map(
    ([name, value]) => `<tr>
<th scope="row" style="${cell};width:30%;padding-right:16px;color:${MUTED};font-weight:400;text-align:left">${escapeHtml(name)}</th>
<td style="${cell};white-space:pre-wrap">${escapeHtml(value)}</td></tr>`,
  );
  if (rows.length === 0) return '';
  return `<table style="width:100%;margin-top:20px;border-collapse:collapse;font-size:14px">${rows.join('')}</table>`;
}

function openButton({ url, language }: Letter) {
  if (!url) return '';
  const look = `display:inline-block;padding:11px 20px;border-radius:8px;background:${ACCENT};color:#fff;font-weight:600;text-decoration:none`;
  return `<p style="margin:20px 0 0"><a href="${escapeHtml(url)}" style="${look}">${linkLabels[language].open}</a></p>`;
}

/** Mail clients drop style sheets, so every style is inline. The page's link comes first, as they clip long mail. */
function htmlOf(letter: Letter) {
  const { language, timeZone } = letter;
  const sentAt = letter.createdAt.toLocaleString(language, { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  const small = `font-size:13px;color:${MUTED}`;
  const body = bodyOf(letter);
  const main = (body.nodes.length > 0 ? toEmailHtml(body) : '') + paramsTable(letter) + openButton(letter);
  const rule = main && `margin-bottom:20px;padding-bottom:16px;border-bottom:1px solid ${BORDER};`;
  return `<!doctype html>
<html lang="${language}"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(letter.title)}</title>
</head><body style="margin:0;background:#fff">
<div style="max-width:620px;margin:0 auto;padding:24px 20px;background:#fff;color:${INK};font:15px/1.5 ${FONTS}">
<h1 style="margin:0 0 10px;font-size:22px;font-weight:600;line-height:1.3;overflow-wrap:anywhere">${escapeHtml(letter.title)}</h1>
<p style="margin:0;${rule}${small}">${priorityBadge(letter)}${sentAt} ·
<a href="${escapeHtml(letter.pageUrl)}" style="color:${MUTED}">${WORDS[language].view}</a></p>
${main}
<p style="margin:28px 0 0;padding-top:16px;border-top:1px solid ${BORDER};${small}">${WORDS[language].why}</p>
</div></body></html>`;
}

export const email = (sender: EmailSender | undefined): BoundChannel => ({
  type: 'email',
  setup: 'email',
  icon: 'mail',
  name: { en: 'Email', zh: '邮件' },
  description: {
    en: 'Mails each message to an address that you confirm with a code.',
    zh: '用验证码绑定邮箱后，每条消息都会发到该邮箱。',
  },
  available: sender !== undefined,

  async send({ address: to }, letter, signal) {
    if (!sender) return rejected(deliveryTexts.channelUnavailable);
    const { deliveryId: id, title: subject } = letter;
    return sender.send(
      { kind: 'notice', id, to, subject, text: textOf(letter, TEXT_PART), html: htmlOf(letter) },
      signal,
    );
  },
});
