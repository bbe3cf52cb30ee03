export const MUST_WRITE = {
  en: 'ClawBot can send no more until you write to the bot: send it any message in WeChat',
  zh: 'ClawBot 暂时无法发送：请在微信里给它发任意一条消息，即可恢复接收。',
};

export const SIGNED_OUT = {
  en: 'WeChat has disconnected this ClawBot: bind it again by scanning a new QR code',
  zh: '微信已断开此 ClawBot，请重新扫码绑定。',
};

export const UNCONFIRMED = 'ClawBot did not confirm the message, so it probably never arrived: use another channel too';

export const describeAllowance = (left: number) => ({
  en: `${left} ${left === 1 ? 'message' : 'messages'} left. Write to the bot in WeChat at least once a day to renew them.`,
  zh: `还可接收 ${left} 条消息。每天至少在微信里给它发一条消息，即可重置条数。`,
});

/** `left` counts those after the message that this ends. */
export const reminder = (left: number) => ({
  en: `Reply with anything to keep receiving (${left} left).`,
  zh: `回复任意内容即可继续接收（还剩 ${left} 条）。`,
});
