export const describeAllowance = (left: number) => ({
  en: `${left} ${left === 1 ? 'message' : 'messages'} left. Write to the bot in WeChat at least once a day to renew them.`,
  zh: `还可接收 ${left} 条消息。每天至少在微信里给它发一条消息，即可重置条数。`,
});

/** `left` counts those after the message that this ends. */
export const reminder = (left: number) => ({
  en: `Reply with anything to keep receiving (${left} left).`,
  zh: `回复任意内容即可继续接收（还剩 ${left} 条）。`,
});
