import { DAY, MINUTE, SECOND } from '../../outside/clock.ts';
import { rejected } from '../../outside/outcome.ts';
import type { BoundChannel, Pace } from '../channel.ts';
import { markupOrPlain, textOf, type TextFormat } from '../letter.ts';
import type { QqApi } from './api.ts';
import type { QqBot } from '../../settings/qq.ts';

const FORMAT: TextFormat = { flavor: 'qq', limit: { max: 2000, unit: 'utf16' } };
const WITHOUT_LINKS = { code: 'links_removed', provider: 'QQ' } as const;

function pacesOfBot({ appId, isVerified }: QqBot, address: string): Pace[] {
  if (address.startsWith('groups/')) return [{ key: `qq:${appId}:groups`, calls: isVerified ? 60 : 30, perMs: MINUTE }];
  const key = `qq:${appId}:users`;
  if (isVerified) return [{ key, calls: 10, perMs: SECOND }];
  return [
    { key, calls: 5, perMs: SECOND },
    { key, calls: 30, perMs: MINUTE },
  ];
}

export const qq = (api: QqApi | undefined): BoundChannel => ({
  type: 'qq',
  setup: 'guided',
  icon: 'messages-square',
  name: { en: 'QQ bot', zh: 'QQ 机器人' },
  description: {
    en: "Add this server's bot as a QQ friend, or to a group, and it passes each message on.",
    zh: '把本服务器的机器人加为 QQ 好友或加入群聊，它会转发每条消息。',
  },
  available: api !== undefined,
  format: () => FORMAT,
  paces: ({ address }) => [
    { key: `qq:${address}`, calls: 20, perMs: MINUTE },
    { key: `qq:${address}`, calls: 1000, perMs: DAY },
    ...(api ? pacesOfBot(api.bot, address) : []),
  ],

  async send({ address }, letter, signal) {
    if (!api) return rejected({ code: 'channel_unavailable' });
    const parts = { markdown: !markupOrPlain(letter, FORMAT, 'qqText').isPlain, links: true };
    for (;;) {
      const { markdown, links } = parts;
      const content = textOf(letter, { ...FORMAT, flavor: markdown ? 'qq' : 'qqText', links });
      const outcome = await api.send(address, { content, markdown }, signal);
      if (outcome.kind === 'delivered') return links ? outcome : { ...outcome, note: WITHOUT_LINKS };
      if (!outcome.refused || !parts[outcome.refused]) return outcome;
      parts[outcome.refused] = false;
    }
  },
});
