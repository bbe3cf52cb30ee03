import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Core } from '../../core.ts';
import { spend } from '../../db/allowances.ts';
import { DAY } from '../../outside/clock.ts';
import { rejected } from '../../outside/outcome.ts';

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

/** Gives nothing, or the failure that names the quota that is used up. */
export async function spendOnAlert(core: Pick<Core, 'db' | 'clock' | 'settings'>, medium: Medium, userId: string) {
  const perUser = core.settings.quotas[`${medium}_DAILY_PER_USER`];
  if (await spend(core, { key: `alerts:${medium}:${userId}`, max: perUser, periodMs: DAY })) {
    return rejected({ code: 'user_quota_spent', provider: NAMES[medium], value: String(perUser) });
  }
  const total = core.settings.quotas[`${medium}_DAILY_TOTAL`];
  if (await spend(core, { key: `alerts:${medium}`, max: total, periodMs: DAY })) {
    return rejected({ code: 'server_quota_spent', provider: NAMES[medium], setting: `${medium}_DAILY_TOTAL` });
  }
  return undefined;
}
