import type { Localized } from '@multipush/contract/text';

interface Policy {
  title: Localized;
  summary: Localized;
  sections: { heading: Localized; text: Localized }[];
}

/** Whoever changes what the product collects, keeps or shares changes this too. */
export const privacyPolicy: Policy = {
  title: { en: 'Privacy policy', zh: '隐私政策' },
  summary: {
    en: 'Multipush brings messages from your scripts and services to you. Nothing is collected until you agree.',
    zh: 'Multipush 把脚本和服务发出的消息送到你手上。在你同意之前，不会收集任何信息。',
  },
  sections: [
    {
      heading: { en: 'Who holds your data', zh: '谁保管你的数据' },
      text: {
        en: 'The operator of the server that you sign in to, who may be you or your employer. The operator can read what is stored there, messages included. Multipush has no advertising and sells nothing about you.',
        zh: '你所登录服务器的运营者，可能是你本人或你所在的单位。运营者可以读取服务器上保存的内容，包括消息。Multipush 没有广告，也不会出售你的任何信息。',
      },
    },
    {
      heading: { en: 'What the server keeps', zh: '服务器保存什么' },
      text: {
        en: 'The email address, phone number, or Apple, WeChat or single sign-on identifier that you sign in with, and a hash of your password; your language, time zone and time of consent; each device’s name, push token and last use, and why it cannot ring; your messages and their files, when a device showed them, when you read, acknowledged or answered them, and how their deliveries went; and your tokens, API keys, channels, heartbeats, alert settings, teams, topics, subscriptions and reports.\nMessages stay until you delete them, unless the operator has set a time limit. Your IP address is used to limit abuse. Send tokens and channel secrets are stored encrypted.',
        zh: '你用于登录的邮箱、手机号、Apple、微信或单点登录标识，以及密码的哈希值；语言、时区和同意时间；每台设备的名称、推送标识、最近使用时间及无法推送的原因；你的消息及其附件、通知显示时间、阅读、确认或回答的时间和投递结果；以及你的令牌、API 密钥、渠道、心跳监控、告警设置、团队、主题、订阅和举报。\n消息会保留到你删除为止，除非运营者设置了保留期限。IP 地址用于防止滥用。发送令牌和渠道密钥均加密保存。',
      },
    },
    {
      heading: { en: 'Who else receives it', zh: '还有谁会收到' },
      text: {
        en: 'A message goes to the channels that its sender names, such as WeChat, email or a webhook. One that is too long for a channel comes with a link to the whole text, which anyone who has the link can open for 30 days.\nA notification’s title and first lines pass through Apple, Google, JPush or your browser’s push service.\nIn a team, the other members see who you are, when you are on call and what you do about its messages. Reviewers see public topics and whatever is reported, with the owner’s email address or phone number.\nThe server copies pictures from outside sites as their message arrives, and keeps them no longer than it. A site sees your IP address if you open its link or agree to load its picture yourself.',
        zh: '消息会发往发送者指定的渠道，例如微信、邮件或 Webhook。超出渠道长度的消息会附带全文链接，持有链接的人在 30 天内均可打开。\n通知的标题和开头几行会经过 Apple、Google、极光推送或浏览器的推送服务。\n在团队中，其他成员可以看到你的身份、值班时间以及你对团队消息的处理。审核人员可以看到公开主题和被举报的内容，以及创建者的邮箱或手机号。\n外部网站的图片由服务器在消息到达时获取并保存副本，副本随消息一并删除；你打开链接或同意自行加载图片时，对应网站能看到你的 IP 地址。',
      },
    },
    {
      heading: { en: 'On this device', zh: '在这台设备上' },
      text: {
        en: 'The app keeps your sign-in and your latest 1,000 messages, so that you can read offline; signing out erases them. It asks before it shows notifications or uses the camera. The camera only reads sign-in QR codes, on the device. The phone app does that with Google’s ML Kit, which may send Google diagnostics, but never the picture.',
        zh: '应用会保存登录状态和最近 1,000 条消息以便离线阅读，退出登录时即清除。显示通知或使用相机前会先征求你的同意。相机仅用于在本机识别登录二维码；手机应用使用 Google ML Kit 识别，它可能向 Google 发送诊断信息，但不会发送图像。',
      },
    },
    {
      heading: { en: 'Crash reports', zh: '崩溃报告' },
      text: {
        en: 'If the operator has set up Sentry, crashes and server errors are reported there, with the device model and app version. Reports hold no message text, token or address.',
        zh: '如果运营者配置了 Sentry，崩溃和服务器错误会连同设备型号、应用版本一起上报。报告不包含消息内容、令牌或联系方式。',
      },
    },
    {
      heading: { en: 'Your choices', zh: '你的权利' },
      text: {
        en: 'You can delete messages, and remove devices, channels and sign-in methods, at any time. To withdraw your consent, delete your account under Account: its tokens and devices stop working at once, and its data is erased after 7 days. For anything else, ask the operator.',
        zh: '你可以随时删除消息，移除设备、渠道和登录方式。如需撤回同意，请在“账号”中注销账号：令牌和设备会立即失效，数据将在 7 天后清除。其他事宜请联系运营者。',
      },
    },
  ],
};
