import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { ApiError } from '../http/api-error.ts';

/** In the one spelling under which it is stored: a lower-case email address, or a phone number in E.164. */
export interface Address {
  kind: 'email' | 'phone';
  value: string;
}

const Email = z.email({ pattern: z.regexes.html5Email }).max(254);

/** `country` is that of a number typed without its own. */
export function readAddress(typed: string, country: CountryCode): Address | undefined {
  // Chinese keyboards give full-width forms, and a number copied from Contacts has invisible marks around it.
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replaceAll('。', '.')
    .trim()
    .toLowerCase();
  if (text.includes('@')) return Email.safeParse(text).success ? { kind: 'email', value: text } : undefined;
  const phone = parsePhoneNumberFromString(text, { defaultCountry: country, extract: false });
  return phone?.isValid() && !phone.ext ? { kind: 'phone', value: phone.number } : undefined;
}

export function requireAddress(typed: string, country: CountryCode) {
  const address = readAddress(typed, country);
  if (!address) throw new ApiError('invalid_address', { field: 'address' });
  return address;
}
