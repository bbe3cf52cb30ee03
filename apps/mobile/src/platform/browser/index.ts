import { browserOutbox } from '@multipush/client/inbox/outbox';
import { palettes } from '@multipush/client/theme';
import { osName } from 'expo-device';
import { InteractionManager } from 'react-native-web';
import { openInboxCache } from '../inbox-cache.ts';
import type { Platform, Storage } from '../platform.ts';
import { account } from './account.ts';
import { BodyFrame, PageFrame } from './frames.tsx';
import { notifications } from './notifications.ts';
import { keepClearOfKeyboard } from './viewport.ts';

if (visualViewport) keepClearOfKeyboard(visualViewport);
// Otherwise a list draws its next rows only once the browser is idle, which a busy one may never be.
InteractionManager.setDeadline(50);

const storage: Storage = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  onChangeElsewhere: (key, listener) => addEventListener('storage', (event) => event.key === key && listener()),
};

const WEB_APP = { en: 'Web app', zh: '网页应用' };

// The build fixes where the app is served, which may be under a sub-path.
const appPath = process.env.EXPO_BASE_URL ?? '';

// Locks, sharing and service workers are missing over plain HTTP.
export const browser: Platform = {
  ...account,
  defaultServerUrl: location.origin + appPath.replace(/\/app$/, ''),
  describeDevice: (language) => ({ name: [WEB_APP[language], osName].filter(Boolean).join('/'), platform: 'web' }),
  settings: storage,
  secrets: storage,
  exclusively: navigator.locks && ((work) => navigator.locks.request('multipush.session', work)),
  openInboxCache,
  outbox: browserOutbox('multipush.outbox'),
  openSocket: (url) => new WebSocket(url),
  watchOnline(listener) {
    const watch = new AbortController();
    for (const event of ['online', 'offline']) addEventListener(event, () => listener(navigator.onLine), watch);
    listener(navigator.onLine);
    return () => watch.abort();
  },
  install: async () => navigator.serviceWorker?.register(`${appPath}/service-worker.js`),
  notifications,
  applyLook({ scheme, language }) {
    const { ground } = palettes[scheme];
    document.documentElement.lang = language === 'zh' ? 'zh-CN' : language;
    Object.assign(document.documentElement.style, { colorScheme: scheme, background: ground });
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', ground);
  },
  // Makes the browser's Back button work. The address stays the same, so no link from outside can open a screen.
  linking: { prefixes: [], getPathFromState: () => location.pathname, getStateFromPath: () => undefined },
  BodyFrame,
  PageFrame,
  sitesMayRefuseFrame: true,
  share: 'share' in navigator ? (link) => navigator.share(link).catch(unlessCancelled) : undefined,
};

function unlessCancelled(error: Error) {
  if (error.name !== 'AbortError') throw error;
}
