import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-devices', {
  en: {
    noPhone: 'No phone is signed in yet',
    noPhoneHint: 'It appears here as soon as it is.',
    hasRung: 'Has rung',
    noHttps:
      "This server's address is not HTTPS, so a phone's browser will show the inbox but can't ring. Put the server behind HTTPS, and set PUBLIC_URL to that address.",
    desktop: 'Desktop notifications',
    notifyHere: 'Notify me in this browser',
    notifyHint: 'Like your phone, it keeps to quiet hours and mutes.',
    whileOpen: "This browser can't reach its push service, so it notifies you only while the console is open in a tab.",
    notAnswered: 'The browser has not allowed notifications. Turn this off and on to be asked again.',
  },
  zh: {
    noPhone: '还没有手机登录',
    noPhoneHint: '登录后会立即显示在这里。',
    hasRung: '已成功响铃',
    noHttps:
      '此服务器的地址不是 HTTPS，手机浏览器可以查看收件箱，但无法响铃。请为服务器启用 HTTPS，并把 PUBLIC_URL 设为该地址。',
    desktop: '桌面通知',
    notifyHere: '在此浏览器中通知我',
    notifyHint: '与手机一样，遵守免打扰时段和静音设置。',
    whileOpen: '此浏览器连不上推送服务，因此只有控制台标签页开着时才会通知。',
    notAnswered: '浏览器尚未允许通知。关闭后重新开启，即可再次询问。',
  },
});
