import type { ReasonCode } from '../reasons.ts';
import type { Language } from '../text.ts';

/**
 * What happened, and what to do about it. `{provider}`, `{setting}` and `{value}` stand for a reason's own.
 * The English sentence is also the API's `error`, which scripts print, so it often carries the advice itself.
 */
export type Wording = Record<Language, [sentence: string, hint?: string]>;

const ASK_OPERATOR = '请联系服务器管理员。';
const CHECK_NETWORK = {
  en: 'Check the address, the service and any firewall between.',
  zh: '请检查地址、对方服务和中间的防火墙。',
};
const CHECK_TLS = {
  en: 'Check that the address serves TLS with a valid certificate and its full chain.',
  zh: '请检查对方的证书是否有效、证书链是否完整。',
};
const LET_CALLS_RING = {
  en: 'Make the caller a contact that may always ring.',
  zh: '请把来电号码加入通讯录，并确认它不会被拦截或静音。',
};

export const wordings: Record<ReasonCode, Wording> = {
  no_push_device: { en: ['inbox only: no device is registered for push'], zh: ['仅进入收件箱：没有设备开启推送'] },
  low_priority: { en: ['inbox only: low priority never rings'], zh: ['仅进入收件箱：低优先级不响铃'] },
  quiet_hours: { en: ['inbox only: quiet hours'], zh: ['仅进入收件箱：免打扰时段'] },
  muted: { en: ['inbox only: muted'], zh: ['仅进入收件箱：已静音'] },
  maintenance: { en: ['inbox only: the team has muted its source'], zh: ['仅进入收件箱：团队已将该来源静音'] },
  by_rule: { en: ['inbox only: by a rule'], zh: ['仅进入收件箱：命中规则'] },
  repeat: {
    en: ['inbox only: the same alert rang less than five minutes ago'],
    zh: ['仅进入收件箱：相同告警五分钟内已响过铃'],
  },
  over_rate: { en: ["inbox only: past the token's rate"], zh: ['仅进入收件箱：超出令牌的发送频率'] },
  acknowledged: { en: ['inbox only: the alert is acknowledged'], zh: ['仅进入收件箱：告警已确认'] },
  resolved: { en: ['inbox only: the alert is over'], zh: ['仅进入收件箱：告警已恢复'] },
  in_digest: { en: ['sent in a digest'], zh: ['已合并在摘要中发送'] },
  some_devices_failed: {
    en: ['not every device rang', 'Open the app once on the device that stayed silent.'],
    zh: ['部分设备未能响铃', '请在没有响铃的设备上打开一次应用。'],
  },
  links_removed: {
    en: ["sent without links, which {provider} refused: this server's operator can register them for the bot"],
    zh: ['已去掉链接后发送', '服务器管理员可以为{provider}机器人登记这些链接。'],
  },
  files_linked: { en: ['a file was not taken, and went as a link'], zh: ['对方未接收文件，已改为发送链接'] },
  no_handle: {
    en: ['nobody was mentioned, for want of a handle', "Members enter their own on the team's page."],
    zh: ['没有可用的群聊账号，未能 @ 任何人', '请成员在团队页面填写自己的群聊账号。'],
  },
  mention_refused: { en: ['posted, but its mention was refused'], zh: ['消息已发出，但 @ 提醒被拒绝'] },
  chat_moved: {
    en: ["the group's chat ID is now {value}: update this instance"],
    zh: ['群组的会话 ID 已变为{value}', '请把新 ID 填入实例。'],
  },

  not_configured: { en: ['channel not configured'], zh: ['渠道未配置'] },
  unknown_instance: { en: ['instance code not found'], zh: ['找不到该实例编码'] },
  channel_unavailable: { en: ['this server is not set up for this channel'], zh: ['此服务器未开通该渠道'] },
  no_reachable_device: {
    en: ['no reachable device', 'Open the app on a device, and allow notifications.'],
    zh: ['没有可送达的设备', '请在设备上打开应用，并允许通知。'],
  },
  superseded: {
    en: ['a newer message with the same key, or a handover, took its place'],
    zh: ['已由 key 相同的较新消息取代，或告警已转交他人'],
  },
  interrupted: {
    en: ['the server stopped before it could record the result', 'The message may have arrived all the same.'],
    zh: ['服务器在记录结果之前停止了', '消息仍有可能已经送达。'],
  },
  account_closed: { en: ['the account was deleted or disabled while this waited'], zh: ['等待期间账号已注销或被停用'] },
  left_team: { en: ['its recipient left the team while this waited'], zh: ['等待期间接收人已离开团队'] },
  server_fault: {
    en: ['something went wrong on the server: its log has the details'],
    zh: ['服务器内部出错', '请服务器管理员查看日志。'],
  },
  missing_setting: {
    en: ['this server cannot send it until its operator sets {setting}'],
    zh: ['服务器缺少{setting}设置', ASK_OPERATOR],
  },
  user_quota_spent: {
    en: ['your daily {provider} quota of {value} is used up'],
    zh: ['你今天的{provider}额度（{value}条）已用完', '请等额度恢复后重试，或改用其他渠道。'],
  },
  server_quota_spent: {
    en: ["this server's daily {provider} quota is used up: its operator can raise {setting}"],
    zh: ['此服务器今天的{provider}额度已用完', '服务器管理员可以调高{setting}。'],
  },
  country_not_allowed: {
    en: ["this server sends no SMS to this number's country: its operator can add it to SMS_COUNTRIES"],
    zh: ['此服务器不向该国家或地区发短信', '服务器管理员可以把它加入 SMS_COUNTRIES。'],
  },

  invalid_address: {
    en: ['The address must be an http:// or https:// URL, without a user name or password'],
    zh: ['地址的格式不对', '地址须以 http:// 或 https:// 开头，且不含用户名和密码。'],
  },
  invalid_header: {
    en: ['A token or header holds a character that HTTP does not allow', 'Paste it into the instance again.'],
    zh: ['令牌或请求头含有 HTTP 不允许的字符', '请在实例中重新粘贴。'],
  },
  address_not_public: {
    en: ["The address is not public: this server's operator can allow it with OUTBOUND_ALLOW_CIDRS"],
    zh: ['不允许访问内网地址', '请改用公网地址，或请服务器管理员把它加入 OUTBOUND_ALLOW_CIDRS。'],
  },
  fake_ip_dns: {
    en: [
      "This server's DNS gives a proxy's fake IP addresses: its operator can add 198.18.0.0/15 to OUTBOUND_ALLOW_CIDRS",
    ],
    zh: ['服务器的 DNS 返回了代理软件的 Fake-IP 地址', '服务器管理员可以把 198.18.0.0/15 加入 OUTBOUND_ALLOW_CIDRS。'],
  },
  proxy_failed: {
    en: ["This server's proxy did not make the connection: its operator must check HTTPS_PROXY"],
    zh: ['服务器的代理未能建立连接', '请服务器管理员检查 HTTPS_PROXY。'],
  },
  host_not_found: {
    en: ['The host name was not found', "Check the address's spelling."],
    zh: ['域名无法解析', '请检查地址的拼写。'],
  },
  connection_refused: {
    en: ['The connection was refused', 'Check the port, and that the service is running.'],
    zh: ['连接被拒绝', '请检查端口是否正确、服务是否在运行。'],
  },
  connection_closed: {
    en: ['The connection closed before an answer', CHECK_NETWORK.en],
    zh: ['对方未响应就断开了连接', CHECK_NETWORK.zh],
  },
  connection_failed: { en: ['The connection failed', CHECK_NETWORK.en], zh: ['网络连接失败', CHECK_NETWORK.zh] },
  timeout: {
    en: ['No answer in time', 'Check that the server can reach this address, and that it answers promptly.'],
    zh: ['对方未及时响应', '请确认该地址可从服务器访问，并能尽快响应。'],
  },
  tls_failed: { en: ['The TLS handshake failed', CHECK_TLS.en], zh: ['无法建立 HTTPS 连接', CHECK_TLS.zh] },
  untrusted_certificate: {
    en: ['The TLS certificate is not trusted', CHECK_TLS.en],
    zh: ['对方的证书不受信任', CHECK_TLS.zh],
  },

  http_redirect: {
    en: ['the webhook answered HTTP {value}: redirects are not followed, so save the final address'],
    zh: ['该地址发生了跳转（HTTP {value}）', '请在实例中填写跳转后的最终地址。'],
  },
  http_denied: {
    en: ['the webhook answered HTTP {value}', 'Check any key in the address, and the signing secret.'],
    zh: ['对方拒绝访问（HTTP {value}）', '请检查地址中的密钥和实例的签名密钥。'],
  },
  http_gone: {
    en: ['the webhook answered HTTP {value}, asking us to stop: save this instance again to resume'],
    zh: ['对方要求停止发送（HTTP {value}）', '重新保存实例即可恢复。'],
  },
  http_refused: {
    en: ['the webhook answered HTTP {value}', 'Check the address, and that it takes this request.'],
    zh: ['对方不接受这个请求（HTTP {value}）', '请检查地址是否正确、是否接受这种请求。'],
  },
  http_fault: {
    en: ['the webhook answered HTTP {value}', "The fault is the receiver's: check its log or status page."],
    zh: ['对方服务出错（HTTP {value}）', '问题出在接收方，请检查其状态。'],
  },

  no_usable_answer: {
    en: ['{provider} gave no usable answer', "If this lasts, check the address and the service's status."],
    zh: ['无法识别{provider}的响应', '若一直如此，请检查地址和对方服务的状态。'],
  },
  provider_busy: {
    en: ['{provider} is busy', 'This usually passes by itself.'],
    zh: ['{provider}暂时无法处理', '通常稍后重试即可。'],
  },
  throttled: {
    en: ['{provider} is limiting how fast we may send', 'Retry later, or send less often.'],
    zh: ['发送过于频繁，被{provider}限流', '请稍后重试，或降低发送频率。'],
  },
  quota_spent: {
    en: ['{provider} says that the sending allowance is spent', 'Retry once it is renewed, or use another channel.'],
    zh: ['{provider}的发送额度已用完', '请等额度恢复后重试，或改用其他渠道。'],
  },
  refused: { en: ['{provider} refused the message'], zh: ['{provider}拒绝了这条消息', '可按错误码查阅对方的文档。'] },
  content_refused: {
    en: ['{provider} refused a link, an image or some text: reword the message'],
    zh: ['{provider}不接受消息的内容', '请调整措辞或去掉链接后再发。'],
  },
  held_for_review: {
    en: ['{provider} is holding the message for review', 'It may still arrive.'],
    zh: ['{provider}正在审核这条消息', '审核通过后仍可能送达。'],
  },
  too_long: {
    en: ['{provider} refused the message as too long'],
    zh: ['消息超出了{provider}的长度限制', '请缩短消息。'],
  },
  dropped: {
    en: ['{provider} accepted the message, then failed to deliver it'],
    zh: ['{provider}接收了消息，但未能送达', '通常稍后重试即可。'],
  },
  unknown_webhook: {
    en: ['{provider} does not know this webhook: paste its address again'],
    zh: ['{provider}找不到这个 Webhook', '请在实例中重新粘贴它的地址。'],
  },
  unknown_device: {
    en: ['{provider} no longer knows this device', 'Open the app on it, which registers it again.'],
    zh: ['{provider}找不到这台设备', '在该设备上打开一次应用，即可重新注册。'],
  },
  unknown_recipient: {
    en: ['{provider} does not know this recipient: bind the channel again'],
    zh: ['{provider}找不到接收人', '请重新绑定。'],
  },
  unknown_thread: {
    en: ['{provider} cannot find the topic: check the topic ID'],
    zh: ['{provider}找不到该话题', '请核对实例的话题 ID。'],
  },
  wrong_credential: {
    en: ["{provider} refused the access token: check this instance's token"],
    zh: ['{provider}不接受这个令牌', '请检查实例的令牌。'],
  },
  wrong_signature: {
    en: ["{provider} refused the signature: check this instance's secret"],
    zh: ['签名校验失败', '请检查实例的签名密钥是否与机器人的一致。'],
  },
  missing_keyword: {
    en: ["{provider} wants one of the robot's keywords: set it in this instance"],
    zh: ['消息缺少机器人要求的关键词', '请在实例中填写其中一个关键词。'],
  },
  unlisted_address: {
    en: ["{provider} refused this server's IP address: add it to the robot's allowlist"],
    zh: ['机器人拒绝了服务器的 IP 地址', '请把它加入机器人安全设置中的 IP 白名单。'],
  },
  security_check_failed: {
    en: ["{provider} failed a security check: check the secret, the keyword and the server's clock"],
    zh: ['未通过机器人的安全校验', '请检查实例的签名密钥、关键词，以及服务器的时间。'],
  },
  not_permitted: {
    en: ["{provider} does not let this webhook post: ask the workspace's admin"],
    zh: ['没有在{provider}中发送的权限', '请联系对方工作区的管理员。'],
  },
  switched_off: {
    en: ["{provider} has this robot switched off or out of its group: check the group's settings"],
    zh: ['{provider}机器人已停用或已被移出群聊', '请检查群设置。'],
  },
  disconnected: {
    en: ['You no longer follow the {provider} account: follow it again to resume'],
    zh: ['你已取消关注公众号', '重新关注即可恢复接收。'],
  },
  left_group: {
    en: ['The bot is no longer in the {provider} group: add it again to resume'],
    zh: ['机器人已不在该{provider}群中', '重新添加即可恢复接收。'],
  },
  awaiting_reply: {
    en: ['{provider} can send no more until you write to the bot: send it any message in WeChat'],
    zh: ['{provider}暂时无法发送', '请在微信里给它发任意一条消息，即可恢复接收。'],
  },
  setting_refused: {
    en: ["{provider} refused this server's settings: its operator must check {setting}"],
    zh: ['{provider}不接受此服务器的配置', '请服务器管理员检查{setting}。'],
  },
  account_restricted: {
    en: [
      "{provider} does not let this server's account send: its operator must check the account's status and permissions",
    ],
    zh: ['此服务器的{provider}账号无法发送', '请服务器管理员检查该账号的状态和权限。'],
  },

  call_unanswered: {
    en: ['Nobody answered the call from {provider}', LET_CALLS_RING.en],
    zh: ['{provider}的来电无人接听', LET_CALLS_RING.zh],
  },
  call_busy: {
    en: ['The call from {provider} met a busy line, or was declined', LET_CALLS_RING.en],
    zh: ['{provider}的来电遇到占线或被拒接', LET_CALLS_RING.zh],
  },
  call_voicemail: {
    en: ['An answering machine took the call from {provider}', LET_CALLS_RING.en],
    zh: ['{provider}的来电转入了语音信箱', LET_CALLS_RING.zh],
  },
  call_failed: {
    en: ['{provider} could not connect the call', 'Check the number, and that the phone is on and in service.'],
    zh: ['{provider}未能接通电话', '请核对手机号，并确认手机已开机、未停机。'],
  },
  call_unreported: {
    en: ['The call was placed, but its provider did not say how it ended', 'It may have been answered all the same.'],
    zh: ['电话已拨出，但服务商没有给出通话结果', '电话仍有可能已被接听。'],
  },

  legacy: { en: ['{value}'], zh: ['{value}'] },
};
