import { defineWords } from '@multipush/client/i18n/words';

export const useWords = defineWords('console-sign-in', {
  en: {
    agree: 'Agree and continue',
    byQr: 'Scan with the app',
    byCode: 'Use a code',
    qr: 'Sign-in QR code',
    qrHint: 'In the app, open Account, then QR Scanner. The code renews itself.',
    scanned: 'Scanned',
    scannedHint: 'Tap Confirm on your phone.',
  },
  zh: {
    agree: '同意并继续',
    byQr: '扫码登录',
    byCode: '验证码登录',
    qr: '登录二维码',
    qrHint: '在应用中打开“账号”，再点“扫一扫”。二维码会自动刷新。',
    scanned: '扫描成功',
    scannedHint: '请在手机上点按“确认”。',
  },
});
