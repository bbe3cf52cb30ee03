import { defineWords } from '@multipush/client/i18n/words';

export const useScannerWords = defineWords('scanner', {
  en: {
    title: 'QR Scanner',
    viewfinder: 'Camera view',
    aim: 'Sign in to the web console',
    aimHint: 'Open {{host}} on your computer, and point the camera at its QR code.',
    notOurs: "That isn't a Multipush sign-in code.",
    alreadySignedIn: 'This phone is already signed in. To pair it with another account, sign out first.',
    question: 'Sign in to web console on {{clientInfo}}?',
    questionHint: 'Confirm only if you opened that page yourself. It gets your messages and tokens.',
    signedIn: 'Signed in on {{clientInfo}}',
    denied: 'Camera access is off',
    deniedHint: "Multipush needs the camera to read the web console's QR code. No picture leaves this device.",
    settings: 'Settings',
    inBrowser: 'Allow the camera in your browser',
    inBrowserHint: "Open this site's settings from the address bar, and set Camera to Allow.",
    noCamera: "Can't use the camera",
    noCameraHint:
      'This device may have none, or another app may be using it. In a browser, it needs an https:// address. You can also sign in by typing a code or a password.',
  },
  zh: {
    title: '扫一扫',
    viewfinder: '相机画面',
    aim: '扫码登录网页控制台',
    aimHint: '在电脑上打开 {{host}}，将相机对准页面上的二维码。',
    notOurs: '这不是 Multipush 的登录二维码。',
    alreadySignedIn: '这部手机已经登录。如需与其他账号配对，请先退出登录。',
    question: '在 {{clientInfo}} 上登录网页控制台？',
    questionHint: '请确认该页面是你本人打开的，登录后它可以查看你的消息和令牌。',
    signedIn: '已在 {{clientInfo}} 上登录',
    denied: '相机权限未开启',
    deniedHint: 'Multipush 需要用相机识别网页控制台的二维码，图像不会离开这台设备。',
    settings: '去设置',
    inBrowser: '请在浏览器中允许使用相机',
    inBrowserHint: '从地址栏打开本网站的设置，将“摄像头”改为“允许”。',
    noCamera: '无法使用相机',
    noCameraHint:
      '这台设备可能没有相机，或相机正被其他应用占用；在浏览器中还需要 https:// 地址。你也可以输入验证码或密码登录。',
  },
});
