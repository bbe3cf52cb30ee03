import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('notifications', {
  en: {
    pushOff: 'Push off — messages still arrive in the inbox',
    turnOn: 'Turn on',
    settings: 'Settings',
    why: 'Why?',
    whyTitle: 'Why push is off',
    passDoNotDisturb: 'Let urgent alerts pass Do Not Disturb',
    passDoNotDisturbHint: 'Turn on “Override Do Not Disturb” in the settings that open.',
  },
  zh: {
    pushOff: '推送已关闭，消息仍会进入收件箱',
    turnOn: '开启',
    settings: '设置',
    why: '原因',
    whyTitle: '推送为何关闭',
    passDoNotDisturb: '允许紧急告警在勿扰模式下响铃',
    passDoNotDisturbHint: '请在随后打开的系统设置中开启“忽略勿扰模式”。',
  },
});
