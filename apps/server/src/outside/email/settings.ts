import { unescape } from 'node:querystring';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { setTogether } from '../http/provider-settings.ts';

/** Exactly one mailbox: a comma or a semicolon would add recipients. */
export const isMailbox = (text: string) => /^[^\s\p{C}@,;:<>()"\\]+@[^\s\p{C}@,;:<>()"\\]+$/u.test(text);

const SmtpServer = z.string().transform((text, context) => {
  const url = URL.parse(text);
  const isBare = url?.hostname && /^\/?(\?requireTLS=(true|false))?$/.test(url.pathname + url.search + url.hash);
  if (!url || !isBare || !/^smtps?:$/.test(url.protocol)) {
    context.addIssue('must look like smtps://user:password@host:465, with / ? # in the password percent-encoded');
    return z.NEVER;
  }
  // Port 465 never speaks plain SMTP.
  const secure = url.protocol === 'smtps:' || url.port === '465';
  const auth = url.username ? { user: unescape(url.username), pass: unescape(url.password) } : undefined;
  const requireTls = url.searchParams.get('requireTLS');
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || (secure ? 465 : 587),
    secure,
    auth,
    // Otherwise a server that offers no STARTTLS gets the password in clear.
    requireTLS: requireTls ? requireTls === 'true' : auth !== undefined,
  };
});

const Sender = z.string().transform((text, context) => {
  const [sender, ...others] = addressparser(text, { flatten: true });
  if (sender && isMailbox(sender.address) && others.length === 0) return sender;
  context.addIssue('must be one address, such as Multipush <push@example.com>');
  return z.NEVER;
});

export const EmailSettings = z
  .object({ SMTP_URL: SmtpServer.optional(), MAIL_FROM: Sender.optional() })
  .superRefine(setTogether(['SMTP_URL', 'MAIL_FROM']));
export type EmailSettings = z.infer<typeof EmailSettings>;
