import type { ReasonCode } from '../reasons.ts';
import type { Localized } from '../text.ts';
import type { Wording } from './wordings.ts';

/** Any other provider has one name in both languages. */
export const providerNames: Partial<Record<string, Localized>> = {
  Aliyun: { en: 'Aliyun', zh: '阿里云' },
  'Aliyun Voice': { en: 'Aliyun', zh: '阿里云' },
  call: { en: 'call', zh: '语音电话' },
  DingTalk: { en: 'DingTalk', zh: '钉钉' },
  email: { en: 'email', zh: '邮件' },
  Feishu: { en: 'Feishu', zh: '飞书' },
  JPush: { en: 'JPush', zh: '极光推送' },
  SMS: { en: 'SMS', zh: '短信' },
  SMTP: { en: 'The mail server', zh: '邮件服务器' },
  'Tencent Cloud': { en: 'Tencent Cloud', zh: '腾讯云' },
  'Twilio Voice': { en: 'Twilio', zh: 'Twilio' },
  'Web Push': { en: "The browser's push service", zh: '浏览器的推送服务' },
  Webhook: { en: 'the webhook', zh: '对方' },
  WeChat: { en: 'WeChat', zh: '微信' },
  WeCom: { en: 'WeCom', zh: '企业微信' },
};

const smsRefused: Wording = {
  en: [
    '{provider} refused the SMS',
    "Check the number. This server's operator can check the sender, template, balance and limits.",
  ],
  zh: ['{provider}拒绝发送这条短信', '请核对手机号，或请服务器管理员检查短信签名、模板、余额和频率限制。'],
};

const callRefused: Wording = {
  en: [
    '{provider} refused the call',
    "Check the number. This server's operator can check the caller, template, balance and limits.",
  ],
  zh: ['{provider}拒绝拨打这通电话', '请核对手机号，或请服务器管理员检查主叫号码、模板、余额和频率限制。'],
};

const unlistedByOperator: Wording = {
  en: ["{provider} refused this server's IP address: its operator must add it to the account's allowlist"],
  zh: ['{provider}拒绝了服务器的 IP 地址', '请服务器管理员把它加入账号的 IP 白名单。'],
};

/** Where a provider has its own word for the thing, or its own way to mend it. */
export const providerWordings: Partial<Record<string, Partial<Record<ReasonCode, Wording>>>> = {
  Aliyun: {
    refused: smsRefused,
    country_not_allowed: {
      en: ['This server can send SMS only to mainland China numbers'],
      zh: ['此服务器只能向中国大陆号码发短信', '请绑定 +86 手机号。'],
    },
  },
  'Aliyun Voice': {
    refused: callRefused,
    country_not_allowed: {
      en: ['This server can call only mainland China numbers'],
      zh: ['此服务器只能拨打中国大陆号码', '请绑定 +86 手机号。'],
    },
  },
  Bark: {
    wrong_credential: {
      en: ["This Bark server wants a login: check this instance's user name and password"],
      zh: ['该 Bark 服务器需要登录', '请检查实例中的用户名和密码。'],
    },
    unknown_device: {
      en: ['Bark does not know this device: open the app and copy its address again'],
      zh: ['Bark 找不到这台设备', '请打开 Bark，重新复制推送地址。'],
    },
    too_long: {
      en: ["Bark found the push too large: shorten this instance's address"],
      zh: ['推送超出了 Bark 的大小限制', '请缩短实例的地址。'],
    },
  },
  call: {
    country_not_allowed: {
      en: ["this server makes no calls to this number's country: its operator can add it to SMS_COUNTRIES"],
      zh: ['此服务器不向该国家或地区拨打电话', '服务器管理员可以把它加入 SMS_COUNTRIES。'],
    },
    user_quota_spent: {
      en: ['your daily quota of {value} calls is used up'],
      zh: ['你今天的语音电话额度（{value}次）已用完', '请等额度恢复后重试，或改用其他渠道。'],
    },
  },
  ClawBot: {
    disconnected: {
      en: ['WeChat has disconnected this ClawBot: bind it again by scanning a new QR code'],
      zh: ['微信已断开此 ClawBot', '请重新扫码绑定。'],
    },
    dropped: {
      en: ['ClawBot did not confirm the message, so it probably never arrived: use another channel too'],
      zh: ['ClawBot 未确认收到', '消息很可能没有送达，重要消息请同时使用其他渠道。'],
    },
  },
  DingTalk: {
    unknown_recipient: {
      en: ['DingTalk no longer has this robot or its group: add a new robot'],
      zh: ['该钉钉机器人或其所在的群已不存在', '请添加新的机器人。'],
    },
    quota_spent: {
      en: ["DingTalk says that your organisation has spent this month's webhook allowance"],
      zh: ['你的钉钉组织本月的 Webhook 额度已用完', '请等额度恢复后重试，或改用其他渠道。'],
    },
  },
  Discord: {
    unknown_thread: {
      en: ["Discord needs a post in this forum: add ?thread_id= and the post's ID to the address"],
      zh: ['Discord 论坛频道需要指定帖子', '请在地址末尾加上 ?thread_id= 和帖子 ID。'],
    },
  },
  Matrix: {
    not_permitted: {
      en: ['Matrix does not let this account write there: check the room ID, and that it has joined the room'],
      zh: ['该 Matrix 账号不能在此房间发言', '请核对房间 ID，并确认该账号已加入房间。'],
    },
  },
  'Microsoft Teams': {
    not_permitted: {
      en: ['This Teams workflow wants a sign-in: let anyone trigger it, and paste its whole address again'],
      zh: ['该 Teams 工作流要求登录', '请把触发者设为“任何人”，再重新粘贴完整地址。'],
    },
    switched_off: {
      en: ['This Teams workflow is turned off or suspended: turn it on in the Workflows app'],
      zh: ['该 Teams 工作流已关闭或被暂停', '请在“工作流”应用中重新开启。'],
    },
  },
  ntfy: {
    not_permitted: {
      en: ['ntfy protects this topic: give an access token that may write to it'],
      zh: ['该 ntfy 主题受到保护', '请填写有写入权限的访问令牌。'],
    },
  },
  Pushover: {
    unknown_recipient: {
      en: ['Pushover does not know this user key: copy it again from your dashboard'],
      zh: ['Pushover 不认识这个用户密钥', '请从 pushover.net 首页重新复制。'],
    },
    unknown_device: {
      en: ['Pushover has no active device for this user: sign in to its app'],
      zh: ['该 Pushover 用户没有可用的设备', '请在 Pushover 应用中登录。'],
    },
  },
  QQ: {
    disconnected: {
      en: ['The bot is no longer your QQ friend: add it again to resume'],
      zh: ['机器人已不是你的 QQ 好友', '重新添加即可恢复接收。'],
    },
    switched_off: {
      en: ["The bot's messages are turned off or muted in QQ: allow them in its settings to resume"],
      zh: ['机器人的主动消息已在 QQ 中关闭，或已被禁言', '在其设置中重新开启即可恢复接收。'],
    },
    not_permitted: {
      en: ["QQ does not let the bot write first: allow it in the bot's settings in QQ"],
      zh: ['QQ 不允许机器人主动发消息', '请在 QQ 的机器人设置中允许；群聊需由群主开启“机器人主动在群聊内发言”。'],
    },
    unlisted_address: unlistedByOperator,
  },
  Slack: {
    unknown_recipient: {
      en: ['Slack no longer has this channel: add a webhook to another'],
      zh: ['该 Slack 频道已不存在', '请为其他频道添加 Webhook。'],
    },
    switched_off: {
      en: ['Slack has archived this channel: restore it, or use another'],
      zh: ['该 Slack 频道已归档', '请恢复它，或改用其他频道。'],
    },
  },
  SMTP: {
    invalid_address: { en: ['The email address is not valid'], zh: ['邮箱地址无效', '请重新绑定邮箱。'] },
    provider_busy: {
      en: ['The mail server deferred the mail', 'This usually passes by itself.'],
      zh: ['邮件服务器暂缓接收', '通常稍后重试即可。'],
    },
    refused: {
      en: ['The mail server refused the mail', 'Check the bound address.'],
      zh: ['邮件被拒收', '请核对绑定的邮箱地址。'],
    },
    tls_failed: {
      en: [
        "The mail server's port does not speak TLS as SMTP_URL asks: use smtps:// on port 465, or smtp:// on one with STARTTLS",
      ],
      zh: [
        '无法与邮件服务器建立加密连接',
        '请服务器管理员检查 SMTP_URL：465 端口用 smtps://，支持 STARTTLS 的端口用 smtp://。',
      ],
    },
  },
  Telegram: {
    wrong_credential: {
      en: ['Telegram does not know this bot token: copy it again from @BotFather'],
      zh: ['Telegram 不认识这个机器人 Token', '请从 @BotFather 重新复制。'],
    },
    not_permitted: {
      en: ['Telegram does not let the bot write there: press Start in its chat, or add it to the group'],
      zh: ['Telegram 不允许机器人在该会话发言', '请在与它的私聊中点“开始”，或把它加入群组。'],
    },
    unknown_recipient: {
      en: ['Telegram cannot find the chat: check the chat ID, and that the bot is in it'],
      zh: ['Telegram 找不到该会话', '请核对会话 ID，并确认机器人已在其中。'],
    },
  },
  'Tencent Cloud': { refused: smsRefused },
  Twilio: { refused: smsRefused },
  'Twilio Voice': { refused: callRefused },
  WeChat: {
    switched_off: {
      en: ["You have turned off this account's messages in WeChat: turn them on in its settings"],
      zh: ['你已在微信中关闭此公众号的消息', '请在公众号的设置中重新开启。'],
    },
    not_permitted: {
      en: ["You are on the WeChat account's blocklist: ask this server's operator"],
      zh: ['你在此公众号的黑名单中', '请联系服务器管理员。'],
    },
    unlisted_address: unlistedByOperator,
  },
};
