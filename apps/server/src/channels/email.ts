import { Readable } from 'node:stream';
import { kindOf, MB } from '@multipush/contract/attachments';
import type { EmailSender } from '../outside/email/email-sender.ts';
import { rejected } from '../outside/outcome.ts';
import type { BoundChannel } from './channel.ts';
import { contentIdOf, htmlOf } from './email-html.ts';
import { picturesNamedBy, storedFilesWithin, withFilesOrLinks, type StoredFile } from './files.ts';
import { acknowledgeLineOf, bodyOf, textOf, type Letter, type TextFormat } from './letter.ts';

/** Room for the longest body, however much its tables and links grow when written out. */
const TEXT_PART: TextFormat = { flavor: 'text', limit: { max: 200_000, unit: 'characters' } };

/** Encoding brings this to nearly 20 MB, which the common providers take. */
const FILE_BYTES = 14 * MB;

const attachmentOf = (file: StoredFile) => ({
  filename: file.name,
  contentType: file.type,
  content: Readable.from(file.read(), { objectMode: false }),
  cid: kindOf(file.type) === 'picture' ? contentIdOf(file) : undefined,
});

/** Enclosed, they show wherever the server is and whatever a mail app blocks. */
async function copiesFor(letter: Letter) {
  const urls = picturesNamedBy(letter, bodyOf(letter)).filter((url) => letter.addressOf?.(url) !== url);
  const copies = urls.length > 0 ? await letter.copiesOf?.(urls) : undefined;
  return copies?.filter(({ type }) => kindOf(type) === 'picture') ?? [];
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
    if (!sender) return rejected({ code: 'channel_unavailable' });
    const { deliveryId: id, title: subject } = letter;
    const text = (letter.isPage ? `${acknowledgeLineOf(letter)}\n\n` : '') + textOf(letter, TEXT_PART);
    const enclosable = [...(letter.files ?? []), ...(await copiesFor(letter))];
    return withFilesOrLinks(storedFilesWithin({ ...letter, files: enclosable }, FILE_BYTES), (files) => {
      const [html, attachments] = [htmlOf(letter, files), files.map(attachmentOf)];
      return sender.send({ kind: 'notice', id, to, subject, text, html, attachments }, signal);
    });
  },
});
