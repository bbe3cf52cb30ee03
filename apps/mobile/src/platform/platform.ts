import type { InboxCache } from '@multipush/client/inbox/cache';
import type { Outbox } from '@multipush/client/inbox/outbox';
import type { OpenSocket } from '@multipush/client/live/connect-live';
import type { PushReceiver } from '@multipush/client/push/receiver';
import type { NotificationData } from '@multipush/client/push/tray';
import type { NewDevice } from '@multipush/contract/devices';
import type { Language } from '@multipush/contract/text';
import type { LinkingOptions } from '@react-navigation/native';
import { type ComponentType, createContext, type Ref, use } from 'react';
import type { AccountPlatform } from './account.ts';

type Unsubscribe = () => void;

export interface Storage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  /** Where other tabs share the storage. */
  onChangeElsewhere?(key: string, listener: () => void): void;
}

interface ShownNotification {
  messageId: unknown;
  /** In milliseconds. */
  shownAt: number;
}

export interface Notifications extends PushReceiver {
  /** Browsers ask for permission only after a tap. */
  asksOnlyOnTap?: boolean;
  /** Absent where an app cannot open the place at which a refusal is undone. */
  openSettings?: () => Promise<void>;
  /** Opens the place at which urgent alerts are let through Do Not Disturb, where the system has one. */
  openUrgentSettings?: () => Promise<void>;
  /** Absent in browsers, whose service worker reports to the server itself. */
  onShown?: (listener: (shown: ShownNotification[]) => void) => Unsubscribe;
  /** Also reports the tap that started the app. */
  onTap(listener: (messageId: unknown) => void): Unsubscribe;
  /** Presses of a notification's Acknowledge button. Absent in browsers, whose service worker tells the server. */
  onAcknowledge?: (listener: (messageId: unknown) => void) => Unsubscribe;
  setBadge(count: number): Promise<unknown>;
  /** Takes down the notifications that `pick` gives. */
  dismiss(pick: <Shown extends NotificationData>(tray: Shown[]) => Shown[]): Promise<void>;
}

export interface BodyFrameProps {
  /** A whole page from `toDocument`. */
  html: string;
  label: string;
  height: number;
  onMessage: (data: unknown) => void;
}

export interface PageState {
  url: string;
  /** It has gone on to another page, and the platform does not say which. */
  hasLeftUnseen: boolean;
  title: string;
  isLoading: boolean;
  canGoBack: boolean;
}

export interface PageFrameProps {
  url: string;
  startsTrusted: boolean;
  ref: Ref<{ goBack(): void }>;
  onChange: (change: Partial<PageState>) => void;
  onFail: () => void;
  /** The system has ended the page's process, and the frame must be replaced. */
  onKilled: () => void;
  /** The page asked for a new window, or for a link that is another app's to open. */
  onOutsideLink: (url: string) => void;
}

/** Everything that a phone and a browser do differently. The entry point hands one to the app. */
export interface Platform extends AccountPlatform {
  /** Empty in a build that names no server: the user then enters one. */
  defaultServerUrl: string;
  describeDevice(language: Language): Pick<NewDevice, 'name' | 'platform'>;
  settings: Storage;
  secrets: Storage;
  /** Where tabs share the secrets: runs `work` in one of them at a time. */
  exclusively?: (work: () => Promise<void>) => Promise<void>;
  openInboxCache: () => Promise<InboxCache>;
  /** Where the cache is not always to be had. */
  outbox?: Outbox;
  openSocket: OpenSocket;
  watchOnline: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Stores the app's own files, where they would otherwise need the network. */
  install?: () => Promise<unknown>;
  notifications: Notifications;
  /** Brings what surrounds the app, such as the browser's bars, in line with it. */
  applyLook(look: { theme: 'light' | 'dark' | 'system'; scheme: 'light' | 'dark'; language: Language }): void;
  linking?: LinkingOptions<ReactNavigation.RootParamList>;
  BodyFrame: ComponentType<BodyFrameProps>;
  PageFrame: ComponentType<PageFrameProps>;
  /** A site that refuses leaves the frame blank, and the app is not told. */
  sitesMayRefuseFrame?: boolean;
  /** Opens the system's share sheet, where there is one. */
  share?: (link: { url: string; title: string }) => Promise<unknown>;
  /** Closes the app, where an app may do that. */
  exit?: () => void;
}

export const PlatformContext = createContext<Platform | undefined>(undefined);

export function usePlatform() {
  const platform = use(PlatformContext);
  if (!platform) throw new Error('usePlatform needs an App above it');
  return platform;
}
