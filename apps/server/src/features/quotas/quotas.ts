import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Core } from '../../core.ts';
import { refund, spend } from '../../db/allowances.ts';
import type { Db } from '../../db/database.ts';
import { DAY } from '../../outside/clock.ts';
import { rejected, type Outcome } from '../../outside/outcome.ts';

/** What costs the operator money or reputation. Codes and alerts are counted apart, so neither can starve the other. */
export type Medium = 'EMAIL' | 'SMS' | 'VOICE';

const NAMES = { EMAIL: 'email', SMS: 'SMS', VOICE: 'call' };

export const isAllowedCountry = ({ settings }: Pick<Core, 'settings'>, phone: string) =>
  settings.quotas.SMS_COUNTRIES.some((country) => country === parsePhoneNumberFromString(phone)?.country);

/** Signed-in users together may take half of the day's codes, which keeps the rest for signing in. */
export function codeQuotas(
  { settings }: Pick<Core, 'settings'>,
  medium: Exclude<Medium, 'VOICE'>,
  userId: string | undefined,
) {
  const max = settings.quotas[`${medium}_DAILY_CODES`];
  const everyones = { key: `codes:${medium}`, max, periodMs: DAY };
  const members = { key: `member-codes:${medium}`, max: Math.ceil(max / 2), periodMs: DAY };
  return userId ? [members, everyones] : [everyones];
}

const quotaKeysOf = (medium: Medium, userId: string) => [`alerts:${medium}:${userId}`, `alerts:${medium}`] as const;

export const refundQuota = (db: Db, medium: Medium, userId: string) => refund(db, quotaKeysOf(medium, userId));

/** A call that is refused here or is to be tried again is free, or an outage would use up a day's quota on nothing. */
export async function callWithinQuota(
  core: Pick<Core, 'db' | 'clock' | 'settings'>,
  medium: Medium,
  userId: string,
  call: () => Promise<Outcome>,
) {
  const [own, everyones] = quotaKeysOf(medium, userId);
  const perUser = core.settings.quotas[`${medium}_DAILY_PER_USER`];
  if (await spend(core, { key: own, max: perUser, periodMs: DAY })) {
    await refund(core.db, [own]);
    return rejected({ code: 'user_quota_spent', provider: NAMES[medium], value: String(perUser) });
  }
  const total = core.settings.quotas[`${medium}_DAILY_TOTAL`];
  if (await spend(core, { key: everyones, max: total, periodMs: DAY })) {
    await refundQuota(core.db, medium, userId);
    return rejected({ code: 'server_quota_spent', provider: NAMES[medium], setting: `${medium}_DAILY_TOTAL` });
  }
  const outcome = await call();
  if (outcome.kind === 'retry') await refundQuota(core.db, medium, userId);
  return outcome;
}
