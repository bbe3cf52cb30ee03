import type { EmailSender } from '../outside/email/email-sender.ts';
import { rejected } from '../outside/outcome.ts';
import type { BoundChannel } from './channel.ts';
import { htmlOf } from './email-html.ts';
import { acknowledgeLineOf, textOf, type TextFormat } from './letter.ts';

/** Room for the longest body, however much its tables and links grow when written out. */
const TEXT_PART: TextFormat = { flavor: 'text', limit: { max: 200_000, unit: 'characters' } };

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
    return sender.send({ kind: 'notice', id, to, subject, text, html: htmlOf(letter) }, signal);
  },
});
