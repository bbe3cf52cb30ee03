import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('notifications', {
  en: {
    pushOff: 'Push off — messages still arrive in the inbox',
    turnOn: 'Turn on',
    settings: 'Settings',
    why: 'Why?',
    whyTitle: 'Why push is off',
    denied: "Notifications are blocked for this site. Allow them in the browser's site settings, then come back.",
    unsupported:
      "This browser can't receive push here. The server's address must start with https. On an iPhone, choose Share, then Add to Home Screen, and open Multipush from there.",
    no_provider:
      'This server has no push service for this kind of device. Ask its operator to set one up, or send to a channel such as WeChat, WeCom, DingTalk or Feishu.',
    failed:
      "This device couldn't register with its push service. On Android and in Chrome, that needs Google's services. Without them, send to a channel such as WeChat, WeCom, DingTalk or Feishu.",
  },
  zh: {
    pushOff: '推送已关闭，消息仍会进入收件箱',
    turnOn: '开启',
    settings: '设置',
    why: '原因',
    whyTitle: '推送为何关闭',
    denied: '此网站的通知已被禁止。请在浏览器的网站设置中允许通知，然后回到这里。',
    unsupported:
      '此浏览器目前无法接收推送。服务器地址必须以 https 开头。在 iPhone 上，请点“共享”，选择“添加到主屏幕”，再从主屏幕打开 Multipush。',
    no_provider: '此服务器没有适用于这类设备的推送服务。请联系管理员开通，或改用微信、企业微信、钉钉、飞书等渠道。',
    failed:
      '这台设备未能在推送服务上注册。Android 和 Chrome 的推送依赖 Google 服务；如果无法使用，请改用微信、企业微信、钉钉、飞书等渠道。',
  },
});
