import type { ClawBotApi, Login, LoginStatus } from '../../../channels/clawbot/api.ts';
import { trustedBase } from '../../../settings/clawbot.ts';
import type { Core } from '../../../core.ts';
import { withUserLock, type Db } from '../../../db/database.ts';
import { ApiError } from '../../../http/api-error.ts';
import { MINUTE } from '../../../outside/clock.ts';
import { askProvider, type Flow } from '../flow.ts';
import { bind, findRequest, moveRequest, openRequest, type BindingRequest, type Step } from '../requests.ts';
import type { Poll, Poller, Round } from './poller.ts';
import { addPoll, endPoll } from './polls.ts';
import { findSession, startSession } from './sessions.ts';

type Needs = Pick<Core, 'db' | 'clock' | 'vault' | 'settings' | 'log'>;

const QR_LIFETIME = 5 * MINUTE;

/** The user scans a QR code and may have to type pairing digits. A poll follows each, and rests in between. */
export const clawBotFlow = (core: Needs, api: ClawBotApi, poller: Poller): Flow => ({
  async start(binding) {
    const baseUrl = core.settings.bindings.CLAWBOT_URL;
    const session = await findSession(core, binding.userId);
    const ownTokens = session && !session.problem ? [session.bot.token] : [];
    const created = await askProvider(core, binding, (signal) => api.createQr(baseUrl, ownTokens, signal));

    const details = { qr: created.qrcode_img_content, login: { baseUrl, qrId: created.qrcode } };
    await withUserLock(core.db, binding.userId, async (db) => {
      const step: Step = { stage: 'clawbot_scan', details, lifetimeMs: QR_LIFETIME };
      await addPoll(db, binding.userId, { requestId: await openRequest({ ...core, db }, binding, step) });
    });
    await poller.refresh();
  },

  async enterCode(request, digits) {
    const { id, userId, stage, details } = request;
    if (!details.login || !/^\d+$/.test(digits)) throw new ApiError('wrong_code', { field: 'code' });
    const step: Step = { stage: 'clawbot_check', details: { login: { ...details.login, digits } } };
    await withUserLock(core.db, userId, async (db) => {
      // A second tap must not start a second poll.
      const current = await findRequest({ ...core, db }, request);
      if (current?.id !== id || current.stage !== stage) return;
      await moveRequest({ ...core, db }, request, step);
      await addPoll(db, userId, { requestId: id });
    });
    await poller.refresh();
  },
});

async function finish(poll: Poll, lastWork?: (tx: Db) => Promise<unknown>): Promise<Round> {
  await poll.commit(async (tx) => {
    await lastWork?.(tx);
    await endPoll(tx, poll.id);
  });
  return { kind: 'ended' };
}

async function follow(
  core: Needs,
  poll: Poll,
  request: BindingRequest,
  login: Login,
  news: LoginStatus,
): Promise<Round> {
  const moveTo = (step: Step) => (db: Db) => moveRequest({ ...core, db }, request, step);

  async function awaitConfirmation(baseUrl: string): Promise<Round> {
    if (request.stage === 'clawbot_confirm' && baseUrl === login.baseUrl) return { kind: 'quiet' };
    await poll.commit(moveTo({ stage: 'clawbot_confirm', details: { login: { baseUrl, qrId: login.qrId } } }));
    return { kind: 'news' };
  }

  function ifTrusted(address: string, goOn: (baseUrl: string) => Promise<Round>) {
    const baseUrl = trustedBase(core.settings.bindings, address);
    if (baseUrl) return goOn(baseUrl);
    core.log.warn({ host: URL.parse(address)?.host }, 'ClawBot named a host that is not in CLAWBOT_HOSTS');
    return finish(poll, moveTo({ stage: 'clawbot_untrusted' }));
  }

  switch (news.status) {
    case 'wait':
      return { kind: 'quiet' };
    case 'scaned':
      return awaitConfirmation(login.baseUrl);
    case 'scaned_but_redirect':
      return ifTrusted(`https://${news.redirect_host}`, awaitConfirmation);
    case 'need_verifycode':
      return finish(poll, moveTo({ stage: login.digits ? 'clawbot_pair_again' : 'clawbot_pair', details: { login } }));
    case 'verify_code_blocked':
      return finish(poll, moveTo({ stage: 'clawbot_blocked' }));
    case 'expired':
      return finish(poll, moveTo({ stage: 'expired' }));
    case 'binded_redirect': {
      const session = await findSession(core, poll.userId);
      if (!session || session.problem) return finish(poll, moveTo({ stage: 'clawbot_taken' }));
      return finish(poll, moveTo({ stage: session.context ? 'done' : 'clawbot_write' }));
    }
    case 'confirmed':
      return ifTrusted(news.baseurl || login.baseUrl, (baseUrl) =>
        finish(poll, async (db) => {
          const { id: bindingId } = await bind({ ...core, db }, request, news.ilink_user_id, 'clawbot_write');
          await startSession({ ...core, db }, bindingId, { baseUrl, token: news.bot_token });
          await addPoll(db, poll.userId, { bindingId });
        }),
      );
  }
}

/** Waits for the next step of a QR code's sign-in. */
export async function watchLoginOnce(core: Needs, api: ClawBotApi, poll: Poll): Promise<Round> {
  const request = await findRequest(core, { userId: poll.userId, type: 'clawbot' });
  // An expired request has no details.
  if (request?.id !== poll.requestId || !request.details.login) return finish(poll);
  const answer = await api.pollLogin(request.details.login, poll.signal);
  return answer.kind === 'ok' ? follow(core, poll, request, request.details.login, answer.value) : answer;
}
