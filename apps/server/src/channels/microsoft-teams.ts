import { z } from 'zod';
import { escapeText, isFlagged } from '@multipush/render';
import { MINUTE, SECOND } from '../outside/clock.ts';
import { readJson } from '../outside/http/replies.ts';
import type { AdapterNeeds, InstanceChannel } from './channel.ts';
import { markupOrPlain, type Letter, type TextFormat } from './letter.ts';
import { webhookField } from './robot-fields.ts';
import { callRobot, common, robotKey, type Protocol } from './robot.ts';

/** A card may take 28 KB. This fits even as UTF-16, as a larger one would fail after the workflow had accepted it. */
const FORMAT: TextFormat = { flavor: 'teams', limit: { max: 11_500, unit: 'jsonBytes' }, without: ['title'] };
const TITLE_COLORS = { low: 'Default', normal: 'Default', high: 'Warning', urgent: 'Attention' };

const Refused = z.object({ error: z.object({ code: z.string(), message: z.string().optional() }) });

const protocol: Protocol = {
  name: 'Microsoft Teams',
  read(reply) {
    // A workflow answers with nothing, and the older connectors with a 1.
    if (reply.ok && /^1?$/.test(reply.text.trim())) return { accepted: true, code: reply.status };
    const said = readJson(reply, Refused)?.error;
    return said && { accepted: false, code: said.code, text: said.message };
  },
  refusals: [
    { codes: ['WorkflowNotFound', 'AuthorizationFailed'], ...common.unknownWebhook },
    { codes: ['WorkflowTriggerIsNotEnabled'], kind: 'rejected', reason: 'switched_off' },
    { status: 401, kind: 'rejected', reason: 'not_permitted' },
  ],
};

/** Each repeats its address, so only as many are links as leave room in the card. Ours come last. */
const LINKS = { count: 3, length: 400 };

/** Unlike a TextBlock, this reads no Markdown, and so finds no links either. */
function exactBlock(whole: string, look = {}) {
  const urls = [...whole.matchAll(/https?:\/\/[!-~]+/g)].filter(([url]) => url.length <= LINKS.length);
  const runs = [];
  let done = 0;
  for (const { 0: url, index } of urls.slice(-LINKS.count)) {
    runs.push({ text: whole.slice(done, index) }, { text: url, selectAction: { type: 'Action.OpenUrl', url } });
    done = index + url.length;
  }
  const inlines = [...runs, { text: whole.slice(done) }].filter(({ text }) => text);
  return { type: 'RichTextBlock', inlines: inlines.map((run) => ({ type: 'TextRun', ...look, ...run })) };
}

const textBlock = (text: string, look = {}) => ({ type: 'TextBlock', wrap: true, ...look, text });

function cardOf(letter: Letter) {
  const heading = { size: 'Medium', weight: 'Bolder', color: TITLE_COLORS[letter.priority] };
  const [title, exactTitle] = [escapeText(letter.title, 'teams'), escapeText(letter.title, 'teamsText')];
  const { text, isPlain } = markupOrPlain(letter, FORMAT, 'teamsText');
  return {
    type: 'AdaptiveCard',
    version: '1.4',
    msteams: { width: 'Full' },
    body: [
      isFlagged(title, exactTitle) ? exactBlock(exactTitle, heading) : textBlock(title, heading),
      ...(text ? [isPlain ? exactBlock(text) : textBlock(text)] : []),
    ],
  };
}

export const microsoftTeams = (needs: AdapterNeeds): InstanceChannel => ({
  type: 'teams',
  setup: 'instances',
  icon: 'users',
  name: { en: 'Microsoft Teams', zh: 'Microsoft Teams' },
  description: {
    en: 'Posts a card to a Teams channel or chat through a workflow.',
    zh: '通过工作流，以卡片形式发送到 Teams 频道或聊天。',
  },
  fields: [
    webhookField('https://….api.powerplatform.com/…/workflows/…', {
      en: "Open the channel's menu > Workflows, choose the template that sends webhook alerts to a channel, and copy its URL.",
      zh: '打开频道菜单 > 工作流，选择向频道发送 Webhook 警报的模板，复制其 URL。',
    }),
  ],
  format: () => FORMAT,
  paces({ url }) {
    const key = robotKey('teams', url, /[?&]sig=([\w-]{16,})/);
    // The first is the limit of the workflow's bot, which is met only after we have had our answer.
    return [
      { key, calls: 25, perMs: 5 * MINUTE },
      { key, calls: 4, perMs: SECOND },
    ];
  },

  send(target, letter, signal) {
    const attachments = [{ contentType: 'application/vnd.microsoft.card.adaptive', content: cardOf(letter) }];
    return callRobot(needs, protocol, target, { url: target.url, json: { type: 'message', attachments }, signal });
  },
});
