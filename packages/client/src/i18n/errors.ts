import type { Language } from '@multipush/contract/text';
import { useCallback } from 'react';
import { ApiError, isLockedOut } from '../api/api-error.ts';
import { errorWords } from './error-words.ts';
import { ruleText } from './rules.ts';
import { useLanguage } from './words.ts';

const unexpected = { en: 'Something went wrong. Try again.', zh: '出错了，请重试。' };

export function errorText(error: unknown, language: Language) {
  if (!(error instanceof ApiError)) return unexpected[language];
  if (error.code === 'invalid_request' && error.field)
    return ruleText(error.message.replace(`${error.field}: `, ''), language);
  const [en, zh] = errorWords[isLockedOut(error) ? 'sign_in_locked' : error.code] ?? [error.message, error.message];
  return { en, zh }[language].replace('{{minutes}}', String(Math.ceil((error.retryAfter ?? 60) / 60)));
}

/** Words any failure for the reader. */
export function useErrorText() {
  const language = useLanguage();
  return useCallback((error: unknown) => errorText(error, language), [language]);
}
