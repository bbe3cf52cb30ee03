import type { InstanceField } from '@multipush/contract/channels';
import type { Localized } from '@multipush/contract/text';

export const webhookField = (placeholder: string, hint: Localized): InstanceField => ({
  name: 'url',
  kind: 'url',
  required: true,
  label: { en: 'Webhook URL', zh: 'Webhook 地址' },
  placeholder,
  hint,
});

export const signingSecretField = (hint: Localized): InstanceField => ({
  name: 'secret',
  kind: 'secret',
  required: false,
  label: { en: 'Signing secret', zh: '签名密钥' },
  hint,
});

export const keywordField: InstanceField = {
  name: 'keyword',
  kind: 'text',
  required: false,
  label: { en: 'Keyword', zh: '关键词' },
  hint: {
    en: "If the robot's security settings list custom keywords, enter one. It is added to messages that lack it.",
    zh: '若机器人的安全设置启用了“自定义关键词”，请填写其中一个。消息中没有时会自动补上。',
  },
};

/** The first choice is the initial one. */
export const formatField = (choices: Record<string, Localized>, hint: Localized): InstanceField => ({
  name: 'format',
  kind: 'choice',
  required: true,
  label: { en: 'Format', zh: '消息格式' },
  initial: Object.keys(choices)[0],
  choices: Object.entries(choices).map(([value, label]) => ({ value, label })),
  hint,
});
