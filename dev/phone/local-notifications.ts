import type { Notifications } from '@multipush/mobile/src/platform/platform.ts';
import { createTaps } from '@multipush/mobile/src/platform/taps.ts';
import { create } from 'zustand';

interface Push {
  title: string;
  body: string;
  messageId: string;
  picture?: string;
}

const token = `local-${Math.random().toString(36).slice(2)}`;
const taps = createTaps();

export const useShownPush = create<{ push?: Push }>(() => ({}));

export const hidePush = () => useShownPush.setState({ push: undefined });

export function tapPush({ messageId }: Push) {
  hidePush();
  taps.report(messageId);
}

/** The dev server's PushSender writes each push to all of the user's live connections. */
export function showPushesOf(socket: WebSocket) {
  socket.addEventListener('message', ({ data }) => {
    const frame = JSON.parse(data);
    if (frame.type === 'push' && frame.token === token) useShownPush.setState({ push: frame.payload });
  });
  return socket;
}

export const localNotifications: Notifications = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  register: async () => ({ provider: 'fcm', token, environment: 'production' }),
  unregister: async () => {},
  onTokenChange: () => () => {},
  onTap: taps.onTap,
  onShown: (listener) =>
    useShownPush.subscribe(({ push }) => push && listener([{ messageId: push.messageId, shownAt: Date.now() }])),
  setBadge: async () => {},
  async dismiss(pick) {
    const { push } = useShownPush.getState();
    if (push && pick([push]).length > 0) hidePush();
  },
};
