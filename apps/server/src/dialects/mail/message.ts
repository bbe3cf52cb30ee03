import { isUtf8 } from 'node:buffer';
import type { MimeNode } from '@zone-eu/mailsplit';
import { decodeWords } from 'postal-mime';
import { limits } from '@multipush/contract/limits';
import { fitsIn } from '@multipush/contract/text';
import { clip } from '@multipush/render';
import { holdsSendToken } from '../../features/tokens/tokens.ts';
import { peek, type Chunks } from '../../files/chunks.ts';
import type { FileLabel } from '../../files/identify.ts';
import { decodeText } from '../../http/decode.ts';
import type { Parts } from '../../parts.ts';
import type { Upload } from '../../send/uploads.ts';
import { fingerprint } from '../../vault.ts';
import { fit, type Incoming } from '../shared/fit.ts';
import { paragraph, plain } from '../shared/html.ts';
import { TEXT_START_BYTES, textOrFile } from '../shared/text-or-file.ts';
import { isOurs, takeBack } from './own-mail.ts';
import type { MailParts } from './parts.ts';

export type MessageNeeds = Pick<Parts, 'db' | 'clock' | 'settings' | 'send' | 'withUpload'>;

interface Section {
  text: string;
  charset?: string;
  isHtml: boolean;
  isAlternative: boolean;
}

const MAX_SECTIONS = 10;

const isAlternative = ({ parentNode: parent }: MimeNode): boolean =>
  parent && (parent.multipart === 'alternative' || isAlternative(parent));

/** cron calls whatever a job prints ASCII, which UTF-8 includes. */
const charsetOf = ({ charset }: MimeNode) => (charset && !/ascii|ansi_x3/i.test(charset) ? charset : undefined);

async function readMail(parts: MailParts, upload: Upload, userId: string) {
  let root: MimeNode | undefined;
  let report: string | undefined;
  const sections: Section[] = [];
  const keep = (label: FileLabel, chunks: Chunks) => upload.add(userId, label, chunks);

  for await (const { node, chunks } of parts) {
    root ??= node;
    const headers = node.getHeaders().toString('latin1');
    if (isOurs(headers)) return { ours: headers };
    if (node.multipart) continue;

    const [type, charset] = [node.contentType || 'text/plain', charsetOf(node)];
    const label = { name: node.filename || undefined, type: charset ? `${type}; charset=${charset}` : type };
    const opened = await peek(chunks, TEXT_START_BYTES);
    // A bounce encloses its report, and then the mail that it is about.
    const enclosed = /^message\/|rfc822/.test(type) ? opened.opening.toString('latin1') : '';
    if (isOurs(enclosed)) return { ours: enclosed, report };
    if (type.endsWith('delivery-status')) report = enclosed;

    const isBody = /^text(\/plain|\/html)?$/.test(type) && !label.name && node.disposition !== 'attachment';
    if (isBody && sections.length < MAX_SECTIONS) {
      const text = await textOrFile(opened, label, keep);
      if (text) sections.push({ text, charset, isHtml: type === 'text/html', isAlternative: isAlternative(node) });
    } else {
      await keep(label, opened.chunks);
    }
  }
  return { headers: root?.headers ? root.headers.getList() : [], sections };
}

/** Of two versions, the HTML is shown unless it would have to be cut. */
function bodyOf(sections: Section[]): Pick<Incoming, 'content' | 'contentType'> {
  const versions = sections.filter(({ isAlternative }) => isAlternative);
  const showsHtml =
    versions.every(({ isHtml }) => isHtml) ||
    versions.some(({ isHtml, text }) => isHtml && fitsIn(text, limits.content));
  const shown = sections.filter(({ isAlternative, isHtml }) => !isAlternative || isHtml === showsHtml);
  return shown.some(({ isHtml }) => isHtml)
    ? {
        content: shown.map(({ isHtml, text }) => (isHtml ? text : paragraph(plain(text)))).join(''),
        contentType: 'html',
      }
    : { content: shown.map(({ text }) => text.replaceAll('\r\n', '\n')).join('\n\n'), contentType: 'text' };
}

async function receive(needs: MessageNeeds, token: string, parts: MailParts, upload: Upload) {
  const { send } = needs;
  const mail = await readMail(parts, upload, await send.ownerOf(token));
  if (mail.ours !== undefined) return takeBack(needs, mail.ours, mail.report);
  const { headers, sections } = mail;
  const files = upload.files.length > 0 ? upload.files : undefined;

  function header(name: string) {
    const line = headers.find(({ key }) => key === name)?.line ?? '';
    const bytes = Buffer.from(line.slice(line.indexOf(':') + 1).replaceAll('\r\n', ''), 'latin1');
    // Cameras and printers leave a header unencoded, in the charset of the body.
    const charset = isUtf8(bytes) ? undefined : sections[0]?.charset;
    return decodeWords(decodeText(bytes, { charset, isLossy: true })).trim();
  }

  const [from, messageId] = [header('from'), header('message-id')];
  const body = bodyOf(sections);
  const sender = holdsSendToken(from.toLowerCase()) ? '' : clip(from, { max: limits.paramValue, unit: 'characters' });
  const request = fit({
    ...body,
    title: header('subject') || (sections.length > 0 || files ? undefined : '(no subject)'),
    // By `from`, HTML is known for a mail's, whose pictures wait for consent.
    params: { from: sender || (body.contentType === 'html' ? '(unknown)' : '') },
  });
  // Some devices give every mail the same id.
  const identity = [messageId, header('date'), request, files?.map(({ name, digest }) => [name, digest])];
  const idempotencyKey = messageId && fingerprint(JSON.stringify(identity));
  return send({ token, request, files, idempotencyKey, keepPastRate: true });
}

/** Resolves once the message is committed. A camera cannot attach less, so only the limit on parts bounds its files. */
export const sendMail = (needs: MessageNeeds, token: string, parts: MailParts) =>
  needs.withUpload((upload) => receive(needs, token, parts, upload), Infinity);
