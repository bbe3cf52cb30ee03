import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-account', {
  en: {
    change: 'Change',
    linkInApp: 'Link it in the app',
  },
  zh: { change: '更换', linkInApp: '请在应用中绑定' },
});
