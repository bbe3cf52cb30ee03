import { reasonNotice } from '@multipush/contract/reasons/word';
import { DAY, HOUR, type Clock } from '../../outside/clock.ts';
import { rejected } from '../../outside/outcome.ts';
import type { BindingTarget, BoundChannel } from '../channel.ts';
import { acknowledgeLineOf, textOf, type Letter } from '../letter.ts';
import type { Bot, ClawBotApi } from './api.ts';
import { describeAllowance, reminder } from './wording.ts';

/** What one message from the user allows the bot. */
const TURN = { sends: 10, ms: DAY };
/** With no more than this left of a turn, messages ask for a reply. */
const NEARLY_OVER = { sends: 2, ms: 4 * HOUR };
const LONGEST_TEXT = 4000;
const AWAITING_REPLY = { code: 'awaiting_reply', provider: 'ClawBot' } as const;

/** A bot, and what it has sent since its user last wrote. */
interface Session {
  bot: Bot;
  context: string | null;
  wroteAt: Date | null;
  turn: number;
  sent: number;
  refused: boolean;
}

export interface Sessions {
  find(target: BindingTarget): Promise<Session | undefined>;
  /** Counts a send before it is made, so that parallel ones each know their place. */
  countSend(target: BindingTarget): Promise<Session | undefined>;
  /** Changes nothing if the user has written since. */
  settleSend(target: BindingTarget, turn: number, result: 'sent' | 'refused' | 'failed'): Promise<unknown>;
}

function textWithin(letter: Letter, sendsLeft: number, msLeft: number) {
  const isNearlyOver = sendsLeft <= NEARLY_OVER.sends || msLeft <= NEARLY_OVER.ms;
  const ending =
    (letter.isPage ? `\n\n${acknowledgeLineOf(letter)}` : '') +
    (isNearlyOver ? `\n\n${reminder(sendsLeft)[letter.language]}` : '');
  return textOf(letter, { flavor: 'clawbot', limit: { max: LONGEST_TEXT - ending.length, unit: 'utf16' } }) + ending;
}

export function clawbot(api: ClawBotApi | undefined, sessions: Sessions, clock: Clock): BoundChannel {
  const msLeft = ({ wroteAt }: Session) => (wroteAt ? wroteAt.getTime() + TURN.ms - clock.now() : 0);
  const sendsLeft = (session: Session) => (msLeft(session) > 0 ? Math.max(0, TURN.sends - session.sent) : 0);

  return {
    type: 'clawbot',
    setup: 'guided',
    icon: 'bot',
    name: { en: 'WeChat ClawBot', zh: '微信 ClawBot' },
    description: {
      en: 'A bot of your own in WeChat. Best effort: it can send about 10 messages in the 24 hours after you write to it.',
      zh: '你在微信里的专属机器人。不保证送达：你每给它发一条消息，它可在 24 小时内发送约 10 条。',
    },
    warning: {
      en: 'A WeChat account holds one ClawBot, so binding here will probably disconnect any other that you use. Do not rely on it alone for urgent alerts.',
      zh: '一个微信号只能连接一个 ClawBot，在此绑定很可能会断开你正在使用的另一个。重要告警请勿只依赖此渠道。',
    },
    available: api !== undefined,

    async notice(target) {
      const session = await sessions.find(target);
      const left = session && !session.refused ? sendsLeft(session) : 0;
      return left > 0
        ? { text: describeAllowance(left), needsAction: false }
        : { text: reasonNotice(AWAITING_REPLY), needsAction: true };
    },

    // Our count is an estimate, so the provider is asked even when it is used up.
    async send(target, letter, signal) {
      if (!api) return rejected({ code: 'channel_unavailable' });
      const session = await sessions.countSend(target);
      if (!session?.context) return rejected(AWAITING_REPLY);

      const text = textWithin(letter, sendsLeft(session), msLeft(session));
      const message = { id: letter.deliveryId, to: target.address, context: session.context, text };
      const outcome = await api.send(session.bot, message, signal);
      const failure = outcome.kind !== 'delivered' && (outcome.reason.code === 'awaiting_reply' ? 'refused' : 'failed');
      await sessions.settleSend(target, session.turn, failure || 'sent');
      return outcome;
    },
  };
}
