import { domainToASCII } from 'node:url';
import { delivered, rejected } from '../outcome.ts';
import { isPublicDomain } from '../public-domain.ts';
import { type EmailSender, OUR_MARK } from './email-sender.ts';
import { type EmailSettings, isMailbox } from './settings.ts';
import { smtpFailure } from './smtp-failure.ts';

export function connectEmail(
  { SMTP_URL: server, MAIL_FROM: from }: EmailSettings,
  publicUrl: string,
): EmailSender | undefined {
  if (!server || !from) return undefined;
  const [, domain = ''] = from.address.split('@');
  const { hostname } = new URL(publicUrl);

  const openPool = async (maxConnections: number) =>
    (await import('nodemailer')).createTransport({
      ...server,
      // In a container nodemailer would greet as [127.0.0.1], which some relays refuse.
      name: isPublicDomain(hostname) ? hostname : domainToASCII(domain),
      pool: true,
      maxConnections,
      // Retrying is the worker's job, so that every attempt is recorded.
      maxRequeues: 0,
      disableFileAccess: true,
      disableUrlAccess: true,
    });
  const pools = { code: openPool(2), notice: openPool(5) };

  return {
    async send({ kind, to, subject, text, html, id, attachments: files = [] }, signal) {
      if (!isMailbox(to)) return rejected({ code: 'invalid_address', provider: 'SMTP' });
      // Auto-Submitted keeps out-of-office replies away.
      const headers = { 'Auto-Submitted': 'auto-generated', [OUR_MARK.name]: OUR_MARK.value };
      // Without it, an attached mail would go unencoded, with its line ends changed.
      const attachments = files.map((file) => ({ ...file, contentTransferEncoding: 'base64' as const }));
      try {
        await (
          await pools[kind]
        ).sendMail({ from, to, subject, text, html, attachments, headers, messageId: `<${id}@${domain}>`, signal });
        return delivered;
      } catch (error) {
        return smtpFailure(error, signal, server.auth ? [server.auth.pass] : []);
      }
    },
    close() {
      for (const pool of Object.values(pools)) void pool.then((opened) => opened.close());
    },
  };
}
