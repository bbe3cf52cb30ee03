import type { Appearance } from '@multipush/client/account/use-appearance';
import type { ChannelIcon } from '@multipush/contract/channels';
import { create } from 'zustand';

interface Settings extends Appearance {
  consentAt?: string;
  /** Without one, the platform's default applies. `useApi().serverUrl` is the one in use. */
  serverUrl?: string;
  /** The app asks unprompted only once. */
  hasAskedForPush?: boolean;
  /** The server's icon for each channel, remembered so that the inbox looks the same offline. */
  channelIcons: Record<string, ChannelIcon>;
}

export const SETTINGS_KEY = 'multipush.settings';

export const useSettings = create<Settings>(() => ({ theme: 'system', language: 'system', channelIcons: {} }));

export const changeSettings = (change: Partial<Settings>) => useSettings.setState(change);
