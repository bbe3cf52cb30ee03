import type { BindingProgress } from '@multipush/contract/bindings';

const stage = (step: BindingProgress['step'], en: string, zh: string) => ({ step, instructions: { en, zh } });

/** Every point that a binding can be at, and what the user is then told. */
export const stages = {
  email_code: stage(
    'enter_code',
    'Enter the 6-digit code that we mailed to you. If it has not come, look in your spam folder.',
    '请输入邮件中的 6 位验证码。如果没有收到，请查看垃圾邮件。',
  ),
  phone_code: stage('enter_code', 'Enter the 6-digit code that we texted to you.', '请输入短信中的 6 位验证码。'),

  wechat_follow: stage(
    'waiting',
    "Scan this with WeChat and follow the account. On the same phone, take a screenshot and pick it in WeChat's scanner.",
    '请用微信扫码并关注公众号。在同一部手机上，可先截图，再从微信“扫一扫”的相册中选取。',
  ),

  qq_scan_or_write: stage(
    'waiting',
    'Scan this with QQ to add the bot. If it is already your friend, send it the code. For a group, @ it there with the code.',
    '请用 QQ 扫码添加机器人。如果已是好友，把绑定码发给它；如需发到群里，在群里 @ 它并附上绑定码。',
  ),
  qq_write: stage(
    'waiting',
    "Add this server's bot in QQ and send it the code. For a group, @ it there with the code.",
    '请在 QQ 中添加本服务器的机器人，并把绑定码发给它；如需发到群里，在群里 @ 它并附上绑定码。',
  ),

  clawbot_scan: stage('waiting', 'Scan this with WeChat to connect your ClawBot.', '请用微信扫码，连接你的 ClawBot。'),
  clawbot_confirm: stage('waiting', 'Confirm the connection in WeChat.', '请在微信中确认连接。'),
  clawbot_pair: stage('enter_code', 'Enter the digits that WeChat shows.', '请输入微信上显示的数字。'),
  clawbot_check: stage('waiting', 'Checking the digits…', '正在核对数字…'),
  clawbot_pair_again: stage(
    'enter_code',
    'Those digits did not match. Enter the ones that WeChat shows.',
    '数字不匹配，请重新输入微信上显示的数字。',
  ),
  clawbot_write: stage(
    'waiting',
    'One more step: open ClawBot in WeChat and send it any message.',
    '还差一步：在微信中打开 ClawBot，给它发任意一条消息。',
  ),
  clawbot_blocked: stage('expired', 'Too many wrong digits. Start again.', '输错次数过多，请重新开始。'),
  clawbot_taken: stage(
    'expired',
    'WeChat says that this ClawBot is already connected. Remove it in WeChat, then start again.',
    '微信提示此 ClawBot 已连接。请先在微信中解除连接，再重新开始。',
  ),
  clawbot_untrusted: stage(
    'expired',
    'WeChat named a host that this server does not trust. Its operator can add it to CLAWBOT_HOSTS.',
    '微信指定了本服务器不信任的主机。服务器管理员可将其加入 CLAWBOT_HOSTS。',
  ),

  done: stage('done', 'This channel is ready.', '渠道已就绪。'),
  expired: stage('expired', 'This has expired. Start again.', '已过期，请重新开始。'),
};

export type Stage = keyof typeof stages;
