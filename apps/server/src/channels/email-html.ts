import { kindOf } from '@multipush/contract/attachments';
import { escapeHtml, FONTS, toEmailHtml } from '@multipush/render';
import { palettes } from '@multipush/render/palette';
import { fileLabelOf } from './file-label.ts';
import { badgeOf, sentAtOf } from './heading.ts';
import { bodyOf, linkLabels, paramsOf, withCopies, type Letter, type LetterFile } from './letter.ts';

const colors = palettes.light;

const WORDS = {
  en: { view: 'View in browser', why: 'You bound this address in Multipush. To stop, unbind it under Channels.' },
  zh: { view: '在浏览器中查看', why: '你在 Multipush 中绑定了此邮箱。如需停止接收，请在“渠道”中解绑。' },
};

function priorityBadge(letter: Letter) {
  const badge = badgeOf(letter);
  if (!badge) return '';
  const look = `color:${colors[badge.tone]};background:${colors[`${badge.tone}Tint`]}`;
  return `<span style="margin-right:6px;padding:2px 8px;border-radius:6px;font-weight:600;${look}">${badge.label}</span> `;
}

function paramsTable({ params }: Letter) {
  const cell = `padding:8px 0;border-top:1px solid ${colors.border};vertical-align:top;word-break:break-word`;
  const rows = Object.entries(params).map(
    ([name, value]) => `<tr>
<th scope="row" style="${cell};width:30%;padding-right:16px;color:${colors.muted};font-weight:400;text-align:left">${escapeHtml(name)}</th>
<td style="${cell};white-space:pre-wrap">${escapeHtml(value)}</td></tr>`,
  );
  if (rows.length === 0) return '';
  return `<table style="width:100%;margin-top:20px;border-collapse:collapse;font-size:14px">${rows.join('')}</table>`;
}

export const contentIdOf = ({ id }: LetterFile) => `${id}@multipush`;

/** A picture shows if it is enclosed, or if fetching it tells no outsider. */
function sourceOf(url: string, { addressOf }: Letter, enclosed: LetterFile[]) {
  const file = enclosed.find((each) => each.url === url);
  if (file) return `cid:${contentIdOf(file)}`;
  return addressOf?.(url) === url ? url : undefined;
}

function fileList(letter: Letter, enclosed: LetterFile[]) {
  const { files = [], language } = letter;
  const paragraphs = files.map((file) => {
    const label = escapeHtml(fileLabelOf(file, language));
    if (!file.url) return label;
    const source = kindOf(file.type) === 'picture' && sourceOf(file.url, letter, enclosed);
    const picture = source
      ? `<img src="${escapeHtml(source)}" alt="" style="display:block;max-width:100%;margin-bottom:4px;border-radius:8px">`
      : '';
    return `${picture}<a href="${escapeHtml(file.url)}" style="color:${colors.accent}">${label}</a>`;
  });
  const look = `margin:16px 0 0;font-size:14px;color:${colors.muted};overflow-wrap:anywhere`;
  return paragraphs.map((inner) => `<p style="${look}">${inner}</p>`).join('');
}

function button(label: string, url: string | null, margin: string) {
  if (!url) return '';
  const look = `display:inline-block;padding:11px 20px;border-radius:8px;background:${colors.accent};color:${colors.onAccent};font-weight:600;text-decoration:none`;
  return `<p style="margin:${margin}"><a href="${escapeHtml(url)}" style="${look}">${label}</a></p>`;
}

/** Mail clients drop style sheets, so every style is inline. The page's link comes first, as they clip long mail. */
export function htmlOf(letter: Letter, enclosed: LetterFile[]) {
  const { language } = letter;
  const small = `font-size:13px;color:${colors.muted}`;
  const body = withCopies(bodyOf(letter), letter, (url) => sourceOf(url, letter, enclosed));
  const labels = linkLabels[language];
  const main =
    (letter.isPage ? button(labels.acknowledge, letter.pageUrl(), '0 0 20px') : '') +
    (body.nodes.length > 0 ? toEmailHtml(body) : '') +
    fileList(letter, enclosed) +
    paramsTable({ ...letter, params: paramsOf(letter) }) +
    button(labels.answer, letter.answerUrl ?? null, '20px 0 0') +
    button(labels.open, letter.url, '20px 0 0');
  const rule = main && `margin-bottom:20px;padding-bottom:16px;border-bottom:1px solid ${colors.border};`;
  return `<!doctype html>
<html lang="${language}"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="only light">
<title>${escapeHtml(letter.title)}</title>
</head><body style="margin:0;background:${colors.surface}">
<div style="max-width:620px;margin:0 auto;padding:24px 20px;background:${colors.surface};color:${colors.text};font:15px/1.5 ${FONTS}">
<h1 style="margin:0 0 10px;font-size:22px;font-weight:600;line-height:1.3;overflow-wrap:anywhere">${escapeHtml(letter.title)}</h1>
<p style="margin:0;${rule}${small}">${priorityBadge(letter)}${sentAtOf(letter)} ·
<a href="${escapeHtml(letter.pageUrl())}" style="color:${colors.muted};white-space:nowrap">${WORDS[language].view}</a></p>
${main}
<p style="margin:28px 0 0;padding-top:16px;border-top:1px solid ${colors.border};${small}">${WORDS[language].why}</p>
</div></body></html>`;
}
