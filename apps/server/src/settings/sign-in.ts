import { z } from 'zod';
import { readAddress } from '../outside/address.ts';
import { Country } from './quotas.ts';

export const SignInSettings = z
  .object({ SIGN_UP: z.string().toLowerCase().default('closed'), PHONE_COUNTRY: Country.default('CN') })
  .transform(({ SIGN_UP, PHONE_COUNTRY }, context) => {
    const entries = ['open', 'closed'].includes(SIGN_UP) ? [] : SIGN_UP.split(/\s*,\s*/).filter(Boolean);
    const invited = entries.map((entry) => {
      const domain = entry.replace(/^\*?@/, '');
      return z.regexes.domain.test(domain) ? domain : readAddress(entry, PHONE_COUNTRY)?.value;
    });
    if (invited.includes(undefined)) {
      const message = 'must be open, closed, or addresses and domains with commas between them';
      context.addIssue({ code: 'custom', path: ['SIGN_UP'], message });
    }
    return { PHONE_COUNTRY, isOpen: SIGN_UP === 'open', invited: new Set(invited) };
  });
