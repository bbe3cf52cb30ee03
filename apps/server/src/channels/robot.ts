import type { ReasonCode } from '@multipush/contract/reasons';
import type { HttpReply, HttpRequest } from '../outside/http/http.ts';
import { failureByStatus, quote, retryAfterMs, unusableReply } from '../outside/http/replies.ts';
import { delivered, type Failure, type Outcome } from '../outside/outcome.ts';
import type { AdapterNeeds, InstanceTarget } from './channel.ts';

/** What a provider said, in its own terms. */
export interface Answer {
  accepted: boolean;
  code: number | string;
  text?: string;
  waitSeconds?: number;
}

/** A refusal that a provider is known to give. It applies when all of its `codes`, `text` and `status` match. */
interface KnownRefusal {
  codes?: Answer['code'][];
  text?: RegExp;
  status?: number;
  kind: Failure['kind'];
  reason: ReasonCode;
  afterMs?: number;
}

export interface Protocol<Said extends Answer = Answer> {
  name: string;
  /** Gives nothing for a reply that is not in the provider's format. */
  read(reply: HttpReply): Said | undefined;
  /** The first that matches wins. */
  refusals: KnownRefusal[];
}

/** What several providers' refusals come down to. */
export const common = {
  throttling: { kind: 'retry', reason: 'throttled' },
  busy: { kind: 'retry', reason: 'provider_busy' },
  unknownWebhook: { kind: 'gone', reason: 'unknown_webhook' },
  wrongSignature: { kind: 'rejected', reason: 'wrong_signature' },
  missingKeyword: { kind: 'rejected', reason: 'missing_keyword' },
  unlistedAddress: { kind: 'rejected', reason: 'unlisted_address' },
} satisfies Record<string, KnownRefusal>;

/** Names a robot by the credential in its URL, so that it keeps one pace through any proxy or spelling. */
export const robotKey = (type: string, url: string, credential: RegExp) =>
  `${type}:${credential.exec(url)?.[1] ?? url}`;

/** A server's address, without the `route` that people paste along with it. */
export function serverAt(address: string, route: RegExp) {
  const { origin, pathname } = new URL(address);
  return origin + pathname.replace(/\/$/, '').replace(route, '');
}

function secretsOf({ url, secret = '' }: InstanceTarget) {
  const { pathname, searchParams } = new URL(url);
  return [secret, ...([pathname, ...searchParams.values(), secret].join(' ').match(/[\w-]{10,}/g) ?? [])];
}

function explain(
  { name, refusals }: Protocol,
  target: InstanceTarget,
  reply: HttpReply,
  answer: Answer,
  now: number,
): Failure {
  const { code, text = '', waitSeconds } = answer;
  const known = refusals.find(
    ({ codes = [code], text: wording = /^/, status = reply.status }) =>
      codes.includes(code) && wording.test(text) && status === reply.status,
  );
  const said = quote(name, code, known ? undefined : text, secretsOf(target));
  const askedMs = retryAfterMs(waitSeconds ? { headers: { 'retry-after': String(waitSeconds) } } : reply, now);
  if (!known) return failureByStatus(reply, said, askedMs);
  return { kind: known.kind, reason: { code: known.reason, ...said }, afterMs: askedMs ?? known.afterMs };
}

/** Makes one call and classifies it. The provider's answer comes along, for an adapter that can try another way. */
export async function callRobot<Said extends Answer>(
  { http, clock }: AdapterNeeds,
  protocol: Protocol<Said>,
  target: InstanceTarget,
  request: HttpRequest,
): Promise<Outcome & { answer?: Said }> {
  const reply = await http.request(request);
  if (reply.kind !== 'answered') return reply;

  const answer = protocol.read(reply);
  if (answer?.accepted && reply.ok) return { ...delivered, answer };
  if (answer && !answer.accepted) return { ...explain(protocol, target, reply, answer, clock.now()), answer };

  return unusableReply(protocol.name, reply, clock.now());
}
