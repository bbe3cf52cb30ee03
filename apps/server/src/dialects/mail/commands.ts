import type { SMTPServerAddress, SMTPServerOptions, SMTPServerSession } from 'smtp-server';
import { holdsSendToken } from '../../features/tokens/tokens.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Parts } from '../../parts.ts';
import { checkToken } from '../shared/token.ts';
import { sendMail, type MessageNeeds } from './message.ts';

export type CommandNeeds = MessageNeeds & Pick<Parts, 'db' | 'background' | 'report' | 'noteRefusal'>;

type Done<Result> = (error: Error | null, result?: Result) => void;

/** A relay tries again after a 4xx, and gives up after a 5xx. */
const TRY_LATER = 451;
const REPLY_CODES: Partial<Record<number, number>> = { 400: 554, 401: 550, 413: 552 };

const refusal = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });

/** A sender that has logged in may name any recipient. Some devices write addresses in capitals. */
function tokenOf(recipient: SMTPServerAddress | undefined, { user }: SMTPServerSession): string {
  const [name = ''] = recipient?.address.toLowerCase().split('@') ?? [];
  return user && !holdsSendToken(name) ? user : name;
}

export function answerCommands(needs: CommandNeeds): SMTPServerOptions {
  const { db, background, report, noteRefusal } = needs;

  function answer<Result>(token: string, work: Promise<Result>, done: Done<Result>, codes = REPLY_CODES) {
    const answered = work.then(
      (result) => done(null, result),
      (error) => {
        const cause = error instanceof ApiError ? error : new ApiError('unavailable');
        if (cause !== error) report(error, 'taking a mail');
        noteRefusal(token, 'SMTP', cause);
        done(refusal(codes[cause.status] ?? TRY_LATER, cause.message));
      },
    );
    background.run('answering a mail', answered);
  }

  return {
    onAuth({ password }, _session, done) {
      const token = password ?? '';
      const login = checkToken(db, token).then(() => ({ user: token }));
      answer(token, login, done, { 401: 535 });
    },

    onRcptTo(recipient, session, done) {
      const [token, [first]] = [tokenOf(recipient, session), session.envelope.rcptTo];
      // A relay then sends it again for the others.
      if (first && tokenOf(first, session) !== token) return done(refusal(452, 'a mail can go to only one token'));
      answer(token, checkToken(db, token), done);
    },

    onData(mail, session, done) {
      const token = tokenOf(session.envelope.rcptTo[0], session);
      const receipt = sendMail(needs, token, mail).then(({ id }) => `OK: ${id}`);
      answer(token, receipt, done);
    },
  };
}
