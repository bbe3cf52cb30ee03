import { isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';
import { commaList, count } from './types.ts';

export const Country = z.string().toUpperCase().refine(isSupportedCountry, 'must be a country code such as CN or US');

export const QuotaSettings = z.object({
  EMAIL_DAILY_PER_USER: count(200),
  EMAIL_DAILY_TOTAL: count(2000),
  EMAIL_DAILY_CODES: count(500),
  SMS_DAILY_PER_USER: count(20),
  SMS_DAILY_TOTAL: count(200),
  SMS_DAILY_CODES: count(100),
  SMS_COUNTRIES: commaList(Country).default(['CN']),
  VOICE_DAILY_PER_USER: count(20),
  VOICE_DAILY_TOTAL: count(200),
  FILES_PER_MESSAGE: count(10),
  FILE_MB_PER_MESSAGE: count(20),
  FILE_MB_PER_ACCOUNT: count(1024),
});
