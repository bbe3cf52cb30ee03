import type { FailureCode } from '../api/api-error.ts';

/** What went wrong and what to do next. A newer server may know codes that this table does not. */
export const errorWords: Partial<Record<FailureCode, readonly [en: string, zh: string]>> = {
  network: ["Can't reach the server. Check your connection and try again.", '无法连接服务器，请检查网络后重试。'],
  timeout: ['The server is taking too long. Try again.', '服务器响应超时，请重试。'],

  invalid_request: ['Something you entered is not valid. Check it and try again.', '填写的内容有误，请检查后重试。'],
  invalid_json: ['The request was damaged on its way. Try again.', '请求内容已损坏，请重试。'],
  invalid_encoding: ['The text is not UTF-8. Retype it and try again.', '文本不是 UTF-8 编码，请重新输入。'],
  not_signed_in: ['Your sign-in has ended. Sign in again.', '登录已失效，请重新登录。'],
  forbidden: ["This account can't do that. Ask the server's operator.", '此账号无权操作，请联系服务器管理员。'],
  not_found: [
    "This server doesn't offer that. Ask its operator to update it.",
    '服务器不支持此功能，请联系管理员升级。',
  ],
  request_too_large: ['That is too large to send. Shorten it.', '内容过大，请缩短后重试。'],
  unsupported_media_type: ["The server couldn't read the request. Update the app.", '服务器无法读取请求，请更新应用。'],
  internal_error: ['Something went wrong on the server. Try again.', '服务器出错了，请重试。'],
  unavailable: ['The server is busy or restarting. Try again shortly.', '服务器繁忙或正在重启，请稍后重试。'],

  invalid_address: [
    'Enter an email address, or a phone number with its country code.',
    '请输入邮箱，或带国家区号的手机号。',
  ],
  method_unavailable: ["This server isn't set up for that method. Use another.", '此服务器未开通该方式，请换一种。'],
  country_not_allowed: [
    'This server sends no SMS to that country. Use email instead.',
    '此服务器不向该地区发送短信，请改用邮箱。',
  ],
  wrong_code: [
    'That code is wrong or has expired. Check it, or get a new one.',
    '验证码错误或已过期，请核对或重新获取。',
  ],
  proof_refused: ["The provider didn't confirm this sign-in. Try again.", '第三方未确认此次登录，请重试。'],
  sign_up_closed: [
    "This server isn't taking new accounts. Ask its operator for an invite.",
    '此服务器未开放注册，请向管理员索取邀请链接。',
  ],
  wrong_password: ['The address or the password is wrong.', '账号或密码错误。'],
  wrong_current_password: ["That isn't your current password.", '当前密码不正确。'],
  sign_in_again: [
    'First sign in again with a code, a provider or a recovery link from the operator. You then have ten minutes to set a password.',
    '请先用验证码、第三方账号或管理员提供的恢复链接重新登录，然后在 10 分钟内设置密码。',
  ],
  address_unconfirmed: [
    'An account has this address, but has not confirmed it. Sign in with its password, then open Sign-in methods.',
    '已有账号使用此地址，但尚未验证。请先用密码登录，再到“登录方式”中完成设置。',
  ],
  address_taken: [
    'An account already has this address. Sign in to it, or use another address.',
    '已有账号使用此地址，请直接登录，或换一个地址。',
  ],
  link_expired: ['This link has been used or has expired.', '此链接已被使用或已过期。'],
  pairing_expired: [
    'That code is wrong, used, declined or expired. Use the one that the console shows now.',
    '配对码错误、已使用、已被拒绝或已过期，请使用控制台当前显示的配对码。',
  ],
  account_disabled: ["This account is disabled. Ask the server's operator.", '此账号已被停用，请联系服务器管理员。'],
  method_not_found: ['That sign-in method has already been removed.', '该登录方式已被移除。'],
  device_not_found: ['That device has already been removed.', '该设备已被移除。'],
  account_deleting: [
    'This account is being deleted. Cancel the deletion to use it.',
    '此账号正在注销，撤销注销后才能使用。',
  ],
  method_taken: [
    'Another account signs in this way. Remove it there first.',
    '该登录方式已绑定其他账号，请先在那个账号解绑。',
  ],
  last_method: ['Keep at least one sign-in method. Add another first.', '至少要保留一种登录方式，请先添加其他方式。'],
  last_operator: [
    'The server would have no operator left. Appoint another first.',
    '这样服务器就没有管理员了，请先任命另一位管理员。',
  ],
  account_not_found: ['That account has been deleted.', '该账号已注销。'],
  account_inactive: ['That account is disabled or being deleted.', '该账号已停用或正在注销。'],
  invalid_key: ['That API key is wrong or revoked. Use a current one.', 'API 密钥错误或已吊销，请使用有效的密钥。'],
  out_of_scope: ["That API key can't do this. Create one that can.", '该 API 密钥没有此权限，请另建一个。'],
  key_not_found: ['That API key has already been revoked.', '该 API 密钥已被吊销。'],
  too_many_keys: ['An account can have 50 API keys. Revoke one first.', '每个账号最多 50 个 API 密钥，请先吊销一个。'],
  qr_expired: ['QR expired, refresh on the web page', '二维码已过期，请在网页上刷新'],
  code_too_soon: [
    'A code was just sent. Wait a minute before asking for another.',
    '验证码刚刚已发送，请一分钟后再获取。',
  ],
  too_many_codes: ['Too many codes were requested. Try again later.', '获取验证码过于频繁，请稍后再试。'],
  sign_in_locked: ['Too many wrong tries. Try again in 15 minutes.', '错误次数过多，请 15 分钟后再试。'],
  code_not_sent: ["The code couldn't be sent. Check the address and try again.", '验证码发送失败，请检查地址后重试。'],
  provider_unreachable: ["Can't reach sign-in, try again", '无法连接登录服务，请重试'],

  empty_message: ['Enter a title or a body.', '请填写标题或正文。'],
  unknown_channel: ['This server has no such channel. Choose another.', '此服务器没有该渠道，请换一个。'],
  invalid_token: ['That token is wrong or revoked. Use a current one.', '令牌错误或已吊销，请使用有效的令牌。'],
  token_not_found: ['That token has been revoked. Choose another.', '该令牌已被吊销，请换一个。'],
  message_not_found: [
    'This message has been deleted, or belongs to another account.',
    '这条消息已被删除，或属于其他账号。',
  ],
  delivery_not_found: ['That delivery no longer exists. Send the message again.', '该投递记录已不存在，请重新发送。'],
  delivery_not_failed: ['That delivery is already being retried, or has arrived.', '该投递已在重试或已送达。'],
  idempotency_conflict: ['That key was used for another message. Use a new one.', '该幂等键已用于其他消息，请换一个。'],
  too_many_tokens: ['An account can have 100 tokens. Revoke one first.', '每个账号最多 100 个令牌，请先吊销一个。'],
  cursor_expired: ['The inbox is out of date. Refresh it.', '收件箱数据已过期，请刷新。'],
  content_too_long: ['The body is over 50,000 characters. Shorten it.', '正文超过 50,000 个字符，请缩短。'],
  file_not_found: ['This file has been deleted.', '该文件已被删除。'],
  files_too_large: [
    'These files are too large for one message. Remove some.',
    '文件总大小超过单条消息的上限，请移除部分文件。',
  ],
  too_many_files: [
    'That is too many files for one message. Remove some.',
    '文件数量超过单条消息的上限，请移除部分文件。',
  ],
  rate_limited: ['This token is sending too fast. Wait a minute.', '此令牌发送过于频繁，请一分钟后再试。'],

  channel_unavailable: [
    "This server isn't set up for that channel. Ask its operator.",
    '此服务器未开通该渠道，请联系管理员。',
  ],
  instance_not_found: [
    'That instance has been deleted. Add it again if you need it.',
    '该实例已被删除，如有需要请重新添加。',
  ],
  binding_not_found: ['This binding has ended. Start it again.', '此次绑定已结束，请重新开始。'],
  instance_code_taken: [
    'Another instance of this type has that code. Choose another.',
    '同类型的其他实例已使用该编码，请换一个。',
  ],
  too_many_instances: [
    'An account can have 100 instances. Delete one first.',
    '每个账号最多 100 个实例，请先删除一个。',
  ],
  too_many_tests: ['Too many tests. Wait a moment.', '测试过于频繁，请稍后再试。'],
  callback_refused: [
    "The provider's call was refused. Ask the operator to check its settings.",
    '服务商的回调被拒绝，请联系管理员检查配置。',
  ],
  binding_failed: ["The provider couldn't start the binding. Try again.", '服务商未能开始绑定，请重试。'],

  send_time_crowded: [
    'A topic can send 30 posts an hour, and that hour is full. Choose another time.',
    '每个主题每小时最多群发 30 条，该时段已排满，请换个时间。',
  ],
  topic_not_found: ['This topic is no longer available.', '该主题已不存在或不可见。'],
  invite_not_found: ['No topic has this invite code. Check it with the owner.', '邀请码无效，请向主题创建者核对。'],
  post_not_found: ['This post has been removed.', '该内容已被移除。'],
  report_not_found: ['This report has already been handled.', '该举报已被处理。'],
  topic_not_approved: ['This topic can broadcast once it is approved.', '主题通过审核后才能群发。'],
  topic_suspended: ["This topic is suspended. Ask the server's operator.", '该主题已被暂停，请联系服务器管理员。'],
  topic_changed: ['The topic has changed since it was loaded. Look at it again.', '主题内容已有变动，请重新查看。'],
  post_already_sent: ['This post has already gone out.', '该内容已经发出。'],
  already_reported: ['You have already reported this. A reviewer will look at it.', '你已举报过，审核人员会尽快处理。'],
  too_many_topics: ['You own as many topics as an account may. Delete one first.', '主题数量已达上限，请先删除一个。'],
  send_time_passed: [
    'That time has passed. Choose a later one, or send now.',
    '该时间已过，请选择更晚的时间或立即发送。',
  ],
  send_time_too_far: ['Choose a time within the next year.', '请选择一年以内的时间。'],
  already_sent: ['This message has already gone out.', '这条消息已经发出。'],
  too_many_scheduled: ['1,000 sends are already scheduled. Cancel one first.', '定时消息已达 1,000 条，请先取消一条。'],
  not_a_question: ['This message takes no answer.', '这条消息无需回答。'],
  already_answered: ['This was already answered, and the first answer stands.', '这个问题已有回答，以先提交的为准。'],
  question_expired: ['This question has expired, so your answer was not sent.', '这个问题已过期，你的回答没有发出。'],
  too_many_presses: ['That is too many calls. Wait a minute.', '调用过于频繁，请一分钟后再试。'],
  too_many_subscriptions: [
    'You have as many subscriptions as an account may. Leave a topic first.',
    '订阅数量已达上限，请先退订一个主题。',
  ],
  too_many_scheduled_posts: [
    'This topic has as many scheduled posts as it may. Cancel one first.',
    '定时群发数量已达上限，请先取消一条。',
  ],
  too_many_reports: ['You have made too many reports today. Try again tomorrow.', '今天的举报次数过多，请明天再试。'],
  too_many_invite_guesses: [
    'Too many wrong invite codes. Try again in {{minutes}} min.',
    '邀请码错误次数过多，请 {{minutes}} 分钟后再试。',
  ],
  too_many_posts: [
    'This topic is posting too often. Try again in {{minutes}} min.',
    '该主题群发过于频繁，请 {{minutes}} 分钟后再试。',
  ],

  not_an_alert: ['This message is not an alert.', '这条消息不是告警。'],
  alert_fired_again: ['This alert has fired again. Open its latest message.', '该告警已再次触发，请打开最新消息。'],
  source_not_found: ['That token or subscription no longer exists.', '该令牌或订阅已不存在。'],
  rule_not_found: ['This rule has been deleted.', '该规则已被删除。'],
  too_many_rules: [
    'You can have at most 100 rules, with 300 words or phrases among them. Remove some first.',
    '最多可以有 100 条规则，关键词合计不超过 300 个。请先删除一些。',
  ],
  heartbeat_slug_taken: ['Another heartbeat has this slug. Choose another.', '该标识已被其他心跳监控使用，请换一个。'],
  heartbeat_not_found: ['That heartbeat has been deleted.', '该心跳监控已被删除。'],
  call_not_found: ['Newer calls have replaced this one in the history.', '这条记录已被更新的上报覆盖。'],
  too_many_heartbeats: [
    'You have as many heartbeats as an account may. Delete one first.',
    '心跳监控数量已达上限，请先删除一个。',
  ],

  not_for_teams: ["That can't be done for a team. Switch to Personal first.", '此操作不适用于团队，请先切换到“个人”。'],
  not_a_member: [
    'You are no longer in this team. Ask an admin to invite you.',
    '你已不在该团队中，请让管理员重新邀请。',
  ],
  not_an_admin: ['Only an admin of the team can do that. Ask one of them.', '只有团队管理员可以操作，请联系管理员。'],
  team_not_found: ['This team is gone, or you are no longer in it.', '团队已不存在，或你已不在其中。'],
  team_invite_not_found: [
    'No team has this invite. It may have been replaced, so ask an admin for the current one.',
    '邀请码无效或已被更换，请向管理员索取最新的邀请码。',
  ],
  member_not_found: ['That person is no longer in the team. Choose another.', '对方已不在团队中，请另选一人。'],
  override_not_found: ['This override has already been removed.', '这次替班已被删除。'],
  feed_not_found: [
    "This calendar feed has ended. Copy the new address from the team's page.",
    '日历订阅已失效，请到团队页面复制新地址。',
  ],
  last_admin: [
    'A team needs an admin. Make someone else one first, or delete the team.',
    '团队至少要有一名管理员。请先指定另一名管理员，或删除团队。',
  ],
  team_full: ['This team is full. Ask an admin to remove someone.', '团队人数已满，请让管理员先移除一名成员。'],
  too_many_teams: ['You are in as many teams as you may be. Leave one first.', '加入的团队已达上限，请先退出一个。'],
  too_many_overrides: [
    'This team has as many overrides as it may. Remove one first.',
    '替班数量已达上限，请先删除一个。',
  ],
  alert_over: ['This alert has been resolved, so there is nothing to hand over.', '告警已恢复，无需转交。'],
};
