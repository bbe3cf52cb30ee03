import type { FastifyRequest } from 'fastify';
import { TEAM_HEADER, type Access, type Route } from '@multipush/contract/route';
import type { Core } from '../../core.ts';
import { ApiError } from '../../http/api-error.ts';
import type { Callers, Gate } from '../../http/api.ts';
import { bearerToken, readMultipart } from '../../http/body.ts';
import { readCredential } from '../../http/credential.ts';
import { receiveBody } from '../../http/receive.ts';
import { admitKey, bearsKey } from '../api-keys/keys.ts';
import { readSendFields, tokenOutsideBody } from '../send/fields.ts';
import { admitForTeam } from '../teams/acting.ts';
import { findToken, holdsSendToken, looksLikeSendToken } from '../tokens/tokens.ts';
import type { Sessions } from './sessions.ts';

async function tokenInBody(request: FastifyRequest) {
  await receiveBody(request);
  return readSendFields(request, await readMultipart(request)).fields.token;
}

async function sendTokenOf(request: FastifyRequest, { access }: Route) {
  // A post is read like a send, so its token may be in the body too.
  const given = tokenOutsideBody(request) ?? (access === 'userOrTopicToken' && (await tokenInBody(request)));
  return typeof given === 'string' && looksLikeSendToken(given) ? given : undefined;
}

type Rules = { [A in Access]: (request: FastifyRequest, route: Route) => Promise<Callers[A]> };

export function createGate({ db, clock }: Pick<Core, 'db' | 'clock'>, sessions: Sessions): Gate {
  async function user(request: FastifyRequest, route: Route) {
    const accessToken = bearerToken(request);
    const session = await (accessToken ? sessions.byToken(accessToken) : sessions.byCookie(request));
    if (session.status === 'deleting' && !route.whileDeleting) throw new ApiError('account_deleting');
    if (route.access === 'reviewer' && !session.isReviewer) throw new ApiError('forbidden');
    if (route.access === 'operator' && !session.isOperator) throw new ApiError('forbidden');
    return { userId: session.userId, deviceId: session.deviceId };
  }

  async function token(request: FastifyRequest, route: Route) {
    const found = await findToken(db, (await sendTokenOf(request, route)) ?? '');
    if (!found || Boolean(found.topicId) !== (route.access === 'userOrTopicToken')) throw new ApiError('invalid_token');
    return { userId: found.userId, tokenId: found.id, topicId: found.topicId ?? undefined };
  }

  async function key(request: FastifyRequest, { scope }: Route) {
    const credential = readCredential(request) ?? '';
    if (!holdsSendToken(credential)) return admitKey({ db, clock }, credential, scope);
    throw new ApiError('out_of_scope', { message: 'a send token cannot read; use an API key' });
  }

  const either = async (request: FastifyRequest, route: Route) =>
    ((await sendTokenOf(request, route)) ? token : user)(request, route);
  const anyone = async () => ({});

  const rules: Rules = {
    public: anyone,
    sender: anyone,
    user,
    reviewer: user,
    operator: user,
    token,
    key,
    userOrToken: either,
    userOrTopicToken: either,
  };

  const admit: Gate = (request, route) =>
    route.access !== 'public' && bearsKey(request.headers.authorization)
      ? admitKey({ db, clock }, bearerToken(request) ?? '', route.scope)
      : rules[route.access](request, route);

  return (request, route) => {
    const named = route.access === 'public' ? undefined : request.headers[TEAM_HEADER]?.toString();
    const admitted = admit(request, route);
    if (named === undefined && !route.teamFrom) return admitted;
    return admitted.then((caller) => admitForTeam(db, caller, request, route, named));
  };
}
