import { useLanguage } from '@multipush/client/i18n/words';

/** What a new account takes from the browser that creates it. */
export const useSignInDetails = () => ({
  language: useLanguage(),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
});
