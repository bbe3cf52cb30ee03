import { kindOf, type Attachment } from '@multipush/contract/attachments';
import type { Language } from '@multipush/contract/text';
import { escapeHtml, holdPictures, parseBody, toHtml } from '@multipush/render';
import { fileLabelOf } from '../../channels/file-label.ts';

/** It is written as a second body, so that its pictures enlarge, and fail, as the first one's do. */
export function fileList(files: Attachment[], language: Language, addressOf: (url: string) => string) {
  if (files.length === 0) return '';
  const paragraphs = files.map((file) => {
    const label = escapeHtml(fileLabelOf(file, language));
    if (!file.url) return `<p>${label}</p>`;
    const url = escapeHtml(file.url);
    const picture = kindOf(file.type) === 'picture' ? `<img src="${url}" alt="${escapeHtml(file.name)}">` : '';
    return `<p>${picture}<a href="${url}">${label}</a></p>`;
  });
  const { body } = holdPictures(parseBody({ content: paragraphs.join(''), contentType: 'html' }), addressOf);
  return `<section class="files">${toHtml(body)}</section>`;
}
