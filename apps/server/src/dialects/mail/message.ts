import { isUtf8 } from 'node:buffer';
import type { MimeNode } from '@zone-eu/mailsplit';
import { decodeWords } from 'postal-mime';
import type { SMTPServerDataStream } from 'smtp-server';
import { limits } from '@multipush/contract/limits';
import { fitsIn } from '@multipush/contract/text';
import { holdsSendToken } from '../../features/tokens/tokens.ts';
import { peek, type Chunks } from '../../files/chunks.ts';
import type { FileLabel } from '../../files/identify.ts';
import { ApiError } from '../../http/api-error.ts';
import { decodeText } from '../../http/decode.ts';
import { OUR_MARK } from '../../outside/email/email-sender.ts';
import type { Parts } from '../../parts.ts';
import type { Upload } from '../../send/uploads.ts';
import { fingerprint } from '../../vault.ts';
import { fit, type Incoming } from '../shared/fit.ts';
import { paragraph, plain } from '../shared/html.ts';
import { TEXT_START_BYTES, textOrFile } from '../shared/text-or-file.ts';
import { partsOf } from './parts.ts';

export type MessageNeeds = Pick<Parts, 'settings' | 'send' | 'withUpload'>;

interface Section {
  text: string;
  charset?: string;
  isHtml: boolean;
  isAlternative: boolean;
}

const MAX_SECTIONS = 10;
const MARKED = new RegExp(`^${OUR_MARK.name}: *${OUR_MARK.value}`, 'im');

/** It is also asked of an enclosed mail, which is how a bounce brings ours back. */
function refuseIfOurs(headers: Buffer) {
  if (!MARKED.test(headers.toString('latin1'))) return;
  throw new ApiError('invalid_request', { message: 'Multipush sent this mail, and taking it would make a loop' });
}

const isAlternative = ({ parentNode: parent }: MimeNode): boolean =>
  parent && (parent.multipart === 'alternative' || isAlternative(parent));

/** cron calls whatever a job prints ASCII, which UTF-8 includes. */
const charsetOf = ({ charset }: MimeNode) => (charset && !/ascii|ansi_x3/i.test(charset) ? charset : undefined);

async function readMail(mail: SMTPServerDataStream, upload: Upload, userId: string, maxFiles: number) {
  let root: MimeNode | undefined;
  const sections: Section[] = [];
  const notKept: string[] = [];

  async function keep(label: FileLabel, chunks: Chunks) {
    if (upload.files.length < maxFiles) return upload.add(userId, label, chunks);
    notKept.push(label.name ?? 'attachment');
    for await (const _ of chunks);
  }

  for await (const { node, chunks } of partsOf(mail)) {
    root ??= node;
    refuseIfOurs(node.getHeaders());
    if (node.multipart) continue;

    const [type, charset] = [node.contentType || 'text/plain', charsetOf(node)];
    const label = { name: node.filename || undefined, type: charset ? `${type}; charset=${charset}` : type };
    const opened = await peek(chunks, TEXT_START_BYTES);
    if (/^message\/|rfc822/.test(type)) refuseIfOurs(opened.opening);

    const isBody = /^text(\/plain|\/html)?$/.test(type) && !label.name && node.disposition !== 'attachment';
    if (isBody && sections.length < MAX_SECTIONS) {
      const text = await textOrFile(opened, label, keep);
      if (text) sections.push({ text, charset, isHtml: type === 'text/html', isAlternative: isAlternative(node) });
    } else {
      await keep(label, opened.chunks);
    }
  }
  return { headers: root?.headers ? root.headers.getList() : [], sections, notKept };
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

async function receive({ settings, send }: MessageNeeds, token: string, mail: SMTPServerDataStream, upload: Upload) {
  const userId = await send.ownerOf(token);
  const { headers, sections, notKept } = await readMail(mail, upload, userId, settings.quotas.FILES_PER_MESSAGE);
  const files = upload.files.length > 0 ? upload.files : undefined;

  function header(name: string) {
    const line = headers.find(({ key }) => key === name)?.line ?? '';
    const bytes = Buffer.from(line.slice(line.indexOf(':') + 1).replaceAll('\r\n', ''), 'latin1');
    // Cameras and printers leave a header unencoded, in the charset of the body.
    const charset = isUtf8(bytes) ? undefined : sections[0]?.charset;
    return decodeWords(decodeText(bytes, { charset, isLossy: true })).trim();
  }

  const [from, messageId] = [header('from'), header('message-id')];
  const request = fit({
    ...bodyOf(sections),
    title: header('subject') || (sections.length > 0 || files ? undefined : '(no subject)'),
    params: { from: holdsSendToken(from.toLowerCase()) ? undefined : from, 'not kept': notKept.join(', ') },
  });
  // Some devices give every mail the same id.
  const identity = [messageId, header('date'), request, files?.map(({ name, digest }) => [name, digest])];
  const idempotencyKey = messageId && fingerprint(JSON.stringify(identity));
  return send({ token, request, files, idempotencyKey, keepPastRate: true });
}

/** Resolves once the message is committed. What is left of a refused mail is discarded as it arrives. */
export const sendMail = (needs: MessageNeeds, token: string, mail: SMTPServerDataStream) =>
  needs.withUpload((upload) => receive(needs, token, mail, upload)).finally(() => mail.unpipe().resume());
