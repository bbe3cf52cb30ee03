import { useChannels } from '@multipush/client/channels/use-channels';
import type { InboxItem } from '@multipush/contract/inbox';
import { splitTargetName } from '@multipush/contract/message';
import { useEffect } from 'react';
import { changeSettings, useSettings } from '../../state/settings.ts';

/** Gives the icons of a message's channels. Nearly every message goes to the app, so that one comes last. */
export function useChannelIcons() {
  const channels = useChannels().data;
  const icons = useSettings(({ channelIcons }) => channelIcons);

  useEffect(() => {
    if (channels) changeSettings({ channelIcons: Object.fromEntries(channels.map(({ type, icon }) => [type, icon])) });
  }, [channels]);

  return ({ requestedChannels }: InboxItem) =>
    [...new Set(requestedChannels.map((name) => splitTargetName(name).channel))]
      .sort((a, b) => Number(a === 'app') - Number(b === 'app'))
      .flatMap((channel) => icons[channel] ?? []);
}
