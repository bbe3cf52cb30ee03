import { z } from 'zod';
import { setTogether } from '../outside/http/provider-settings.ts';
import { baseUrl, commaList } from './types.ts';

/** `thing1=title` fills the template's field thing1 with the title. */
export const TemplateField = z
  .string()
  .regex(
    /^\w+=(title|content|time|priority|id|params\..+|text:.+)$/,
    'must list fields as name=value, where a value is title, content, time, priority, id, params.NAME or text:WORDS',
  )
  .refine((field) => !/^(first|remark)=/.test(field), 'cannot fill first or remark, which WeChat no longer shows')
  .refine((field) => !/^time\d*=(?!time$)/.test(field), 'must fill a time field with time')
  .refine((field) => !/^const\d*=(?!text:)/.test(field), 'must fill a const field with text: and an approved value')
  .transform((field) => ({ name: field.replace(/=.*/, ''), source: field.replace(/^\w+=/, '') }));
export type TemplateField = z.infer<typeof TemplateField>;

export const WeChatSettings = z
  .object({
    WECHAT_OA_APP_ID: z.string().optional(),
    WECHAT_OA_SECRET: z.string().optional(),
    WECHAT_OA_TOKEN: z.string().optional(),
    WECHAT_OA_AES_KEY: z
      .string()
      .regex(/^[A-Za-z0-9]{43}$/, "must be the account's EncodingAESKey: 43 letters and digits")
      .optional(),
    WECHAT_OA_TEMPLATE: z.string().optional(),
    WECHAT_OA_FIELDS: commaList(TemplateField).optional(),
    WECHAT_OA_URL: baseUrl.default('https://api.weixin.qq.com'),
  })
  .superRefine(
    setTogether(['WECHAT_OA_APP_ID', 'WECHAT_OA_SECRET', 'WECHAT_OA_TOKEN', 'WECHAT_OA_TEMPLATE', 'WECHAT_OA_FIELDS']),
  );

export function officialAccountIn(settings: z.infer<typeof WeChatSettings>) {
  const { WECHAT_OA_APP_ID: appId, WECHAT_OA_SECRET: secret, WECHAT_OA_TOKEN: token } = settings;
  const { WECHAT_OA_TEMPLATE: templateId, WECHAT_OA_FIELDS: fields } = settings;
  if (!appId || !secret || !token || !templateId || !fields) return undefined;
  return { appId, secret, token, templateId, fields, aesKey: settings.WECHAT_OA_AES_KEY, url: settings.WECHAT_OA_URL };
}

export type OfficialAccount = NonNullable<ReturnType<typeof officialAccountIn>>;
