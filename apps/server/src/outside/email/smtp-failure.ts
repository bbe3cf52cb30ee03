import type { NodemailerError } from 'nodemailer';
import { networkReason } from '../http/network-reason.ts';
import { providerText } from '../http/replies.ts';
import { type Failure, rejected, retry } from '../outcome.ts';

const SUMMARIES: Record<string, string> = {
  EAUTH: 'The mail server refused the login in SMTP_URL',
  ETLS: 'The mail server offers no STARTTLS, which SMTP_URL requires',
};

export function smtpFailure(error: unknown, signal: AbortSignal, secrets: string[]): Failure {
  const fault: Partial<NodemailerError> = error instanceof Error ? error : {};
  const { code = '', message = '', response, responseCode } = fault;
  if (responseCode) {
    const words = providerText(response, secrets);
    if (responseCode < 500) return retry(`The mail server deferred the mail: ${words}`);
    return rejected(`${SUMMARIES[code] ?? 'The mail server refused the mail'}: ${words}`);
  }
  // nodemailer gives every socket fault the same code, so only the message tells these apart.
  if (message.includes('wrong version number')) {
    return rejected("The mail server's port does not speak TLS: SMTP_URL needs port 465, or smtp:// for STARTTLS");
  }
  if (message.includes('certificate')) return rejected("The mail server's TLS certificate is not trusted");
  return retry(`Mail server: ${networkReason(error, signal)}`);
}
