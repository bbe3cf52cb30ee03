import { z } from 'zod';
import { AccountSettings } from './features/account/settings.ts';
import { BindingSettings } from './features/bindings/settings.ts';
import { QuotaSettings } from './features/quotas/settings.ts';
import { SignInSettings } from './features/sign-in/settings.ts';
import { EmailSettings } from './outside/email/settings.ts';
import { isCidr } from './outside/http/address-guard.ts';
import { MonitorSettings } from './outside/monitor.ts';
import { PushSettings } from './outside/push/settings.ts';
import { SmsSettings } from './outside/sms/settings.ts';
import { baseUrl, commaList, count } from './setting-types.ts';
import { StartupError } from './startup-error.ts';

export type Environment = Record<string, string | undefined>;

const Cidr = z.string().refine(isCidr, 'must list ranges such as 192.168.1.0/24');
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

const ServerSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  SECRET_KEY: z.string().min(32, 'must be 32 characters or more; `openssl rand -hex 32` makes one'),
  PREVIOUS_SECRET_KEY: z.string().optional(),
  PUBLIC_URL: baseUrl,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535, 'must be a port number').default(8080),
  OUTBOUND_ALLOW_CIDRS: commaList(Cidr).default([]),
  SEND_RATE_PER_MINUTE: count(60),
  TRUST_PROXY: TrustedProxies.default([]),
  TRUSTED_DOMAINS: commaList(z.hostname('must list domains such as example.com').toLowerCase()).default([]),
  RETENTION_DAYS: count(1).unwrap().optional(),
  METRICS_TOKEN: z.string().min(16, 'must be 16 characters or more').optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Throws a StartupError that names every setting at fault. */
export function readSettings(environment: Environment) {
  const given: Environment = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : [])),
  );
  const faults = new Map<string, string>();

  function read<Group extends z.ZodType>(group: Group) {
    const { data, error } = group.safeParse(given);
    for (const { path, code, message } of error?.issues ?? []) {
      const name = String(path[0]);
      faults.set(name, `${name}: ${code === 'invalid_type' && !given[name] ? 'must be set' : message}`);
    }
    return data as z.output<Group>;
  }

  const settings = {
    ...read(ServerSettings),
    signIn: read(SignInSettings),
    account: read(AccountSettings),
    quotas: read(QuotaSettings),
    bindings: read(BindingSettings),
    email: read(EmailSettings),
    sms: read(SmsSettings),
    push: read(PushSettings),
    monitor: read(MonitorSettings),
  };
  if (faults.size === 0) return settings;
  throw new StartupError(['Correct these settings in the environment or in .env:', ...faults.values()].join('\n  '));
}

export type Settings = ReturnType<typeof readSettings>;
