import type { FastifyReply, FastifyRequest } from 'fastify';
import { limits } from '@multipush/contract/limits';
import { kumaPushRoutes, PingPath, pingRoutes } from '@multipush/contract/pings';
import { spend } from '../../db/allowances.ts';
import { isOutage, withUserLock } from '../../db/database.ts';
import { ApiError, orFail, parseInput } from '../../http/api-error.ts';
import type { Api } from '../../http/api.ts';
import { refuse, toApiError } from '../../http/errors.ts';
import { MINUTE } from '../../outside/clock.ts';
import type { Parts } from '../../parts.ts';
import type { BatchNeeds } from '../../send/batch.ts';
import { fingerprint } from '../../vault.ts';
import { isPingKey, ownerOfPingKey } from './ping-key.ts';
import { outcomeOf, readCall, readPingQuery } from './read-call.ts';
import { addHeartbeat, findBySlug, findHeartbeat, findMovedBySlug, saveCall } from './store.ts';
import type { Uptime } from './uptime.ts';

type Needs = BatchNeeds & Pick<Parts, 'db' | 'vault' | 'worker' | 'report'>;

/** Healthchecks gives these to a check that a call creates. */
const FIRST_SETTINGS = { schedule: { periodSeconds: 86_400 }, graceSeconds: 3600 };

const LINK_PREVIEWERS =
  /Slackbot|Discordbot|TelegramBot|DingTalkBot|Mattermost-Bot|SkypeUriPreview|MicrosoftPreview|facebookexternalhit|^WhatsApp\/|^Synapse \(bot/i;

/** A ping's URL that is pasted into a chat, or named as a message's picture, must not pass for its job. */
const isLinkPreview = ({ method, headers }: FastifyRequest) =>
  (method === 'GET' || method === 'HEAD') &&
  (LINK_PREVIEWERS.test(headers['user-agent'] ?? '') || headers.accept === 'image/*');

const SlugPath = PingPath.partial({ result: true });
const KeyPath = SlugPath.partial({ slug: true });

function readPath(params: unknown) {
  const { key = '', slug, result } = params as Partial<Record<string, string>>;
  if (isPingKey(key)) return parseInput(SlugPath, slug ? { key, slug, result } : { key, slug: result ?? '' });
  if (slug) throw new ApiError('not_found');
  // Clients of Healthchecks may write the key as a UUID.
  return parseInput(KeyPath, { key: key.replaceAll('-', ''), result });
}

export function addPings(api: Api, needs: Needs, uptime: Uptime) {
  const { db, settings, worker, report } = needs;

  const byKey = (key: string) =>
    db
      .selectFrom('heartbeats')
      .select(['id', 'userId'])
      .where('keyHash', '=', fingerprint(key))
      .executeTakeFirstOrThrow(orFail('heartbeat_not_found'));

  async function bySlug(key: string, slug: string, mayCreate: boolean) {
    const { userId } = await ownerOfPingKey(db, key);
    const known = (await findBySlug(db, userId, slug)) ?? (await findMovedBySlug(db, userId, slug));
    if (known) return known;
    if (!mayCreate)
      throw new ApiError('heartbeat_not_found', { message: 'no heartbeat has this slug; ?create=1 would make one' });
    const typed = { ...FIRST_SETTINGS, slug, name: slug.slice(0, limits.name) };
    return withUserLock(
      db,
      userId,
      async (tx) =>
        (await findBySlug(tx, userId, slug)) ?? { ...(await addHeartbeat(needs, tx, userId, typed)), isNew: true },
    );
  }

  async function take(request: FastifyRequest) {
    if (isLinkPreview(request)) return { isNew: false };
    const { key, slug, result } = readPath(request.params);
    const { create = '', ...query } = readPingQuery(request);
    const found = await (slug ? bySlug(key, slug, /^(1|true|yes)$/i.test(create)) : byKey(key));
    const { id, userId } = found;

    // Each kind is counted apart, so that a job which calls too often can still say that it has failed.
    const allowance = `pings:${outcomeOf(result, query.status).kind}:${userId}:${id}`;
    const waitMs = await spend(needs, { key: allowance, max: settings.SEND_RATE_PER_MINUTE, periodMs: MINUTE });
    if (waitMs) throw new ApiError('rate_limited', { waitMs, message: 'too many calls to this heartbeat' });

    const call = await readCall(request, userId, { ...query, result });
    const hasSent = await withUserLock(db, userId, async (tx) =>
      saveCall(needs, tx, await findHeartbeat(tx, userId, id), call),
    );
    if (hasSent) worker.wake();
    return { isNew: 'isNew' in found };
  }

  const ping = (request: FastifyRequest) =>
    take(request).catch((error: unknown) => {
      if (isOutage(error)) uptime.noteLostCall();
      throw error;
    });

  async function answer({ request, reply }: { request: FastifyRequest; reply: FastifyReply }) {
    const { isNew } = await ping(request);
    // runitor sends this many bytes from the end of the output.
    void reply.code(isNew ? 201 : 200).header('ping-body-limit', 4 * limits.callOutput);
    return isNew ? 'Created' : 'OK';
  }

  function refuseAsKuma(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const refusal = toApiError(error, request, report);
    void refuse(reply, refusal).send({ ok: false, msg: refusal.message });
  }

  // `curl -I` and `wget --spider` call with HEAD.
  const options = { exposeHeadRoute: true, leavesBodyUnread: true, bodyLimit: limits.requestBytes } as const;
  for (const route of pingRoutes) api.raw(route, answer, options);
  for (const route of kumaPushRoutes)
    api.raw(route, ({ request }) => ping(request).then(() => ({ ok: true })), {
      ...options,
      errorHandler: refuseAsKuma,
    });
}
