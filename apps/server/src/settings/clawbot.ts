import { z } from 'zod';
import { baseUrl, commaList } from './types.ts';

export const ClawBotSettings = z.object({
  CLAWBOT: z.stringbool({ error: 'must be on or off' }).default(false),
  CLAWBOT_URL: baseUrl.default('https://ilinkai.weixin.qq.com'),
  CLAWBOT_HOSTS: commaList(z.hostname('must list hosts such as ilink.example.com').toLowerCase()).default([]),
});
export type ClawBotSettings = z.infer<typeof ClawBotSettings>;

/** An address that the provider sends us to, if a user's token may go there. */
export function trustedBase({ CLAWBOT_URL, CLAWBOT_HOSTS }: ClawBotSettings, address: string) {
  const url = URL.parse(address);
  if (url?.host === new URL(CLAWBOT_URL).host) return CLAWBOT_URL;
  if (url?.protocol !== 'https:') return undefined;
  return url.host.endsWith('.weixin.qq.com') || CLAWBOT_HOSTS.includes(url.host) ? url.origin : undefined;
}
