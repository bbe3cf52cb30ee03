import type { Language } from '@multipush/contract/text';

export interface Explanation {
  /** What happened. */
  text: string;
  /** What to do about it. */
  hint?: string;
  /** The server's own sentence, with the provider's codes, where `text` stands in for it. */
  original?: string;
}

const ASK_OPERATOR = '请把下面的原文转给服务器管理员。';

/**
 * The server words a failure in English, for scripts and people alike. These sort its sentences by their cause, and
 * the first that matches wins. A cause has an English hint only where the sentence gives none.
 */
const CAUSES: [sign: RegExp, zh: string, zhHint: string, enHint?: string][] = [
  [/^not every device/, '部分设备未能响铃', '请在没有响铃的设备上打开一次应用。'],
  [/^sent without links/, '已去掉链接后发送', '服务器管理员可以为 QQ 机器人登记这些链接。'],
  [/chat ID is now/, '群组的会话 ID 已变更', '请把下面的新 ID 填入实例。'],

  // These quote a provider, whose words must not be taken for ours further down.
  [/refused the SMS:/, '短信服务商拒绝发送', '请核对手机号，或请服务器管理员检查短信签名、模板、余额和频率限制。'],
  [/deferred the mail:/, '邮件服务器暂缓接收', '通常稍后重试即可。'],
  [/refused the mail:|^The email address/, '邮件被拒收', '请核对绑定的邮箱地址。'],
  [/refused the push\b|^APNs|no longer knows this device|push subscription/, '推送服务未接受这次推送', ASK_OPERATOR],
  [/^\w+ refused(:| the message \()/, '对方拒绝了这条消息', '可按下面的错误码查阅对方的文档。'],

  [/OUTBOUND_ALLOW_CIDRS/, '不允许访问内网地址', '请改用公网地址，或请服务器管理员把它加入 OUTBOUND_ALLOW_CIDRS。'],
  [/only to mainland China/, '此服务器只能向中国大陆号码发短信', '请绑定 +86 手机号。'],
  [/mail server/i, '无法通过邮件服务器发信', ASK_OPERATOR],
  [/wrong on the server/, '服务器内部出错', ASK_OPERATOR],
  [/robot's allowlist/, '机器人拒绝了服务器的 IP 地址', '请把它加入机器人安全设置中的 IP 白名单。'],
  [/operator|refused this server's|^This server|Service Account/, '服务器上该渠道的配置有问题', ASK_OPERATOR],

  [
    /in time|timed out/,
    '对方未及时响应',
    '请确认该地址可从服务器访问，并能尽快响应。',
    'Check that the server can reach this address, and that it answers promptly.',
  ],
  [/host name/, '域名无法解析', '请检查地址的拼写。', "Check the address's spelling."],
  [
    /connection was refused/,
    '连接被拒绝',
    '请检查端口是否正确、服务是否在运行。',
    'Check the port, and that the service is running.',
  ],
  [
    /^The TLS/,
    '无法建立 HTTPS 连接',
    '请检查对方的证书是否有效、证书链是否完整。',
    'Check that the address serves HTTPS with a valid certificate and its full chain.',
  ],
  [
    /^The (connection|host)/,
    '网络连接失败',
    '请检查地址、对方服务和中间的防火墙。',
    'Check the address, the service and any firewall between.',
  ],
  [/^The address must|HTTP does not allow/, '地址或密钥的格式不对', '请在实例中重新粘贴。'],

  [/security check/, '未通过机器人的安全校验', '请检查实例的签名密钥、关键词，以及服务器的时间。'],
  [/signature/, '签名校验失败', '请检查实例的签名密钥是否与机器人的一致。'],
  [/keyword/, '消息缺少机器人要求的关键词', '请在实例中填写其中一个关键词。'],
  [/how fast|throttling|has paused|HTTP 429/, '发送过于频繁，被对方限流', '请稍后重试，或降低发送频率。'],
  [/allowance|quota|capped/, '发送额度已用完', '请等额度恢复后重试，或改用其他渠道。'],
  [/is busy|fault of its own|then failed/, '对方服务暂时出错', '通常稍后重试即可。'],
  [/too long|too large/, '消息超出了对方的长度限制', '请缩短消息或实例的地址。'],
  [/unsafe|moderation|for review|refused (the message|a link)/, '对方不接受消息的内容', '请调整措辞或去掉链接后再发。'],

  [/write to the bot/, 'ClawBot 暂时无法发送', '请在微信里给它发任意一条消息，然后重试。'],
  [/did not confirm/, '对方未确认收到', '消息很可能没有送达，重要消息请同时使用其他渠道。'],
  [/bind \w+ again/, '绑定已失效', '请重新绑定。'],
  [/(follow|add) it again/, '已取消关注或移除了机器人', '重新关注或添加即可恢复。'],
  [/turned off|switched off|muted|write first|archived/, '对方已关闭消息接收', '请在对方应用的设置中重新开启。'],
  [/token|does not let/, '令牌无效或没有发送权限', '请检查实例的令牌，以及机器人在对方应用中的权限。'],
  [/does not know|no longer has|cannot find|needs a post/, '对方找不到接收目标', '请核对实例的地址和其他设置。'],

  [/HTTP 410/, '对方要求停止发送', '重新保存实例即可恢复。'],
  [/HTTP 3\d\d/, '该地址发生了跳转', '请在实例中填写跳转后的最终地址。'],
  [
    /answered HTTP 40[13]/,
    '对方拒绝访问',
    '请检查地址中的密钥和实例的签名密钥。',
    'Check any key in the address, and the signing secret.',
  ],
  [
    /answered HTTP 4\d\d/,
    '对方不接受这个请求',
    '请检查地址是否正确、是否接受 JSON 格式的 POST 请求。',
    'Check the address, and that it takes a POST of JSON.',
  ],
  [
    /HTTP 5\d\d/,
    '对方服务出错',
    '问题出在接收方，请检查其状态。',
    "The fault is the receiver's: check its log or status page.",
  ],
  [/no usable answer/, '无法识别对方的响应', '请检查实例的地址。'],
];

/** A sentence of no known cause is shown as it is. */
export function explainFailure(reason: string, language: Language): Explanation {
  const [, zh, zhHint, enHint] = CAUSES.find(([sign]) => sign.test(reason)) ?? [];
  return zh && language === 'zh' ? { text: zh, hint: zhHint, original: reason } : { text: reason, hint: enHint };
}
