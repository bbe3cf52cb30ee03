import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-sign-in', {
  en: {
    agree: 'Agree and continue',
    byQr: 'Scan with the app',
    byAccount: 'With your account',
    qr: 'Sign-in QR code',
    qrHint: 'In the app, open Account, then QR Scanner. The code renews itself.',
    scanned: 'Scanned',
    scannedHint: 'Tap Confirm on your phone.',

    first_account: 'Welcome to Multipush',
    first_accountHint: "Create the first account. You will be this server's operator.",
    invite: 'You are invited to Multipush',
    teamInviteHint: 'Create your account on this server, and join the team “{{name}}”.',
    inviteHint: 'Create your account on this server.',
    recovery: 'Choose a new password',
    recoveryHint: 'This signs you in. Your other devices stay signed in.',
    addressHint: 'You sign in with it. Nothing is sent to it now.',
    create: 'Agree and create account',
    recover: 'Agree and sign in',
    replacesSignIn: 'This browser is already signed in. If you continue, it switches to this account.',
    linkExpired: 'This link has been used or has expired',
    linkExpiredHint:
      "If you used it, sign in with your password. If not, ask the server's operator for another. A server with no account prints one at each start.",
  },
  zh: {
    agree: '同意并继续',
    byQr: '扫码登录',
    byAccount: '账号登录',
    qr: '登录二维码',
    qrHint: '在应用中打开“账号”，再点“扫一扫”。二维码会自动刷新。',
    scanned: '扫描成功',
    scannedHint: '请在手机上点按“确认”。',

    first_account: '欢迎使用 Multipush',
    first_accountHint: '创建第一个账号，你将成为此服务器的管理员。',
    invite: '邀请你使用 Multipush',
    teamInviteHint: '在此服务器上创建你的账号，并加入团队“{{name}}”。',
    inviteHint: '在此服务器上创建你的账号。',
    recovery: '设置新密码',
    recoveryHint: '设置后即可登录，其他已登录的设备不受影响。',
    addressHint: '用于登录，现在不会向它发送任何内容。',
    create: '同意并创建账号',
    recover: '同意并登录',
    replacesSignIn: '此浏览器已登录，继续操作会替换当前的登录。',
    linkExpired: '此链接已被使用或已过期',
    linkExpiredHint:
      '如果你已用过它，请用密码登录；否则请向服务器管理员索取新链接。还没有账号的服务器每次启动都会输出一个。',
  },
});
