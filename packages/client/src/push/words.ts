import { defineWords } from '../i18n/words.ts';

export const usePushWords = defineWords('push', {
  en: {
    undetermined: 'Notifications are not allowed yet. Open Multipush on the device and tap “Turn on”.',
    denied:
      "Notifications are blocked. Allow them for Multipush in the device's settings or, in a browser, in the site settings.",
    insecure:
      "Browsers take push only over HTTPS, and this one opened Multipush at an http:// address. Ask the server's operator for an https:// one.",
    not_installed:
      'An iPhone or iPad rings only for apps on its Home Screen. In Safari choose Share, then Add to Home Screen, and open Multipush from there.',
    unsupported:
      'The browser has no push. Open Multipush in Chrome, Edge, Firefox or Safari 16.4 or later, and not in a private window.',
    no_provider: 'This server has no push service for this build of the app. Ask its operator to set one up.',
    no_service:
      "The device couldn't register with its push service. On Android and in Chrome, that needs Google's services.",
    unregistered: 'The push service no longer knows the device. Open Multipush on it, and it registers again.',
    unreachable: "The server couldn't hand the push to the device's push service. Try again in a moment.",
    refused: "The push was refused. Pass the reason on to the server's operator.",
    waiting: 'Sent. Waiting for the device to show it…',
    shown: 'It rang: the device reports that it showed the notification.',
    noReport:
      'The push service took it, but the device has not reported showing it. Check its connection and its battery saver.',
    noReportFromApp: 'The push service took it. The app can confirm only while it is open, so tap the notification.',
    ringMyPhone: 'Ring my phone',
    ring: 'Ring',
    ringDevice: 'Ring {{name}}',
    otherChannels: 'These can reach you instead. Set one up, and add it to your token’s channels.',
  },
  zh: {
    undetermined: '尚未允许通知。请在该设备上打开 Multipush，点“开启”。',
    denied: '通知已被禁止。请在系统设置（浏览器则是网站设置）中允许 Multipush 发送通知。',
    insecure: '浏览器只在 HTTPS 下接收推送，而该设备是通过 http:// 地址打开的。请向管理员索取 https:// 地址。',
    not_installed:
      'iPhone 和 iPad 只为主屏幕上的应用推送通知。请在 Safari 中点“共享”，选择“添加到主屏幕”，再从主屏幕打开 Multipush。',
    unsupported: '该浏览器不支持推送。请用 Chrome、Edge、Firefox 或 Safari 16.4 及以上版本打开，且不要使用无痕窗口。',
    no_provider: '此服务器没有适用于该版本应用的推送服务，请联系管理员开通。',
    no_service: '该设备未能在推送服务上注册。Android 和 Chrome 的推送依赖 Google 服务。',
    unregistered: '该设备在推送服务上的注册已失效。在设备上打开 Multipush 即可重新注册。',
    unreachable: '服务器未能把推送交给该设备的推送服务，请稍后再试。',
    refused: '推送被拒绝，请把原因转告管理员。',
    waiting: '已发出，正在等待设备显示…',
    shown: '响铃成功：设备已确认显示了通知。',
    noReport: '推送服务已接收，但设备尚未确认显示。请检查它的网络和省电设置。',
    noReportFromApp: '推送服务已接收。应用只有打开后才能确认，请点一下那条通知。',
    ringMyPhone: '让手机响一下',
    ring: '响铃',
    ringDevice: '让 {{name}} 响铃',
    otherChannels: '也可以改用以下渠道：设置好后，把它加入令牌的渠道即可。',
  },
});
