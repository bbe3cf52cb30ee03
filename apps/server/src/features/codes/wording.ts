import type { Language } from '@multipush/contract/text';
import { CODE_MINUTES } from './store.ts';

export type CodeUse = 'sign_in' | 'add_method' | 'bind_channel' | 'delete_account';

const USES: Record<CodeUse, Record<Language, string>> = {
  sign_in: { en: 'sign in', zh: '登录' },
  add_method: { en: 'add a sign-in method', zh: '添加登录方式' },
  bind_channel: { en: 'receive messages here', zh: '绑定消息渠道' },
  delete_account: { en: 'delete your account', zh: '注销账号' },
};

export function wordCode(code: string, use: CodeUse, language: Language) {
  return {
    en: {
      subject: `${code} is your Multipush code`,
      text: `${code} is your Multipush code to ${USES[use].en}. It is good for ${CODE_MINUTES} minutes. If you did not ask for it, ignore it.`,
    },
    zh: {
      subject: `${code} 是你的 Multipush 验证码`,
      text: `${code} 是你的 Multipush 验证码，用于${USES[use].zh}，${CODE_MINUTES} 分钟内有效。如非本人操作，请忽略。`,
    },
  }[language];
}
