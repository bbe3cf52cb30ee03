import { z } from 'zod';
import { setTogether } from '../outside/http/provider-settings.ts';
import { baseUrl } from './types.ts';

export const QqSettings = z
  .object({
    QQ_BOT_APP_ID: z.string().optional(),
    QQ_BOT_SECRET: z.string().optional(),
    QQ_BOT_VERIFIED: z.stringbool({ error: 'must be on or off' }).default(false),
    QQ_BOT_URL: baseUrl.default('https://api.bot.qq.com'),
    QQ_BOT_TOKEN_URL: baseUrl.optional(),
  })
  .superRefine(setTogether(['QQ_BOT_APP_ID', 'QQ_BOT_SECRET']));

export function qqBotIn(settings: z.infer<typeof QqSettings>) {
  const { QQ_BOT_APP_ID: appId, QQ_BOT_SECRET: secret, QQ_BOT_URL: url } = settings;
  if (!appId || !secret) return undefined;
  return { appId, secret, url, tokenUrl: settings.QQ_BOT_TOKEN_URL ?? url, isVerified: settings.QQ_BOT_VERIFIED };
}

export type QqBot = NonNullable<ReturnType<typeof qqBotIn>>;
