import type { SMTPServerAddress, SMTPServerDataStream, SMTPServerOptions, SMTPServerSession } from 'smtp-server';
import { holdsSendToken } from '../../features/tokens/tokens.ts';
import { ApiError } from '../../http/api-error.ts';
import { addressGuard, isInRange } from '../../outside/http/address-guard.ts';
import type { Parts } from '../../parts.ts';
import { checkToken } from '../shared/token.ts';
import { sendMail, type MessageNeeds } from './message.ts';
import { withParts } from './parts.ts';

export type CommandNeeds = MessageNeeds & Pick<Parts, 'db' | 'background' | 'report' | 'noteRefusal'>;

type Done<Result> = (error: Error | null, result?: Result) => void;

/** A relay tries again after a 4xx, and gives up after a 5xx. */
const TRY_LATER = 451;
const REPLY_CODES: Partial<Record<number, number>> = { 400: 554, 401: 550, 413: 552 };

/** Each gets its own copy of the files. */
const MAX_TOKENS = 10;

export const refusal = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

/** A sender that has logged in may name any recipient. Some devices write addresses in capitals. */
function tokenOf(recipient: SMTPServerAddress, { user }: SMTPServerSession): string {
  const [name = ''] = recipient.address.toLowerCase().split('@');
  return user && !holdsSendToken(name) ? user : name;
}

const tokensOf = (session: SMTPServerSession) => new Set(session.envelope.rcptTo.map((each) => tokenOf(each, session)));

const isPublic = addressGuard([]);

/** Whether a token on this connection would cross a network that others can read. */
export function isExposed({ settings }: CommandNeeds, { secure, remoteAddress }: SMTPServerSession) {
  const trusted = settings.mailIn.MAIL_IN_TRUSTED_CIDRS;
  return !secure && (trusted ? !trusted.some((range) => isInRange(remoteAddress, range)) : isPublic(remoteAddress));
}

export function answerCommands(needs: CommandNeeds): SMTPServerOptions {
  const { db, background, report, noteRefusal } = needs;
  const needsTls = () => refusal(530, 'use STARTTLS first, or your token would cross the network in clear');

  const orRefusal = <Result>(token: string, work: Promise<Result>, codes = REPLY_CODES) =>
    work.catch((error) => {
      const cause = error instanceof ApiError ? error : new ApiError('unavailable');
      if (cause !== error) report(error, 'taking a mail');
      noteRefusal(token, 'SMTP', cause);
      throw refusal(codes[cause.status] ?? TRY_LATER, cause.message);
    });

  const answer = <Result>(work: Promise<Result>, done: Done<Result>) =>
    background.run(
      'answering a mail',
      work.then((result) => done(null, result), done),
    );

  /** There is one reply for all. If it asks for the mail again, those that have it drop the redelivery. */
  async function sendToEach(tokens: string[], mail: SMTPServerDataStream) {
    mail.setMaxListeners(10 * MAX_TOKENS);
    const results = await Promise.allSettled(
      tokens.map((token) =>
        orRefusal(
          token,
          withParts(mail, (parts) => sendMail(needs, token, parts)),
        ),
      ),
    );
    const ids = results.flatMap((result) => (result.status === 'fulfilled' ? result.value.id : []));
    const refusals = results.flatMap((result) => (result.status === 'rejected' ? result.reason : []));
    const temporary = refusals.find(({ responseCode }) => responseCode === TRY_LATER);
    if (temporary || ids.length === 0) throw temporary ?? refusals[0];
    return `OK: ${ids.join(' ')}`;
  }

  return {
    onAuth({ password }, session, done) {
      if (isExposed(needs, session)) return done(needsTls());
      const token = password ?? '';
      const login = checkToken(db, token).then(() => ({ user: token }));
      answer(orRefusal(token, login, { 401: 535 }), done);
    },

    onMailFrom: (_sender, session, done) => done(isExposed(needs, session) ? needsTls() : null),

    onRcptTo(recipient, session, done) {
      const token = tokenOf(recipient, session);
      // A relay then sends it again for the others.
      if (tokensOf(session).add(token).size > MAX_TOKENS)
        return done(refusal(452, `a mail can go to ${MAX_TOKENS} tokens`));
      answer(orRefusal(token, checkToken(db, token)), done);
    },

    onData: (mail, session, done) => answer(sendToEach([...tokensOf(session)], mail), done),
  };
}
