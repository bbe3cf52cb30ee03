import { randomBytes } from 'node:crypto';
import { jsonIn } from './robot.ts';
import { rateLimit, startWire } from './wire.ts';

const PATH = '/powerautomate/automations/direct/workflows/5f0c/triggers/manual/paths/invoke';
const CARD_BYTES = 28_000;

export const teamsRefusal = (status: number, code: string, message = code) => ({
  status,
  json: { error: { code, message } },
});

const runsOf = (block: any): any[] => (block.type === 'RichTextBlock' ? block.inlines : [block]);

const isValid = (block: any) =>
  block.type === 'TextBlock'
    ? block.text && block.wrap === true
    : block.type === 'RichTextBlock' && runsOf(block).every(({ type, text }) => type === 'TextRun' && text);

const textIn = (block: unknown) =>
  runsOf(block)
    .map(({ text }) => text)
    .join('');

/** A workflow that posts each card to a channel. As with the real one, a run that fails has already answered 202. */
export async function startMicrosoftTeams({ now }: { now: () => number }) {
  const key = randomBytes(32).toString('base64url');
  const sent: { to: string; text: string; color: string; mentions: unknown[] }[] = [];
  const [mayTrigger, mayPost] = [rateLimit(now, 4, 1000), rateLimit(now, 25, 300_000)];

  const wire = await startWire((call) => {
    if (call.url.pathname !== PATH) return teamsRefusal(404, 'WorkflowNotFound');
    if (call.url.searchParams.get('sig') !== key) return teamsRefusal(401, 'AuthorizationFailed');
    const { type, attachments } = jsonIn(call) ?? {};
    if (type !== 'message' || !Array.isArray(attachments)) return teamsRefusal(400, 'TriggerInputSchemaMismatch');
    if (!mayTrigger()) return teamsRefusal(429, 'WorkflowRequestsThrottled');

    const fits = Math.max(call.raw.length, 2 * call.text.length) <= CARD_BYTES;
    for (const { contentType, content: card } of attachments) {
      const isCard = contentType === 'application/vnd.microsoft.card.adaptive' && card.type === 'AdaptiveCard';
      if (!(fits && isCard && Number(card.version) <= 1.5 && card.body.every(isValid) && mayPost())) continue;
      const text = card.body.map(textIn).join('\n\n');
      sent.push({ to: 'channel', text, color: runsOf(card.body[0])[0].color, mentions: card.msteams?.entities ?? [] });
    }
    return { status: 202 };
  });
  return { ...wire, sent, key, instance: { type: 'teams', url: `${wire.url}${PATH}?api-version=1&sig=${key}` } };
}
