import type { NodemailerError } from 'nodemailer';
import type { Reason } from '@multipush/contract/reasons';
import { networkReason } from '../http/network-reason.ts';
import { providerText } from '../http/replies.ts';
import { type Failure, rejected, retry } from '../outcome.ts';

const provider = 'SMTP';

const REFUSALS: Partial<Record<string, Reason>> = {
  EAUTH: { code: 'setting_refused', setting: 'SMTP_URL' },
  ETLS: { code: 'tls_failed' },
};

export function smtpFailure(error: unknown, signal: AbortSignal, secrets: string[]): Failure {
  const fault: Partial<NodemailerError> = error instanceof Error ? error : {};
  const { code = '', message = '', response, responseCode } = fault;
  if (responseCode) {
    const said = { provider, providerText: providerText(response, secrets) };
    if (responseCode < 500) return retry({ code: 'provider_busy', ...said });
    return rejected({ code: 'refused', ...REFUSALS[code], ...said });
  }
  // nodemailer gives every socket fault the same code, so only the message tells these apart.
  if (message.includes('wrong version number')) return rejected({ code: 'tls_failed', provider });
  if (message.includes('certificate')) return rejected({ code: 'untrusted_certificate', provider });
  return retry({ ...networkReason(error, signal), provider });
}
