import {
  LIVE_PATH,
  LIVE_PULSE_SECONDS,
  LIVE_UNAUTHORIZED,
  type LiveEvent,
  type LiveHello,
} from '@multipush/contract/live';
import type { Api } from '../api/api.ts';
import { retryPause } from './retry-pause.ts';

const GREETING_MS = 10_000;
const SILENCE_MS = (LIVE_PULSE_SECONDS + 15) * 1000;

export type OpenSocket = (url: string) => WebSocket;

interface LiveOptions {
  api: Pick<Api, 'serverUrl' | 'accessToken' | 'renew'>;
  onEvent: (event: LiveEvent) => void;
  /** The connection has dropped or fallen silent, or another attempt at it has failed. */
  onLost?: () => void;
  openSocket?: OpenSocket;
}

/** Keeps one connection open until `close`, replacing it whenever it drops or falls silent. */
export function connectLive({ api, onEvent, onLost, openSocket = (url) => new WebSocket(url) }: LiveOptions) {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function after(ms: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function close() {
    clearTimeout(timer);
    const closing = socket;
    socket = undefined;
    closing?.close();
  }

  function reconnectLater() {
    close();
    after(retryPause(failures++), reconnect);
    onLost?.();
  }

  function reconnect() {
    close();
    const opened = openSocket(api.serverUrl.replace(/^http/, 'ws') + LIVE_PATH);
    const hello: LiveHello = { accessToken: api.accessToken() };
    socket = opened;
    after(GREETING_MS, reconnectLater);

    opened.onopen = () => opened.send(JSON.stringify(hello));
    opened.onmessage = ({ data }) => {
      if (socket !== opened) return;
      failures = 0;
      after(SILENCE_MS, reconnectLater);
      onEvent(JSON.parse(data));
    };
    opened.onclose = async ({ code }) => {
      if (socket !== opened) return;
      const isSignedIn = code !== LIVE_UNAUTHORIZED || (await api.renew(hello.accessToken).catch(() => true));
      if (socket !== opened) return;
      if (isSignedIn) reconnectLater();
      else close();
    };
  }

  reconnect();
  return { reconnect, close };
}
