import { Id } from '@multipush/contract/text';
import { overturn } from '../../delivery/overturn.ts';
import { ApiError } from '../../http/api-error.ts';
import { OUR_MARK } from '../../outside/email/email-sender.ts';
import { providerText } from '../../outside/http/replies.ts';
import { rejected } from '../../outside/outcome.ts';
import type { Parts } from '../../parts.ts';

const MARKED = new RegExp(`^${OUR_MARK.name}: *${OUR_MARK.value}`, 'im');

export const isOurs = (headers: string) => MARKED.test(headers);

/**
 * Takes a mail of ours that has come back, and never as a message. With a report (RFC 3464) that it could not be
 * delivered, its delivery fails.
 */
export async function takeBack({ db, clock }: Pick<Parts, 'db' | 'clock'>, headers: string, report = '') {
  const id = Id.safeParse(/^Message-ID: *<([\w-]+)@/im.exec(headers)?.[1]).data;
  if (!id || !/^Action: *failed/im.test(report))
    throw new ApiError('invalid_request', { message: 'Multipush sent this mail, and taking it would make a loop' });

  const [, said] = /^Diagnostic-Code: *(?:[\w-]+;)?(.*(?:\r?\n[ \t].*){0,5})/im.exec(report) ?? [];
  const outcome = rejected({ code: 'refused', provider: 'SMTP', providerText: providerText(said) || undefined });
  await db.transaction().execute((tx) => overturn(clock, tx, { channel: 'email', id }, outcome));
  return { id };
}
