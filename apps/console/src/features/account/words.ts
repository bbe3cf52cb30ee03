import { defineWords } from '@multipush/client/i18n/words';

/** Apple and WeChat can vouch for a person only in the app. */
export const useWords = defineWords('console-account', {
  en: {
    linkInApp: 'Link it in the app',
    deleteInApp: 'Delete this account in the app, or first link an email address or a phone number to receive a code.',
  },
  zh: { linkInApp: '请在应用中绑定', deleteInApp: '请在应用中注销此账号，或先绑定邮箱或手机号以接收验证码。' },
});
