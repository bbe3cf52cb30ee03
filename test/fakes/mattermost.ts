import { randomBytes } from 'node:crypto';
import { jsonIn } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

export const mattermostRefusal = (status: number, cause: string, message: string) => ({
  status,
  json: { id: `web.incoming_webhook.${cause}.app_error`, message, status_code: status },
});

const withoutSlackTags = (text: string) =>
  text.replace(/<!(channel|here|all)>|<@(\w+)>/g, '@$1$2').replace(/<([^\n<|>]+)\|([^|\n>]+)>/g, '[$2]($1)');

/** The words outside code and links' addresses that start with @. */
function mentionsIn(post: string) {
  const prose = post.replace(/\\(.)|(`+)(?!`).*?(?<!`)\2(?!`)|\]\(http[^\s)]*\)/gs, ' $1');
  return prose.match(/(?<![\p{L}\p{N}])@\w+/gu) ?? [];
}

/** A channel with one incoming webhook. */
export async function startMattermost({ now }: { now: () => number }) {
  const key = randomBytes(13).toString('hex');
  const sent: { to: string; text: string; mentions: string[] }[] = [];
  const mayCall = rateLimit(now, 10, 1000);

  const wire = await startWire((call) => {
    if (!mayCall()) return { status: 429, text: 'limit exceeded' };
    const { text } = jsonIn(call) ?? {};
    if (call.url.pathname !== `/hooks/${key}` || !text)
      return mattermostRefusal(400, 'general', `Failed to handle the payload for ${call.url.pathname}.`);

    for (const post of withoutSlackTags(text).match(/.{1,16383}/gsu) ?? [])
      sent.push({ to: 'channel', text: post, mentions: mentionsIn(post) });
    return { text: 'ok' };
  });
  return { ...wire, sent, key, instance: { type: 'mattermost', url: `${wire.url}/hooks/${key}` } };
}
