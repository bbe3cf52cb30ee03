import type { OidcIntent } from '@multipush/client/sign-in/oidc-redirect';
import type { Scheme } from '@multipush/client/theme';
import type { OidcClient } from '@multipush/contract/sign-in';
import type { ComponentType } from 'react';

export interface Apple {
  isAvailable(): Promise<boolean>;
  /** Gives what the server verifies, or nothing if the user declined. */
  authorize(nonce: string): Promise<{ identityToken: string; authorizationCode: string } | undefined>;
  /** Apple requires its own button. */
  Button: ComponentType<{ scheme: Scheme; onPress: () => void }>;
}

export interface WeChat {
  isAvailable(): Promise<boolean>;
  /** Gives the code for the server to exchange, or nothing if the user declined. */
  authorize(): Promise<string | undefined>;
  shareLink(link: { url: string; title: string }): Promise<void>;
}

interface Oidc {
  client: OidcClient;
  /** Gives the provider's answer, or nothing if the user declined or this page has left for the provider. */
  authorize(started: { url: string; flow: string }, intent: OidcIntent): Promise<string | void>;
}

export interface CameraProps {
  /** Called again and again while a QR code is in view. */
  onScan: (text: string) => void;
  onFail: () => void;
}

export interface Scanner {
  /** With `mayAsk`, the user is asked if they have not decided. It fails where there is no camera to ask for. */
  isAllowed(mayAsk: boolean): Promise<boolean>;
  /** Absent where an app cannot open the place at which a refusal is undone. */
  openSettings?: () => Promise<void>;
  /** Fills its parent. */
  Camera: ComponentType<CameraProps>;
}

/** A Sentry SDK that has been started. It reports crashes by itself. */
export interface Monitor {
  captureException(error: unknown, context: { tags: Record<string, string | undefined> }): unknown;
  close(): Promise<unknown>;
}

export interface AccountPlatform {
  apple?: Apple;
  wechat?: WeChat;
  oidc: Oidc;
  /** Where the camera opens a pairing code in the app. Also reports the code that started it. */
  onPairingCode?: (listener: (code: string) => void) => () => void;
  /** In a tab of an iPhone's browser, which cannot ring and shares no sign-in with the Home Screen's app. */
  mustInstallToRing?: boolean;
  loadScanner: () => Promise<Scanner>;
  startMonitor: (dsn: string) => Promise<Monitor>;
}
