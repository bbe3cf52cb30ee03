import { defineWords } from '@multipush/client/i18n/words';

/** Apple and WeChat can vouch for a person only in the app. */
export const useWords = defineWords('console-account', {
  en: {
    linkInApp: 'Link it in the app',
  },
  zh: { linkInApp: '请在应用中绑定' },
});
