import type { HttpReply, HttpRequest } from '../outside/http/http.ts';
import { isTemporary, providerText, retryAfterMs, unusableReply } from '../outside/http/replies.ts';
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
  /** Follows the provider's name: what happened, and what to do about it. */
  says: string;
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
  throttling: { kind: 'retry', says: 'is limiting how fast we may send' },
  busy: { kind: 'retry', says: 'is busy' },
  unknownWebhook: { kind: 'gone', says: 'does not know this webhook: paste its address again' },
  wrongSignature: { kind: 'rejected', says: "refused the signature: check this instance's secret" },
  missingKeyword: { kind: 'rejected', says: "wants one of the robot's keywords: set it in this instance" },
  unlistedAddress: { kind: 'rejected', says: "refused this server's IP address: add it to the robot's allowlist" },
} satisfies Record<string, KnownRefusal>;

/** Names a robot by the credential in its URL, so that it keeps one pace through any proxy or spelling. */
export const robotKey = (type: string, url: string, credential: RegExp) =>
  `${type}:${credential.exec(url)?.[1] ?? url}`;

function secretsOf({ url, secret = '' }: InstanceTarget) {
  const { pathname, searchParams } = new URL(url);
  return [secret, ...([pathname, ...searchParams.values(), secret].join(' ').match(/[\w-]{10,}/g) ?? [])];
}

function explain({ name, refusals }: Protocol, target: InstanceTarget, reply: HttpReply, answer: Answer, now: number) {
  const { code, text = '', waitSeconds } = answer;
  const candidates: KnownRefusal[] = [...refusals, { status: 429, ...common.throttling }];
  const known = candidates.find(
    ({ codes = [code], text: wording = /^/, status = reply.status }) =>
      codes.includes(code) && wording.test(text) && status === reply.status,
  );
  const detail = providerText(known ? String(code) : `${code} ${text}`, secretsOf(target));
  const asked = waitSeconds ? { headers: { 'retry-after': String(waitSeconds) } } : reply;
  return {
    kind: known?.kind ?? (isTemporary(reply) ? 'retry' : 'rejected'),
    reason: `${name} ${known?.says ?? 'refused the message'} (${detail})`,
    afterMs: retryAfterMs(asked, now) ?? known?.afterMs,
  } satisfies Failure;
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
  if (answer?.accepted && reply.ok) return delivered;
  if (answer && !answer.accepted) return { ...explain(protocol, target, reply, answer, clock.now()), answer };

  const failure = unusableReply(protocol.name, reply, clock.now());
  return isTemporary(reply) ? failure : { ...failure, reason: `${failure.reason}: check this instance's address` };
}
