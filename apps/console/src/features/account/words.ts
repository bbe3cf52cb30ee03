import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-account', {
  en: { linkInApp: 'Link it in the app' },
  zh: { linkInApp: '请在应用中绑定' },
});
