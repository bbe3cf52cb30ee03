import { z } from 'zod';
import { setTogether } from '../../outside/http/provider-settings.ts';
import { baseUrl, commaList } from '../../setting-types.ts';
import { TemplateField } from './template.ts';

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
