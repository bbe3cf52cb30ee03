import type { Received, StandIns } from '../stand-ins.ts';

export interface Panel {
  channel: string;
  received: Received[];
  note?: string;
  /** What the person on the provider's side can do now, by its label. */
  actions?: Record<string, () => unknown>;
}

export function panelsOf({ pushes, email, sms, voice, wechat, qq, clawbot, robots, pictures }: StandIns): Panel[] {
  const [weChatQr, qqQr, clawBotQr] = [wechat.pending().at(-1), qq.pending().at(-1), clawbot.pending().at(-1)];
  return [
    { channel: 'email', received: email.sent },
    { channel: 'sms', received: sms.sent },
    {
      channel: 'voice',
      received: voice.sent,
      actions: {
        ...(voice.isListening() && { 'Press 1': () => voice.press('1') }),
        'Stop answering': () => voice.endCallsAs('no-answer'),
        'Answer again': () => voice.endCallsAs('human'),
      },
    },
    { channel: 'app', received: pushes, note: 'Sign in to the app to give it a device.' },
    {
      channel: 'wechat',
      received: wechat.sent,
      actions: {
        ...(weChatQr && { 'Scan the QR code': () => wechat.scan(weChatQr.qr) }),
        Unfollow: () => wechat.unfollow(),
        Follow: () => wechat.follow(),
      },
    },
    {
      channel: 'qq',
      received: qq.sent,
      actions: {
        ...(qqQr && { [`Send ${qqQr.code} to the bot`]: () => qq.writeToBot(qqQr.code) }),
        'Remove friend': () => qq.removeFriend(),
        'Add friend': () => qq.addFriend(),
      },
    },
    {
      channel: 'clawbot',
      received: clawbot.sent,
      note: clawBotQr?.digits && `WeChat shows the pairing digits ${clawBotQr.digits}.`,
      actions: {
        ...(clawBotQr && !clawBotQr.digits && { 'Scan the QR code': () => clawbot.scan(clawBotQr.qr) }),
        'Write to the bot': () => clawbot.writeToBot('Hello'),
        Disconnect: () => clawbot.disconnect(),
      },
    },
    ...robots.map(({ instance, sent }) => ({ channel: instance.type, received: sent })),
    {
      channel: 'pictures',
      received: pictures.calls.map(({ url }) => ({ to: 'an outside site', text: `GET ${url.pathname}` })),
      note: `Put ![Icon](${pictures.url}) in a message, and see when it is fetched.`,
    },
  ];
}
