import { z } from 'zod';
import { EmailSettings } from '../outside/email/settings.ts';
import { Cidr } from '../outside/http/address-guard.ts';
import { ProxySettings } from '../outside/http/proxy.ts';
import { AppleSettings } from '../outside/identity/apple.ts';
import { OidcSettings } from '../outside/identity/oidc.ts';
import { WeChatSignInSettings } from '../outside/identity/wechat.ts';
import { MonitorSettings } from '../outside/monitor.ts';
import { PushSettings } from '../outside/push/settings.ts';
import { SmsSettings } from '../outside/sms/settings.ts';
import { ClawBotSettings } from './clawbot.ts';
import { MailInSettings } from './mail-in.ts';
import { QqSettings } from './qq.ts';
import { QuotaSettings } from './quotas.ts';
import { SignInSettings } from './sign-in.ts';
import { StartupError } from './startup-error.ts';
import { baseUrl, commaList, count, httpUrl } from './types.ts';
import { WeChatSettings } from './wechat.ts';

export type Environment = Record<string, string | undefined>;

const PRIVATE_NETWORKS = 'loopback,linklocal,uniquelocal';

const TrustedProxies = z
  .string()
  .toLowerCase()
  .transform((value) => value.replace(/^(on|true|1)$/, PRIVATE_NETWORKS).replace(/^(off|false|0)$/, ''))
  .pipe(
    commaList(
      z.union([z.enum(PRIVATE_NETWORKS.split(',')), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
        error: "must be on, off or a list of the proxies' addresses",
      }),
    ),
  );

const DatabaseUrl = z.string().refine(
  // An address with a user and no host, which names a socket, is not a URL as it stands.
  (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url.replace('@/', '@socket/')),
  'must look like postgres://user:password@host/database, with / ? # in the password written as %2F %3F %23',
);

const ServerSettings = z.object({
  DATABASE_URL: DatabaseUrl,
  SECRET_KEY: z.string().min(32, 'must be 32 characters or more; `openssl rand -hex 32` makes one'),
  PREVIOUS_SECRET_KEY: z.string().optional(),
  PUBLIC_URL: baseUrl,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535, 'must be a port number').default(8080),
  PROCESSES: count(1),
  DATABASE_CONNECTIONS: z.coerce.number('must be a number').int().min(6, 'must be 6 or more').default(10),
  OUTBOUND_ALLOW_CIDRS: commaList(Cidr).default([]),
  SEND_RATE_PER_MINUTE: count(60),
  TRUST_PROXY: TrustedProxies.default([]),
  TRUSTED_DOMAINS: commaList(z.hostname('must list domains such as example.com').toLowerCase()).default([]),
  RETENTION_DAYS: count(1).unwrap().optional(),
  METRICS_TOKEN: z.string().min(16, 'must be 16 characters or more').optional(),
  WATCHDOG_URL: httpUrl.optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent'))
    .default('info'),
});

const Groups = z.object({
  server: ServerSettings,
  signIn: SignInSettings,
  account: AppleSettings.and(WeChatSignInSettings).and(OidcSettings),
  quotas: QuotaSettings,
  bindings: WeChatSettings.and(QqSettings).and(ClawBotSettings),
  email: EmailSettings,
  mailIn: MailInSettings,
  sms: SmsSettings,
  push: PushSettings,
  monitor: MonitorSettings,
  proxy: ProxySettings,
});

function namesIn(group: z.core.$ZodType): string[] {
  if (group instanceof z.ZodIntersection) return [group.def.left, group.def.right].flatMap(namesIn);
  if (group instanceof z.ZodPipe) return namesIn(group.in);
  return group instanceof z.ZodObject ? Object.keys(group.shape) : [];
}

export const settingNames = Object.values(Groups.shape).flatMap(namesIn);

/** Throws a StartupError that names every setting at fault. */
export function readSettings(environment: Environment) {
  const given: Environment = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const { data, error } = Groups.safeParse(Object.fromEntries(Groups.keyof().options.map((group) => [group, given])));
  if (data) {
    const { server, ...groups } = data;
    return { ...server, ...groups };
  }

  const faults = new Map<string, string>();
  for (const { path, code, message } of error.issues) {
    const name = String(path[1]);
    faults.set(name, `${name}: ${code === 'invalid_type' && !given[name] ? 'must be set' : message}`);
  }
  throw new StartupError(['Correct these settings in the environment or in .env:', ...faults.values()].join('\n  '));
}

export type Settings = ReturnType<typeof readSettings>;
