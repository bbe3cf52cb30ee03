import { defineWords } from '../i18n/words.ts';

export const usePhoneKeyWords = defineWords('phone-keys', {
  en: {
    offer: "No Google services? Use ntfy's app",
    defaultName: 'My Android phone',
    isPhone: 'Ring as a phone',
    isPhoneHint: "For ntfy's Android app. While connected, it counts as one of your devices",
    setUp: "In ntfy's app",
    steps:
      'Subscribe to the topic “inbox”, and choose “Use another server” with this address. Log in with any user name, and the key as the password.',
    copyServer: 'Copy address',
    connected: 'Phone connected',
    away: 'Phone not connected',
  },
  zh: {
    offer: '没有谷歌服务？用 ntfy 应用接收',
    defaultName: '我的安卓手机',
    isPhone: '作为手机响铃',
    isPhoneHint: '供 ntfy 安卓应用使用，连接期间算作你的一台设备',
    setUp: '在 ntfy 应用中',
    steps: '订阅主题“inbox”，勾选“使用其他服务器”并填入此地址。登录时用户名任填，密码填此密钥。',
    copyServer: '复制地址',
    connected: '手机已连接',
    away: '手机未连接',
  },
});
